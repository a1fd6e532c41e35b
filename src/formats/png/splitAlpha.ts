import { Unzlib, Zlib } from 'fflate';
import { joinBytes } from '../joinBytes';
import type { Png } from './readPng';

// About 20 ms of work without a JIT.
const BYTES_PER_STEP = 65_536;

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

/** Compresses the bytes from `first` to `end` of every pixel that it is fed. */
function channel(
  first: number,
  end: number,
  pixelBytes: number,
  width: number,
) {
  const parts: Uint8Array[] = [];
  const deflater = new Zlib({ level: 4 }, part => parts.push(part));
  const step = end - first;
  const kept = new Uint8Array(1 + width * step);
  return {
    addRow(row: Uint8Array) {
      kept.set(row.subarray(0, 1));
      const { length } = row;
      for (let byte = first; byte < end; byte++) {
        let to = 1 + byte - first;
        for (let from = 1 + byte; from < length; from += pixelBytes) {
          kept[to] = row[from] ?? 0;
          to += step;
        }
      }
      deflater.push(kept);
    },
    finish() {
      deflater.push(new Uint8Array(), true);
      return joinBytes(parts);
    },
  };
}

/**
 * PDF keeps transparency in a second image. A PNG filters each channel on its
 * own, so the two can be parted without working out a single pixel.
 */
export async function splitAlpha(image: Png, pause: Pause): Promise<SplitPng> {
  if (!image.hasAlpha) return image;
  const { width, height, bits, colours } = image;
  const colourBytes = (colours * bits) / 8;
  const pixelBytes = colourBytes + bits / 8;
  const rowBytes = 1 + width * pixelBytes;
  const rows = await inflate(image.rows, height * rowBytes, pause);
  const colour = channel(0, colourBytes, pixelBytes, width);
  const alpha = channel(colourBytes, pixelBytes, pixelBytes, width);
  for (let at = 0; at < rows.length; at += rowBytes) {
    const row = rows.subarray(at, at + rowBytes);
    colour.addRow(row);
    alpha.addRow(row);
    await pause();
  }
  return { ...image, rows: colour.finish(), alphaRows: alpha.finish() };
}
