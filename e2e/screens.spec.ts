import { test } from './support/app';
import { expectAccessible } from './support/axe';
import { openScreen, SCREENS, seedScreens } from './support/screens';

for (const [theme, viewport] of [
  ['dark', { width: 320, height: 568 }],
  ['light', { width: 1280, height: 800 }],
]) {
  test.describe(`${theme} theme at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    for (const [name, screen] of Object.entries(SCREENS)) {
      test(`${name} has no serious axe violation`, async ({ page }) => {
        await seedScreens(page, theme);
        await openScreen(page, screen);
        await expectAccessible(page);
      });
    }
  });
}
