import fc from 'fast-check';
import { crc32, inflateSync } from 'node:zlib';
import { PNG } from 'pngjs';
import { hasPaleOutline } from '../../src/formats/png/hasPaleOutline';
import { readPng } from '../../src/formats/png/readPng';
import { sparseZlib } from '../../src/formats/png/sparseZlib';
import { splitAlpha } from '../../src/formats/png/splitAlpha';
import { fixtureBytes } from '../support/fixtures';

const SEEDED = { seed: 20270107 };
const noPause = () => undefined;

function chunk(type, data) {
  const bytes = Buffer.concat([
    Buffer.from(`....${type}`),
    data,
    Buffer.alloc(4),
  ]);
  bytes.writeUInt32BE(data.length);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
  return bytes;
}

/** Wraps one of a PDF's images as a PNG again, for pngjs to decode. */
function decode({ width, height, bits }, colours, rows) {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  header.set([bits, colours - 1], 8);
  const png = Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', header),
    chunk('IDAT', rows),
    chunk('IEND', Buffer.alloc(0)),
  ]);
  return PNG.sync.read(png).data;
}

test('zlib reads back any bytes with any gaps between them', () => {
  const gap = fc.oneof(fc.nat(6), fc.nat(270), fc.nat(20_000));
  const steps = fc.array(fc.tuple(gap, fc.nat(255)), { size: 'medium' });
  const everyGapAndByte = Array.from({ length: 600 }, (_, n) => [n, n % 256]);
  const leastCompressible = Array(5000).fill([0, 128]);
  fc.assert(
    fc.property(steps, gap, (steps, tail) => {
      const size = steps.reduce((sum, [zeros]) => sum + zeros + 1, tail);
      const bytes = Buffer.alloc(size);
      const stream = sparseZlib(size);
      let at = -1;
      for (const [zeros, byte] of steps) {
        at += zeros + 1;
        stream.put(at, (bytes[at] = byte));
      }
      return inflateSync(stream.finish()).equals(bytes);
    }),
    {
      ...SEEDED,
      examples: [
        [everyGapAndByte, 0],
        [leastCompressible, 0],
      ],
    },
  );
});

test('colour and transparency survive the split, in every kind of PNG', async () => {
  const pictures = fc.record({
    width: fc.integer({ min: 1, max: 9 }),
    height: fc.integer({ min: 1, max: 9 }),
    pattern: fc.array(fc.oneof(fc.constant(0), fc.nat(255)), { minLength: 1 }),
    colorType: fc.constantFrom(0, 2, 4, 6),
    bitDepth: fc.constantFrom(8, 16),
    filterType: fc.integer({ min: -1, max: 4 }),
  });
  await fc.assert(
    fc.asyncProperty(pictures, async ({ width, height, pattern, ...kind }) => {
      const size = (width * height * kind.bitDepth) / 2;
      const data = Buffer.alloc(size, Buffer.from(pattern));
      const png = PNG.sync.write({ width, height, data }, kind);
      const split = await splitAlpha(readPng(png), noPause);

      const colour = decode(split, split.colours, split.rows);
      const alpha = split.alphaRows && decode(split, 1, split.alphaRows);
      const joined = colour.map((value, at) =>
        alpha && at % 4 === 3 ? alpha[at - 1] : value,
      );
      expect(joined).toEqual(PNG.sync.read(png).data);
    }),
    SEEDED,
  );
});

test.each([-1, 0])(
  'a flat logo stays small, with PNG filter %i',
  async filterType => {
    const ring = PNG.sync.read(
      Buffer.from(fixtureBytes('logos/ring-transparent.png')),
    );
    const split = await splitAlpha(
      readPng(PNG.sync.write(ring, { filterType })),
      noPause,
    );
    expect(split.rows.length + split.alphaRows.length).toBeLessThan(80_000);
  },
);

test('a PNG that is cut short is refused, not drawn in part', async () => {
  const png = fixtureBytes('logos/ring-transparent.png').subarray(0, 20_000);
  await expect(splitAlpha(readPng(png), noPause)).rejects.toThrow();
});

const COLOURS = {
  '.': [0, 0, 0, 0],
  ',': [255, 255, 255, 0],
  W: [255, 255, 255, 255],
  K: [0, 0, 0, 255],
  R: [220, 30, 60, 255],
  G: [255, 190, 40, 255],
};

test.each([
  ['white lettering', '.WW.W.WW.', true],
  ['a red mark beside white lettering', '.RRRRRRRR.W.W.', true],
  ['black lettering on clear white', ',KK,K,KK,', false],
  ['a white letter on a red disc', '.RWWWWWR.', false],
  ['a golden mark', '.GGG.', false],
  ['a logo on a white sheet', 'WWKWKWW', false],
])('white paper swallows %s (%s): %s', (_, row, isSwallowed) => {
  const data = Buffer.from([...row.repeat(3)].flatMap(pixel => COLOURS[pixel]));
  for (const filterType of [0, 1, 2, 3, 4]) {
    for (const colorType of [4, 6]) {
      const png = PNG.sync.write(
        { width: row.length, height: 3, data },
        { filterType, colorType },
      );
      expect(hasPaleOutline(readPng(png))).toBe(isSwallowed);
    }
  }
});
