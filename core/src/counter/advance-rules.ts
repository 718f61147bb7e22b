import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { fromCents, totalOf } from '../money/amount';
import type { Command } from '../schemas';
import { findMember, moveBalance, withPayer } from './member-rules';
import { assertAllPositive, badPayment, takePayments } from './payment-rules';
import { bookSale } from './sale-record';
import { sell } from './sale-rules';
import { assertUnsettled, findSession, isUnsettled, saveWithActivity } from './session-record';
import { byId, type Work } from './work';

export const payAhead = (work: Work, { targetId, body }: Command<'payAhead'>): void => {
  assertAllPositive(body.payments);
  const amount = fromCents(totalOf(body.payments));
  const found = byId(work.state.sessions, targetId);
  if (work.isForced && !(found && isUnsettled(found))) {
    // No bill is left to deduct it from, so it becomes a sale of its own.
    const covers = { items: [], tableCharge: amount };
    const branchId = work.state.branch.id;
    return sell(work, { type: 'sale', body: { ...body, branchId, sessionId: targetId, covers } });
  }
  const before = findSession(work, targetId);
  assertUnsettled(before);
  if (before.paidAhead.length + body.payments.length > LIMITS.payments && !work.isForced) {
    throw new AppError('limit_reached', `A bill takes at most ${LIMITS.payments} payments`);
  }
  const session = withPayer(work, before, body.memberId);
  const payer = { memberId: session.memberId, saleId: null, sessionId: session.id };
  const paidAhead = [...session.paidAhead, ...takePayments(work, body.payments, payer)];
  saveWithActivity(work, { ...session, paidAhead }, { type: 'paid', text: `Paid ${amount} ahead` });
};

/** A top-up or a repayment: money in the drawer with a receipt, but not revenue. */
export const creditAccount = (work: Work, { targetId, body }: Command<'account'>): void => {
  const memberId = findMember(work, targetId).id;
  assertAllPositive(body.payments);
  if (body.payments.some(({ method }) => method === 'account')) {
    throw badPayment('An account cannot be paid from itself');
  }
  const id = body.id ?? work.newId();
  const payer = { memberId, saleId: id, sessionId: null };
  const payments = takePayments(work, body.payments, payer);
  const total = fromCents(totalOf(payments));
  moveBalance(work, { ...payer, kind: body.kind, amount: total });
  bookSale(work, { id, kind: body.kind, memberId, unearned: total, total, payments });
};
