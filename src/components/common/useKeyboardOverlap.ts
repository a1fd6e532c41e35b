import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent } from 'react-native';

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
    const handleShow = (event: KeyboardEvent) =>
      setKeyboardY(event.endCoordinates.screenY);
    const handleHide = () => setKeyboardY(undefined);
    // Only iOS emits the "will" events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  // iOS reports screenY as 0 when "Prefer Cross-Fade Transitions" is on.
  return keyboardY ? Math.max(0, bottomY - keyboardY) : 0;
}
