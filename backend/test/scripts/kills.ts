// Kills the built server in mid-sale, again and again, then audits the books.
// Usage: npm run check:kills -- [kills]. With TEST_DATABASE_URL set, it runs on PostgreSQL.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { openStore } from '../../src/cli/store';
import { createRandom } from '../../src/demo/sample-trade';
import { createServerDatabase, TEST_DATABASE_URL } from '../support';
import type { Api } from '../support';
import { readContents } from '../support/contents';
import { launch } from '../support/program';
import { OPENING_STOCK, openShop, walkInSale } from '../support/trade';

const KILLS = Number(process.argv[2] ?? 100);
const TILLS = 4;
const BUILT = [
  process.execPath,
  fileURLToPath(new URL('../../dist/billiard-club.js', import.meta.url)),
];

const dataDir = mkdtempSync(join(tmpdir(), 'billiard-club-kills-'));
const created = TEST_DATABASE_URL ? await createServerDatabase() : undefined;
const start = () =>
  launch([], { DATA_DIR: dataDir, DATABASE_URL: created?.url ?? '' }, BUILT).ready();

let server = await start();
try {
  const shop = await openShop(server);
  const acknowledged = new Map<string, number>();
  const unanswered: object[] = [];
  let interrupted = 0;

  /** Like a device, it sends again what got no answer. Returns whether the server still lives. */
  const sell = async (api: Api, sale = unanswered.pop() ?? walkInSale(shop)) => {
    const answer = await api
      .withToken(shop.token)
      .call('POST', '/sales', sale)
      .catch(() => undefined);
    if (!answer) {
      unanswered.push(sale);
      interrupted++;
      return false;
    }
    assert.equal(answer.status, 201, JSON.stringify(answer.body));
    acknowledged.set(answer.body.id, answer.body.receiptNo);
    return true;
  };

  const random = createRandom();
  for (let kill = 1; kill <= KILLS; kill++) {
    const { api } = server;
    assert(await sell(api));
    const tills = Array.from({ length: TILLS }, async () => {
      while (await sell(api));
    });
    await setTimeout(random() * 250);
    await server.stop('SIGKILL');
    await Promise.all(tills);
    server = await start();
    if (kill % 10 === 0) console.log(`${kill} kills, ${acknowledged.size} sales`);
  }
  while (unanswered.length > 0) assert(await sell(server.api));
  await server.stop();

  const database = await openStore({ dataDir, databaseUrl: created?.url });
  const books = await readContents(database).finally(() => database.close());
  const rows = (table: string) => books[table]!;
  const count = acknowledged.size;
  assert.deepEqual(new Map(rows('sales').map((sale) => [sale.id, sale.receipt_no])), acknowledged);
  assert.deepEqual(
    rows('sales').map((sale) => sale.receipt_no),
    Array.from({ length: count }, (_, index) => index + 1),
  );
  assert.deepEqual(
    {
      payments: rows('payments').filter(({ amount }) => amount === 6).length,
      movements: rows('stock_movements').filter(({ kind }) => kind === 'sale').length,
      logged: rows('log_entries').filter((entry) => acknowledged.has(entry.target_id)).length,
      commands: rows('commands').length,
      stock: rows('products').map(({ stock }) => stock),
      revenue: rows('sales_by_hour').reduce((sum, hour) => sum + hour.retail_revenue, 0),
    },
    {
      payments: count,
      movements: 3 * count,
      logged: count,
      commands: count,
      stock: Array(3).fill(OPENING_STOCK - count),
      revenue: 6 * count,
    },
  );
  console.log(
    `${created ? 'PostgreSQL' : 'Embedded'}: ${KILLS} kills cut off ${interrupted} requests. ` +
      `All ${count} acknowledged sales are there, once and whole.`,
  );
} finally {
  await server.stop('SIGKILL');
  await created?.drop();
  rmSync(dataDir, { recursive: true });
}
process.exit(0);
