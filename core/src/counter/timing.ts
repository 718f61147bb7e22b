import { AppError } from '../errors';
import { formatDateTime } from '../time/format-time';
import { toIso } from '../time/wall-clock';
import { flag, type Work } from './work';

/** How far clocks may disagree, how late a write may arrive unremarked, and how long undo lasts. */
export const SLACK_MS = 2 * 60_000;
const MAX_AGE_MS = 30 * 86_400_000;

export const msBetween = (from: string, to: string): number => Date.parse(to) - Date.parse(from);

/** The same instant in UTC with milliseconds, a form in which times compare as text. */
export const normaliseTime = (time: string): string => toIso(Date.parse(time));

const moveTo = (work: Work, time: string, bound: string, problem: string): string => {
  if (Math.abs(msBetween(time, bound)) > SLACK_MS) {
    if (!work.isTimeLenient) throw new AppError('bad_time', problem);
    flag(work, 'time_moved');
  }
  return bound;
};

export const notBefore = (work: Work, time: string, bound: string | null, what: string): string => {
  if (!bound || time >= bound) return time;
  const when = formatDateTime(bound, work.state.branch.timeZone);
  return moveTo(work, time, bound, `That time is before ${what} (${when})`);
};

export const notAfter = (work: Work, time: string, bound: string, problem: string): string =>
  time > bound ? moveTo(work, time, bound, problem) : time;

export const notTooOld = (work: Work, time: string): string => {
  const oldest = toIso(Date.parse(work.now) - MAX_AGE_MS);
  return time < oldest ? moveTo(work, time, oldest, 'That time is over 30 days ago') : time;
};

export const IN_THE_FUTURE = 'That time is in the future';

/** When the command counts as done. */
export const settleTime = (work: Work): string => {
  const { envelope, now } = work;
  const claimed = envelope.at ? normaliseTime(envelope.at) : now;
  if (msBetween(claimed, now) > SLACK_MS) flag(work, 'late');
  return notTooOld(work, notAfter(work, claimed, now, IN_THE_FUTURE));
};
