import {
  backUpLibrary,
  shareSignFile,
} from '../../src/store/thunks/shareSignFile';
import { aDeck, aLogo, aSign, TIME } from '../support/records';
import { unzipped } from '../support/signFiles';
import { aDevice } from './support';

const small = { width: 4, height: 4 };
const LIBRARY = {
  signs: [
    aSign('ana', {
      nameText: 'Ana',
      logoIds: ['ring'],
      madeForDeckId: 'panel',
      shownAt: TIME,
    }),
    aSign('ben', { nameText: 'Ben' }),
    aSign('cho', { nameText: 'Cho', logoIds: ['other'] }),
  ],
  decks: [aDeck('panel', ['ana', 'ben', 'ana'])],
  logos: [
    aLogo('ring', { ...small, fileUri: 'logos/on-this-device.png' }),
    aLogo('other', { ...small, name: 'Other' }),
  ],
  logoFolders: [{ id: 'f', name: 'Secret clients' }],
};

test.each([
  ['sign', 'ana', ['ana', 'ring'], 'Ana.gbns'],
  ['deck', 'panel', ['ana', 'ben', 'panel', 'ring'], 'Morning panel.gbns'],
  ['logo', 'ring', ['ring'], 'Ring.gbns'],
])('a shared %s carries only what it needs', async (kind, id, ids, name) => {
  const device = await aDevice(LIBRARY);
  const bytes = await device.send(shareSignFile({ kind, id }));

  const { entries, text, manifest } = unzipped(bytes);
  expect(device.services.share.sent[0].split('/').at(-1)).toBe(name);
  expect(Object.keys(entries)).toEqual(['manifest.json', 'logos/ring.png']);
  expect(manifest.version).toBe(1);
  expect(manifest.items.map(item => item.data.id)).toEqual(ids);
  expect(text).not.toMatch(/Cho|Secret|on-this-device|"shownAt":"/);
  expect(text.includes('panel')).toBe(kind === 'deck');
  await (await aDevice()).receive(bytes);
});

test('a back-up leaves out references to records that could not be read', async () => {
  const { services } = await aDevice(LIBRARY);
  services.keyValue.texts.set('signs:ben', '{').set('logos:ring', '{');
  const bytes = await (await aDevice({}, services)).send(backUpLibrary());

  const fresh = await aDevice();
  await fresh.receive(bytes);
  expect(
    fresh.library().signs.map(sign => [sign.title, sign.logoIds.length]),
  ).toEqual([
    ['Ana', 0],
    ['Cho', 1],
  ]);
});

test.each([
  ['gone', contents => contents.delete('logos/other.png')],
  ['cut short', contents => contents.set('logos/other.png', new Uint8Array(9))],
])(
  'a logo whose picture is %s is named, and nothing is sent',
  async (_, harm) => {
    const device = await aDevice(LIBRARY);
    harm(device.services.files.contents);
    await expect(device.send(backUpLibrary())).rejects.toThrow(
      '“Other” is damaged',
    );
    expect(device.services.share.sent).toEqual([]);
  },
);

test('an empty library says that there is nothing to back up', async () => {
  await expect((await aDevice()).send(backUpLibrary())).rejects.toThrow(
    'no signs or logos',
  );
});
