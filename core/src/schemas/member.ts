import * as z from 'zod';

import {
  amountField,
  emailField,
  idField,
  nameField,
  notesField,
  phoneField,
  stored,
} from './fields';
import { statusField } from './staff';

/** All that a device keeps of a member. */
export const memberBriefSchema = z.object({
  id: stored.id,
  name: z.string(),
  phone: z.string(),
  tierId: stored.id.nullable(),
  status: statusField,
});

export const memberSchema = memberBriefSchema.extend({
  orgId: stored.id,
  email: z.string().nullable(),
  photoPath: z.string().nullable(),
  notes: z.string(),
  /** Below zero when the member owes the club. */
  balance: stored.amount,
  /** Null falls back on the club's limit. */
  creditLimit: stored.amount.nullable(),
  joinedAt: stored.time,
});

const memberFields = z.object({
  name: nameField,
  phone: phoneField,
  email: emailField.nullish(),
  tierId: idField.nullish(),
  notes: notesField.optional(),
  creditLimit: amountField.nullish(),
});

export const memberCreateSchema = memberFields.extend({ id: idField.optional() });
export const memberUpdateSchema = memberFields.extend({ status: statusField }).partial();

export const ledgerEntrySchema = z.object({
  memberId: stored.id,
  kind: z.enum(['top_up', 'repayment', 'charge', 'refund']),
  /** The change in the balance. */
  amount: stored.amount,
  saleId: stored.id.nullable(),
  sessionId: stored.id.nullable(),
  at: stored.time,
});

export type MemberBrief = z.output<typeof memberBriefSchema>;
export type Member = z.output<typeof memberSchema>;
export type MemberCreate = z.output<typeof memberCreateSchema>;
export type MemberUpdate = z.output<typeof memberUpdateSchema>;
export type LedgerEntry = z.output<typeof ledgerEntrySchema>;
