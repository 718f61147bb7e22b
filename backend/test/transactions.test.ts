import { sql } from 'kysely';
import { expect, it } from 'vitest';

import type { Db } from '../src/db/transaction';
import { readPage } from '../src/repositories/paging';
import { Throttle } from '../src/security/throttle';
import { createClub } from './support';
import { useTestServer } from './support/suite';

const server = useTestServer();

it('returns the same types on either engine', async () => {
  const { rows } = await server.asOwner((db) =>
    sql`select '2027-01-06 18:30:00.25+01'::timestamptz as some_time, 5::int8 as count,
      12.5::numeric(14, 2) as amount, '2027-01-06'::date as day, '{"a_b": [1]}'::jsonb as nested,
      array[0.10] as amounts, array['a', 'b'] as texts`.execute(db),
  );
  expect(rows[0]).toEqual({
    someTime: '2027-01-06T17:30:00.250Z',
    count: 5,
    amount: '12.50',
    day: '2027-01-06',
    nested: { a_b: [1] },
    amounts: ['0.10'],
    texts: ['a', 'b'],
  });
});

it('fails, and stores nothing, when a write that was not waited for fails', async () => {
  const { branchId } = await createClub(server);
  const failing = server.database.transaction(async (transaction) => {
    const branch = transaction.db.updateTable('branches').where('id', '=', branchId);
    await branch.set({ name: 'Lost' }).execute();
    transaction.defer(branch.set({ roundTo: '0' }));
  });
  await expect(failing).rejects.toMatchObject({ code: '23514' });
  const lost = await server.asOwner((db) =>
    db.selectFrom('branches').select('id').where('name', '=', 'Lost').execute(),
  );
  expect(lost).toEqual([]);
});

it('refuses a query once its transaction has ended', async () => {
  const leaked = await server.asOwner(async (db) => ({ db }));
  await expect(sql`select 1`.execute(leaked.db)).rejects.toThrow('has ended');
});

it('pages through ties without a gap or a repeat, and refuses a foreign cursor', async () => {
  const club = await createClub(server);
  const ids = [club.branchId];
  for (const name of 'BBBCC') ids.push(await club.addBranch(name));
  const branches = (db: Db) =>
    db.selectFrom('branches').select('id').where('orgId', '=', club.orgId);
  const read = (cursor?: string) =>
    server.asOwner((db) =>
      readPage(branches(db), { limit: 2, cursor }, { by: ['name', 'id'], direction: 'desc' }),
    );
  const first = await read();
  const second = await read(first.nextCursor!);
  const third = await read(second.nextCursor!);
  const seen = [first, second, third].flatMap(({ items }) => items.map(({ id }) => id));
  expect([seen.at(-1), third.nextCursor]).toEqual([club.branchId, null]);
  expect(seen.sort()).toEqual(ids.sort());
  for (const cursor of ['!', btoa('["B"]'), btoa('["B","no id"]')]) {
    await expect(read(cursor)).rejects.toMatchObject({ code: 'invalid' });
  }
});

it('checks five of twenty tries made at once', async () => {
  const throttle = new Throttle(server.platform);
  const policy = { name: 'test', tries: 5, lockSeconds: 300 };
  server.clock.freeze();
  let checked = 0;
  await Promise.allSettled(
    Array.from({ length: 20 }, () => throttle.attempt(policy, 'one', async () => ++checked < 0)),
  );
  expect(checked).toBe(5);
  expect(await throttle.lockedForSeconds(policy, 'one')).toBe(300);
  expect(await throttle.lockedForSeconds(policy, 'another')).toBe(0);
});
