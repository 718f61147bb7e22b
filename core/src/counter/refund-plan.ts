import { AppError, invalidField } from '../errors';
import { divideHalfUp, fromCents, sumCents, toCents, type Amount } from '../money/amount';
import type { CommandBody, SaleDetail, SaleLine, Taking } from '../schemas';
import { byMethod, planHandBack } from './payment-rules';

export interface Refundable {
  /** How many of each line have not been refunded. */
  quantities: number[];
  table: boolean;
  unearned: boolean;
  /** What each method brought in, less what has gone back by it. */
  received: Taking[];
  isAnyLeft: boolean;
}

const hasTableTime = (sale: { tableCharge: Amount; tablePaid: Amount }): boolean =>
  toCents(sale.tableCharge) !== 0n || toCents(sale.tablePaid) !== 0n;

export const refundable = (sale: SaleDetail): Refundable => {
  const returned = sale.refunds.flatMap((refund) => refund.lines);
  const quantities = sale.lines.map((line, index) =>
    returned.reduce((qty, back) => qty + (back.lineIndex === index ? back.qty : 0), line.qty),
  );
  const table = hasTableTime(sale) && !sale.refunds.some(hasTableTime);
  const unearned = sumCents([sale, ...sale.refunds].map((each) => toCents(each.unearned))) > 0n;
  return {
    quantities,
    table,
    unearned,
    received: byMethod([sale, ...sale.refunds].flatMap((each) => each.payments)),
    isAnyLeft:
      sale.kind !== 'refund' &&
      toCents(sale.total) >= 0n &&
      (table || unearned || quantities.some((qty) => qty > 0)),
  };
};

export interface RefundPlan {
  /** With negative quantities and amounts. */
  lines: SaleLine[];
  table: boolean;
  unearned: boolean;
  /** The positive amount to give back. */
  total: Amount;
  /** Negative, by the methods that paid. */
  payments: Taking[];
}

const refundLine = (sale: SaleDetail, lineIndex: number, qty: number, left: number): SaleLine => {
  const line = sale.lines[lineIndex];
  if (!line) throw invalidField('lines', 'The sale has no such line');
  if (qty > left) {
    const problem = left === 0 ? 'is already refunded' : `has only ${left} left to refund`;
    throw new AppError('already_refunded', `${line.name} ${problem}`);
  }
  // Worked from the running share, so that piecemeal refunds add up to what was paid.
  const paidFor = (count: number): bigint =>
    divideHalfUp(toCents(line.paid) * BigInt(count), BigInt(line.qty));
  return { ...line, lineIndex, qty: -qty, paid: fromCents(paidFor(left - qty) - paidFor(left)) };
};

/** What a refund returns: what was paid for each part after discounts. */
export const planRefund = (
  sale: SaleDetail,
  choice: Pick<CommandBody<'refund'>, 'lines' | 'table'>,
): RefundPlan => {
  const left = refundable(sale);
  if (sale.kind === 'refund') throw new AppError('wrong_state', 'A refund cannot be refunded');
  if (!left.isAnyLeft) throw new AppError('already_refunded', 'This sale is already refunded');
  if (choice.table && !left.table) {
    throw new AppError('already_refunded', 'There is no table time left to refund');
  }
  const isWhole = choice.lines === undefined && choice.table === undefined;
  const wanted = new Map<number, number>();
  const chosen = isWhole
    ? left.quantities.map((qty, lineIndex) => ({ lineIndex, qty }))
    : choice.lines;
  for (const { lineIndex, qty } of chosen ?? []) {
    if (qty > 0) wanted.set(lineIndex, (wanted.get(lineIndex) ?? 0) + qty);
  }
  const lines = [...wanted].map(([index, qty]) =>
    refundLine(sale, index, qty, left.quantities[index] ?? 0),
  );
  const table = isWhole ? left.table : choice.table === true;
  const unearned = isWhole && left.unearned;
  if (lines.length === 0 && !table && !unearned)
    throw invalidField('lines', 'Choose what to refund');
  const cents =
    (table ? toCents(sale.tablePaid) : 0n) +
    (unearned ? toCents(sale.unearned) : 0n) -
    sumCents(lines.map((line) => toCents(line.paid)));
  const payments = planHandBack(left.received, cents);
  return { lines, table, unearned, total: fromCents(cents), payments };
};
