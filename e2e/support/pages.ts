import { createCanvas, loadImage } from '@napi-rs/canvas';
import { readFile } from 'node:fs/promises';
import { button, expect } from './app';

/** Opens the Export sheet of a sign or a deck, with no reload once the app runs. */
export async function openExport(page, { id, title, signIds }) {
  const address = `/export/${signIds ? 'deck' : 'sign'}/${id}`;
  if (page.url().includes('/export/')) {
    await page.evaluate(address => {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, address);
  } else {
    await page.goto(address);
  }
  const shown = page
    .getByText(title, { exact: true })
    .filter({ visible: true });
  await expect(shown).toBeVisible();
}

/** Presses a button, and resolves to the file that it downloads. */
export async function downloadFrom(page, label) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, label).click(),
  ]);
  const bytes = await readFile(await download.path());
  return { name: download.suggestedFilename(), bytes };
}

/** The pages of a PDF, as pdf.js reads and draws them. */
export async function pagesOf(bytes) {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const data = new Uint8Array(bytes);
  const pdf = await pdfjs.getDocument({ data, stopAtErrors: true }).promise;
  const read = async (_, index) => {
    const page = await pdf.getPage(index + 1);
    const [, , width, height] = page.view;
    const { items } = await page.getTextContent();
    return {
      size: [width, height],
      text: items.map(item => item.str + (item.hasEOL ? ' ' : '')).join(''),
      async draw(scale = 1) {
        const canvas = createCanvas(width * scale, height * scale);
        const viewport = page.getViewport({ scale });
        await page.render({ canvas, viewport }).promise;
        return canvas;
      },
    };
  };
  return Promise.all(Array.from({ length: pdf.numPages }, read));
}

/** A canvas or a PNG's bytes as pixels, scaled to `size` if given. */
export async function pixelsOf(picture, size) {
  const image = Buffer.isBuffer(picture) ? await loadImage(picture) : picture;
  const { width, height } = size ?? image;
  const canvas = createCanvas(width, height).getContext('2d');
  canvas.imageSmoothingQuality = 'high';
  canvas.drawImage(image, 0, 0, width, height);
  const { data } = canvas.getImageData(0, 0, width, height);
  const at = (x, y) => {
    const start = 4 * (Math.round(y) * width + Math.round(x));
    return [...data.subarray(start, start + 3)];
  };
  return { width, height, data, at };
}

// Two renderers may put an edge this many pixels apart, and shade it differently.
const REACH = 2;
const TOLERANCE = 48;

function countStrays({ width, height, data }, { data: other }) {
  let strays = 0;
  for (let y = REACH; y < height - REACH; y++) {
    const end = 4 * ((y + 1) * width - REACH);
    for (let at = 4 * (y * width + REACH); at < end; at++) {
      if (Math.abs(data[at] - other[at]) <= TOLERANCE) continue;
      const near = [];
      for (let down = -REACH; down <= REACH; down++) {
        for (let across = -REACH; across <= REACH; across++) {
          near.push(other[at + 4 * (down * width + across)]);
        }
      }
      const off = Math.max(
        Math.min(...near) - data[at],
        data[at] - Math.max(...near),
      );
      if (off > TOLERANCE) strays++;
    }
  }
  return strays;
}

/** Counts the colour values in either picture with nothing like them in the other. */
export async function differenceOf(screenshot, picture) {
  const first = await pixelsOf(screenshot);
  const second = await pixelsOf(picture, first);
  return countStrays(first, second) + countStrays(second, first);
}
