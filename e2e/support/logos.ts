import { PNG } from 'pngjs';
import { fixturePath } from '../../test/support/fixtures';
import { button, expect } from './app';

export const logoCase = name => fixturePath(`logos/${name}`);

/** Imports a path, or `{ name, mimeType, buffer }`, through the import sheet. */
export async function importFile(page, file, source = 'Files') {
  await button(page, 'Import').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await choosing).setFiles(file);
}

/** Drags files from the desktop onto the page. */
export async function dropFiles(page, files) {
  const session = await page.context().newCDPSession(page);
  const data = { items: [], files, dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop']) {
    await session.send('Input.dispatchDragEvent', {
      type,
      data,
      x: 150,
      y: 30,
    });
  }
}

function withPixels(bytes) {
  const { width, height, data } = PNG.sync.read(Buffer.from(bytes));
  /** `[r, g, b, a]` at shares of the width and height. */
  const at = (x, y) => {
    const start = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
    return [...data.subarray(start, start + 4)];
  };
  return { width, height, data, at };
}

export async function loadedLogo(holder) {
  const image = holder.locator('img');
  await expect(image).toBeVisible();
  await image.evaluate(element => element.decode());
  return image;
}

/** The stored PNG behind the one logo in `holder`. */
export async function storedPixels(holder) {
  const image = await loadedLogo(holder);
  const base64 = await image.evaluate(async ({ src }) => {
    const reader = new FileReader();
    reader.readAsDataURL(await (await fetch(src)).blob());
    await new Promise(resolve => (reader.onload = resolve));
    return reader.result.split(',')[1];
  });
  return withPixels(Buffer.from(base64, 'base64'));
}

/** That logo as the screen shows it, with whatever is behind it. */
export const shownPixels = async holder =>
  withPixels(await (await loadedLogo(holder)).screenshot());
