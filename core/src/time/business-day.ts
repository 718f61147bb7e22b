import { DAY_SECONDS, toIso, wallClock } from './wall-clock';

export const addDays = (date: string, days: number): string =>
  toIso(Date.parse(date) + days * DAY_SECONDS * 1000).slice(0, 10);

/** The small hours belong to the night before, so that a night's takings stay together. */
export const businessDate = (
  time: string,
  branch: { timeZone: string; dayEndsAt: string },
): string => {
  const clock = wallClock(time, branch.timeZone);
  return clock.time < branch.dayEndsAt ? addDays(clock.date, -1) : clock.date;
};
