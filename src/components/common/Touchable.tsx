import { useRef, type KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/**
 * A browser emits a click when a long press ends, and it would hit the sheet
 * that `onLongPress` opened. The returned props cancel that click.
 */
function useLongPressProps(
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

/** The base of every control: a button that shows pressed and disabled. */
export function Touchable({
  style,
  disabled,
  onLongPress,
  ...rest
}: TouchableProps) {
  const longPressProps = useLongPressProps(onLongPress);
  // react-native-web lets Space press a button, but not a checkbox.
  const keys = Platform.OS === 'web' &&
    rest.role === 'checkbox' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        rest.onPress?.();
      },
    };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...keys}
      {...longPressProps}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
