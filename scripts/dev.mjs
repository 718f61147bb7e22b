import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { install } from './lib/install.mjs';
import { inRoot, stopWithParent } from './lib/run.mjs';

stopWithParent();
await install();

const { PORT = '8080', APP_PORT = '8081' } = process.env;
const env = {
  DATA_DIR: inRoot('.data'),
  API_URL: `http://127.0.0.1:${PORT}`,
  ALLOW_ORIGIN: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`,
  ...process.env,
};

/** @param {string} workspace @param {'ignore' | 'inherit'} keyboard @param {string[]} args */
const node = (workspace, keyboard, args) =>
  spawn(process.execPath, args, { cwd: inRoot(workspace), env, stdio: [keyboard, 1, 2] });

const tsx = fileURLToPath(import.meta.resolve('tsx/cli'));
const children = [
  node('backend', 'ignore', [tsx, 'watch', '--clear-screen=false', 'src/cli/main.ts']),
  node('mobile', 'inherit', ['scripts/expo.mjs', 'start', '--port', APP_PORT]),
];
console.log(`The app, reloading on edits: http://localhost:${APP_PORT}`);

const stop = () => children.forEach((child) => child.kill());
for (const child of children) child.on('exit', stop);
process.on('SIGTERM', stop);
