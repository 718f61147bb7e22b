import { statSync, utimesSync } from 'node:fs';

import { announce, inRoot, npm, TO_STDERR } from './run.mjs';

const INSTALLED = inRoot('node_modules', '.package-lock.json');

/** @param {string} path */
const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs;

/** Installs the dependencies unless they are newer than the lock file. */
export const install = async () => {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    console.error(`Billiard Club needs Node 20.19 or later, and this is ${process.version}.`);
    process.exit(1);
  }
  const installedAt = changedAt(INSTALLED);
  if (installedAt >= changedAt(inRoot('package-lock.json'))) return;
  announce('Installing dependencies (a few minutes, the first time only)');
  await npm([installedAt ? 'install' : 'ci', '--include=dev', '--ignore-scripts'], TO_STDERR);
  utimesSync(INSTALLED, new Date(), new Date());
};
