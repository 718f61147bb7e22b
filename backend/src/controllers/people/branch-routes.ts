import {
  branchCreateSchema,
  branchSchema,
  branchUpdateSchema,
  pageOf,
  pageQuerySchema,
} from '@billiard-club/core';

import { route } from '../../http/route';
import type { Route } from '../../http/route';
import * as branches from '../../services/people/branch-service';

export const branchRoutes: Route[] = [
  route(
    {
      method: 'GET',
      path: '/branches',
      summary: "List the caller's branches, archived ones included",
      access: 'staff',
      query: pageQuerySchema,
      response: pageOf(branchSchema),
    },
    (scope, { query }) => branches.listBranches(scope, query),
  ),
  route(
    {
      method: 'GET',
      path: '/branches/:id',
      summary: 'Read a branch',
      access: 'staff',
      response: branchSchema,
    },
    (scope, { params }) => branches.getBranch(scope, params.id),
  ),
  route(
    {
      method: 'POST',
      path: '/branches',
      summary: "Add a branch, optionally with another's prices and products",
      access: 'owner',
      body: branchCreateSchema,
      response: branchSchema,
      status: 201,
    },
    (scope, { body }) => branches.createBranch(scope, body),
  ),
  route(
    {
      method: 'PATCH',
      path: '/branches/:id',
      summary: 'Change or archive a branch',
      access: 'owner',
      body: branchUpdateSchema,
      response: branchSchema,
    },
    (scope, { params, body }) => branches.updateBranch(scope, params.id, body),
  ),
];
