import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { writeBackup } from '../backups/backup-file';
import { restoreBackup } from '../backups/restore';
import { backupName } from '../backups/retention';
import { systemClock } from '../clock';
import { FolderInUseError } from '../db/folder-lock';
import { createOneTimeCode, hashSecret } from '../security/secrets';
import { SetupError } from '../setup-error';
import { backupFolder } from './options';
import type { StoreOptions } from './options';
import { explainingStore, withExistingStore } from './store';

const describeTime = (time: Date): string =>
  `${time.toLocaleString('en-GB', { dateStyle: 'long', timeStyle: 'long' })} (${time.toISOString()})`;

export const backup = async (file: string | undefined, options: StoreOptions): Promise<void> => {
  const path = resolve(file ?? join(backupFolder(options), backupName(systemClock())));
  if (existsSync(path)) throw new SetupError(`${path} exists already. Name a new file.`);
  const takenAt = await withExistingStore(options, (database) =>
    writeBackup({ database, clock: systemClock }, path),
  ).catch((error: unknown) => {
    if (!(error instanceof FolderInUseError)) throw error;
    throw new SetupError(`${error.message} While it runs, it makes a backup every hour.`);
  });
  console.log(`Backed up to ${path}\nThe data reaches ${describeTime(takenAt)}.`);
};

export const restore = async (
  file: string,
  options: StoreOptions & { replace?: boolean },
): Promise<void> => {
  const takenAt = await explainingStore(options, () =>
    restoreBackup(resolve(file), options, systemClock()),
  );
  console.log(`Restored. The data reaches ${describeTime(takenAt)}.`);
  console.log('Everyone must sign in again, and receipt numbers have jumped ahead.');
};

/** Makes the password up, so that none ends up in the shell's history. */
export const resetPassword = async (typedEmail: string, options: StoreOptions): Promise<void> => {
  const email = typedEmail.trim().normalize().toLowerCase();
  const password = `${createOneTimeCode()}-${createOneTimeCode()}`.toLowerCase();
  const passwordHash = await hashSecret(password);
  await withExistingStore(options, (database) =>
    database.transaction(async (transaction) => {
      const user = await transaction.db
        .updateTable('users')
        .set({ passwordHash })
        .where('email', '=', email)
        .returning('id')
        .executeTakeFirst();
      if (!user) throw new SetupError(`No account has the address ${email}.`);
      await transaction.db.deleteFrom('tokens').where('userId', '=', user.id).execute();
    }),
  );
  console.log(`The new password for ${email} is ${password}`);
  console.log('The account is signed out on every device.');
};
