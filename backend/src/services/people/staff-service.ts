import { AppError, invalidField, notFound } from '@billiard-club/core';
import type { Page, PageQuery, Staff, StaffInvite, StaffUpdate } from '@billiard-club/core';

import { findOrganisation } from '../../repositories/organisation-repository';
import { readPage } from '../../repositories/paging';
import { STAFF_COLUMNS } from '../../repositories/staff-columns';
import { requireBranch } from '../../security/access';
import type { Scope } from '../../security/scope';
import { createOneTimeCode, hashToken } from '../../security/secrets';
import { announceAccess, assertHolds } from './access-changes';
import { findRole } from './role-service';

const INVITE_LIFE_MS = 7 * 24 * 60 * 60 * 1000;

const assertWithinReach = async (
  scope: Scope,
  { roleId, branchIds = [] }: Pick<StaffUpdate, 'roleId' | 'branchIds'>,
): Promise<void> => {
  for (const branchId of branchIds) requireBranch(scope, branchId);
  if (!roleId) return;
  const role = await findRole(scope, roleId);
  if (!role) throw invalidField('roleId', 'Choose a role that exists');
  assertHolds(scope, role.permissions);
};

const lockStaff = (
  { db }: Scope,
  column: 'id' | 'email',
  value: string,
): Promise<Staff | undefined> =>
  db
    .selectFrom('staff')
    .select(STAFF_COLUMNS)
    .where(column, '=', value)
    .where('erasedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();

export const listStaff = ({ db }: Scope, page: PageQuery): Promise<Page<Staff>> =>
  readPage(db.selectFrom('staff').select(STAFF_COLUMNS).where('erasedAt', 'is', null), page, {
    by: ['name', 'id'],
  });

/** Inviting again someone who has not yet joined replaces their code. */
export const inviteStaff = async (
  scope: Scope,
  { id, ...invite }: StaffInvite,
): Promise<{ staff: Staff; inviteCode: string }> => {
  const { db, caller, now } = scope;
  await assertWithinReach(scope, invite);
  const earlier = await lockStaff(scope, 'email', invite.email);
  const waiting = earlier?.userId === null ? earlier : undefined;
  if (waiting) await assertWithinReach(scope, waiting);
  const inviteCode = createOneTimeCode();
  const values = {
    ...invite,
    status: 'active' as const,
    inviteCodeHash: hashToken(inviteCode),
    inviteExpiresAt: new Date(now.getTime() + INVITE_LIFE_MS),
  };
  const write = waiting
    ? db.updateTable('staff').set(values).where('id', '=', waiting.id).returning(STAFF_COLUMNS)
    : db
        .insertInto('staff')
        .values({ ...values, id, orgId: caller.orgId })
        .returning(STAFF_COLUMNS);
  const staff = await write.executeTakeFirstOrThrow();
  announceAccess(scope, staff.id, 'staff.invite', 'Invited a member of staff');
  return { staff, inviteCode };
};

export const updateStaff = async (
  scope: Scope,
  id: string,
  changes: StaffUpdate,
): Promise<Staff> => {
  const { db, caller } = scope;
  const [stored, club] = await Promise.all([lockStaff(scope, 'id', id), findOrganisation(db)]);
  if (!stored) throw notFound('Member of staff');
  const changesAccess = changes.roleId ?? changes.branchIds ?? changes.status;
  if (stored.userId === club?.ownerUserId && (changesAccess || !caller.isOwner)) {
    throw new AppError('forbidden', "The owner's access cannot be changed");
  }
  const suspends = changes.status === 'suspended';
  if (suspends && id === caller.staffId)
    throw new AppError('forbidden', 'You cannot suspend yourself');
  await assertWithinReach(scope, stored);
  await assertWithinReach(scope, changes);
  if (Object.keys(changes).length === 0) return stored;
  const staff = await db
    .updateTable('staff')
    .set(changes)
    .where('id', '=', id)
    .returning(STAFF_COLUMNS)
    .executeTakeFirstOrThrow();
  announceAccess(
    scope,
    id,
    'staff.update',
    `${suspends ? 'Suspended' : 'Changed'} a member of staff`,
  );
  return staff;
};
