import {
  formatTimer,
  fromWallClock,
  isOpen,
  toIso,
  wallClock,
  type Bill,
  type Session,
} from '@billiard-club/core';

const HOUR_MS = 3_600_000;
const FORGOTTEN_MS = 6 * HOUR_MS;
const PACKAGE_WARNING_SECONDS = 300;

/** What staff should know of an open session beside its time and charge. */
export const sessionAlert = (
  session: Session,
  bill: Bill,
  now: string,
): { text: string; urgent: boolean } | null => {
  if (!isOpen(session)) return null;
  const left = bill.packageSeconds - bill.playedSeconds;
  const isCovered = session.package !== null && left >= 0;
  if (!isCovered && Date.parse(now) - Date.parse(session.startedAt) > FORGOTTEN_MS)
    return { text: 'Possibly forgotten', urgent: true };
  if (!session.package) return null;
  return left < 0
    ? { text: `${formatTimer(-left)} overtime`, urgent: true }
    : { text: `${formatTimer(left)} left`, urgent: left <= PACKAGE_WARNING_SECONDS };
};

/** The moment nearest to `anchor` at which the branch's clock shows `clock`. */
export const clockNear = (clock: string, anchor: string, timeZone: string): string => {
  const distance = (time: string): number => Math.abs(Date.parse(time) - Date.parse(anchor));
  return [-24, 0, 24]
    .map((hours) => wallClock(toIso(Date.parse(anchor) + hours * HOUR_MS), timeZone).date)
    .map((date) => fromWallClock(date, clock, timeZone))
    .reduce((best, time) => (distance(time) < distance(best) ? time : best));
};

/** The next such moment, except that the hour before `from` is read as just gone. */
export const clockAfter = (clock: string, from: string, timeZone: string): string =>
  clockNear(clock, toIso(Date.parse(from) + 11 * HOUR_MS), timeZone);

export const customerName = (session: Session): string | null =>
  session.memberName ?? session.guestName;
