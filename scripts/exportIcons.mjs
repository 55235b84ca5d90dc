// Renders the app's images from assets/icon.svg. Run: node scripts/exportIcons.mjs [chromium path]
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

const ASSETS_URL = new URL('../assets/', import.meta.url);

// Android shows the central two thirds of an adaptive icon, and may mask that to a circle.
const ADAPTIVE_MARK_SCALE = 0.64;

const IMAGES = [
  { name: 'icon.png', sizePx: 1024, hiddenIds: [] },
  { name: 'adaptive-background.png', sizePx: 432, hiddenIds: ['mark'] },
  {
    name: 'adaptive-foreground.png',
    sizePx: 432,
    hiddenIds: ['background'],
    markScale: ADAPTIVE_MARK_SCALE,
  },
  {
    name: 'adaptive-monochrome.png',
    sizePx: 432,
    hiddenIds: ['background', 'ticks'],
    markScale: ADAPTIVE_MARK_SCALE,
  },
  { name: 'notification.png', sizePx: 96, hiddenIds: ['background', 'ticks'], markScale: 1.22 },
  { name: 'splash.png', sizePx: 1024, hiddenIds: ['background'] },
];

const svg = readFileSync(new URL('icon.svg', ASSETS_URL), 'utf8');
const executablePath =
  process.argv[2] ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
const browser = await chromium.launch({ executablePath });
const page = await browser.newPage();

for (const { name, sizePx, hiddenIds, markScale = 1 } of IMAGES) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`<!doctype html>
    <style>
      body { margin: 0; }
      svg { display: block; }
      #mark { transform: scale(${markScale}); }
      ${hiddenIds.map((id) => `#${id} { display: none; }`).join('\n')}
    </style>${svg}`);
  await page.screenshot({
    path: fileURLToPath(new URL(name, ASSETS_URL)),
    // The App Store rejects an icon with an alpha channel.
    omitBackground: hiddenIds.includes('background'),
  });
  console.log(`assets/${name}: ${sizePx} px`);
}
await browser.close();
