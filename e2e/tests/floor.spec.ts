import type { TestClub } from '@billiard-club/backend/test-support';

import { expect, expectAccessible, saveScreenshots, test, type Device } from '../support';

const GREEN = 'rgb(35, 114, 74)';
const RED = 'rgb(177, 62, 62)';
const AMBER = 'rgb(224, 169, 63)';
const BLUE = 'rgb(46, 92, 178)';

const addTable = async ({ api, branchId }: TestClub, name: string, prices = {}, kind = 'pool') => {
  const rate = await api.post('/rates', {
    branchId,
    name: `${name} rate`,
    perHour: '10.00',
    billingStepMin: 1,
    minimumMin: 0,
    ...prices,
  });
  await api.post('/tables', { branchId, name, kind, rateId: rate.id });
};

const addCola = ({ api, branchId }: TestClub) =>
  api.post('/products', { branchId, name: 'Cola', category: 'drink', price: '2.00' });

const addMember = async ({ api }: TestClub) => {
  const tier = await api.post('/tiers', {
    name: 'Gold',
    discountPct: '20',
    rights: 'Free cue hire',
  });
  await api.post('/members', { name: 'Ann Lee', phone: '+447700900123', tierId: tier.id });
};

const card = (device: Device, name = 'T1') => device.page.getByTestId(`table-${name}`);
const expectColour = (device: Device, colour: string, name = 'T1') =>
  expect(card(device, name)).toHaveCSS('background-color', colour);
const sales = async ({ api, branchId }: TestClub) =>
  (await api.get(`/sales?branchId=${branchId}`)).items;

const start = async (device: Device, { member = false } = {}) => {
  await device.tap(/^T1/);
  if (member) {
    await device.tap(/^Attach a member/);
    await device.fill({ 'Name or phone': '0123' });
    await device.tap(/^Ann Lee/);
    await expect(device.text(/20% off table time · Free cue hire/)).toBeVisible();
  }
  await device.tap('Start');
  await expectColour(device, RED);
  await expect(device.text('Not sent yet')).toBeHidden();
};

const payCash = (device: Device) => device.tap(/^Exact cash/);

test('Acceptance check 1: start a session', async ({ club, openDevice, advance }) => {
  await addTable(club, 'T1');
  const phone = await openDevice(club);
  await expectColour(phone, GREEN);
  await start(phone);
  expect(phone.taps).toBe(2);
  // Time rounds up, so the second minute is billed from 1:01 to 2:00.
  await advance({ seconds: 70 });
  await expect(card(phone)).toContainText('£0.33');
  await expectColour(phone, RED);
  await expectAccessible(phone.page);
});

test('Acceptance check 2: bill a session', async ({ club, openDevice, advance }) => {
  await addTable(club, 'T1', { billingStepMin: 15 });
  const phone = await openDevice(club);
  await start(phone);
  await advance({ minutes: 61 });
  await phone.tap(/^T1/);
  await expect(phone.text(/billed 75 min/)).toBeVisible();
  await phone.tap('Stop and bill');
  await payCash(phone);
  await expect.poll(() => sales(club)).toMatchObject([{ tableCharge: '12.50', total: '12.50' }]);
  await phone.goto();
  await expectColour(phone, GREEN);
});

test('Acceptance check 3: pause time', async ({ club, openDevice, advance }) => {
  await addTable(club, 'T1');
  const phone = await openDevice(club);
  await start(phone);
  await advance({ minutes: 20 });
  await phone.tap(/^T1/);
  await phone.tap('Pause');
  await expect(phone.page.getByTestId('session-clock')).toHaveCSS('background-color', AMBER);
  await advance({ minutes: 10 });
  await phone.tap('Resume');
  await expect(phone.button('Pause')).toBeVisible();
  await advance({ minutes: 9, seconds: 10 });
  await expect(phone.text(/billed 30 min/)).toBeVisible();
  await expect(phone.page.getByTestId('session-clock')).toContainText('£5.00');
  await expectAccessible(phone.page);
});

test('Acceptance check 4: member discount', async ({ club, openDevice, advance }) => {
  await Promise.all([addTable(club, 'T1'), addCola(club), addMember(club)]);
  const phone = await openDevice(club);
  await start(phone, { member: true });
  await phone.tap('Add items, T1');
  await phone.tap(/^Cola/);
  await advance({ minutes: 59, seconds: 10 });
  await expect(card(phone)).toContainText('£10.00');
  await phone.tap('Stop and bill, T1');
  await payCash(phone);
  await expect.poll(() => sales(club)).toMatchObject([{ discount: '2.00', total: '10.00' }]);
});

test('a table, a drink and exact cash take six taps', async ({ club, openDevice, advance }) => {
  await Promise.all([addTable(club, 'T1', { billingStepMin: 15 }), addCola(club)]);
  const phone = await openDevice(club);
  await start(phone);
  await phone.tap('Add items, T1');
  await phone.tap(/^Cola/);
  await advance({ minutes: 20 });
  await phone.tap('Stop and bill, T1');
  await payCash(phone);
  await expect.poll(() => sales(club)).toMatchObject([{ total: '7.00', method: 'cash' }]);
  expect(phone.taps).toBe(6);
});

test('two devices agree across a peak, a pause and a transfer', async ({
  server,
  club,
  openDevice,
  advance,
}) => {
  const evening = new Date(server.clock.now());
  evening.setUTCHours(24 + 17, 30, 0, 0);
  server.clock.runFrom(evening.toISOString());
  const peakRules = [{ days: [0, 1, 2, 3, 4, 5, 6], from: '18:00', to: '23:00', perHour: '20.00' }];
  await addTable(club, 'T1', { peakRules });
  await addTable(club, 'T2', { perHour: '12.00' }, 'snooker');
  await addMember(club);
  const [phone, till] = [await openDevice(club), await openDevice(club)];
  await start(phone, { member: true });
  await advance({ minutes: 45 });
  await till.tap(/^T1/);
  await till.tap('Pause');
  await expectColour(phone, AMBER);
  await advance({ minutes: 10 });
  await till.tap('Resume');
  await till.tap('Transfer');
  await till.tap(/^T2.*Changes to T2 rate, £12.00/);
  await expectColour(phone, RED, 'T2');
  await expectColour(phone, GREEN);
  await advance({ minutes: 30 });
  await saveScreenshots(phone.page, 'floor');
  await phone.tap('Stop and bill, T2');
  const clock = till.page.getByTestId('session-clock');
  await expect(clock).toContainText('Stopped, not paid');
  await saveScreenshots(till.page, 'session');
  // 5.00 + 5.00 + 6.00, less 20%, and the seconds that the taps took.
  const total = /£(1[23]\.\d\d)/.exec(await clock.innerText())?.[1];
  expect(Number(total)).toBeGreaterThanOrEqual(12.8);
  await till.tap('Back');
  await expect(till.button(`Unpaid: T2 · Ann Lee · £${total}`)).toBeVisible();
  await expect(phone.text(`£${total}`).first()).toBeVisible();
  await payCash(phone);
  await expect.poll(() => sales(club)).toMatchObject([{ total }]);
});

test('a reserved table asks before starting, and a void needs a reason', async ({
  club,
  openDevice,
}) => {
  await addTable(club, 'T1');
  const phone = await openDevice(club);
  await phone.tap(/^T1/);
  await expect(phone.button('Start')).toBeVisible();
  await saveScreenshots(phone.page, 'start-session');
  await phone.tap('Reserve');
  await phone.fill({ 'Name or note': 'League', Time: '19:30' });
  await phone.tap('Reserve');
  await expectColour(phone, BLUE);
  await phone.tap(/^T1.*League · 19:30/);
  await phone.tap('Start');
  await phone.tap('Start anyway');
  await phone.tap(/^T1.*In play/);
  await phone.tap('Void');
  await phone.fill({ Reason: 'Wrong table' });
  await phone.tap('Void session');
  await phone.tap('Back to the Floor');
  await expectColour(phone, GREEN);
});
