import { aDeck, aSign } from '../test/support/records';
import { drawnSign, expect, tab, test } from './support/app';
import { expectAccessible } from './support/axe';
import { DISPLAY, inkOf, isFullScreen, openDisplay } from './support/display';
import { seedLibrary } from './support/library';
import { touchScreen } from './support/touch';

const UPRIGHT = { width: 390, height: 844 };
const SIDEWAYS = { width: 844, height: 390 };

test.use({ permissions: ['screen-wake-lock'] });

async function watchWakeLocks(page) {
  await page.addInitScript(() => {
    const request = navigator.wakeLock.request.bind(navigator.wakeLock);
    window.locks = [];
    navigator.wakeLock.request = async type => {
      if (window.refusesLocks) throw new DOMException('', 'NotAllowedError');
      window.locks.push(await request(type));
      return window.locks.at(-1);
    };
  });
  return () =>
    page.evaluate(() => window.locks.filter(lock => !lock.released).length);
}

const setVisibility = (page, value) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

// As in Safari on an iPhone.
const removeFullScreen = page =>
  page.addInitScript(() => {
    delete Element.prototype.requestFullscreen;
    delete Document.prototype.exitFullscreen;
    delete ScreenOrientation.prototype.lock;
  });

const expectGallery = page => expect(tab(page, 'Gallery')).toBeVisible();

test('Acceptance 6: Display mode', async ({ page }) => {
  const locksHeld = await watchWakeLocks(page);
  await page.clock.install();
  const sign = await openDisplay(page);
  await page.clock.fastForward('05:00');

  await expect.poll(locksHeld).toBe(1);
  expect(await sign.boundingBox()).toEqual({ x: 0, y: 0, ...UPRIGHT });
  await expect(page.getByRole('button')).toHaveCount(0);
  await expect(page.getByRole('status')).toHaveCount(0);

  await (await touchScreen(page)).tap([120, 400], [240, 420]);
  await expectGallery(page);
  await expect.poll(locksHeld).toBe(0);
});

test('a grip leaves the sign up, and a swipe down from the top exits', async ({
  page,
}) => {
  const sign = await openDisplay(page);
  await expectAccessible(page);
  const touch = await touchScreen(page);
  await touch.down([15, 600]);
  await page.waitForTimeout(500);
  await touch.tap([15, 600], [370, 500]);
  await touch.swipe([20, 400], [20, 800]);
  await touch.tap([200, 400]);
  await touch.tap([200, 400]);
  await touch.tap([100, 400], [200, 400], [300, 400]);
  await expect(sign).toBeVisible();

  await touch.swipe([200, 100], [205, 500], 2);
  await expectGallery(page);
});

test('the wake lock is taken again on return, and a refusal is told and retried', async ({
  page,
}) => {
  const locksHeld = await watchWakeLocks(page);
  await openDisplay(page);
  for (const refuses of [false, true]) {
    await expect.poll(locksHeld).toBe(1);
    await setVisibility(page, 'hidden');
    await expect.poll(locksHeld).toBe(0);
    await page.evaluate(refuses => (window.refusesLocks = refuses), refuses);
    await setVisibility(page, 'visible');
  }
  await expect(page.getByText('The screen may go to sleep')).toBeVisible();

  await page.evaluate(() => (window.refusesLocks = false));
  await page.touchscreen.tap(200, 400);
  await expect.poll(locksHeld).toBe(1);
});

test('turning the device refits the sign, still in full screen', async ({
  page,
}) => {
  const sign = await openDisplay(page);
  const session = await page.context().newCDPSession(page);
  const turnTo = size =>
    session.send('Emulation.setDeviceMetricsOverride', {
      ...size,
      deviceScaleFactor: 1,
      mobile: false,
    });
  const first = await inkOf(sign);
  await page.touchscreen.tap(200, 400);
  await expect.poll(() => isFullScreen(page)).toBe(true);

  await turnTo(SIDEWAYS);
  await expect
    .poll(async () => (await inkOf(sign)).width)
    .toBeGreaterThan(UPRIGHT.width);
  await turnTo(UPRIGHT);
  await expect.poll(() => inkOf(sign)).toEqual(first);
  expect(await isFullScreen(page)).toBe(true);
});

test('a reload with slow fonts comes back to the same sign at the same size', async ({
  page,
}) => {
  const sign = await openDisplay(page, { nameText: '髙橋 Hanako' });
  const warm = await inkOf(sign);
  await page.route('**/*.ttf', route =>
    setTimeout(() => route.continue(), 700),
  );
  await page.reload();
  await expect.poll(() => inkOf(sign)).toEqual(warm);
});

test('letters stay clear of the camera cut-out', async ({ page }) => {
  await page.setViewportSize(SIDEWAYS);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { left: 59, right: 59 },
  });
  const sign = await openDisplay(page, { nameText: 'MONTGOMERY' });

  const { left, width } = await inkOf(sign);
  expect(left).toBeGreaterThanOrEqual(59);
  expect(left + width).toBeLessThanOrEqual(SIDEWAYS.width - 59);
  expect(await sign.boundingBox()).toEqual({ x: 0, y: 0, ...SIDEWAYS });
});

test('with no full screen and no lock, the drawing turns, and so does its top', async ({
  page,
}) => {
  await removeFullScreen(page);
  const sign = await openDisplay(page, {
    nameText: 'MONTGOMERY',
    orientation: 'landscape',
  });
  expect((await inkOf(sign)).height).toBeGreaterThan(780);

  await page.setViewportSize(SIDEWAYS);
  await expect.poll(async () => (await inkOf(sign)).width).toBeGreaterThan(780);
  await page.setViewportSize(UPRIGHT);
  await expect
    .poll(async () => (await inkOf(sign)).height)
    .toBeGreaterThan(780);

  await (await touchScreen(page)).swipe([360, 400], [120, 400], 2);
  await expectGallery(page);
});

test('with no full screen, Play fills the window and exits', async ({
  page,
}) => {
  await removeFullScreen(page);
  await seedLibrary(page, {
    signs: [aSign('ana', { nameText: 'Ana' })],
    decks: [aDeck('panel', ['ana'])],
  });
  await page.goto('/decks/panel/play');
  const slide = drawnSign(page.getByTestId('stage'), 'Ana');
  await expect.poll(() => slide.boundingBox()).toMatchObject(UPRIGHT);

  await (await touchScreen(page)).tap([120, 400], [240, 420]);
  await expectGallery(page);
});

test('a missing sign never puts the gallery on show', async ({ page }) => {
  await page.goto(DISPLAY);
  await expect(page.getByText("This sign isn't here")).toBeVisible();
  await expect(tab(page, 'Gallery')).toBeHidden();
});

test.describe('at a desk', () => {
  test.use({ hasTouch: false, viewport: { width: 1280, height: 800 } });

  test('losing full screen to another tab leaves the sign up', async ({
    page,
  }) => {
    const sign = await openDisplay(page);
    await page.mouse.click(300, 300);
    await expect.poll(() => isFullScreen(page)).toBe(true);
    // The browser reports the loss only as the tab comes back.
    await page.evaluate(() => {
      const comeBack = () =>
        document.dispatchEvent(new Event('visibilitychange'));
      addEventListener('fullscreenchange', comeBack, { capture: true });
      return document.exitFullscreen();
    });
    await page.mouse.click(600, 300);
    await expect.poll(() => isFullScreen(page)).toBe(true);
    await expect(sign).toBeVisible();
  });

  const EXITS = {
    Esc: page => page.keyboard.press('Escape'),
    'a double click': page => page.mouse.dblclick(900, 600),
    'the browser leaving full screen': page =>
      page.evaluate(() => document.exitFullscreen()),
  };
  for (const [name, exit] of Object.entries(EXITS)) {
    test(`${name} exits, and one click doesn't`, async ({ page }) => {
      const sign = await openDisplay(page);
      await page.mouse.click(300, 300);
      await expect.poll(() => isFullScreen(page)).toBe(true);
      await expect(sign).toBeVisible();

      await exit(page);
      await expectGallery(page);
      await expect.poll(() => isFullScreen(page)).toBe(false);
    });
  }
});
