import fs from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { expect, it, onTestFinished } from 'vitest';

import { writeBackup } from '../src/backups/backup-file';
import { restoreBackup } from '../src/backups/restore';
import { backupName, expiredBackups } from '../src/backups/retention';
import { withSnapshot } from '../src/backups/snapshot';
import { openStore } from '../src/cli/store';
import { backupJob } from '../src/schedulers/backup-job';
import { DAY_MS, HOUR_MS } from '../src/schedulers/job';
import { createClub, startTestServer } from './support';
import { readContents } from './support/contents';
import { temporaryFolder, temporaryStore } from './support/folders';
import { useTestServer } from './support/suite';
import { openShop, playAndPay, walkInSale } from './support/trade';

const server = useTestServer();

const takeBackup = async () => {
  const path = join(temporaryFolder(), 'club.backup.gz');
  await writeBackup(server.platform, path);
  return path;
};

it('reads the data as it stood at one instant, while the hall trades', async () => {
  const shop = await openShop(server);
  await playAndPay(shop);
  const spare = { branchId: shop.branchId, name: 'Z', rateId: shop.rate.id, sortOrder: 99 };
  const { id: spareId } = await shop.api.post('/tables', spare);
  const before = await readContents(server.database);
  const read: Record<string, unknown[]> = {};
  await withSnapshot(server.database, server.clock.now, async (snapshot) => {
    await shop.api.delete(`/tables/${spareId}`);
    await server.database.maintain("update log_entries set summary = 'Erased'");
    for (const table of snapshot.tables) {
      const rows: unknown[] = (read[table.name] = []);
      let page = await snapshot.read(table, undefined, 2);
      while (page.length > 0) {
        rows.push(...page.map(({ json }) => JSON.parse(json)));
        await playAndPay(shop);
        page = await snapshot.read(table, page.at(-1)!.key, 2);
      }
    }
  });
  expect(before.sales).toHaveLength(1);
  expect(read).toEqual(before);
});

it('refuses a file that is cut short, altered or from a newer version', async () => {
  const path = await takeBackup();
  const bytes = fs.readFileSync(path);
  const text = gunzipSync(bytes).toString();
  const store = await temporaryStore();
  for (const [content, cause] of [
    [bytes.subarray(0, -20), 'is damaged'],
    [bytes.map((byte, index) => (index === bytes.length >> 1 ? ~byte : byte)), 'is damaged'],
    [gzipSync(text.replace(/end\n$/, '')), 'is damaged'],
    [gzipSync(text.replace('001_', '999_')), 'newer billiard-club'],
  ] as const) {
    fs.writeFileSync(path, content);
    await expect(restoreBackup(path, store, new Date())).rejects.toThrow(cause);
  }
  await expect(restoreBackup(`${path}.gone`, store, new Date())).rejects.toThrow('Cannot read');
  expect(fs.readdirSync(store.dataDir)).toEqual([]);
});

it('signs everyone out, replaces only when asked, and never issues a receipt number twice', async () => {
  const shop = await openShop(server);
  const sold = walkInSale(shop);
  await shop.api.post('/sales', sold);
  const path = await takeBackup();
  const store = await temporaryStore();
  const now = new Date();

  const sellAfterRestore = async (replace: boolean) => {
    await restoreBackup(path, { ...store, replace }, now);
    const restored = await startTestServer({ database: await openStore(store) });
    try {
      expect((await restored.api.withToken(shop.token).call('GET', '/me')).status).toBe(401);
      const { email, password } = shop;
      const { token } = await restored.api.post('/auth/signin', { email, password });
      const api = restored.api.withToken(token);
      expect((await api.post('/sales', sold)).receiptNo).toBe(1);
      return (await playAndPay({ ...shop, api })).receiptNo;
    } finally {
      await restored.close();
      await restored.database.close();
    }
  };

  const first = await sellAfterRestore(false);
  expect(first).toBeGreaterThan(10_000);
  await expect(restoreBackup(path, store, now)).rejects.toThrow('Add --replace');
  expect(await sellAfterRestore(true)).toBeGreaterThan(first);
});

it('backs up each hour once there is an account, and removes what has expired', async () => {
  const folder = temporaryFolder();
  const own = await startTestServer({ extraJobs: [backupJob(folder)] });
  onTestFinished(own.close);
  const afterMinutes = async (minutes: number) => {
    own.clock.advance({ minutes });
    await own.runJobs();
    return fs.readdirSync(folder).length;
  };
  own.clock.freeze();
  expect(await afterMinutes(0)).toBe(0);
  await createClub(own);
  expect(await afterMinutes(60)).toBe(1);
  expect(await afterMinutes(59)).toBe(1);
  expect(await afterMinutes(1)).toBe(2);
  expect(await afterMinutes(15 * 24 * 60)).toBe(1);
});

it("keeps the last day hourly and 14 days daily, and no one else's files", () => {
  const now = new Date('2027-03-31T23:30:00Z');
  const hourly = Array.from({ length: 20 * 24 }, (_, hours) =>
    backupName(new Date(now.getTime() - hours * HOUR_MS)),
  );
  const expired = expiredBackups([...hourly, 'mine.backup.gz'], now);
  const daily = Array.from({ length: 14 }, (_, days) =>
    backupName(new Date(now.getTime() - (days + 1) * DAY_MS)),
  );
  expect(hourly.filter((name) => !expired.includes(name))).toEqual([
    ...hourly.slice(0, 24),
    ...daily,
  ]);
  expect(expired).not.toContain('mine.backup.gz');
});
