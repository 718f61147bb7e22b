import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { absolute, toCents, ZERO } from '../money/amount';
import type { Payment, PaymentMethod, Sale } from '../schemas';
import { businessDate } from '../time/business-day';
import { byMethod } from './payment-rules';
import { byId, type Work } from './work';

/** The short reference on a provisional receipt, which finds the sale once it is booked. */
export const saleReference = (saleId: string): string =>
  `${saleId.slice(0, 4)}-${saleId.slice(4, 8)}`.toUpperCase();

export const SALE_KIND_LABELS: Record<Sale['kind'], string> = {
  sale: 'Sale',
  refund: 'Refund',
  top_up: 'Top-up',
  repayment: 'Repayment',
  overpayment: 'Overpayment',
};

const mainMethod = (payments: readonly Payment[]): PaymentMethod =>
  byMethod(payments).sort((a, b) =>
    Number(absolute(toCents(b.amount)) - absolute(toCents(a.amount))),
  )[0]?.method ?? 'cash';

/** Gives the sale its receipt number and its day. */
export const bookSale = (
  work: Work,
  fields: Pick<Sale, 'id' | 'kind' | 'memberId' | 'total' | 'payments'> & Partial<Sale>,
): void => {
  const { state, actor, outcome } = work;
  if (absolute(toCents(fields.total)) > toCents(LIMITS.amount)) {
    throw new AppError('limit_reached', 'A bill can be at most 999,999,999,999.99');
  }
  const receiptNo = state.lastReceiptNo === undefined ? 0 : state.lastReceiptNo + 1;
  outcome.sale = {
    branchId: state.branch.id,
    receiptNo,
    sessionId: null,
    linkedSaleId: null,
    memberName: byId(state.members, fields.memberId)?.name ?? null,
    staffId: actor.staffId,
    staffName: actor.name,
    play: null,
    lines: [],
    tableCharge: ZERO,
    discount: ZERO,
    manualDiscount: ZERO,
    rounding: ZERO,
    adjustment: ZERO,
    unearned: ZERO,
    tablePaid: ZERO,
    method: mainMethod(fields.payments),
    balanceAfter: (outcome.ledgerEntry && outcome.member?.balance) ?? null,
    reason: work.envelope.reason || null,
    businessDate: businessDate(outcome.at, state.branch),
    createdAt: outcome.at,
    ...fields,
  };
  outcome.resultId = fields.id;
  outcome.amount = fields.total;
  const table = fields.play ? ` for ${fields.play.tableName}` : '';
  outcome.summary = `${SALE_KIND_LABELS[fields.kind]}${table}, receipt ${receiptNo}`;
};
