import { AppError, type LiveMessage } from '@billiard-club/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { api, checkConnection } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { Counter, NO_STATUS, type CounterStatus } from '@/counter/counter';
import { listenForChanges } from '@/counter/live-updates';
import type { CounterPorts, Place } from '@/counter/ports';
import { newId } from '@/lib/ids';
import { isOffline, onReconnect } from '@/stores/connection';
import { CACHE_PREFIX } from '@/stores/device-storage';
import { serverAddress } from '@/stores/server-store';
import { refreshMe, useSignInStore } from '@/stores/sign-in-store';

export const useCounterStore = create<CounterStatus>(() => NO_STATUS);

let current: Counter | null = null;

export const openedCounter = (): Counter | null => current;

export const requireCounter = (): Counter => {
  if (!current) throw new AppError('signed_out', 'Sign in first');
  return current;
};

const actorFor = (token: string): ReturnType<CounterPorts['actor']> => {
  const { me, token: currentToken } = useSignInStore.getState();
  if (token !== currentToken || !me?.staff) return null;
  const branchIds = me.branches.map(({ id }) => id);
  return { staffId: me.staff.id, name: me.name, permissions: me.permissions, branchIds };
};

const follow = (counter: Counter, { topic, branchId }: LiveMessage): void => {
  if (branchId && branchId !== counter.ports.place.branchId) return;
  if (topic === 'ready') void counter.refresh();
  if (topic === 'floor') void counter.readFloor();
  if (topic === 'catalogue' || topic === 'access') void counter.readCatalogue();
  if (topic === 'access') refreshMe().catch(() => null);
  if (topic === 'members') void counter.readMembers();
};

/** Runs a branch's counter on this device. Returns the function that closes it. */
export const openCounter = (
  { orgId, branchId, token }: Omit<Place, 'server'> & { token: string },
  onRefused: CounterPorts['onRefused'],
): (() => void) => {
  const server = serverAddress();
  let isOpen = true;
  const counter = new Counter(
    {
      place: { server, orgId, branchId },
      storage: AsyncStorage,
      cacheKey: `${CACHE_PREFIX}counter:1:${branchId}`,
      transport: {
        get: api.get,
        post: async (url, body) => {
          const answer = await api.post(url, body);
          // Lists of sales, stock and balances are now out of date.
          void queryClient.invalidateQueries({ refetchType: 'none' });
          return answer;
        },
      },
      deviceTimeMs: () => Date.now(),
      newId,
      isOffline,
      actor: () => (isOpen ? actorFor(token) : null),
      onRefused,
    },
    (status) => isOpen && useCounterStore.setState(status),
  );
  current = counter;
  const refresh = (): void => void counter.refresh();
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') refresh();
  });
  const closers = [
    () => foreground.remove(),
    onReconnect(refresh),
    listenForChanges({
      server,
      token,
      onMessage: (message) => follow(counter, message),
      onLost: () => void checkConnection(),
    }),
  ];
  refresh();

  return () => {
    isOpen = false;
    current = null;
    closers.forEach((close) => close());
    useCounterStore.setState(NO_STATUS);
  };
};
