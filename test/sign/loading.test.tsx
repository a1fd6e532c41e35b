import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../src/components/common';
import {
  MissingCharacters,
  SignPreview,
  SignThumbnail,
} from '../../src/components/sign';
import { LANDSCAPE } from '../../src/sign/frames';
import { prepareScenes } from '../../src/store/thunks/scenes';
import { aSign } from '../support/records';
import { sceneOf } from '../support/scenes';
import { startStore } from '../support/store';

const named = nameText => aSign('sign', { nameText });
const drawn = name => screen.queryByRole('img', { name });

let store, read;
beforeEach(async () => {
  store = await startStore();
  read = jest.spyOn(store.services.fonts, 'read');
});

function Providers({ children }) {
  return (
    <ServicesContext value={store.services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
}

const settle = () => act(async () => {});

async function show(element) {
  render(element, { wrapper: Providers });
  await settle();
}

test('typing redraws at once, and keeps the last picture while a font loads', async () => {
  await show(<SignPreview sign={named('An')} />);
  screen.rerender(<SignPreview sign={named('Ana')} />);
  expect(drawn('Ana')).toBeTruthy();

  read.mockClear();
  screen.rerender(<SignPreview sign={named('Ana דן')} />);
  expect(drawn('Ana')).toBeTruthy();
  await settle();
  expect(drawn('Ana דן')).toBeTruthy();
  expect(read.mock.calls).toEqual([['Noto Sans Hebrew Bold']]);
});

test("a recycled thumbnail never shows the last guest's name", async () => {
  await show(<SignThumbnail sign={named('Ana')} width={160} height={90} />);
  screen.rerender(<SignThumbnail sign={named('דן')} width={160} height={90} />);
  expect(screen.queryByRole('img')).toBeNull();
  await settle();
  expect(drawn('דן')).toBeTruthy();
});

test.each([
  ["can't be read", () => Promise.reject(new Error())],
  ["isn't a font", async () => new TextEncoder().encode('<!doctype html>')],
])(
  'a font file that %s is reported, and can be tried again',
  async (_, fail) => {
    read.mockImplementationOnce(fail);
    await show(<SignPreview sign={named('דן')} />);
    expect(screen.getByText("A font couldn't be loaded.")).toBeTruthy();
    expect(screen.queryByRole('img')).toBeNull();

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await settle();
    expect(drawn('דן')).toBeTruthy();
  },
);

test('a thumbnail whose font failed appears once another screen loads it', async () => {
  read.mockRejectedValueOnce(new Error());
  await show(<SignThumbnail sign={named('דן')} width={160} height={90} />);
  expect(drawn('דן')).toBeNull();
  await act(() => store.dispatch(prepareScenes([named('דן')])));
  expect(drawn('דן')).toBeTruthy();
});

test('preparing many signs reads each font once', async () => {
  const signs = ['דן', 'דוד', 'Ana ཀ'].map(named);
  const [prepared] = await Promise.all([
    store.dispatch(prepareScenes(signs)),
    store.dispatch(prepareScenes(signs)),
  ]);
  expect(read.mock.calls.flat().filter(face => face !== 'Inter Bold')).toEqual([
    'Noto Sans Hebrew Bold',
  ]);
  expect(prepared.missing).toEqual(['ཀ']);
  expect(prepared.sceneOf(signs[0], LANDSCAPE)).toEqual(sceneOf(signs[0]));
});

test('a character that no font has is named', async () => {
  await show(<MissingCharacters signs={[named('Ana ཀ')]} />);
  expect(screen.getByText('No font has ཀ. It shows as a box.')).toBeTruthy();
});
