import { randomUUID } from 'node:crypto';

import type { Api } from './api';
import { createAccount } from './club';

export const OPENING_STOCK = 1_000_000;

/** A club with a table and three products, made over HTTP alone, so it suits a server process too. */
export const openShop = async (server: { api: Api }) => {
  const account = await createAccount(server);
  const { api } = account;
  const { organisation, branch } = await api.post('/organisations', {
    name: 'Test Club',
    currency: 'GBP',
    country: 'GB',
    branch: { name: 'A', timeZone: 'UTC' },
  });
  const branchId: string = branch.id;
  const rate = await api.post('/rates', {
    branchId,
    name: 'Pool',
    perHour: '10.00',
    minimumMin: 60,
  });
  const table = await api.post('/tables', { branchId, name: 'T1', rateId: rate.id });
  const productIds: string[] = [];
  for (const name of ['Cola', 'Tea', 'Crisps']) {
    const product = { branchId, name, price: '2.00', stock: OPENING_STOCK };
    productIds.push((await api.post('/products', product)).id);
  }
  return { ...account, orgId: organisation.id as string, branchId, rate, table, productIds };
};

export type Shop = Awaited<ReturnType<typeof openShop>>;

/** One of each product: 6.00. */
export const walkInSale = ({ branchId, productIds }: Shop) => ({
  clientId: randomUUID(),
  branchId,
  lines: productIds.map((productId) => ({ productId, qty: 1 })),
  method: 'cash',
});

/** Start, a drink, stop and pay: 12.00. */
export const playAndPay = async ({ api, branchId, productIds }: Shop) => {
  const send = (path: string, body: object) => api.post(path, { clientId: randomUUID(), ...body });
  const [{ id: tableId, version }] = (await api.get(`/floor?branchId=${branchId}`)).tables;
  const { session, table } = await send('/sessions', { branchId, tableId, tableVersion: version });
  await send(`/sessions/${session.id}/items`, { productId: productIds[0], qty: 1 });
  await send(`/sessions/${session.id}/stop`, { tableVersion: table.version });
  return send('/sales', { branchId, sessionId: session.id, method: 'card' });
};
