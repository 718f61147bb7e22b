import { AppError, invalidField, notFound } from '../errors';
import type { CommandBody, Item, Session } from '../schemas';
import { assertItemLimits, mergeItems, splitItems } from './items';
import { withPayer } from './member-rules';
import { closeSession } from './play-rules';
import { assertUnsettled, isOpen, isUnsettled } from './session-record';
import { priceItem } from './stock-rules';
import { notBefore } from './timing';
import { byId, requireOpenBranch, type Work } from './work';

/** What a sale pays for. */
export interface Basket {
  /** The stopped session that it settles. */
  session: Session | null;
  items: Item[];
  /** Those of `items` that the session was holding. */
  held: Item[];
  /** On the session, but unknown to a cashier who took payment offline. */
  leftOver: Item[];
  /** The sale that paid this bill first. */
  paidBySaleId: string | null;
}

type SaleBody = CommandBody<'sale'>;

const stoppedSession = (work: Work, found: Session, body: SaleBody): Session => {
  assertUnsettled(found);
  if (isOpen(found) && !work.isForced) {
    throw new AppError('wrong_state', 'Stop the table before taking payment');
  }
  const session = isOpen(found) ? closeSession(work, found) : found;
  work.outcome.at = notBefore(work, work.outcome.at, session.endedAt, 'the stop');
  return withPayer(work, session, body.memberId);
};

export const fillBasket = (work: Work, body: SaleBody): Basket => {
  const further = (body.lines ?? []).map((line) => priceItem(work, line.productId, line.qty));
  const found = byId(work.state.sessions, body.sessionId);
  if (!body.sessionId) {
    requireOpenBranch(work);
    if (further.length === 0) throw invalidField('lines', 'Add something to sell');
  } else if (!found && !work.isForced) throw notFound('Session');

  // "Record anyway" books the money even when its session is unknown, voided or already paid.
  const isPayable = found && (isUnsettled(found) || !work.isForced);
  const session = isPayable ? stoppedSession(work, found, body) : null;
  const known = session?.items ?? (found?.saleId ? found.items : []);
  const covered = (work.isQueued && body.sessionId && body.covers?.items) || known;
  const { taken, rest, missing } = splitItems<{
    productId: string;
    qty: number;
    unitPrice?: string;
  }>(known, covered);
  const unlisted = missing.map(({ productId, qty, unitPrice }) => {
    const item = priceItem(work, productId, qty);
    return { ...item, unitPrice: unitPrice ?? item.unitPrice };
  });

  const held = session ? taken : [];
  const items = mergeItems([...held, ...unlisted, ...further]);
  if (!work.isQueued) assertItemLimits(items);
  return {
    session,
    items,
    held,
    leftOver: session ? rest : [],
    paidBySaleId: found?.saleId ?? null,
  };
};
