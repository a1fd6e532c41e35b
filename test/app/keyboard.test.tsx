import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Keyboard } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ActionBar, Button, Screen } from '../../src/components/common';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };
const INSETS = { top: 0, right: 0, bottom: 34, left: 0 };

function emitKeyboardEvents(transition, screenY) {
  act(() => {
    for (const phase of ['Will', 'Did']) {
      const event = { endCoordinates: { screenY } };
      DeviceEventEmitter.emit(`keyboard${phase}${transition}`, event);
    }
  });
}

function renderScreen(size) {
  act(() => Dimensions.set({ window: { ...size, scale: 1, fontScale: 1 } }));
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Screen>
        <ActionBar>
          <Button label="Display" />
        </ActionBar>
      </Screen>
    </SafeAreaInsetsContext>,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: size } });
}

beforeEach(() => {
  if (Keyboard.isVisible()) emitKeyboardEvents('Hide');
});

test('the keyboard height replaces the bottom inset', () => {
  renderScreen(PORTRAIT);
  emitKeyboardEvents('Show', 500);
  expect(screen.root).toHaveStyle({ paddingBottom: 344 });
});

test('hiding the keyboard restores the bottom inset', () => {
  renderScreen(PORTRAIT);
  emitKeyboardEvents('Show', 500);
  emitKeyboardEvents('Hide');
  expect(screen.root).toHaveStyle({ paddingBottom: 34 });
});

test('a screen avoids a keyboard that was open before it mounted', () => {
  emitKeyboardEvents('Show', 500);
  renderScreen(PORTRAIT);
  expect(screen.root).toHaveStyle({ paddingBottom: 344 });
});

test('in portrait, the action bar stays above the keyboard', () => {
  renderScreen(PORTRAIT);
  emitKeyboardEvents('Show', 500);
  expect(screen.getByRole('button', { name: 'Display' })).toBeVisible();
});

test('in landscape, the keyboard hides the action bar', () => {
  renderScreen(LANDSCAPE);
  emitKeyboardEvents('Show', 180);
  expect(screen.queryByRole('button', { name: 'Display' })).toBeNull();
});
