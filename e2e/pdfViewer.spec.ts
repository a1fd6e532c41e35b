import { fixtureBytes } from '../test/support/fixtures';
import { aDeck, aSign } from '../test/support/records';
import { button, drawnSign, expect, test } from './support/app';
import { seedLibrary } from './support/library';
import { openFile } from './support/openFile';
import { downloadFrom } from './support/pages';
import { touchScreen } from './support/touch';

const COLOURS = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [255, 255, 0],
];

const COLOURED = fixtureBytes('pdfs/four-colours.pdf');

async function expectPage(page, number, colour = COLOURS[number - 1]) {
  const canvas = drawnSign(page, `Page ${number}`);
  await expect(canvas).toBeInViewport({ ratio: 0.99 });
  const corner = () =>
    canvas.evaluate(element => [
      ...element.getContext('2d').getImageData(2, 2, 1, 1).data,
    ]);
  await expect.poll(corner).toEqual([...colour, 255]);
}

test('a PDF from outside pages by swipe and key, and keeps its page when turned', async ({
  page,
}) => {
  await page.addInitScript(() => delete Element.prototype.requestFullscreen);
  await page.goto('/');
  await openFile(page, COLOURED);
  await expectPage(page, 1);

  await (await touchScreen(page)).swipe([340, 420], [40, 420]);
  await expectPage(page, 2);
  await page.setViewportSize({ width: 844, height: 390 });
  await expectPage(page, 2);
  await page.keyboard.press('End');
  await expectPage(page, 4);
  await page.keyboard.press('ArrowLeft');
  await expectPage(page, 3);

  await page.keyboard.press('Escape');
  await expect(page.getByText('No signs yet')).toBeVisible();
  await expect.poll(() => page.workers()).toEqual([]);
});

test("a deck's last saved PDF opens from its Export sheet", async ({
  page,
}) => {
  await seedLibrary(page, {
    signs: [
      aSign('ana', { nameText: 'Ana', background: '#ff0000' }),
      aSign('ben', { nameText: 'Ben', background: '#00ff00' }),
    ],
    decks: [aDeck('panel', ['ana', 'ben'])],
  });
  await page.goto('/export/deck/panel');
  await downloadFrom(page, 'Save PDF');
  await button(page, 'Open saved PDF').click();
  await expectPage(page, 1);
  await page.keyboard.press('PageDown');
  await expectPage(page, 2);
});

test('a locked or damaged PDF says so', async ({ page }) => {
  await page.goto('/');
  await openFile(page, fixtureBytes('pdfs/locked.pdf'));
  await expect(page.getByRole('alert')).toHaveText('This PDF is locked');
  await openFile(page, COLOURED.slice(0, 300));
  await expect(page.getByRole('alert')).toHaveText('This PDF is damaged');
  await openFile(page, COLOURED);
  await expectPage(page, 1);
});
