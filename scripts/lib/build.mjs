import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { install } from './install.mjs';
import { announce, inRoot, npm, TO_STDERR } from './run.mjs';

const NOT_SOURCE = /^(node_modules|dist|android|ios|test|simulation|\..*|.*\.test\.tsx?)$/;
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|webmanifest)$/;

/** @param {string} path @returns {string[]} */
const sourceFiles = (path) =>
  fs.statSync(inRoot(path)).isDirectory()
    ? fs
        .readdirSync(inRoot(path))
        .filter((name) => !NOT_SOURCE.test(name))
        .sort()
        .flatMap((name) => sourceFiles(join(path, name)))
    : [path];

/**
 * Runs `make` unless `output` was made from these very sources.
 * @param {string} output
 * @param {string[]} sources
 * @param {() => Promise<void>} make
 */
const whenChanged = async (output, sources, make) => {
  const hash = createHash('sha256');
  for (const file of [...sources, 'core/src', 'package-lock.json'].flatMap(sourceFiles)) {
    hash.update(file).update(fs.readFileSync(inRoot(file)));
  }
  const fingerprint = hash.digest('hex');
  const stamp = inRoot(output, '.sources');
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === fingerprint) return;
  fs.rmSync(stamp, { force: true });
  await make();
  fs.writeFileSync(stamp, fingerprint);
};

/** @param {string} file */
const compress = async (file) => {
  const bytes = fs.readFileSync(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 10 };
  fs.writeFileSync(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
  fs.writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
};

const buildApp = async () => {
  announce('Building the app (a minute or two)');
  await npm(['run', 'build:web', '--workspace=mobile'], TO_STDERR);
  const files = fs.readdirSync(inRoot('mobile/dist'), { recursive: true });
  await Promise.all(
    files
      .filter((file) => COMPRESSIBLE.test(file))
      .map((file) => compress(inRoot('mobile/dist', file))),
  );
};

const buildServer = async () => {
  announce('Building the server');
  await npm(['run', 'build', '--workspace=backend'], TO_STDERR);
};

/** Leaves the server in backend/dist and the app in mobile/dist, rebuilding only what changed. */
export const build = async () => {
  await install();
  await whenChanged('backend/dist', ['backend', 'package.json'], buildServer);
  await whenChanged('mobile/dist', ['mobile'], buildApp);
};
