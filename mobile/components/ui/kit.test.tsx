import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { OverlayHost } from '@/components/ui/overlay-host';
import { Select } from '@/components/ui/select';

beforeEach(() => jest.useFakeTimers());

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

test('a button acts once on a double tap, and not again until its work is done', async () => {
  let finish = () => {};
  const onPress = jest.fn(() => new Promise<void>((resolve) => (finish = resolve)));
  render(<Button label="Take payment" onPress={onPress} />);
  const tap = () => fireEvent.press(screen.getByRole('button'));

  tap();
  tap();
  await pass(5000);
  tap();
  expect(onPress).toHaveBeenCalledTimes(1);

  finish();
  await pass(0);
  tap();
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a confirmation that asks for a reason refuses a blank one', async () => {
  const answered = jest.fn();
  render(<OverlayHost />);
  act(() => {
    void confirm({ title: 'Void?', confirmLabel: 'Void', input: { label: 'Reason' } }).then(
      answered,
    );
  });

  fireEvent.changeText(screen.getByLabelText('Reason'), '  ');
  fireEvent.press(screen.getByRole('button', { name: 'Void' }));
  await pass(500);
  expect(answered).not.toHaveBeenCalled();

  fireEvent.changeText(screen.getByLabelText('Reason'), ' Wrong table ');
  fireEvent.press(screen.getByRole('button', { name: 'Void' }));
  await pass(500);
  expect(answered).toHaveBeenCalledWith('Wrong table');
  expect(screen.queryByText('Void?')).toBeNull();
});

test('a select opens its sheet, searches it and reports the choice', async () => {
  // The sheet warns that its scroll view has no native handle, as nothing has under jest.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const onChange = jest.fn();
  const options = Array.from({ length: 12 }, (_, value) => ({ value, label: `Café ${value}` }));
  render(<Select label="Hall" options={options} value={null} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Hall: Choose' }));
  fireEvent.changeText(await screen.findByLabelText('Search'), 'cafe 7');
  expect(screen.queryByText('Café 3')).toBeNull();
  fireEvent.press(screen.getByText('Café 7'));
  await pass(500);

  expect(onChange).toHaveBeenCalledWith(7);
  expect(screen.queryByLabelText('Search')).toBeNull();
});
