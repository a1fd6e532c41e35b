import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  secondary: { fill: 'raised', ink: 'text' },
  tinted: { fill: 'primaryTint', ink: 'primary' },
  danger: { fill: 'danger', ink: 'onDanger' },
  plain: { fill: undefined, ink: 'text' },
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  busy?: boolean;
  /** Takes the room that is left in its row. */
  grows?: boolean;
}

type IconProps = Omit<Props, 'busy' | 'grows'> & { icon: IconName };

function useVariant(variant: keyof typeof VARIANTS) {
  const palette = usePalette();
  const { fill, ink } = VARIANTS[variant];
  return { ink, color: palette[ink], backgroundColor: fill && palette[fill] };
}

export function Button({
  label,
  icon,
  variant = 'primary',
  busy,
  grows,
  disabled,
  style,
  ...rest
}: Props) {
  const { ink, color, backgroundColor } = useVariant(variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, grows && styles.grows, { backgroundColor }, style]}
      {...rest}
    >
      {busy && <ActivityIndicator color={color} aria-hidden />}
      {icon && !busy && <Icon name={icon} tone={ink} />}
      <Text variant="strong" tone={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  variant = 'plain',
  style,
  ...rest
}: IconProps) {
  const { ink, backgroundColor } = useVariant(variant);
  return (
    <Touchable
      aria-label={label}
      style={[styles.iconButton, { backgroundColor }, style]}
      {...rest}
    >
      <Icon name={icon} size={22} tone={ink} />
    </Touchable>
  );
}

/** An icon over a small label, for the lesser actions beside a main one. */
export function ToolButton({
  label,
  icon,
  variant = 'plain',
  style,
  ...rest
}: IconProps) {
  const { ink, backgroundColor } = useVariant(variant);
  return (
    <Touchable
      aria-label={label}
      style={[styles.tool, { backgroundColor }, style]}
      {...rest}
    >
      <Icon name={icon} tone={ink} />
      <Text variant="small" tone={ink} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.xs,
    borderRadius: 14,
  },
  grows: { flex: 1, paddingHorizontal: SPACE.s },
  label: { flexShrink: 1, fontWeight: '700' },
  tool: {
    minWidth: 56,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
