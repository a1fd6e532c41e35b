import { union } from '../src/sign/boxes';
import { LANDSCAPE } from '../src/sign/frames';
import { nameCases } from '../test/support/fixtures';
import { aSign } from '../test/support/records';
import { drawnName } from '../test/support/scenes';
import { button, drawnSign, expect, field, test } from './support/app';
import { seedLibrary } from './support/library';

async function openEditor(page) {
  await seedLibrary(page, { signs: [aSign('a', { nameText: 'Ana' })] });
  await page.goto('/signs/a');
  await expect(drawnSign(page, 'Ana')).toBeVisible();
}

async function typeName(page, name) {
  await field(page, 'Name').fill(name);
  await expect(drawnSign(page, name)).toBeVisible();
}

test('a fallback font is fetched only when a name needs it', async ({
  page,
}) => {
  const fetched = [];
  page.on('request', request => {
    fetched.push(...(request.url().match(/\w+_[47]00[A-Za-z]+|Twemoji/) ?? []));
  });
  await openEditor(page);
  await typeName(page, 'Łukasz Nguyễn-O’Connor');
  expect(fetched).toEqual(['Inter_700Bold']);
  await typeName(page, '山田');
  expect(fetched).toEqual(['Inter_700Bold', 'NotoSansJP_700Bold']);
});

test('the browser puts the ink of every name where its scene says', async ({
  page,
}) => {
  await openEditor(page);
  for (const { nameText } of nameCases()) {
    await typeName(page, nameText);
    const [sign, ...paths] = await drawnSign(page, nameText).evaluate(sign =>
      [sign, ...sign.querySelectorAll('path')].map(part =>
        part.getBoundingClientRect().toJSON(),
      ),
    );
    const drawn = union(paths);
    const ink = union(drawnName({ nameText }).lines.map(line => line.ink));
    const scaled = length =>
      expect.closeTo((length * sign.width) / LANDSCAPE.width, 0);
    expect(
      [drawn.x - sign.x, drawn.y - sign.y, drawn.width, drawn.height],
      nameText,
    ).toEqual([ink.x, ink.y, ink.width, ink.height].map(scaled));
  }
});

test.describe('when a font fails to load', () => {
  test.use({ expectedErrors: /Failed to load resource/ });

  test('the editor says so, and trying again draws the name', async ({
    page,
  }) => {
    await openEditor(page);
    await page.route(/NotoSansHebrew/, route => route.abort());
    await field(page, 'Name').fill('דוד');
    await expect(page.getByText("A font couldn't be loaded.")).toBeVisible();
    await expect(drawnSign(page, 'Ana')).toBeHidden();

    await page.unroute(/NotoSansHebrew/);
    await button(page, 'Try again').tap();
    await expect(drawnSign(page, 'דוד')).toBeVisible();
  });
});
