import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { checkConnection } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { useBranchStore } from '@/stores/branch-store';
import { onReconnect, useIsOffline } from '@/stores/connection';
import { useServerStore } from '@/stores/server-store';
import { refreshMe, useSignInStore } from '@/stores/sign-in-store';

const PROBE_EVERY_MS = 4000;

// The stored copy stands in until the server answers.
const refreshQuietly = (): void => void refreshMe().catch(() => null);

/** Loads what the device remembers, then keeps it fresh. True once the app can be drawn. */
export const useStartUp = (): boolean => {
  const [ready, setReady] = useState(false);
  const offline = useIsOffline();
  const signedIn = useSignInStore((state) => state.token !== null);

  useEffect(() => {
    const stores = [useServerStore, useBranchStore, useSignInStore];
    void Promise.all(stores.map(async (store) => store.persist.rehydrate())).then(() => {
      setReady(true);
      refreshQuietly();
    });
    const foreground = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') refreshQuietly();
    });
    const stopListening = onReconnect(() => {
      refreshQuietly();
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    });
    return () => {
      foreground.remove();
      stopListening();
    };
  }, []);

  useEffect(() => {
    if (!offline || !signedIn) return;
    const timer = setInterval(() => void checkConnection(), PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [offline, signedIn]);

  return ready;
};
