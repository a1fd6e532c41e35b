import { useId, type KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { recordTap } from './tapHistory';
import { useLongPressProps } from './useLongPressProps';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress?(): void;
  /** Ignores a double tap that began on another control. */
  isIrreversible?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shows pressed and disabled. */
export function Touchable({
  style,
  disabled,
  isIrreversible,
  onPress,
  onLongPress,
  ...rest
}: TouchableProps) {
  const longPressProps = useLongPressProps(onLongPress);
  const controlId = `${useId()} ${rest['aria-label']}`;

  function handlePress(event?: GestureResponderEvent) {
    const { isStrayDoubleTap } = recordTap(controlId, event);
    if (isIrreversible && isStrayDoubleTap) return;
    onPress?.();
  }

  // react-native-web lets Space press a button, but not a checkbox.
  const keys = Platform.OS === 'web' &&
    rest.role === 'checkbox' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        onPress?.();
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
      onPress={handlePress}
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
