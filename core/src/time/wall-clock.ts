export const DAY_SECONDS = 86_400;

interface Zone {
  formatter: Intl.DateTimeFormat;
  days: Map<number, DayOffsets>;
}

/** A zone's offsets over one UTC day, in which clocks change at most once. */
interface DayOffsets {
  before: number;
  after: number;
  changesAt: number;
}

const zones = new Map<string, Zone>();

// Intl, because date-fns-tz is an hour out near a clock change in the device's own zone.
const openZone = (timeZone: string): Zone => {
  let zone = zones.get(timeZone);
  if (!zone) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    zone = { formatter, days: new Map() };
    zones.set(timeZone, zone);
  }
  return zone;
};

const readOffset = ({ formatter }: Zone, second: number): number => {
  const numbers = formatter.format(second * 1000).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0, rest = 0] = numbers.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute, rest) / 1000 - second;
};

const readDay = (zone: Zone, day: number): DayOffsets => {
  let low = day * DAY_SECONDS;
  let high = low + DAY_SECONDS;
  const before = readOffset(zone, low);
  const after = readOffset(zone, high);
  while (before !== after && high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (readOffset(zone, middle) === before) low = middle;
    else high = middle;
  }
  return { before, after, changesAt: high };
};

/** The zone's offset in seconds at an epoch second, and a later second up to which it holds. */
export const zoneOffset = (timeZone: string, second: number): { offset: number; until: number } => {
  const zone = openZone(timeZone);
  const day = Math.floor(second / DAY_SECONDS);
  const offsets = zone.days.get(day) ?? readDay(zone, day);
  zone.days.set(day, offsets);
  return second < offsets.changesAt
    ? { offset: offsets.before, until: offsets.changesAt }
    : { offset: offsets.after, until: (day + 1) * DAY_SECONDS };
};

export const isTimeZone = (name: string): boolean => {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
};

export const toSecond = (time: string): number => Math.floor(Date.parse(time) / 1000);
export const toIso = (epochMs: number): string => new Date(epochMs).toISOString();

export interface WallClock {
  /** "2027-01-06" */
  date: string;
  /** "18:30" */
  time: string;
  hour: number;
  /** 0 is Sunday. */
  weekday: number;
}

export const wallClock = (time: string, timeZone: string): WallClock => {
  const second = toSecond(time);
  const local = new Date((second + zoneOffset(timeZone, second).offset) * 1000);
  const text = local.toISOString();
  return {
    date: text.slice(0, 10),
    time: text.slice(11, 16),
    hour: local.getUTCHours(),
    weekday: local.getUTCDay(),
  };
};

/** The instant at which the zone's clocks show `date` and `time`. */
export const fromWallClock = (date: string, time: string, timeZone: string): string => {
  const local = toSecond(`${date}T${time}:00Z`);
  const guess = local - zoneOffset(timeZone, local).offset;
  return toIso((local - zoneOffset(timeZone, guess).offset) * 1000);
};
