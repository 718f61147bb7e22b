import { randomUUID } from 'node:crypto';

import type { TestClub } from '@billiard-club/backend/test-support';

import { expect, expectAccessible, saveScreenshots, test } from '../support';

const addTables = async ({ api, branchId }: TestClub) => {
  const rate = await api.post('/rates', { branchId, name: 'Standard', perHour: '10.00' });
  const add = (name: string) => api.post('/tables', { branchId, name, rateId: rate.id });
  return [await add('T1'), await add('T2')];
};

test('Acceptance check 12: offline start', async ({ club, openDevice }) => {
  const [table] = await addTables(club);
  const second = await openDevice(await club.addStaff(), { path: 'floor' });
  const phone = await openDevice(club, { path: 'floor' });
  await phone.tap(new RegExp(`^${table.name}`));
  await expect(phone.button('Start')).toBeVisible();
  await phone.disconnect({ keepAppFiles: true });
  await phone.tap('Start');
  await expect(phone.text('Offline. 1 change saved on this device')).toBeVisible();

  await phone.goto('floor');
  await expect(phone.button(/^Stop and bill/)).toBeVisible();
  await expect(second.button(/^Stop and bill/)).toBeHidden();
  await phone.reconnect();
  await expect(second.button(/^Stop and bill/)).toBeVisible({ timeout: 20_000 });
  await expect(phone.text(/^Offline/)).toBeHidden();
});

test('a refused offline start can be moved to another table', async ({ club, openDevice }) => {
  const { api, branchId } = club;
  const [table] = await addTables(club);
  const phone = await openDevice(club, { path: 'floor' });
  await phone.tap(/^T1/);
  await expect(phone.button('Start')).toBeVisible();
  await phone.disconnect({ keepAppFiles: true });
  await phone.tap('Start');
  await expect(phone.text(/1 change saved/)).toBeVisible();
  const start = { branchId, tableId: table.id, tableVersion: table.version };
  await api.post('/sessions', { clientId: randomUUID(), ...start });
  await phone.reconnect();

  await phone.tap('Review');
  await expect(phone.text('Table changed on another device').first()).toBeVisible();
  await expect(phone.button('Try again')).toBeVisible();
  await expectAccessible(phone.page);
  await saveScreenshots(phone.page, 'needs-attention');
  await phone.tap('Move to another table');
  await phone.tap('T2');
  await expect(phone.text('Nothing needs attention')).toBeVisible();
  await expect
    .poll(async () => (await api.get(`/floor?branchId=${branchId}`)).sessions)
    .toHaveLength(2);
});
