// npm runs this after a plain install too, which needs no build. It sets the variable only when it
// is making a package of the folder: for `npm pack`, or an install from a git URL.
import { build } from './lib/build.mjs';

if (process.env.npm_package_resolved) await build();
