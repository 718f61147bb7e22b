import { randomUUID } from 'node:crypto';

import { AppError, PERMISSIONS } from '@billiard-club/core';

import type { Shop } from '../../backend/test/support/trade';
import { Counter } from '@/counter/counter';

/** A device on a network that the test controls. Its storage outlives `restart`. */
export const openDevice = async (shop: Shop) => {
  const { staff } = await shop.api.get('/me');
  const stored = new Map<string, string>();
  const network = { isDown: false, losesReplies: false, beforePost: async () => {} };
  const call = async (method: string, url: string, data?: unknown) => {
    if (network.isDown) throw new AppError('unreachable', 'No answer');
    if (method === 'POST') await network.beforePost();
    const { status, body } = await shop.api.call(method, url, data);
    if (network.losesReplies && method === 'POST') throw new AppError('unreachable', 'No answer');
    if (status >= 400) throw new AppError(body.code, body.message, body.details);
    return body;
  };
  let generation = 0;
  const restart = async () => {
    const own = ++generation;
    const actor = { staffId: staff.id, name: staff.name, permissions: PERMISSIONS };
    const counter = new Counter(
      {
        place: { server: shop.api.url, orgId: shop.orgId, branchId: shop.branchId },
        cacheKey: 'cache:counter',
        storage: {
          getAllKeys: async () => [...stored.keys()],
          getItem: async (key) => stored.get(key) ?? null,
          setItem: async (key, value) => void stored.set(key, value),
          removeItem: async (key) => void stored.delete(key),
        },
        transport: {
          get: (url, params) => call('GET', `${url}?${new URLSearchParams(params as any)}`),
          post: (url, body) => call('POST', url, body),
        },
        deviceTimeMs: () => Date.now(),
        newId: randomUUID,
        isOffline: () => network.isDown,
        actor: () => (own === generation ? { ...actor, branchIds: [shop.branchId] } : null),
        onRefused: () => {},
      },
      () => {},
    );
    await counter.refresh();
    return counter;
  };
  const queueKeys = () => [...stored.keys()].filter((key) => key.startsWith('queue:'));
  return { network, restart, queueKeys, counter: await restart() };
};
