import { readdirSync, readFileSync } from 'node:fs';

import { SetupError } from '../setup-error';
import type { Database } from './database';

const FOLDER = new URL('./migrations/', import.meta.url);
const MIGRATION_LOCK = 147;

export interface Migration {
  name: string;
  sql: string;
}

export const readMigrations = (): Migration[] =>
  readdirSync(FOLDER)
    .filter((name) => name.endsWith('.sql'))
    .sort()
    .map((name) => ({ name, sql: readFileSync(new URL(name, FOLDER), 'utf8') }));

export const assertKnownMigrations = (applied: string[]): void => {
  const known = readMigrations().map(({ name }) => name);
  if (applied.every((name) => known.includes(name))) return;
  throw new SetupError('This data was written by a newer billiard-club. Install that version.');
};

/** Applies what is missing, all or nothing. Other processes wait, then find it done. */
export const migrate = (database: Database): Promise<void> =>
  database.transaction(async (transaction) => {
    await transaction.script(`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await transaction.script('create table if not exists migrations (name text primary key)');
    const { rows } = await transaction.script<{ name: string }>('select name from migrations');
    const applied = rows.map(({ name }) => name);
    assertKnownMigrations(applied);
    for (const { name, sql } of readMigrations()) {
      if (applied.includes(name)) continue;
      await transaction.script(sql);
      await transaction.query('insert into migrations values ($1)', [name]);
    }
  });
