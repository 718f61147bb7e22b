import { AppError } from '@billiard-club/core';

import type { Platform } from '../platform';
import { hashToken } from './secrets';

export interface ThrottlePolicy {
  name: string;
  tries: number;
  /** How long the lock lasts after the last allowed try, and how long wrong tries are remembered. */
  lockSeconds: number;
  /** By default `too_many_tries`. */
  code?: 'pin_locked';
}

interface Tally {
  tries: number;
  expires_at: string;
}

export const lockedError = (policy: ThrottlePolicy, retryAfterSeconds: number): AppError => {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const wait = minutes === 1 ? '1 minute' : `${minutes} minutes`;
  const message = `Too many wrong tries. Try again in ${wait}.`;
  return new AppError(policy.code ?? 'too_many_tries', message, { retryAfterSeconds });
};

// Hashed, because a subject may be an e-mail address.
const keyOf = (policy: ThrottlePolicy, subject: string): string =>
  hashToken(`${policy.name}:${subject}`);

/** Counts guesses in the database, each in a transaction of its own, so a failed request counts. */
export class Throttle {
  constructor(private readonly platform: Platform) {}

  /**
   * Runs `check` unless the subject is locked out, which throws a 429. The try is counted before it
   * is checked, so tries made at once get no more than their share. A right one clears the count.
   */
  async attempt(
    policy: ThrottlePolicy,
    subject: string,
    check: () => Promise<boolean>,
  ): Promise<{ passed: boolean; triesLeft: number }> {
    const now = this.platform.clock();
    const expiresAt = new Date(now.getTime() + policy.lockSeconds * 1000);
    const tally = await this.#tally(
      `insert into throttles as old (key, tries, expires_at) values ($1, 1, $3)
       on conflict (key) do update set
         tries = case when old.expires_at <= $2 then 1 else least(old.tries, $4) + 1 end,
         expires_at = case when old.expires_at <= $2 or old.tries < $4 then $3
                           else least(old.expires_at, $3) end
       returning tries, expires_at`,
      [keyOf(policy, subject), now.toISOString(), expiresAt.toISOString(), policy.tries],
    );
    if (!tally || tally.tries > policy.tries) throw lockedError(policy, this.#secondsLeft(tally));
    if (!(await check())) return { passed: false, triesLeft: policy.tries - tally.tries };
    await this.clear(policy, subject);
    return { passed: true, triesLeft: policy.tries };
  }

  /** Zero when the subject is not locked out. */
  async lockedForSeconds(policy: ThrottlePolicy, subject: string): Promise<number> {
    const tally = await this.#tally('select * from throttles where key = $1 and tries >= $2', [
      keyOf(policy, subject),
      policy.tries,
    ]);
    return this.#secondsLeft(tally);
  }

  async clear(policy: ThrottlePolicy, subject: string): Promise<void> {
    await this.#tally('delete from throttles where key = $1', [keyOf(policy, subject)]);
  }

  #secondsLeft(tally: Tally | undefined): number {
    const leftMs = tally ? Date.parse(tally.expires_at) - this.platform.clock().getTime() : 0;
    return Math.max(0, Math.ceil(leftMs / 1000));
  }

  #tally(statement: string, values: unknown[]): Promise<Tally | undefined> {
    return this.platform.database.transaction(
      async (transaction) => (await transaction.query<Tally>(statement, values)).rows[0],
    );
  }
}
