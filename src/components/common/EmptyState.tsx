import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { SPACE, usePalette } from '../../theme';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  isProblem?: boolean;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState(props: Props) {
  const { icon, title, message, isProblem, children } = props;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.centre}
    >
      <IconTile name={icon} size={64} tone={isProblem ? 'danger' : 'primary'} />
      <Text variant="heading" centred role={isProblem ? 'alert' : undefined}>
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" centred style={styles.message}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

export function Busy({ label }: { label: string }) {
  const palette = usePalette();
  return (
    <View style={styles.centre}>
      <ActivityIndicator color={palette.primary} aria-label={label} />
      <Text tone="muted" centred aria-hidden>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.m,
    padding: SPACE.l,
  },
  message: { maxWidth: 340 },
  actions: { gap: SPACE.s, marginTop: SPACE.xs, minWidth: 200 },
});
