import { aSign } from '../test/support/records';
import { button, drawnSign, expect, field, test } from './support/app';
import { seedLibrary, storedRecords } from './support/library';

const DESIGN = { background: '#0b1f4b', fontFamily: 'Lora' };

test.beforeEach(async ({ page }) => {
  const previousGuest = aSign('ben', {
    ...DESIGN,
    nameText: 'Ben Okoro',
    titleLang: 'en',
    titleText: 'Dr.',
    detailText: 'Acme',
    tags: ['VIP'],
  });
  await seedLibrary(page, {
    signs: [aSign('ana', { nameText: 'Ana Silva' }), previousGuest],
  });
  await page.goto('/');
  await button(page, 'Display Ben Okoro').tap();
  await expect(page.getByTestId('stage')).toBeVisible();
  await page.keyboard.press('Escape');
  await field(page, 'Next guest').tap();
  await page.keyboard.type('Cho Min');
});

async function submitAndExpectStored(page, expectedFields) {
  await page.keyboard.press('Enter');
  await expect
    .poll(() => storedRecords(page, 'signs'))
    .toContainEqual(
      expect.objectContaining({ nameText: 'Cho Min', ...expectedFields }),
    );
}

test('typing shows a live preview', async ({ page }) => {
  await expect(drawnSign(page, 'Cho Min')).toBeVisible();
});

test('Enter opens Display', async ({ page }) => {
  await page.keyboard.press('Enter');
  await expect(drawnSign(page.getByTestId('stage'), 'Cho Min')).toBeVisible();
});

test('the new sign has the design of the last-shown sign', async ({ page }) => {
  await submitAndExpectStored(page, DESIGN);
});

test('the new sign has no field of the previous guest', async ({ page }) => {
  await submitAndExpectStored(page, {
    titleText: '',
    detailText: '',
    tags: [],
  });
});

test('a title chip sets the title', async ({ page }) => {
  await button(page, 'Ms.').tap();
  await submitAndExpectStored(page, { titleLang: 'en', titleText: 'Ms.' });
});

test('tapping the preview selects another design', async ({ page }) => {
  await button(page, 'Change design').tap();
  await button(page, 'Name only').tap();
  await field(page, 'Next guest').tap();
  await submitAndExpectStored(page, {
    background: '#000000',
    fontFamily: 'Inter',
  });
});

test('the title resets when the field is left empty', async ({ page }) => {
  await button(page, 'Mrs.').tap();
  await field(page, 'Next guest').fill('');
  await field(page, 'Search').tap();
  await expect(button(page, 'Mrs.')).toBeHidden();
  await field(page, 'Next guest').fill('Cho Min');
  await submitAndExpectStored(page, { titleText: '' });
});
