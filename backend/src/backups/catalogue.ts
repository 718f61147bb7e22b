import type { Transaction } from '../db/transaction';

/** Sign-ins end at a restore, and the rest is the server's own bookkeeping. */
const LEFT_OUT = ['migrations', 'jobs', 'throttles', 'tokens'];

/** Names are quoted for SQL. */
export interface StoredTable {
  name: string;
  key: string[];
  /** Those that can be written. */
  columns: string[];
  /** Those filled from a sequence. */
  counters: string[];
  references: string[];
}

const TABLES = `
  select quote_ident(c.relname) as name,
    array(select quote_ident(a.attname)
      from pg_index i, unnest(i.indkey) with ordinality k (number, place), pg_attribute a
      where i.indrelid = c.oid and i.indisprimary and a.attrelid = c.oid and a.attnum = k.number
      order by k.place) as key,
    array(select quote_ident(attname) from pg_attribute
      where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns,
    array(select quote_ident(attname) from pg_attribute
      where attrelid = c.oid and attidentity <> '') as counters,
    array(select confrelid::regclass::text from pg_constraint
      where conrelid = c.oid and contype = 'f' and confrelid <> c.oid) as "references"
  from pg_class c
  where c.relkind = 'r' and c.relnamespace = current_schema()::regnamespace
  order by c.relname`;

/**
 * The tables that a backup holds, each after those that it refers to. They come from the database's
 * own catalogue, so that a new one cannot be forgotten.
 */
export const listTables = async (transaction: Transaction): Promise<StoredTable[]> => {
  const { rows } = await transaction.script<StoredTable>(TABLES);
  const waiting = rows.filter(
    ({ name, references }) => ![name, ...references].some((each) => LEFT_OUT.includes(each)),
  );
  const ordered: StoredTable[] = [];
  while (waiting.length > 0) {
    const index = waiting.findIndex(({ references }) =>
      references.every((target) => ordered.some(({ name }) => name === target)),
    );
    const table = waiting[index];
    if (!table) throw new Error('Tables that refer to each other cannot be backed up');
    if (table.key.length === 0) throw new Error(`${table.name} needs a key to be backed up`);
    ordered.push(...waiting.splice(index, 1));
  }
  return ordered;
};

export const holdsAccounts = async (transaction: Transaction): Promise<boolean> =>
  (await transaction.script('select from users limit 1')).rowCount === 1;
