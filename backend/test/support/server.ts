import type { Database } from '../../src/db/database';
import type { Db } from '../../src/db/transaction';
import { WEB_ROOT } from '../../src/paths';
import { createServer } from '../../src/server';
import type { Server, ServerOptions } from '../../src/server';
import { Api } from './api';
import { TestClock } from './clock';
import { openTestDatabase } from './database';

export interface TestServer extends Server {
  url: string;
  /** Not signed in. */
  api: Api;
  clock: TestClock;
  database: Database;
  /** Runs queries as the database's owner, past every policy. */
  asOwner<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Runs the jobs that are due by `clock`. They never run by themselves in tests. */
  runJobs(): Promise<void>;
}

type TestServerOptions = Partial<Omit<ServerOptions, 'clock'>> & {
  clock?: TestClock;
  port?: number;
};

/** The real server on a free port. Unless given a database, it makes one and destroys it on close. */
export const startTestServer = async (options: TestServerOptions = {}): Promise<TestServer> => {
  const { clock = new TestClock(), port = 0 } = options;
  const database = options.database ?? (await openTestDatabase());
  const server = await createServer({ webRoot: WEB_ROOT, ...options, database, clock: clock.now });
  const url = await server.app.listen({ host: '127.0.0.1', port });
  return {
    ...server,
    url,
    api: new Api(url),
    clock,
    database,
    asOwner: (work) => database.transaction(({ db }) => work(db)),
    runJobs: () => server.scheduler.runDue(),
    close: async () => {
      const closing = server.close();
      server.app.server.closeAllConnections();
      await closing;
      if (!options.database) await database.close();
    },
  };
};
