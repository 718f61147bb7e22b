import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Change } from './live/change';

export interface MailSettings {
  smtpUrl: string;
  from?: string;
}

/** What one server process is made of. Requests never see it: they get a `Scope` or a `Visit`. */
export interface Platform {
  database: Database;
  clock: Clock;
  mail: MailSettings | undefined;
  /** Tells devices, on every process. Call it only after the change is committed. */
  publish(change: Change): void;
}
