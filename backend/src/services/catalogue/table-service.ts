import { randomUUID } from 'node:crypto';

import { AppError, invalidField } from '@billiard-club/core';
import type { Table, TableCreate, TableUpdate } from '@billiard-club/core';
import { sql } from 'kysely';

import { findRecord, lockBranch, lockRecord } from '../../repositories/catalogue-records';
import { requireBranch } from '../../security/access';
import type { Scope } from '../../security/scope';
import { announce, announceSaved } from './changes';

const isOccupied = ({ state }: Table): boolean => state === 'in_play' || state === 'paused';

const assertRate = async ({ db }: Scope, branchId: string, rateId: string): Promise<void> => {
  const rate = await findRecord(db, 'rates', rateId);
  if (rate?.branchId !== branchId) throw invalidField('rateId', 'Choose a rate of this branch');
};

export const createTable = async (scope: Scope, table: TableCreate): Promise<Table> => {
  const { id = randomUUID(), branchId } = table;
  requireBranch(scope, branchId);
  await lockBranch(scope.db, branchId);
  await assertRate(scope, branchId, table.rateId);
  const last = sql<number>`(
    select coalesce(max(sort_order) + 1, 0) from tables where branch_id = ${branchId})`;
  await scope.db
    .insertInto('tables')
    .values({ ...table, id, sortOrder: table.sortOrder ?? last })
    .execute();
  return announceSaved(scope, 'tables', 'create', id);
};

export const updateTable = async (
  scope: Scope,
  id: string,
  changes: TableUpdate,
): Promise<Table> => {
  const table = await lockRecord(scope.db, 'tables', id);
  if (Object.keys(changes).length === 0) return table;
  if (changes.archived && isOccupied(table)) {
    throw new AppError('table_in_use', `${table.name} is in play. Stop its session first.`);
  }
  if (changes.rateId) await assertRate(scope, table.branchId, changes.rateId);
  await scope.db.updateTable('tables').set(changes).where('id', '=', id).execute();
  return announceSaved(scope, 'tables', 'update', id);
};

export const deleteTable = async (scope: Scope, id: string): Promise<void> => {
  const table = await lockRecord(scope.db, 'tables', id);
  if (table.lastStopAt || isOccupied(table)) {
    throw new AppError('table_has_sessions', 'This table has past sessions. Archive it instead.');
  }
  await scope.db.deleteFrom('tables').where('id', '=', id).execute();
  announce(scope, 'tables', 'delete', table);
};
