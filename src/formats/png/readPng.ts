import type { Size } from '../../types/scene';
import { ascii } from '../image/sizes';
import { joinBytes } from '../joinBytes';

const CHANNELS: Record<number, { colours: number; hasAlpha: boolean }> = {
  0: { colours: 1, hasAlpha: false },
  2: { colours: 3, hasAlpha: false },
  4: { colours: 1, hasAlpha: true },
  6: { colours: 3, hasAlpha: true },
};

export interface Png extends Size {
  bits: number;
  colours: number;
  hasAlpha: boolean;
  /** Still filtered and compressed, which is a form that PDF reads too. */
  rows: Uint8Array;
}

function chunksOf(png: Uint8Array, view: DataView) {
  const chunks = [];
  for (let at = 8; at + 12 <= png.length; at += 12 + view.getUint32(at)) {
    chunks.push({
      type: ascii(png, at + 4),
      data: png.subarray(at + 8, at + 8 + view.getUint32(at)),
    });
  }
  return chunks;
}

/** Undefined for an interlaced PNG, and one with a palette or a colour key. */
export function readPng(png: Uint8Array): Png | undefined {
  const view = new DataView(png.buffer, png.byteOffset, png.length);
  const chunks = chunksOf(png, view);
  const dataOf = (type: string) =>
    chunks.filter(chunk => chunk.type === type).map(chunk => chunk.data);
  const channels = CHANNELS[view.getUint8(25)];
  const isInterlaced = view.getUint8(28) !== 0;
  if (!channels || isInterlaced || dataOf('tRNS').length > 0) return undefined;
  return {
    ...channels,
    width: view.getUint32(16),
    height: view.getUint32(20),
    bits: view.getUint8(24),
    rows: joinBytes(dataOf('IDAT')),
  };
}
