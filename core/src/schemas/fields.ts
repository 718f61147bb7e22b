import * as z from 'zod';

import { LIMITS } from '../limits';
import { fromCents, toCents } from '../money/amount';
import { isTimeZone } from '../time/wall-clock';

// PostgreSQL stores neither a NUL nor half a surrogate pair.
const isStorable = (text: string): boolean =>
  !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);

export const textField = (label: string, maxLength: number): z.ZodString =>
  z
    .string({ error: `${label} is required` })
    .trim()
    .normalize()
    .max(maxLength, `${label} can be at most ${maxLength} characters`)
    .refine(isStorable, `${label} has a character that cannot be stored`);

export const requiredText = (label: string, maxLength: number): z.ZodString =>
  textField(label, maxLength).min(1, `${label} is required`);

export const wholeNumber = (label: string, min: number, max: number): z.ZodInt => {
  const error = `${label} must be a whole number from ${min} to ${max}`;
  return z.int({ error }).min(min, error).max(max, error);
};

const AMOUNT_SHAPE = /^-?\d{1,12}(\.\d{1,2})?$/;

export const signedAmountField = z
  .string({ error: 'Enter an amount, such as "12.50"' })
  .regex(AMOUNT_SHAPE, {
    error: 'Enter an amount with at most two decimals, up to 999,999,999,999.99',
    abort: true,
  })
  .overwrite((text) => (AMOUNT_SHAPE.test(text) ? fromCents(toCents(text)) : text));

export const amountField = signedAmountField.refine(
  (amount) => !amount.startsWith('-'),
  'The amount cannot be negative',
);

export const positiveAmountField = amountField.refine(
  (amount) => /[1-9]/.test(amount),
  'The amount must be more than zero',
);

export const percentField = z
  .string({ error: 'Enter a percentage from 0 to 100' })
  .regex(/^(100(\.0{1,2})?|\d{1,2}(\.\d{1,2})?)$/, 'Enter a percentage from 0 to 100')
  .overwrite((text) => String(Number(text)));

export const idField = z.guid({ error: 'Choose one that exists' }).toLowerCase();
export const nameField = requiredText('Name', LIMITS.nameLength);
export const notesField = textField('Notes', LIMITS.notesLength);
export const reasonField = textField('Reason', LIMITS.reasonLength);
export const phoneField = requiredText('Phone', 40);
export const versionField = wholeNumber('Version', 0, 2_000_000_000);

export const emailField = requiredText('E-mail', 254)
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, 'Enter an e-mail address, such as name@example.com');

const isThisEra = (text: string): boolean => text >= '2000' && text < '2200';

export const timeField = z.iso
  .datetime({ offset: true, error: 'Enter a time such as 2027-01-06T18:30:00Z' })
  .refine(isThisEra, 'The year must be from 2000 to 2199');

export const dateField = z.iso
  .date({ error: 'Enter a date such as 2027-01-06' })
  .refine(isThisEra, 'The year must be from 2000 to 2199');

export const clockField = z
  .string({ error: 'Enter a time such as 18:30' })
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 18:30');

export const timeZoneField = requiredText('Time zone', 64).refine(
  isTimeZone,
  'Unknown time zone; use a name such as Europe/London',
);

/** Record shapes describe what the server answers, so their fields check nothing. */
export const stored = {
  id: z.string().meta({ format: 'uuid' }),
  amount: z.string().meta({ examples: ['12.50'] }),
  time: z.string().meta({ format: 'date-time' }),
};
