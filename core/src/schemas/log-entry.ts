import * as z from 'zod';

import { stored } from './fields';

/** What makes a log entry an exception that the owner wants to see. */
export const FLAG_LABELS = {
  void: 'Void',
  refund: 'Refund',
  manual_discount: 'Manual discount',
  bill_lowered: 'Bill lowered',
  long_pause: 'Long pause',
  paid_out: 'Cash paid out',
  debt: 'Charged into debt',
  late: 'Arrived late',
  time_moved: 'Time moved',
  adjustment: 'Amount adjusted',
  old_price: 'Earlier price used',
  archived_product: 'Archived product sold',
  suspended_member: 'Suspended member served',
  over_credit_limit: 'Credit limit passed',
  stock_shortfall: 'Sold without stock',
  overpayment: 'Paid twice',
  sent_again: 'Sent again after a refusal',
  recorded_anyway: 'Recorded anyway',
  discarded: 'Discarded',
} as const;

export type Flag = keyof typeof FLAG_LABELS;

export const logEntrySchema = z.object({
  id: stored.id,
  /** Null for a change to what all branches share. */
  branchId: stored.id.nullable(),
  staffId: stored.id,
  /** Who sent it, where that is not its author. */
  sentById: stored.id.nullable(),
  action: z.string(),
  targetId: z.string(),
  /** Names tables and products, never people. */
  summary: z.string(),
  reason: z.string().nullable(),
  amount: stored.amount.nullable(),
  flags: z.array(z.enum(Object.keys(FLAG_LABELS) as Flag[])),
  at: stored.time,
  recordedAt: stored.time,
});

export type LogEntry = z.output<typeof logEntrySchema>;
