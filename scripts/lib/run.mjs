import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

// An outer `npm install --global` or `npm pack --dry-run` hands its flags down to the npm run here.
for (const flag of ['global', 'prefix', 'location', 'dry_run']) {
  delete process.env[`npm_config_${flag}`];
}

/** @param {...string} parts */
export const inRoot = (...parts) => join(ROOT, ...parts);

// Progress goes to stderr, so that `npm pack` and the server own stdout.
export const TO_STDERR = { stdio: ['ignore', 2, 2] };

/** @param {string} text */
export const announce = (text) => console.error(`> ${text}`);

/**
 * Starts npm by its script, which works on Windows without a shell.
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 */
export const spawnNpm = (args, options) =>
  spawn(process.execPath, [process.env.npm_execpath, ...args], {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
  });

/**
 * Runs npm, and ends this process if it fails.
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<void>}
 */
export const npm = (args, options) =>
  new Promise((resolve) => {
    spawnNpm(args, options).on('exit', (code) => {
      if (code === 0) return resolve();
      console.error(`Failed: npm ${args.join(' ')}`);
      process.exit(code ?? 1);
    });
  });
