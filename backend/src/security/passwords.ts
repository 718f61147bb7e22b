import { AppError, notFound } from '@billiard-club/core';
import type { ChangePassword, ResetPassword } from '@billiard-club/core';

import { writeLog } from '../repositories/log-writer';
import type { Account } from './caller';
import type { Visit } from './scope';
import { createOneTimeCode, hashSecret, hashToken } from './secrets';
import { confirmPassword } from './sign-in';
import type { ThrottlePolicy } from './throttle';

const RESETTING: ThrottlePolicy = { name: 'reset', tries: 5, lockSeconds: 900 };
const CODE_LIFE_MS = 24 * 60 * 60 * 1000;
const NO_CODE = { resetCodeHash: null, resetExpiresAt: null };

/** Signs out every device but the caller's. */
export const changePassword = async (
  visit: Visit<Account>,
  { password, newPassword }: ChangePassword,
): Promise<void> => {
  await confirmPassword(visit, password);
  const passwordHash = await hashSecret(newPassword);
  await visit.run(async ({ db, caller: { userId, tokenHash }, notify }) => {
    await db
      .updateTable('users')
      .set({ passwordHash, ...NO_CODE })
      .where('id', '=', userId)
      .execute();
    await db
      .deleteFrom('tokens')
      .where('userId', '=', userId)
      .where('hash', '!=', tokenHash)
      .execute();
    notify('access');
  });
};

/** Replaces any earlier code. */
export const issueResetCode = async (
  visit: Visit,
  staffId: string,
): Promise<{ resetCode: string }> => {
  const userId = await visit.run(async (scope) => {
    const staff = await scope.db
      .selectFrom('staff')
      .select('userId')
      .where('id', '=', staffId)
      .executeTakeFirst();
    if (!staff) throw notFound('Member of staff');
    if (!staff.userId) throw new AppError('wrong_state', 'This person has not joined yet');
    // Otherwise whoever held the owner's phone could take the account without its password.
    if (staff.userId === scope.caller.userId) {
      throw new AppError('forbidden', 'Use Change password for your own account');
    }
    writeLog(scope, { branchId: null, action: 'staff.reset_code', targetId: staffId });
    return staff.userId;
  });
  const resetCode = createOneTimeCode();
  const resetExpiresAt = new Date(visit.now.getTime() + CODE_LIFE_MS);
  await visit.unrestricted((db) =>
    db
      .updateTable('users')
      .set({ resetCodeHash: hashToken(resetCode), resetExpiresAt })
      .where('id', '=', userId)
      .execute(),
  );
  return { resetCode };
};

/** Spends the code, and signs the account out everywhere. */
export const resetPassword = async (
  visit: Visit<null>,
  { email, resetCode, newPassword }: ResetPassword,
): Promise<void> => {
  const { passed } = await visit.throttle.attempt(RESETTING, email, async () => {
    const passwordHash = await hashSecret(newPassword);
    const spent = await visit.unrestricted(async (db) => {
      const user = await db
        .updateTable('users')
        .set({ passwordHash, ...NO_CODE })
        .where('email', '=', email)
        .where('resetCodeHash', '=', hashToken(resetCode))
        .where('resetExpiresAt', '>', visit.now.toISOString())
        .returning('id')
        .executeTakeFirst();
      if (!user) return undefined;
      await db.deleteFrom('tokens').where('userId', '=', user.id).execute();
      const staff = await db
        .selectFrom('staff')
        .select('orgId')
        .where('userId', '=', user.id)
        .executeTakeFirst();
      return { orgId: staff?.orgId };
    });
    if (spent?.orgId) visit.publish({ orgId: spent.orgId, topic: 'access' });
    return spent !== undefined;
  });
  if (!passed) throw new AppError('wrong_code', 'That code is wrong or has expired');
};
