import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import { openFolder } from '../src/db/data-folder';
import { maintainEmbedded } from '../src/schedulers/maintenance-job';
import { createClub, startTestServer, TEST_DATABASE_URL } from './support';
import type { TestClub, TestServer } from './support';

const POLL = { timeout: 60_000, interval: 250 };

describe.skipIf(TEST_DATABASE_URL)('the embedded database on a disk', () => {
  let folder: string;
  let server: TestServer;
  let club: TestClub;
  const rename = (name: string) => club.api.call('PATCH', `/organisations/${club.orgId}`, { name });
  const storedName = async () => (await club.api.call('GET', '/me')).body.organisation?.name;
  const failing = (code: string) => () => {
    throw Object.assign(new Error(code), { code });
  };

  beforeAll(async () => {
    folder = fs.mkdtempSync(join(tmpdir(), 'durable-'));
    server = await startTestServer({ database: await openFolder(folder), logLevel: 'silent' });
    club = await createClub(server);
  });
  afterEach(() => void vi.restoreAllMocks());
  afterAll(async () => {
    await server.close();
    await server.database.close();
    fs.rmSync(folder, { recursive: true });
  });

  it("flushes the log's last write before it answers each commit", async () => {
    const [writes, flushes] = [vi.spyOn(fs, 'writeSync'), vi.spyOn(fs, 'fsyncSync')];
    for (let count = 0; count < 10; count++) {
      writes.mockClear();
      flushes.mockClear();
      expect((await rename(`Club ${count}`)).status).toBe(200);
      const [descriptor] = flushes.mock.lastCall!;
      const logs = join(folder, 'database/pg_wal');
      const inodes = fs.readdirSync(logs).map((name) => fs.statSync(join(logs, name)).ino);
      expect(inodes).toContain(fs.fstatSync(descriptor).ino);
      const lastWrite = writes.mock.calls.findLastIndex(([written]) => written === descriptor);
      expect(writes.mock.invocationCallOrder[lastWrite]).toBeLessThan(
        flushes.mock.invocationCallOrder.at(-1)!,
      );
    }
  });

  it('refuses a second opener', async () => {
    await expect(openFolder(folder)).rejects.toThrow('is in use by another billiard-club');
  });

  it('answers 503 while the disk is full, and recovers by itself', async () => {
    await rename('Before');
    const writes = vi.spyOn(fs, 'writeSync').mockImplementation(failing('ENOSPC'));
    for (const name of ['Lost', 'Lost again']) {
      const refusal = await rename(name);
      expect(refusal).toMatchObject({ status: 503, body: { code: 'unavailable' } });
      expect(refusal.headers.get('retry-after')).toBe('2');
    }
    writes.mockRestore();
    await expect.poll(storedName, POLL).toBe('Before');
    expect((await rename('After')).status).toBe(200);
  });

  it('does not acknowledge a commit whose flush failed', async () => {
    const flushes = vi.spyOn(fs, 'fsyncSync').mockImplementation(failing('EIO'));
    expect((await rename('Unsure')).status).toBe(503);
    flushes.mockRestore();
    await expect.poll(async () => (await rename('Sure')).status, POLL).toBe(200);
  });

  it('reuses the space of dead rows', async () => {
    const { database } = server;
    await database.maintain('create table churn as select generate_series(1, 5000) as number');
    const churn = async (rounds: number) => {
      for (let round = 0; round < rounds; round++) {
        await database.maintain('update churn set number = number + 1');
        await maintainEmbedded(database);
      }
      const { rows } = await database.transaction((transaction) =>
        transaction.script(`select pg_relation_size('churn') as bytes, reltuples from pg_class
          where relname = 'churn'`),
      );
      return rows[0]!;
    };
    const settled = await churn(2);
    expect(settled.reltuples).toBe(5000);
    expect((await churn(6)).bytes).toBeLessThan(settled.bytes * 2.5);
  });
});
