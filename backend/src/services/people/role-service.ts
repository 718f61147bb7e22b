import { AppError, notFound } from '@billiard-club/core';
import type { Page, PageQuery, Role, RoleCreate, RoleUpdate } from '@billiard-club/core';

import { readPage } from '../../repositories/paging';
import { requireAllBranches } from '../../security/access';
import type { Scope } from '../../security/scope';
import { announceAccess, assertHolds } from './access-changes';

export const findRole = ({ db }: Scope, id: string): Promise<Role | undefined> =>
  db.selectFrom('roles').selectAll().where('id', '=', id).executeTakeFirst();

export const listRoles = ({ db }: Scope, page: PageQuery): Promise<Page<Role>> =>
  readPage(db.selectFrom('roles').selectAll(), page, { by: ['name', 'id'] });

export const createRole = async (scope: Scope, fields: RoleCreate): Promise<Role> => {
  requireAllBranches(scope);
  assertHolds(scope, fields.permissions);
  const role = await scope.db
    .insertInto('roles')
    .values({ ...fields, orgId: scope.caller.orgId })
    .returningAll()
    .executeTakeFirstOrThrow();
  announceAccess(scope, role.id, 'role.create', `Added role ${role.name}`);
  return role;
};

export const updateRole = async (scope: Scope, id: string, changes: RoleUpdate): Promise<Role> => {
  const stored = await findRole(scope, id);
  if (!stored) throw notFound('Role');
  requireAllBranches(scope);
  const owners = await scope.query(
    'select from staff s join organisations o on o.owner_user_id = s.user_id where s.role_id = $1',
    [id],
  );
  if (owners.length > 0) throw new AppError('forbidden', "The owner's role cannot be changed");
  assertHolds(scope, [...stored.permissions, ...(changes.permissions ?? [])]);
  if (Object.keys(changes).length === 0) return stored;
  const role = await scope.db
    .updateTable('roles')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  announceAccess(scope, id, 'role.update', `Changed role ${role.name}`);
  return role;
};
