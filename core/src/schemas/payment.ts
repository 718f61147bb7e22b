import * as z from 'zod';

import { LIMITS } from '../limits';
import { amountField, nameField, signedAmountField, stored } from './fields';

export const PAYMENT_METHODS = ['cash', 'card', 'account', 'other'] as const;
export const methodField = z.enum(PAYMENT_METHODS, {
  error: 'Choose cash, card, account or other',
});

export const paymentInputSchema = z.object({
  method: methodField,
  /** One of the club's names for "other". */
  label: nameField.nullish(),
  /** Negative when money goes back to the customer. */
  amount: signedAmountField,
  /** The cash handed over, of which the rest is change. */
  tendered: amountField.nullish(),
});

export const paymentsField = z
  .array(paymentInputSchema)
  .max(LIMITS.payments, `A bill takes at most ${LIMITS.payments} payments`);

export const paymentSchema = z.object({
  method: methodField,
  label: z.string().nullable(),
  amount: stored.amount,
  tendered: stored.amount.nullable(),
  /** Paid while the session was still open. */
  ahead: z.boolean(),
  at: stored.time,
});

export type PaymentMethod = z.output<typeof methodField>;
export type PaymentInput = z.output<typeof paymentInputSchema>;
export type Payment = z.output<typeof paymentSchema>;
