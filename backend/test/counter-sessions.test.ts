import { beforeEach, expect, it } from 'vitest';

import { openHall } from './support/counter';
import { useTestServer } from './support/suite';

const server = useTestServer();
beforeEach(() => server.clock.freeze('2027-01-06T19:00:00Z'));

it('bills play less the pause, with a drink, as receipt 1', async () => {
  const hall = await openHall(server);
  const sessionId = (await hall.start()).body.session.id;
  const act = (verb: string, body: object) => hall.send(`/sessions/${sessionId}/${verb}`, body);
  server.clock.advance({ minutes: 30 });
  await act('pause', { tableVersion: 1 });
  server.clock.advance({ minutes: 10 });
  await act('resume', { tableVersion: 2 });
  await act('items', { productId: hall.cola.id, qty: 1 });
  expect((await hall.floor()).stock[hall.cola.id]).toEqual([20, 1]);
  server.clock.advance({ minutes: 31 });
  expect((await act('stop', { tableVersion: 3 })).body).toMatchObject({
    table: { state: 'free', version: 4 },
    session: { pausedMs: 600_000, bill: { billedMinutes: 75, total: '14.50' } },
  });
  const stale = await hall.send('/sales', { sessionId, method: 'cash', expectedTotal: '12.50' });
  expect(stale.body.code).toBe('total_changed');
  const sale = await hall.send('/sales', { sessionId, method: 'cash' });
  expect(sale.body).toMatchObject({ receiptNo: 1, tableCharge: '12.50', total: '14.50' });
  expect(await hall.api.get(`/sales/${sale.body.id}`)).toEqual({ ...sale.body, refunds: [] });
  expect(await hall.floor()).toMatchObject({ sessions: [], stock: { [hall.cola.id]: [19, 0] } });
  expect((await hall.send('/sales', { sessionId, method: 'cash' })).body.code).toBe('already_paid');
  expect((await hall.api.get(`/sessions?branchId=${hall.branchId}`)).items).toHaveLength(1);
});

it('gives two simultaneous starts one session and one refusal', async () => {
  const hall = await openHall(server);
  const answers = await Promise.all([hall.start(), hall.start()]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(answers.find(({ status }) => status === 409)?.body.message).toBe('Table already in use');
  expect((await hall.floor()).sessions).toHaveLength(1);
  expect((await hall.start({ queued: true })).body.code).toBe('table_changed');
});

it('keeps an open bill at its price, and prices a transfer on the new rate', async () => {
  const hall = await openHall(server);
  const { api, branchId } = hall;
  const { id } = (await hall.start()).body.session;
  await api.patch(`/rates/${hall.rate.id}`, { perHour: '99.00' });
  const dear = await api.post('/rates', { branchId, name: 'Snooker', perHour: '16.00' });
  server.clock.advance({ minutes: 30 });
  const move = { tableVersion: 1, toTableId: hall.other.id, toTableVersion: 0, rateId: dear.id };
  expect((await hall.send(`/sessions/${id}/transfer`, move)).body.table.name).toBe('T2');
  server.clock.advance({ minutes: 30 });
  expect((await api.get(`/sessions/${id}`)).bill.total).toBe('13.00');
});

it('lets a cashier undo an entry for two minutes, and lower a bill no other way', async () => {
  const hall = await openHall(server);
  const cashier = await hall.addStaff();
  const { id } = (await hall.start()).body.session;
  const act = (verb: string, body: object) =>
    hall.send(`/sessions/${id}/${verb}`, body, cashier.api);
  const productId = hall.cola.id;
  await act('items', { productId, qty: 2 });
  expect((await act('items', { productId, qty: -1 })).status).toBe(200);
  server.clock.advance({ minutes: 40 });
  expect((await act('items', { productId, qty: -1, reason: 'Spilt' })).status).toBe(403);
  expect((await act('correct', { startedAt: '2027-01-06T19:35:00Z' })).status).toBe(403);
  expect((await act('void', { tableVersion: 1, reason: 'Left' })).status).toBe(403);
  expect((await hall.send(`/sessions/${id}/void`, { tableVersion: 1 })).status).toBe(400);
  const voided = await hall.send(`/sessions/${id}/void`, { tableVersion: 1, reason: 'Left' });
  expect(voided.body.session).toMatchObject({ status: 'voided', bill: { total: '0.00' } });
  expect((await hall.floor()).stock[productId]).toEqual([20, 0]);
});

it('undoes a stop, corrects one, and hands back what was overpaid ahead', async () => {
  const hall = await openHall(server);
  const sessionId = (await hall.start()).body.session.id;
  const act = (verb: string, body: object) => hall.send(`/sessions/${sessionId}/${verb}`, body);
  await act('payments', { payments: [{ method: 'cash', amount: '10.00' }] });
  server.clock.advance({ minutes: 50 });
  await act('stop', { tableVersion: 1 });
  expect((await act('reopen', { tableVersion: 2 })).body.table.state).toBe('in_play');
  const correct = (endedAt: string) => act('correct', { endedAt, tableVersion: 3, reason: 'Left' });
  expect((await correct('2027-01-06T18:00:00Z')).body.code).toBe('bad_time');
  await correct('2027-01-06T19:30:00Z');
  expect((await hall.send('/sales', { sessionId })).body).toMatchObject({
    total: '5.00',
    payments: [{ amount: '10.00', ahead: true }, { amount: '-5.00' }],
  });
});
