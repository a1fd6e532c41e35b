import { aSign } from '../../test/support/records';
import { drawnSign, expect } from './app';
import { seedLibrary } from './library';

export const DISPLAY = '/signs/guest/display';

/** Starts the app straight into Display. Returns the drawn sign. */
export async function openDisplay(page, fields = {}) {
  const sign = aSign('guest', { nameText: 'Ana Silva', ...fields });
  await seedLibrary(page, { signs: [sign] });
  await page.goto(DISPLAY);
  const drawn = drawnSign(page.getByTestId('stage'), sign.nameText);
  await expect(drawn.locator('path').first()).toBeVisible();
  return drawn;
}

/** The box around a drawn sign's letters, on the screen. */
export const inkOf = drawn =>
  drawn.locator('path').evaluateAll(paths => {
    const boxes = paths.map(path => path.getBoundingClientRect());
    const edge = (pick, side) => pick(...boxes.map(box => box[side]));
    const [left, top] = [edge(Math.min, 'left'), edge(Math.min, 'top')];
    const width = edge(Math.max, 'right') - left;
    return { left, top, width, height: edge(Math.max, 'bottom') - top };
  });

export const isFullScreen = page =>
  page.evaluate(() => document.fullscreenElement !== null);
