import { randomUUID } from 'node:crypto';

import { AppError, defaultRoundTo, notFound } from '@billiard-club/core';
import type { Branch, BranchCreate, BranchUpdate, Page, PageQuery } from '@billiard-club/core';

import { findOrganisation } from '../../repositories/organisation-repository';
import { readPage } from '../../repositories/paging';
import { requireBranch } from '../../security/access';
import type { Scope } from '../../security/scope';
import { announceAccess } from './access-changes';

const COLUMNS = ['id', 'orgId', 'name', 'timeZone', 'dayEndsAt', 'roundTo', 'archived'] as const;

const COPY_CATALOGUE = `
  with copied_rates as (
    insert into rates (branch_id, name, per_hour, billing_step_min, minimum_min, grace_min, peak_rules)
    select $2::uuid, name, per_hour, billing_step_min, minimum_min, grace_min, peak_rules
    from rates where branch_id = $1 and not deleted
  ), copied_packages as (
    insert into packages (branch_id, name, kind, minutes, price, frames)
    select $2::uuid, name, kind, minutes, price, frames
    from packages where branch_id = $1 and not deleted
  )
  insert into products (branch_id, name, category, price, track_stock, low_stock_at)
  select $2::uuid, name, category, price, track_stock, low_stock_at
  from products where branch_id = $1 and not archived`;

export const listBranches = ({ db }: Scope, page: PageQuery): Promise<Page<Branch>> =>
  readPage(db.selectFrom('branches').select(COLUMNS), page, { by: ['name', 'id'] });

export const getBranch = async ({ db }: Scope, id: string): Promise<Branch> => {
  const branch = await db
    .selectFrom('branches')
    .select(COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!branch) throw notFound('Branch');
  return branch;
};

/** A copy takes the rates, packages and products, but no stock and no tables. */
export const createBranch = async (
  scope: Scope,
  { copyFromBranchId, id = randomUUID(), ...fields }: BranchCreate,
): Promise<Branch> => {
  if (copyFromBranchId) requireBranch(scope, copyFromBranchId);
  const club = await findOrganisation(scope.db);
  if (!club) throw notFound('Club');
  const roundTo = fields.roundTo ?? defaultRoundTo(club.currency);
  await scope.db
    .insertInto('branches')
    .values({ ...fields, id, roundTo, orgId: club.id })
    .execute();
  await scope.query('select refresh_identity()');
  if (copyFromBranchId) await scope.query(COPY_CATALOGUE, [copyFromBranchId, id]);
  announceAccess(scope, id, 'branch.create', `Added branch ${fields.name}`);
  return getBranch(scope, id);
};

const assertClosable = async (scope: Scope, id: string): Promise<void> => {
  const open = await scope.query<{ id: string }>(
    'select id from branches where not archived order by id for no key update',
  );
  if (open.every((branch) => branch.id === id)) {
    throw new AppError('wrong_state', 'A club needs one open branch. Add another first.');
  }
  const unsettled = await scope.query(
    "select from sessions where branch_id = $1 and sale_id is null and status <> 'voided' limit 1",
    [id],
  );
  if (unsettled.length > 0) {
    throw new AppError('in_use', 'This branch has open or unpaid sessions. Settle them first.');
  }
};

export const updateBranch = async (
  scope: Scope,
  id: string,
  changes: BranchUpdate,
): Promise<Branch> => {
  const stored = await getBranch(scope, id);
  if (Object.keys(changes).length === 0) return stored;
  if (changes.archived) await assertClosable(scope, id);
  await scope.db.updateTable('branches').set(changes).where('id', '=', id).execute();
  announceAccess(scope, id, 'branch.update', `Changed branch ${changes.name ?? stored.name}`);
  scope.notify('catalogue', id);
  return getBranch(scope, id);
};
