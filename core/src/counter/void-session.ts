import { billSession } from '../billing/session-bill';
import { totalOf } from '../money/amount';
import type { Command } from '../schemas';
import { planHandBack, takePayments } from './payment-rules';
import { closeSession } from './play-rules';
import { assertUnsettled, findSession, isOpen, saveSession } from './session-record';
import { changeStock } from './stock-rules';
import { checkVersion, findTable } from './table-rules';
import { authoriseLowering, type Work } from './work';

/** Closes a session with no charge. Whatever was paid ahead goes back the way it came. */
export const voidSession = (work: Work, { targetId, body }: Command<'void'>): void => {
  const voidReason = authoriseLowering(work, 'void');
  const found = findSession(work, targetId);
  if (isOpen(found)) checkVersion(work, findTable(work, found.tableId), body.tableVersion);
  assertUnsettled(found);
  const session = isOpen(found) ? closeSession(work, found) : found;
  for (const { productId, qty } of session.items) {
    changeStock(work, productId, {
      hold: -qty,
      out: body.itemsConsumed ? qty : 0,
      kind: 'consumed',
    });
  }
  const handBack = planHandBack(session.paidAhead, totalOf(session.paidAhead));
  const payer = { memberId: session.memberId, saleId: null, sessionId: session.id };
  const paidAhead = [...session.paidAhead, ...takePayments(work, handBack, payer)];
  work.outcome.amount = billSession(session, work.outcome.at).total;
  const items = body.itemsConsumed ? ', items consumed' : ', items returned';
  saveSession(
    work,
    { ...session, status: 'voided', voidReason, paidAhead },
    `Voided${session.items.length > 0 ? items : ''}`,
  );
};
