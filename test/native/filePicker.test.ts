import { Platform } from 'react-native';
import { copyIn, filePicker } from '../../src/platform/native/filePicker';
import { disk, File, reactNativeFs } from '../support/phoneDisk';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('../support/phoneDisk').reactNativeFs,
);
jest.mock('expo-file-system', () => jest.requireActual('../support/phoneDisk'));

const BYTES = new Uint8Array([1, 2, 3]);
const DOCUMENT = 'content://provider/document/';

function pick(os, uri, content = BYTES) {
  jest.replaceProperty(Platform, 'OS', os);
  const result = new File(uri);
  disk.set(result.path, content);
  File.pickFileAsync.mockResolvedValue({ result, canceled: false });
  return filePicker.pick('any');
}

afterEach(() => {
  disk.clear();
  jest.restoreAllMocks();
});

test('a logo is picked among images, and cancelling gives null', async () => {
  File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });
  expect(await filePicker.pick('image')).toBeNull();
  expect(File.pickFileAsync).toHaveBeenLastCalledWith({
    mimeTypes: ['image/*'],
  });
});

test('the copy that iOS hands over has its name, and goes on release', async () => {
  const file = await pick(
    'ios',
    'file:///tmp/app-Inbox/K%C3%B6hler%20100%25.png',
  );
  expect(file).toMatchObject({ name: 'Köhler 100%.png', size: 3 });
  expect(await file.read()).toEqual(BYTES);
  await file.release();
  expect(disk.size).toBe(0);
});

test.each([
  ['primary%3ADownload%2FAcme%20logo.png', 'Acme logo.png'],
  ['primary%3Aguests.csv', 'guests.csv'],
  ['image%3A1000000034', ''],
  ['acc%3D1%3Bdoc%3Dencoded%3DxY7', ''],
])('the Android document %s is called "%s", and stays', async (id, name) => {
  const file = await pick('android', DOCUMENT + id);
  expect(file).toMatchObject({ name, size: 3 });
  expect(await file.read()).toEqual(BYTES);
  await file.release();
  expect([...disk.keys()]).toEqual([DOCUMENT + id]);
});

test('a film reports its size without being copied', async () => {
  const file = await pick('android', `${DOCUMENT}7`, { length: 4e9 });
  expect(file.size).toBe(4e9);
  expect(disk.size).toBe(1);
  await file.release();
  expect(disk.size).toBe(1);
});

test('a provider that states no size is measured by its copy', async () => {
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(0);
  expect(await pick('android', `${DOCUMENT}7`)).toMatchObject({ size: 3 });
});

test('a copy that fails halfway leaves nothing', async () => {
  jest.spyOn(reactNativeFs, 'copyFile').mockImplementation(async (_, to) => {
    disk.set(to, BYTES);
    throw new Error('ENOSPC');
  });
  await expect(copyIn(`${DOCUMENT}7`, '')).rejects.toThrow('ENOSPC');
  expect(disk.size).toBe(0);
});
