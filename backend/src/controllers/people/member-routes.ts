import {
  memberBriefSchema,
  memberCreateSchema,
  memberSchema,
  memberUpdateSchema,
  pageOf,
  pageQuerySchema,
  textField,
  TILL_PERMISSIONS,
} from '@billiard-club/core';
import * as z from 'zod';

import { route } from '../../http/route';
import type { Route } from '../../http/route';
import * as members from '../../services/people/member-service';

const READERS = [...TILL_PERMISSIONS, 'members.edit'] as const;

export const memberRoutes: Route[] = [
  route(
    {
      method: 'GET',
      path: '/members',
      summary: 'List members, or search them by name or phone',
      access: READERS,
      query: pageQuerySchema.extend({ search: textField('Search', 100).optional() }),
      response: pageOf(memberSchema),
    },
    ({ db }, { query }) => members.listMembers(db, query),
  ),
  route(
    {
      method: 'GET',
      path: '/members/recent',
      summary: 'List the members that a device keeps for working offline',
      access: READERS,
      response: z.object({ items: z.array(memberBriefSchema) }),
    },
    async ({ db }) => ({ items: await members.listRecentMembers(db) }),
  ),
  route(
    {
      method: 'GET',
      path: '/members/:id',
      summary: 'Read a member',
      access: READERS,
      response: memberSchema,
    },
    (scope, { params }) => members.getMember(scope, params.id),
  ),
  route(
    {
      method: 'POST',
      path: '/members',
      summary: 'Add a member',
      access: 'members.edit',
      body: memberCreateSchema,
      response: memberSchema,
      status: 201,
    },
    (scope, { body }) => members.createMember(scope, body),
  ),
  route(
    {
      method: 'PATCH',
      path: '/members/:id',
      summary: 'Change or suspend a member',
      access: 'members.edit',
      body: memberUpdateSchema,
      response: memberSchema,
    },
    (scope, { params, body }) => members.updateMember(scope, params.id, body),
  ),
];
