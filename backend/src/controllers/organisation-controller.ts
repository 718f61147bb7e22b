import {
  branchSchema,
  organisationCreateSchema,
  organisationSchema,
  organisationUpdateSchema,
  pageOf,
} from '@billiard-club/core';
import * as z from 'zod';

import { route, stepwiseRoute } from '../http/route';
import type { Route } from '../http/route';
import * as organisations from '../services/organisation-service';

export const organisationRoutes: Route[] = [
  stepwiseRoute(
    {
      method: 'POST',
      path: '/organisations',
      summary: 'Create a club with its first branch and starting roles',
      access: 'account',
      body: organisationCreateSchema,
      response: z.object({ organisation: organisationSchema, branch: branchSchema }),
      status: 201,
    },
    (visit, { body }) => organisations.createOrganisation(visit, body),
  ),
  route(
    {
      method: 'GET',
      path: '/organisations',
      summary: "List the caller's club, if any",
      access: 'account',
      response: pageOf(organisationSchema),
    },
    organisations.listOrganisations,
  ),
  route(
    {
      method: 'GET',
      path: '/organisations/:id',
      summary: 'Read the club',
      access: 'staff',
      response: organisationSchema,
    },
    (scope, { params }) => organisations.getOrganisation(scope, params.id),
  ),
  route(
    {
      method: 'PATCH',
      path: '/organisations/:id',
      summary: 'Change the credit limit or, as the owner, any setting of the club',
      access: 'pricing.edit',
      body: organisationUpdateSchema,
      response: organisationSchema,
    },
    (scope, { params, body }) => organisations.updateOrganisation(scope, params.id, body),
  ),
];
