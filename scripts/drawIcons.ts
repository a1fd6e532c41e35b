// Draws every icon from one mark: a greeter holding a card overhead.
import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/support/chromium';
import { PALETTES } from '../src/theme/palette';

const { primary, onPrimary, onStage } = PALETTES.dark;

// Drawn in a square from -50 to 50. The body runs off its foot.
const greeter = colour => `
  <circle cy="10" r="9" fill="${colour}" />
  <path fill="${colour}" d="M-27 -8 C-27 12 -24 21 -17 28 Q-14 31 -14 37 V90
    H14 V37 Q14 31 17 28 C24 21 27 12 27 -8 H18.5 C18.5 13 14 22.5 0 22.5
    C-14 22.5 -18.5 13 -18.5 -8 Z" />`;

const card = (paper, ink) => `
  <g transform="rotate(-5 0 -18)" stroke-linecap="round">
    <rect x="-34" y="-36" width="68" height="33" rx="5" fill="${paper}" />
    <path d="M-22 -24 H22" stroke="${ink}" stroke-width="8" />
    <path d="M-12 -12.5 H12" stroke="${ink}" stroke-width="4" />
  </g>`;

const MARK = greeter(onPrimary) + card(onStage, onPrimary);

const SILHOUETTE = `
  <mask id="mark">${greeter('white') + card('white', 'black')}</mask>
  <rect x="-50" y="-50" width="100" height="140" mask="url(#mark)" />`;

const ground = radius =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${primary}" />`;
const scaled = (scale, drawing) =>
  `<g transform="scale(${scale})">${drawing}</g>`;

const TILE = ground(22) + MARK;

// Android and browsers crop some of these to a circle; the scales keep the mark inside it.
const ICONS = [
  ['src/assets/icons/ios.png', 1024, ground(0) + MARK],
  ['src/assets/icons/adaptive.png', 432, scaled(0.58, MARK)],
  ['src/assets/icons/monochrome.png', 432, scaled(0.58, SILHOUETTE)],
  ['src/assets/icons/tile.png', 512, TILE],
  ['public/icons/192.png', 192, TILE],
  ['public/icons/512.png', 512, TILE],
  ['public/icons/maskable.png', 512, ground(0) + scaled(0.76, MARK)],
];

async function drawIcons() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const [path, size, drawing] of ICONS) {
    await page.setContent(
      `<svg width="${size}" height="${size}" viewBox="-50 -50 100 100">${drawing}</svg>`,
    );
    await page.locator('svg').screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

drawIcons();
