import { AppError } from '@billiard-club/core';
import type { SignedIn, SignIn, SignUp } from '@billiard-club/core';

import type { Db } from '../db/transaction';
import { suspended } from './access';
import type { Account } from './caller';
import type { Scope, Visit } from './scope';
import { createToken, hashSecret, hashToken, verifySecret } from './secrets';
import type { ThrottlePolicy } from './throttle';

// The tight limit is per network address, so that a stranger cannot easily lock a cashier out.
const FROM_ONE_ADDRESS: ThrottlePolicy = { name: 'sign-in', tries: 10, lockSeconds: 300 };
const FROM_ANYWHERE: ThrottlePolicy = { name: 'sign-in anywhere', tries: 100, lockSeconds: 900 };
const CONFIRMING: ThrottlePolicy = { name: 'password', tries: 5, lockSeconds: 300 };

export const issueToken = async (db: Db, userId: string, now: Date): Promise<SignedIn> => {
  const token = createToken();
  await db
    .insertInto('tokens')
    .values({ hash: hashToken(token), userId, createdAt: now })
    .execute();
  return { token, userId };
};

export const signUp = async (
  visit: Visit<null>,
  { email, name, password }: SignUp,
): Promise<SignedIn> => {
  const passwordHash = await hashSecret(password);
  return visit.unrestricted(async (db) => {
    const user = await db
      .insertInto('users')
      .values({ email, name, passwordHash, createdAt: visit.now })
      .returning('id')
      .executeTakeFirstOrThrow();
    return issueToken(db, user.id, visit.now);
  });
};

export const signIn = async (
  visit: Visit<null>,
  { email, password }: SignIn,
  address: string,
): Promise<SignedIn> => {
  const wrong = new AppError('wrong_credentials', 'Wrong e-mail or password');
  const user = await visit.unrestricted((db) =>
    db
      .selectFrom('users')
      .leftJoin('staff', 'staff.userId', 'users.id')
      .select(['users.id', 'users.passwordHash', 'staff.status'])
      .where('users.email', '=', email)
      .executeTakeFirst(),
  );
  const { throttle } = visit;
  const verify = (): Promise<boolean> => verifySecret(user?.passwordHash, password);
  const { passed } = await throttle.attempt(
    FROM_ONE_ADDRESS,
    `${email} ${address}`,
    async () => (await throttle.attempt(FROM_ANYWHERE, email, verify)).passed,
  );
  if (!passed || !user) throw wrong;
  if (user.status === 'suspended') throw suspended();
  return visit.unrestricted(async (db) => {
    // A password changed during the slow check must not let the old one in.
    const unchanged = await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .forShare()
      .executeTakeFirst();
    if (!unchanged) throw wrong;
    return issueToken(db, user.id, visit.now);
  });
};

export const signOut = async ({ db, caller, notify }: Scope<Account>): Promise<void> => {
  await db.deleteFrom('tokens').where('hash', '=', caller.tokenHash).execute();
  notify('access');
};

/** Throws `wrong_password` unless it is the caller's. Throttled, as the phone may be a stolen one. */
export const confirmPassword = async (visit: Visit<Account>, password: string): Promise<void> => {
  const { userId } = visit.caller;
  const user = await visit.run(({ db }) =>
    db.selectFrom('users').select('passwordHash').where('id', '=', userId).executeTakeFirst(),
  );
  const { passed } = await visit.throttle.attempt(CONFIRMING, userId, () =>
    verifySecret(user?.passwordHash, password),
  );
  const message = 'Wrong password';
  if (!passed) throw new AppError('wrong_password', message, { password: message });
};
