import type { Branch, Organisation, OrganisationUpdate, Staff } from '@billiard-club/core';
import { sql } from 'kysely';

import type { Db } from '../db/transaction';
import { STAFF_COLUMNS } from './staff-columns';

/** The policies leave only the caller's own. */
export const findOrganisation = (db: Db): Promise<Organisation | undefined> =>
  db
    .selectFrom('organisations')
    .select(['id', 'name', 'currency', 'country', 'ownerUserId', 'creditLimit', 'createdAt'])
    .select(['receiptHeader', 'receiptFooter', 'otherMethods'])
    .select(sql<boolean>`report_pin_hash is not null`.as('hasPin'))
    .executeTakeFirst();

export const updateOrganisation = async (db: Db, changes: OrganisationUpdate): Promise<void> => {
  await db.updateTable('organisations').set(changes).execute();
};

export const listOpenBranches = (db: Db): Promise<Branch[]> =>
  db
    .selectFrom('branches')
    .select(['id', 'orgId', 'name', 'timeZone', 'dayEndsAt', 'roundTo', 'archived'])
    .where('archived', '=', false)
    .orderBy(sql`lower(name)`)
    .orderBy('id')
    .execute();

export const findOwnUser = (db: Db): Promise<{ name: string; email: string; invited: boolean }> =>
  db
    .selectFrom('users')
    .select(['name', 'email', sql<boolean>`is_invited()`.as('invited')])
    .executeTakeFirstOrThrow();

export const findStaffOfUser = (db: Db, userId: string): Promise<Staff | undefined> =>
  db.selectFrom('staff').select(STAFF_COLUMNS).where('userId', '=', userId).executeTakeFirst();
