import { Linking, Platform } from 'react-native';
import { createIncoming } from '../../src/platform/native/incoming';
import { disk } from '../support/phoneDisk';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('../support/phoneDisk').reactNativeFs,
);
jest.mock('expo-file-system', () => jest.requireActual('../support/phoneDisk'));

const BYTES = new Uint8Array([1, 2, 3]);
const DOCUMENT = 'content://provider/document/primary%3AAna.gbns';
const { url, path, left } = Platform.select({
  ios: {
    url: 'file:///My%20Phone/Documents/Inbox/J%C3%B6rg.gbns',
    path: '/My Phone/Documents/Inbox/Jörg.gbns',
    left: [],
  },
  android: { url: DOCUMENT, path: DOCUMENT, left: [DOCUMENT] },
});

let incoming;

const nextFiles = () => new Promise(resolve => incoming.listen(resolve));
const openIn = url => Linking.addEventListener.mock.lastCall[1]({ url });

beforeEach(() => {
  incoming = createIncoming();
  disk.clear();
  disk.set(path, BYTES);
  Linking.getInitialURL.mockResolvedValue(url);
});

test('the launch file arrives once, later ones as they come, and no copy stays', async () => {
  const [cold] = await nextFiles();
  expect(await cold.read()).toEqual(BYTES);
  await cold.release();

  disk.set(path, BYTES.slice(1));
  const coming = nextFiles();
  openIn('https://example.invalid/Ana.gbns');
  openIn(url);
  const [warm] = await coming;
  expect(warm.size).toBe(2);
  await warm.release();
  expect(Linking.getInitialURL).toHaveBeenCalledTimes(1);
  expect([...disk.keys()]).toEqual(left);
});

test('a file that has gone is reported', async () => {
  disk.clear();
  await expect(nextFiles()).rejects.toThrow();
});

test('a new root view receives its own launch file', async () => {
  await nextFiles();
  disk.set(path, BYTES.slice(2));
  incoming = createIncoming();
  const [launchFile] = await nextFiles();
  expect(launchFile.size).toBe(1);
});
