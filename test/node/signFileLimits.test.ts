import { strToU8, zipSync } from 'fflate';
import { crc32 } from 'node:zlib';
import { LIMITS } from '../../src/constants/limits';
import { readSignFile, writeSignFile } from '../../src/formats/signFile';
import { newLayer } from '../../src/sign/newLayer';
import { aDeck, aLogo, aSign } from '../support/records';
import { aPng, foreignFile, itemsOf, unzipped } from '../support/signFiles';

// The byte limits are scaled down to keep the suite fast.
jest.mock('../../src/constants/limits', () => {
  const real = jest.requireActual('../../src/constants/limits');
  const { signFileBytes, signFileEntryBytes, signFileItemBytes } = real.LIMITS;
  return {
    ...real,
    LIMITS: {
      ...real.LIMITS,
      signFileItemBytes: signFileItemBytes / 4,
      signFileBytes: signFileBytes / 64,
      signFileEntryBytes: signFileEntryBytes / 64,
    },
  };
});

const NOTHING = { signs: [], decks: [], logos: [], folders: [] };
const times = (length, make) =>
  Array.from({ length }, (_, at) => make(`${at}`));

function chunk(name, data) {
  const bytes = Buffer.concat([
    Buffer.from(`size${name}`),
    data,
    Buffer.alloc(4),
  ]);
  bytes.writeUInt32BE(data.length);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
  return bytes;
}

const PNG = aPng();
const joined = (...parts) => new Uint8Array(Buffer.concat(parts));

const pngOfLength = length =>
  joined(
    PNG.slice(0, -12),
    chunk('fiLl', Buffer.alloc(length - PNG.length - 12)),
    PNG.slice(-12),
  );

function pngStating(width, height) {
  const header = Buffer.from(PNG.slice(16, 29));
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  return joined(PNG.slice(0, 8), chunk('IHDR', header), PNG.slice(33));
}

const logosOf = pngs => pngs.map((png, at) => ({ ...aLogo(`${at}`), png }));
const written = pngs => writeSignFile({ ...NOTHING, logos: logosOf(pngs) });
const deflated = pngs =>
  foreignFile(
    { logos: times(pngs.length, aLogo) },
    Object.fromEntries(pngs.map((png, at) => [`logos/${at}.png`, png])),
  );

const fullPngs = last => [
  ...times(6, () => pngOfLength(LIMITS.signFileEntryBytes)),
  pngOfLength(last),
];

const roomIn = zip =>
  LIMITS.signFileBytes -
  Math.max(zip.length, joined(...Object.values(unzipped(zip).entries)).length);

/** Each case gives an attempt that is `over` its limit by 0 or 1. */
test.each([
  [
    'one item',
    'MB of text',
    over => {
      const [untitledItem] = itemsOf({
        decks: [aDeck('d', [], { title: '' })],
      });
      const freeBytes =
        LIMITS.signFileItemBytes - JSON.stringify(untitledItem).length;
      const title = 'x'.repeat(freeBytes + over);
      return readSignFile(foreignFile({ decks: [aDeck('d', [], { title })] }));
    },
  ],
  [
    'slides',
    'at most 25,000',
    over =>
      readSignFile(
        foreignFile({
          signs: [aSign('s')],
          decks: [
            aDeck(
              'd',
              times(25_000 + over, () => 's'),
            ),
          ],
        }),
      ),
  ],
  [
    'a name',
    "can't be read",
    over =>
      readSignFile(
        foreignFile({
          signs: [aSign('s', { nameText: '𠮷'.repeat(500 + over) })],
        }),
      ),
  ],
  [
    'layers',
    "can't be read",
    over =>
      readSignFile(
        foreignFile({
          signs: [
            aSign('s', { layers: times(100 + over, id => newLayer(id, {})) }),
          ],
        }),
      ),
  ],
  [
    'pixels',
    "can't be read",
    over => readSignFile(deflated([pngStating(8000, 8000 + over)])),
  ],
  [
    'items read',
    'at most 25,000',
    over =>
      readSignFile(
        foreignFile(
          {},
          {
            'manifest.json': strToU8(
              JSON.stringify({
                version: 1,
                items: [{ type: 'deck', data: aDeck('d', []) }],
                folders: times(24_999 + over, String),
              }),
            ),
          },
        ),
      ),
  ],
  [
    'items written',
    'at most 25,000',
    over =>
      writeSignFile({
        ...NOTHING,
        decks: [aDeck('d', [])],
        folders: times(24_999 + over, String),
      }),
  ],
  [
    'an entry read',
    'MB of signs',
    over =>
      readSignFile(deflated([pngOfLength(LIMITS.signFileEntryBytes + over)])),
  ],
  [
    'an entry written',
    'MB of signs',
    over => written([pngOfLength(LIMITS.signFileEntryBytes + over)]),
  ],
  [
    'the unpacked size',
    'a file holds at most',
    over => {
      const room = roomIn(deflated(fullPngs(1000)));
      return readSignFile(deflated(fullPngs(1000 + room + over)));
    },
  ],
  [
    'the packed size read',
    'a file holds at most',
    over => {
      const padded = length =>
        foreignFile({}, { pad: new Uint8Array(length) }, { level: 0 });
      return readSignFile(
        padded(LIMITS.signFileBytes - padded(0).length + over),
      );
    },
  ],
  [
    'the size written',
    'a file holds at most',
    async over => {
      const room = roomIn(await written(fullPngs(1000)));
      const bytes = await written(fullPngs(1000 + room + over));
      return over || readSignFile(bytes);
    },
  ],
])(
  '%s: taken at the limit and refused just over it',
  async (_, message, attempt) => {
    await attempt(0);
    await expect(attempt(1)).rejects.toThrow(message);
  },
);

const directoryOf = zip => Buffer.from(zip.buffer).indexOf('PK\x01\x02');

test('inflation stops at the limit, whatever size the zip states', async () => {
  const zip = zipSync({
    'manifest.json': new Uint8Array(40 * LIMITS.signFileEntryBytes),
  });
  new DataView(zip.buffer).setUint32(directoryOf(zip) + 24, 100, true);
  await expect(readSignFile(zip)).rejects.toThrow('MB of signs');
});

test('an entry that no item names is never inflated', async () => {
  const zip = foreignFile(
    { signs: [aSign('s')] },
    { other: new Uint8Array(2 * LIMITS.signFileBytes) },
  );
  expect((await readSignFile(zip)).signs).toHaveLength(1);
});
