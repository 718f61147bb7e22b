// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- the package ships no types
/// <reference path="./fs-native-extensions.d.ts" />
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';

// Pinned: 1.6 crashes Node 20 on loading.
import { tryLock } from 'fs-native-extensions';

import { SetupError } from '../setup-error';

export class FolderInUseError extends SetupError {}

const openLockFile = (folder: string): number => {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    return openSync(join(folder, 'lock'), 'a+');
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new SetupError(`Cannot write to the data folder ${folder} (${code}).`, { cause });
  }
};

/**
 * Two processes on one embedded database corrupt it. The lock is the operating system's, so a kill
 * frees it. Returns the function that unlocks.
 */
export const lockFolder = (folder: string): (() => void) => {
  const descriptor = openLockFile(folder);
  if (!tryLock(descriptor)) {
    closeSync(descriptor);
    throw new FolderInUseError(
      `The data folder ${folder} is in use by another billiard-club. Stop that one first.`,
    );
  }
  return () => closeSync(descriptor);
};
