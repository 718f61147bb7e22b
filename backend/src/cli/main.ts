import envPaths from 'env-paths';

import { openFolder, openServer } from '../db/database';
import { WEB_ROOT } from '../paths';
import { createServer } from '../server';

const { DATABASE_URL, DATA_DIR, HOST = '127.0.0.1', PORT = '8080', ALLOW_ORIGIN } = process.env;
const database = await (DATABASE_URL
  ? openServer(DATABASE_URL)
  : openFolder(DATA_DIR ?? envPaths('billiard-club', { suffix: '' }).data));
const server = await createServer({ database, webRoot: WEB_ROOT, allowOrigin: ALLOW_ORIGIN });
console.log(`Open ${await server.app.listen({ host: HOST, port: Number(PORT) })}/app/`);
server.scheduler.start();
