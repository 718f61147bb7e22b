import { amountField, AppError, invalidField, type Me } from '@billiard-club/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as z from 'zod';

import { SubmitButton } from '@/components/form/submit-button';
import { MoneyField } from '@/components/form/typed-fields';
import { NeedsConnection } from '@/components/needs-connection';
import { useToastStore } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { reportAnswered } from '@/stores/connection';
import { useSignInStore } from '@/stores/sign-in-store';

const schema = z.object({ limit: amountField.nullable() });

const LimitForm = ({ onSubmit }: { onSubmit: (values: unknown) => unknown }) => {
  const form = useAppForm({ schema, defaultValues: { limit: '5.00' }, onSubmit });
  return (
    <>
      <MoneyField form={form} name="limit" label="Limit" />
      <SubmitButton form={form} label="Save" />
    </>
  );
};

const save = async (typed: string) => {
  fireEvent.changeText(screen.getByLabelText('Limit'), typed);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await act(() => jest.advanceTimersByTimeAsync(500));
};

beforeEach(() => {
  jest.useFakeTimers();
  reportAnswered(true);
  useSignInStore.setState({ me: { organisation: { currency: 'GBP' } } as Me });
});

test('an amount is read as typed, and unreadable text is never saved as blank', async () => {
  const onSubmit = jest.fn();
  render(<LimitForm onSubmit={onSubmit} />);

  await save('12.345.6');
  expect(onSubmit).not.toHaveBeenCalled();
  expect(screen.getByText('Enter an amount, such as 12.50')).toBeOnTheScreen();

  await save(' 12,5');
  expect(onSubmit).toHaveBeenLastCalledWith({ limit: '12.50' });
  expect(screen.getByLabelText('Limit')).toHaveDisplayValue(' 12,5');

  await save('');
  expect(onSubmit).toHaveBeenLastCalledWith({ limit: null });
});

test("the server's refusals are shown, and what was typed stays", async () => {
  const onSubmit = jest
    .fn()
    .mockRejectedValueOnce(invalidField('limit', 'Too low for this member'))
    .mockRejectedValueOnce(new AppError('forbidden', 'Not allowed'));
  render(<LimitForm onSubmit={onSubmit} />);

  await save('1');
  expect(screen.getByText('Too low for this member')).toBeOnTheScreen();

  await save('2');
  expect(useToastStore.getState().current?.message).toBe('Not allowed');
  expect(screen.getByLabelText('Limit')).toHaveDisplayValue('2');
});

test('a form waits for the server, then survives losing it', () => {
  reportAnswered(false);
  render(
    <NeedsConnection>
      <LimitForm onSubmit={jest.fn()} />
    </NeedsConnection>,
  );
  expect(screen.getByText('This needs the server')).toBeOnTheScreen();

  act(() => reportAnswered(true));
  fireEvent.changeText(screen.getByLabelText('Limit'), '40');
  act(() => reportAnswered(false));
  expect(screen.getByLabelText('Limit')).toHaveDisplayValue('40');
});
