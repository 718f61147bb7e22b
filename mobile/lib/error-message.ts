import { AppError, type ErrorCode } from '@billiard-club/core';

export const hasErrorCode = (error: unknown, code: ErrorCode): error is AppError =>
  error instanceof AppError && error.code === code;

/** Words fit for staff. Anything but a refusal is a fault in the app, and goes to the console. */
export const errorMessage = (error: unknown): string => {
  if (error instanceof AppError) return error.message;
  console.error(error);
  return 'Something went wrong. Try again.';
};
