import * as z from 'zod';

import { billLineSchema } from './bill';
import { dateField, stored, textField } from './fields';
import { branchPageQuerySchema } from './paging';
import { methodField, paymentSchema } from './payment';
import { itemSchema } from './session';

export const saleLineSchema = itemSchema.extend({
  /** This line's share of the total, after discounts and rounding. */
  paid: stored.amount,
  /** On a refund: which line of the original sale. */
  lineIndex: z.int().optional(),
});

export const salePlaySchema = z.object({
  tableId: stored.id,
  tableName: z.string(),
  startedAt: stored.time,
  endedAt: stored.time,
  playedSeconds: z.int(),
  billedMinutes: z.int(),
  packageName: z.string().nullable(),
  discountPct: z.string(),
  lines: z.array(billLineSchema),
});

/** total = tableCharge − discount + lines − manualDiscount + rounding + adjustment + unearned */
export const saleSchema = z.object({
  id: stored.id,
  branchId: stored.id,
  kind: z.enum(['sale', 'refund', 'top_up', 'repayment', 'overpayment']),
  /** 0 on a device until the server has booked it. */
  receiptNo: z.int(),
  sessionId: stored.id.nullable(),
  /** The sale that this refunds or overpays. */
  linkedSaleId: stored.id.nullable(),
  memberId: stored.id.nullable(),
  memberName: z.string().nullable(),
  staffId: stored.id,
  staffName: z.string(),
  play: salePlaySchema.nullable(),
  lines: z.array(saleLineSchema),
  tableCharge: stored.amount,
  discount: stored.amount,
  manualDiscount: stored.amount,
  rounding: stored.amount,
  /** What was taken offline, less what the server would have charged. */
  adjustment: stored.amount,
  /** Money that is not revenue: a top-up, a repayment or an overpayment. */
  unearned: stored.amount,
  /** Table time's share of the total. With each line's `paid` and `unearned` it makes `total`. */
  tablePaid: stored.amount,
  total: stored.amount,
  /** The method that paid most; `payments` has them all. */
  method: methodField,
  payments: z.array(paymentSchema),
  /** The member's balance afterwards, where the sale changed it. */
  balanceAfter: stored.amount.nullable(),
  reason: z.string().nullable(),
  businessDate: z.string(),
  createdAt: stored.time,
});

export const saleDetailSchema = saleSchema.extend({ refunds: z.array(saleSchema) });

/** Without the report token: today's receipts, or the one that `search` names. */
export const saleListQuerySchema = branchPageQuerySchema.extend({
  /** A receipt number, or the reference on a provisional receipt. */
  search: textField('Search', 40).optional(),
  from: dateField.optional(),
  to: dateField.optional(),
});

export type SaleLine = z.output<typeof saleLineSchema>;
export type SalePlay = z.output<typeof salePlaySchema>;
export type Sale = z.output<typeof saleSchema>;
export type SaleDetail = z.output<typeof saleDetailSchema>;
export type SaleListQuery = z.output<typeof saleListQuerySchema>;
