import { expect, it } from 'vitest';

import { listTables } from '../src/backups/catalogue';
import { runScoped } from '../src/security/gate';
import type { Scope } from '../src/security/scope';
import { createClub } from './support';
import { readContents } from './support/contents';
import { useTestServer } from './support/suite';
import { openShop, playAndPay } from './support/trade';

const server = useTestServer();

const asOwner = async (statement: string) =>
  (await server.database.transaction((transaction) => transaction.script(statement))).rows;

it('has a policy on every table but those that requests cannot touch', async () => {
  const unguarded = await asOwner(`
    select relname, has_any_column_privilege('billiard_app', oid, 'select, insert, update')
      or has_table_privilege('billiard_app', oid, 'delete, truncate') as reachable
    from pg_class c
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm')
      and not (relrowsecurity and exists (select from pg_policy where polrelid = c.oid))
      and not coalesce('security_invoker=true' = any (reloptions), false)
    order by relname`);
  expect(unguarded).toEqual(
    ['jobs', 'migrations', 'throttles'].map((relname) => ({ relname, reachable: false })),
  );
});

it("shows and changes nothing of another branch or club under a cashier's identity", async () => {
  const [rival, club] = [await openShop(server), await createClub(server)];
  await playAndPay(rival);
  const branchId = await club.addBranch();
  const rate = await club.api.post('/rates', { branchId, name: 'Pool', perHour: '5.00' });
  await club.api.post('/tables', { branchId, name: 'T1', rateId: rate.id });
  const product = await club.api.post('/products', {
    branchId,
    name: 'Tea',
    price: '1.00',
    stock: 9,
  });
  await playAndPay({ ...rival, api: club.api, branchId, productIds: [product.id] });
  const { token } = await club.addStaff();
  const asCashier = <Result>(work: (scope: Scope) => Promise<Result>) =>
    runScoped(server.platform, { token, access: 'staff' }, work);
  const orNothing = (error: any) => {
    expect(error.code).toMatch(/^(42501|23503)$/);
    return [];
  };

  const foreign = [rival.orgId, rival.branchId, rival.userId, branchId];
  const isForeign = (row: any) =>
    [row.id, row.org_id, row.branch_id, row.user_id].some((id) => foreign.includes(id));
  const foreignRows = async () =>
    Object.values(await readContents(server.database)).map((rows) => rows.filter(isForeign));
  const before = await foreignRows();
  expect(before.filter((rows) => rows.length > 0).length).toBeGreaterThan(12);

  for (const { name, columns } of await server.database.transaction(listTables)) {
    const [column] = columns.slice(-1);
    for (const statement of [
      `select * from ${name}`,
      `update ${name} set ${column} = ${column} returning *`,
      `delete from ${name} returning *`,
    ]) {
      // Undone, so that the cashier's own records last to the end.
      const touched = await asCashier(async ({ query }) => {
        await query('savepoint trial');
        const rows = await query(statement).catch(orNothing);
        await query('rollback to trial');
        return rows;
      });
      expect(touched.filter(isForeign), statement).toEqual([]);
    }
  }
  await asCashier(({ db }) => db.updateTable('products').set({ stock: 0 }).execute());
  const planted = { branchId, name: 'Planted', kind: 'pool', rateId: rate.id } as const;
  await expect(
    asCashier(({ db }) => db.insertInto('tables').values(planted).execute()),
  ).rejects.toMatchObject({ code: '42501' });
  expect(await foreignRows()).toEqual(before);
  expect(await asCashier(({ db }) => db.selectFrom('branches').select('id').execute())).toEqual([
    { id: club.branchId },
  ]);
});
