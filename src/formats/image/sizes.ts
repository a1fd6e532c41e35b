import type { Size } from '../../types/scene';

/** Throws, as a DataView does, on reading past the end. */
type SizeReader = (view: DataView, bytes: Uint8Array) => Size | undefined;

/** Far more than any real header takes, so megabytes of filler fail quickly. */
const MAX_STEPS = 50_000;

export const ascii = (bytes: Uint8Array, at: number, length = 4): string =>
  String.fromCharCode(...bytes.subarray(at, at + length));

export const pngSize: SizeReader = (view, bytes) =>
  ascii(bytes, 12) === 'IHDR'
    ? { width: view.getUint32(16), height: view.getUint32(20) }
    : undefined;

export const gifSize: SizeReader = view => ({
  width: view.getUint16(6, true),
  height: view.getUint16(8, true),
});

export const bmpSize: SizeReader = view => ({
  width: view.getInt32(18, true),
  // Negative when the rows run from the top.
  height: Math.abs(view.getInt32(22, true)),
});

const startsFrame = (marker: number) =>
  marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

/** Skips whole segments, since the EXIF one holds a thumbnail's frame. */
export const jpegSize: SizeReader = view => {
  for (let at = 2, step = 0; step < MAX_STEPS; step++) {
    const marker = view.getUint8(at + 1);
    const isPadding = view.getUint8(at) !== 0xff || marker === 0xff;
    if (!isPadding && startsFrame(marker)) {
      return { width: view.getUint16(at + 7), height: view.getUint16(at + 5) };
    }
    at += isPadding ? 1 : 2 + view.getUint16(at + 2);
  }
};

export const webpSize: SizeReader = (view, bytes) => {
  const bits = (at: number, from: number, count: number) =>
    (view.getUint32(at, true) >>> from) % 2 ** count;
  switch (ascii(bytes, 12)) {
    case 'VP8 ':
      return { width: bits(26, 0, 14), height: bits(26, 16, 14) };
    case 'VP8L':
      return { width: bits(21, 0, 14) + 1, height: bits(21, 14, 14) + 1 };
    case 'VP8X':
      return { width: bits(24, 0, 24) + 1, height: bits(26, 8, 24) + 1 };
  }
};

/** The boxes on the way to the sizes, with the length of each one's header. */
const HEIF_PARENTS = new Map([
  ['meta', 12],
  ['iprp', 8],
  ['ipco', 8],
]);

/** HEIC and AVIF also list tiles and thumbnails; the picture is the largest. */
export const heifSize: SizeReader = (view, bytes) => {
  let largest = { width: 0, height: 0 };
  let end = bytes.length;
  for (let at = 0, step = 0; at < end && step < MAX_STEPS; step++) {
    const length = view.getUint32(at);
    if (length < 8) break;
    const name = ascii(bytes, at + 4);
    if (name === 'ispe') {
      const width = view.getUint32(at + 12);
      const height = view.getUint32(at + 16);
      if (width * height > largest.width * largest.height) {
        largest = { width, height };
      }
    }
    if (HEIF_PARENTS.has(name)) end = at + length;
    at += HEIF_PARENTS.get(name) ?? length;
  }
  return largest;
};
