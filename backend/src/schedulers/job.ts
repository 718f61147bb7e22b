import type { Platform } from '../platform';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Job {
  name: string;
  everyMs: number;
  /**
   * Runs as the database's owner, across all clubs. Keep each transaction short, and make the work
   * safe to repeat: a job that fails or is killed runs again.
   */
  run(platform: Platform, stopping: AbortSignal): Promise<void>;
}
