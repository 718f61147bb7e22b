import pg from 'pg';

import { holdsDatabase, openFolder } from '../db/data-folder';
import { openServer } from '../db/database';
import type { Database } from '../db/database';
import { DatabaseUnavailableError } from '../db/faults';
import { SetupError } from '../setup-error';
import type { StoreOptions } from './options';

const rootCause = (error: unknown): string => {
  const { cause, message, code } = error as NodeJS.ErrnoException;
  return cause instanceof Error ? rootCause(cause) : message || String(code);
};

/** Words a database's failure for whoever runs the command. The URL may hold a password. */
export const explainingStore = async <Result>(
  { databaseUrl, dataDir }: StoreOptions,
  work: () => Promise<Result>,
): Promise<Result> => {
  if (databaseUrl !== undefined && !/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new SetupError('DATABASE_URL must look like postgres://user:password@host/database.');
  }
  try {
    return await work();
  } catch (cause) {
    if (!(cause instanceof DatabaseUnavailableError || cause instanceof pg.DatabaseError)) {
      throw cause;
    }
    throw new SetupError(
      databaseUrl
        ? `Cannot use the database at DATABASE_URL: ${rootCause(cause)}.`
        : `Cannot use the database in ${dataDir}: ${rootCause(cause)}. ` +
            'Check free space and permissions, or restore a backup.',
    );
  }
};

export const openStore = (options: StoreOptions): Promise<Database> =>
  explainingStore(options, () =>
    options.databaseUrl ? openServer(options.databaseUrl) : openFolder(options.dataDir),
  );

/** For commands that make no sense on a mistyped, and therefore new, data folder. */
export const withExistingStore = async <Result>(
  options: StoreOptions,
  work: (database: Database) => Promise<Result>,
): Promise<Result> => {
  if (!options.databaseUrl && !holdsDatabase(options.dataDir)) {
    throw new SetupError(`There is no club's data in ${options.dataDir}.`);
  }
  const database = await openStore(options);
  return explainingStore(options, () => work(database)).finally(() => database.close());
};
