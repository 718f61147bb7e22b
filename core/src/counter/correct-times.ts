import { AppError, invalidField } from '../errors';
import type { Command, Session } from '../schemas';
import { formatDateTime } from '../time/format-time';
import { guardLowering, ownRecent } from './lowering';
import { isLastOnTable } from './play-rules';
import { findEditable, isOpen, saveSession, withActivity, withEvents } from './session-record';
import { checkVersion, findTable, freeTable } from './table-rules';
import { IN_THE_FUTURE, normaliseTime, notAfter, notBefore, notTooOld } from './timing';
import { put, type Work } from './work';

const correctStart = (work: Work, session: Session, typed: string): Session => {
  const [start, ...rest] = session.events;
  if (!start) return session;
  const claimed = notTooOld(
    work,
    notAfter(work, normaliseTime(typed), work.outcome.at, IN_THE_FUTURE),
  );
  const at = notBefore(work, claimed, session.earliestStart, "the table's last stop");
  const next = rest[0];
  if (next && at > next.at) {
    throw new AppError('bad_time', `The start cannot be after the ${next.type}`);
  }
  return withActivity(work, withEvents(session, [{ ...start, at }, ...rest]), {
    type: 'start_time',
    text: `Start corrected to ${formatDateTime(at, session.timeZone)}`,
    before: start.at,
  });
};

const correctStop = (work: Work, session: Session, typed: string, seen?: number): Session => {
  const table = findTable(work, session.tableId);
  const at = notAfter(work, normaliseTime(typed), work.outcome.at, IN_THE_FUTURE);
  if (at < session.startedAt) throw new AppError('bad_time', 'The stop cannot be before the start');
  if (session.events.some((event) => event.type === 'transfer' && event.at > at)) {
    throw new AppError('bad_time', 'The stop cannot be before the transfer');
  }
  if (isOpen(session)) {
    checkVersion(work, table, seen);
    freeTable(work, { ...table, lastStopAt: null }, at);
  } else if (isLastOnTable(session, table)) {
    put(work.outcome.tables, { ...table, lastStopAt: at });
  } else if (session.endedAt && at > session.endedAt) {
    throw new AppError('bad_time', `The stop cannot be later: ${table.name} has been used since`);
  }
  // A table found running in the morning may have been paused after the players had left.
  const kept = session.events.filter((event) => event.type !== 'stop' && event.at <= at);
  const stopped = withEvents(session, [...kept, { type: 'stop', at, staffId: work.actor.staffId }]);
  return withActivity(work, stopped, {
    type: 'stop_time',
    text: `Stop corrected to ${formatDateTime(at, session.timeZone)}`,
    before: session.endedAt ?? work.outcome.at,
  });
};

export const correctTimes = (work: Work, { targetId, body }: Command<'correct'>): void => {
  const before = findEditable(work, targetId);
  if (before.events.length === 0) throw new AppError('wrong_state', 'This bill has no table time');
  if (!body.startedAt && !body.endedAt) throw invalidField('startedAt', 'Give a start or a stop');

  let after = before;
  // Whichever end moves outwards goes first, so that a whole session can shift either way.
  const isStartLater = !!body.startedAt && normaliseTime(body.startedAt) > before.startedAt;
  if (body.startedAt && !isStartLater) after = correctStart(work, after, body.startedAt);
  if (body.endedAt) after = correctStop(work, after, body.endedAt, body.tableVersion);
  if (body.startedAt && isStartLater) after = correctStart(work, after, body.startedAt);

  const startWas = ownRecent(work, before, 'start_time')[0]?.before ?? before.startedAt;
  const stopWas =
    ownRecent(work, before, 'stop_time')[0]?.before ?? before.endedAt ?? work.outcome.at;
  const isUndo =
    (after.startedAt !== before.startedAt || after.endedAt !== before.endedAt) &&
    after.startedAt >= before.startedAt &&
    after.startedAt <= startWas &&
    (!body.endedAt || (after.endedAt ?? '') >= stopWas);
  guardLowering(work, before, after, isUndo);
  const notes = after.activity.slice(before.activity.length).map((entry) => entry.text);
  saveSession(work, after, notes.join('; '));
};
