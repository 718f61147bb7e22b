import * as z from 'zod';

import { stored } from './fields';
import { methodField } from './payment';

export const drawerEntrySchema = z.object({
  /** A later `float` in the same period replaces the earlier one. */
  kind: z.enum(['float', 'paid_in', 'paid_out']),
  amount: stored.amount,
  reason: z.string().nullable(),
  staffId: stored.id,
  at: stored.time,
});

export const takingSchema = z.object({
  method: methodField,
  label: z.string().nullable(),
  amount: stored.amount,
});

/** The open period as a cashier may see it: no takings, so that the count stays blind. */
export const drawerSchema = z.object({
  openedAt: stored.time.nullable(),
  entries: z.array(drawerEntrySchema),
  lastCashUpId: stored.id.nullable(),
});

export const cashUpSchema = z.object({
  id: stored.id,
  branchId: stored.id,
  /** Counts the branch's cash-ups from 1. */
  period: z.int(),
  openedAt: stored.time.nullable(),
  at: stored.time,
  staffId: stored.id,
  staffName: z.string(),
  float: stored.amount,
  paidIn: stored.amount,
  paidOut: stored.amount,
  takings: z.array(takingSchema),
  expected: stored.amount,
  counted: stored.amount,
  difference: stored.amount,
  note: z.string().nullable(),
  /** Money of this period that reached the server after the count; the figures above omit it. */
  late: z.array(takingSchema.extend({ at: stored.time, receiptNo: z.int().nullable() })),
});

export type DrawerEntry = z.output<typeof drawerEntrySchema>;
export type Taking = z.output<typeof takingSchema>;
export type Drawer = z.output<typeof drawerSchema>;
export type CashUp = z.output<typeof cashUpSchema>;
