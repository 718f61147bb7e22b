import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { listTables } from '../src/backups/catalogue';
import { routes } from '../src/controllers/routes';
import type { Route } from '../src/http/route';
import { exampleOf, pathsIn, replaceAt } from './support/examples';
import type { JsonSchema } from './support/examples';
import { useTestServer } from './support/suite';
import { openShop, walkInSale } from './support/trade';

const SEED = Number(process.env.FUZZ_SEED ?? 147);
const RUNS = Number(process.env.FUZZ_RUNS ?? 30);

type Spoil = (old: unknown) => unknown;

/** No field may accept any of these. */
const UNACCEPTABLE: Record<string, Spoil> = {
  nul: (old) => `${old}\0`,
  halfPair: (old) => `${old}\ud83c`,
  longText: () => 'x'.repeat(100_000),
  hugeNumber: () => 1e300,
  hugeAmount: () => '9'.repeat(3000),
  longList: () => Array(20_000).fill(0),
  wrongType: (old) => (typeof old === 'object' ? 7 : { $gt: '' }),
  deep: () => JSON.parse('['.repeat(2000) + ']'.repeat(2000)),
};

/** A field may accept one of these, but none may break the server. */
const awkward = fc.oneof(
  fc.constantFrom<unknown>(
    ...[null, '', ' ', [], {}, true, 0, -1, 1.5, 9999, 9_999_999, 2_000_000_000, 2 ** 53],
    ...['0', '-0.01', '999999999999.99', '-999999999999.99', '1e3', 'NaN', '١٢٣'],
    ...[
      '2000-01-01',
      '2199-12-31',
      '2027-02-30',
      '2000-01-01T00:00:00+23:59',
      '2199-12-31T23:59:59Z',
    ],
    ...[
      '00000000-0000-0000-0000-000000000000',
      '__proto__',
      'constructor',
      "'; --",
      '%_\\',
      '{"a"}',
    ],
    ...['\u202eabc', '\u200b', '\u001bp', 'a\r\nb: c', 'e\u0301'.repeat(60), '🎱'.repeat(30), 'İß'],
  ),
  fc.string({ unit: 'binary', maxLength: 20 }),
);

const server = useTestServer();
let operations: JsonSchema;
beforeAll(async () => void (operations = (await server.api.get('/openapi.json')).paths));

const fingerprint = () =>
  server.database.transaction(async (transaction) => {
    const sums = (await listTables(transaction)).map(
      ({ name }) => `(select sum(hashtext(stored.*::text)) from ${name} stored)`,
    );
    return (await transaction.script(`select array[${sums.join()}] as sums`)).rows;
  });

/** A club with one record of each kind, so that requests get past "not found". */
const furnish = async () => {
  const shop = await openShop(server);
  const { api, branchId, orgId, password } = shop;
  const create = async (path: string, body: object) => (await api.post(path, body)).id;
  const roleId = await create('/roles', { name: 'Helper', permissions: [] });
  const invitation = {
    name: 'Invited',
    email: 'invited@example.com',
    roleId,
    branchIds: [branchId],
  };
  const start = { clientId: randomUUID(), branchId, tableId: shop.table.id, tableVersion: 0 };
  const ids = {
    organisations: orgId,
    branches: branchId,
    roles: roleId,
    rates: shop.rate.id,
    products: shop.productIds[0],
    staff: (await api.post('/staff/invite', invitation)).staff.id,
    tables: await create('/tables', { branchId, name: 'T2', rateId: shop.rate.id }),
    packages: await create('/packages', { branchId, name: 'Hour', minutes: 60, price: '8.00' }),
    tiers: await create('/tiers', { name: 'Gold' }),
    members: await create('/members', { name: 'Member', phone: '07700 900123' }),
    sessions: (await api.post('/sessions', start)).session.id,
    sales: await create('/sales', walkInSale(shop)),
  };
  const known = {
    ...{ branchId, roleId, password, branchIds: [branchId], timeZone: 'UTC' },
    ...{ rateId: ids.rates, productId: ids.products, packageId: ids.packages, tierId: ids.tiers },
    ...{ tableId: ids.tables, toTableId: ids.tables, toTableVersion: 0, memberId: ids.members },
    ...{ phone: '07700 900124', method: 'cash' },
  };
  return { api, ids, known };
};

const prepare = async ({ method, path }: Route) => {
  const { api, ids, known } = await furnish();
  const { requestBody, parameters = [] } =
    operations[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
  const inQuery: JsonSchema[] = parameters.filter(
    (parameter: JsonSchema) => parameter.in === 'query',
  );
  const body = requestBody?.content['application/json']?.schema;
  const schema = body ?? {
    type: 'object',
    properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
    required: inQuery.filter(({ required }) => required).map(({ name }) => name),
  };
  const url = path.replace(
    /(\w+)\/:\w+/g,
    (_match, kind) => `${kind}/${ids[kind as 'sales'] ?? randomUUID()}`,
  );
  const example = (wanted: (field: string) => boolean) => {
    const fresh = { clientId: randomUUID(), tableVersion: path.startsWith('/sessions/') ? 1 : 0 };
    return exampleOf(schema, { ...known, ...fresh }, wanted);
  };
  const send = (value: any) => {
    if (body) return api.call(method, url, value);
    const query = Object.entries<unknown>(Object(value))
      .slice(0, 20)
      .flatMap(([name, given]) =>
        [given]
          .flat()
          .slice(0, 3)
          .map((each): [string, string] => [name, String(each).slice(0, 5000)]),
      );
    // A route that takes a file gets the text, claimed to be an image.
    const file = requestBody && Buffer.from(JSON.stringify(value));
    const type = Object.keys(requestBody?.content ?? {})[0] ?? 'application/json';
    return api
      .withHeaders({ 'content-type': type })
      .call(method, `${url}?${new URLSearchParams(query)}`, file);
  };
  return { example, send, takesJson: Boolean(body) };
};

describe.each(routes.map((route) => [`${route.method} ${route.path}`, route] as const))(
  '%s',
  (_name, route) => {
    it('refuses bad input without storing anything, and survives odd input', async () => {
      const { example, send, takesJson } = await prepare(route);
      const paths = pathsIn(example(() => true));
      const spoiled = (path: string[], spoil: Spoil, all: boolean) =>
        replaceAt(
          example((field) => all || path.includes(field)),
          path,
          spoil,
        );

      if (takesJson || route.method === 'GET') {
        const before = await fingerprint();
        const cases = fc.tuple(
          fc.constantFrom(...paths),
          fc.constantFrom(...Object.keys(UNACCEPTABLE)),
        );
        for (const [path, kind] of fc.sample(cases, { seed: SEED, numRuns: RUNS })) {
          const { status } = await send(spoiled(path, UNACCEPTABLE[kind]!, false));
          expect(status, `${kind} at ${path}`).toBeLessThan(500);
          if (takesJson) expect(status, `${kind} at ${path}`).toBeGreaterThanOrEqual(400);
        }
        expect(await fingerprint()).toEqual(before);
      }

      const cases = fc.tuple(fc.constantFrom(...paths), awkward, fc.boolean());
      for (const [path, value, all] of fc.sample(cases, { seed: SEED, numRuns: RUNS })) {
        const sent = spoiled(path, () => value, all);
        expect((await send(sent)).status, JSON.stringify(sent)).toBeLessThan(500);
      }
    });
  },
);
