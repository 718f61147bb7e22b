import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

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
 * Runs npm by its script, which needs no shell on Windows. Ends this process if it fails.
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<void>}
 */
export const npm = (args, options) =>
  new Promise((resolve) => {
    const command = [process.env.npm_execpath, ...args];
    spawn(process.execPath, command, { cwd: ROOT, stdio: 'inherit', ...options }).on(
      'exit',
      (code) => {
        if (code === 0) return resolve();
        console.error(`Failed: npm ${args.join(' ')}`);
        process.exit(code ?? 1);
      },
    );
  });

/** npm passes a SIGTERM to its shell, which ends without passing it on. This finishes the job. */
export const stopWithParent = () => {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 100).unref();
};
