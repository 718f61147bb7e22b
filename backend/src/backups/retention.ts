import { DAY_MS, HOUR_MS } from '../schedulers/job';

/** Short enough that deleted personal data leaves the backups within 30 days of the request. */
export const KEEP_MS = 14 * DAY_MS;

const NAME = /^billiard-club-(\d{4}-\d\d-\d\d)T(\d\d)-(\d\d)-(\d\d)Z\.backup\.gz(\.part)?$/;

export const backupName = (time: Date): string =>
  `billiard-club-${time.toISOString().slice(0, 19).replaceAll(':', '-')}Z.backup.gz`;

/** Keeps the last day's backups, and the last of each day for 14 days. Other files are left be. */
export const expiredBackups = (names: string[], now: Date): string[] => {
  const keptDays = new Set<string | undefined>();
  return names
    .toSorted()
    .reverse()
    .filter((name) => {
      const [matched, day, hour, minute, second, unfinished] = NAME.exec(name) ?? [];
      if (!matched) return false;
      const ageMs = now.getTime() - Date.parse(`${day}T${hour}:${minute}:${second}Z`);
      if (unfinished) return ageMs > HOUR_MS;
      const isLastOfDay = !keptDays.has(day);
      keptDays.add(day);
      return ageMs > KEEP_MS || (ageMs > DAY_MS && !isLastOfDay);
    });
};
