import { randomUUID } from 'node:crypto';

import { rateCreateSchema } from '@billiard-club/core';
import type { Rate, RateCreate, RateUpdate } from '@billiard-club/core';

import { parseInput } from '../../http/input';
import { lockRecord } from '../../repositories/catalogue-records';
import { requireBranch } from '../../security/access';
import type { Scope } from '../../security/scope';
import { announce, announceSaved, assertUnused } from './changes';

export const createRate = async (scope: Scope, rate: RateCreate): Promise<Rate> => {
  const { id = randomUUID() } = rate;
  requireBranch(scope, rate.branchId);
  await scope.db
    .insertInto('rates')
    .values({ ...rate, id, peakRules: JSON.stringify(rate.peakRules) })
    .execute();
  return announceSaved(scope, 'rates', 'create', id);
};

export const updateRate = async (scope: Scope, id: string, changes: RateUpdate): Promise<Rate> => {
  const stored = await lockRecord(scope.db, 'rates', id);
  const rate = parseInput(rateCreateSchema, { ...stored, ...changes });
  await scope.db
    .updateTable('rates')
    .set({ ...rate, peakRules: JSON.stringify(rate.peakRules) })
    .where('id', '=', id)
    .execute();
  return announceSaved(scope, 'rates', 'update', id);
};

export const deleteRate = async (scope: Scope, id: string): Promise<void> => {
  const { db } = scope;
  const rate = await lockRecord(db, 'rates', id);
  const tables = await db
    .selectFrom('tables')
    .select('name')
    .where('rateId', '=', id)
    .orderBy('sortOrder')
    .execute();
  assertUnused(rate.name, tables, 'Give those tables another rate first.');
  await db.updateTable('rates').set({ deleted: true }).where('id', '=', id).execute();
  announce(scope, 'rates', 'delete', rate);
};
