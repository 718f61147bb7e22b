import { applyMigrations } from '../db/migrate';
import type { Transaction } from '../db/transaction';
import { SetupError } from '../setup-error';
import { readPages } from './backup-file';
import type { BackupHeader } from './backup-file';
import { listTables } from './catalogue';

const RECEIPT_JUMP = 10_000;
/** No branch keeps up a receipt every ten seconds. */
const BUSIEST_RECEIPT_MS = 10_000;

/** The last receipt number of each branch, by id. */
export type ReceiptNumbers = Record<string, number>;

export const readReceiptNumbers = async ({ db }: Transaction): Promise<ReceiptNumbers> => {
  const branches = await db.selectFrom('branches').select(['id', 'lastReceiptNo']).execute();
  return Object.fromEntries(branches.map(({ id, lastReceiptNo }) => [id, lastReceiptNo]));
};

const insertRows = async (transaction: Transaction, path: string): Promise<void> => {
  const tables = await listTables(transaction);
  // What triggers derive, such as running totals, is in the backup already.
  for (const { name } of tables) {
    await transaction.script(`alter table ${name} disable trigger user`);
  }
  for await (const { table, json } of readPages(path)) {
    const columns = tables.find(({ name }) => name === table)?.columns.join();
    if (!columns) throw new SetupError(`${path} holds a table that this version does not know.`);
    await transaction.script(
      `insert into ${table} (${columns}) overriding system value
       select ${columns} from json_populate_recordset(null::${table}, $1)`,
      [json],
    );
  }
  await transaction.script('set constraints all immediate');
  for (const { name, counters } of tables) {
    await transaction.script(`alter table ${name} enable trigger user; analyze ${name}`);
    for (const column of counters) {
      await transaction.script(
        `select setval(pg_get_serial_sequence($1, (parse_ident($2))[1]), max(${column})) from ${name}`,
        [name, column],
      );
    }
  }
};

export interface Restoring {
  path: string;
  header: BackupHeader;
  now: Date;
  /** From the data being replaced, where that can still be read. */
  issued: ReceiptNumbers;
}

/** Fills an empty schema. An older backup is loaded in its own shape, and then migrated. */
export const loadBackup = async (
  transaction: Transaction,
  { path, header, now, issued }: Restoring,
): Promise<void> => {
  await applyMigrations(transaction, header.migrations);
  await insertRows(transaction, path);
  await applyMigrations(transaction);
  // Receipts were printed after the backup, perhaps also after an earlier restore of it, so the
  // jump grows with its age.
  const ageMs = Math.max(0, now.getTime() - Date.parse(header.takenAt));
  await transaction.script(
    `update branches
     set last_receipt_no = greatest(last_receipt_no + $1, ($2::json ->> id::text)::integer)`,
    [RECEIPT_JUMP + Math.ceil(ageMs / BUSIEST_RECEIPT_MS), issued],
  );
};
