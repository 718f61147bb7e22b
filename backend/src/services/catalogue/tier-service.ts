import { randomUUID } from 'node:crypto';

import { invalidField, notFound } from '@billiard-club/core';
import type { Tier, TierCreate, TierUpdate } from '@billiard-club/core';

import { lockTier } from '../../repositories/catalogue-records';
import { requireAllBranches } from '../../security/access';
import type { Scope } from '../../security/scope';
import { announce, announceSaved, assertUnused } from './changes';

const assertRatesExist = async (scope: Scope, rateIds: string[]): Promise<void> => {
  if (rateIds.length === 0) return;
  const found = await scope.query('select id from rates where id = any($1)', [rateIds]);
  if (found.length < rateIds.length) throw invalidField('rateOverrides', 'Choose rates that exist');
};

const takeTier = async (scope: Scope, id: string): Promise<Tier> => {
  const tier = await lockTier(scope.db, id);
  if (!tier) throw notFound('Tier');
  requireAllBranches(scope);
  return tier;
};

export const createTier = async (scope: Scope, tier: TierCreate): Promise<Tier> => {
  const { id = randomUUID(), rateOverrides } = tier;
  const { orgId } = scope.caller;
  requireAllBranches(scope);
  await assertRatesExist(scope, Object.keys(rateOverrides));
  await scope.db
    .insertInto('tiers')
    .values({ ...tier, id, orgId, rateOverrides: JSON.stringify(rateOverrides) })
    .execute();
  return announceSaved(scope, 'tiers', 'create', id);
};

export const updateTier = async (scope: Scope, id: string, changes: TierUpdate): Promise<Tier> => {
  const stored = await takeTier(scope, id);
  const { rateOverrides = stored.rateOverrides } = changes;
  const added = Object.keys(rateOverrides).filter((rateId) => !(rateId in stored.rateOverrides));
  await assertRatesExist(scope, added);
  await scope.db
    .updateTable('tiers')
    .set({ ...changes, rateOverrides: JSON.stringify(rateOverrides) })
    .where('id', '=', id)
    .execute();
  return announceSaved(scope, 'tiers', 'update', id);
};

export const deleteTier = async (scope: Scope, id: string): Promise<void> => {
  const { db } = scope;
  const tier = await takeTier(scope, id);
  const members = await db
    .selectFrom('members')
    .select('name')
    .where('tierId', '=', id)
    .where('erasedAt', 'is', null)
    .orderBy('searchKey')
    .execute();
  assertUnused(tier.name, members, 'Move them to another tier first.');
  await db.updateTable('tiers').set({ deleted: true }).where('id', '=', id).execute();
  announce(scope, 'tiers', 'delete', tier);
};
