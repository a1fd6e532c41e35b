import { button, expect, test } from './support/app';
import { storedRecords } from './support/library';

test.beforeEach(({ page }) => page.goto('/settings'));

for (const [role, name, expectedSettings] of [
  ['button', 'German', { defaultTitleLang: 'de' }],
  ['switch', 'Keep awake', { keepAwake: false }],
  ['switch', 'Full brightness', { fullBrightness: false }],
  ['button', 'Effect volume: less', { volume: 0.7 }],
  ['switch', 'Strobe warning acknowledged', { strobeAcknowledged: true }],
]) {
  test(`${name} saves its setting`, async ({ page }) => {
    await page.getByRole(role, { name }).tap();
    await expect
      .poll(() => storedRecords(page, 'settings'))
      .toMatchObject([expectedSettings]);
  });
}

test('the System theme follows the device', async ({ page }) => {
  const heading = page.getByRole('heading', { name: 'Settings' });
  await button(page, 'System').tap();
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(heading).toHaveCSS('color', 'rgb(17, 24, 39)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(heading).toHaveCSS('color', 'rgb(240, 240, 245)');
});
