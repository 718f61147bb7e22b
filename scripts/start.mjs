import { build } from './lib/build.mjs';
import { stopWithParent } from './lib/run.mjs';

stopWithParent();
await build();
// A path that the user typed is relative to where they typed it.
process.chdir(process.env.INIT_CWD ?? '.');
await import('../backend/dist/billiard-club.js');
