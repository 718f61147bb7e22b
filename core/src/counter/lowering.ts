import { billSession } from '../billing/session-bill';
import { fromCents, toCents } from '../money/amount';
import type { Session, SessionActivity } from '../schemas';
import { msBetween, SLACK_MS } from './timing';
import { authoriseLowering, type Work } from './work';

/** The bill before cash rounding, which could hide a small cut. */
export const exactTotal = (work: Work, session: Session): bigint => {
  const bill = billSession(session, work.outcome.at);
  return toCents(bill.total) - toCents(bill.rounding);
};

/** The author's own entries of one type that can still be undone, oldest first. */
export const ownRecent = (
  work: Work,
  session: Session,
  type: SessionActivity['type'],
): SessionActivity[] =>
  session.activity.filter(
    (entry) =>
      entry.type === type &&
      entry.staffId === work.actor.staffId &&
      Math.abs(msBetween(entry.at, work.outcome.at)) <= SLACK_MS,
  );

/** How many of what the author has just counted on are still there to take back. */
export const ownRecentCount = (entries: readonly SessionActivity[], subject?: string): number =>
  entries
    .filter((entry) => entry.subject === subject)
    .reduce((count, entry) => Math.max(0, count + (entry.count ?? 0)), 0);

export const guardLowering = (
  work: Work,
  before: Session,
  after: Session,
  isUndo: boolean,
): void => {
  const cut = exactTotal(work, before) - exactTotal(work, after);
  if (cut <= 0n || isUndo) return;
  authoriseLowering(work, 'bill_lowered');
  work.outcome.amount = fromCents(cut);
};
