import { unzlibSync } from 'fflate';
import type { Png } from './readPng';

const VISIBLE_ALPHA = 24;
const PALE_BRIGHTNESS = 210;
// Low, so that white lettering counts even beside a large coloured mark.
const PALE_SHARE = 0.1;

function paeth(left: number, above: number, corner: number) {
  const miss = (value: number) => Math.abs(left + above - corner - value);
  const nearer = miss(left) <= miss(above) ? left : above;
  return miss(nearer) <= miss(corner) ? nearer : corner;
}

const FILTERS: (typeof paeth)[] = [
  () => 0,
  left => left,
  (_, above) => above,
  (left, above) => (left + above) >> 1,
  paeth,
];

function* pixelRows({ rows, width }: Png, pixelBytes: number) {
  const bytes = unzlibSync(rows);
  let above = new Uint8Array(width * pixelBytes);
  for (let start = 0; start < bytes.length; start += 1 + above.length) {
    const predict = FILTERS[bytes[start] ?? 0] ?? paeth;
    const row = bytes.slice(start + 1, start + 1 + above.length);
    row.forEach((change, at) => {
      const back = at - pixelBytes;
      row[at] =
        change + predict(row[back] ?? 0, above[at] ?? 0, above[back] ?? 0);
    });
    yield (above = row);
  }
}

/**
 * Whether white paper would swallow part of a logo. Only pixels beside clear
 * ones count: a white letter on a red disc shows anywhere. For small images.
 */
export function hasPaleOutline(png: Png): boolean {
  if (!png.hasAlpha) return false;
  const { width, colours } = png;
  const sampleBytes = png.bits / 8;
  const pixelBytes = (colours + 1) * sampleBytes;
  let outline = 0;
  let pale = 0;
  for (const row of pixelRows(png, pixelBytes)) {
    const sample = (x: number, channel: number) =>
      row[x * pixelBytes + channel * sampleBytes] ?? 255;
    const shows = (x: number) => sample(x, colours) >= VISIBLE_ALPHA;
    for (let x = 0; x < width; x++) {
      if (!shows(x) || (shows(x - 1) && shows(x + 1))) continue;
      const brightness =
        0.3 * sample(x, 0) +
        0.6 * sample(x, 1 % colours) +
        0.1 * sample(x, 2 % colours);
      outline++;
      if (brightness >= PALE_BRIGHTNESS) pale++;
    }
  }
  return pale > PALE_SHARE * outline;
}
