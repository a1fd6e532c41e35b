import { LIMITS } from '../../constants/limits';
import type { Size } from '../../types/scene';
import { imageSizeOf, imageTypeOf } from '../image';
import { ascii } from '../image/sizes';
import { crc32 } from './checksums';

const SIGNATURE_SIZE = 8;
/** A chunk's length, name and checksum. */
const CHUNK_OVERHEAD = 12;

function isWhole(png: Uint8Array): boolean {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  let hasPixels = false;
  for (let at = SIGNATURE_SIZE; at + CHUNK_OVERHEAD <= png.length;) {
    const next = at + CHUNK_OVERHEAD + view.getUint32(at);
    if (next > png.length) break;
    if (crc32(png.subarray(at + 4, next - 4)) !== view.getInt32(next - 4))
      break;
    const name = ascii(png, at + 4);
    if (name === 'IEND') return hasPixels;
    hasPixels ||= name === 'IDAT';
    at = next;
  }
  return false;
}

/** The true size of a whole PNG within the pixel limit; otherwise null. */
export function soundPngSize(bytes: Uint8Array): Size | null {
  const size = imageTypeOf(bytes) === 'png' ? imageSizeOf(bytes) : null;
  const fits = size && size.width * size.height <= LIMITS.logoPixels;
  return fits && isWhole(bytes) ? size : null;
}
