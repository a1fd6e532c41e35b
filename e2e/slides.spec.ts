import { fixtureBytes, fixturePath } from '../test/support/fixtures';
import { aDeck, aLogo, aSign } from '../test/support/records';
import { button, drawnSign, expect, field, test } from './support/app';
import { expectAccessible } from './support/axe';
import { seedLibrary, storedRecords } from './support/library';
import { downloadFrom, pagesOf } from './support/pages';
import { touchScreen, waitForScrollEnd } from './support/touch';

const UPRIGHT = { width: 390, height: 844 };
const SIDEWAYS = { width: 844, height: 390 };
const THREE = ['Ana Silva', 'Ben Okoro', 'Cho Min'];
const MANY = Array.from({ length: 2000 }, (_, at) => `Guest ${at + 1}`);

const checkbox = (page, name) =>
  page.getByRole('checkbox', { name, exact: true });

/** Stores a deck whose signs' ids are their names, and opens it. */
async function openDeck(page, names, { path = '', ...fields } = {}) {
  await seedLibrary(
    page,
    {
      logos: [aLogo('ring')],
      signs: names.map(name => aSign(name, { nameText: name, ...fields })),
      decks: [aDeck('deck', names)],
    },
    { 'logos/ring.png': fixtureBytes('logos/ring-transparent.png') },
  );
  await page.goto(`/decks/deck${path}`);
}

const storedOrder = async page =>
  (await storedRecords(page, 'decks'))[0].signIds;

async function expectOnlySlide(page, name) {
  await expect
    .poll(() => drawnSign(page, name).boundingBox())
    .toEqual({ x: 0, y: 0, ...page.viewportSize() });
  await expect(page.getByRole('img', { name: /./ })).toHaveCount(1);
}

async function handleAt(page, index) {
  const box = await page.getByTestId('drag-handle').nth(index).boundingBox();
  return [box.x + box.width / 2, box.y + box.height / 2];
}

async function grab(page, index, toY) {
  const [x] = await handleAt(page, index);
  await page.getByTestId('drag-handle').nth(index).hover();
  await page.mouse.down();
  await page.mouse.move(x, toY, { steps: 30 });
}

test.describe('on a phone', () => {
  test.use({ viewport: UPRIGHT, hasTouch: true, isMobile: true });

  test('Acceptance 8: Slides', async ({ page }) => {
    await seedLibrary(page, {
      signs: THREE.map(name => aSign(name, { nameText: name })),
    });
    await page.goto('/');
    await button(page, 'New').tap();
    await button(page, 'New deck').tap();
    await expect(page.getByText('Add signs to play.')).toBeVisible();
    await button(page, 'Add sign').tap();
    for (const name of THREE) await checkbox(page, name).tap();
    await expectAccessible(page);
    await button(page, 'Add 3 signs').tap();

    await button(page, 'Play').tap();
    await expectOnlySlide(page, 'Ana Silva');
    const touch = await touchScreen(page);
    await touch.swipe([330, 500], [60, 500]);
    await touch.swipe([330, 500], [60, 500]);
    await expectOnlySlide(page, 'Cho Min');
    await touch.tap([150, 400], [250, 400]);

    await button(page, 'Export').tap();
    const pages = await pagesOf((await downloadFrom(page, 'Save PDF')).bytes);
    expect(pages.map(({ text }) => text)).toEqual(THREE);
  });

  test('a slide follows the finger, and comes back from a short pull', async ({
    page,
  }) => {
    await openDeck(page, THREE, { path: '/play' });
    await expectOnlySlide(page, 'Ana Silva');
    const touch = await touchScreen(page);
    await touch.down([330, 500]);
    for (const x of [310, 250, 130]) await touch.move([x, 500]);
    await expect
      .poll(async () => (await drawnSign(page, 'Ana Silva').boundingBox()).x)
      .toBeLessThan(-170);
    for (const x of [250, 300, 305]) await touch.move([x, 500]);
    await touch.up();
    await expectOnlySlide(page, 'Ana Silva');
  });

  test('turning the device on slide 2 keeps slide 2', async ({ page }) => {
    await openDeck(page, THREE, { path: '/play?start=1' });
    await expectOnlySlide(page, 'Ben Okoro');
    await page.setViewportSize(SIDEWAYS);
    await expectOnlySlide(page, 'Ben Okoro');
    await (await touchScreen(page)).swipe([700, 250], [200, 250]);
    await expectOnlySlide(page, 'Cho Min');
  });

  test('a turned drawing is swiped along its own width, and left from its own top', async ({
    page,
  }) => {
    await openDeck(page, THREE, { orientation: 'landscape' });
    await button(page, 'Play').tap();
    await expectOnlySlide(page, 'Ana Silva');
    const touch = await touchScreen(page);
    await touch.swipe([150, 700], [150, 200]);
    await expectOnlySlide(page, 'Ben Okoro');
    await touch.swipe([370, 400], [60, 400]);
    await expect(button(page, 'Play')).toBeVisible();
  });

  test('a finger drags a row by its handle, and scrolls anywhere else', async ({
    page,
  }) => {
    await openDeck(page, MANY.slice(0, 30));
    const [x, y] = await handleAt(page, 0);
    const touch = await touchScreen(page);
    await touch.swipe([x, y], [x, y + 165], 20);
    await expect
      .poll(async () => (await storedOrder(page)).indexOf('Guest 1'))
      .toBe(2);

    await touch.swipe([200, 700], [200, 200], 20);
    await expect(button(page, 'Edit Guest 2')).not.toBeInViewport();
    expect((await storedOrder(page)).slice(3)).toEqual(MANY.slice(3, 30));
  });

  test('a file becomes signs with a logo and a title for all', async ({
    page,
  }) => {
    await openDeck(page, []);
    await button(page, 'Add names').tap();
    const choose = async name => {
      const chooser = page.waitForEvent('filechooser');
      await button(page, 'Choose file').tap();
      await (await chooser).setFiles(fixturePath(`guest-lists/${name}`));
    };
    await choose('windows-1252.csv');
    await expect(page.getByRole('alert')).toContainText("isn't UTF-8");
    await choose('japanese.csv');
    await button(page, 'Design').tap();
    await button(page, 'Name with logo').tap();
    await button(page, 'Ring').tap();
    await button(page, 'Japanese').tap();
    await button(page, 'Add 2 signs').tap();

    for (const name of ['髙橋 花子様, 山田商事', '𠮷田 一郎様']) {
      await expect(drawnSign(page, name).locator('img')).toBeVisible();
    }
  });
});

test.describe('at a desk', () => {
  test.use({
    viewport: { width: 1280, height: 800 },
    hasTouch: false,
    isMobile: false,
  });

  test('keys and clickers turn 2,000 slides, three mounted at most', async ({
    page,
  }) => {
    await openDeck(page, MANY);
    await button(page, 'More for Guest 3').click();
    await button(page, 'Play from here').click();
    await expectOnlySlide(page, 'Guest 3');
    for (const [keys, slide] of [
      [['ArrowRight', 'Space', 'PageDown', 'ArrowDown'], 7],
      [['ArrowLeft', 'PageUp'], 5],
      [['End', 'ArrowRight', 'ArrowUp'], 1999],
      [['Home', 'ArrowLeft', 'Space'], 2],
    ]) {
      for (const key of keys) await page.keyboard.press(key);
      await expectOnlySlide(page, `Guest ${slide}`);
      await expect(page.getByTestId('stage').locator('[role=img]')).toHaveCount(
        3,
      );
    }
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await expect(button(page, 'Play')).toBeVisible();
  });

  test('a slide stays up until the next one has its font', async ({ page }) => {
    let sendFont;
    const held = new Promise(resolve => (sendFont = resolve));
    await page.route(/NotoSansJP/, route => held.then(() => route.continue()));
    await openDeck(page, [...THREE, '山田'], {
      path: '/play',
      templateId: 'nameLogo',
      logoIds: ['ring'],
    });
    await expectOnlySlide(page, 'Ana Silva');
    const asked = page.waitForRequest(/NotoSansJP/);
    await page.keyboard.press('End');
    await asked;
    await expectOnlySlide(page, 'Ana Silva');
    sendFont();
    await expectOnlySlide(page, '山田');
  });

  test('a row dragged to the edge scrolls the list', async ({ page }) => {
    await openDeck(page, MANY);
    await grab(page, 0, 720);
    await expect
      .poll(async () => (await handleAt(page, 12))[1])
      .toBeLessThan(0);
    await page.mouse.up();
    await expect
      .poll(async () => (await storedOrder(page)).indexOf('Guest 1'))
      .toBeGreaterThan(15);
    await expect(button(page, 'Edit Guest 1')).toBeInViewport();
  });

  test('a removed row comes back with Undo, and all still drag', async ({
    page,
  }) => {
    await openDeck(page, THREE);
    await button(page, 'More for Ben Okoro').click();
    await button(page, 'Remove').click();
    await expect(drawnSign(page, 'Ben Okoro')).toBeHidden();
    await button(page, 'Undo').click();
    await expectAccessible(page);

    await grab(page, 2, (await handleAt(page, 0))[1]);
    await page.mouse.up();
    await expect
      .poll(() => storedOrder(page))
      .toEqual(['Cho Min', 'Ana Silva', 'Ben Okoro']);
  });

  test('pasted cells are checked, changed and added', async ({ page }) => {
    await openDeck(page, ['Ana Silva']);
    await button(page, 'Add names').click();
    await field(page, 'Names').fill(
      'Name\tCompany\tTeam\nAna Silva\tAcme\tRed\nBen Okoro\tBorealis\tBlue\nCho Min\tCirrus\tGreen',
    );
    await expect(
      checkbox(page, 'Ana Silva, Acme, Already in this deck'),
    ).not.toBeChecked();
    await checkbox(page, 'Cho Min, Cirrus').press('Space');
    await page.getByLabel('Second line column').selectOption('Team');
    await expectAccessible(page);
    await button(page, 'Add 1 sign').click();
    await expect(button(page, 'Play')).toBeVisible();

    await page.reload();
    await expect(drawnSign(page, 'Ben Okoro, Blue')).toBeVisible();
    expect(await storedOrder(page)).toHaveLength(2);
  });
});

test('reloading Play keeps the current slide', async ({ page }) => {
  await openDeck(page, THREE, { path: '/play' });
  await expectOnlySlide(page, 'Ana Silva');
  await page.keyboard.press('End');
  await expect(page).toHaveURL(/start=2/);
  await page.reload();
  await expectOnlySlide(page, 'Cho Min');
});

test('reloading Add names asks before discarding the list', async ({
  page,
}) => {
  await openDeck(page, [], { path: '/names' });
  await field(page, 'Names').pressSequentially('Ana Silva');
  const dialogTypes = [];
  page.on('dialog', dialog => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });
  await page.reload();
  expect(dialogTypes).toEqual(['beforeunload']);
});

test('the deck editor keeps its scroll offset after an edit', async ({
  page,
}) => {
  await openDeck(page, MANY);
  await button(page, 'Edit Guest 1').hover();
  await page.mouse.wheel(0, 7300);
  await expect(button(page, 'Edit Guest 100')).toBeInViewport();
  await waitForScrollEnd(page);
  await button(page, 'Edit Guest 100').tap();
  await field(page, 'Name').fill('Ana Silva');
  await expect(drawnSign(page, 'Ana Silva')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(button(page, 'Edit Ana Silva')).toBeInViewport();
});
