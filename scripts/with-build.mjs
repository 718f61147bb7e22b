// Runs a TypeScript script of the project's, installing and building first where needed.
import { build } from './lib/build.mjs';
import { npm } from './lib/run.mjs';

await build();
await npm(['exec', '--no', '--', 'tsx', ...process.argv.slice(2)]);
