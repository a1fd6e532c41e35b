import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useLayout } from '../../theme';

interface Props {
  /** Gets a box of definite size to fill. */
  preview: ReactNode;
  /** The preview's share of the height when it is above the form. */
  share?: number;
  children: ReactNode;
}

/** A preview that stays in sight above its form, or beside it given the width. */
export function PreviewLayout({ preview, share = 0.28, children }: Props) {
  const { isSideBySide, isWide } = useLayout();
  return (
    <View style={[styles.fill, isSideBySide && styles.row]}>
      <View style={[styles.preview, { flex: isSideBySide ? 1 : share }]}>
        {preview}
      </View>
      <View
        style={
          isWide ? styles.panel : { flex: isSideBySide ? 1.25 : 1 - share }
        }
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  preview: { paddingHorizontal: SPACE.page, paddingBottom: SPACE.s },
  panel: { width: 460 },
});
