import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FORM_WIDTH, SPACE, themedStyles, useLayout } from '../../theme';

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
  const clearance = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: inTabs && !hasRail ? 0 : insets.bottom,
    paddingLeft: inTabs && hasRail ? 0 : insets.left,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, clearance]}>{children}</View>
    </KeyboardAvoidingView>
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
  return <View style={[styles.column, styles.actions]}>{children}</View>;
}

const useStyles = themedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.ground },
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
