import { afterAll, beforeAll } from 'vitest';

import { startTestServer } from './server';
import type { TestServer } from './server';

/** One server for a vitest file, usable inside its tests and hooks. Give each test its own club. */
export const useTestServer = (options?: Parameters<typeof startTestServer>[0]): TestServer => {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.close?.());
  return server;
};
