import { fixtureBytes } from '../test/support/fixtures';
import { aDeck, aLogo, aSign } from '../test/support/records';
import { button, drawnSign, expect, field, test } from './support/app';
import { expectAccessible } from './support/axe';
import { launchOptions } from './support/chromium';
import { isFullScreen } from './support/display';
import { seedLibrary } from './support/library';

const TWO_SCREENS = '--screen-info={0,0 1280x800}{1280,0 1920x1080}';

test.use({
  viewport: null,
  hasTouch: false,
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, TWO_SCREENS],
  },
});

test.beforeEach(async ({ page }) => {
  const logo = aLogo('ring');
  const signs = [
    aSign('ana', { nameText: 'Ana Silva', effectId: 'applause' }),
    aSign('ben', {
      nameText: 'Ben Okoro',
      templateId: 'nameLogo',
      logoIds: ['ring'],
    }),
  ];
  await seedLibrary(
    page,
    { signs, logos: [logo], decks: [aDeck('panel', ['ana', 'ben'])] },
    { [logo.fileUri]: fixtureBytes('logos/ring-transparent.png') },
  );
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send('Target.getTargetInfo');
  await session.send('Browser.grantPermissions', {
    browserContextId: targetInfo.browserContextId,
    permissions: ['windowManagement', 'wakeLockScreen'],
  });
});

async function send(page) {
  const opening = page.waitForEvent('popup');
  await button(page, 'Send to TV').click();
  const tv = await opening;
  await expect(drawnSign(tv, 'Ana Silva')).toBeVisible();
  return tv;
}

test('a deck fills the second screen, and the remote runs it', async ({
  page,
}) => {
  await page.goto('/export/deck/panel');
  const tv = await send(page);
  expect(await tv.evaluate(() => screenX)).toBeGreaterThanOrEqual(1280);
  await expectAccessible(page);

  await button(page, 'Full screen on the TV').click();
  await expect.poll(() => isFullScreen(tv)).toBe(true);
  const uncovered = () =>
    drawnSign(tv, 'Ana Silva').evaluate(sign => [
      innerWidth - sign.clientWidth,
      innerHeight - sign.clientHeight,
    ]);
  await expect.poll(uncovered).toEqual([0, 0]);

  await Promise.all([
    tv.getByTestId('confetti').waitFor(),
    button(page, 'Applause').click(),
  ]);

  await button(page, 'Next').click();
  await expect(drawnSign(tv, 'Ben Okoro').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1000,
  );
  await expect(drawnSign(page, 'Ben Okoro')).toBeVisible();
  await expect(button(page, 'Next')).toBeDisabled();
  await page.keyboard.press('PageUp');
  await expect(drawnSign(tv, 'Ana Silva')).toBeVisible();

  await button(page, 'Stop').click();
  await expect.poll(() => tv.isClosed()).toBe(true);
});

test('the TV holds its sign while the next is typed, and closing it returns cleanly', async ({
  page,
}) => {
  await page.goto('/signs/ana');
  await button(page, 'Export').click();
  const tv = await send(page);
  await page.goBack();
  await page.goBack();
  await field(page, 'Name').fill('Cho Min');
  await button(page, 'Export').click();
  await expect(drawnSign(tv, 'Ana Silva')).toBeVisible();

  await button(page, 'Send to TV').click();
  await expect(drawnSign(tv, 'Cho Min')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'On TV: Cho Min. Remote').click();
  await tv.close();
  await expect(page.getByText('The TV was disconnected.')).toBeVisible();
  await expect(page.getByText('No TV to control')).toBeVisible();
});

test('after a reload the TV keeps its sign, and the next Send takes it over', async ({
  page,
}) => {
  await page.goto('/export/sign/ana');
  const tv = await send(page);
  await page.goto('/export/sign/ben');
  await expect(drawnSign(tv, 'Ana Silva')).toBeVisible();

  await button(page, 'Send to TV').click();
  await expect(drawnSign(tv, 'Ben Okoro')).toBeVisible();
});

test('unplugging the TV closes its window', async ({ page }) => {
  await page.goto('/export/sign/ana');
  const tv = await send(page);
  const session = await page.context().newCDPSession(page);
  const { screenInfos } = await session.send('Emulation.getScreenInfos');
  const { id, left, top, width, height } = screenInfos[1];
  await session.send('Emulation.removeScreen', { screenId: id });

  await expect(page.getByText('The TV was disconnected.')).toBeVisible();
  await expect.poll(() => tv.isClosed()).toBe(true);
  await session.send('Emulation.addScreen', { left, top, width, height });
});

test('with no TV, it says to connect one and offers Display', async ({
  page,
}) => {
  await page.addInitScript(() => delete Screen.prototype.isExtended);
  await page.goto('/export/sign/ana');
  await button(page, 'Send to TV').click();
  await expect(
    page.getByText('Connect a TV via screen mirroring or cable.'),
  ).toBeVisible();

  await button(page, 'Display').click();
  await expect(drawnSign(page.getByTestId('stage'), 'Ana Silva')).toBeVisible();
});
