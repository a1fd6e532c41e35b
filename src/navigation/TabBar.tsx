import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components/common';
import { RADIUS, SPACE, themedStyles, useLayout } from '../theme';
import type { TabRoutes } from '../types/routes';

const ICONS = {
  Gallery: 'albums',
  Logos: 'images',
  Banner: 'megaphone',
  Charades: 'happy',
  Settings: 'settings',
} as const satisfies Record<keyof TabRoutes, string>;

const NAMES = Object.keys(ICONS) as (keyof TabRoutes)[];

/** Along the bottom, or a side rail where the window has the width. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const isRail = useLayout().isSideBySide;
  const clearance = isRail
    ? { paddingLeft: insets.left, paddingTop: insets.top + SPACE.s }
    : { paddingBottom: insets.bottom };
  return (
    <View role="tablist" style={[isRail ? styles.rail : styles.bar, clearance]}>
      {NAMES.map(name => {
        const isActive = state.routes[state.index]?.name === name;
        const tone = isActive ? 'primary' : 'muted';
        const icon = ICONS[name];
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isActive}
            style={[styles.tab, isRail && styles.railTab]}
            onPress={() => navigation.navigate(name)}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon
                name={isActive ? icon : `${icon}-outline`}
                size={22}
                tone={tone}
              />
            </View>
            <Text variant="small" tone={tone} maxFontSizeMultiplier={1.3}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  rail: {
    overflow: 'hidden',
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  railTab: { width: 84, minHeight: 56, maxHeight: 72 },
  pill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
  activePill: { backgroundColor: palette.primaryTint },
}));
