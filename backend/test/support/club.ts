import { randomUUID } from 'node:crypto';

import { STARTING_ROLES } from '@billiard-club/core';
import type { Branch, Organisation, Permission } from '@billiard-club/core';

import type { Api } from './api';
import type { TestServer } from './server';

export const PASSWORD = 'chalk and felt';

export interface TestAccount {
  /** Signed in as this person. */
  api: Api;
  token: string;
  userId: string;
  email: string;
  password: string;
}

export interface TestStaff extends TestAccount {
  staffId: string;
  roleId: string;
}

export interface StaffOptions {
  name?: string;
  /** By default a cashier's. */
  permissions?: readonly Permission[];
  /** By default the first branch. */
  branchIds?: string[];
}

/** A club, signed in as its owner. */
export interface TestClub extends TestStaff {
  orgId: string;
  branchId: string;
  organisation: Organisation;
  branch: Branch;
  addStaff(options?: StaffOptions): Promise<TestStaff>;
  /** Returns its id. */
  addBranch(name?: string, timeZone?: string): Promise<string>;
}

export const createAccount = async (
  { api }: { api: Api },
  { name = 'Test Owner', email = `${randomUUID()}@example.com` } = {},
): Promise<TestAccount> => {
  const { token, userId } = await api.post('/auth/signup', { email, password: PASSWORD, name });
  return { api: api.withToken(token), token, userId, email, password: PASSWORD };
};

const addStaff = async (
  server: TestServer,
  branch: Branch,
  options: StaffOptions = {},
): Promise<TestStaff> => {
  const { name = 'Test Cashier', permissions = STARTING_ROLES.Cashier } = options;
  const { orgId } = branch;
  const account = await createAccount(server, { name });
  const { userId, email } = account;
  const [staffId, roleId] = [randomUUID(), randomUUID()];
  await server.asOwner(async (db) => {
    const role = { id: roleId, orgId, name: `Role ${roleId}`, permissions: [...permissions] };
    await db.insertInto('roles').values(role).execute();
    const branchIds = options.branchIds ?? [branch.id];
    await db
      .insertInto('staff')
      .values({ id: staffId, orgId, userId, name, email, roleId, branchIds })
      .execute();
  });
  return { ...account, staffId, roleId };
};

export const createClub = async (
  server: TestServer,
  { name = 'Test Club', currency = 'GBP', country = 'GB', timeZone = 'UTC', branchName = 'A' } = {},
): Promise<TestClub> => {
  const account = await createAccount(server);
  const { organisation, branch } = await account.api.post('/organisations', {
    name,
    currency,
    country,
    branch: { name: branchName, timeZone },
  });
  const { staff } = await account.api.get('/me');
  const orgId = organisation.id;
  return {
    ...account,
    staffId: staff.id,
    roleId: staff.roleId,
    orgId,
    branchId: branch.id,
    organisation,
    branch,
    addStaff: (options) => addStaff(server, branch, options),
    addBranch: async (otherName = 'B', otherZone = timeZone) => {
      const row = { id: randomUUID(), orgId, name: otherName, timeZone: otherZone };
      await server.asOwner((db) => db.insertInto('branches').values(row).execute());
      return row.id;
    },
  };
};
