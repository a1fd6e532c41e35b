import type { ReactNode } from 'react';
import { Platform, Switch, View } from 'react-native';
import { SPACE, themedStyles, usePalette } from '../../theme';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?(): void;
  /** Shown at the right. */
  children?: ReactNode;
}

export function Row(props: Props) {
  const { label, detail, icon, isDestructive, disabled, onPress } = props;
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <IconTile name={icon} tone={isDestructive ? 'danger' : 'primary'} />
      )}
      <View style={styles.words}>
        <Text variant="strong" tone={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {props.children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      disabled={disabled}
      style={styles.row}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

interface SwitchProps extends Pick<Props, 'label' | 'detail' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchProps) {
  const palette = usePalette();
  const styles = useStyles();
  // react-native-web draws its own switch: small, and with a teal thumb.
  const onWeb = Platform.OS === 'web' && {
    activeThumbColor: palette.thumb,
    style: styles.webSwitch,
  };
  return (
    <Row {...row}>
      <Switch
        aria-label={row.label}
        value={value}
        onValueChange={onChange}
        thumbColor={palette.thumb}
        trackColor={{ false: palette.outline, true: palette.primary }}
        {...onWeb}
      />
    </Row>
  );
}

const useStyles = themedStyles(() => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2 },
  webSwitch: { height: 26 },
}));
