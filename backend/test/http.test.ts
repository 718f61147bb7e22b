import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { afterAll, describe, expect, it } from 'vitest';

import { routes } from '../src/controllers/routes';
import { createAccount } from './support';
import { useTestServer } from './support/suite';

const SCRIPT = `static/index-${'a'.repeat(32)}.js`;
const webRoot = mkdtempSync(join(tmpdir(), 'web-'));
mkdirSync(join(webRoot, 'static'));
writeFileSync(join(webRoot, 'index.html'), '<title>App</title>');
writeFileSync(join(webRoot, SCRIPT), 'run()');
writeFileSync(join(webRoot, `${SCRIPT}.gz`), gzipSync('run()'));
afterAll(() => rmSync(webRoot, { recursive: true }));

const server = useTestServer({ webRoot });

describe('the API', () => {
  it('refuses a stranger on every private route before reading the input', async () => {
    for (const { method, path } of routes.filter(({ access }) => access !== 'public')) {
      const body = method === 'GET' ? undefined : Buffer.from('{');
      for (const api of [server.api, server.api.withToken('made-up')]) {
        expect((await api.call(method, path, body)).status, `${method} ${path}`).toBe(401);
      }
    }
  });

  it('names malformed JSON, the size limit and an unknown route', async () => {
    const { api } = await createAccount(server);
    expect(await api.call('POST', '/organisations', Buffer.from('{"name":'))).toMatchObject({
      status: 400,
      body: { code: 'invalid', message: 'The request is not valid JSON' },
    });
    expect(await api.call('POST', '/organisations', { name: 'x'.repeat(270_000) })).toMatchObject({
      status: 413,
      body: { code: 'too_large', message: expect.stringContaining('256 kB') },
    });
    expect((await api.call('GET', '/nothing')).body.code).toBe('not_found');
    expect((await api.call('GET', '/organisations/%ff')).body.code).toBe('invalid');
  });

  it('describes every route and its access', async () => {
    const { paths } = await server.api.get('/openapi.json');
    for (const { method, path, access } of routes) {
      const operation = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
      expect(operation['x-access']).toEqual(access);
    }
  });

  it('lists locales by their current names', async () => {
    const { timeZones, currencies, countries } = await server.api.get('/locales');
    expect(timeZones).toContain('Asia/Kolkata');
    expect(currencies).toContainEqual({ code: 'GBP', name: 'British Pound' });
    expect(countries.filter(({ name }: any) => name === 'United Kingdom')).toHaveLength(1);
  });
});

describe('the web app', () => {
  it.each(['/', '/app', '/app/', '/app/settings/tables?x=1.5'])('opens at %s', async (path) => {
    const { status, body, headers } = await server.api.call('GET', path);
    expect([status, body]).toEqual([200, '<title>App</title>']);
    expect(headers.get('cache-control')).toBe('no-cache');
    expect(headers.get('content-security-policy')).toContain("default-src 'self'");
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  });

  it('sends a hashed file compressed, to keep, and no page for a missing one', async () => {
    const { headers } = await server.api.call('GET', `/app/${SCRIPT}`);
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(headers.get('cache-control')).toContain('immutable');
    expect((await server.api.call('GET', '/app/static/gone.js')).status).toBe(404);
  });
});
