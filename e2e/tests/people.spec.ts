import { expect, test } from '../support';

test('an invited cashier joins with the code', async ({ club, openDevice }) => {
  const owner = await openDevice(club, { path: 'staff' });
  await owner.tap('Invite staff');
  await owner.fill({ Name: 'Test Cashier', 'E-mail': 'cashier@example.com' });
  await owner.tap('Cashier');
  await owner.tap('Invite');
  const code = await owner.page.getByTestId('one-time-code').innerText();

  const phone = await openDevice(null, { path: 'sign-up' });
  await phone.fill({
    'Your name': 'Test Cashier',
    'E-mail': 'cashier@example.com',
    Password: 'long enough',
  });
  await phone.tap('Create account');
  await phone.fill({ 'Invitation code': code });
  await phone.tap('Join club');
  await phone.tap('Settings');
  await expect(phone.button(/^Change password/)).toBeVisible();
  await expect(phone.button(/^Staff/)).toHaveCount(0);
});

test('Acceptance check 9: suspended staff', async ({ club, openDevice }) => {
  const cashier = await club.addStaff();
  const owner = await openDevice(club, { path: 'staff' });
  await owner.tap(/^Test Cashier/);
  await owner.tap('Suspend');
  await expect(owner.text('Suspend Test Cashier?')).toBeVisible();
  await owner.tap('Suspend');
  await expect(owner.button('Reinstate')).toBeVisible();
  expect((await cashier.api.call('GET', '/me')).status).toBe(403);

  const phone = await openDevice(null, { path: 'sign-in' });
  await phone.fill({ 'E-mail': cashier.email, Password: cashier.password });
  await phone.tap('Sign in');
  await expect(phone.text('Account suspended')).toBeVisible();
});

test('a member is added and tops up', async ({ club, openDevice }) => {
  const phone = await openDevice(club, { path: 'members' });
  await phone.tap('Add member');
  await phone.fill({ Name: 'Test Member', Phone: '07700 900123' });
  await phone.tap('Save');
  await phone.tap(/^Test Member/);
  await phone.tap('Top up');
  await phone.fill({ Amount: '20' });
  await phone.tap('Take payment');
  await expect(phone.page).toHaveURL(/receipts\//);
  await expect(phone.text('£20.00').first()).toBeVisible();
  expect((await club.api.get('/members')).items).toMatchObject([{ balance: '20.00' }]);
});
