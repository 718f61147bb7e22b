import { open, stat } from 'node:fs/promises';

/** Waits until a file, or a folder's list of names, is on the disk. */
export const flushPath = async (path: string): Promise<void> => {
  const isFolder = (await stat(path)).isDirectory();
  // Windows cannot flush a folder.
  if (isFolder && process.platform === 'win32') return;
  const handle = await open(path, isFolder ? 'r' : 'r+');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
};
