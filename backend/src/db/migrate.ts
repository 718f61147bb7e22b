import { readdirSync, readFileSync } from 'node:fs';

import { SetupError } from '../setup-error';
import type { Transaction } from './transaction';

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

export const appliedMigrations = async (transaction: Transaction): Promise<string[]> => {
  const { rows } = await transaction.script<{ name: string }>('select name from migrations');
  return rows.map(({ name }) => name).sort();
};

export const assertKnownMigrations = (applied: string[]): void => {
  const known = readMigrations().map(({ name }) => name);
  if (applied.every((name) => known.includes(name))) return;
  throw new SetupError('This data was written by a newer billiard-club. Install that version.');
};

/** Applies what is missing, or only those named. Other processes wait, then find it done. */
export const applyMigrations = async (transaction: Transaction, only?: string[]): Promise<void> => {
  await transaction.script(`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
  await transaction.script('create table if not exists migrations (name text primary key)');
  const applied = await appliedMigrations(transaction);
  assertKnownMigrations(applied);
  for (const { name, sql } of readMigrations()) {
    if (applied.includes(name) || only?.includes(name) === false) continue;
    await transaction.script(sql);
    await transaction.script('insert into migrations values ($1)', [name]);
  }
};
