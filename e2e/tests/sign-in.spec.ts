import { expect, expectAccessible, test } from '../support';

test('a new owner creates an account and a club, with the locale guessed', async ({
  openDevice,
  server,
}) => {
  const phone = await openDevice(null, { locale: 'de-DE', timezoneId: 'Europe/Berlin' });
  await expect(phone.button('Sign in')).toBeVisible();
  await expectAccessible(phone.page);

  await phone.tap('Create an account');
  await phone.fill({
    'Your name': 'Test Owner',
    'E-mail': ' Owner@Example.com ',
    Password: 'short',
  });
  await phone.tap('Create account');
  await expect(phone.text('Use at least 8 characters')).toBeVisible();
  await expectAccessible(phone.page);
  await phone.fill({ Password: 'long enough' });
  await phone.tap('Create account');

  await phone.fill({ 'Club name': 'Test Club' });
  await expect(phone.button('Currency: Euro (EUR)')).toBeVisible();
  await expectAccessible(phone.page);
  await phone.tap('Time zone: Europe/Berlin');
  await phone.fill({ Search: 'new york' });
  await expectAccessible(phone.page);
  await phone.tap('America/New York');
  await phone.tap('Create organisation');
  await phone.tap('Settings');
  await expect(phone.text('owner@example.com')).toBeVisible();
  await expectAccessible(phone.page);

  const { token } = await server.api.post('/auth/signin', {
    email: 'owner@example.com',
    password: 'long enough',
  });
  expect(await server.api.withToken(token).get('/me')).toMatchObject({
    organisation: { name: 'Test Club', currency: 'EUR', country: 'DE' },
    branches: [{ name: 'Main hall', timeZone: 'America/New_York' }],
  });
});

test('a wrong password and an unreachable server are explained, and grant nothing', async ({
  openDevice,
  club,
}) => {
  const phone = await openDevice(null, { path: 'sign-in' });
  await phone.fill({ 'E-mail': club.email, Password: 'not the password' });
  await phone.tap('Sign in');
  await expect(phone.page.getByRole('alert')).toContainText(/password/i);

  await phone.fill({ Password: club.password });
  await phone.disconnect();
  await phone.tap('Sign in');
  await expect(phone.page.getByRole('alert')).toContainText('Cannot reach the server');
  await expect(phone.field('E-mail')).toHaveValue(club.email);

  await phone.reconnect();
  await phone.tap('Sign in');
  await phone.tap('Settings');
  await expect(phone.text(club.email)).toBeVisible();
});

test("a Wi-Fi log-in page is not taken for the server's answer", async ({ openDevice, club }) => {
  const phone = await openDevice(null, { path: 'sign-in' });
  await phone.page.route('**/auth/signin', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );
  await phone.fill({ 'E-mail': club.email, Password: club.password });
  await phone.tap('Sign in');
  await expect(phone.page.getByRole('alert')).toContainText('Cannot reach the server');
});

test('a form keeps what was typed through a refusal, and asks before Back', async ({
  openDevice,
  club,
}) => {
  const phone = await openDevice();
  await phone.tap('Create an account');
  await phone.fill({ 'Your name': 'Second Owner', 'E-mail': club.email, Password: 'long enough' });
  await phone.tap('Create account');
  await expect(phone.field('E-mail')).toHaveAttribute('aria-invalid', 'true');

  await phone.page.goBack();
  await expect(phone.text('Discard your changes?')).toBeVisible();
  await expectAccessible(phone.page);
  await phone.tap('Keep editing');
  await expect(phone.field('Your name')).toHaveValue('Second Owner');
  await expect(phone.page).toHaveURL(/\/app\/sign-up$/);

  await phone.tap('Back');
  await phone.tap('Discard');
  await expect(phone.page).toHaveURL(/\/app\/welcome$/);
  expect(phone.taps).toBe(5);
});

test('suspended staff are signed out, and cannot sign in again', async ({
  openDevice,
  club,
  server,
}) => {
  const cashier = await club.addStaff();
  const phone = await openDevice(cashier, { path: 'settings' });
  await expect(phone.text(cashier.email)).toBeVisible();

  await server.asOwner((db) =>
    db
      .updateTable('staff')
      .set({ status: 'suspended' })
      .where('id', '=', cashier.staffId)
      .execute(),
  );
  await phone.page.reload();
  await expect(phone.text('Account suspended')).toBeVisible();

  await phone.goto('sign-in');
  await phone.fill({ 'E-mail': cashier.email, Password: cashier.password });
  await phone.tap('Sign in');
  await expect(phone.text('Account suspended')).toBeVisible();
});

test('starting offline stays signed in, and signing out wipes only the caches', async ({
  openDevice,
  club,
  advance,
}) => {
  const phone = await openDevice(club, { path: 'settings' });
  await phone.page.evaluate(
    () => void Object.assign(localStorage, { 'cache:test': '1', unsent: '1' }),
  );
  await phone.disconnect({ keepAppFiles: true });
  await Promise.all([phone.page.waitForEvent('requestfailed'), phone.page.reload()]);
  await phone.tap('Sign out');
  await expect(phone.text('Sign out while offline?')).toBeVisible();
  await phone.tap('Stay signed in');

  await phone.reconnect();
  await Promise.all([phone.page.waitForResponse('**/me'), advance({ seconds: 5 })]);
  await phone.tap('Sign out');
  await expect(phone.button('Create an account')).toBeVisible();

  const stored = await phone.page.evaluate(() => ({ ...localStorage }));
  expect(stored).toHaveProperty('unsent');
  expect(Object.keys(stored).filter((key) => key.startsWith('cache:'))).toEqual([]);
  expect(JSON.stringify(stored)).not.toContain(club.token);
  await expect.poll(async () => (await club.api.call('GET', '/me')).status).toBe(401);
});

test('a screen whose code failed to download can be retried', async ({ openDevice }) => {
  const phone = await openDevice();
  await phone.page.route('**/auth-screens-*.js', (route) => route.abort());
  await phone.page.reload();
  await expect(phone.text('This did not load')).toBeVisible();

  await phone.page.unrouteAll();
  await phone.tap('Retry');
  await expect(phone.button('Sign in')).toBeVisible();
});
