import { buildDatabase, connectFolder, holdsDatabase } from '../db/data-folder';
import { connectServer } from '../db/database';
import { lockFolder } from '../db/folder-lock';
import type { Transaction } from '../db/transaction';
import { SetupError } from '../setup-error';
import { checkBackup } from './backup-file';
import { holdsAccounts } from './catalogue';
import { loadBackup, readReceiptNumbers } from './load-backup';
import type { ReceiptNumbers, Restoring } from './load-backup';

type Source = Omit<Restoring, 'issued'> & { replace: boolean };

const wouldOverwrite = (): SetupError =>
  new SetupError('There is data here already. Add --replace to put the backup in its place.');

const inspect = async (transaction: Transaction, replace: boolean): Promise<ReceiptNumbers> => {
  if (!replace && (await holdsAccounts(transaction))) throw wouldOverwrite();
  return readReceiptNumbers(transaction);
};

const intoFolder = async (dataFolder: string, source: Source): Promise<void> => {
  const unlock = lockFolder(dataFolder);
  try {
    let issued: ReceiptNumbers = {};
    if (holdsDatabase(dataFolder)) {
      const existing = connectFolder(dataFolder);
      try {
        issued = await existing.transaction((transaction) => inspect(transaction, source.replace));
      } catch {
        // One that will not open is the usual reason for a restore, yet it may hold data.
        if (!source.replace) throw wouldOverwrite();
      } finally {
        await existing.close();
      }
    }
    await buildDatabase(dataFolder, (empty) =>
      empty.transaction((transaction) => loadBackup(transaction, { ...source, issued })),
    );
  } finally {
    unlock();
  }
};

const SERVER_STATE = `
  select quote_ident(current_schema()) as schema, to_regclass('migrations') is not null as ours,
    exists (select from pg_stat_activity where datname = current_database()
      and application_name = 'billiard-club' and pid <> pg_backend_pid()) as busy`;

/** One transaction, so a failure leaves the old data as it was. */
const intoServer = async (url: string, source: Source): Promise<void> => {
  const database = connectServer(url);
  const replaceAll = async (transaction: Transaction): Promise<void> => {
    const { rows } = await transaction.script<{ schema: string; ours: boolean; busy: boolean }>(
      SERVER_STATE,
    );
    const { schema, ours, busy } = rows[0] ?? {};
    if (busy) throw new SetupError('A billiard-club server is using this database. Stop it first.');
    const issued = ours ? await inspect(transaction, source.replace) : {};
    if (ours) {
      await transaction.script(`drop schema ${schema} cascade; create schema ${schema};
        grant usage on schema ${schema} to billiard_app`);
    }
    await loadBackup(transaction, { ...source, issued });
  };
  await database.transaction(replaceAll).finally(() => database.close());
};

export interface RestoreOptions {
  dataDir: string;
  databaseUrl?: string;
  replace?: boolean;
}

/** Returns the time that the restored data reaches. */
export const restoreBackup = async (
  path: string,
  { dataDir, databaseUrl, replace = false }: RestoreOptions,
  now: Date,
): Promise<Date> => {
  const source = { path, header: await checkBackup(path), now, replace };
  await (databaseUrl ? intoServer(databaseUrl, source) : intoFolder(dataDir, source));
  return new Date(source.header.takenAt);
};
