import {
  acceptInviteSchema,
  pageOf,
  pageQuerySchema,
  roleCreateSchema,
  roleSchema,
  roleUpdateSchema,
  staffInviteSchema,
  staffSchema,
  staffUpdateSchema,
} from '@billiard-club/core';
import * as z from 'zod';

import { route, stepwiseRoute } from '../../http/route';
import type { Route } from '../../http/route';
import { joinClub } from '../../security/join-club';
import * as roles from '../../services/people/role-service';
import * as staff from '../../services/people/staff-service';

export const staffRoutes: Route[] = [
  route(
    {
      method: 'GET',
      path: '/roles',
      summary: 'List roles',
      access: 'staff',
      query: pageQuerySchema,
      response: pageOf(roleSchema),
    },
    (scope, { query }) => roles.listRoles(scope, query),
  ),
  route(
    {
      method: 'POST',
      path: '/roles',
      summary: 'Add a role',
      access: 'staff.edit',
      body: roleCreateSchema,
      response: roleSchema,
      status: 201,
    },
    (scope, { body }) => roles.createRole(scope, body),
  ),
  route(
    {
      method: 'PATCH',
      path: '/roles/:id',
      summary: 'Change a role',
      access: 'staff.edit',
      body: roleUpdateSchema,
      response: roleSchema,
    },
    (scope, { params, body }) => roles.updateRole(scope, params.id, body),
  ),
  route(
    {
      method: 'GET',
      path: '/staff',
      summary: 'List staff and invitations',
      access: 'staff.edit',
      query: pageQuerySchema,
      response: pageOf(staffSchema),
    },
    (scope, { query }) => staff.listStaff(scope, query),
  ),
  route(
    {
      method: 'POST',
      path: '/staff/invite',
      summary: 'Invite someone, with a code that lasts seven days',
      access: 'staff.edit',
      body: staffInviteSchema,
      response: z.object({ staff: staffSchema, inviteCode: z.string() }),
      status: 201,
    },
    (scope, { body }) => staff.inviteStaff(scope, body),
  ),
  stepwiseRoute(
    {
      method: 'POST',
      path: '/staff/accept',
      summary: 'Join a club, signed in with the invited address',
      access: 'account',
      body: acceptInviteSchema,
      response: z.object({ staff: staffSchema }),
    },
    (visit, { body }) => joinClub(visit, body.inviteCode),
  ),
  route(
    {
      method: 'PATCH',
      path: '/staff/:id',
      summary: 'Change or suspend a member of staff',
      access: 'staff.edit',
      body: staffUpdateSchema,
      response: staffSchema,
    },
    (scope, { params, body }) => staff.updateStaff(scope, params.id, body),
  ),
];
