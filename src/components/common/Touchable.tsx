import type { KeyboardEvent } from 'react';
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

/** The base of every control: a button that shows pressed and disabled. */
export function Touchable({ style, disabled, ...rest }: TouchableProps) {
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
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
