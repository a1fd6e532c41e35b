import { strToU8, zipSync } from 'fflate';
import { editSign } from '../../src/store/thunks/signs';
import { fixtureBytes } from '../support/fixtures';
import { aDeck, aLogo, aSign } from '../support/records';
import {
  aPng,
  foreignFile,
  itemsOf,
  unzipped,
  withoutIds,
} from '../support/signFiles';
import { aDevice } from './support';

const signFile = name => fixtureBytes(`sign-files/${name}`);
const titles = items => items.map(item => item.title ?? item.name);
const manifestOnly = text => zipSync({ 'manifest.json': strToU8(text) });
const withPicture = bytes =>
  foreignFile({ logos: [aLogo('l')] }, { 'logos/l.png': bytes });

test('a file with only the basic fields opens under new ids', async () => {
  const device = await aDevice();
  await device.receive(signFile('deck-of-three.gbns'));

  const { signs, decks, logos } = (
    await aDevice({}, device.services)
  ).library();
  expect(titles(signs)).toEqual(['Ana Silva', 'Ben Okoro', '山田']);
  expect(decks[0].signIds).toEqual(signs.map(sign => sign.id));
  expect(signs[0].logoIds).toEqual([logos[0].id]);
  expect(JSON.stringify([signs, decks, logos])).not.toMatch(/"[sdl]\d"|file:/);
  expect([...device.services.files.contents]).toEqual([
    [`logos/${logos[0].id}.png`, fixtureBytes('logos/ring-transparent.png')],
  ]);
});

test('a second import adds (2) and a third (3)', async () => {
  const device = await aDevice();
  for (let time = 0; time < 3; time++) {
    await device.receive(signFile('deck-of-three.gbns'));
  }
  const { signs, decks, logos } = device.library();
  const thrice = name => [name, `${name} (2)`, `${name} (3)`];
  expect(titles(decks)).toEqual(thrice('Morning panel'));
  expect(titles(logos)).toEqual(thrice('Ring'));
  expect(titles(signs.filter(sign => sign.nameText === '山田'))).toEqual(
    thrice('山田'),
  );
});

test('a number skips the names that the file itself brings', async () => {
  const named = (...names) =>
    names.map((title, at) => aSign(`s${at}`, { title }));
  const device = await aDevice({ signs: named('Ana') });
  await device.receive(
    foreignFile({ signs: named('Ana', 'Ana (2)', 'Ana', 'Ben', 'Ben') }),
  );
  expect(titles(device.library().signs).join()).toBe(
    'Ana,Ana (3),Ana (2),Ana (4),Ben,Ben',
  );
});

test('a title of its own outlasts an edit of the name, and a plain one follows', async () => {
  const device = await aDevice({ signs: [aSign('here', { nameText: 'Ana' })] });
  const basic = (id, title) => ({
    ...aSign(id, { nameText: 'Ana' }),
    title,
    renamed: undefined,
  });
  await device.receive(
    foreignFile({ signs: [basic('a', 'Gate 4'), basic('b', 'Ana')] }),
  );
  for (const { id } of device.library().signs) {
    device.dispatch(editSign(id, { nameText: 'Ben' }));
  }
  expect(titles(device.library().signs)).toEqual(['Ben', 'Gate 4', 'Ben']);
});

test('CSS colours, other ISO times, a byte-order mark and stray entries are taken', async () => {
  const signs = [
    aSign('a', { background: 'navy', createdAt: '2027-01-05' }),
    aSign('b', {
      background: 'rgb(1, 2, 3)',
      createdAt: '2027-01-05T10:30+01:00',
    }),
  ];
  const text = JSON.stringify({ version: 1, items: itemsOf({ signs }) });
  const device = await aDevice();
  await device.receive(
    zipSync({
      'manifest.json': strToU8(`\ufeff${text}`),
      __MACOSX: { '._x': aPng() },
    }),
  );
  expect((await aDevice({}, device.services)).library().signs).toMatchObject([
    { background: '#000080', createdAt: '2027-01-05T00:00:00.000Z' },
    { background: '#010203' },
  ]);
});

test.each(['__proto__', 'constructor', 'a/b', 'signs:x'])(
  'the id %s picks no path and no key',
  async id => {
    const records = {
      signs: [aSign(id, { logoIds: [id], madeForDeckId: id })],
      decks: [aDeck(id, [id, id])],
      logos: [aLogo(id, { fileUri: '../../elsewhere.png' })],
    };
    const device = await aDevice();
    await device.receive(foreignFile(records, { [`logos/${id}.png`]: aPng() }));

    const {
      signs: [sign],
      decks: [deck],
      logos: [logo],
    } = device.library();
    expect(sign).toMatchObject({ logoIds: [logo.id], madeForDeckId: deck.id });
    expect(deck.signIds).toEqual([sign.id, sign.id]);
    expect(logo.fileUri).toMatch(/^logos\/[\da-f-]{36}\.png$/);
    expect([...device.services.files.contents.keys()]).toEqual([logo.fileUri]);
  },
);

test.each([
  [30, 20, 30, 20],
  [1600, 8, 1600, 8],
  [3200, 8, 1600, 4],
])(
  'a logo of %i×%i is kept at %i×%i, whatever the file states',
  async (w, h, width, height) => {
    const device = await aDevice();
    await device.receive(withPicture(aPng(w, h)));
    expect(device.library().logos).toMatchObject([{ width, height }]);
  },
);

test('a later version is refused as such', async () => {
  const device = await aDevice();
  await expect(device.receive(signFile('newer-version.gbns'))).rejects.toThrow(
    'Made by a newer version.',
  );
});

test.each(
  Object.entries({
    'a file cut short': signFile('cut-short.gbns'),
    'a logo with no picture': signFile('missing-logo.gbns'),
    'an empty file': new Uint8Array(),
    'some other zip': zipSync({ 'xl/workbook.xml': strToU8('<x/>') }),
    'a manifest that is not JSON': manifestOnly('{"version": 1, "items": ['),
    'a manifest with no version': manifestOnly('{"items": []}'),
    'an unknown item': manifestOnly(
      '{"version":1,"items":[{"type":"x","data":{}}]}',
    ),
    'text that is not UTF-8': zipSync({
      'manifest.json': strToU8(
        '{"version":1,"items":[],"folders":["Köln"]}',
        true,
      ),
    }),
    'a colour that is none': foreignFile({
      signs: [aSign('s', { background: 'url(x)' })],
    }),
    'two signs with one id': foreignFile({ signs: [aSign('s'), aSign('s')] }),
    'a deck with a missing sign': foreignFile({
      decks: [aDeck('d', ['toString'])],
    }),
    'a sign with a missing logo': foreignFile({
      signs: [aSign('s', { logoIds: ['l'] })],
    }),
    'a JPEG for a logo': withPicture(fixtureBytes('logos/f-exif-rotated.jpg')),
    'half a PNG': withPicture(aPng().slice(0, 50)),
    'a PNG with a wrong byte': withPicture(
      aPng().map((byte, at) => (at === 44 ? ~byte : byte)),
    ),
  }),
)('%s is refused, and nothing is saved', async (_, bytes) => {
  const device = await aDevice();
  await expect(device.receive(bytes)).rejects.toThrow("File can't be read.");
  expect(device.services.keyValue.texts.size).toBe(0);
  expect(device.services.files.contents.size).toBe(0);
});

test.each([
  ['files', 'write'],
  ['keyValue', 'setMany'],
])(
  'an import leaves nothing behind when %s.%s fails',
  async (service, call) => {
    const device = await aDevice();
    jest
      .spyOn(device.services[service], call)
      .mockRejectedValueOnce(new Error());
    await expect(
      device.receive(signFile('deck-of-three.gbns')),
    ).rejects.toThrow("Couldn't save – free up space");
    expect(Object.values(device.library()).flat()).toEqual([]);
    expect(device.services.keyValue.texts.size).toBe(0);
    expect(device.services.files.contents.size).toBe(0);
  },
);

test('the version 1 file opens with every field it holds', async () => {
  const bytes = signFile('version-1.gbns');
  const { items, folders } = unzipped(bytes).manifest;
  const [signs, decks, logos] = ['sign', 'deck', 'logo'].map(wanted =>
    items.filter(({ type }) => type === wanted).map(({ data }) => data),
  );
  const device = await aDevice();
  await device.receive(bytes);
  expect(withoutIds(device.library())).toMatchObject(
    withoutIds({ signs, decks, logos }),
  );
  expect(device.library().folders).toEqual(folders);
});
