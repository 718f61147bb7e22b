import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { writeBackup } from '../src/backups/backup-file';
import { restoreBackup } from '../src/backups/restore';
import { openServer } from '../src/db/database';
import { HOUR_MS } from '../src/schedulers/job';
import {
  administer,
  connectLive,
  createAccount,
  createClub,
  createServerDatabase,
  startTestServer,
  TEST_DATABASE_URL,
  TestClock,
} from './support';
import { temporaryFolder, temporaryStore } from './support/folders';
import { launch } from './support/program';
import { openShop, playAndPay, walkInSale } from './support/trade';

const POLL = { timeout: 60_000, interval: 100 };

const serveOn = async (url: string, options: Parameters<typeof startTestServer>[0] = {}) => {
  const server = await startTestServer({ ...options, database: await openServer(url) });
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= server.close().then(() => server.database.close()));
  onTestFinished(close);
  return { ...server, close };
};

describe.skipIf(!TEST_DATABASE_URL)('on a PostgreSQL server', () => {
  it('two processes migrate once, and share changes, receipt numbers and throttles', async () => {
    const { settings } = await temporaryStore();
    const programs = [launch([], settings), launch([], settings)];
    for (const { stop } of programs) onTestFinished(async () => void (await stop()));
    const servers = await Promise.all(programs.map(({ ready }) => ready()));
    const apiFor = (turn: number) => servers[turn % 2]!.api;

    const shop = await openShop(servers[0]!);
    const { messages } = await connectLive(apiFor(1).url, shop.token);
    await playAndPay(shop);
    await expect
      .poll(() => messages, POLL)
      .toContainEqual({ topic: 'floor', branchId: shop.branchId });

    const turns = Array.from({ length: 20 }, (_, turn) => turn);
    const sales = await Promise.all(
      turns.map((turn) => apiFor(turn).withToken(shop.token).post('/sales', walkInSale(shop))),
    );
    expect(new Set(sales.map(({ receiptNo }) => receiptNo))).toEqual(
      new Set(turns.map((turn) => turn + 2)),
    );

    const guess = { email: shop.email, password: 'a guess' };
    const guesses = await Promise.all(
      turns.map((turn) => apiFor(turn).call('POST', '/auth/signin', guess)),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  });

  it('two servers run each job once, and catch up once after downtime', async () => {
    const { databaseUrl } = await temporaryStore();
    const clock = new TestClock();
    let runs = 0;
    const extraJobs = [{ name: 'count', everyMs: HOUR_MS, run: async () => void runs++ }];
    const servers = [
      await serveOn(databaseUrl!, { clock, extraJobs }),
      await serveOn(databaseUrl!, { clock, extraJobs }),
    ];
    for (const [minutes, expected] of [
      [0, 1],
      [30, 1],
      [6000, 2],
    ]) {
      clock.advance({ minutes });
      await Promise.all(servers.map(({ runJobs }) => runJobs()));
      expect(runs).toBe(expected);
    }
  });

  it('answers 503 while the database is away, and carries on when it returns', async () => {
    const { databaseUrl } = await temporaryStore();
    const name = new URL(databaseUrl!).pathname.slice(1);
    const server = await serveOn(databaseUrl!, { logLevel: 'silent' });
    const club = await createClub(server);
    const device = await connectLive(server.url, club.token);
    await administer(`alter database ${name} allow_connections false`);
    await administer(
      `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${name}'`,
    );
    for (const path of ['/me', '/health']) {
      expect(await club.api.call('GET', path)).toMatchObject({
        status: 503,
        body: { code: 'unavailable' },
      });
    }
    await administer(`alter database ${name} allow_connections true`);
    await expect.poll(async () => (await club.api.call('GET', '/me')).status, POLL).toBe(200);
    // It may have missed changes, so it is made to reconnect and read again.
    expect(await device.closed).toBe(1013);
  });

  it.each([
    ['may create roles', 'createrole'],
    ['was given the restricted role', 'in role billiard_app'],
  ])('works, backs up and restores as a user who is no superuser but %s', async (_case, rights) => {
    const owner = `club_${randomUUID().slice(0, 8)}`;
    // From PostgreSQL 16, a user may take a role that someone else made only when it is granted.
    await serveOn((await temporaryStore()).databaseUrl!);
    await administer(`create role ${owner} login password 'secret' ${rights}`);
    await administer(`do $$ begin if current_setting('server_version_num')::int >= 160000 then
      grant billiard_app to ${owner}; end if; end $$`);
    onTestFinished(() => administer(`drop role ${owner}`));
    const created = await createServerDatabase(owner);
    onTestFinished(created.drop);
    const { href } = Object.assign(new URL(created.url), { username: owner, password: 'secret' });

    const server = await serveOn(href);
    const shop = await openShop(server);
    expect((await playAndPay(shop)).receiptNo).toBe(1);
    expect((await (await createAccount(server)).api.get('/organisations')).items).toEqual([]);
    const store = { dataDir: temporaryFolder(), databaseUrl: href, replace: true };
    const path = join(store.dataDir, 'club.backup.gz');
    await writeBackup(server.platform, path);
    await expect(restoreBackup(path, store, new Date())).rejects.toThrow('Stop it first');
    await server.close();
    await expect.poll(() => restoreBackup(path, store, new Date()), POLL).toBeInstanceOf(Date);

    const { api } = await serveOn(href);
    const { token } = await api.post('/auth/signin', {
      email: shop.email,
      password: shop.password,
    });
    expect((await playAndPay({ ...shop, api: api.withToken(token) })).total).toBe('12.00');
  });
});
