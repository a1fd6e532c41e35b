import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface Props {
  title: string;
  children: ReactNode;
}

/** A labelled part of a form. */
export function Section({ title, children }: Props) {
  return (
    <View style={styles.section}>
      <Text variant="label" tone="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 6 } });
