import { AppError } from '../errors';
import { LIMITS } from '../limits';
import type { Session, SessionActivity, SessionEvent } from '../schemas';
import { msBetween } from './timing';
import { mustFind, put, type Work } from './work';

export const isOpen = (session: Pick<Session, 'status'>): boolean =>
  session.status === 'running' || session.status === 'paused';

export const isUnpaid = (session: Session): boolean =>
  session.status === 'closed' && session.saleId === null;

export const isUnsettled = (session: Session): boolean => isOpen(session) || isUnpaid(session);

export const lastEventAt = (session: Session): string =>
  session.events.at(-1)?.at ?? session.startedAt;

export const assertUnsettled = (session: Session): void => {
  if (session.saleId) throw new AppError('already_paid', 'This bill is already paid');
  if (session.status === 'voided') throw new AppError('wrong_state', 'This session was voided');
};

export const findSession = (work: Work, id: string): Session =>
  mustFind(work.state.sessions, id, 'Session');

/** Stopping, voiding and paying never ask, so a full session can always be ended. */
export const assertRoom = (session: Session): void => {
  if (session.events.length + session.activity.length < LIMITS.sessionEvents) return;
  throw new AppError(
    'limit_reached',
    `A session holds at most ${LIMITS.sessionEvents} entries; take payment and start another`,
  );
};

/** A session whose bill may still change. */
export const findEditable = (work: Work, id: string): Session => {
  const session = findSession(work, id);
  assertUnsettled(session);
  assertRoom(session);
  return session;
};

/** The session with these events, and all that follows from them. */
export const withEvents = (session: Session, events: SessionEvent[]): Session => {
  const next: Session = { ...session, events, pausedMs: 0, pausedAt: null, endedAt: null };
  for (const event of events) {
    next.tableId = event.tableId ?? next.tableId;
    next.tableName = event.tableName ?? next.tableName;
    next.rateId = event.rateId ?? next.rateId;
    if (event.type === 'transfer') continue;
    if (next.pausedAt) next.pausedMs += msBetween(next.pausedAt, event.at);
    next.pausedAt = event.type === 'pause' ? event.at : null;
    if (event.type === 'start') next.startedAt = event.at;
    if (event.type === 'stop') next.endedAt = event.at;
  }
  next.status = next.endedAt ? 'closed' : next.pausedAt ? 'paused' : 'running';
  return next;
};

export const withActivity = (
  work: Work,
  session: Session,
  entry: Omit<SessionActivity, 'at' | 'staffId'>,
): Session => ({
  ...session,
  activity: [...session.activity, { ...entry, at: work.outcome.at, staffId: work.actor.staffId }],
});

export const saveSession = (work: Work, session: Session, what: string): void => {
  put(work.outcome.sessions, session);
  work.outcome.summary = `${session.tableName}: ${what}`;
};

/** Saves a change to the bill, noting it on the session and in the log in the same words. */
export const saveWithActivity = (
  work: Work,
  session: Session,
  entry: Omit<SessionActivity, 'at' | 'staffId'>,
): void => saveSession(work, withActivity(work, session, entry), entry.text);
