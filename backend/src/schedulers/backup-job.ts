import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { writeBackup } from '../backups/backup-file';
import { holdsAccounts } from '../backups/catalogue';
import { backupName, expiredBackups, KEEP_MS } from '../backups/retention';
import { REPLACED_PREFIX } from '../db/data-folder';
import { HOUR_MS } from './job';
import type { Job } from './job';

/** A database that a restore set aside holds personal data too. */
const removeReplaced = async (dataFolder: string, now: Date): Promise<void> => {
  for (const name of await readdir(dataFolder)) {
    const ageMs = now.getTime() - Number(name.slice(REPLACED_PREFIX.length));
    if (name.startsWith(REPLACED_PREFIX) && ageMs > KEEP_MS) {
      await rm(join(dataFolder, name), { recursive: true });
    }
  }
};

export const backupJob = (folder: string, dataFolder?: string): Job => ({
  name: 'backup',
  everyMs: HOUR_MS,
  run: async (platform, stopping) => {
    // After a loss, backups of the new, empty database must not push out the good ones.
    if (!(await platform.database.transaction(holdsAccounts))) return;
    const now = platform.clock();
    await writeBackup(platform, join(folder, backupName(now)), stopping);
    for (const name of expiredBackups(await readdir(folder), now)) await rm(join(folder, name));
    if (dataFolder) await removeReplaced(dataFolder, now);
  },
});
