import { PNG } from 'pngjs';
import { DRAFT_BANNER } from '../src/types/banner';
import { button, drawnSign, expect, field, test } from './support/app';
import { expectAccessible } from './support/axe';
import { seedLibrary, storedRecords } from './support/library';
import { touchScreen } from './support/touch';

const TEXT = 'Welcome home 🎉';
const WARNING = 'Photosensitivity warning';

async function open(page, path, fields, strobeAcknowledged = true) {
  await seedLibrary(page, {
    bannerPresets: [{ ...DRAFT_BANNER, text: TEXT, ...fields }],
    settings: [{ id: 'app', strobeAcknowledged, exitHintsShown: 3 }],
  });
  await page.goto(path);
}

/** Plays a banner whose time, frames and sensor come from `nextFrame` in the page. */
async function playByHand(page, fields) {
  await page.addInitScript(() => {
    const waiting = new Map();
    let [time, ids] = [0, 0];
    const start = Date.now();
    Date.now = () => start + time;
    window.requestAnimationFrame = run => (waiting.set(++ids, run), ids);
    window.cancelAnimationFrame = id => waiting.delete(id);
    window.nextFrame = async (elapsed, accelerationIncludingGravity) => {
      time += elapsed;
      dispatchEvent(
        new DeviceMotionEvent('devicemotion', { accelerationIncludingGravity }),
      );
      const due = [...waiting.values()];
      waiting.clear();
      due.forEach(run => run(time));
      await new Promise(resolve => setTimeout(resolve));
    };
  });
  await open(page, '/banner/play', fields);
  await page.getByTestId('stage').locator('path').first().waitFor();
}

/** How far the text goes in a second of frames, with the phone held steady. */
const travel = (page, { hertz = 60, reading = { x: 0, y: 9.8, z: 0 } } = {}) =>
  page.evaluate(
    async ([hertz, reading]) => {
      const moved = { x: 0, y: 0 };
      for (let frame = 0; frame < 5; frame++) await nextFrame(200, reading);
      for (let frame = -2; frame < hertz; frame++) {
        const tile = document.querySelectorAll('[data-testid=tile]')[2];
        const before = tile.getBoundingClientRect();
        await nextFrame(1000 / hertz, reading);
        if (frame < 0) continue;
        moved.x += tile.getBoundingClientRect().x - before.x;
        moved.y += tile.getBoundingClientRect().y - before.y;
      }
      return moved;
    },
    [hertz, reading],
  );

test('a banner is set up, played, left and found again', async ({ page }) => {
  await page.goto('/banner');
  await expect(button(page, 'Start')).toBeDisabled();
  await field(page, 'Text').fill(TEXT);
  await button(page, 'Up').tap();
  await button(page, 'Speed: more').tap();
  await button(page, 'Font size: less').tap();
  await button(page.getByRole('group', { name: 'Text colour' }), 'Black').tap();
  await button(
    page.getByRole('group', { name: 'Background colour' }),
    'White',
  ).tap();
  await expect(drawnSign(page, TEXT)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Start').tap();
  await expect(page).toHaveURL('/banner/play');
  await page.reload();
  const banner = drawnSign(page, TEXT);
  await expect(banner).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  expect(await banner.boundingBox()).toMatchObject(page.viewportSize());
  await expect(banner.locator('path[fill="#000000"]').first()).toBeAttached();
  await expect(
    banner.locator('path:not([fill="#000000"])').first(),
  ).toBeAttached();

  await (await touchScreen(page)).tap([150, 400], [250, 400]);
  await expect(field(page, 'Text')).toHaveValue(TEXT);
  expect(await storedRecords(page, 'bannerPresets')).toMatchObject([
    { direction: 'up', speed: 5, fontSize: 70 },
  ]);
});

test('a preset is saved, applied, deleted and brought back', async ({
  page,
}) => {
  await open(page, '/banner', { direction: 'down' });
  await button(page, 'Save preset').tap();
  await expect(button(page, 'Preset saved')).toBeDisabled();
  await field(page, 'Text').fill('Taxi');
  await button(page, 'Left').tap();

  await button(page, 'Presets').tap();
  await expectAccessible(page);
  await button(page, TEXT).tap();
  await expect(field(page, 'Text')).toHaveValue(TEXT);
  await expect(button(page, 'Down')).toHaveAttribute('aria-pressed', 'true');

  await button(page, 'Presets').tap();
  await button(page, `Delete ${TEXT}`).tap();
  await expect(button(page, 'Save preset')).toBeEnabled();
  await button(page, 'Undo').tap();
  await expect(button(page, 'Preset saved')).toBeVisible();
});

for (const [direction, x, y] of [
  ['left', -1, 0],
  ['right', 1, 0],
  ['up', 0, -1],
  ['down', 0, 1],
]) {
  test(`the text goes ${direction}, as far at 60 Hz as at 120`, async ({
    page,
  }) => {
    await playByHand(page, { direction, speed: 10 });
    const at60 = await travel(page, { hertz: 60 });
    const at120 = await travel(page, { hertz: 120 });
    expect([Math.sign(at60.x), Math.sign(at60.y)]).toEqual([x, y]);
    expect((at60.x + at60.y) / (at120.x + at120.y)).toBeCloseTo(1, 2);
  });
}

test('tilting steers the text, upright and on its side', async ({ page }) => {
  await playByHand(page, { mode: 'tilt', speed: 2 });
  const paceAt = async (level, reading) =>
    (await travel(page, { reading })).x /
    (await travel(page, { reading: level })).x;
  const [across, along] = [4.9, 8.49];

  expect(
    await paceAt({ x: 0, y: 9.8, z: 0 }, { x: -across, y: along, z: 0 }),
  ).toBeCloseTo(-3, 1);

  await page.setViewportSize({ width: 844, height: 390 });
  await page.reload();
  await page.getByTestId('tile').first().waitFor();
  expect(
    await paceAt({ x: 9.8, y: 0, z: 0 }, { x: along, y: -across, z: 0 }),
  ).toBeCloseTo(3, 1);
});

test('a waved hologram puts each emoji in its place on both strokes', async ({
  page,
}) => {
  await playByHand(page, { mode: 'hologram', text: '🟥🟩🟦' });
  const FRAMES_A_STROKE = 20;
  let frame = 0;
  async function colourAt(stroke, share) {
    while (frame < (stroke + share) * FRAMES_A_STROKE) {
      const x = 25 * Math.cos((Math.PI * ++frame) / FRAMES_A_STROKE);
      await page.evaluate(x => nextFrame(15, { x, y: 9.8, z: 0 }), x);
    }
    const clip = { x: 195, y: 422, width: 1, height: 1 };
    const pixel = [...PNG.sync.read(await page.screenshot({ clip })).data];
    return 'RGB'[pixel.indexOf(Math.max(...pixel.slice(0, 3)))];
  }

  let seen = '';
  for (const stroke of [2, 3]) {
    for (const share of [0.2, 0.4, 0.65]) seen += await colourAt(stroke, share);
  }
  expect(seen).toBe('RGBBGR');
});

test('without a sensor, or leave to use it, both modes say so', async ({
  page,
}) => {
  const message = page.getByText('Motion sensor unavailable');
  await open(page, '/banner', {});
  await button(page, 'Tilt').tap();
  await expect(message).toBeVisible();
  await button(page, 'Normal').tap();
  await expect(message).toBeHidden();

  await page.evaluate(() => {
    DeviceMotionEvent.requestPermission = () => {
      window.wasAsked = true;
      return Promise.reject(new Error('Refused'));
    };
  });
  await button(page, 'Hologram (beta)').tap();
  await button(page, 'Start').tap();
  await expect(page.getByTestId('stage').locator(message)).toBeVisible();
  await expect(page.getByTestId('tile').first()).toBeAttached();
  expect(await page.evaluate(() => window.wasAsked)).toBe(true);
});

test('taps on the banner set the beat, which changes its colours', async ({
  page,
}) => {
  await playByHand(page, { mode: 'beat', background: 'flash' });
  const colours = new Set();
  for (let beat = 0; beat < 4; beat++) {
    await page.getByTestId('stage').tap({ force: true });
    for (let frame = 0; frame < 6; frame++) {
      await page.evaluate(() => nextFrame(100));
    }
    const wash = page.getByTestId('wash');
    colours.add(await wash.evaluate(view => view.style.backgroundColor));
  }
  expect(colours.size).toBe(4);
  await page.keyboard.press('Escape');
  await expect(page.getByText('100 BPM')).toBeVisible();
});

test('the warning comes once, before the preview first flashes', async ({
  page,
}) => {
  await open(page, '/banner', {}, false);
  await button(page, 'Strobe').tap();
  await expect(page.getByText(WARNING)).toBeVisible();
  await button(page, 'Cancel').tap();
  await expect(button(page, 'None')).toHaveAttribute('aria-pressed', 'true');

  await button(page, 'Flash').tap();
  await button(page, 'I understand').tap();
  await expect(page.getByTestId('wash')).not.toHaveCSS('opacity', '0');
  await button(page, 'Strobe').tap();
  await button(page, 'Start').tap();
  await expect(page.getByTestId('stage')).toBeVisible();
});

test('a stored flashing banner waits for the warning too', async ({ page }) => {
  await open(page, '/banner', { background: 'flash' }, false);
  await expect(page.getByTestId('tile').first()).toBeAttached();
  await expect(page.getByTestId('wash')).toHaveCount(0);
  await button(page, 'Start').tap();
  await expect(page.getByText(WARNING)).toBeVisible();
  await expect(page.getByTestId('wash')).toHaveCount(0);
  await button(page, 'I understand').tap();
  await expect(page.getByTestId('wash')).toHaveCount(1);
});
