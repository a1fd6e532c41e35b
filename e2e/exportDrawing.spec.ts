import { fullName } from '../src/sign/titles';
import { newLayer } from '../src/sign/newLayer';
import { fixtureBytes, nameCases } from '../test/support/fixtures';
import { aDeck, aLogo, aSign } from '../test/support/records';
import { button, drawnSign, expect, test } from './support/app';
import { seedLibrary, storedRecords } from './support/library';
import { importFile, logoCase } from './support/logos';
import {
  differenceOf,
  downloadFrom,
  openExport,
  pagesOf,
  pixelsOf,
} from './support/pages';

// Wide enough to preview an A4 page at one pixel to the point.
test.use({ viewport: { width: 1336, height: 800 } });
test.slow();

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
// Less than the dot of an i.
const FEW = 30;
const NAVY = [11, 31, 75];
const WHITE = [255, 255, 255];

async function previewOf(page, label) {
  const preview = drawnSign(page, label);
  await expect(preview).toBeVisible();
  return preview.locator('..');
}

/** The page in the preview, without its border. */
async function screenshotOf(page, sign) {
  const paper = await previewOf(page, fullName(sign));
  if (sign.logoIds.length > 0) {
    await expect(paper.locator('img').last()).toBeVisible();
    await paper
      .locator('img')
      .evaluateAll(images => Promise.all(images.map(image => image.decode())));
  }
  const { x, y, width, height } = await paper.boundingBox();
  const [left, top] = [Math.round(x + 1), Math.round(y + 1)];
  return page.screenshot({
    clip: {
      x: left,
      y: top,
      width: Math.round(width - 2),
      height: Math.round(height - 2),
    },
  });
}

const deckOf = signs =>
  aDeck(
    'deck',
    signs.map(sign => sign.id),
  );

async function expectPdfLikeScreen(page, signs) {
  const pages = await pagesOf((await downloadFrom(page, 'Save PDF')).bytes);
  expect(pages).toHaveLength(signs.length);
  for (const [index, sign] of signs.entries()) {
    if (index > 0) await button(page, 'Next page').click();
    const drawn = await pages[index].draw();
    const shown = await screenshotOf(page, sign);
    expect(await differenceOf(shown, drawn), sign.title).toBeLessThan(FEW);
  }
  return pages;
}

async function expectPngsLikeScreen(page, signs) {
  const pictures = [];
  for (const sign of signs) {
    await openExport(page, sign);
    const shown = await screenshotOf(page, sign);
    const { bytes } = await downloadFrom(page, 'Save PNG');
    expect(await differenceOf(shown, bytes), sign.title).toBeLessThan(FEW);
    pictures.push(bytes);
  }
  return pictures;
}

const choosing = exportChoices => [{ id: 'app', exportChoices }];
const names = nameCases().map((fields, row) => aSign(`row-${row}`, fields));

test('every name is in the PDF as on the screen, and can be searched', async ({
  page,
}) => {
  await seedLibrary(page, { signs: names, decks: [deckOf(names)] });
  await openExport(page, deckOf(names));
  const pages = await expectPdfLikeScreen(page, names);

  const squeezed = text => text.replace(/\s/g, '').replace('‑', '-');
  for (const [row, name] of names.map(fullName).entries()) {
    if (RIGHT_TO_LEFT.test(name)) continue;
    expect(squeezed(pages[row].text)).toBe(squeezed(name));
  }
  expect(pages[0].text).toBe('Mr. John Smith');

  const lastShown = await screenshotOf(page, names.at(-1));
  expect(await differenceOf(lastShown, await pages[0].draw())).toBeGreaterThan(
    1000,
  );
});

test('every name is in the PNG as on the screen', async ({ page }) => {
  await seedLibrary(page, {
    signs: names,
    settings: choosing({ format: 'png' }),
  });
  await expectPngsLikeScreen(page, names);
});

test('each kind of logo is in the PDF and the PNG as on the screen', async ({
  page,
}) => {
  const files = [
    'ring-transparent.png',
    'white-on-transparent.png',
    'f-exif-rotated.jpg',
    'f-palette-interlaced.png',
    'f.webp',
    'badge.svg',
  ];
  await page.goto('/logos');
  for (const [index, file] of files.entries()) {
    await importFile(page, logoCase(file));
    await expect
      .poll(() => storedRecords(page, 'logos'))
      .toHaveLength(index + 1);
  }
  const imported = await storedRecords(page, 'logos');
  imported.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  // A sign file may bring a PNG that no import has redrawn.
  const foreign = aLogo('foreign', { width: 200, height: 400 });
  const signs = [...imported, foreign].map(({ id }, index) =>
    aSign(`sign-${index}`, {
      templateId: 'nameLogo',
      nameText: `Guest ${index}`,
      logoIds: [id],
      background: '#0b1f4b',
    }),
  );
  await seedLibrary(
    page,
    { signs, decks: [deckOf(signs)], logos: [foreign] },
    { [foreign.fileUri]: fixtureBytes('logos/f-palette-interlaced.png') },
  );

  await openExport(page, deckOf(signs));
  const [ring] = await expectPdfLikeScreen(page, signs);
  const inRing = await pixelsOf(await ring.draw());
  expect(inRing.at(140, 297)).toEqual(NAVY);

  await openExport(page, signs[0]);
  await button(page, 'PNG picture').click();
  await expectPngsLikeScreen(page, signs);
});

test('a custom tent card is in the PDF as on the screen', async ({ page }) => {
  const shape = (id, fields) => newLayer(id, { kind: 'shape', ...fields });
  const sign = aSign('custom', {
    templateId: 'custom',
    nameText: 'Ana 🕶️🥽😶‍🌫️',
    layers: [
      shape('band', { y: 0.8, h: 0.2, x: 0, w: 1, colour: '#10b981' }),
      shape('dot', {
        shape: 'ellipse',
        x: 0.05,
        y: 0.1,
        w: 0.2,
        h: 0.4,
        colour: '#f00',
      }),
      newLayer('name', {
        role: 'name',
        x: 0.3,
        y: 0,
        w: 0.7,
        h: 0.7,
        colour: '#ff0',
      }),
    ],
  });
  const settings = choosing({ layout: 'tent', saveInkOnPaper: false });
  await seedLibrary(page, { signs: [sign], settings });
  await openExport(page, sign);
  await expectPdfLikeScreen(page, [sign]);

  await button(page, 'PNG picture').click();
  await expectPngsLikeScreen(page, [sign]);
});

test('Save ink keeps a white logo in sight, and puts nothing behind a dark one', async ({
  page,
}) => {
  const files = {
    'logos/white.png': fixtureBytes('logos/white-on-transparent.png'),
    'logos/ring.png': fixtureBytes('logos/ring-transparent.png'),
  };
  const logos = [aLogo('white'), aLogo('ring')];
  const signs = logos.map(({ id }) =>
    aSign(id, { templateId: 'logo', logoIds: [id], background: '#0b1f4b' }),
  );
  await seedLibrary(page, { logos, signs, decks: [deckOf(signs)] }, files);
  await openExport(page, deckOf(signs));
  await page.getByRole('switch', { name: 'Save ink' }).click();

  const pages = await pagesOf((await downloadFrom(page, 'Save PDF')).bytes);
  const [white, ring] = await Promise.all(
    pages.map(async ({ draw }) => pixelsOf(await draw())),
  );
  expect(white.at(20, 20)).toEqual(WHITE);
  expect(white.at(421, 100)).toEqual(NAVY);
  const acrossLogo = Array.from({ length: 300 }, (_, x) =>
    white.at(271 + x, 297),
  );
  expect(acrossLogo).toContainEqual(WHITE);
  expect(ring.at(421, 297)).toEqual(WHITE);
});
