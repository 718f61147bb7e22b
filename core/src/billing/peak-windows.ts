import type { Amount } from '../money/amount';
import { WEEKDAY_NAMES } from '../time/format-time';
import { DAY_SECONDS, zoneOffset } from '../time/wall-clock';

export interface PeakWindow {
  days: readonly number[];
  from: string;
  to: string;
  perHour: Amount;
}

/** Seconds from Sunday midnight. */
interface WeekSpan {
  from: number;
  to: number;
  window: PeakWindow;
}

const WEEK_SECONDS = 7 * DAY_SECONDS;
// 1 January 1970 was a Thursday.
const EPOCH_WEEKDAY = 4;

const secondOfDay = (clock: string): number =>
  Number(clock.slice(0, 2)) * 3600 + Number(clock.slice(3)) * 60;

const layOutWeek = (windows: readonly PeakWindow[]): WeekSpan[] => {
  const spans: WeekSpan[] = [];
  for (const window of windows) {
    const opens = secondOfDay(window.from);
    const length = (secondOfDay(window.to) - opens + DAY_SECONDS) % DAY_SECONDS || DAY_SECONDS;
    for (const day of new Set(window.days)) {
      const from = day * DAY_SECONDS + opens;
      const to = from + length;
      spans.push({ from, to: Math.min(to, WEEK_SECONDS), window });
      if (to > WEEK_SECONDS) spans.push({ from: 0, to: to - WEEK_SECONDS, window });
    }
  }
  return spans.sort((a, b) => a.from - b.from);
};

/** "Fri, Sat 20:00 to 02:00" */
export const describeWindow = ({ days, from, to }: Omit<PeakWindow, 'perHour'>): string => {
  const names = days.length === 7 ? 'Every day' : days.map((day) => WEEKDAY_NAMES[day]).join(', ');
  return `${names} ${from} to ${to}`;
};

export const describeOverlap = (windows: readonly PeakWindow[]): string | null => {
  let previous: WeekSpan | undefined;
  for (const span of layOutWeek(windows)) {
    if (previous && span.from < previous.to) {
      return `Peak windows overlap: ${describeWindow(previous.window)} and ${describeWindow(span.window)}`;
    }
    previous = span;
  }
  return null;
};

// Every card prices its bill each second, from the same rate.
const weeks = new WeakMap<readonly PeakWindow[], WeekSpan[]>();

/** The window in force at an epoch second, if any, and a later second up to which that holds. */
export const peakAt = (
  windows: readonly PeakWindow[],
  timeZone: string,
  second: number,
): { window: PeakWindow | null; until: number } => {
  if (windows.length === 0) return { window: null, until: Infinity };
  const week = weeks.get(windows) ?? layOutWeek(windows);
  weeks.set(windows, week);
  const zone = zoneOffset(timeZone, second);
  const position = (second + zone.offset + EPOCH_WEEKDAY * DAY_SECONDS) % WEEK_SECONDS;
  const next = week.find((span) => span.to > position);
  const isInside = next !== undefined && next.from <= position;
  const edge = isInside ? next.to : (next?.from ?? WEEK_SECONDS);
  return {
    window: isInside ? next.window : null,
    until: Math.min(zone.until, second + edge - position),
  };
};
