import * as z from 'zod';

import { stored } from './fields';

export const billLineSchema = z.object({
  /** `round_up` and `minimum` are billed but were not played. */
  kind: z.enum(['play', 'round_up', 'minimum', 'package', 'overtime']),
  basis: z.enum(['base', 'peak', 'tier', 'package']),
  from: stored.time.nullable(),
  to: stored.time.nullable(),
  seconds: z.int(),
  perHour: stored.amount.nullable(),
  amount: stored.amount,
});

export const billSchema = z.object({
  playedSeconds: z.int(),
  billedMinutes: z.int(),
  /** Played within the grace, and so not billed. */
  forgivenSeconds: z.int(),
  /** How many times the package is charged, and the seconds that this covers. */
  packageSets: z.int(),
  packageSeconds: z.int(),
  lines: z.array(billLineSchema),
  tableCharge: stored.amount,
  discount: stored.amount,
  itemsTotal: stored.amount,
  manualDiscount: stored.amount,
  rounding: stored.amount,
  total: stored.amount,
});

export type BillLine = z.output<typeof billLineSchema>;
export type Bill = z.output<typeof billSchema>;
