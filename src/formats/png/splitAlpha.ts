import { Unzlib } from 'fflate';
import type { Png } from './readPng';
import { sparseZlib } from './sparseZlib';

// At most about 20 ms of work without a JIT.
const BYTES_PER_STEP = 65_536;
const SUB_FILTER = 1;

/** Its `rows` hold colour alone. */
export interface SplitPng extends Png {
  alphaRows?: Uint8Array;
}

/** Lets the screen have a turn during long work. */
export type Pause = () => Promise<void> | undefined;

async function inflate(packed: Uint8Array, size: number, pause: Pause) {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Unzlib(part => {
    bytes.set(part, filled);
    filled += part.length;
  });
  const step = 64 + Math.ceil((packed.length * BYTES_PER_STEP) / size);
  for (let at = 0; at < packed.length; at += step) {
    inflater.push(packed.subarray(at, at + step));
    await pause();
  }
  if (filled < size) throw new Error('The PNG ends early.');
  return bytes;
}

/** Filters a row that has no filter, so that flat colour turns to zeros. */
function subtractLeft(row: Uint8Array, pixelBytes: number) {
  for (let at = row.length - 1; at >= pixelBytes; at--) {
    row[at] = (row[at] ?? 0) - (row[at - pixelBytes] ?? 0);
  }
  return SUB_FILTER;
}

/**
 * PDF keeps transparency in a second image. A PNG filters each channel on its
 * own, so the two can be parted without working out a single pixel.
 */
export async function splitAlpha(image: Png, pause: Pause): Promise<SplitPng> {
  if (!image.hasAlpha) return image;
  const { width, height, bits, colours } = image;
  const alphaBytes = bits / 8;
  const colourBytes = colours * alphaBytes;
  const pixelBytes = colourBytes + alphaBytes;
  const rowOf = (bytesEach: number) => 1 + width * bytesEach;
  const rows = await inflate(image.rows, height * rowOf(pixelBytes), pause);
  const colour = sparseZlib(height * rowOf(colourBytes));
  const alpha = sparseZlib(height * rowOf(alphaBytes));
  // Two views of one row, so that zeros are passed four at a time.
  const words = new Int32Array(Math.ceil((width * pixelBytes) / 4));
  const bytes = new Uint8Array(words.buffer, 0, width * pixelBytes);

  function splitRow(y: number) {
    const start = y * rowOf(pixelBytes);
    const colourStart = y * rowOf(colourBytes) + 1;
    const alphaStart = y * rowOf(alphaBytes) + 1;
    bytes.set(rows.subarray(start + 1, start + rowOf(pixelBytes)));
    const filter = rows[start] || subtractLeft(bytes, pixelBytes);
    colour.put(colourStart - 1, filter);
    alpha.put(alphaStart - 1, filter);
    for (let word = 0, count = words.length; word < count; word++) {
      if (words[word] === 0) continue;
      for (let at = 4 * word; at < 4 * word + 4; at++) {
        const byte = bytes[at];
        if (!byte) continue;
        const part = at % pixelBytes;
        const x = (at - part) / pixelBytes;
        if (part < colourBytes)
          colour.put(colourStart + x * colourBytes + part, byte);
        else alpha.put(alphaStart + x * alphaBytes + part - colourBytes, byte);
      }
    }
  }

  for (let y = 0; y < height; y++) {
    splitRow(y);
    await pause();
  }
  return { ...image, rows: colour.finish(), alphaRows: alpha.finish() };
}
