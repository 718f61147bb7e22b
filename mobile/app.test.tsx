import { AppError } from '@billiard-club/core';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { signIn } from '@/api/account';
import { App } from '@/app';
import { serverAddress } from '@/stores/server-store';

jest.mock('@/api/account');

test('a phone signs in only to a safe server address, and shows a refusal', async () => {
  jest.useFakeTimers();
  jest.mocked(signIn).mockRejectedValue(new AppError('suspended', 'Account suspended'));
  render(<App />);
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'cashier@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');

  fireEvent.changeText(screen.getByLabelText('Server address'), 'http://club.example.com');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  expect(await screen.findByText(/must start with https/)).toBeOnTheScreen();
  expect(signIn).not.toHaveBeenCalled();

  fireEvent.changeText(screen.getByLabelText('Server address'), '192.168.1.20:8080');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  expect(await screen.findByText('Account suspended')).toBeOnTheScreen();
  expect(serverAddress()).toBe('http://192.168.1.20:8080');
});
