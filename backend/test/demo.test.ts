import { join } from 'node:path';

import { TABLE_STATES } from '@billiard-club/core';
import { expect, it } from 'vitest';

import { writeBackup } from '../src/backups/backup-file';
import { restoreBackup } from '../src/backups/restore';
import { openStore } from '../src/cli/store';
import { fillSample } from '../src/demo/fill-sample';
import { SAMPLE_PASSWORD, SAMPLE_STAFF } from '../src/demo/sample-data';
import { startTestServer, TEST_DATABASE_URL } from './support';
import type { TestServer } from './support';
import { readContents } from './support/contents';
import { temporaryFolder, temporaryStore } from './support/folders';
import { useTestServer } from './support/suite';

const server = useTestServer();

const readAsOwner = async ({ api: stranger, database }: TestServer) => {
  const signIn = { email: SAMPLE_STAFF.Owner.email, password: SAMPLE_PASSWORD };
  const owner = stranger.withToken((await stranger.post('/auth/signin', signIn)).token);
  const halls = [];
  for (const { id } of (await owner.get('/me')).branches) {
    halls.push({ floor: await owner.get(`/floor?branchId=${id}`) });
  }
  const { sales, payments, sessions, members } = await readContents(database);
  return { halls, sales, payments, sessions, members };
};

it(
  "gives identical books once the sample club's backup is restored into each engine",
  { timeout: 600_000 },
  async () => {
    const { clock } = server;
    clock.freeze('2027-04-14T19:00:00Z');
    await fillSample(server.database, clock.now());
    const original = await readAsOwner(server);
    expect(original.halls).toHaveLength(2);
    for (const { floor } of original.halls) {
      expect(new Set(floor.tables.map(({ state }: any) => state))).toEqual(new Set(TABLE_STATES));
    }

    const path = join(temporaryFolder(), 'sample.backup.gz');
    await writeBackup(server.platform, path);
    for (const onServer of TEST_DATABASE_URL ? [false, true] : [false]) {
      const store = await temporaryStore(onServer);
      await restoreBackup(path, store, clock.now());
      const restored = await startTestServer({ database: await openStore(store), clock });
      try {
        expect(await readAsOwner(restored)).toEqual(original);
      } finally {
        await restored.close();
        await restored.database.close();
      }
    }
  },
);
