import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState, DeviceEventEmitter, Platform, View } from 'react-native';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../src/components/common';
import { TvHost } from '../../src/components/display/TvHost';
import { DisplayScreen } from '../../src/screens/display/DisplayScreen';
import { recordsEdited } from '../../src/store/records';
import { changeSettings } from '../../src/store/thunks/settings';
import { editSign } from '../../src/store/thunks/signs';
import { sendToTv } from '../../src/store/thunks/tv';
import { aSign } from '../support/records';
import { startStore } from '../support/store';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const appWatchers = new Set();
AppState.addEventListener = (_, watcher) => {
  appWatchers.add(watcher);
  return { remove: () => appWatchers.delete(watcher) };
};

const settle = step => act(async () => void (await step()));
const wait = ms => settle(() => jest.advanceTimersByTimeAsync(ms));
const moveApp = state => settle(() => appWatchers.forEach(tell => tell(state)));
const isOnStage = () => screen.queryByTestId('stage') !== null;

async function tap(fingers = 1) {
  const changedTouches = Array.from({ length: fingers }, (_, identifier) => ({
    identifier,
    pageX: 100 * identifier,
    pageY: 300,
  }));
  const event = { timeStamp: Date.now(), nativeEvent: { changedTouches } };
  fireEvent(screen.getByTestId('stage'), 'touchStart', event);
  fireEvent(screen.getByTestId('stage'), 'touchEnd', event);
  await wait(0);
}

async function start(fields = {}, settings = {}) {
  const store = await startStore();
  const sign = aSign('ana', { nameText: 'Ana Silva', ...fields });
  store.dispatch(recordsEdited({ put: { signs: [sign] } }));
  store.dispatch(changeSettings(settings));
  const navigation = createRef();
  render(
    <ServicesContext value={store.services}>
      <Provider store={store}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator>
            <Stack.Screen name="Tabs" component={View} />
            <Stack.Screen name="Display" component={DisplayScreen} />
          </Stack.Navigator>
          <TvHost />
        </NavigationContainer>
      </Provider>
    </ServicesContext>,
  );
  const go = (...route) => settle(() => navigation.current.navigate(...route));
  const display = () => go('Display', { signId: 'ana' });
  return {
    ...store,
    ...store.services,
    device: store.services.screen,
    navigation,
    go,
    display,
  };
}

describe('Display', () => {
  test('is awake and bright only while it is in front', async () => {
    const { device, display, go, navigation } = await start();
    const steps = [
      [display, true],
      [() => moveApp('inactive'), false],
      [() => moveApp('active'), true],
      [() => go('Tabs'), false],
      [() => settle(navigation.current.goBack), true],
      [() => tap(2), false],
    ];
    for (const [step, isInFront] of steps) {
      await step();
      expect(device).toMatchObject({
        awakeHolds: Number(isInFront),
        isBright: isInFront,
      });
    }
  });

  test('takes neither when Settings says no', async () => {
    const { device, display } = await start(
      {},
      { keepAwake: false, fullBrightness: false },
    );
    await display();
    expect(device).toMatchObject({ awakeHolds: 0, isBright: false });
  });

  test('notes that the sign was shown, and asks for its orientation', async () => {
    const { display, getState, navigation } = await start({
      orientation: 'landscape',
    });
    await display();
    expect(getState().signs.entities.ana.shownAt).toBe(
      new Date().toISOString(),
    );
    expect(navigation.current.getCurrentOptions().orientation).toBe(
      'landscape',
    );
  });

  test('says how to leave, briefly, the first three times', async () => {
    const { display } = await start();
    for (const hints of [1, 1, 1, 0]) {
      await display();
      expect(screen.queryAllByText(/^To leave/)).toHaveLength(hints);
      await wait(5000);
      expect(screen.queryByText(/^To leave/)).toBeNull();
      await tap(2);
    }
  });

  test("leaves at the screen reader's escape", async () => {
    await (await start()).display();
    fireEvent(screen.getByTestId('stage'), 'accessibilityEscape');
    expect(isOnStage()).toBe(false);
  });

  if (Platform.OS === 'android') {
    test('leaves at Back twice in a row', async () => {
      const back = () =>
        settle(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await (await start()).display();
      await back();
      await wait(3000);
      await back();
      expect(screen.getByText('Press Back again to leave')).toBeTruthy();
      await back();
      expect(isOnStage()).toBe(false);
    });
  }
});

describe('an effect', () => {
  test('plays at the set volume, and not for the exit gesture', async () => {
    const { audio, display } = await start(
      { effectId: 'air-horn' },
      { volume: 0.3 },
    );
    await display();
    await tap();
    await tap(2);
    expect(audio.played).toEqual([{ effect: 'airHorn', volume: 0.3 }]);
  });

  test('shows confetti when its sound fails to load', async () => {
    const { audio, display } = await start({ effectId: 'applause' });
    jest.spyOn(audio, 'load').mockRejectedValue(new Error());
    await display();
    await tap();
    expect(screen.getAllByTestId('confetti')).toHaveLength(1);
  });

  test('flashes three times for ten taps in a second, then clears', async () => {
    const { audio, display } = await start({ effectId: 'drumRoll' });
    await display();
    for (let taps = 0; taps < 10; taps++) await tap().then(() => wait(100));
    expect(audio.played).toHaveLength(10);
    expect(screen.getAllByTestId('confetti')).toHaveLength(10);
    expect(screen.getAllByTestId('flash')).toHaveLength(3);
    await wait(3000);
    expect(screen.queryByTestId('confetti')).toBeNull();
  });
});

test('the TV holds its sign, awake, until a new Send or the cable is pulled', async () => {
  const { tv, device, dispatch, getState } = await start();
  const send = () =>
    settle(() => dispatch(sendToTv({ kind: 'sign', id: 'ana' })));
  tv.plug({ width: 1920, height: 1080 });
  await send();
  await settle(() => dispatch(editSign('ana', { nameText: 'Ben Okoro' })));
  expect(tv.scene).toMatchObject({ label: 'Ana Silva', width: 1920 });
  expect(device.awakeHolds).toBe(1);

  await send();
  expect(tv.scene.label).toBe('Ben Okoro');

  await settle(() => tv.plug(undefined));
  expect(getState()).toMatchObject({
    tv: null,
    notice: { text: 'The TV was disconnected.' },
  });
  expect(device.awakeHolds).toBe(0);
});
