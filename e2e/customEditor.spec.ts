import { newLayer } from '../src/sign/newLayer';
import { fixtureBytes } from '../test/support/fixtures';
import { aDeck, aLogo, aSign } from '../test/support/records';
import { button, drawnSign, expect, field, test } from './support/app';
import { expectAccessible } from './support/axe';
import { inkOf, openDisplay } from './support/display';
import { seedLibrary, storedRecords } from './support/library';
import { loadedLogo } from './support/logos';
import { touchScreen } from './support/touch';

async function openEditor(page, fields = {}) {
  await seedLibrary(
    page,
    {
      signs: [aSign('ana', { nameText: 'Ana Silva', ...fields })],
      logos: [aLogo('ring')],
    },
    { 'logos/ring.png': fixtureBytes('logos/ring-transparent.png') },
  );
  await page.goto('/signs/ana');
  await button(page, 'Custom editor').click();
  await expect(button(page, 'Add layer')).toBeVisible();
}

async function addLayer(page, kind) {
  await button(page, 'Add layer').click();
  await button(page.getByRole('dialog'), kind).click();
}

const stored = page =>
  expect.poll(async () => (await storedRecords(page, 'signs'))[0]);
const canvasOf = page => page.getByTestId('canvas').getByRole('img').first();

/** Turns shares of the sign, plus an offset in points, into a place on the screen. */
async function placesOn(page) {
  const { x, y, width, height } = await canvasOf(page).boundingBox();
  return (across, down, offset = 0) => [
    x + across * width + offset,
    y + down * height + offset,
  ];
}

test('looking and selecting leave a template as it is, and the first edit moves nothing', async ({
  page,
}) => {
  await openEditor(page, { detailText: 'LH 454' });
  const before = await inkOf(canvasOf(page));
  const at = await placesOn(page);
  await (await touchScreen(page)).tap(at(0.5, 0.4));
  await expect(field(page, 'Name')).toHaveValue('Ana Silva');
  await expect(button(page, 'Undo')).toBeDisabled();
  await stored(page).toMatchObject({ templateId: 'name', layers: [] });

  await button(page, 'Yellow').click();
  await stored(page).toMatchObject({
    templateId: 'custom',
    layers: [{ role: 'name', colour: '#ffd60a' }, { role: 'detail' }],
  });
  const after = await inkOf(canvasOf(page));
  for (const side in before) expect(after[side]).toBeCloseTo(before[side], 0);
  await expectAccessible(page);
});

test('a finger moves a layer onto a guide, a mouse resizes it, and each drag is one step', async ({
  page,
}) => {
  const shape = newLayer('box', {
    kind: 'shape',
    x: 0.1,
    y: 0.1,
    w: 0.2,
    h: 0.4,
  });
  await openEditor(page, { templateId: 'custom', layers: [shape] });
  const at = await placesOn(page);
  const touch = await touchScreen(page);
  await touch.down(at(0.2, 0.3));
  await touch.move(at(0.3, 0.4));
  await touch.move(at(0.5, 0.5, 5));
  await expect(page.getByTestId('guide')).toHaveCount(2);
  await touch.move(at(0.5, 0.5, 9));
  await expect(page.getByTestId('guide')).toHaveCount(0);
  await touch.move(at(0.5, 0.5, -4));
  await touch.up();
  await stored(page).toMatchObject({ layers: [{ x: 0.4, y: 0.3, w: 0.2 }] });
  await expect(page.getByTestId('guide')).toHaveCount(0);

  await page.mouse.move(...at(0.6, 0.7));
  await page.mouse.down();
  await page.mouse.move(...at(1, 1, 12), { steps: 5 });
  await page.mouse.up();
  await stored(page).toMatchObject({ layers: [{ x: 0.4, w: 0.6, h: 0.7 }] });

  await button(page, 'Undo').click();
  await button(page, 'Undo').click();
  await stored(page).toMatchObject({ layers: [shape] });
  await expect(button(page, 'Undo')).toBeDisabled();
  await button(page, 'Redo').click();
  await stored(page).toMatchObject({ layers: [{ x: 0.4, w: 0.2 }] });
});

test('a design of text, logo and shape goes on to serve the next guest', async ({
  page,
}) => {
  await openEditor(page);
  await button(page, 'Navy').click();
  await addLayer(page, 'Shape');
  await button(page, 'Ellipse').click();
  await button(page, 'Send back').click();
  await addLayer(page, 'Logo');
  await button(page, 'Ring').click();
  await loadedLogo(canvasOf(page));
  await addLayer(page, 'Text');
  await field(page, 'Text').fill('Welcome');
  await page.getByRole('combobox', { name: 'Font' }).selectOption('Lora');
  await page.getByRole('combobox', { name: 'Size' }).selectOption('40 pt');
  await button(page, 'Bold').click();
  await button(page, 'Left').click();
  await button(page, 'Name').click();
  await field(page, 'Name').fill('山田');
  await stored(page).toMatchObject({
    nameText: '山田',
    background: '#0b1f4b',
    layers: [
      { kind: 'shape', shape: 'ellipse', z: 0 },
      { role: 'name', text: '', z: 1 },
      { kind: 'logo', logoId: 'ring' },
      { fontFamily: 'Lora', fontSize: 40, bold: false, align: 'left' },
    ],
  });

  await button(page, 'Back').click();
  await field(page, 'Name').fill('Ben Okoro');
  await expect(drawnSign(page, 'Ben Okoro, Welcome')).toBeVisible();
  await button(page, 'Back').click();
  await field(page, 'Next guest').fill('Cho Min');
  await page.keyboard.press('Enter');
  await loadedLogo(drawnSign(page.getByTestId('stage'), 'Cho Min, Welcome'));
});

test('the keyboard selects, moves, resizes, deletes and undoes', async ({
  page,
}) => {
  await openEditor(page, {
    templateId: 'custom',
    layers: [newLayer('name', { role: 'name' })],
  });
  await button(page, 'Name').press('Enter');
  for (const key of [
    'ArrowRight',
    'ArrowRight',
    'ArrowUp',
    'Shift+ArrowLeft',
  ]) {
    await page.keyboard.press(key);
  }
  const moved = { layers: [{ x: 0.27, y: 0.24, w: 0.49, h: 0.5 }] };
  await stored(page).toMatchObject(moved);
  await page.keyboard.press('Delete');
  await stored(page).toMatchObject({ layers: [] });
  await page.keyboard.press('Control+z');
  await stored(page).toMatchObject(moved);
});

test('a sign takes 100 layers and refuses another', async ({ page }) => {
  const layers = Array.from({ length: 99 }, (_, z) =>
    newLayer(`${z}`, { kind: 'shape', z }),
  );
  await openEditor(page, { templateId: 'custom', layers });
  await addLayer(page, 'Name');
  await stored(page).toHaveProperty('layers.length', 100);
  await button(page, 'Add layer').click();
  await expect(page.getByRole('alert')).toContainText('at most 100 layers');
});

test('Add names applies a custom design to each guest', async ({ page }) => {
  const layers = [
    newLayer('name', { role: 'name' }),
    newLayer('greeting', { text: 'Welcome' }),
  ];
  await seedLibrary(page, {
    signs: [aSign('ana', { nameText: 'Ana', templateId: 'custom', layers })],
    decks: [aDeck('panel', [])],
  });
  await page.goto('/decks/panel/names');
  await field(page, 'Names').fill('Ben Okoro\nCho Min');
  await button(page, 'Design').click();
  await button(page, 'Ana').click();
  await button(page, 'Add 2 signs').click();
  await button(page, 'Play').click();
  await expect(
    drawnSign(page.getByTestId('stage'), 'Ben Okoro, Welcome'),
  ).toBeVisible();
});

test('Display keeps a custom design in landscape on an upright phone', async ({
  page,
}) => {
  const layers = [newLayer('name', { role: 'name' })];
  const sign = await openDisplay(page, { templateId: 'custom', layers });
  await expect(sign).toHaveJSProperty('offsetWidth', 844);
});
