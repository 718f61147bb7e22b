import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

const FOLDER = process.env.SCREENSHOTS_DIR || join(tmpdir(), 'billiard-club-screenshots');
const SIZES = [
  { width: 390, height: 844 },
  { width: 1024, height: 768 },
];
const SETTLE_MS = 300;

/** Saves `<name>-<390|1024>-<light|dark>.png` in `SCREENSHOTS_DIR` or a temporary folder. */
export const saveScreenshots = async (page: Page, name: string): Promise<string[]> => {
  const original = page.viewportSize();
  const paths: string[] = [];
  for (const size of SIZES) {
    await page.setViewportSize(size);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      const path = join(FOLDER, `${name}-${size.width}-${colorScheme}.png`);
      await page.screenshot({ path });
      paths.push(path);
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  if (original) await page.setViewportSize(original);
  return paths;
};
