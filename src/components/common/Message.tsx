import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  primary: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

interface Props {
  text: string;
  tone?: keyof typeof ICONS;
  /** A button at the right. */
  children?: ReactNode;
}

/** A note, warning or failure, shown where it applies. */
export function Message({ text, tone = 'danger', children }: Props) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[styles.message, { backgroundColor }]}>
      <Icon name={ICONS[tone]} tone={tone} />
      <Text
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.text}
      >
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, paddingVertical: SPACE.m },
});
