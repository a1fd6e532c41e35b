import { fixtureBytes } from '../test/support/fixtures';
import { button, expect, field, test } from './support/app';
import { storedPaths, storedRecords } from './support/library';
import { importFile, logoCase, storedPixels } from './support/logos';

const ring = fixtureBytes('logos/ring-transparent.png');

const fileOf = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

const svg = (attributes, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`;

const copyRing = page =>
  page.evaluate(
    bytes => {
      const blob = new Blob([new Uint8Array(bytes)], { type: 'image/png' });
      return navigator.clipboard.write([
        new ClipboardItem({ 'image/png': blob }),
      ]);
    },
    [...ring],
  );

test.beforeEach(({ page }) => page.goto('/logos'));

test('every F is stored upright, at 200×400', async ({ page }) => {
  const pictures = [];
  for (const name of [
    'f-palette-interlaced.png',
    'f-exif-rotated.jpg',
    'f.webp',
  ]) {
    await importFile(page, logoCase(name), 'Photos');
    const png = await storedPixels(button(page, name.split('.')[0]));
    expect(png).toMatchObject({ width: 200, height: 400 });
    const isInk = (x, y) => png.at(x, y)[3] > 127 && png.at(x, y)[1] < 128;
    pictures.push(
      [0.1, 0.3, 0.9].map(y =>
        [0.2, 0.8].map(x => (isInk(x, y) ? '#' : '.')).join(''),
      ),
    );
  }
  expect(pictures).toEqual(Array(3).fill(['##', '#.', '#.']));
  expect(await storedRecords(page, 'logos')).toMatchObject(
    Array(3).fill({ width: 200, height: 400, source: 'photos' }),
  );
});

test('transparency is kept, whatever the file is called', async ({ page }) => {
  await importFile(page, fileOf('Ring.jpg', ring));
  const png = await storedPixels(button(page, 'Ring'));
  expect([0.5, 0.08, 0].map(x => png.at(x, 0.5)[3])).toEqual([0, 255, 0]);
});

test('GIF, BMP and AVIF import, and HEIC, which Chromium lacks, gets advice', async ({
  page,
}) => {
  const fileOfType = type => fileOf(type, fixtureBytes(`images/96x64.${type}`));
  for (const type of ['gif', 'bmp', 'avif']) {
    await importFile(page, fileOfType(type));
    expect(await storedPixels(button(page, type))).toMatchObject({
      width: 96,
      height: 64,
    });
  }
  await importFile(page, fileOfType('heic'));
  await expect(page.getByRole('alert')).toContainText('as PNG or JPEG');
});

test('a large image is stored at 1,600 px', async ({ page }) => {
  const jpeg = await page.evaluate(() => {
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: 1000, height: 4000 });
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  await importFile(page, fileOf('Tall.jpg', Buffer.from(jpeg, 'base64')));
  expect(await storedPixels(button(page, 'Tall'))).toMatchObject({
    width: 400,
    height: 1600,
  });
});

test('an SVG is drawn sharp at full size, however it states its size', async ({
  page,
}) => {
  await importFile(page, logoCase('badge.svg'));
  const badge = await storedPixels(button(page, 'badge'));
  expect(badge).toMatchObject({ width: 1600, height: 533 });
  expect(badge.at(0.5, 0.5)).toEqual([5, 150, 105, 255]);
  expect(badge.at(0, 0)[3]).toBe(0);

  const sizes = {
    box: 'viewBox="0 0 1000 35"',
    percent: 'width="100%" height="100%" viewBox="0 0 1000 35"',
    pixels: 'width="200" height="7"',
  };
  for (const [name, size] of Object.entries(sizes)) {
    const drawing = svg(size, '<rect width="50%" height="100%"/>');
    await importFile(
      page,
      fileOf(name, `\ufeff\n<?xml version="1.0"?>${drawing}`),
    );
    const png = await storedPixels(button(page, name));
    expect(png).toMatchObject({ width: 1600, height: 56 });
    const edge = [799.5, 800.5].map(x => png.at(x / 1600, 0.5)[3]);
    expect(edge).toEqual([255, 0]);
  }
});

test('a file that is no image, or a damaged one, is refused', async ({
  page,
}) => {
  const jpeg = fixtureBytes('logos/f-exif-rotated.jpg');
  const cases = [
    [logoCase('not-an-image.png'), "That file isn't an image"],
    [fileOf('cut.png', ring.subarray(0, 9000)), 'That image is damaged.'],
    [fileOf('cut.jpg', jpeg.subarray(0, 3000)), 'That image is damaged.'],
    [fileOf('cut.svg', svg('', '<rect')), 'That image is damaged.'],
  ];
  for (const [file, message] of cases) {
    await importFile(page, file);
    await expect(page.getByRole('alert')).toContainText(message);
    await button(page, 'Dismiss').click();
  }
  expect(await storedRecords(page, 'logos')).toEqual([]);
  expect(await storedPaths(page)).toEqual([]);
});

test('Clipboard is disabled until an image is copied, and pasting imports too', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => navigator.clipboard.writeText('Logo'));
  await button(page, 'Import').click();
  await expect(button(page, 'Clipboard')).toBeDisabled();

  await copyRing(page);
  await page.evaluate(() => dispatchEvent(new Event('focus')));
  await button(page, 'Clipboard').click();
  await expect(button(page, 'Logo')).toBeVisible();

  await field(page, 'Search').press('ControlOrMeta+V');
  const pasted = await storedPixels(button(page, 'Logo (2)'));
  expect(pasted.at(0.5, 0.5)[3]).toBe(0);
  expect(await storedRecords(page, 'logos')).toMatchObject(
    Array(2).fill({ source: 'clipboard' }),
  );
});

test('a browser that keeps the clipboard to itself gets advice', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await button(page, 'Import').click();
  await button(page, 'Clipboard').click();
  await expect(page.getByRole('alert')).toContainText('paste with Ctrl+V');
});
