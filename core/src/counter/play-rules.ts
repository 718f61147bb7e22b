import { AppError } from '../errors';
import type { Command, Session, SessionEvent, Table } from '../schemas';
import {
  assertRoom,
  assertUnsettled,
  findEditable,
  findSession,
  isOpen,
  lastEventAt,
  saveSession,
  saveWithActivity,
  withEvents,
} from './session-record';
import { afterLastStop, onTableAndRate } from './start-session';
import { checkVersion, claimTable, findTable, freeTable, setTableState } from './table-rules';
import { msBetween, notBefore } from './timing';
import { flag, mustFind, priced, type Work } from './work';

const LONG_PAUSE_MS = 15 * 60_000;

/** An open session and its table, as the command's author saw them. */
const findPlay = (work: Work, id: string, seen: number): { session: Session; table: Table } => {
  const session = findSession(work, id);
  const table = findTable(work, session.tableId);
  checkVersion(work, table, seen);
  assertUnsettled(session);
  if (!isOpen(session)) throw new AppError('wrong_state', 'This session has already stopped');
  return { session, table };
};

const addEvent = (
  work: Work,
  session: Session,
  event: Omit<SessionEvent, 'at' | 'staffId'>,
): Session => {
  const what = session.events.length > 1 ? "the session's last change" : 'the start';
  const at = notBefore(work, work.outcome.at, lastEventAt(session), what);
  work.outcome.at = at;
  const isPauseEnding = session.pausedAt !== null && event.type !== 'transfer';
  if (isPauseEnding && msBetween(session.pausedAt ?? at, at) > LONG_PAUSE_MS) {
    flag(work, 'long_pause');
  }
  return withEvents(session, [...session.events, { ...event, at, staffId: work.actor.staffId }]);
};

/** Ends play and frees the table. */
export const closeSession = (work: Work, session: Session): Session => {
  const closed = addEvent(work, session, { type: 'stop' });
  freeTable(work, findTable(work, session.tableId), work.outcome.at);
  return closed;
};

export const pauseOrResume = (work: Work, command: Command<'pause' | 'resume'>): void => {
  const { session, table } = findPlay(work, command.targetId, command.body.tableVersion);
  const isPause = command.type === 'pause';
  if (isPause === (session.status === 'paused')) {
    throw new AppError('wrong_state', `${table.name} is already ${session.status}`);
  }
  assertRoom(session);
  setTableState(work, table, isPause ? 'paused' : 'in_play');
  saveSession(
    work,
    addEvent(work, session, { type: command.type }),
    isPause ? 'Paused' : 'Resumed',
  );
};

export const stopSession = (work: Work, { targetId, body }: Command<'stop'>): void => {
  const { session } = findPlay(work, targetId, body.tableVersion);
  saveSession(work, closeSession(work, session), 'Stopped');
};

export const transferSession = (work: Work, { targetId, body }: Command<'transfer'>): void => {
  const { session, table } = findPlay(work, targetId, body.tableVersion);
  assertRoom(session);
  const target = claimTable(work, body.toTableId, body.toTableVersion);
  const rateId = body.rateId ?? target.rateId;
  // Staying on a rate keeps the price at which it joined the session.
  const rate =
    rateId === session.rateId
      ? mustFind([...session.rates].reverse(), rateId, 'Rate')
      : priced(work, mustFind(work.state.rates, rateId, 'Rate'));
  const others = session.rates.filter(
    (each) => each.id !== rateId || each.revision !== rate.revision,
  );

  work.outcome.at = afterLastStop(work, work.outcome.at, target);
  const moved = addEvent(
    work,
    { ...session, rates: [...others, rate] },
    { type: 'transfer', ...onTableAndRate(target, rate) },
  );
  freeTable(work, table, work.outcome.at);
  setTableState(work, target, table.state);
  saveSession(work, moved, `Transferred from ${table.name}, on ${rate.name}`);
};

/** Nobody has played on the table since this session stopped. */
export const isLastOnTable = (session: Session, table: Table): boolean =>
  session.events.length > 0 &&
  table.lastStopAt === session.endedAt &&
  table.state !== 'in_play' &&
  table.state !== 'paused';

export const canReopen = (session: Session, table: Table): boolean =>
  session.status === 'closed' &&
  session.saleId === null &&
  table.state === 'free' &&
  isLastOnTable(session, table);

/** Undoes a stop as if it had never happened, so the time since is billed. */
export const reopenSession = (work: Work, { targetId, body }: Command<'reopen'>): void => {
  const session = findEditable(work, targetId);
  if (isOpen(session)) throw new AppError('wrong_state', 'This session has not stopped');
  const table = claimTable(work, session.tableId, body.tableVersion);
  if (!canReopen(session, table)) {
    throw new AppError('wrong_state', `${table.name} has been used or reserved since this stopped`);
  }
  const reopened = withEvents(session, session.events.slice(0, -1));
  setTableState(work, table, reopened.status === 'paused' ? 'paused' : 'in_play', {
    lastStopAt: lastEventAt(reopened),
  });
  saveWithActivity(work, reopened, { type: 'reopen', text: 'Stop undone' });
};
