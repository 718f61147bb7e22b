import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { createServerDatabase, TEST_DATABASE_URL } from './database';

/** Removed when the current test ends. */
export const temporaryFolder = (): string => {
  const folder = mkdtempSync(join(tmpdir(), 'billiard-club-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
};

/** An empty place for data on the engine under test, removed when the current test ends. */
export const temporaryStore = async (onServer = Boolean(TEST_DATABASE_URL)) => {
  const dataDir = temporaryFolder();
  const created = onServer ? await createServerDatabase() : undefined;
  if (created) onTestFinished(created.drop);
  const settings = { DATA_DIR: dataDir, DATABASE_URL: created?.url ?? '' };
  return { dataDir, databaseUrl: created?.url, settings };
};
