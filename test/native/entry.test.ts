import { keyValueStandIn } from '../standIns/keyValue';
import { fontBytes } from '../support/fontFiles';
import '../support/likeHermes';
import { disk, File, reactNativeFs } from '../support/phoneDisk';

const SLOW = { timeout: 30_000 };

const keyValue = keyValueStandIn();
const keepAwake = jest.fn(async () => undefined);
const shareAsync = jest.fn(async () => undefined);

const FONTS = {
  'inter/700Bold/Inter_700Bold': 'Inter Bold',
  'noto-sans-jp/700Bold/NotoSansJP_700Bold': 'Noto Sans JP Bold',
};

const NATIVE_LIBRARIES = {
  '@dr.pogodin/react-native-fs': reactNativeFs,
  '@react-native-async-storage/async-storage': {
    createAsyncStorage: () => keyValue,
  },
  '@react-native-community/netinfo': { configure() {} },
  'expo-asset': {
    Asset: {
      fromModule: face => ({
        async downloadAsync() {
          disk.set(`/${face}`, fontBytes(face));
          return { localUri: `file:///${face}` };
        },
      }),
    },
  },
  'expo-audio': {},
  'expo-file-system': { File },
  'expo-keep-awake': {
    activateKeepAwakeAsync: keepAwake,
    deactivateKeepAwake() {},
    useKeepAwake() {},
  },
  'expo-sharing': { shareAsync },
  'react-native-blob-util': {},
  'react-native-sensors': {},
};

function launch() {
  // Undoes the test set-up's TextDecoder: the entry has to install its own.
  jest.resetModules();
  jest.requireActual('expo/src/winter');
  expect(() => new TextDecoder('utf-16be')).toThrow();

  for (const [name, library] of Object.entries(NATIVE_LIBRARIES)) {
    jest.doMock(name, () => library);
  }
  for (const [file, face] of Object.entries(FONTS)) {
    jest.doMock(`@expo-google-fonts/${file}.ttf`, () => face);
  }
  const { AppRegistry, Share } = jest.requireActual('react-native');
  jest.spyOn(Share, 'share').mockImplementation(({ url }) => shareAsync(url));
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index.ts');
  const [, getRoot] = register.mock.calls.findLast(([name]) => name === 'main');
  return jest.requireActual('react').createElement(getRoot());
}

test('the phone entry starts, shows a sign and shares its PDF', async () => {
  const app = launch();
  const library = jest.requireActual('@testing-library/react-native/pure');
  const { fireEvent, render, userEvent, waitFor } = library;
  const screen = render(app);
  const press = async name =>
    userEvent.press(await screen.findByRole('button', { name }, SLOW));

  await press('Create sign');
  await press('Name only');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Zoë 髙橋');

  await press('Export');
  await press('Save PDF');
  await screen.findByRole('button', { name: 'Open saved PDF' }, SLOW);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), SLOW);
  const shared = new File(shareAsync.mock.calls[0][0]);
  expect(shared.name).toBe('Zoë 髙橋.pdf');
  expect(new TextDecoder('windows-1252').decode(await shared.bytes())).toMatch(
    /^%PDF-.*\/Type3.*%%EOF\s*$/s,
  );

  await press('Back');
  await press('Display');
  const layout = { width: 844, height: 390 };
  const measuring = ({ type, props }) => type === 'View' && props.onLayout;
  for (const view of screen.getByTestId('stage').findAll(measuring)) {
    fireEvent(view, 'layout', { nativeEvent: { layout } });
  }
  const sign = await screen.findByRole('img', { name: 'Zoë 髙橋' }, SLOW);
  expect(sign.findAllByType('RNSVGPath')[0].props.d).toMatch(/^M.*Q/i);
  await waitFor(() => expect(keepAwake).toHaveBeenCalled(), SLOW);
  expect([...keyValue.texts.values()].join()).toContain(
    '"nameText":"Zoë 髙橋"',
  );
  screen.unmount();
});
