import { wallClock } from './wall-clock';

export const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] as const;
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "1:05:09" */
export const formatTimer = (seconds: number): string =>
  `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;

/** "1 h 5 min", with seconds only where there are some. */
export const formatDuration = (seconds: number): string => {
  const parts: [number, string][] = [
    [Math.floor(seconds / 3600), 'h'],
    [Math.floor(seconds / 60) % 60, 'min'],
    [seconds % 60, 's'],
  ];
  const shown = parts.filter(([count]) => count > 0).map((part) => part.join(' '));
  return shown.join(' ') || '0 min';
};

/** "18:30" on the branch's wall clock. */
export const formatClock = (time: string, timeZone: string): string =>
  wallClock(time, timeZone).time;

/** "6 Jan 2027" for "2027-01-06". */
export const formatDate = (date: string): string =>
  `${Number(date.slice(8, 10))} ${MONTH_NAMES[Number(date.slice(5, 7)) - 1]} ${date.slice(0, 4)}`;

/** "6 Jan 2027, 18:30" on the branch's wall clock. */
export const formatDateTime = (time: string, timeZone: string): string => {
  const clock = wallClock(time, timeZone);
  return `${formatDate(clock.date)}, ${clock.time}`;
};
