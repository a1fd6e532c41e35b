import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../src/components/common';
import { LogoImage } from '../../src/components/logos/LogoImage';
import { LIMITS } from '../../src/constants/limits';
import { AddNamesScreen } from '../../src/screens/slides/AddNamesScreen';
import { DeckEditorScreen } from '../../src/screens/slides/DeckEditorScreen';
import { PlayScreen } from '../../src/screens/slides/PlayScreen';
import { newLayer } from '../../src/sign/newLayer';
import { fullName } from '../../src/sign/titles';
import { selectDeckSigns } from '../../src/store/slices/decksSlice';
import { aDeck, aLogo, aSign } from '../support/records';
import { servicesHolding, startStore } from '../support/store';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const isShown = text => screen.queryByText(text) !== null;

async function press(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await wait(0);
  }
}

async function start(signs, logos = []) {
  const decks = [
    aDeck(
      'deck',
      signs.map(sign => sign.id),
    ),
  ];
  const services = servicesHolding({ signs, decks, logos });
  const store = await startStore(services);
  render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen
                name="DeckEditor"
                component={DeckEditorScreen}
                initialParams={{ deckId: 'deck' }}
              />
              <Stack.Screen name="AddNames" component={AddNamesScreen} />
              <Stack.Screen name="Play" component={PlayScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await wait(0);
  return services;
}

async function typeNames(text) {
  await press('Add names');
  fireEvent.changeText(screen.getByLabelText('Names'), text);
  await wait(0);
}

const storedSigns = async services =>
  selectDeckSigns((await startStore(services)).getState(), 'deck');

const named = (...names) =>
  names.map(name => aSign(name, { nameText: name, madeForDeckId: 'deck' }));

describe('Add names', () => {
  test("follows the deck's custom design, and a guest's own title wins", async () => {
    const design = {
      templateId: 'custom',
      layers: [newLayer('name', { kind: 'text', role: 'name' })],
    };
    const services = await start([
      aSign('first', { nameText: 'Ana', tags: ['vip'], ...design }),
    ]);
    await typeNames(
      '敬称,氏名\n,山田\n,佐藤先生\n殿,鈴木\nFrau Dr.,Voß\n,Dr. Okoro',
    );
    await press('Japanese', 'Add 5 signs');

    const [, ...added] = await storedSigns(services);
    expect(added.map(fullName)).toEqual([
      '山田様',
      '佐藤先生',
      '鈴木殿',
      'Frau Dr. Voß',
      'Dr. Okoro',
    ]);
    expect(added[3]).toMatchObject({
      ...design,
      titleLang: 'de',
      title: 'Voß',
      tags: [],
      madeForDeckId: 'deck',
    });
  });

  test('stores nothing when the save fails, and keeps the list for another try', async () => {
    const services = await start([]);
    await typeNames('Ana\nBen');
    jest.spyOn(services.keyValue, 'setMany').mockRejectedValueOnce(new Error());
    await press('Add 2 signs');
    expect(isShown("Couldn't save – free up space")).toBe(true);
    expect(await storedSigns(services)).toEqual([]);

    await press('Add 2 signs');
    expect(await storedSigns(services)).toHaveLength(2);
  });

  test('asks before typed names are lost', async () => {
    await start([]);
    await typeNames('Ana');
    await press('Back', 'Cancel');
    expect(screen.getByLabelText('Names').props.value).toBe('Ana');
    await press('Back');
    expect(isShown('Discard these names?')).toBe(true);
  });

  test('refuses a file over the limit without reading it', async () => {
    const { filePicker } = await start([]);
    const file = {
      size: LIMITS.guestListBytes + 1,
      read: jest.fn(),
      release: jest.fn(),
    };
    filePicker.next = file;
    await press('Add names', 'Choose file');
    expect(isShown('That list is too large. The limit is 5 MB.')).toBe(true);
    expect(file.read).not.toHaveBeenCalled();
    expect(file.release).toHaveBeenCalled();
  });
});

describe('Play', () => {
  async function swipe(translationX, velocityX = 0) {
    act(() =>
      fireGestureHandler(getByGestureTestId('pager'), [
        { translationX, velocityX },
      ]),
    );
    await wait(0);
  }

  test('stays awake, and shows its place for 2 s after each turn', async () => {
    const services = await start(named('Ana', 'Ben'));
    await press('Play');
    expect(services.screen.awakeHolds).toBe(1);
    await wait(1900);
    expect(isShown('1 / 2')).toBe(true);
    await wait(200);
    expect(isShown('1 / 2')).toBe(false);
    await swipe(-300);
    expect(isShown('2 / 2')).toBe(true);
  });

  test('a flick turns a slide; a slip, or a pull thrown back, does not', async () => {
    await start(named('Ana', 'Ben'));
    await press('Play');
    await swipe(-40);
    await swipe(-300, 3000);
    expect(isShown('1 / 2')).toBe(true);
    await swipe(-40, -1500);
    expect(isShown('2 / 2')).toBe(true);
  });

  test.each(['load', 'error'])(
    "holds a slide until the next one's logo reports %s",
    async outcome => {
      const branded = aSign('Ben', {
        nameText: 'Ben',
        templateId: 'nameLogo',
        logoIds: ['ring'],
      });
      await start([...named('Ana'), branded], [aLogo('ring')]);
      await press('Play');
      await swipe(-300);
      expect(isShown('1 / 2')).toBe(true);
      fireEvent(screen.getByTestId('stage').findByType(LogoImage), outcome);
      expect(isShown('2 / 2')).toBe(true);
    },
  );
});
