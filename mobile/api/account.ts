import type {
  Locales,
  Me,
  OrganisationCreate,
  ResetPassword,
  SignedIn,
  SignIn,
  SignUp,
} from '@billiard-club/core';

import { api } from '@/api/client';

export const signUp = (body: SignUp): Promise<SignedIn> => api.post('/auth/signup', body);

export const signIn = (body: SignIn): Promise<SignedIn> => api.post('/auth/signin', body);

export const revokeToken = (token: string): Promise<void> =>
  api.post('/auth/signout', {}, { token });

export const resetPassword = (body: ResetPassword): Promise<void> => api.post('/auth/reset', body);

export const fetchMe = (token: string): Promise<Me> => api.get('/me', undefined, { token });

export const fetchLocales = (): Promise<Locales> => api.get('/locales');

export const createOrganisation = (body: OrganisationCreate): Promise<void> =>
  api.post('/organisations', body);

export const acceptInvite = (body: { inviteCode: string }): Promise<void> =>
  api.post('/staff/accept', body);
