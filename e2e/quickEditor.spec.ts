import { aSign } from '../test/support/records';
import { button, drawnSign, expect, field, tab, test } from './support/app';
import { seedLibrary, storedRecords } from './support/library';
import { measureInk } from './support/measureInk';

async function createNameSign(page) {
  await page.goto('/');
  await button(page, 'Create sign').tap();
  await button(page, 'Name only').tap();
  await expect(field(page, 'Name')).toBeFocused();
}

const expectStoredSigns = (page, expectedSigns) =>
  expect.poll(() => storedRecords(page, 'signs')).toMatchObject(expectedSigns);

test('Acceptance 2: Auto-fit', async ({ page }) => {
  const name = 'Maximiliana Wolfeschlegel von Hohenzoler';
  const { width, height } = page.viewportSize();
  const margin = 0.04 * width;
  expect(name).toHaveLength(40);
  await seedLibrary(page, { settings: [{ id: 'app', exitHintsShown: 3 }] });
  await createNameSign(page);
  await page.keyboard.type(`${name}\n`);

  const sign = drawnSign(page.getByTestId('stage'), name);
  const { lines, left, right } = measureInk(await sign.screenshot());
  expect(lines.length).toBeLessThanOrEqual(3);
  expect(Math.abs(left - margin)).toBeLessThan(3);
  expect(Math.abs(width - right - margin)).toBeLessThan(3);
  expect(lines[0].top).toBeGreaterThan(margin);
  expect(lines.at(-1).bottom).toBeLessThan(height - margin);
});

test('Acceptance 3: Japanese title', async ({ page }) => {
  await createNameSign(page);
  await button(page, 'Japanese').tap();
  await field(page, 'Name').fill('山田');
  await expect(drawnSign(page, '山田様')).toBeVisible();
});

test('Acceptance 4: No autocorrect', async ({ page }) => {
  await createNameSign(page);
  await page.keyboard.type('Siobhan mcAteer ');
  const nameField = field(page, 'Name');
  await expect(nameField).toHaveAttribute('autocorrect', 'off');
  await expect(nameField).toHaveAttribute('autocapitalize', 'none');
  await expect(nameField).toHaveAttribute('autocomplete', 'off');
  await expect(nameField).toHaveAttribute('spellcheck', 'false');
  await expect(nameField).toHaveValue('Siobhan mcAteer ');
  await expectStoredSigns(page, [{ nameText: 'Siobhan mcAteer ' }]);
});

test('autosave during IME composition keeps the converted text', async ({
  page,
  context,
}) => {
  await createNameSign(page);
  const session = await context.newCDPSession(page);
  for (const text of ['や', 'やま', 'やまだ']) {
    const caret = { selectionStart: text.length, selectionEnd: text.length };
    await session.send('Input.imeSetComposition', { text, ...caret });
  }
  await expectStoredSigns(page, [{ nameText: 'やまだ' }]);
  await session.send('Input.insertText', { text: '山田' });
  await expect(field(page, 'Name')).toHaveValue('山田');
  await expectStoredSigns(page, [{ nameText: '山田' }]);
});

test('Custom starts from the selected title', async ({ page }) => {
  await createNameSign(page);
  await button(page, 'German').tap();
  await page.getByRole('combobox', { name: 'Title' }).selectOption('Frau Dr.');
  await button(page, 'Custom').tap();
  await expect(field(page, 'Title')).toHaveValue('Frau Dr.');
});

test('a custom title can follow the name', async ({ page }) => {
  await createNameSign(page);
  await page.keyboard.type('Voß');
  await button(page, 'Custom').tap();
  await field(page, 'Title').fill('und Team');
  await button(page, 'After the name').tap();
  await expect(drawnSign(page, 'Voß und Team')).toBeVisible();
});

test('every form control saves its field', async ({ page }) => {
  await createNameSign(page);
  await page.keyboard.type('Leutheusser-Schnarrenberger');
  await page.getByRole('switch', { name: 'Break at hyphen' }).tap();
  await field(page, 'Second line').fill('LH 401');
  await page.getByRole('combobox', { name: 'Font' }).selectOption('Lora');
  await button(page, 'Black on white').tap();
  await button(page, 'Portrait').tap();
  await button(page, 'Back').tap();
  await expectStoredSigns(page, [
    {
      breakAtHyphen: true,
      detailText: 'LH 401',
      fontFamily: 'Lora',
      background: '#ffffff',
      orientation: 'portrait',
    },
  ]);
});

test('the name accepts 500 characters and rejects the 501st', async ({
  page,
}) => {
  await createNameSign(page);
  const longestName = 'Ana Silva '.repeat(50);
  await field(page, 'Name').fill(longestName);
  await page.keyboard.type('x');
  await expect(page.getByRole('alert')).toContainText('500 characters');
  await expect(field(page, 'Name')).toHaveValue(longestName);
  await expectStoredSigns(page, [{ nameText: longestName }]);
});

test('browser Back deletes an unedited sign', async ({ page }) => {
  await createNameSign(page);
  await expectStoredSigns(page, [{ nameText: '' }]);
  await page.goBack();
  await expect(page.getByText('No signs yet')).toBeVisible();
  await expectStoredSigns(page, []);
});

test('a new sign uses the default title language', async ({ page }) => {
  await page.goto('/');
  await tab(page, 'Settings').tap();
  await button(page, 'Japanese').tap();
  await createNameSign(page);
  await field(page, 'Name').fill('佐藤');
  await expect(drawnSign(page, '佐藤様')).toBeVisible();
});

test('the URL of a deleted sign leads back to the gallery', async ({
  page,
}) => {
  await seedLibrary(page, { signs: [aSign('ana', { nameText: 'Ana' })] });
  await page.goto('/signs/deleted');
  await expect(page.getByText("This sign isn't here")).toBeVisible();
  await button(page, 'Back').tap();
  await expect(button(page, 'Ana')).toBeVisible();
});
