import { branchPageQuerySchema, pageOf, pageQuerySchema } from '@billiard-club/core';
import type { PageQuery, Permission } from '@billiard-club/core';
import type * as z from 'zod';

import { route } from '../../http/route';
import type { Route } from '../../http/route';
import type { Scope } from '../../security/scope';
import { getRecord, listCatalogue, NOUNS } from '../../services/catalogue/reading';
import type { CatalogueKind } from '../../services/catalogue/reading';

interface Resource<Create, Update> {
  kind: CatalogueKind;
  /** What a change needs. Any of the staff may read. */
  access: Permission;
  schema: z.ZodType;
  createSchema: z.ZodType<Create>;
  updateSchema: z.ZodType<Update>;
  create(scope: Scope, fields: Create): Promise<unknown>;
  update(scope: Scope, id: string, changes: Update): Promise<unknown>;
  remove(scope: Scope, id: string): Promise<void>;
}

export const resourceRoutes = <Create, Update>(resource: Resource<Create, Update>): Route[] => {
  const { kind, access, schema: response, createSchema, updateSchema } = resource;
  const noun = NOUNS[kind];
  const all = `/${kind}` as const;
  const one = `/${kind}/:id` as const;
  const query: z.ZodType<PageQuery & { branchId?: string }> =
    kind === 'tiers' ? pageQuerySchema : branchPageQuerySchema;
  const removal = kind === 'products' ? 'Archive' : 'Delete';
  return [
    route(
      {
        method: 'GET',
        path: all,
        summary: `List ${kind}`,
        access: 'staff',
        query,
        response: pageOf(response),
      },
      (scope, { query: page }) => listCatalogue(scope, kind, page),
    ),
    route(
      { method: 'GET', path: one, summary: `Read a ${noun}`, access: 'staff', response },
      (scope, { params }) => getRecord(scope.db, kind, params.id),
    ),
    route(
      {
        method: 'POST',
        path: all,
        summary: `Add a ${noun}`,
        access,
        body: createSchema,
        response,
        status: 201,
      },
      (scope, { body }) => resource.create(scope, body),
    ),
    route(
      {
        method: 'PATCH',
        path: one,
        summary: `Change a ${noun}`,
        access,
        body: updateSchema,
        response,
      },
      (scope, { params, body }) => resource.update(scope, params.id, body),
    ),
    route(
      { method: 'DELETE', path: one, summary: `${removal} a ${noun}`, access, status: 204 },
      (scope, { params }) => resource.remove(scope, params.id),
    ),
  ];
};
