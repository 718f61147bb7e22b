import fs from 'node:fs';
import { join } from 'node:path';

import { flushPath } from '../flush-path';
import { connectEmbedded, migrated } from './database';
import type { Database } from './database';
import { bootDraft, bootDurable } from './durable-boot';
import { lockFolder } from './folder-lock';

export const databasePath = (dataFolder: string): string => join(dataFolder, 'database');

export const REPLACED_PREFIX = 'database.replaced-';

export const holdsDatabase = (dataFolder: string): boolean =>
  fs.existsSync(databasePath(dataFolder));

/** The caller holds the folder's lock. */
export const connectFolder = (dataFolder: string, unlock?: () => void): Database =>
  connectEmbedded(() => bootDurable(databasePath(dataFolder)), unlock);

/**
 * Makes a database aside and moves it in whole, because a kill during a first boot leaves a folder
 * that will not open. One that was there is kept beside it. The caller holds the folder's lock.
 */
export const buildDatabase = async (
  dataFolder: string,
  fill: (empty: Database) => Promise<unknown>,
): Promise<void> => {
  const draft = join(dataFolder, 'database.new');
  fs.rmSync(draft, { recursive: true, force: true });
  fs.mkdirSync(draft, { mode: 0o700 });
  const database = connectEmbedded(() => bootDraft(draft));
  try {
    await fill(database).finally(() => database.close());
  } catch (error) {
    fs.rmSync(draft, { recursive: true, force: true });
    throw error;
  }
  for (const entry of ['', ...fs.readdirSync(draft, { recursive: true, encoding: 'utf8' })]) {
    await flushPath(join(draft, entry));
  }
  if (holdsDatabase(dataFolder)) {
    fs.renameSync(databasePath(dataFolder), join(dataFolder, REPLACED_PREFIX + Date.now()));
  }
  fs.renameSync(draft, databasePath(dataFolder));
  await flushPath(dataFolder);
};

/** Locks the folder and opens its database, which is made if there is none. */
export const openFolder = async (dataFolder: string): Promise<Database> => {
  const unlock = lockFolder(dataFolder);
  try {
    if (!holdsDatabase(dataFolder)) {
      await buildDatabase(dataFolder, (empty) => empty.transaction(async () => undefined));
    }
  } catch (error) {
    unlock();
    throw error;
  }
  return migrated(connectFolder(dataFolder, unlock));
};
