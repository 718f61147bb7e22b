import { randomUUID } from 'node:crypto';

import type { Api } from './api';
import { createClub } from './club';
import type { TestServer } from './server';

/** A club with T1 and T2 at 10.00 an hour on a 15-minute step, and cola at 2.00. */
export const openHall = async (server: TestServer, { stock = 20 } = {}) => {
  const club = await createClub(server);
  const { api, branchId } = club;
  const pricing = { branchId, name: 'Pool', perHour: '10.00', billingStepMin: 15 };
  const rate = await api.post('/rates', pricing);
  const table = await api.post('/tables', { branchId, name: 'T1', rateId: rate.id });
  const other = await api.post('/tables', { branchId, name: 'T2', rateId: rate.id });
  const cola = await api.post('/products', { branchId, name: 'Cola', price: '2.00', stock });

  const send = (path: string, body: object, as: Api = api) =>
    as.call('POST', path, { clientId: randomUUID(), branchId, ...body });
  const start = (body = {}) => send('/sessions', { tableId: table.id, tableVersion: 0, ...body });
  const sell = (qty: number, body = {}) =>
    send('/sales', { lines: [{ productId: cola.id, qty }], method: 'cash', ...body });
  const floor = () => api.get(`/floor?branchId=${branchId}`);
  return { ...club, rate, table, other, cola, send, start, sell, floor };
};
