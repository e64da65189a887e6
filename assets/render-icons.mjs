// Renders the icons and the splash mark from logo.svg. Usage: node assets/render-icons.mjs
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

const NOTIFICATION_ICON_PATH =
  '../modules/device/android/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** `scale` is the logo's share of the image. An adaptive icon's safe zone is 61% of its width. */
const IMAGES = [
  { path: 'icon.png', size: 1024, scale: 0.66, background: '#26292A' },
  { path: 'adaptive-icon.png', size: 1024, scale: 0.46 },
  { path: 'monochrome-icon.png', size: 1024, scale: 0.46, isWhite: true },
  { path: 'splash-icon.png', size: 1024, scale: 0.7 },
  { path: NOTIFICATION_ICON_PATH, size: 96, scale: 1, isWhite: true },
];

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url));
const logo = readFileSync(resolvePath('logo.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });

for (const { path, size, scale, background = 'none', isWhite } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
      svg { width: ${size * scale}px }
      ${isWhite ? 'path { stroke: white }' : ''}
    </style>${logo}`);
  await page.screenshot({ path: resolvePath(path), omitBackground: true });
}
await browser.close();
