import { strFromU8, Unzlib, Zlib } from 'fflate';
import type { Size } from '../../types/scene';
import { joinBytes, ref, type PdfFile } from './PdfFile';

// About 20 ms of work without a JIT.
const BYTES_PER_STEP = 65_536;
const CHANNELS: Record<number, { colours: number; hasAlpha: boolean }> = {
  0: { colours: 1, hasAlpha: false },
  2: { colours: 3, hasAlpha: false },
  4: { colours: 1, hasAlpha: true },
  6: { colours: 3, hasAlpha: true },
};

/** Rows as a PNG holds them, filtered and compressed, which PDF reads too. */
export interface PdfImage extends Size {
  bits: number;
  colours: number;
  rows: Uint8Array;
  alphaRows?: Uint8Array;
}

/** Lets the screen have a turn during long work. */
export type Pause = () => Promise<void> | undefined;

function chunksOf(png: Uint8Array, view: DataView) {
  const chunks = [];
  for (let at = 8; at + 12 <= png.length; at += 12 + view.getUint32(at)) {
    chunks.push({
      type: strFromU8(png.subarray(at + 4, at + 8), true),
      data: png.subarray(at + 8, at + 8 + view.getUint32(at)),
    });
  }
  return chunks;
}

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
async function splitAlpha(image: PdfImage, pause: Pause): Promise<PdfImage> {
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

/** Undefined for an interlaced PNG, and one with a palette or a colour key. */
export async function toPdfImage(png: Uint8Array, pause: Pause) {
  const view = new DataView(png.buffer, png.byteOffset, png.length);
  const chunks = chunksOf(png, view);
  const dataOf = (type: string) =>
    chunks.filter(chunk => chunk.type === type).map(chunk => chunk.data);
  const channels = CHANNELS[view.getUint8(25)];
  const isInterlaced = view.getUint8(28) !== 0;
  if (!channels || isInterlaced || dataOf('tRNS').length > 0) return undefined;
  const image: PdfImage = {
    width: view.getUint32(16),
    height: view.getUint32(20),
    bits: view.getUint8(24),
    colours: channels.colours,
    rows: joinBytes(dataOf('IDAT')),
  };
  return channels.hasAlpha ? splitAlpha(image, pause) : image;
}

export function addImage(file: PdfFile, image: PdfImage): number {
  const { width, height, bits, alphaRows } = image;
  const entries = (colours: number) =>
    `/Type/XObject/Subtype/Image/Width ${width}/Height ${height}/Interpolate true` +
    `/ColorSpace/Device${colours === 1 ? 'Gray' : 'RGB'}/BitsPerComponent ${bits}` +
    `/Filter/FlateDecode/DecodeParms<</Predictor 15/Colors ${colours}` +
    `/BitsPerComponent ${bits}/Columns ${width}>>`;
  const mask = alphaRows
    ? `/SMask ${ref(file.addStream(entries(1), alphaRows))}`
    : '';
  return file.addStream(entries(image.colours) + mask, image.rows);
}
