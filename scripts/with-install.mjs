// Runs a tool of the project's, installing the dependencies first on a fresh clone.
import { install } from './lib/install.mjs';
import { npm } from './lib/run.mjs';

await install();
await npm(['exec', '--no', '--', ...process.argv.slice(2)]);
