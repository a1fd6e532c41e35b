import { BAD_LINKS, startLogoSite } from '../test/support/logoSite';
import { test as base, button, expect, field } from './support/app';
import { storedPaths, storedRecords } from './support/library';
import { importFile, loadedLogo } from './support/logos';

const test = base.extend({
  site: async ({ page }, run) => {
    const site = await startLogoSite();
    await page.clock.install();
    await page.goto('/logos');
    await run(site);
    await site.stop();
  },
});

test.use({ expectedErrors: /Failed to load resource|blocked by CORS policy/ });

async function openLinkSheet(page) {
  await button(page, 'Import').click();
  await button(page, 'Link').click();
}

async function submit(page, link) {
  await field(page, 'Link').fill(link);
  await button(page.getByRole('dialog'), 'Import').click();
}

async function expectNothingSaved(page) {
  expect(await storedRecords(page, 'logos')).toEqual([]);
  expect(await storedPaths(page)).toEqual([]);
}

test('Acceptance 11: Offline link import', async ({ page, context, site }) => {
  await openLinkSheet(page);
  await context.setOffline(true);
  await submit(page, site.link('Acme ring.png'));
  await expect(page.getByRole('alert')).toHaveText(
    'No connection – try Photos or Files.',
  );
  await expectNothingSaved(page);
  expect(site.requests).toHaveLength(0);

  await context.setOffline(false);
  await field(page, 'Link').press('Enter');
  await loadedLogo(button(page, 'Acme ring'));
});

test('a link is followed through a redirect, and up to 10 MB', async ({
  page,
  site,
}) => {
  for (const name of ['moved', 'at-limit']) {
    await openLinkSheet(page);
    await submit(page, ` ${site.link(name)} `);
    await loadedLogo(button(page, name));
  }
  expect(await storedRecords(page, 'logos')).toMatchObject(
    Array(2).fill({ source: 'link', width: 1000 }),
  );
  expect(site.requests.filter(({ headers }) => headers.referer)).toHaveLength(
    0,
  );
});

test('each bad link gets its own message and is hung up on', async ({
  page,
  site,
}) => {
  const refusal = ['no-browsers', "That site doesn't let a browser app fetch"];
  for (const [name, message] of [...BAD_LINKS, refusal]) {
    await openLinkSheet(page);
    await submit(page, site.link(name));
    await expect(page.getByRole('alert')).toContainText(message);
    await expect.poll(() => site.unfinished.size).toBe(0);
    await button(page, 'Close').click();
  }
  await expectNothingSaved(page);
});

test('a trickle ends after 15 s, or when the sheet is closed', async ({
  page,
  site,
}) => {
  await openLinkSheet(page);
  await submit(page, site.link('trickle'));
  await expect.poll(() => site.unfinished.size).toBe(1);
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('alert')).toContainText('longer than 15 seconds');
  await expect.poll(() => site.unfinished.size).toBe(0);

  await submit(page, site.link('trickle'));
  await expect.poll(() => site.unfinished.size).toBe(1);
  await button(page, 'Close').click();
  await expect.poll(() => site.unfinished.size, { timeout: 8000 }).toBe(0);
  await expectNothingSaved(page);
});

test('an SVG runs no script and requests nothing', async ({ page, site }) => {
  const link = site.link('moved');
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9" onload="fetch('${link}')">
    <style>@import url(${link});</style><script>fetch('${link}')</script>
    <image href="${link}" width="9" height="9"/></svg>`;
  await importFile(page, {
    name: 'Busy.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(drawing),
  });
  await loadedLogo(button(page, 'Busy'));
  expect(site.requests).toHaveLength(0);
});
