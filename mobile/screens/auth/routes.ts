import type { Me } from '@billiard-club/core';
import type { ComponentType } from 'react';

import { lazyComponent } from '@/components/ui/lazy';
import type { StackScreen } from '@/navigation/area';

export type AuthParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
  AcceptInvite: undefined;
  CreateOrganisation: undefined;
  Waiting: undefined;
};

// One download for the whole way in, so an outage half-way cannot strand a screen.
const screen = (name: keyof AuthParams, path: string): StackScreen => ({
  name,
  path,
  component: lazyComponent<object>(
    async () => (await import('@/screens/auth/auth-screens')).AUTH_SCREENS[name] as ComponentType,
  ),
});

const welcome = screen('Welcome', 'welcome');
const signIn = screen('SignIn', 'sign-in');
const signUp = screen('SignUp', 'sign-up');
const resetPassword = screen('ResetPassword', 'reset-password');
const acceptInvite = screen('AcceptInvite', 'invitation');
const createOrganisation = screen('CreateOrganisation', 'create-organisation');

/** The screens on offer before a club can be shown. Each stage opens on its first. */
export const AUTH_STAGES = {
  signedOut: [welcome, signIn, signUp, resetPassword],
  turnedAway: [signIn, signUp, resetPassword],
  invited: [acceptInvite, createOrganisation],
  withoutClub: [createOrganisation, acceptInvite],
  waiting: [screen('Waiting', 'waiting')],
};

export const authStage = (state: {
  token: string | null;
  me: Me | null;
  notice: string | null;
}): keyof typeof AUTH_STAGES => {
  if (!state.token) return state.notice ? 'turnedAway' : 'signedOut';
  if (!state.me || state.me.organisation) return 'waiting';
  return state.me.invited ? 'invited' : 'withoutClub';
};
