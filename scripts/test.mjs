import { build } from './lib/build.mjs';
import { announce, npm } from './lib/run.mjs';

await build();

for (const [workspace, what] of [
  ['core', 'the shared rules'],
  ['backend', 'the server'],
  ['mobile', "the app's logic and components"],
]) {
  announce(`Testing ${what}`);
  await npm(['test', `--workspace=${workspace}`]);
}

const { tsImport } = await import('tsx/esm/api');
const { findChromium } = await tsImport('../e2e/find-chromium.ts', import.meta.url);
if (!findChromium()) {
  announce('No Chromium on PATH or in CHROMIUM_PATH, so installing one');
  await npm(['exec', '--workspace=e2e', '--', 'playwright', 'install', 'chromium']);
}
announce('Testing in the browser');
await npm(['test', '--workspace=e2e']);
