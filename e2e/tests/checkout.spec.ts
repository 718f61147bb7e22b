import type { TestClub } from '@billiard-club/backend/test-support';

import { expect, expectAccessible, test } from '../support';

const addCola = (club: TestClub, stock: number) =>
  club.api.post('/products', {
    branchId: club.branchId,
    name: 'Cola',
    category: 'drink',
    price: '2.50',
    stock,
  });
const salesOf = async (club: TestClub) =>
  (await club.api.get(`/sales?branchId=${club.branchId}`)).items;
const stockOf = async (club: TestClub) =>
  (await club.api.get(`/catalogue?branchId=${club.branchId}`)).products[0].stock;

test('Acceptance check 5: stock limit', async ({ club, openDevice }) => {
  await addCola(club, 1);
  const phone = await openDevice(await club.addStaff(), { path: 'retail' });
  await phone.tap(/^Cola/);
  await phone.tap(/^Cola/);
  await expect(phone.text('Only 1 left')).toBeVisible();
  await expect(phone.button(/^Checkout/)).toBeDisabled();
  await expectAccessible(phone.page);

  await phone.goto('checkout');
  await expect(phone.button('Exact cash £5.00')).toBeDisabled();
  expect(await salesOf(club)).toEqual([]);

  await phone.tap('Fewer Cola');
  await phone.tap('Cash £10.00');
  await expect(phone.text('Receipt no. 1')).toBeVisible();
  await expect(phone.text('£7.50')).toBeVisible();
  await expectAccessible(phone.page);
  expect(await stockOf(club)).toBe(0);
});

test('a drink takes three taps offline, and its receipt is numbered later', async ({
  club,
  openDevice,
}) => {
  await addCola(club, 5);
  const phone = await openDevice(await club.addStaff(), { path: 'retail' });
  await expect(phone.button(/^Cola/)).toBeVisible();
  await phone.disconnect();
  await phone.tap(/^Cola/);
  await phone.tap(/^Checkout/);
  await phone.tap('Exact cash £2.50');
  await expect(phone.text('Provisional receipt')).toBeVisible();
  expect(phone.taps).toBe(3);

  await phone.reconnect();
  await expect(phone.text('Receipt no. 1')).toBeVisible({ timeout: 15_000 });
  expect(await salesOf(club)).toMatchObject([{ total: '2.50', method: 'cash' }]);
});

test('a discounted bill is split, partly refunded and cashed up', async ({ club, openDevice }) => {
  await addCola(club, 5);
  const phone = await openDevice(club, { path: 'retail' });
  await phone.tap(/^Cola/);
  await phone.tap(/^Checkout/);
  await phone.tap('More Cola');
  await phone.tap('Discount');
  await phone.fill({ 'Amount off': '1', Reason: 'Warm' });
  await phone.tap('Apply discount');
  await expect(phone.button('Exact cash £4.00')).toBeVisible();
  await expectAccessible(phone.page);
  await phone.tap('Split');
  await phone.fill({ 'Part 1': '1,25' });
  await phone.page.getByRole('radio', { name: 'Card' }).first().click();
  await phone.tap('Take £4.00');
  await expect(phone.text('Receipt no. 1')).toBeVisible();
  expect((await salesOf(club))[0].payments).toMatchObject([
    { method: 'card', amount: '1.25' },
    { method: 'cash', amount: '2.75' },
  ]);

  await phone.tap('Done');
  await phone.tap("Today's receipts");
  await phone.tap(/^No. 1/);
  await phone.tap('Refund');
  await phone.tap('Fewer Cola');
  await phone.tap(/Put back in stock/);
  await phone.tap('Refund £2.00');
  await phone.fill({ Reason: 'Unopened' });
  await phone.tap('Refund');
  await expect(phone.text('Receipt no. 2')).toBeVisible();
  expect(await stockOf(club)).toBe(4);

  await phone.goto('cash-up');
  await phone.tap('Opening float');
  await phone.fill({ Amount: '20' });
  await phone.tap('Save');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.fill({ 'Cash in the drawer': '20.50' });
  await phone.tap('Store the count');
  await expect(phone.text('£20.75')).toBeVisible();
  await expect(phone.text('-£0.25')).toBeVisible();
});

test('a new owner runs a table from sign-up to receipt no. 1', async ({ openDevice, advance }) => {
  const phone = await openDevice(null, { locale: 'en-GB', timezoneId: 'Europe/London' });
  await phone.tap('Create an account');
  await phone.fill({
    'Your name': 'Test Owner',
    'E-mail': 'owner@example.com',
    Password: 'long enough',
  });
  await phone.tap('Create account');
  await phone.fill({ 'Club name': 'Test Club' });
  await phone.tap('Create organisation');

  await phone.tap('Add your first table');
  await phone.fill({ Name: 'T1', 'Price per hour': '10', Step: '15', Minimum: '0' });
  await phone.tap('Add table');
  await phone.tap('Settings');
  await phone.tap(/^Products/);
  await phone.tap('Add product');
  await phone.fill({ Name: 'Cola', Price: '2.50' });
  await phone.tap('Save');
  await expect(phone.button(/^Cola/)).toBeVisible();

  await phone.goto('floor');
  await phone.tap(/^T1/);
  await phone.tap('Start');
  await expect(phone.button('Stop and bill, T1')).toBeVisible();
  await advance({ minutes: 61 });
  await phone.tap(/^T1/);
  await phone.tap('Pause');
  await expect(phone.button('Resume')).toBeVisible();
  await advance({ minutes: 20 });
  await phone.tap('Add items');
  await phone.tap(/^Cola/);
  await phone.tap('Stop and bill');
  await expect(phone.button('Exact cash £15.00')).toBeVisible();
  await phone.tap('Exact cash £15.00');
  await expect(phone.text('Receipt no. 1')).toBeVisible();

  await phone.page.reload();
  await expect(phone.text('Receipt no. 1')).toBeVisible();
  await expect(phone.text('1 × £2.50')).toBeVisible();
  await phone.tap('Done');
  await expect(phone.button(/^T1.*Free/)).toBeVisible();
});
