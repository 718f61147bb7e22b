import type { Clock } from '../clock';
import type { Database } from '../db/database';
import { appliedMigrations } from '../db/migrate';
import type { Transaction } from '../db/transaction';
import { listTables } from './catalogue';
import type { StoredTable } from './catalogue';

export interface SnapshotRow {
  key: string[];
  json: string;
}

/** The database as it stood at one instant, however long the reading takes. */
export interface Snapshot {
  takenAt: Date;
  migrations: string[];
  tables: StoredTable[];
  read(table: StoredTable, after: string[] | undefined, limit: number): Promise<SnapshotRow[]>;
}

type Reader<Result> = (snapshot: Snapshot) => Promise<Result>;

const DROP_ORIGINALS = 'drop schema if exists originals cascade';

const prefixed = (prefix: string, key: string[]): string =>
  key.map((column) => `${prefix}.${column}`).join();

const beyond = ({ key }: StoredTable, after?: string[]): string =>
  after ? `(${key.join()}) > (${key.map((_column, index) => `$${index + 1}`).join()})` : 'true';

/** The inner limit keeps the costly conversion to JSON to the rows of this page. */
const currentRows = ({ name, key }: StoredTable, condition: string, limit: number): string => `
  select ${key.join()}, to_json(page.*)::text as original_json
  from (select * from ${name} live where ${condition} order by ${key.join()} limit ${limit}) page`;

const inKeyOrder = ({ key }: StoredTable, rows: string, limit: number): string => `
  select array[${key.map((column) => `${column}::text`).join()}] as key, original_json as json
  from (${rows}) found order by ${prefixed('found', key)} limit ${limit}`;

/** On a server, one long transaction holds up nobody. */
const onServer = <Result>(database: Database, clock: Clock, use: Reader<Result>): Promise<Result> =>
  database.transaction(
    async (transaction) =>
      use({
        takenAt: clock(),
        migrations: await appliedMigrations(transaction),
        tables: await listTables(transaction),
        read: async (table, after, limit) => {
          const page = inKeyOrder(table, currentRows(table, beyond(table, after), limit), limit);
          return (await transaction.script<SnapshotRow>(page, after)).rows;
        },
      }),
    'begin isolation level repeatable read, read only',
  );

/** New rows of such a table are told by their number, so inserting them costs nothing extra. */
const isNumbered = ({ key, counters }: StoredTable): boolean =>
  key.length === 1 && key[0] === counters[0];

/** Keeps each row as it was before its first change; a new row's original is null. */
const keepOriginals = (table: StoredTable): string => {
  const { name, key } = table;
  const keep = (row: string, json: string): string =>
    `insert into originals.${name} values (${prefixed(row, key)}, ${json}) on conflict do nothing;`;
  return `
    create unlogged table originals.${name} as
      select ${key.join()}, null::text as original_json from ${name} with no data;
    alter table originals.${name} add primary key (${key.join()});
    create function originals.${name}() returns trigger language plpgsql security definer as $$
    begin
      if tg_op <> 'INSERT' then ${keep('old', 'to_json(old)::text')} end if;
      if tg_op <> 'DELETE' then ${keep('new', 'null')} end if;
      return null;
    end $$;
    create trigger keep_original after ${isNumbered(table) ? '' : 'insert or'} update or delete
      on ${name} for each row execute function originals.${name}()`;
};

/** The instant of the snapshot: forgets earlier changes, and marks where numbered tables end. */
const markInstant = async (
  transaction: Transaction,
  tables: StoredTable[],
): Promise<Map<StoredTable, string>> => {
  const bounds = new Map<StoredTable, string>();
  for (const table of tables) {
    await transaction.script(`delete from originals.${table.name}`);
    if (!isNumbered(table)) continue;
    const { rows } = await transaction.script<{ mark: number | null }>(
      `select max(${table.key.join()}) as mark from ${table.name}`,
    );
    bounds.set(table, `${table.key.join()} <= ${rows[0]?.mark ?? 0}`);
  }
  return bounds;
};

const pageAsItWas = (table: StoredTable, range: string, limit: number): string => {
  const { name, key } = table;
  const unchanged = `(select true from originals.${name} kept
    where (${prefixed('kept', key)}) = (${prefixed('live', key)})) is null`;
  const changed = `select * from originals.${name}
    where ${range} and original_json is not null order by ${key.join()} limit ${limit}`;
  const current = currentRows(table, `${range} and ${unchanged}`, limit);
  return inKeyOrder(table, `(${current}) union all (${changed})`, limit);
};

/**
 * The embedded database has one connection, so a long transaction would stop the till, and years of
 * sessions cannot be copied briefly. Instead, for as long as the backup runs, triggers keep the
 * original of whatever changes, and each short page is read with those put back.
 */
const onEmbedded = async <Result>(
  database: Database,
  clock: Clock,
  use: Reader<Result>,
): Promise<Result> => {
  const run = (sql: string): Promise<unknown> => database.transaction((each) => each.script(sql));
  await run(`${DROP_ORIGINALS}; create schema originals`);
  try {
    const tables = await database.transaction(listTables);
    for (const table of tables) await run(keepOriginals(table));
    const { bounds, ...instant } = await database.transaction(async (transaction) => {
      // A crash empties unlogged tables, this one too.
      await transaction.script(
        'create unlogged table originals."intact!" as select true as intact',
      );
      return {
        takenAt: clock(),
        migrations: await appliedMigrations(transaction),
        bounds: await markInstant(transaction, tables),
      };
    });
    const read: Snapshot['read'] = (table, after, limit) =>
      database.transaction(async (transaction) => {
        const range = `${beyond(table, after)} and ${bounds.get(table) ?? 'true'}`;
        const [page, witness] = await Promise.all([
          transaction.script<SnapshotRow>(pageAsItWas(table, range, limit), after),
          transaction.query('select from originals."intact!"'),
        ]);
        if (witness.rowCount === 0) throw new Error('The database restarted during the backup');
        return page.rows;
      });
    return await use({ ...instant, tables, read });
  } finally {
    await run(DROP_ORIGINALS);
  }
};

export const withSnapshot = <Result>(
  database: Database,
  clock: Clock,
  use: Reader<Result>,
): Promise<Result> => (database.url ? onServer : onEmbedded)(database, clock, use);
