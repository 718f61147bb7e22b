import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Undefined leaves Playwright to use its own. */
export const findChromium = (): string | undefined =>
  process.env.CHROMIUM_PATH ||
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
    )
    .find((path) => existsSync(path));
