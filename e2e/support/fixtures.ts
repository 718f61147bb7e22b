import { existsSync } from 'node:fs';

import {
  createClub,
  startTestServer,
  type TestAccount,
  type TestClock,
  type TestClub,
  type TestServer,
} from '@billiard-club/backend/test-support';
import { test as base, expect, type BrowserContextOptions } from '@playwright/test';

import { Device } from './device';

const WEB_BUILD = new URL('../../mobile/dist/index.html', import.meta.url);

export interface DeviceOptions extends BrowserContextOptions {
  /** The screen to open, under `/app/`. */
  path?: string;
  branchId?: string;
}

interface Fixtures {
  /** The real server, in this process, on an empty in-memory database. */
  server: TestServer;
  /** A club with branch "A" (GBP, UTC) and nothing in it. `club.api` acts as its owner. */
  club: TestClub;
  /** Opens the app on a new device, signed in as this account if one is given. */
  openDevice: (account?: TestAccount | null, options?: DeviceOptions) => Promise<Device>;
  /** Moves the server's clock and every device's on together. They keep ticking afterwards. */
  advance: (step: Parameters<TestClock['advance']>[0]) => Promise<void>;
  devices: Device[];
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  server: async ({}, provide) => {
    if (!existsSync(WEB_BUILD)) throw new Error('Build the app first: npm run build:web -w mobile');
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },

  club: async ({ server }, provide) => provide(await createClub(server)),

  // It depends on the server so that the devices close first.
  devices: async ({ server: _server }, provide) => {
    const devices: Device[] = [];
    await provide(devices);
    await Promise.all(devices.map(({ page }) => page.context().close()));
    expect(devices.flatMap((device) => device.crashes)).toEqual([]);
  },

  openDevice: ({ browser, server, devices }, provide) =>
    provide(async (account, { path, branchId, ...options } = {}) => {
      const device = await Device.create(await browser.newContext(options), server);
      devices.push(device);
      if (account) await device.storeSignIn(account, branchId);
      await device.goto(path);
      return device;
    }),

  advance: ({ server, devices }, provide) =>
    provide(async (step) => {
      const { days = 0, hours = 0, minutes = 0, seconds = 0 } = step;
      // A Floor read between the two jumps would teach the device a false offset.
      await Promise.all(devices.map((device) => device.settle()));
      server.clock.advance(step);
      const stepMs = (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
      await Promise.all(devices.map(({ page }) => page.clock.fastForward(stepMs)));
    }),
});
