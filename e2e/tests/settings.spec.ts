import { randomUUID } from 'node:crypto';

import { expect, expectAccessible, saveScreenshots, test } from '../support';

import type { TestClub } from '@billiard-club/backend/test-support';

const list = async (club: TestClub, resource: string) =>
  (
    await club.api.get<{ items: Record<string, unknown>[] }>(
      `/${resource}?branchId=${club.branchId}`,
    )
  ).items;

const create = (club: TestClub, resource: string, body: object) =>
  club.api.post<{ id: string; version: number }>(`/${resource}`, {
    branchId: club.branchId,
    ...body,
  });

test('Acceptance check 10: table deletion', async ({ club, openDevice }) => {
  const rate = await create(club, 'rates', { name: 'Standard', perHour: '10.00' });
  const table = await create(club, 'tables', { name: 'T1', rateId: rate.id });
  await create(club, 'tables', { name: 'T2', rateId: rate.id });
  await create(club, 'tables', { name: 'T3', rateId: rate.id });
  const session = { id: randomUUID() };
  await club.api.post('/sessions', {
    id: session.id,
    clientId: randomUUID(),
    branchId: club.branchId,
    tableId: table.id,
    tableVersion: table.version,
  });
  await club.api.post(`/sessions/${session.id}/stop`, {
    clientId: randomUUID(),
    tableVersion: table.version + 1,
  });

  const phone = await openDevice(club, { path: 'tables' });
  await phone.tap(/^T3/);
  await phone.tap('Delete');
  await phone.tap('Delete');
  await expect(phone.text('T3 deleted')).toBeVisible();

  await phone.tap(/^T1/);
  await phone.tap('Delete');
  await phone.tap('Delete');
  await expect(phone.text('T1 cannot be deleted')).toBeVisible();
  await phone.tap('Archive');
  await expect(phone.text('T1 archived')).toBeVisible();
  await saveScreenshots(phone.page, 'tables');

  expect(await club.api.get(`/floor?branchId=${club.branchId}`)).toMatchObject({
    tables: [{ name: 'T2' }],
  });
  expect(JSON.stringify(await club.api.get(`/sessions/${session.id}`))).toContain(table.id);

  await phone.tap(/^T1/);
  await phone.tap('Restore');
  await phone.tap('Reorder');
  await phone.tap('Move T2 up');
  await expect(phone.button('Move T1 up')).toBeEnabled();
  expect(await club.api.get(`/floor?branchId=${club.branchId}`)).toMatchObject({
    tables: [{ name: 'T2' }, { name: 'T1' }],
  });
});

test('Acceptance check 8: role permission', async ({ club, openDevice }) => {
  const cashier = await club.addStaff();
  const phone = await openDevice(cashier, { path: 'settings' });
  await expect(phone.button('Sign out')).toBeVisible();
  await expect(phone.button(/^Pricing/)).toHaveCount(0);

  await phone.goto('pricing');
  await expect(phone.page.getByRole('tab', { name: 'Settings' })).toBeVisible();
  await expect(phone.button('Add rate')).toHaveCount(0);
  await expect(
    cashier.api.post('/rates', { branchId: club.branchId, name: 'Cheap', perHour: '1.00' }),
  ).rejects.toThrow(/Edit pricing/);
});

test('bad input keeps the table form, and a retry after a lost answer doubles nothing', async ({
  club,
  openDevice,
}) => {
  const phone = await openDevice(club, { path: 'tables' });
  await phone.tap('Add table');
  await phone.fill({ Name: 'x'.repeat(61), 'How many': '12', 'Price per hour': '-5', Step: '15' });
  await phone.tap('Add 12 tables');
  await expect(phone.text('Name can be at most 60 characters')).toBeVisible();
  await expect(phone.text(/negative/)).toBeVisible();
  await expect(phone.field('Step')).toHaveValue('15');

  await phone.fill({ Name: 'T1', 'Price per hour': '7,50' });
  await expect(phone.text('Adds T1 to T12')).toBeVisible();
  await expectAccessible(phone.page);
  await saveScreenshots(phone.page, 'table-form');
  let posts = 0;
  await phone.page.route(
    (url) => url.pathname === '/tables',
    async (route) => {
      if (route.request().method() !== 'POST' || ++posts !== 5) return route.fallback();
      await route.fetch();
      await route.abort();
    },
  );
  await phone.tap('Add 12 tables');
  await expect(phone.text(/Cannot reach the server/)).toBeVisible();
  await phone.tap('Add 12 tables');
  await expect(phone.button(/^T12/)).toBeVisible();
  expect(await list(club, 'tables')).toHaveLength(12);
  expect(await list(club, 'rates')).toMatchObject([{ perHour: '7.50', billingStepMin: 15 }]);
});

test('a rate previews its price and refuses overlapping peaks; packages and tiers save', async ({
  club,
  openDevice,
}) => {
  const phone = await openDevice(club, { path: 'pricing' });
  await phone.tap('Add rate');
  await phone.fill({ Name: 'Match', 'Price per hour': '10', Step: '15', 'Playing for': '61' });
  await expect(phone.text('£12.50')).toBeVisible();
  await phone.tap('Add peak window');
  await phone.fill({ 'Peak price per hour': '14' });
  await phone.tap('Add peak window');
  await phone.field('Peak price per hour').last().fill('16');
  await phone.tap('Save');
  await expect(phone.text(/Peak windows overlap/).first()).toBeVisible();
  await phone.button('Remove window').last().click();
  await phone.page.getByRole('radio', { name: 'Fri' }).click();
  await expect(phone.text('£17.50')).toBeVisible();
  await saveScreenshots(phone.page, 'rate-form');
  await phone.tap('Save');

  await phone.tap('Add package');
  await phone.tap('Frames');
  await phone.fill({ Name: 'Best of three', 'Frames covered': '3', Price: '12' });
  await phone.tap('Save');
  await phone.tap('Add tier');
  await phone.fill({ Name: 'Gold', Discount: '10', Match: '8' });
  await phone.tap('Save');
  await expect(phone.button(/^Gold.*10% off table time · Own hourly prices/)).toBeVisible();
  await saveScreenshots(phone.page, 'pricing');
  expect(await list(club, 'packages')).toMatchObject([{ kind: 'frames', frames: 3 }]);
  expect(await list(club, 'rates')).toMatchObject([{ peakRules: [{ perHour: '14.00' }] }]);
});

test('stock changes by delivery, count and write-off, and an edit leaves it alone', async ({
  club,
  openDevice,
}) => {
  const phone = await openDevice(club, { path: 'products' });
  await phone.tap('Add product');
  await phone.tap(/^Count stock/);
  await phone.fill({ Name: 'Cola', Price: '2', 'In stock': '10' });
  await phone.tap('Save');
  await phone.tap(/^Cola/);

  await phone.tap('Delivery');
  await phone.fill({ 'How many arrived': '24' });
  await phone.tap('Add to stock');
  await expect(phone.text('34 on the shelf')).toBeVisible();
  await phone.tap('Count');
  await phone.fill({ 'How many are on the shelf': '30' });
  await phone.tap('Save count');
  await phone.tap('Write off');
  await phone.fill({ 'How many are lost': '2', Reason: 'Dropped' });
  await phone.tap('Take from stock');
  await expect(phone.text('28 on the shelf')).toBeVisible();
  await saveScreenshots(phone.page, 'product-form');

  await phone.fill({ Price: '2.20' });
  await phone.tap('Save');
  await expect(phone.button(/^Cola.*£2.20.*28 in stock/)).toBeVisible();
});
