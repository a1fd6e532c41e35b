import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import {
  RADIUS,
  SPACE,
  themedStyles,
  TOUCH_TARGET,
  useLayout,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** ARIA calls a chosen button pressed; the phones' screen readers, selected. */
export const chosenState = (isChosen: boolean | undefined) =>
  Platform.OS === 'web'
    ? { 'aria-pressed': isChosen }
    : { 'aria-selected': isChosen };

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  selected?: boolean;
  /** Shares its line's width with the other chips, so more of them fit. */
  fills?: boolean;
}

export function Chip({ label, icon, selected, fills, ...rest }: Props) {
  const styles = useStyles();
  const tone = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={label}
      style={[styles.target, fills && styles.fills]}
      {...chosenState(selected)}
      {...rest}
    >
      <View
        style={[
          styles.chip,
          fills && styles.tight,
          selected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.text}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface RowProps {
  /** Names the group for screen readers. */
  label: string;
  /** Scrolls horizontally instead of wrapping, except in a wide layout. */
  scrolls?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, scrolls, children }: RowProps) {
  const styles = useStyles();
  const { isWide } = useLayout();
  // A mouse can't drag a horizontal ScrollView.
  const isScrollable = scrolls && !isWide;
  return (
    <View
      role="group"
      aria-label={label}
      style={!isScrollable && styles.wrapping}
    >
      {isScrollable ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.line}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceProps<Value> extends Omit<RowProps, 'children'> {
  fills?: boolean;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** One of a few options, as chips. */
export function ChipChoice<Value>({
  fills,
  options,
  value,
  onChange,
  ...row
}: ChoiceProps<Value>) {
  return (
    <ChipRow {...row}>
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          fills={fills}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = themedStyles(palette => ({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: 280,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  chip: {
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  fills: { flexGrow: 1, maxWidth: '100%' },
  tight: { paddingHorizontal: 6 },
  selected: { backgroundColor: palette.primary, borderColor: palette.primary },
  text: { flexShrink: 1 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
  line: { gap: SPACE.s },
}));
