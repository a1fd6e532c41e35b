import { aSign } from '../test/support/records';
import { button, expect, tab, test } from './support/app';
import { expectAccessible } from './support/axe';
import { openDisplay } from './support/display';
import { seedLibrary, storedRecords } from './support/library';
import { touchScreen } from './support/touch';

const AIR_HORN_SECONDS = 1.75;

// Counted as they happen, since a burst may be over before a slow test looks.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const { start } = AudioBufferSourceNode.prototype;
    Object.assign(window, { sounds: [], bursts: new Set(), flashes: 0 });
    AudioBufferSourceNode.prototype.start = function () {
      window.sounds.push(Number(this.buffer.duration.toFixed(2)));
      start.call(this);
    };
    addEventListener('animationstart', ({ target }) => {
      const burst = target.closest('[data-testid=confetti]');
      if (burst) window.bursts.add(burst);
      if (target.dataset.testid === 'flash') window.flashes++;
    });
  }),
);

const expectFired = (page, counts) =>
  expect
    .poll(() =>
      page.evaluate(() => ({
        seconds: window.sounds[0],
        sounds: window.sounds.length,
        bursts: window.bursts.size,
        flashes: window.flashes,
      })),
    )
    .toMatchObject(counts);

test('Acceptance 12: Effects', async ({ page }) => {
  await seedLibrary(page, { signs: [aSign('ana', { nameText: 'Ana' })] });
  await page.goto('/signs/ana');
  await button(page, 'Effects').tap();
  await button(page, 'Air horn').tap();
  await expectFired(page, { seconds: AIR_HORN_SECONDS, sounds: 1, bursts: 1 });
  await expectAccessible(page);
  await button(page, 'Done').tap();
  await expect
    .poll(() => storedRecords(page, 'signs'))
    .toMatchObject([{ effectId: 'airHorn' }]);

  await button(page, 'Display').tap();
  for (const count of [2, 3]) {
    await page.getByTestId('stage').tap();
    await expectFired(page, { sounds: count, bursts: count });
  }
});

test('five quick taps fire five times, and the exit gesture fires nothing', async ({
  page,
}) => {
  await openDisplay(page, { effectId: 'applause' });
  const touch = await touchScreen(page);
  for (let taps = 0; taps < 5; taps++) await touch.tap([200, 400]);
  await expectFired(page, { sounds: 5, bursts: 5 });

  await touch.tap([120, 400], [240, 400]);
  await expect(tab(page, 'Gallery')).toBeVisible();
  await expectFired(page, { sounds: 5, bursts: 5 });
});

test('quick clicks and Space fire the effect without exiting', async ({
  page,
}) => {
  const sign = await openDisplay(page, { effectId: 'drumRoll' });
  await page.mouse.dblclick(200, 400);
  await page.keyboard.press('Space');
  await expectFired(page, { sounds: 3, bursts: 3 });
  await expect(sign).toBeVisible();
});

test('with reduced motion, confetti comes without a flash', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openDisplay(page, { effectId: 'applause' });
  await page.touchscreen.tap(200, 400);
  await expectFired(page, { sounds: 1, bursts: 1, flashes: 0 });
});
