import { AppError, defaultRoundTo, STARTING_ROLES } from '@billiard-club/core';
import type { OrganisationCreate } from '@billiard-club/core';

import type { Account } from './caller';
import type { Visit } from './scope';

/** Unrestricted, because the caller has no club for the policies to go by until this commits. */
export const foundClub = (
  { caller, now, unrestricted }: Visit<Account>,
  { branch, ...club }: OrganisationCreate,
): Promise<void> =>
  unrestricted(async (db) => {
    if (caller.orgId) throw new AppError('wrong_state', 'You already belong to a club');
    const { userId } = caller;
    const { name, email } = await db
      .selectFrom('users')
      .select(['name', 'email'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    const { id: orgId } = await db
      .insertInto('organisations')
      .values({ ...club, ownerUserId: userId, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    const { id: branchId } = await db
      .insertInto('branches')
      .values({ ...branch, orgId, roundTo: branch.roundTo ?? defaultRoundTo(club.currency) })
      .returning('id')
      .executeTakeFirstOrThrow();
    await db
      .insertInto('roles')
      .values(
        Object.entries(STARTING_ROLES).map(([role, permissions]) => ({
          orgId,
          name: role,
          permissions: [...permissions],
        })),
      )
      .execute();
    const roleId = db
      .selectFrom('roles')
      .select('id')
      .where('orgId', '=', orgId)
      .where('name', '=', 'Owner');
    await db
      .insertInto('staff')
      .values({ orgId, userId, name, email, roleId, branchIds: [branchId] })
      .execute();
  });
