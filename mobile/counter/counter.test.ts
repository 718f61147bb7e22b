import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { useTestServer as startForSuite } from '../../backend/test/support/suite';
import { OPENING_STOCK, openShop, type Shop } from '../../backend/test/support/trade';
import { discard, listProblems, moveToTable, recordAnyway, tryAgain } from '@/counter/attention';
import type { Counter } from '@/counter/counter';
import { openDevice } from '@/test/counter-device';

const server = startForSuite();

const salesOf = async ({ api, branchId }: Shop) =>
  (await api.get(`/sales?branchId=${branchId}`)).items;

const sellCola = ({ branchId, productIds }: Shop) => ({
  type: 'sale' as const,
  body: { branchId, method: 'cash', lines: [{ productId: productIds[0], qty: 1 }] },
});

const colaStock = (counter: Counter, shop: Shop) =>
  counter.status.view!.products.find(({ id }) => id === shop.productIds[0])!.stock;

/** Start, a drink, stop and pay: 12.00. */
const playAndPay = async (counter: Counter, { branchId, table, productIds }: Shop) => {
  const start = { branchId, tableId: table.id, tableVersion: table.version };
  const { resultId: targetId, tables } = await counter.run({ type: 'start', body: start });
  await counter.run({ type: 'items', targetId, body: { productId: productIds[0], qty: 1 } });
  await counter.run({ type: 'stop', targetId, body: { tableVersion: tables[0]!.version } });
  return counter.runAndWait({
    type: 'sale',
    body: { branchId, sessionId: targetId, method: 'cash' },
  });
};

it('books a live sale and hands back its receipt number', async () => {
  const shop = await openShop(server);
  const { counter, queueKeys } = await openDevice(shop);
  expect((await playAndPay(counter, shop)).answer).toMatchObject({ receiptNo: 1, total: '12.00' });
  expect(queueKeys()).toEqual([]);
});

it('books a sale once when its reply is lost and the app restarts', async () => {
  const shop = await openShop(server);
  const { counter, network, restart, queueKeys } = await openDevice(shop);
  network.losesReplies = true;
  expect((await counter.runAndWait(sellCola(shop))).answer).toBeNull();
  await counter.refresh();
  expect(colaStock(counter, shop)).toBe(OPENING_STOCK - 1);

  network.losesReplies = false;
  expect(colaStock(await restart(), shop)).toBe(OPENING_STOCK - 1);
  expect(await salesOf(shop)).toMatchObject([{ total: '2.00' }]);
  expect(queueKeys()).toEqual([]);
});

it('keeps a whole session through an offline restart', async () => {
  const shop = await openShop(server);
  const { counter, network, restart } = await openDevice(shop);
  network.isDown = true;
  await playAndPay(counter, shop);
  const restarted = await restart();
  expect(colaStock(restarted, shop)).toBe(OPENING_STOCK - 1);
  network.isDown = false;
  await restarted.refresh();
  expect(await salesOf(shop)).toMatchObject([{ total: '12.00', adjustment: '0.00' }]);
});

it('refuses a live sale at an old price, but books it once the cashier has carried on', async () => {
  const shop = await openShop(server);
  const { counter, network, queueKeys } = await openDevice(shop);
  const reprice = (price: string) => shop.api.patch(`/products/${shop.productIds[0]}`, { price });
  await reprice('3.00');
  await expect(counter.runAndWait(sellCola(shop))).rejects.toMatchObject({ code: 'total_changed' });
  expect(queueKeys()).toEqual([]);

  await reprice('4.00');
  const carryOn = new AbortController();
  network.beforePost = async () => carryOn.abort();
  expect((await counter.runAndWait(sellCola(shop), carryOn.signal)).answer).toBeNull();
  await counter.refresh();
  expect(await salesOf(shop)).toMatchObject([{ total: '3.00' }]);
});

describe('when another device took the table first', () => {
  const collide = async () => {
    const shop = await openShop(server);
    const { api, branchId, table } = shop;
    const device = await openDevice(shop);
    device.network.isDown = true;
    await playAndPay(device.counter, shop);
    await device.counter.runAndWait(sellCola(shop));
    const start = { branchId, tableId: table.id, tableVersion: table.version };
    const rival = await api.post('/sessions', { clientId: randomUUID(), ...start });
    device.network.isDown = false;
    await device.counter.refresh();
    const counter = await device.restart();
    return { ...device, shop, counter, rival, problem: listProblems(counter.status.entries)[0]! };
  };
  const totals = async (shop: Shop) => (await salesOf(shop)).map((sale: any) => sale.total).sort();

  it('holds that session back, and sends the rest', async () => {
    const { shop, problem } = await collide();
    expect(problem).toMatchObject({ message: 'Table changed on another device', amount: '12.00' });
    expect(problem.entries).toHaveLength(4);
    expect(await totals(shop)).toEqual(['2.00']);
  });

  it('can try again once the table is free', async () => {
    const { shop, counter, problem, rival, queueKeys } = await collide();
    await tryAgain(counter, problem);
    const stop = { clientId: randomUUID(), tableVersion: rival.table.version };
    await shop.api.post(`/sessions/${rival.session.id}/stop`, stop);
    await tryAgain(counter, listProblems(counter.status.entries)[0]!);
    expect(await totals(shop)).toEqual(['12.00', '2.00']);
    expect(queueKeys()).toEqual([]);
  });

  it('can move it to another table', async () => {
    const { shop, counter, problem, queueKeys } = await collide();
    const { api, branchId, rate } = shop;
    const other = await api.post('/tables', { branchId, name: 'T2', rateId: rate.id });
    await moveToTable(counter, problem, other.id);
    expect(await totals(shop)).toEqual(['12.00', '2.00']);
    expect(queueKeys()).toEqual([]);
  });

  it('can record the payment anyway', async () => {
    const { shop, counter, problem, queueKeys } = await collide();
    await recordAnyway(counter, problem);
    expect(await totals(shop)).toEqual(['12.00', '2.00']);
    expect(colaStock(counter, shop)).toBe(OPENING_STOCK - 2);
    expect(queueKeys()).toEqual([]);
  });

  it('can discard it, but only with the server to log that', async () => {
    const { shop, counter, problem, network, queueKeys } = await collide();
    network.isDown = true;
    await expect(discard(counter, problem, 'Rung twice')).rejects.toThrow('No answer');
    expect(queueKeys()).toHaveLength(4);
    network.isDown = false;
    await discard(counter, problem, 'Rung twice');
    expect(await totals(shop)).toEqual(['2.00']);
    expect(queueKeys()).toEqual([]);
  });
});
