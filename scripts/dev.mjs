import { install } from './lib/install.mjs';
import { inRoot, spawnNpm } from './lib/run.mjs';

await install();

const { PORT = '8080', APP_PORT = '8081' } = process.env;
const env = {
  DATA_DIR: inRoot('.data'),
  API_URL: `http://127.0.0.1:${PORT}`,
  ALLOW_ORIGIN: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`,
  ...process.env,
};

// Expo gets the keyboard, for its own shortcuts.
const children = [
  spawnNpm(['run', 'dev', '--workspace=backend'], { env, stdio: ['ignore', 1, 2] }),
  spawnNpm(['run', 'dev', '--workspace=mobile', '--', '--port', APP_PORT], { env }),
];
console.log(`The app, reloading on edits: http://localhost:${APP_PORT}`);

const stop = () => children.forEach((child) => child.kill());
for (const child of children) child.on('exit', stop);
process.on('SIGTERM', stop);
