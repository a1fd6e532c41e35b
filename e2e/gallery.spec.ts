import { aDeck, aSign } from '../test/support/records';
import { button, drawnSign, expect, field, tab, test } from './support/app';
import { seedLibrary, storedRecords } from './support/library';
import { doubleTap, touchScreen, waitForScrollEnd } from './support/touch';

const SIGNS = [
  aSign('ana', { nameText: 'Ana Silva' }),
  aSign('ben', { nameText: 'Ben Okoro' }),
  aSign('jorg', { nameText: 'Jörg Müller' }),
];

async function openGallery(page, records = { signs: SIGNS }) {
  await seedLibrary(page, records);
  await page.goto('/');
}

const getCardTitles = page =>
  page
    .getByRole('button', { name: /^More for / })
    .evaluateAll(buttons =>
      buttons.map(({ ariaLabel }) => ariaLabel.replace('More for ', '')).sort(),
    );

const expectCardTitles = (page, expectedTitles) =>
  expect.poll(() => getCardTitles(page)).toEqual(expectedTitles);

async function chooseMenuAction(page, cardTitle, action) {
  await button(page, `More for ${cardTitle}`).tap();
  await button(page, action).tap();
}

async function editName(page, cardTitle, name) {
  await button(page, cardTitle).tap();
  await field(page, 'Name').fill(name);
  await button(page, 'Back').tap();
}

test('Acceptance 1: Empty gallery', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No signs yet')).toBeVisible();
  await expect(button(page, 'Create sign')).toBeVisible();
});

test('Acceptance 7: Gallery search', async ({ page }) => {
  await page.goto('/');
  for (const { nameText } of SIGNS) {
    await button(page, 'New').tap();
    await button(page, 'Name only').tap();
    await field(page, 'Name').fill(nameText);
    await button(page, 'Back').tap();
  }
  await expectCardTitles(page, ['Ana Silva', 'Ben Okoro', 'Jörg Müller']);
  await field(page, 'Search').fill('muller');
  await expectCardTitles(page, ['Jörg Müller']);
});

test('a search with no match shows an empty state', async ({ page }) => {
  await openGallery(page);
  await field(page, 'Search').fill('nobody');
  await expect(page.getByText('Nothing found')).toBeVisible();
});

test('a long press opens the card menu', async ({ page }) => {
  await openGallery(page);
  const touch = await touchScreen(page);
  const { x, y } = await drawnSign(page, 'Ana Silva').boundingBox();
  await touch.down([x + 20, y + 20]);
  await expect(page.getByRole('dialog')).toBeVisible();
  await touch.up();
  for (const action of ['Duplicate', 'Rename', 'Share', 'Delete']) {
    await expect(button(page, action)).toBeVisible();
  }
});

test('the title of a duplicate follows the next name', async ({ page }) => {
  await openGallery(page, { signs: [SIGNS[0]] });
  await chooseMenuAction(page, 'Ana Silva', 'Duplicate');
  await editName(page, 'Ana Silva copy', 'Cho Min');
  await expectCardTitles(page, ['Ana Silva', 'Cho Min']);
});

test('a renamed sign keeps its title when the name changes', async ({
  page,
}) => {
  await openGallery(page, { signs: [SIGNS[0]] });
  await chooseMenuAction(page, 'Ana Silva', 'Rename');
  await field(page, 'Title').fill('Monday pickup');
  await button(page, 'Save').tap();
  await editName(page, 'Monday pickup', 'Cho Min');
  await expect(drawnSign(page, 'Cho Min')).toBeVisible();
  await expectCardTitles(page, ['Monday pickup']);
});

test('the Rename sheet focuses its title field', async ({ page }) => {
  await openGallery(page);
  await chooseMenuAction(page, 'Ana Silva', 'Rename');
  await expect(field(page, 'Title')).toBeFocused();
});

test('search matches tags', async ({ page }) => {
  await openGallery(page);
  await chooseMenuAction(page, 'Ana Silva', 'Rename');
  await field(page, 'Tags').fill('VIP, Terminal 2');
  await button(page, 'Save').tap();
  await field(page, 'Search').fill('terminal');
  await expectCardTitles(page, ['Ana Silva']);
});

test('cancelling a deletion keeps the sign', async ({ page }) => {
  await openGallery(page, { signs: [SIGNS[0]] });
  await chooseMenuAction(page, 'Ana Silva', 'Delete');
  await button(page, 'Cancel').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectCardTitles(page, ['Ana Silva']);
});

test('a double tap on Delete does not confirm the deletion', async ({
  page,
}) => {
  await openGallery(page, { signs: [SIGNS[0]] });
  await button(page, 'More for Ana Silva').tap();
  const { y, height } = await button(page, 'Delete').boundingBox();
  await doubleTap(page, { x: 290, y: y + height / 2 });
  await expect(page.getByText('Delete “Ana Silva”?')).toBeVisible();
  await button(page, 'Cancel').tap();
  await expectCardTitles(page, ['Ana Silva']);
});

test('deleting a sign removes it from its deck', async ({ page }) => {
  const decks = [aDeck('deck', ['ana', 'ben'])];
  await openGallery(page, { signs: SIGNS, decks });
  await chooseMenuAction(page, 'Ana Silva', 'Delete');
  await expect(page.getByText('It will also leave 1 deck.')).toBeVisible();
  await button(page, 'Delete').tap();
  await expect
    .poll(() => storedRecords(page, 'decks'))
    .toMatchObject([{ signIds: ['ben'] }]);
});

test('select mode deletes several signs at once', async ({ page }) => {
  await openGallery(page);
  await button(page, 'Select').tap();
  await button(page, 'Select all').tap();
  await page.getByRole('checkbox', { name: 'Ben Okoro' }).tap();
  await button(page, 'Delete selected').tap();
  await expect(page.getByText('Delete 2 signs?')).toBeVisible();
  await button(page, 'Delete').tap();
  await expectCardTitles(page, ['Ben Okoro']);
});

test.describe('a sign made for a deck', () => {
  test.beforeEach(({ page }) =>
    openGallery(page, {
      signs: [
        SIGNS[0],
        aSign('cho', { nameText: 'Cho Min', madeForDeckId: 'deck' }),
      ],
      decks: [aDeck('deck', ['cho'])],
    }),
  );

  for (const [filter, expectedTitles] of [
    ['All', ['Ana Silva', 'Morning panel']],
    ['Signs', ['Ana Silva', 'Cho Min']],
    ['Decks', ['Morning panel']],
  ]) {
    test(`${filter} lists ${expectedTitles.join(', ')}`, async ({ page }) => {
      await button(page, filter).tap();
      await expectCardTitles(page, expectedTitles);
    });
  }

  test('deleting the deck keeps the sign by default', async ({ page }) => {
    await chooseMenuAction(page, 'Morning panel', 'Delete');
    await button(page, 'Delete').tap();
    await expectCardTitles(page, ['Ana Silva', 'Cho Min']);
  });

  test('deleting a selection can include the sign', async ({ page }) => {
    await button(page, 'Select').tap();
    await button(page, 'Select all').tap();
    await button(page, 'Delete selected').tap();
    await page.getByRole('switch', { name: 'Also delete 1 sign' }).tap();
    await button(page, 'Delete').tap();
    await expect(page.getByText('No signs yet')).toBeVisible();
  });

  test('search finds the sign and its deck', async ({ page }) => {
    await field(page, 'Search').fill('cho');
    await expectCardTitles(page, ['Cho Min', 'Morning panel']);
  });
});

test.describe('a scrolled gallery', () => {
  test.beforeEach(async ({ page }) => {
    const signs = Array.from({ length: 200 }, (_, index) =>
      aSign(`sign-${100 + index}`, { nameText: `Guest ${index}` }),
    );
    await openGallery(page, { signs });
    await button(page, 'Guest 0').hover();
    await page.mouse.wheel(0, 3700);
    await expect(button(page, 'Guest 40')).toBeInViewport();
    await waitForScrollEnd(page);
  });

  test('keeps its offset after a visit to the editor', async ({ page }) => {
    await button(page, 'Guest 40').tap();
    await button(page, 'Back').tap();
    await expect(button(page, 'Guest 40')).toBeInViewport();
  });

  test('keeps its offset after a visit to another tab', async ({ page }) => {
    await tab(page, 'Settings').tap();
    await expect(page.getByText('Default title language')).toBeVisible();
    await tab(page, 'Gallery').tap();
    await expect(button(page, 'Guest 40')).toBeInViewport();
  });
});
