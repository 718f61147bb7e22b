import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { readServerAddress } from '@/lib/server-address';
import { deviceStorage } from '@/stores/device-storage';

/** The web build is served by its own server, so only a phone has a choice. */
export const CAN_CHOOSE_SERVER = Platform.OS !== 'web';

const builtIn = readServerAddress(String(Constants.expoConfig?.extra?.apiUrl ?? ''));

export const useServerStore = create<{ chosen: string | null }>()(
  persist((): { chosen: string | null } => ({ chosen: null }), {
    name: 'server',
    storage: deviceStorage(),
    skipHydration: true,
  }),
);

/** An origin with no trailing slash, or '' on a phone that has not been given one. */
export const serverAddress = (): string => {
  // In development the page comes from Metro, not from the server.
  if (!CAN_CHOOSE_SERVER && !__DEV__) return window.location.origin;
  return useServerStore.getState().chosen ?? ('value' in builtIn ? builtIn.value : '');
};
