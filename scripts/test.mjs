import { accessSync, constants } from 'node:fs';
import { delimiter, join } from 'node:path';

import { build } from './lib/build.mjs';
import { announce, npm } from './lib/run.mjs';

/** @param {string} path */
const isProgram = (path) => {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
};

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
    )
    .find(isProgram);

await build();

for (const [workspace, what] of [
  ['core', 'the shared rules'],
  ['backend', 'the server'],
  ['mobile', "the app's logic and components"],
]) {
  announce(`Testing ${what}`);
  await npm(['test', `--workspace=${workspace}`]);
}

const chromium = findChromium();
if (chromium) {
  process.env.CHROMIUM_PATH = chromium;
} else {
  announce('No Chromium on PATH or in CHROMIUM_PATH, so installing one');
  await npm(['exec', '--workspace=e2e', '--', 'playwright', 'install', 'chromium']);
}
announce('Testing in the browser');
await npm(['test', '--workspace=e2e']);
