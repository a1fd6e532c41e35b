import { LIMITS } from '../../src/constants/limits';
import { fetchLinkedImage } from '../../src/services/logoImport/fetchLinkedImage';
import { selectLogos } from '../../src/store/slices/logosSlice';
import { importLogo } from '../../src/store/thunks/logos';
import { downloadStandIn } from '../standIns/download';
import { outsideFileStandIn } from '../standIns/filePicker';
import { fixtureBytes } from '../support/fixtures';
import { startStore } from '../support/store';

const ring = fixtureBytes('logos/ring-transparent.png');

const aFile = (fields = {}, bytes = ring) => ({
  ...outsideFileStandIn('Ring.png', bytes),
  release: jest.fn(async () => undefined),
  ...fields,
});

function statingSize(width, height) {
  const png = Buffer.from(ring);
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  return aFile({}, png);
}

let store;
beforeEach(async () => {
  store = await startStore();
});

const add = file => store.dispatch(importLogo(file));

async function expectRefusal(file, message) {
  await expect(add(file)).rejects.toThrow(message);
  expect(file.release).toHaveBeenCalledTimes(1);
  expect(store.services.files.contents.size).toBe(0);
  expect(selectLogos(store.getState())).toEqual([]);
}

test('an imported logo is there after a restart', async () => {
  const file = aFile();
  await store.dispatch(importLogo(file, 'photos', 'Hotels'));
  expect(file.release).toHaveBeenCalledTimes(1);
  const [logo] = selectLogos((await startStore(store.services)).getState());
  expect(logo).toMatchObject({
    name: 'Ring',
    source: 'photos',
    folder: 'Hotels',
    width: 1000,
  });
  expect(await store.services.files.read(logo.fileUri)).toEqual(ring);
});

test("a logo takes its file's name, which never picks its path", async () => {
  const names = [
    'Acme v1.2.PNG',
    'Acme v1.2',
    '../up.png',
    '',
    'x'.repeat(501),
  ];
  const logos = [];
  for (const name of names) logos.push(await add(aFile({ name })));
  expect(logos.map(logo => logo.name)).toEqual([
    'Acme v1.2',
    'Acme v1.2 (2)',
    '../up',
    'Logo',
    'Logo (2)',
  ]);
  for (const { id, fileUri } of logos) expect(fileUri).toBe(`logos/${id}.png`);
});

test('a file over 40 MB is refused unread', async () => {
  const file = aFile({ size: LIMITS.logoBytes + 1, read: jest.fn() });
  await expectRefusal(file, 'The limit for a logo is 40 MB.');
  expect(file.read).not.toHaveBeenCalled();
  expect(await add(aFile({ size: LIMITS.logoBytes }))).toMatchObject({
    name: 'Ring',
  });
});

test('an image over 64 megapixels is refused undecoded', async () => {
  const toPng = jest.spyOn(store.services.images, 'toPng');
  await expectRefusal(statingSize(64_001, 1000), 'The limit is 64 megapixels.');
  await expectRefusal(statingSize(0, 1000), 'That image is damaged.');
  expect(toPng).not.toHaveBeenCalled();
  expect(await add(statingSize(64_000, 1000))).toMatchObject({
    width: 1600,
    height: 25,
  });
});

test.each([
  ['files', 'write'],
  ['keyValue', 'setMany'],
])('nothing stays when %s.%s fails', async (service, call) => {
  jest.spyOn(store.services[service], call).mockRejectedValue(new Error());
  await expectRefusal(aFile(), "Couldn't save – free up space");
});

describe('a typed link', () => {
  function requestFor(typed) {
    const download = downloadStandIn();
    download.response = {
      contentType: 'IMAGE/PNG; charset=binary',
      bytes: ring,
    };
    const get = jest.spyOn(download, 'get');
    return { get, file: fetchLinkedImage(download, typed) };
  }

  test.each([
    [
      ' HTTP://acme.test/a b.png?v=2#top\n',
      'http://acme.test/a%20b.png?v=2#top',
      'a b.png',
    ],
    [
      'www.acme.test:8443/100%.png',
      'https://www.acme.test:8443/100%.png',
      '100%.png',
    ],
  ])('%j asks for %s', async (typed, url, name) => {
    const { get, file } = requestFor(typed);
    expect(await file).toMatchObject({ name });
    expect(get.mock.lastCall[0]).toBe(url);
  });

  test.each([
    'file:///logo.png',
    'ftp://acme.test/a.png',
    'data:image/png,',
    'acme logo',
    'https://',
  ])('%j is refused unasked', async typed => {
    const { get, file } = requestFor(typed);
    await expect(file).rejects.toThrow('starts with http:// or https://');
    expect(get).not.toHaveBeenCalled();
  });
});
