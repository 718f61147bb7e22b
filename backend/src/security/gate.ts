import type { Change } from '../live/change';
import type { Platform } from '../platform';
import { admit, signedOut } from './access';
import type { Access } from './access';
import type { Caller } from './caller';
import type { Scope, Visit } from './scope';
import { hashToken } from './secrets';
import { Throttle } from './throttle';

export interface Pass {
  token: string | undefined;
  access: Access;
}

/** Resolves the token, drops to the restricted role and runs `work`, all in one transaction. */
export const runScoped = async <Result>(
  { database, clock, publish }: Platform,
  { token, access }: Pass,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> => {
  if (!token) throw signedOut();
  const tokenHash = hashToken(token);
  const changes = new Map<string, Change>();
  const result = await database.transaction(async (transaction) => {
    const { rows } = await transaction.query<{ enter: Caller | null }>('select enter($1)', [
      tokenHash,
    ]);
    const caller = rows[0]?.enter;
    if (!caller) throw signedOut();
    caller.tokenHash = tokenHash;
    admit(caller, access);
    return work({
      get db() {
        return transaction.db;
      },
      caller,
      now: clock(),
      notify: (topic, branchId) => {
        const { orgId } = caller;
        if (orgId) changes.set(`${topic} ${branchId}`, { orgId, topic, branchId });
      },
      defer: (query) => transaction.defer(query),
      query: async <Row extends object>(text: string, values?: readonly unknown[]) =>
        (await transaction.query<Row>(text, values)).rows,
    });
  });
  for (const change of changes.values()) publish(change);
  return result;
};

export const identifyStaff = (platform: Platform, token: string): Promise<Caller> =>
  runScoped(platform, { token, access: 'staff' }, async ({ caller }) => caller);

export const createVisit = async (
  platform: Platform,
  pass: Pass,
  guard: (scope: Scope) => Promise<unknown>,
): Promise<Visit<Caller | null>> => {
  const identify = (scope: Scope): Promise<Caller> => guard(scope).then(() => scope.caller);
  return {
    caller: pass.access === 'public' ? null : await runScoped(platform, pass, identify),
    now: platform.clock(),
    throttle: new Throttle(platform),
    mail: platform.mail,
    run: (work) => runScoped(platform, pass, work),
    unrestricted: (work) => platform.database.transaction(({ db }) => work(db)),
    publish: platform.publish,
  };
};
