import fs from 'node:fs';
import { join } from 'node:path';

import { build } from './lib/build.mjs';
import { npm, TO_STDERR } from './lib/run.mjs';

const { npm_package_resolved, npm_config_global_prefix, _PACOTE_NO_PREPARE_ } = process.env;

// `npm install --global` from a git URL replaces the package's folder, dependencies and all, with a
// link to its temporary clone, which it then deletes. Putting the folder back saves the install.
if (_PACOTE_NO_PREPARE_) {
  const lib = process.platform === 'win32' ? '' : 'lib';
  const place = join(npm_config_global_prefix, lib, 'node_modules', 'billiard-club');
  if (fs.existsSync(place) && fs.realpathSync(place) === fs.realpathSync('.')) {
    fs.unlinkSync(place);
    fs.mkdirSync(place);
    const { dependencies } = JSON.parse(fs.readFileSync('package.json', 'utf8'));
    const wanted = Object.entries(dependencies).map(([name, range]) => `${name}@${range}`);
    await npm(['install', '--no-save', `--prefix=${place}`, ...wanted], TO_STDERR);
  }
}

// npm runs this after a plain install too, which needs no build. It sets this variable only when it
// is making a package of the folder: for `npm pack`, or an install from a git URL.
if (npm_package_resolved) await build();
