import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FORM_WIDTH, SPACE, themedStyles, useLayout } from '../../theme';
import { useKeyboardOverlap } from './useKeyboardOverlap';
import { useMeasuredSize } from './useMeasuredSize';

interface Props {
  /** The tab bar already keeps its own edge clear. */
  inTabs?: boolean;
  children: ReactNode;
}

/** A page that stays clear of the system bars and the keyboard. */
export function Screen({ inTabs, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasRail = useLayout().isSideBySide;
  const [size, onLayout] = useMeasuredSize();
  const keyboardOverlap = useKeyboardOverlap(size?.height ?? 0);
  const bottomInset = inTabs && !hasRail ? 0 : insets.bottom;
  const clearance = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: Math.max(bottomInset, keyboardOverlap),
    paddingLeft: inTabs && hasRail ? 0 : insets.left,
  };
  return (
    <View style={[styles.screen, clearance]} onLayout={onLayout}>
      {/* Absolute children ignore their parent's padding, so they need this view. */}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

/** The scrolling column of a form. */
export function Form({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.form]}
    >
      {children}
    </ScrollView>
  );
}

/** The row of main actions, under the content and within a thumb's reach. */
export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { isShort } = useLayout();
  const isKeyboardOpen = useKeyboardOverlap(useWindowDimensions().height) > 0;
  // In landscape, the focused field needs the height that the keyboard leaves.
  const display = isShort && isKeyboardOpen ? 'none' : 'flex';
  return (
    <View style={[styles.column, styles.actions, { display }]}>{children}</View>
  );
}

const useStyles = themedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  content: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: FORM_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.page,
  },
  form: { gap: SPACE.page, paddingTop: SPACE.s, paddingBottom: SPACE.l },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.s,
  },
}));
