import { checkItemCount } from './refusals';

const END_MARK = 0x06054b50;
const END_SIZE = 22;
const ENTRY_MARK = 0x02014b50;
const ENTRY_SIZE = 46;
const FULL = 0xffff;
/** Where the end record's fields, or their upper halves, are full in ZIP64. */
const ZIP64_FIELDS = [4, 6, 8, 10, 14, 18];

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) {
    crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  }
  return crc;
});

export function crc32(bytes: Uint8Array, soFar = 0): number {
  let crc = ~soFar;
  for (let at = 0, end = bytes.length; at < end; at++) {
    crc = (CRC_TABLE[(crc ^ (bytes[at] ?? 0)) & 0xff] ?? 0) ^ (crc >>> 8);
  }
  return ~crc;
}

/**
 * The CRC-32 that a zip's directory states for each entry. jszip keeps these to
 * itself, and its own check inflates every entry with no limit.
 */
export function statedChecksums(zip: Uint8Array): Map<string, number> {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.byteLength);
  const short = (at: number) => view.getUint16(at, true);
  const long = (at: number) => view.getInt32(at, true);

  let end = zip.length - END_SIZE;
  const earliest = end - FULL;
  while (long(end) !== END_MARK) {
    if (--end < earliest) throw new Error('The zip has no directory');
  }
  // No sign file needs ZIP64, and jszip can loop for ever on a damaged one.
  if (ZIP64_FIELDS.some(field => short(end + field) === FULL)) {
    throw new Error('The zip is ZIP64');
  }

  const decoder = new TextDecoder();
  const stated: [string, number][] = [];
  for (let at = end - long(end + 12); long(at) === ENTRY_MARK;) {
    const name = at + ENTRY_SIZE;
    const nameEnd = name + short(at + 28);
    stated.push([decoder.decode(zip.subarray(name, nameEnd)), long(at + 16)]);
    // The manifest and the logos' folder are entries, but not items.
    checkItemCount(stated.length - 2);
    at = nameEnd + short(at + 30) + short(at + 32);
  }
  return new Map(stated);
}
