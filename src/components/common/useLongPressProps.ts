import { useRef } from 'react';
import { Platform, type PressableProps } from 'react-native';

/**
 * A browser emits a click when a long press ends, and it would hit the sheet
 * that `onLongPress` opened. The returned props cancel that click.
 */
export function useLongPressProps(
  onLongPress: PressableProps['onLongPress'],
): PressableProps {
  const hasLongPressed = useRef(false);
  if (Platform.OS !== 'web' || !onLongPress) return { onLongPress };
  return {
    onLongPress(event) {
      hasLongPressed.current = true;
      onLongPress(event);
    },
    onTouchStart() {
      hasLongPressed.current = false;
    },
    onTouchEnd(event) {
      if (hasLongPressed.current && event.cancelable) event.preventDefault();
    },
  };
}
