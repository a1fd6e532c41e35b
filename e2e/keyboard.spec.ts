import { button, drawnSign, expect, field, tab, test } from './support/app';
import { logoCase } from './support/logos';

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

/** Presses Tab until `locator` has focus. */
const tabTo = (page, locator) =>
  expect(async () => {
    await page.keyboard.press('Tab');
    await expect(locator).toBeFocused({ timeout: 100 });
  }).toPass({ intervals: [0] });

async function activateButtons(page, ...labels) {
  for (const label of labels) {
    await tabTo(page, button(page, label).last());
    await page.keyboard.press('Enter');
  }
}

test.beforeEach(({ page }) => page.goto('/'));

test('a name is displayed by keyboard alone', async ({ page }) => {
  await activateButtons(page, 'Create sign', 'Name only');
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type('Ana Silva\n');
  await expect(drawnSign(page.getByTestId('stage'), 'Ana Silva')).toBeVisible();
});

test('a logo is put on a sign by keyboard alone', async ({ page }) => {
  page.on('filechooser', chooser => chooser.setFiles(logoCase('f.webp')));
  await activateButtons(page, 'Create sign', 'Logo only', 'Choose logo');
  await activateButtons(page, 'Import', 'Files');
  await expect(drawnSign(page, 'f').locator('img')).toBeVisible();
});

test('a guest list is exported by keyboard alone', async ({ page }) => {
  await activateButtons(page, 'New', 'New deck', 'Add names');
  await tabTo(page, field(page, 'Names'));
  await page.keyboard.type('Ana Silva\nBen Okoro');
  const download = page.waitForEvent('download');
  await activateButtons(page, 'Add 2 signs', 'Export', 'Save PDF');
  expect((await download).suggestedFilename()).toBe('Untitled deck.pdf');
});

test('an inactive tab takes no keyboard focus', async ({ page }) => {
  await tab(page, 'Settings').press('Enter');
  await expect(page.getByText('Default title language')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(page, 'None')).toBeFocused();
});
