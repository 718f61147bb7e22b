import {
  billedSessionSchema,
  branchPageQuerySchema,
  branchQuerySchema,
  cashUpSchema,
  catalogueSchema,
  drawerSchema,
  floorSchema,
  pageOf,
  saleDetailSchema,
  saleListQuerySchema,
  saleSchema,
  TILL_PERMISSIONS,
} from '@billiard-club/core';

import { route } from '../../http/route';
import type { Route } from '../../http/route';
import {
  showCashUp,
  showCatalogue,
  showDrawer,
  showFloor,
  showReceipts,
  showSale,
  showSession,
  showSessions,
} from '../../services/floor-service';

export const floorRoutes: Route[] = [
  route(
    {
      method: 'GET',
      path: '/floor',
      summary: 'The tables, with open and unpaid sessions',
      access: 'staff',
      query: branchQuerySchema,
      response: floorSchema,
    },
    (scope, { query }) => showFloor(scope, query.branchId),
  ),
  route(
    {
      method: 'GET',
      path: '/catalogue',
      summary: 'The prices and products that the counter needs',
      access: 'staff',
      query: branchQuerySchema,
      response: catalogueSchema,
    },
    (scope, { query }) => showCatalogue(scope, query.branchId),
  ),
  route(
    {
      method: 'GET',
      path: '/sessions',
      summary: 'List sessions, newest first',
      access: 'sessions.run',
      query: branchPageQuerySchema,
      response: pageOf(billedSessionSchema),
    },
    (scope, { query }) => showSessions(scope, query),
  ),
  route(
    {
      method: 'GET',
      path: '/sessions/:id',
      summary: 'Read a session',
      access: TILL_PERMISSIONS,
      response: billedSessionSchema,
    },
    (scope, { params }) => showSession(scope, params.id),
  ),
  route(
    {
      method: 'GET',
      path: '/sales',
      summary: 'List today’s receipts, or find one',
      access: TILL_PERMISSIONS,
      query: saleListQuerySchema,
      response: pageOf(saleSchema),
    },
    (scope, { query }) => showReceipts(scope, query),
  ),
  route(
    {
      method: 'GET',
      path: '/sales/:id',
      summary: 'Read a sale with its refunds',
      access: TILL_PERMISSIONS,
      response: saleDetailSchema,
    },
    (scope, { params }) => showSale(scope, params.id),
  ),
  route(
    {
      method: 'GET',
      path: '/drawer',
      summary: 'The open drawer period, without its takings',
      access: TILL_PERMISSIONS,
      query: branchQuerySchema,
      response: drawerSchema,
    },
    (scope, { query }) => showDrawer(scope, query.branchId),
  ),
  route(
    {
      method: 'GET',
      path: '/cash-ups/:id',
      summary: 'Read a cash-up',
      access: TILL_PERMISSIONS,
      response: cashUpSchema,
    },
    (scope, { params }) => showCashUp(scope, params.id),
  ),
];
