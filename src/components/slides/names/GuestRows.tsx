import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LIMITS } from '../../../constants/limits';
import type { Guest } from '../../../formats/guestList/guests';
import { FORM_WIDTH, SPACE, themedStyles } from '../../../theme';
import { Chip, countOf, Icon, Text, Touchable } from '../../common';
import type { GuestEntry } from './useTicks';

const KEEP_SCROLL_OFFSET = { disabled: true };

interface Props {
  entries: GuestEntry[];
  /** A guest's name as its sign will read. */
  readOut(guest: Guest): string;
  onTick(entries: GuestEntry[], isTicked: boolean): void;
  /** Scrolls with the rows, above them. */
  children?: ReactNode;
}

// A cell may hold megabytes, and a row shows one line.
const opening = (text: string) => text.slice(0, 2 * LIMITS.textLength);

function GuestRow({ entry, readOut, onTick }: Props & { entry: GuestEntry }) {
  const styles = useStyles();
  const { flag, isTicked } = entry;
  const name = opening(readOut(entry));
  const detail = opening(entry.detail);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      aria-label={[name, detail, flag].filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => onTick([entry], !isTicked)}
    >
      <Icon
        name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
        tone={isTicked ? 'primary' : 'muted'}
        size={24}
      />
      <View style={styles.fill}>
        <Text
          variant="strong"
          tone={isTicked ? 'text' : 'muted'}
          numberOfLines={2}
        >
          {name}
        </Text>
        {!!detail && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        )}
        {!!flag && (
          <Text variant="caption" tone="warning">
            {flag}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function GuestRows(props: Props) {
  const { entries, onTick, children } = props;
  const styles = useStyles();
  const canTickMore = entries.some(
    entry => !entry.isTicked && entry.doubt !== 'tooLong',
  );
  const header = (
    <View style={styles.header}>
      {children}
      {entries.length === 0 ? (
        <Text tone="muted" centred>
          Each name shows here as its sign will read.
        </Text>
      ) : (
        <View style={styles.count}>
          <Text variant="label" tone="muted" style={styles.fill}>
            {countOf(entries.length, 'row')}
          </Text>
          <Chip
            label={canTickMore ? 'Tick all' : 'Untick all'}
            onPress={() => onTick(entries, canTickMore)}
          />
        </View>
      )}
    </View>
  );
  return (
    <View style={styles.list}>
      <FlashList
        data={entries}
        keyExtractor={entry => entry.key}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => <GuestRow {...props} entry={item} />}
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  list: { flex: 1, maxWidth: FORM_WIDTH },
  content: { paddingHorizontal: SPACE.page, paddingBottom: SPACE.page },
  header: { gap: SPACE.page, paddingTop: SPACE.s },
  count: { flexDirection: 'row', alignItems: 'center' },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.s,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  fill: { flex: 1 },
}));
