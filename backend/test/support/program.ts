import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { Api } from './api';

const FROM_SOURCE = [
  process.execPath,
  '--import=tsx',
  fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url)),
];

type Settings = Record<string, string>;

/** Runs billiard-club with only the given settings, so that it never meets a real club's data. */
export const launch = (
  args: string[],
  settings: Settings & { DATA_DIR: string },
  program = FROM_SOURCE,
) => {
  const { PATH, SystemRoot } = process.env;
  const child = spawn(program[0]!, [...program.slice(1), ...args], {
    env: { PATH, SystemRoot, PORT: '0', ...settings },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, ...output }));
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended);
  /** Waits until it is serving. */
  const ready = () =>
    new Promise<{ api: Api; output: typeof output; stop: typeof stop }>((resolve, reject) => {
      child.stdout.on('data', () => {
        const url = /running at (\S+)\/app\//.exec(output.stdout)?.[1];
        if (url) resolve({ api: new Api(url), output, stop });
      });
      void ended.then(({ stderr }) => reject(new Error(`billiard-club ended: ${stderr}`)));
    });
  return { ended, ready, stop };
};
