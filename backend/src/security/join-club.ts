import { AppError } from '@billiard-club/core';
import type { Staff } from '@billiard-club/core';

import { STAFF_COLUMNS } from '../repositories/staff-columns';
import type { Account } from './caller';
import type { Visit } from './scope';
import { hashToken } from './secrets';
import type { ThrottlePolicy } from './throttle';

const JOINING: ThrottlePolicy = { name: 'invitation', tries: 5, lockSeconds: 300 };

/** Unrestricted, because the caller has no club for the policies to go by until this commits. */
const claim = (
  { caller: { userId }, now, unrestricted }: Visit<Account>,
  inviteCode: string,
): Promise<Staff | undefined> =>
  unrestricted(async (db) => {
    const staff = await db
      .updateTable('staff')
      .set({ userId, inviteCodeHash: null, inviteExpiresAt: null })
      .where('email', '=', db.selectFrom('users').select('email').where('id', '=', userId))
      .where('inviteCodeHash', '=', hashToken(inviteCode))
      .where('inviteExpiresAt', '>', now.toISOString())
      .where('userId', 'is', null)
      .where('erasedAt', 'is', null)
      .where('status', '=', 'active')
      .returning(STAFF_COLUMNS)
      .executeTakeFirst();
    if (!staff) return undefined;
    const { id, orgId } = staff;
    await db
      .insertInto('logEntries')
      .values({
        orgId,
        staffId: id,
        action: 'staff.accept',
        targetId: id,
        summary: 'Joined the staff',
        at: now,
        recordedAt: now,
      })
      .execute();
    return staff;
  });

export const joinClub = async (
  visit: Visit<Account>,
  inviteCode: string,
): Promise<{ staff: Staff }> => {
  if (visit.caller.orgId) throw new AppError('wrong_state', 'You already belong to a club');
  let staff: Staff | undefined;
  await visit.throttle.attempt(JOINING, visit.caller.userId, async () => {
    staff = await claim(visit, inviteCode);
    return staff !== undefined;
  });
  if (!staff) {
    const message = 'That code is wrong, has expired or is for another e-mail address';
    throw new AppError('wrong_code', message, { inviteCode: message });
  }
  visit.publish({ orgId: staff.orgId, topic: 'access' });
  return { staff };
};
