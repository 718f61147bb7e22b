import { localesSchema, stored } from '@billiard-club/core';
import * as z from 'zod';

import { stepwiseRoute } from '../http/route';
import type { Route } from '../http/route';
import { checkHealth } from '../security/health';
import { listLocales } from '../services/locale-service';

export const systemRoutes: Route[] = [
  stepwiseRoute(
    {
      method: 'GET',
      path: '/health',
      summary: 'Whether the server and its database are ready',
      access: 'public',
      response: z.object({ status: z.literal('ok'), serverTime: stored.time }),
    },
    checkHealth,
  ),
  stepwiseRoute(
    {
      method: 'GET',
      path: '/locales',
      summary: 'The time zones, currencies and countries that a club can choose',
      access: 'public',
      response: localesSchema,
    },
    listLocales,
  ),
];
