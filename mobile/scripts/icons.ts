// Renders the store icons and splash images from the emblem's SVG paths: `npm run icons -w mobile`.
import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { launchOptions } from '../../e2e/support/chromium';
import { EMBLEM, ORNAMENT_BOX, STAR } from '../src/theme/ornament';
import { palettes } from '../src/theme/palette';

const { light, dark } = palettes;

const centred = (share: number): string =>
  `transform="translate(50 50) scale(${share}) translate(-50 -50)"`;
const emblem = (share: number, fill: string): string =>
  `<path d="${EMBLEM}" fill="${fill}" fill-rule="evenodd" ${centred(share)}/>`;
const echo = (share: number): string =>
  `<path d="${STAR}" fill="none" stroke="${light.shine}" stroke-opacity="0.16" stroke-width="${0.6 / share}" ${centred(share)}/>`;
const ground = `
  <radialGradient id="glow" cy="0.2" r="0.95">
    <stop stop-color="${light.grove}"/><stop offset="0.6" stop-color="${light.forest}"/><stop offset="1" stop-color="${dark.forest}"/>
  </radialGradient>
  <rect width="100" height="100" fill="url(#glow)"/>`;

/** Android may crop an adaptive icon to a circle of 66 in 108. */
const ADAPTIVE_SHARE = 0.54;

const IMAGES: Record<string, [side: number, drawing: string]> = {
  icon: [1024, ground + echo(0.98) + echo(1.2) + emblem(0.78, light.shine)],
  'adaptive-icon': [1024, emblem(ADAPTIVE_SHARE, light.shine)],
  'notification-icon': [96, emblem(0.96, light.onBrand)],
  splash: [512, emblem(1, light.shine)],
};

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();
for (const [name, [side, drawing]] of Object.entries(IMAGES)) {
  await page.setViewportSize({ width: side, height: side });
  await page.setContent(
    `<svg viewBox="${ORNAMENT_BOX}" style="position: fixed; inset: 0">${drawing}</svg>`,
  );
  const path = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
