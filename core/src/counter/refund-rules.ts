import { lineCents } from '../billing/compute-bill';
import { notFound } from '../errors';
import { fromCents, negate, sumCents, toCents, totalOf, ZERO, type Amount } from '../money/amount';
import type { Command, Sale } from '../schemas';
import { moveBalance } from './member-rules';
import { assertAllPositive, assertWithinReceived, badPayment, takePayments } from './payment-rules';
import { planRefund, refundable, type RefundPlan } from './refund-plan';
import { bookSale } from './sale-record';
import { changeStock } from './stock-rules';
import { authoriseLowering, type Work } from './work';

/** The original's amounts with their signs turned, adding up to what goes back. */
const reversedAmounts = (sale: Sale, plan: RefundPlan): Partial<Sale> => {
  const ofTable = (amount: Amount): Amount => (plan.table ? negate(amount) : ZERO);
  const tableCharge = ofTable(sale.tableCharge);
  const discount = ofTable(sale.discount);
  const unearned = plan.unearned ? negate(sale.unearned) : ZERO;
  const listed =
    toCents(tableCharge) -
    toCents(discount) +
    toCents(unearned) +
    sumCents(plan.lines.map(lineCents));
  // The part of the list prices that was never paid, under the heading that took it off.
  const unpaid = fromCents(-toCents(plan.total) - listed);
  const heading =
    toCents(sale.manualDiscount) !== 0n
      ? { manualDiscount: negate(unpaid) }
      : { [toCents(sale.adjustment) !== 0n ? 'adjustment' : 'rounding']: unpaid };
  return { tableCharge, discount, unearned, tablePaid: ofTable(sale.tablePaid), ...heading };
};

export const refund = (work: Work, { body }: Command<'refund'>): void => {
  authoriseLowering(work, 'refund');
  const sale = work.state.original;
  if (!sale) throw notFound('Sale');
  const plan = planRefund(sale, body);
  assertAllPositive(body.payments ?? []);
  const inputs =
    body.payments?.map((payment) => ({ ...payment, amount: negate(payment.amount) })) ??
    plan.payments;
  if (totalOf(inputs) !== -toCents(plan.total)) {
    throw badPayment(`The amounts must add up to the ${plan.total} being refunded`);
  }
  assertWithinReceived(refundable(sale).received, inputs);

  const id = body.id ?? work.newId();
  const { memberId } = sale;
  const payer = { memberId, saleId: id, sessionId: null };
  const payments = takePayments(work, inputs, payer);
  if (memberId && (sale.kind === 'top_up' || sale.kind === 'repayment')) {
    moveBalance(work, { ...payer, memberId, kind: 'refund', amount: negate(plan.total) });
  }
  for (const line of body.restock ? plan.lines : []) {
    changeStock(work, line.productId, { out: line.qty, kind: 'refund' });
  }
  bookSale(work, {
    id,
    kind: 'refund',
    linkedSaleId: sale.id,
    memberId,
    play: plan.table && sale.play ? { ...sale.play, lines: [] } : null,
    lines: plan.lines,
    ...reversedAmounts(sale, plan),
    total: negate(plan.total),
    payments,
  });
  work.outcome.summary += `, of receipt ${sale.receiptNo}`;
};
