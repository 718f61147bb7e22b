import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { openHall } from './support/counter';
import { useTestServer } from './support/suite';

const server = useTestServer();
beforeEach(() => server.clock.freeze('2027-01-06T19:00:00Z'));

it('sells exactly the stock to 50 simultaneous sales, numbered without a gap', async () => {
  const hall = await openHall(server);
  const answers = await Promise.all(Array.from({ length: 50 }, () => hall.sell(1)));
  const numbers = answers.flatMap(({ body }) => body.receiptNo ?? []).sort((a, b) => a - b);
  expect(numbers).toEqual(Array.from({ length: 20 }, (_, index) => index + 1));
  expect(answers.filter(({ body }) => body.message === 'Only 0 left')).toHaveLength(30);
});

it('books a resent sale once, and refuses its clientId for anything else', async () => {
  const hall = await openHall(server);
  const clientId = randomUUID();
  const first = await hall.sell(2, { clientId });
  const again = await hall.sell(2, { clientId, queued: true });
  expect([again.status, again.body]).toEqual([201, first.body]);
  expect((await hall.sell(3, { clientId })).body.code).toBe('client_id_reused');
  expect((await hall.floor()).stock[hall.cola.id]).toEqual([18, 0]);
  for (const search of ['', '1', first.body.id.slice(0, 8)]) {
    const found = await hall.api.get(`/sales?branchId=${hall.branchId}&search=${search}`);
    expect(found.items).toEqual([first.body]);
  }
});

it('books a queued sale at the price its cashier saw, and at the amount paid', async () => {
  const hall = await openHall(server);
  await hall.api.patch(`/products/${hall.cola.id}`, { price: '3.00' });
  const seen = { queued: true, expectedTotal: '2.00' };
  const named = await hall.sell(1, { ...seen, revisions: { [hall.cola.id]: 1 } });
  expect(named.body).toMatchObject({ total: '2.00', adjustment: '0.00' });
  expect((await hall.sell(1, seen)).body).toMatchObject({ total: '2.00', adjustment: '-1.00' });
});

it('records money anyway when the stock is short or the bill already paid', async () => {
  const hall = await openHall(server, { stock: 1 });
  const anyway = { resolution: 'record_anyway' };
  expect((await hall.sell(2, { queued: true })).body.message).toBe('Only 1 left');
  expect((await hall.sell(2, anyway)).body.total).toBe('4.00');
  const sessionId = (await hall.start()).body.session.id;
  server.clock.advance({ minutes: 15 });
  const pay = { sessionId, method: 'cash', expectedTotal: '2.50', ...anyway };
  const linkedSaleId = (await hall.send('/sales', pay)).body.id;
  expect((await hall.send('/sales', pay)).body).toMatchObject({
    kind: 'overpayment',
    linkedSaleId,
    unearned: '2.50',
  });
});

it('refunds what was paid for a line, once', async () => {
  const hall = await openHall(server);
  const sale = (await hall.sell(2, { manualDiscount: '1.00', reason: 'Warm' })).body;
  const choice = { lines: [{ lineIndex: 0, qty: 1 }], restock: true, reason: 'Flat' };
  const refund = () => hall.send(`/sales/${sale.id}/refund`, choice);
  expect((await refund()).body).toMatchObject({ total: '-1.50', receiptNo: 2 });
  expect((await refund()).body.total).toBe('-1.50');
  expect((await refund()).body.code).toBe('already_refunded');
  expect((await hall.floor()).stock[hall.cola.id]).toEqual([20, 0]);
});

it('keeps change out of the drawer, and shows a late sale on its own cash-up', async () => {
  const hall = await openHall(server);
  await hall.api.patch(`/products/${hall.cola.id}`, { price: '749.00' });
  await hall.send('/drawer/entries', { kind: 'float', amount: '500.00' });
  const cash = (tendered: string) => ({ payments: [{ method: 'cash', amount: '749', tendered }] });
  expect((await hall.sell(1, cash('700.00'))).body.code).toBe('bad_payment');
  await hall.sell(1, cash('1000.00'));
  server.clock.advance({ minutes: 30 });
  const cashUp = (await hall.send('/cash-ups', { counted: '1249.00' })).body;
  expect(cashUp).toMatchObject({ expected: '1249.00', difference: '0.00' });
  await hall.sell(1, { queued: true, at: '2027-01-06T19:10:00Z' });
  expect(await hall.api.get(`/cash-ups/${cashUp.id}`)).toMatchObject({
    expected: '1249.00',
    late: [{ amount: '749.00', receiptNo: 2 }],
  });
  expect((await hall.send('/cash-ups', { counted: '0' })).body.expected).toBe('0.00');
});

it("charges a member's account down to its credit limit", async () => {
  const hall = await openHall(server);
  const details = { name: 'Sample Member', phone: '07700 900123', creditLimit: '1.00' };
  const memberId = (await hall.api.post('/members', details)).id;
  const payments = [{ method: 'card', amount: '3.00' }];
  const topUp = await hall.send(`/members/${memberId}/account`, { payments });
  expect(topUp.body).toMatchObject({ kind: 'top_up', balanceAfter: '3.00' });
  expect((await hall.sell(1, { method: 'account' })).body.code).toBe('bad_payment');
  const onAccount = { method: 'account', memberId };
  expect((await hall.sell(2, onAccount)).body.balanceAfter).toBe('-1.00');
  expect((await hall.sell(1, onAccount)).body.code).toBe('over_credit_limit');
});
