import * as z from 'zod';

import { billSchema } from './bill';
import { stored } from './fields';
import { packageSchema } from './package';
import { paymentSchema } from './payment';
import { rateSchema } from './rate';
import { tierSchema } from './tier';

export const sessionEventSchema = z.object({
  type: z.enum(['start', 'pause', 'resume', 'transfer', 'stop']),
  at: stored.time,
  staffId: stored.id,
  // On a start or a transfer.
  tableId: stored.id.optional(),
  tableName: z.string().optional(),
  rateId: stored.id.optional(),
  rateRevision: z.int().optional(),
});

/** Who did what to a bill, beside the events that time it. */
export const sessionActivitySchema = z.object({
  type: z.enum([
    'item',
    'frames',
    'member',
    'package',
    'start_time',
    'stop_time',
    'reopen',
    'paid',
  ]),
  at: stored.time,
  staffId: stored.id,
  text: z.string(),
  // What lets a person undo their own entry: a count of `subject`, or the value replaced.
  subject: z.string().optional(),
  count: z.int().optional(),
  before: z.string().nullish(),
});

export const itemSchema = z.object({
  productId: stored.id,
  name: z.string(),
  qty: z.int(),
  unitPrice: stored.amount,
});

/** A session holds its own copy of every price, so no later edit changes its bill. */
export const sessionSchema = z.object({
  id: stored.id,
  branchId: stored.id,
  tableId: stored.id,
  tableName: z.string(),
  memberId: stored.id.nullable(),
  memberName: z.string().nullable(),
  guestName: z.string().nullable(),
  rateId: stored.id.nullable(),
  packageId: stored.id.nullable(),
  players: z.int(),
  startedAt: stored.time,
  endedAt: stored.time.nullable(),
  pausedMs: z.int(),
  pausedAt: stored.time.nullable(),
  status: z.enum(['running', 'paused', 'closed', 'voided']),
  voidReason: z.string().nullable(),
  staffId: stored.id,
  /** Null until it is paid. */
  saleId: stored.id.nullable(),
  /** When the table's previous session ended: a start cannot be corrected to before it. */
  earliestStart: stored.time.nullable(),
  timeZone: z.string(),
  roundTo: stored.amount,
  /** Empty for a bill of items left over from a payment made offline. */
  events: z.array(sessionEventSchema),
  activity: z.array(sessionActivitySchema),
  rates: z.array(rateSchema),
  package: packageSchema.nullable(),
  tier: tierSchema.nullable(),
  framesPlayed: z.int(),
  items: z.array(itemSchema),
  paidAhead: z.array(paymentSchema),
});

export const billedSessionSchema = sessionSchema.extend({ bill: billSchema });

export type SessionEvent = z.output<typeof sessionEventSchema>;
export type SessionActivity = z.output<typeof sessionActivitySchema>;
export type Item = z.output<typeof itemSchema>;
export type Session = z.output<typeof sessionSchema>;
export type BilledSession = z.output<typeof billedSessionSchema>;
