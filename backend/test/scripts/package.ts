// Installs the packed tarball in an empty folder, and takes a bill through it.
// Usage: npm run check:package -- [git]. With `git`, it installs the last commit from a git URL.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { launch } from '../support/program';
import { openShop, playAndPay } from '../support/trade';

const ROOT = new URL('../../..', import.meta.url);
const folder = fs.mkdtempSync(join(tmpdir(), 'billiard-club-package-'));

const npm = (cwd: string, ...args: string[]) =>
  execFileSync(process.execPath, [process.env.npm_execpath!, ...args], {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

const pack = () => {
  npm(fileURLToPath(ROOT), 'pack', '--loglevel=error', `--pack-destination=${folder}`);
  return join(folder, fs.readdirSync(folder)[0]!);
};

try {
  const source = process.argv[2] === 'git' ? `git+${ROOT.href}` : pack();
  console.log(npm(folder, 'install', `--prefix=${folder}`, '--no-audit', source).trim());
  assert(!fs.existsSync(join(folder, 'node_modules/expo')), 'Expo came with the package');

  const program = [join(folder, 'node_modules/.bin/billiard-club')];
  const run = (...args: string[]) => launch(args, { DATA_DIR: join(folder, 'data') }, program);
  assert.match((await run('--help').ended).stdout, /reset-password/);
  const server = await run().ready();
  try {
    const script = /<script[^>]* src="([^"]+)"/.exec(await server.api.get('/'))![1]!;
    const { status, headers } = await server.api.call('GET', script);
    assert.equal(status, 200);
    assert.match(headers.get('content-encoding') ?? '', /br|gzip/);
    const { receiptNo, total } = await playAndPay(await openShop(server));
    assert.deepEqual({ receiptNo, total }, { receiptNo: 1, total: '12.00' });
  } finally {
    assert.equal((await server.stop()).code, 0);
  }
  assert.equal((await run('backup').ended).code, 0);
  console.log('The installed package served the app, took a bill and made a backup.');
} finally {
  fs.rmSync(folder, { recursive: true });
}
