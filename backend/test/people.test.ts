import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createAccount, createClub } from './support/club';
import { useTestServer } from './support/suite';

const server = useTestServer();

const codeOf = async (answer: Promise<{ body: { code: string } }>) => (await answer).body.code;

it('finds a member by any spelling of their name or number', async () => {
  const { api } = await createClub(server);
  const member = await api.post('/members', { name: 'Zoë Hall', phone: '07700 900123' });
  await api.post('/members', { name: 'Sam', phone: '07700 900456' });
  expect(member).toMatchObject({ phone: '+447700900123', balance: '0.00' });
  for (const search of ['hall ZOE', '07700 9001', '+44 (0)7700 900123', '0123']) {
    expect((await api.get(`/members?search=${encodeURIComponent(search)}`)).items).toEqual([
      member,
    ]);
  }
  expect((await api.get('/members?search=%25')).items).toEqual([]);
  expect((await api.get('/members/recent')).items).toHaveLength(2);
  expect(
    await codeOf(api.call('POST', '/members', { name: 'Twin', phone: '0044 7700 900123' })),
  ).toBe('phone_taken');
  const other = await createClub(server);
  expect(await codeOf(other.api.call('GET', `/members/${member.id}`))).toBe('not_found');
});

it("guards a member's credit limit, and the tier that they are in", async () => {
  const club = await createClub(server);
  const { api } = await club.addStaff();
  const tier = await club.api.post('/tiers', { name: 'Gold' });
  const { id } = await api.post('/members', { name: 'Sam', phone: '07700900456', tierId: tier.id });
  expect(await codeOf(api.call('PATCH', `/members/${id}`, { creditLimit: '50' }))).toBe(
    'forbidden',
  );
  await club.api.patch(`/members/${id}`, { creditLimit: '50' });
  expect(await api.patch(`/members/${id}`, { name: 'Samuel', creditLimit: '50' })).toMatchObject({
    name: 'Samuel',
    creditLimit: '50.00',
  });
  expect(await codeOf(club.api.call('DELETE', `/tiers/${tier.id}`))).toBe('in_use');
});

it('lets only the invited address join, with the newest code, until suspended', async () => {
  const club = await createClub(server);
  const role = await club.api.post('/roles', { name: 'Bar', permissions: ['retail.sell'] });
  const email = `${randomUUID()}@example.com`;
  const invite = { email, name: 'Jo', roleId: role.id, branchIds: [club.branchId] };
  const first = await club.api.post('/staff/invite', invite);
  const { inviteCode, staff } = await club.api.post('/staff/invite', invite);
  const stranger = await createAccount(server);
  const guess = () => codeOf(stranger.api.call('POST', '/staff/accept', { inviteCode }));
  for (let tries = 0; tries < 5; tries++) expect(await guess()).toBe('wrong_code');
  expect(await guess()).toBe('too_many_tries');
  const { api, userId } = await createAccount(server, { email });
  expect(await codeOf(api.call('POST', '/staff/accept', first))).toBe('wrong_code');
  expect(await api.post('/staff/accept', { inviteCode })).toEqual({ staff: { ...staff, userId } });
  expect((await club.api.get('/staff')).items).toHaveLength(2);
  await club.api.patch(`/roles/${role.id}`, { permissions: ['sessions.run'] });
  expect((await api.get('/me')).permissions).toEqual(['sessions.run']);
  await club.api.patch(`/staff/${staff.id}`, { status: 'suspended' });
  expect(await codeOf(api.call('GET', '/branches'))).toBe('suspended');
});

it('lets nobody grant what they lack, or edit the owner', async () => {
  const club = await createClub(server);
  const { api, staffId, roleId } = await club.addStaff({ permissions: ['staff.edit'] });
  const patch = (path: string, body: object) => codeOf(api.call('PATCH', path, body));
  expect(await patch(`/roles/${roleId}`, { permissions: ['reports.view'] })).toBe('forbidden');
  expect(await patch(`/staff/${staffId}`, { roleId: club.roleId })).toBe('forbidden');
  expect(await patch(`/staff/${staffId}`, { branchIds: [await club.addBranch()] })).toBe(
    'forbidden',
  );
  expect(await patch(`/staff/${club.staffId}`, { status: 'suspended' })).toBe('forbidden');
  expect(await codeOf(club.api.call('PATCH', `/roles/${club.roleId}`, { permissions: [] }))).toBe(
    'forbidden',
  );
});

it('copies products to a new branch without their stock, and keeps one branch open', async () => {
  const { api, branchId } = await createClub(server);
  await api.post('/products', { branchId, name: 'Cola', price: '2', stock: 10 });
  const { id } = await api.post('/branches', {
    name: 'B',
    timeZone: 'UTC',
    copyFromBranchId: branchId,
  });
  expect((await api.get(`/products?branchId=${id}`)).items).toMatchObject([
    { name: 'Cola', stock: 0 },
  ]);
  await api.patch(`/branches/${id}`, { archived: true });
  expect(await codeOf(api.call('PATCH', `/branches/${branchId}`, { archived: true }))).toBe(
    'wrong_state',
  );
});
