import { readdirSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { fixturePath } from '../test/support/fixtures';
import {
  test as app,
  button,
  drawnSign,
  expect,
  field,
  tab,
} from './support/app';
import { startHost } from './support/host';
import { storedRecords } from './support/library';
import { downloadFrom, pagesOf } from './support/pages';

const test = app.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  host: async ({}, run) => {
    const host = await startHost();
    await run(host);
    host.stop();
  },
  baseURL: ({ host }, run) => run(host.origin),
});

async function visitOnce(page) {
  await page.goto('/');
  await page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
  );
}

async function createSign(page, name) {
  await button(page, 'Create sign').click();
  await button(page, 'Name only').click();
  await field(page, 'Name').fill(name);
}

const expectDrawn = (page, name) =>
  expect(drawnSign(page, name).locator('path').first()).toBeVisible();

test('the first screen needs at most 1.1 MB of script, and no PDF, zip or CSV code', async ({
  page,
}) => {
  const scripts = [];
  page.on('response', response => {
    if (response.request().resourceType() === 'script')
      scripts.push(response.body());
  });
  await page.goto('/');
  await expect(page.getByText('No signs yet')).toBeVisible();

  const code = await Promise.all(scripts);
  const gzipped = Buffer.concat(code.map(script => gzipSync(script)));
  expect(gzipped.length).toBeGreaterThan(100_000);
  expect(gzipped.length).toBeLessThanOrEqual(1_100_000);
  const marks = [
    '/Type3',
    'RenderingCancelledException',
    'Corrupted zip',
    'UndetectableDelimiter',
  ];
  expect(marks.filter(mark => Buffer.concat(code).includes(mark))).toEqual([]);
});

test('the app can be installed, and asks for persistent storage', async ({
  page,
  context,
}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await page.goto('/settings');
  await page.waitForFunction(() => window.askedToPersist);

  const browser = await context.newCDPSession(page);
  const manifest = await browser.send('Page.getAppManifest');
  expect(manifest).toMatchObject({
    errors: [],
    manifest: { name: 'Hailcard' },
  });
  const { installabilityErrors } = await browser.send(
    'Page.getInstallabilityErrors',
  );
  // Playwright's windows are private ones.
  expect(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
  ).toEqual([]);
});

test.describe('after one visit', () => {
  test.use({ serviceWorkers: 'allow' });
  test.slow();

  test('everything works with the network off, and no other origin is asked', async ({
    page,
    context,
    host,
  }) => {
    const origins = new Set();
    context.on('request', request => {
      if (!request.url().startsWith('data:'))
        origins.add(new URL(request.url()).origin);
    });
    await visitOnce(page);
    host.stop();
    await context.setOffline(true);

    await test.step('a first Japanese name, its PDF and the viewer', async () => {
      await page.reload();
      await createSign(page, '髙橋');
      await expectDrawn(page, '髙橋');
      await button(page, 'Export').click();
      const { bytes } = await downloadFrom(page, 'Save PDF');
      expect(await pagesOf(bytes)).toMatchObject([{ text: '髙橋' }]);
      await button(page, 'Open saved PDF').click();
      await expect(drawnSign(page, 'Page 1')).toBeVisible();
    });

    await test.step('a sign file and a guest list', async () => {
      await page.goto('/');
      const choosing = page.waitForEvent('filechooser');
      await button(page, 'Open file').click();
      await (
        await choosing
      ).setFiles(fixturePath('sign-files/deck-of-three.gbns'));
      await button(page, 'Import').click();
      await expect.poll(() => storedRecords(page, 'decks')).toHaveLength(1);
      const [deck] = await storedRecords(page, 'decks');
      await page.goto(`/decks/${deck.id}/names`);
      await field(page, 'Names').fill('김민준\nمحمد');
      await button(page, 'Add 2 signs').click();
      await expect.poll(() => storedRecords(page, 'signs')).toHaveLength(6);
      await page.goto(`/decks/${deck.id}/play?start=3`);
      await expectDrawn(page, '김민준');
    });

    await test.step('every tab, and the licences', async () => {
      await page.goto('/');
      for (const name of ['Logos', 'Banner', 'Charades', 'Settings']) {
        await tab(page, name).click();
        await expect(page.getByRole('heading', { name })).toBeVisible();
      }
      await page.goto('/about');
      await button(page, 'Licences').click();
      await expect(button(page, 'fontkit')).toBeVisible();
    });

    await test.step('every other file of the build', async () => {
      const files = readdirSync('dist', {
        recursive: true,
        withFileTypes: true,
      })
        .filter(entry => entry.isFile() && entry.parentPath !== 'dist')
        .map(entry => `${entry.parentPath}/${entry.name}`.slice('dist'.length));
      const kept = await page.evaluate(
        files => Promise.all(files.map(async file => (await fetch(file)).ok)),
        files,
      );
      expect(kept).toEqual(files.map(() => true));
    });
    expect([...origins]).toEqual([host.origin]);
  });

  test('an update leaves a sign up, and arrives once the app is closed', async ({
    page,
    context,
    host,
  }) => {
    const isUpdated = window =>
      window.locator('body[data-updated]').isVisible();
    await visitOnce(page);
    await createSign(page, 'Ana Silva');
    await button(page, 'Display').click();
    await expect(page).toHaveURL(/display$/);
    const sign = await drawnSign(page, 'Ana Silva').elementHandle();

    host.publishUpdate();
    await page.evaluate(async () => {
      window.registration = await navigator.serviceWorker.ready;
      await window.registration.update();
    });
    await page.waitForFunction(() => window.registration.waiting);
    const second = await context.newPage();
    await second.goto('/');
    expect(await isUpdated(second)).toBe(false);
    await second.close();
    expect(await sign.isVisible()).toBe(true);

    // The app stays closed between tries.
    await expect
      .poll(async () => {
        await page.goto('/');
        return isUpdated(page).finally(() => page.goto('about:blank'));
      })
      .toBe(true);
    await page.goto('/');
    await expect(page.getByText('Ana Silva')).toBeVisible();
  });
});
