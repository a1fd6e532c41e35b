import { aDeck, aLogo, aSign } from '../test/support/records';
import { button, drawnSign, expect, field, test } from './support/app';
import { expectAccessible } from './support/axe';
import { seedLibrary, storedPaths, storedRecords } from './support/library';
import { downloadFrom, openExport, pagesOf, pixelsOf } from './support/pages';

const signsFor = names =>
  names.map((nameText, index) => aSign(`sign-${index}`, { nameText }));
const guests = count =>
  signsFor(Array.from({ length: count }, (_, index) => `Guest ${index + 1}`));
const PANEL = signsFor(['Ana Silva', 'Ben Okoro', 'Cho Min']);

async function openDeck(page, signs, title = 'Panel 9:30') {
  const deck = aDeck(
    'deck',
    signs.map(sign => sign.id),
    { title },
  );
  await seedLibrary(page, { signs, decks: [deck] });
  await openExport(page, deck);
}

const saveInk = page => page.getByRole('switch', { name: 'Save ink' });

test('a deck becomes tent cards, and the choices are remembered', async ({
  page,
}) => {
  await openDeck(page, PANEL);
  await expect(saveInk(page)).not.toBeChecked();
  await button(page, 'Letter').tap();
  await button(page, 'Tent card').tap();
  await expect(saveInk(page)).toBeChecked();

  const { name, bytes } = await downloadFrom(page, 'Save PDF');
  expect(name).toBe('Panel 9 30.pdf');
  expect(await pagesOf(bytes)).toMatchObject([
    { size: [792, 612], text: expect.stringMatching(/^(Ana Silva ?){2}$/) },
    { text: expect.stringContaining('Ben Okoro') },
    { text: expect.stringContaining('Cho Min') },
  ]);
  await expectAccessible(page);

  await page.reload();
  await expect(button(page, 'Tent card')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
  await expect(button(page, 'Letter')).toHaveAttribute('aria-pressed', 'true');
  await button(page, 'Open saved PDF').tap();
  await expect(page).toHaveURL(/\/pdf\?exportId=/);
});

test('two signs are picked from 2,000 for a reprint', async ({ page }) => {
  await openDeck(page, guests(2000));
  await button(page, 'Pick signs').tap();
  for (const name of ['Guest 1999', 'Guest 1234']) {
    await field(page, 'Search').fill(name);
    await page.getByRole('checkbox', { name }).tap();
  }
  await button(page, 'Use 2 signs').tap();
  await expect(drawnSign(page, 'Guest 1234')).toBeVisible();

  const pages = await pagesOf((await downloadFrom(page, 'Save PDF')).bytes);
  expect(pages.map(({ text }) => text)).toEqual(['Guest 1234', 'Guest 1999']);
});

test('a cancelled export leaves nothing, and the next one works', async ({
  page,
}) => {
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route(/Hebrew.*\.ttf/, route => held.then(() => route.continue()));
  await openDeck(page, signsFor(['Ana Silva', 'דוד כהן']));
  await button(page, 'Print').tap();
  await button(page, 'Print 2 pages').tap();
  await expect(
    page.getByRole('progressbar', { name: 'Exporting' }),
  ).toBeVisible();
  await button(page, 'Cancel').tap();
  release();

  await button(page, 'PDF').tap();
  await downloadFrom(page, 'Save PDF');
  expect(await storedRecords(page, 'exports')).toMatchObject([{ kind: 'pdf' }]);
  expect(await storedPaths(page)).toHaveLength(1);
});

test('a picture is 1920×1080, or upright for an upright sign', async ({
  page,
}) => {
  const upright = aSign('upright', {
    nameText: 'Kim',
    orientation: 'portrait',
  });
  await seedLibrary(page, { signs: [PANEL[0], upright] });
  for (const [sign, size] of [
    [PANEL[0], { width: 1920, height: 1080 }],
    [upright, { width: 1080, height: 1920 }],
  ]) {
    await openExport(page, sign);
    await button(page, 'PNG picture').tap();
    const { name, bytes } = await downloadFrom(page, 'Save PNG');
    const { width, height } = await pixelsOf(bytes);
    expect({ name, width, height }).toEqual({
      name: `${sign.title}.png`,
      ...size,
    });
  }
});

test('Print hands the PDF to the browser’s print dialog', async ({ page }) => {
  await openDeck(page, PANEL);
  await page.evaluate(() => {
    const catchPrint = ({ target }) => {
      if (!target.contentWindow) return;
      target.contentWindow.print = async () => {
        window.printed = [...(await (await fetch(target.src)).bytes())];
      };
    };
    document.addEventListener('load', catchPrint, { capture: true });
  });
  await button(page, 'Print').tap();
  await expect(saveInk(page)).toBeChecked();
  await button(page, 'Print 3 pages').tap();

  const printed = await page.waitForFunction(() => window.printed);
  const pages = await pagesOf(await printed.jsonValue());
  expect(pages.map(({ size }) => size)).toEqual(Array(3).fill([842, 595]));
});

test('Print downloads the PDF in a browser with no viewer', async ({
  page,
}) => {
  await openDeck(page, PANEL);
  await page.evaluate(() =>
    Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false }),
  );
  await button(page, 'Print').tap();
  const { bytes } = await downloadFrom(page, 'Print 3 pages');
  expect(await pagesOf(bytes)).toHaveLength(3);
});

test('a character that no font has is named before the export', async ({
  page,
}) => {
  await openDeck(page, signsFor(['Ana Silva', 'Ben ᚠ']));
  await expect(page.getByText('No font has ᚠ')).toBeVisible();
});

test('an empty deck leads back to its editor', async ({ page }) => {
  await openDeck(page, []);
  await expect(button(page, 'Save PDF')).toBeHidden();
  await button(page, 'Open deck').tap();
  await expect(page.getByText('Add signs to play.')).toBeVisible();
});

test('a failed export says why, and leaves no file', async ({ page }) => {
  const sign = aSign('sign', { templateId: 'logo', logoIds: ['lost'] });
  await seedLibrary(page, { signs: [sign], logos: [aLogo('lost')] });
  await openExport(page, sign);
  await button(page, 'Save PDF').tap();
  await expect(page.getByRole('alert')).toContainText(
    "The logo “Ring” can't be read.",
  );
  expect(await storedPaths(page)).toEqual([]);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the paper starts as Letter, and the keyboard saves it', async ({
    page,
  }) => {
    await openDeck(page, PANEL);
    await expect(button(page, 'Letter')).toHaveAttribute(
      'aria-pressed',
      'true',
    );
    await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Save PDF').press('Enter'),
    ]);
    await expect(button(page, 'Save PDF')).toBeFocused();
  });
});
