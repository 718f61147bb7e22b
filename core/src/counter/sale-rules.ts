import { addUpBill, computeBill } from '../billing/compute-bill';
import { billSession } from '../billing/session-bill';
import { AppError, invalidField } from '../errors';
import { fromCents, smaller, toCents, totalOf, ZERO, type Amount } from '../money/amount';
import { assertAnyPermission } from '../permissions';
import type { Bill, Command, CommandBody, PaymentInput, SalePlay, Session } from '../schemas';
import { countOf } from './items';
import { findActiveMember } from './member-rules';
import { assertWithinReceived, badPayment, planHandBack, takePayments } from './payment-rules';
import { fillBasket, type Basket } from './sale-basket';
import { bookSale } from './sale-record';
import { shareRevenue } from './sale-shares';
import { blankSession } from './start-session';
import { changeStock } from './stock-rules';
import { authoriseLowering, byId, flag, put, type Work } from './work';

type SaleBody = CommandBody<'sale'>;

const allowedDiscount = (work: Work, { manualDiscount = ZERO, reason }: SaleBody): Amount => {
  if (toCents(manualDiscount) === 0n) return ZERO;
  // Money already taken is still booked; the discount then shows as an adjustment.
  if (work.isQueued && !(reason && work.actor.permissions.includes('sessions.void'))) return ZERO;
  authoriseLowering(work, 'manual_discount');
  return manualDiscount;
};

const billBasket = (work: Work, body: SaleBody, basket: Basket): Bill => {
  const { session, items, paidBySaleId } = basket;
  const now = work.outcome.at;
  const manualDiscount = allowedDiscount(work, body);
  if (session) return billSession({ ...session, items }, now, manualDiscount);
  const input = { ...work.state.branch, rates: [], events: [], now, items, manualDiscount };
  // With no session to price, table time is taken as the cashier saw it.
  const seen = body.sessionId && !paidBySaleId ? body.covers : undefined;
  const tableCharge = toCents(seen?.tableCharge ?? ZERO);
  const discount = smaller(toCents(seen?.discount ?? ZERO), tableCharge);
  return { ...computeBill(input), ...addUpBill(tableCharge, discount, input) };
};

const settlingPayments = (
  work: Work,
  body: SaleBody,
  bill: Bill,
  basket: Basket,
): PaymentInput[] => {
  const { isQueued, isForced } = work;
  const { expectedTotal = bill.total, method } = body;
  if (!isQueued && expectedTotal !== bill.total) {
    throw new AppError('total_changed', `The bill is now ${bill.total}`, { bill });
  }
  const ahead = basket.session?.paidAhead ?? [];
  const due = toCents(expectedTotal) - totalOf(ahead);
  if (!body.payments) {
    if (due <= 0n) return planHandBack(ahead, -due);
    if (!method) throw invalidField('method', 'Choose how the bill is paid');
    return [{ method, amount: fromCents(due) }];
  }
  const paid = totalOf(body.payments);
  if (!isQueued && paid !== due) {
    throw badPayment(`The payments add up to ${fromCents(paid)}, but ${fromCents(due)} is due`);
  }
  if (!isForced) assertWithinReceived(ahead, body.payments);
  return body.payments;
};

const describePlay = (session: Session | null, bill: Bill): SalePlay | null =>
  session?.endedAt && session.events.length > 0
    ? {
        tableId: session.tableId,
        tableName: session.tableName,
        startedAt: session.startedAt,
        endedAt: session.endedAt,
        playedSeconds: bill.playedSeconds,
        billedMinutes: bill.billedMinutes,
        packageName: session.package?.name ?? null,
        discountPct: session.tier?.discountPct ?? '0',
        lines: bill.lines,
      }
    : null;

const settleSession = (work: Work, { session, items, leftOver }: Basket, saleId: string): void => {
  if (!session) return;
  put(work.outcome.sessions, { ...session, items, saleId });
  if (leftOver.length === 0) return;
  const { tableId, tableName, memberId, memberName, guestName } = session;
  put(work.outcome.sessions, {
    ...blankSession(work, work.newId(), { id: tableId, name: tableName }),
    memberId,
    memberName,
    guestName,
    items: leftOver,
  });
};

export const sell = (work: Work, { body }: Command<'sale'>): void => {
  if (!body.sessionId || body.lines?.length) {
    assertAnyPermission(work.actor.permissions, ['retail.sell']);
  }
  const basket = fillBasket(work, body);
  const { session, items, paidBySaleId } = basket;
  const memberId =
    session?.memberId ?? (body.memberId ? findActiveMember(work, body.memberId).id : null);
  work.outcome.member ??= byId(work.state.members, memberId);
  for (const productId of new Set(items.map((item) => item.productId))) {
    const hold = -countOf(basket.held, productId);
    changeStock(work, productId, { hold, out: countOf(items, productId), kind: 'sale' });
  }

  const id = body.id ?? work.newId();
  const sessionId = session?.id ?? null;
  const bill = billBasket(work, body, basket);
  const inputs = settlingPayments(work, body, bill, basket);
  const taken = takePayments(work, inputs, { memberId, saleId: id, sessionId });
  const payments = [...(session?.paidAhead ?? []), ...taken];

  // A sale is booked at what was paid. Only a queued one can differ from its bill.
  const total = totalOf(payments);
  const difference = total - toCents(bill.total);
  const unearned = paidBySaleId && difference > 0n ? difference : 0n;
  if (paidBySaleId) flag(work, 'overpayment');
  if (difference !== unearned) flag(work, 'adjustment');

  settleSession(work, basket, id);
  bookSale(work, {
    id,
    kind: paidBySaleId ? 'overpayment' : 'sale',
    sessionId,
    linkedSaleId: paidBySaleId,
    memberId,
    ...(session && { memberName: session.memberName }),
    play: describePlay(session, bill),
    tableCharge: bill.tableCharge,
    discount: bill.discount,
    manualDiscount: bill.manualDiscount,
    rounding: bill.rounding,
    adjustment: fromCents(difference - unearned),
    unearned: fromCents(unearned),
    ...shareRevenue(total - unearned, bill, items, (session ?? work.state.branch).roundTo),
    total: fromCents(total),
    payments,
  });
  // An owner reading the exceptions wants the sum given away, not the bill.
  if (work.outcome.flags.includes('manual_discount')) work.outcome.amount = bill.manualDiscount;
};
