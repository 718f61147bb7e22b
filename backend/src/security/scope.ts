import type { LiveTopic } from '@billiard-club/core';
import type { Compilable } from 'kysely';

import type { Db } from '../db/transaction';
import type { Change } from '../live/change';
import type { MailSettings } from '../platform';
import type { Caller } from './caller';
import type { Throttle } from './throttle';

/** One transaction, in which the database shows and accepts only what the caller may touch. */
export interface Scope<Who = Caller> {
  db: Db;
  caller: Who;
  now: Date;
  /** Tells the club's devices what to read again, once this has committed. */
  notify(topic: LiveTopic, branchId?: string): void;
  /** Sends a write without waiting for it, so a last one shares the commit's round trip. */
  defer(query: Compilable): void;
  /** Fixed SQL with `$1` parameters, skipping the query builder. Columns keep their own names. */
  query<Row extends object>(text: string, values?: readonly unknown[]): Promise<Row[]>;
}

/**
 * A request that runs its own transactions. Never start one inside another (the throttle starts
 * its own): the embedded database has a single connection, so it would wait for ever.
 */
export interface Visit<Who = Caller> {
  caller: Who;
  now: Date;
  throttle: Throttle;
  mail: MailSettings | undefined;
  /** One transaction as the caller, whose access is checked afresh. */
  run<Result>(work: (scope: Scope<Who>) => Promise<Result>): Promise<Result>;
  /** Past every policy. Only for security/, where there is no caller or club yet to scope by. */
  unrestricted<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** `notify` for an unrestricted write, to call after it. */
  publish(change: Change): void;
}
