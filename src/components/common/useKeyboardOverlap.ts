import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

const SHOW_EVENT =
  Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT =
  Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

/**
 * Returns how far the on-screen keyboard extends above `bottomY`, a window
 * coordinate. Unlike KeyboardAvoidingView, it includes a keyboard that was
 * already open at mount.
 */
export function useKeyboardOverlap(bottomY: number): number {
  const [keyboardY, setKeyboardY] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, ({ endCoordinates }) =>
        setKeyboardY(endCoordinates.screenY),
      ),
      Keyboard.addListener(HIDE_EVENT, () => setKeyboardY(undefined)),
      // On iOS, a component that mounts during the dismissal misses HIDE_EVENT.
      Keyboard.addListener('keyboardDidHide', () => setKeyboardY(undefined)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  // iOS reports screenY as 0 when "Prefer Cross-Fade Transitions" is on.
  return keyboardY ? Math.max(0, bottomY - keyboardY) : 0;
}
