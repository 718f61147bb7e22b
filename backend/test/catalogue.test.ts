import { expect, it } from 'vitest';

import { createClub } from './support/club';
import { useTestServer } from './support/suite';

const server = useTestServer();

const furnish = async () => {
  const club = await createClub(server);
  const { api, branchId } = club;
  const rate = await api.post('/rates', {
    branchId,
    name: 'Pool',
    perHour: '12',
    billingStepMin: 5,
  });
  const table = await api.post('/tables', { branchId, name: 'T9', rateId: rate.id });
  return { ...club, rate, table };
};

const refusal = async (answer: Promise<{ body: { code: string } }>) => (await answer).body.code;

it('lists new tables last, a page at a time, archived ones included', async () => {
  const { api, branchId, rate, table } = await furnish();
  await api.post('/tables', { branchId, name: 'T10', rateId: rate.id });
  await api.patch(`/tables/${table.id}`, { archived: true });
  const first = await api.get(`/tables?branchId=${branchId}&limit=1`);
  const rest = await api.get(`/tables?branchId=${branchId}&cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items]).toMatchObject([
    { name: 'T9', archived: true },
    { name: 'T10' },
  ]);
});

it('keeps a table that is in play or has been played on', async () => {
  const { api, table } = await furnish();
  const path = `/tables/${table.id}`;
  const put = (values: object) =>
    server.asOwner((db) =>
      db.updateTable('tables').set(values).where('id', '=', table.id).execute(),
    );
  await put({ state: 'in_play' });
  expect(await refusal(api.call('PATCH', path, { archived: true }))).toBe('table_in_use');
  expect(await refusal(api.call('DELETE', path))).toBe('table_has_sessions');
  await put({ state: 'free', lastStopAt: '2027-01-01T10:00:00Z' });
  expect(await refusal(api.call('DELETE', path))).toBe('table_has_sessions');
});

it('deletes a rate only once no table uses it', async () => {
  const { api, branchId, rate, table } = await furnish();
  const { body } = await api.call('DELETE', `/rates/${rate.id}`);
  expect(body).toMatchObject({ code: 'in_use', message: expect.stringContaining('T9') });
  await api.delete(`/tables/${table.id}`);
  await api.delete(`/rates/${rate.id}`);
  expect((await api.get(`/rates?branchId=${branchId}`)).items).toEqual([]);
  const again = { branchId, name: 'T1', rateId: rate.id };
  expect(await refusal(api.call('POST', '/tables', again))).toBe('invalid');
});

it('checks a change against the whole price, and raises its revision', async () => {
  const { api, branchId, rate } = await furnish();
  expect(await refusal(api.call('PATCH', `/rates/${rate.id}`, { graceMin: 5 }))).toBe('invalid');
  expect(await api.patch(`/rates/${rate.id}`, { perHour: '15' })).toEqual({
    ...rate,
    perHour: '15.00',
    revision: 2,
  });
  const offer = await api.post('/packages', { branchId, name: 'Hour', minutes: 60, price: '9' });
  const path = `/packages/${offer.id}`;
  expect(await refusal(api.call('PATCH', path, { kind: 'frames' }))).toBe('invalid');
  expect(await api.patch(path, { price: '8' })).toEqual({ ...offer, price: '8.00', revision: 2 });
  await api.delete(path);
  expect(await refusal(api.call('GET', path))).toBe('not_found');
});

it('records opening and edited stock, and archives a deleted product', async () => {
  const { api, branchId } = await furnish();
  const { id } = await api.post('/products', { branchId, name: 'Cola', price: '2', stock: 10 });
  await api.patch(`/products/${id}`, { stock: 7 });
  await api.delete(`/products/${id}`);
  expect(await api.get(`/products/${id}`)).toMatchObject({
    stock: 7,
    trackStock: true,
    archived: true,
  });
  const movements = await server.asOwner((db) =>
    db
      .selectFrom('stockMovements')
      .select('qty')
      .where('productId', '=', id)
      .orderBy('seq')
      .execute(),
  );
  expect(movements).toEqual([{ qty: 10 }, { qty: -3 }]);
});

it('keeps changes to those with the permission and the branch', async () => {
  const club = await furnish();
  const path = `/rates/${club.rate.id}`;
  const cashier = await club.addStaff();
  expect(await refusal(cashier.api.call('PATCH', path, { perHour: '1' }))).toBe('forbidden');
  const { api } = await club.addStaff({
    permissions: ['pricing.edit'],
    branchIds: [await club.addBranch()],
  });
  expect(await refusal(api.call('PATCH', path, { perHour: '1' }))).toBe('not_found');
  expect(await refusal(api.call('GET', `/rates?branchId=${club.branchId}`))).toBe('forbidden');
  expect(await refusal(api.call('POST', '/tiers', { name: 'Gold' }))).toBe('forbidden');
  const rateOverrides = { [club.rate.id]: '9.00' };
  const tier = await club.api.post('/tiers', { name: 'Gold', rateOverrides });
  expect(await club.api.patch(`/tiers/${tier.id}`, { discountPct: '20' })).toMatchObject({
    rateOverrides,
    discountPct: '20',
  });
});
