import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useLayout } from '../../theme';
import { IconButton } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Buttons at the right. */
  children?: ReactNode;
}

const BackButton = memo(function BackButton({ onPress }: { onPress(): void }) {
  return (
    <IconButton
      label="Back"
      icon="chevron-back"
      style={styles.back}
      onPress={onPress}
    />
  );
});

export function Header({ title, subtitle, onBack, children }: Props) {
  const { isShort } = useLayout();
  return (
    <View style={[styles.header, isShort && styles.short]}>
      {onBack && <BackButton onPress={onBack} />}
      <View style={[styles.titles, isShort && styles.inlineTitles]}>
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.page,
  },
  short: { minHeight: 48 },
  back: { marginLeft: -SPACE.m },
  titles: { flex: 1 },
  inlineTitles: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.m },
  title: { flexShrink: 1 },
});
