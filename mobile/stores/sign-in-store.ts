import type { Me, SignedIn } from '@billiard-club/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { fetchMe, revokeToken } from '@/api/account';
import { setCredentials } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { deviceStorage, wipeCaches } from '@/stores/device-storage';

interface SignInState {
  token: string | null;
  userId: string | null;
  /** Kept on the device, so that starting offline keeps you signed in. */
  me: Me | null;
  /** Why the server ended the last sign-in, for the sign-in screen to show. */
  notice: string | null;
}

const SIGNED_OUT: SignInState = { token: null, userId: null, me: null, notice: null };

export const useSignInStore = create<SignInState>()(
  persist(() => SIGNED_OUT, {
    name: 'sign-in',
    storage: deviceStorage(),
    partialize: ({ token, userId, me }) => ({ token, userId, me }),
    skipHydration: true,
  }),
);

const currentToken = (): string | null => useSignInStore.getState().token;

const forget = async (notice: string | null): Promise<void> => {
  useSignInStore.setState({ ...SIGNED_OUT, notice });
  queryClient.clear();
  await wipeCaches();
};

/** Call it after changing the club, a branch or a role. A failure leaves the sign-in as it was. */
export const refreshMe = async (): Promise<void> => {
  const token = currentToken();
  if (!token) return;
  const me = await fetchMe(token);
  if (token !== currentToken()) return;
  // Unchanged parts keep their identity, so a refresh redraws nothing.
  useSignInStore.setState((state) => ({ me: replaceEqualDeep(state.me, me) }));
};

export const beginSignIn = async ({ token, userId }: SignedIn): Promise<void> => {
  // The account exists by now, so a failure here leads to Retry and not back to the form.
  const me = await fetchMe(token).catch(() => null);
  useSignInStore.setState({ token, userId, me, notice: null });
};

/** Signs out at once. Screens use `useSignOut`, which asks first. */
export const signOut = async (): Promise<void> => {
  const token = currentToken();
  // The device forgets the token whether or not the server hears of it.
  if (token) revokeToken(token).catch(() => null);
  await forget(null);
};

setCredentials({
  token: currentToken,
  onRefused: (error) =>
    void forget(
      error.code === 'suspended' ? 'Account suspended' : 'You were signed out. Sign in again.',
    ),
});
