import type { Size } from '../../types/scene';
import {
  ascii,
  bmpSize,
  gifSize,
  heifSize,
  jpegSize,
  pngSize,
  webpSize,
} from './sizes';

const RASTERS = [
  { type: 'png', start: /^\x89PNG\r\n\x1a\n/, sizeOf: pngSize },
  { type: 'jpeg', start: /^\xff\xd8\xff/, sizeOf: jpegSize },
  { type: 'webp', start: /^RIFF[^]{4}WEBP/, sizeOf: webpSize },
  { type: 'gif', start: /^GIF8[79]a/, sizeOf: gifSize },
  { type: 'bmp', start: /^BM[^]{13}\0{3}/, sizeOf: bmpSize },
  { type: 'avif', start: /^[^]{4}ftypavi[fs]/, sizeOf: heifSize },
  { type: 'heic', start: /^[^]{4}ftyp(he[iv].|m[is]f1)/, sizeOf: heifSize },
] as const;

export type ImageType = (typeof RASTERS)[number]['type'] | 'svg';

const SVG_PREAMBLE_BYTES = 16_384;

function rasterOf(bytes: Uint8Array) {
  const first = ascii(bytes, 0, 18);
  return RASTERS.find(({ start }) => start.test(first));
}

/** Looks at the first element, so a web page with a drawing in it isn't one. */
function isSvg(bytes: Uint8Array) {
  const markup = new TextDecoder()
    .decode(bytes.subarray(0, SVG_PREAMBLE_BYTES))
    .replace(/<!--[^]*?(-->|$)/g, '');
  return /^\s*</.test(markup) && /<(?:\w+:)?(\w+)/.exec(markup)?.[1] === 'svg';
}

/** Goes by content, since names and declared types are often wrong. */
export function imageTypeOf(bytes: Uint8Array): ImageType | null {
  return rasterOf(bytes)?.type ?? (isSvg(bytes) ? 'svg' : null);
}

/**
 * The pixels as stored, before any EXIF turn, read without decoding them.
 * Null for SVG, for a damaged header and for anything that isn't an image.
 */
export function imageSizeOf(bytes: Uint8Array): Size | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  try {
    const size = rasterOf(bytes)?.sizeOf(view, bytes);
    return size && size.width > 0 && size.height > 0 ? size : null;
  } catch {
    // The file ends inside its header.
    return null;
  }
}
