import { button, expect, field, test } from './support/app';
import { expectAccessible } from './support/axe';
import { seedLibrary, storedRecords } from './support/library';
import { doubleTap } from './support/touch';

const card = page => page.getByRole('img', { name: /./ });
const word = page => card(page).getAttribute('aria-label');
const score = (page, name) => page.getByRole('listitem', { name });

test('Acceptance 10: Charades', async ({ page }) => {
  await page.clock.install();
  await page.goto('/charades');
  await expect(page.getByText('60 s')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(2);
  await button(page, 'Start').tap();
  for (const name of ['Correct', 'Skip', 'Correct', 'Correct']) {
    await button(page, name).tap();
  }
  await page.clock.fastForward(60_000);

  await expect(page.getByText('3 correct, 1 skipped')).toBeVisible();
  await button(page, 'Scoreboard').tap();
  await expect(score(page, 'Team 1: 3 points')).toBeVisible();
  await expect(score(page, 'Team 2: 0 points')).toBeVisible();
  await expect(page.getByRole('status')).toHaveText("Team 2's turn");
});

test('a game survives a reload and is played to its finish', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/charades');
  await field(page, 'Team 1 name').fill('Pilots');
  await expectAccessible(page);
  await button(page, 'Start').tap();
  await button(page, 'Correct').tap();
  await expect(page.getByText('1 point')).toBeVisible();
  const shown = await word(page);
  await expectAccessible(page);
  await button(page, 'Pause').tap();
  const timeLeft = await page.getByRole('timer').textContent();

  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(timeLeft);
  await button(page, 'Resume').tap();
  expect(await word(page)).toBe(shown);
  await page.reload();
  await expect(page.getByText('1 point')).toBeVisible();

  await button(page, 'Back').tap();
  await button(page, 'Continue').tap();
  await button(page, 'Resume').tap();
  await page.clock.fastForward(60_000);
  await expect(button(page, 'Scoreboard')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Scoreboard').tap();
  await button(page, 'Finish game').tap();
  await button(page, 'Finish').tap();
  await expect(page.getByRole('status')).toHaveText('Pilots won');
  await expectAccessible(page);
  await button(page, 'New game').tap();
  await expect(field(page, 'Team 1 name')).toHaveValue('Pilots');
});

test('a word list is created, played, edited and deleted', async ({ page }) => {
  const LONG = 'Grandpa looking for the glasses on his own head';
  await page.goto('/charades');
  await button(page, 'Level 1').tap();
  await button(page, 'Level 2').tap();
  await expect(page.getByText('Choose at least one level.')).toBeVisible();
  await expect(button(page, 'Start')).toBeDisabled();

  await button(page, 'Word lists').tap();
  await button(page, 'New list').tap();
  await field(page, 'List name').fill('Family');
  await field(page, 'Words').fill(`- Ox\n\n- ${LONG}\n- Ox`);
  await button(page, 'Done').tap();
  await expect(button(page, 'Family')).toContainText('2 words');
  await expectAccessible(page);
  await button(page, 'Back').tap();
  await button(page, 'Family').tap();
  await button(page, 'Start').tap();

  const seen = [];
  while (seen.length < 2) {
    seen.push(await word(page));
    const room = await card(page).boundingBox();
    const ink = await card(page).locator('path').boundingBox();
    expect(ink.width / room.width).toBeGreaterThan(0.85);
    expect(ink.width / room.width).toBeLessThan(1);
    await button(page, 'Skip').tap();
  }
  expect(seen.sort()).toEqual([LONG, 'Ox']);

  await page.goto('/charades/lists');
  await button(page, 'Family').tap();
  await expect(field(page, 'Words')).toHaveValue(`Ox\n${LONG}`);
  await field(page, 'Words').press('ControlOrMeta+End');
  await page.keyboard.type('\nOx cart');
  await expect
    .poll(() => storedRecords(page, 'wordLists'))
    .toMatchObject([{ words: ['Ox', LONG, 'Ox cart'] }]);
  await expectAccessible(page);
  await button(page, 'Delete list').tap();
  await button(page, 'Delete').tap();
  await expect(page.getByText('No word lists yet')).toBeVisible();
});

test('a double tap on Start round scores no point', async ({ page }) => {
  const game = {
    id: 'current',
    state: 'roundEnd',
    teams: [{ name: 'Red', score: 0 }],
    currentTeam: 0,
    roundSeconds: 60,
    levelFilter: [1],
    subjectIds: ['animals'],
    usedWordIds: [],
  };
  await seedLibrary(page, { games: [game] });
  await page.goto('/charades/game');
  const { y, height } = await button(page, 'Start round').boundingBox();
  await doubleTap(page, { x: 290, y: y + height / 2 });
  await expect(button(page, 'Correct')).toBeVisible();
  await expect(page.getByText('0 points')).toBeVisible();
});
