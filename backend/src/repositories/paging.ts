import { invalidField } from '@billiard-club/core';
import type { Page, PageQuery } from '@billiard-club/core';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';
import pg from 'pg';

export interface Keyset {
  /** Columns that are never null and together unique, such as `['members.name', 'members.id']`. */
  by: string[];
  direction?: 'asc' | 'desc';
}

const badCursor = (): Error => invalidField('cursor', 'This cursor is not from this list');

const readCursor = (cursor: string, length: number): string[] => {
  try {
    const keys: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    const fits = Array.isArray(keys) && keys.length === length;
    if (fits && keys.every((key) => typeof key === 'string')) return keys;
  } catch {
    throw badCursor();
  }
  throw badCursor();
};

/** Orders and limits `query`, and reads the page after `cursor` by seeking rather than skipping. */
export const readPage = async <Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { limit, cursor }: PageQuery,
  { by, direction = 'asc' }: Keyset,
): Promise<Page<Row>> => {
  const columns = by.map((column) => sql.ref(column));
  // As text, a time keeps its microseconds.
  const keys = sql`array[${sql.join(columns.map((column) => sql`${column}::text`))}]`;
  let ordered = columns.reduce((built, column) => built.orderBy(column, direction), query);
  if (cursor) {
    const after = sql.join(readCursor(cursor, by.length));
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    ordered = ordered.where(sql<boolean>`(${sql.join(columns)}) ${beyond} (${after})`);
  }
  const rows = (await ordered
    .select(keys.as('pageKeys'))
    .limit(limit + 1)
    .execute()
    .catch((error: unknown) => {
      const isBadValue = error instanceof pg.DatabaseError && error.code?.startsWith('22');
      throw cursor && isBadValue ? badCursor() : error;
    })) as (Row & { pageKeys: string[] })[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(({ pageKeys: _keys, ...item }) => item as Row),
    nextCursor: last ? Buffer.from(JSON.stringify(last.pageKeys)).toString('base64url') : null,
  };
};
