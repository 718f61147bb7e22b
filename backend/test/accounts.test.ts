import { PERMISSIONS } from '@billiard-club/core';
import { describe, expect, it } from 'vitest';

import { createAccount, createClub, PASSWORD } from './support';
import { useTestServer } from './support/suite';

const server = useTestServer();
const signIn = (email: string, password = PASSWORD) =>
  server.api.call('POST', '/auth/signin', { email, password });
const suspend = (id: string) =>
  server.asOwner((db) =>
    db.updateTable('staff').set({ status: 'suspended' }).where('id', '=', id).execute(),
  );

describe('signing in', () => {
  it('ignores the case and stray spaces of an address', async () => {
    const { email, userId } = await createAccount(server);
    expect(await signIn(` ${email.toUpperCase()} `)).toMatchObject({
      status: 200,
      body: { userId },
    });
    const again = { email: email.toUpperCase(), password: PASSWORD, name: 'Twin' };
    expect(await server.api.call('POST', '/auth/signup', again)).toMatchObject({
      status: 409,
      body: { code: 'email_taken', details: { email: expect.any(String) } },
    });
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { email } = await createAccount(server);
    const wrong = await signIn(email, 'not this one');
    expect(wrong).toMatchObject({ status: 401, body: { code: 'wrong_credentials' } });
    expect((await signIn('nobody@example.com')).body).toEqual(wrong.body);
  });

  it('allows ten of thirty guesses made at once, then locks for five minutes', async () => {
    const { email } = await createAccount(server);
    server.clock.freeze();
    const guesses = await Promise.all(Array.from({ length: 30 }, () => signIn(email, 'a guess')));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    server.clock.advance({ seconds: 299 });
    const locked = await signIn(email);
    expect(locked).toMatchObject({ status: 429, body: { code: 'too_many_tries' } });
    expect(locked.headers.get('retry-after')).toBe('1');
    server.clock.advance({ seconds: 1 });
    expect((await signIn(email)).status).toBe(200);
  });

  it('stores neither the password nor the token', async () => {
    const { token, userId } = await createAccount(server);
    const row = await server.asOwner((db) =>
      db
        .selectFrom('users')
        .innerJoin('tokens', 'userId', 'id')
        .selectAll()
        .where('id', '=', userId)
        .executeTakeFirstOrThrow(),
    );
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(row)).not.toContain(token);
  });

  it('signs out one device and leaves the others', async () => {
    const { api, email } = await createAccount(server);
    const other = server.api.withToken((await signIn(email)).body.token);
    expect((await api.call('POST', '/auth/signout')).status).toBe(204);
    expect(await api.call('GET', '/me')).toMatchObject({
      status: 401,
      body: { code: 'signed_out' },
    });
    expect((await other.call('GET', '/me')).status).toBe(200);
  });

  it('shuts out suspended staff at once, who can still sign out', async () => {
    const cashier = await (await createClub(server)).addStaff();
    await suspend(cashier.staffId);
    const refusal = { status: 403, body: { code: 'suspended', message: 'Account suspended' } };
    expect(await cashier.api.call('GET', '/me')).toMatchObject(refusal);
    expect(await signIn(cashier.email)).toMatchObject(refusal);
    expect((await signIn(cashier.email, 'a guess')).status).toBe(401);
    expect((await cashier.api.call('POST', '/auth/signout')).status).toBe(204);
  });
});

describe('a club', () => {
  const club = { name: 'Rack', currency: 'jpy', branch: { name: 'A', timeZone: 'Asia/Tokyo' } };

  it("starts with its roles, its owner and the currency's rounding", async () => {
    const { api } = await createAccount(server);
    expect(await api.get('/me')).toMatchObject({
      organisation: null,
      invited: false,
      branches: [],
    });
    const { status, body } = await api.call('POST', '/organisations', club);
    expect(status).toBe(201);
    expect(body.organisation).toMatchObject({ currency: 'JPY', hasPin: false, otherMethods: [] });
    expect(body.organisation.createdAt).toMatch(/^\d{4}-\d\d-\d\dT[\d:]{8}\.\d{3}Z$/);
    expect(body.branch.roundTo).toBe('1.00');
    expect(await api.get('/me')).toMatchObject({
      isOwner: true,
      permissions: PERMISSIONS,
      branches: [body.branch],
    });
    const roles = await server.asOwner((db) =>
      db.selectFrom('roles').select('name').where('orgId', '=', body.organisation.id).execute(),
    );
    expect(roles.map(({ name }) => name).sort()).toEqual(['Cashier', 'Manager', 'Owner']);
  });

  it('is made once by a double tap', async () => {
    const { api } = await createAccount(server);
    const answers = await Promise.all([1, 2].map(() => api.call('POST', '/organisations', club)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it.each([
    ['name', { name: ' ' }, 'Name is required'],
    ['name', { name: 'x'.repeat(61) }, 'at most 60'],
    ['name', { name: 'a\0b' }, 'cannot be stored'],
    ['currency', { currency: 'QQQ' }, 'Unknown currency'],
    ['country', { country: 'QQ' }, 'Unknown country'],
    ['branch', { branch: undefined }, 'Branch is required'],
    ['branch.timeZone', { branch: { name: 'A', timeZone: 'Mars/Base' } }, 'Unknown time zone'],
  ])('names the cause of a bad %s', async (field, change, cause) => {
    const { api } = await createAccount(server);
    const { status, body } = await api.call('POST', '/organisations', { ...club, ...change });
    expect(status).toBe(400);
    expect(body.message).toContain(cause);
    expect(body.details[field]).toContain(cause);
  });

  it("is changed by its owner, its credit limit also by a pricing editor, and by no one else's", async () => {
    const [owner, rival] = [await createClub(server), await createClub(server)];
    const path = `/organisations/${owner.orgId}`;
    const manager = await owner.addStaff({ permissions: ['pricing.edit'] });
    expect(await manager.api.patch(path, { creditLimit: '50' })).toMatchObject({
      creditLimit: '50.00',
    });
    expect((await manager.api.call('PATCH', path, { name: 'Mine' })).status).toBe(403);
    expect((await rival.api.call('PATCH', path, { name: 'Mine' })).status).toBe(404);
    expect((await rival.api.call('GET', path)).status).toBe(404);
    expect(await owner.api.patch(path, { name: 'New' })).toMatchObject({ name: 'New' });
    expect((await rival.api.get('/organisations')).items).toEqual([rival.organisation]);
    await owner.addBranch();
    expect((await manager.api.call('PATCH', path, { creditLimit: null })).status).toBe(403);
  });
});
