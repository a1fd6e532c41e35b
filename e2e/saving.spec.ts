import { aSign } from '../test/support/records';
import { button, drawnSign, expect, field, test } from './support/app';
import { seedLibrary, storedRecords } from './support/library';

const SAVE_ERROR = "Couldn't save – free up space";

async function openEditor(page) {
  await page.goto('/signs/ana');
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.press('End');
}

const expectStoredName = (page, nameText) =>
  expect.poll(() => storedRecords(page, 'signs')).toMatchObject([{ nameText }]);

test.describe('with a stored sign', () => {
  test.beforeEach(({ page }) =>
    seedLibrary(page, { signs: [aSign('ana', { nameText: 'Ana' })] }),
  );

  test('a keystroke survives an immediate reload', async ({ page }) => {
    await openEditor(page);
    await page.keyboard.type('s');
    await page.reload();
    await expect(field(page, 'Name')).toHaveValue('Anas');
    await expectStoredName(page, 'Anas');
  });

  test('a keystroke survives an immediate close', async ({ page, context }) => {
    const editorPage = await context.newPage();
    await openEditor(editorPage);
    await editorPage.keyboard.type('s');
    await Promise.all([
      editorPage.waitForEvent('close'),
      editorPage.close({ runBeforeUnload: true }),
    ]);
    await page.goto('/');
    await expect(drawnSign(page, 'Anas')).toBeVisible();
  });

  test('edits of one sign in two tabs are merged', async ({
    page,
    context,
  }) => {
    const secondPage = await context.newPage();
    await openEditor(secondPage);
    await openEditor(page);
    await field(page, 'Name').fill('Ana Silva');
    await field(secondPage, 'Second line').fill('Acme');
    for (const editorPage of [page, secondPage]) {
      await expect(field(editorPage, 'Name')).toHaveValue('Ana Silva');
      await expect(field(editorPage, 'Second line')).toHaveValue('Acme');
    }
  });

  test('a corrupt record is reported and the others load', async ({ page }) => {
    await seedLibrary(page, { signs: [{ id: 'corrupt' }] });
    await page.goto('/');
    await expect(
      page.getByText("1 saved item couldn't be read."),
    ).toBeVisible();
    await expect(button(page, 'Ana')).toBeVisible();
  });
});

test.describe('when the storage quota is exceeded', () => {
  let setQuota;

  test.beforeEach(async ({ page, context, baseURL }) => {
    const session = await context.newCDPSession(page);
    setQuota = quotaSize =>
      session.send('Storage.overrideQuotaForOrigin', {
        origin: baseURL,
        quotaSize,
      });
    // Chromium caches the free space at the first write, so nothing is seeded.
    await setQuota(1);
    await page.goto('/new');
    await button(page, 'Name only').tap();
    await field(page, 'Name').fill('Ana Silva');
    await expect(page.getByText(SAVE_ERROR)).toBeVisible();
  });

  test('the edit stays in memory', async ({ page }) => {
    await button(page, 'Back').tap();
    await expect(drawnSign(page, 'Ana Silva')).toBeVisible();
    expect(await storedRecords(page, 'signs')).toEqual([]);
  });

  test('the edit is saved once the quota is restored', async ({ page }) => {
    await setQuota(undefined);
    await expect(page.getByText(SAVE_ERROR)).toBeHidden();
    await expectStoredName(page, 'Ana Silva');
  });
});
