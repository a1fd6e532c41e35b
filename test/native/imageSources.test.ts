import * as Clipboard from 'expo-clipboard';
import { AppState } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { imageSources } from '../../src/platform/native/imageSources';
import { PhotosDenied } from '../../src/services/imageSources';
import { disk } from '../support/phoneDisk';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('../support/phoneDisk').reactNativeFs,
);
jest.mock('expo-file-system', () => jest.requireActual('../support/phoneDisk'));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('expo-clipboard', () => ({
  addClipboardListener: jest.fn(),
  getImageAsync: jest.fn(),
  hasImageAsync: jest.fn(),
}));

const BYTES = new Uint8Array([1, 2, 3, 4]);

async function expectTemporary(file) {
  expect(file).toMatchObject({ name: '', size: BYTES.length });
  expect(await file.read()).toEqual(BYTES);
  await file.release();
  expect(disk.size).toBe(0);
}

function pickPhoto(response) {
  launchImageLibrary.mockResolvedValue(response);
  return imageSources.pickPhoto();
}

afterEach(() => jest.clearAllMocks());

test('a photo is picked as it is, neither resized nor converted', async () => {
  disk.set('/My Phone/tmp/5F1C.jpg', BYTES);
  const photo = {
    uri: 'file:///My%20Phone/tmp/5F1C.jpg',
    fileName: '5F1C.jpg',
  };
  await expectTemporary(await pickPhoto({ assets: [photo] }));
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    assetRepresentationMode: 'current',
  });
});

test('cancelling, a refused permission and a failure are told apart', async () => {
  expect(await pickPhoto({ didCancel: true })).toBeNull();
  await expect(pickPhoto({ errorCode: 'permission' })).rejects.toBeInstanceOf(
    PhotosDenied,
  );
  await expect(pickPhoto({ errorCode: 'others' })).rejects.not.toBeInstanceOf(
    PhotosDenied,
  );
});

test('the clipboard gives its image, or null', async () => {
  Clipboard.getImageAsync.mockResolvedValue({
    data: 'data:image/png;base64,AQID\nBA==\n',
  });
  await expectTemporary(await imageSources.readClipboard());
  expect(Clipboard.getImageAsync).toHaveBeenCalledWith({ format: 'png' });
  Clipboard.getImageAsync.mockResolvedValue(null);
  expect(await imageSources.readClipboard()).toBeNull();
});

test('the clipboard is watched without being read, also across apps', async () => {
  const subscription = { remove: jest.fn() };
  Clipboard.addClipboardListener.mockReturnValue(subscription);
  AppState.addEventListener.mockReturnValue(subscription);
  Clipboard.hasImageAsync.mockResolvedValueOnce(false).mockResolvedValue(true);

  const listener = jest.fn();
  const stop = imageSources.watchClipboard(listener);
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  onAppState('active');
  await new Promise(setImmediate);
  expect(listener.mock.calls).toEqual([[false], [true]]);
  expect(Clipboard.getImageAsync).not.toHaveBeenCalled();

  stop();
  expect(subscription.remove).toHaveBeenCalledTimes(2);
});
