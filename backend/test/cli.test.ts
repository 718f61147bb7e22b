import { once } from 'node:events';
import fs from 'node:fs';
import { request } from 'node:http';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { openStore } from '../src/cli/store';
import { createAccount, PASSWORD } from './support';
import { temporaryFolder, temporaryStore } from './support/folders';
import { launch } from './support/program';

const POLL = { timeout: 60_000 };

const serve = (settings: Parameters<typeof launch>[1]) => {
  const program = launch([], settings);
  onTestFinished(async () => void (await program.stop('SIGKILL')));
  return program.ready();
};

const expectOneLine = async (program: ReturnType<typeof launch>, cause: string) => {
  const { code, stderr } = await program.ended;
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(cause)]);
  expect(code).toBe(1);
};

const holdPort = async () => {
  const holder = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void holder.close());
  await once(holder, 'listening');
  return String((holder.address() as AddressInfo).port);
};

it('explains each bad set-up in one line', async () => {
  const DATA_DIR = temporaryFolder();
  const file = join(DATA_DIR, 'file');
  fs.writeFileSync(file, 'not a backup');
  const DATABASE_URL = `postgres://club:secret@127.0.0.1:${await holdPort()}/club`;
  await expectOneLine(
    launch([], { DATA_DIR: join(file, 'data') }),
    'Cannot write to the data folder',
  );
  await expectOneLine(
    launch([], { DATA_DIR, DATABASE_URL: 'mysql://x' }),
    'DATABASE_URL must look',
  );
  await expectOneLine(launch([], { DATA_DIR, DATABASE_URL }), 'Cannot use the database at');
  await expectOneLine(launch([], { DATA_DIR, PORT: 'eighty' }), 'A port is a number');
  await expectOneLine(launch(['--tls-cert', file], { DATA_DIR }), 'needs both');
  await expectOneLine(launch(['backup'], { DATA_DIR }), "There is no club's data");
  await expectOneLine(launch(['restore', file], { DATA_DIR }), 'is damaged');
});

it('refuses a busy port, a folder in use and data from a newer version', async () => {
  const store = await temporaryStore();
  const { settings } = store;
  await expectOneLine(
    launch([], { ...settings, PORT: await holdPort() }),
    'is in use. Stop the other',
  );
  const database = await openStore(store);
  if (!store.databaseUrl)
    await expectOneLine(launch([], settings), 'in use by another billiard-club');
  await database.maintain("insert into migrations values ('999_future.sql')");
  await database.close();
  await expectOneLine(launch([], settings), 'written by a newer billiard-club');
});

it('finishes the request in hand when stopped, and resets a password', async () => {
  const { settings } = await temporaryStore();
  const first = await serve(settings);
  const { email, token } = await createAccount(first);
  const signUp = request(`${first.api.url}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(signUp, 'continue');
  const stopping = first.stop();
  await expect.poll(() => first.api.get('/health').catch(() => 'closed'), POLL).toBe('closed');
  signUp.end(JSON.stringify({ email: 'late@example.com', password: PASSWORD, name: 'Late' }));
  expect((await once(signUp, 'response'))[0].resume().statusCode).toBe(201);
  expect((await stopping).code).toBe(0);

  await expectOneLine(launch(['reset-password', 'no@example.com'], settings), 'No account');
  const { stdout } = await launch(['reset-password', email.toUpperCase()], settings).ended;
  const password = / is (\S+)/.exec(stdout)![1];
  const { api } = await serve(settings);
  expect((await api.withToken(token).call('GET', '/me')).status).toBe(401);
  expect((await api.call('POST', '/auth/signin', { email, password })).status).toBe(200);
  await api.post('/auth/signin', { email: 'late@example.com', password: PASSWORD });
});
