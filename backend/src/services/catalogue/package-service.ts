import { randomUUID } from 'node:crypto';

import { packageCreateSchema } from '@billiard-club/core';
import type { Package, PackageCreate, PackageUpdate } from '@billiard-club/core';

import { parseInput } from '../../http/input';
import { lockRecord } from '../../repositories/catalogue-records';
import { requireBranch } from '../../security/access';
import type { Scope } from '../../security/scope';
import { announce, announceSaved, assertUnused } from './changes';

export const createPackage = async (scope: Scope, offer: PackageCreate): Promise<Package> => {
  const { id = randomUUID() } = offer;
  requireBranch(scope, offer.branchId);
  await scope.db
    .insertInto('packages')
    .values({ ...offer, id })
    .execute();
  return announceSaved(scope, 'packages', 'create', id);
};

export const updatePackage = async (
  scope: Scope,
  id: string,
  changes: PackageUpdate,
): Promise<Package> => {
  const stored = await lockRecord(scope.db, 'packages', id);
  const offer = parseInput(packageCreateSchema, { ...stored, ...changes });
  await scope.db.updateTable('packages').set(offer).where('id', '=', id).execute();
  return announceSaved(scope, 'packages', 'update', id);
};

export const deletePackage = async (scope: Scope, id: string): Promise<void> => {
  const offer = await lockRecord(scope.db, 'packages', id);
  const tables = await scope.query<{ name: string }>(
    `select t.name from sessions s join tables t on t.id = s.table_id
     where s.package_id = $1 and s.status in ('running', 'paused') order by t.sort_order`,
    [id],
  );
  assertUnused(offer.name, tables, 'Delete it once play has stopped.');
  await scope.db.updateTable('packages').set({ deleted: true }).where('id', '=', id).execute();
  announce(scope, 'packages', 'delete', offer);
};
