import { AppError, invalidField } from '@billiard-club/core';
import type * as z from 'zod';

const MAX_DEPTH = 16;
const MAX_REPORTED_FIELDS = 20;

/** `branch.timeZone` reads as "Time zone". */
const labelOf = (path: readonly PropertyKey[] = []): string => {
  const name = path.findLast((part) => typeof part === 'string')?.slice(0, 60) ?? 'the request';
  const words = name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
};

/** For the fields whose schema has no wording of its own. */
const describeIssue: z.core.$ZodErrorMap = (issue) => {
  const label = labelOf(issue.path);
  if (issue.input === undefined) return `${label} is required`;
  if (issue.code === 'invalid_type') return `${label} must be of type ${issue.expected}`;
  if (issue.code === 'invalid_value') return `${label} must be one of: ${issue.values.join(', ')}`;
  if (issue.code === 'too_big') return `${label} is past the limit of ${issue.maximum}`;
  return `${label} is not valid`;
};

export const invalidInput = ({ issues }: z.ZodError): AppError => {
  const details = new Map<string, string>();
  for (const { path, message } of issues.slice(0, MAX_REPORTED_FIELDS)) {
    const field = path.join('.') || 'body';
    if (!details.has(field)) details.set(field, message);
  }
  const [message = 'The request is not valid'] = details.values();
  return new AppError('invalid', message, Object.fromEntries(details));
};

/** Parses as a request would be, throwing `invalid` with a message for each field. */
export const parseInput = <Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> => {
  const result = schema.safeParse(value, { error: describeIssue });
  if (!result.success) throw invalidInput(result.error);
  return result.data;
};

/** PostgreSQL stores neither a NUL nor half a surrogate pair, in whichever field it comes. */
export const assertStorable = (value: unknown, path: string[] = []): void => {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    const message = `${labelOf(path)} has a character that cannot be stored`;
    throw invalidField(path.join('.') || 'body', message);
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length > MAX_DEPTH) throw invalidField('body', 'The request is nested too deeply');
  for (const [key, inner] of Object.entries(value)) assertStorable(inner, [...path, key]);
};

export const parseJson = (text: string): unknown => {
  try {
    return text === '' ? {} : JSON.parse(text);
  } catch {
    throw invalidField('body', 'The request is not valid JSON');
  }
};
