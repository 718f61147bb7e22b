// Redraws the app's icons: `npx tsx scripts/draw-icons.ts`, with CHROMIUM_PATH set if Playwright has
// no browser of its own.
import { chromium } from '@playwright/test';

import { PALETTES, TABLE_STATE_COLOURS } from '../lib/theme';

const { primary: FELT, accent: BRASS, card: IVORY } = PALETTES.light;
const RED = TABLE_STATE_COLOURS.in_play.fill;

const ball = (x: number, y: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="11.2" fill="${fill}"/>
   <circle cx="${x - 3.6}" cy="${y - 3.8}" r="2.6" fill="#fff" opacity=".6"/>`;

// Three balls in a brass rack, on a 100-unit square.
const RACK = `<path d="M36.1 28.1a16 16 0 0 1 27.8 0l12 20.8a16 16 0 0 1-13.9 24h-24a16 16 0 0 1-13.9-24z"
    fill="none" stroke="${BRASS}" stroke-width="4"/>
  ${ball(50, 36.1, IVORY)}${ball(38, 56.9, RED)}${ball(62, 56.9, BRASS)}`;

const ICONS = [
  { file: 'assets/icon.png', size: 1024, scale: 1.1, radius: 0 },
  // Android masks this layer to its middle two thirds, over a felt background.
  { file: 'assets/adaptive-icon.png', size: 512, scale: 0.8, radius: null },
  { file: 'assets/splash.png', size: 512, scale: 1.4, radius: null },
  { file: 'public/favicon.png', size: 48, scale: 1.4, radius: 22 },
  { file: 'public/icon-192.png', size: 192, scale: 1.1, radius: 0 },
  { file: 'public/icon-512.png', size: 512, scale: 1.1, radius: 0 },
];

const draw = async (): Promise<void> => {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage();
  for (const { file, size, scale, radius } of ICONS) {
    const ground =
      radius === null ? '' : `<rect width="100" height="100" rx="${radius}" fill="${FELT}"/>`;
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${ground}
         <g transform="translate(50 50) scale(${scale}) translate(-50 -47.5)">${RACK}</g></svg>`,
    );
    await page.screenshot({ path: file, omitBackground: true });
  }
  await browser.close();
};

void draw();
