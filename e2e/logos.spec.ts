import { PNG } from 'pngjs';
import { fixtureBytes } from '../test/support/fixtures';
import { aLogo, aSign } from '../test/support/records';
import { button, drawnSign, expect, field, tab, test } from './support/app';
import { expectAccessible } from './support/axe';
import { seedLibrary, storedPaths, storedRecords } from './support/library';
import {
  dropFiles,
  importFile,
  loadedLogo,
  logoCase,
  shownPixels,
} from './support/logos';
import { touchScreen } from './support/touch';

const RING_RED = [225, 29, 72, 255];
const NAVY = [0, 0, 128, 255];

function blackLogo() {
  const png = PNG.sync.read(
    Buffer.from(fixtureBytes('logos/ring-transparent.png')),
  );
  png.data = png.data.map((value, at) => (at % 4 === 3 ? value : 0));
  return PNG.sync.write(png);
}

const FILES = {
  'logos/white.png': fixtureBytes('logos/white-on-transparent.png'),
  'logos/black.png': blackLogo(),
};
const LOGOS = [
  aLogo('white', { name: 'Weiß Hôtel', width: 600, height: 200 }),
  aLogo('black', { name: 'Black cabs', folder: 'Cars' }),
];

async function open(page, address, records) {
  await seedLibrary(page, { logos: LOGOS, ...records }, FILES);
  await page.goto(address);
}

const openEditor = (page, fields) =>
  open(page, '/signs/ana', {
    signs: [
      aSign('ana', { templateId: 'nameLogo', nameText: 'Ana', ...fields }),
    ],
  });

const press = async (page, ...names) => {
  for (const name of names) await button(page, name).last().tap();
};

const storedLogoIds = async page =>
  (await storedRecords(page, 'signs'))[0].logoIds;

/** How far apart the darkest and the lightest pixel are, out of 255. */
function spread({ data }) {
  const levels = new Set(data.filter((_, at) => at % 4 === 1));
  return Math.max(...levels) - Math.min(...levels);
}

test('Acceptance 5: Logo import', async ({ page }) => {
  await page.goto('/');
  await tab(page, 'Logos').tap();
  await expect(page.getByText('No logos yet')).toBeVisible();
  await importFile(page, logoCase('ring-transparent.png'));
  await press(page, 'More for ring-transparent', 'Rename');
  await field(page, 'Logo name').fill('Acme');
  await press(page, 'Save');

  await tab(page, 'Gallery').tap();
  await press(page, 'Create sign', 'Name with logo');
  await field(page, 'Name').fill('Ana Silva');
  await press(page, 'Choose logo', 'Acme');
  const shown = await shownPixels(drawnSign(page, 'Ana Silva'));
  expect(shown.at(0.08, 0.5)).toEqual(RING_RED);

  await page.goto('/logos');
  await loadedLogo(button(page, 'Acme'));
});

test('a logo dropped on the picker is imported once and picked, and the sign shows through it', async ({
  page,
}) => {
  await openEditor(page, { background: '#000080' });
  await press(page, 'Choose logo');
  await expect(button(page, 'Import')).toBeVisible();
  await dropFiles(page, [logoCase('ring-transparent.png')]);
  const shown = await shownPixels(drawnSign(page, 'Ana'));
  expect([shown.at(0.08, 0.5), shown.at(0.5, 0.5)]).toEqual([RING_RED, NAVY]);
  expect(await storedRecords(page, 'logos')).toHaveLength(LOGOS.length + 1);
});

test('dropped files join the open folder, and a bad one among them is named', async ({
  page,
}) => {
  await open(page, '/logos');
  await press(page, 'Cars');
  await dropFiles(
    page,
    ['f.webp', 'not-an-image.png', 'badge.svg'].map(logoCase),
  );
  await loadedLogo(button(page, 'f'));
  await loadedLogo(button(page, 'badge'));
  await expect(page.getByRole('alert')).toContainText('not-an-image.png');
  expect(await storedPaths(page)).toHaveLength(LOGOS.length + 2);
});

test('two slots are filled, changed and emptied', async ({ page }) => {
  await openEditor(page, { templateId: 'twoLogos' });
  await press(page, 'Choose logo', 'Black cabs', 'Choose logo', 'Black cabs');
  await button(page, 'Change logo: Black cabs').first().tap();
  await press(page, 'Weiß Hôtel');
  await expect.poll(() => storedLogoIds(page)).toEqual(['white', 'black']);
  await press(page, 'Remove logo: Weiß Hôtel');
  await expect.poll(() => storedLogoIds(page)).toEqual(['black']);
});

test('one tap gives a black logo on black a light plate', async ({ page }) => {
  await openEditor(page, { logoIds: ['black'] });
  const preview = drawnSign(page, 'Ana');
  expect(spread(await shownPixels(preview))).toBe(0);
  await page.getByRole('switch', { name: 'Light plate' }).tap();
  expect(spread(await shownPixels(preview))).toBeGreaterThan(230);
});

test('a long press opens the menu, which shares the logo as a sign file', async ({
  page,
}) => {
  await open(page, '/logos');
  const downloading = page.waitForEvent('download');
  const { x, y } = await button(page, 'Black cabs').boundingBox();
  const touch = await touchScreen(page);
  await touch.down([x + 50, y + 50]);
  await expect(page.getByRole('dialog')).toBeVisible();
  await touch.up();
  await press(page, 'Share');
  expect((await downloading).suggestedFilename()).toBe('Black cabs.gbns');
});

for (const theme of ['dark', 'light']) {
  test(`white and black logos show, and axe finds nothing, in the ${theme} theme`, async ({
    page,
  }) => {
    await open(page, '/logos', { settings: [{ id: 'app', theme }] });
    for (const { name } of LOGOS) {
      expect(spread(await shownPixels(button(page, name)))).toBeGreaterThan(
        100,
      );
    }
    for (const name of ['Cars', 'Import', 'Link']) {
      await press(page, name);
      await expectAccessible(page);
    }
  });
}
