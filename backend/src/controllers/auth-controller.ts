import { meSchema, signedInSchema, signInSchema, signUpSchema } from '@billiard-club/core';

import { route, stepwiseRoute } from '../http/route';
import type { Route } from '../http/route';
import { signIn, signOut, signUp } from '../security/sign-in';
import { describeCaller } from '../services/organisation-service';

export const authRoutes: Route[] = [
  stepwiseRoute(
    {
      method: 'POST',
      path: '/auth/signup',
      summary: 'Create an account',
      access: 'public',
      body: signUpSchema,
      response: signedInSchema,
      status: 201,
    },
    (visit, { body }) => signUp(visit, body),
  ),
  stepwiseRoute(
    {
      method: 'POST',
      path: '/auth/signin',
      summary: 'Sign in',
      access: 'public',
      body: signInSchema,
      response: signedInSchema,
    },
    (visit, { body, address }) => signIn(visit, body, address),
  ),
  route({ method: 'POST', path: '/auth/signout', summary: 'Sign out', access: 'token' }, signOut),
  route(
    {
      method: 'GET',
      path: '/me',
      summary: "The caller's club, permissions and branches",
      access: 'account',
      response: meSchema,
    },
    describeCaller,
  ),
];
