import { fixtureBytes, fixturePath } from '../test/support/fixtures';
import { aLogo, aSign } from '../test/support/records';
import { withoutIds } from '../test/support/signFiles';
import { button, drawnSign, expect, tab, test } from './support/app';
import { expectAccessible } from './support/axe';
import { seedLibrary, storedPaths, storedRecords } from './support/library';
import { dropFiles, loadedLogo, shownPixels } from './support/logos';
import { openFile } from './support/openFile';
import { downloadFrom } from './support/pages';

const signFile = name => fixtureBytes(`sign-files/${name}`);

async function importFile(page, bytes) {
  await openFile(page, bytes);
  await button(page, 'Import').click();
  await expect(page.getByText(/^Imported /)).toBeVisible();
  await expect(page).not.toHaveURL(/import$/);
}

async function storedLibrary(page) {
  const nameOf = record => record.title ?? record.name;
  const [signs, decks, logos, folders] = await Promise.all(
    ['signs', 'decks', 'logos', 'logoFolders'].map(async kind =>
      (await storedRecords(page, kind)).sort((a, b) =>
        nameOf(a).localeCompare(nameOf(b)),
      ),
    ),
  );
  const paths = await storedPaths(page);
  return {
    ...withoutIds({ signs, decks, logos }, path => paths.includes(path)),
    folders: folders.map(nameOf),
  };
}

test('Acceptance 9: Sign file round trip', async ({ page }) => {
  const sign = aSign('ana', {
    templateId: 'nameLogo',
    nameText: 'Ana Silva',
    logoIds: ['ring'],
    background: '#0b1f4b',
  });
  await seedLibrary(
    page,
    { signs: [sign], logos: [aLogo('ring')] },
    { 'logos/ring.png': fixtureBytes('logos/ring-transparent.png') },
  );
  const openMenu = name =>
    page.getByRole('button', { name: new RegExp(`^More.* ${name}$`) }).click();
  async function remove(name) {
    await openMenu(name);
    await button(page, 'Delete').click();
    await button(page, 'Delete').click();
  }

  await page.goto('/');
  await openMenu('Ana Silva');
  const { name, bytes } = await downloadFrom(page, 'Share');
  expect(name).toBe('Ana Silva.gbns');

  await remove('Ana Silva');
  await tab(page, 'Logos').click();
  await remove('Ring');
  await expect.poll(() => storedPaths(page)).toEqual([]);
  await tab(page, 'Gallery').click();
  await expect(page.getByText('No signs yet')).toBeVisible();

  await importFile(page, bytes);
  await page.reload();
  await button(page, 'Ana Silva').click();
  const logo = await shownPixels(drawnSign(page, 'Ana Silva'));
  expect(logo.at(0.5, 0.5)).toEqual([0x0b, 0x1f, 0x4b, 255]);
  expect(await storedRecords(page, 'logos')).toMatchObject([{ name: 'Ring' }]);
});

test('a back-up restores into an empty app with nothing missing', async ({
  page,
  browser,
}) => {
  await page.goto('/');
  await importFile(page, signFile('version-1.gbns'));
  await button(page, 'Dismiss').click();
  await tab(page, 'Settings').click();
  const { bytes } = await downloadFrom(page, 'Back up signs and logos');

  const newDevice = await browser.newPage();
  await newDevice.goto('/');
  await importFile(newDevice, bytes);
  const restored = await storedLibrary(newDevice);
  await newDevice.close();
  expect(restored).toEqual(await storedLibrary(page));
  expect(Object.values(restored).map(list => list.length)).toEqual([
    5, 1, 3, 2,
  ]);
});

test('a dropped file is previewed, and saved only on Import', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('No signs yet')).toBeVisible();
  await dropFiles(page, [fixturePath('sign-files/deck-of-three.gbns')]);

  await expect(page.getByText('1 deck, 3 signs, 1 logo')).toBeVisible();
  await expect(drawnSign(page, 'Dr. Ben Okoro')).toBeVisible();
  await expect(drawnSign(page, '山田様').locator('path')).toHaveAttribute(
    'fill',
    '#ffffff',
  );
  await loadedLogo(drawnSign(page, 'Ana Silva').last());
  await expectAccessible(page);
  expect(await storedPaths(page)).toEqual([]);
  expect(await storedRecords(page, 'signs')).toEqual([]);

  await button(page, 'Import').click();
  await expect(button(page, 'Morning panel')).toBeVisible();
  await dropFiles(page, [
    fixturePath('sign-files/renamed-by-messenger.gbns.bin'),
  ]);
  await button(page, 'Import').click();
  await expect(button(page, 'Ana Silva (2)')).toBeVisible();
});

test('a dropped image becomes one logo, on any screen', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No signs yet')).toBeVisible();
  await dropFiles(page, [fixturePath('logos/f.webp')]);
  await expect(page.getByText('Added “f” to Logos')).toBeVisible();
  await tab(page, 'Logos').click();
  await expect(button(page, 'f')).toBeVisible();
  await dropFiles(page, [fixturePath('logos/badge.svg')]);
  await expect(button(page, 'badge')).toBeVisible();
  expect(await storedPaths(page)).toHaveLength(2);
});

test('a refused file says why, and saves nothing', async ({ page }) => {
  await page.goto('/');
  for (const [name, message] of [
    ['cut-short.gbns', "File can't be read."],
    ['newer-version.gbns', 'Made by a newer version.'],
    ['missing-logo.gbns', "File can't be read."],
  ]) {
    await openFile(page, signFile(name));
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  await button(page, 'Back').click();
  await expect(page.getByText('No signs yet')).toBeVisible();
  expect(await storedPaths(page)).toEqual([]);
});
