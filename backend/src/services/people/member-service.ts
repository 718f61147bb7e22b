import { randomUUID } from 'node:crypto';

import { invalidField, notFound, searchKey } from '@billiard-club/core';
import type { Member, MemberCreate, MemberUpdate } from '@billiard-club/core';
import { normalisePhone } from '@billiard-club/core/phone';

import { lockTier } from '../../repositories/catalogue-records';
import { writeLog } from '../../repositories/log-writer';
import { findMember } from '../../repositories/member-repository';
import { findOrganisation } from '../../repositories/organisation-repository';
import { requirePermission } from '../../security/access';
import type { Scope } from '../../security/scope';

export { listMembers, listRecentMembers } from '../../repositories/member-repository';

const readPhone = async ({ db }: Scope, typed: string): Promise<string> =>
  normalisePhone(typed, (await findOrganisation(db))?.country ?? null);

/** Only what differs is checked, since a form sends back the values that it was given. */
const assertTerms = async (
  scope: Scope,
  { tierId, creditLimit }: MemberUpdate,
  stored?: Member,
): Promise<void> => {
  if (creditLimit !== undefined && creditLimit !== (stored?.creditLimit ?? null)) {
    requirePermission(scope, 'pricing.edit');
  }
  if (tierId && tierId !== stored?.tierId && !(await lockTier(scope.db, tierId))) {
    throw invalidField('tierId', 'Choose a tier that exists');
  }
};

const announce = (scope: Scope, targetId: string, action: string, summary: string): void => {
  writeLog(scope, { branchId: null, action, targetId, summary });
  scope.notify('members');
};

export const getMember = async ({ db }: Scope, id: string): Promise<Member> => {
  const member = await findMember(db, id);
  if (!member) throw notFound('Member');
  return member;
};

export const createMember = async (scope: Scope, fields: MemberCreate): Promise<Member> => {
  const { db, caller, now } = scope;
  const { id = randomUUID() } = fields;
  await assertTerms(scope, fields);
  const phone = await readPhone(scope, fields.phone);
  await db
    .insertInto('members')
    .values({
      ...fields,
      id,
      phone,
      orgId: caller.orgId,
      searchKey: searchKey(fields.name),
      joinedAt: now,
      lastActiveAt: now,
    })
    .execute();
  announce(scope, id, 'member.create', 'Added a member');
  return getMember(scope, id);
};

export const updateMember = async (
  scope: Scope,
  id: string,
  changes: MemberUpdate,
): Promise<Member> => {
  const stored = await getMember(scope, id);
  if (Object.keys(changes).length === 0) return stored;
  await assertTerms(scope, changes, stored);
  const phone = changes.phone && (await readPhone(scope, changes.phone));
  await scope.db
    .updateTable('members')
    .set({ ...changes, phone, searchKey: changes.name && searchKey(changes.name) })
    .where('id', '=', id)
    .execute();
  const suspends = changes.status === 'suspended' && stored.status === 'active';
  announce(scope, id, 'member.update', suspends ? 'Suspended a member' : 'Changed a member');
  return getMember(scope, id);
};
