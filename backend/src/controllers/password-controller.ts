import { changePasswordSchema, resetPasswordSchema } from '@billiard-club/core';
import * as z from 'zod';

import { stepwiseRoute } from '../http/route';
import type { Route } from '../http/route';
import { changePassword, issueResetCode, resetPassword } from '../security/passwords';

export const passwordRoutes: Route[] = [
  stepwiseRoute(
    {
      method: 'POST',
      path: '/auth/password',
      summary: 'Change password, and sign out other devices',
      access: 'account',
      body: changePasswordSchema,
    },
    (visit, { body }) => changePassword(visit, body),
  ),
  stepwiseRoute(
    {
      method: 'POST',
      path: '/staff/:id/reset-code',
      summary: 'Issue a one-time password reset code, good for 24 hours',
      access: 'owner',
      response: z.object({ resetCode: z.string() }),
    },
    (visit, { params }) => issueResetCode(visit, params.id),
  ),
  stepwiseRoute(
    {
      method: 'POST',
      path: '/auth/reset',
      summary: 'Set a new password with a reset code, and sign out everywhere',
      access: 'public',
      body: resetPasswordSchema,
    },
    (visit, { body }) => resetPassword(visit, body),
  ),
];
