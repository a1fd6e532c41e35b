import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectLastNameSign, type GalleryFilter } from '../../store/gallery';
import { SPACE, useLayout } from '../../theme';
import {
  ChipChoice,
  SearchField,
  useSelectorWhileFocused,
  type Option,
} from '../common';
import { NextGuest } from './NextGuest';

const FILTERS: Option<GalleryFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'signs', label: 'Signs' },
  { value: 'decks', label: 'Decks' },
];

interface Props {
  query: string;
  filter: GalleryFilter;
  isSelecting: boolean;
  onQuery(query: string): void;
  onFilter(filter: GalleryFilter): void;
}

const FilterChips = memo(function FilterChips({
  filter,
  onFilter,
}: Pick<Props, 'filter' | 'onFilter'>) {
  return (
    <ChipChoice
      label="Show"
      options={FILTERS}
      value={filter}
      onChange={onFilter}
    />
  );
});

/** Next guest, search and filter: stacked, or in one row given the width. */
export function GalleryTools(props: Props) {
  const { isSideBySide } = useLayout();
  const lastSign = useSelectorWhileFocused(selectLastNameSign);
  const share = isSideBySide && styles.share;
  return (
    <View style={[styles.tools, isSideBySide && styles.row]}>
      {lastSign && !props.isSelecting && (
        <View style={share}>
          <NextGuest lastSign={lastSign} />
        </View>
      )}
      <View style={share}>
        <SearchField
          placeholder="Search"
          value={props.query}
          onChangeText={props.onQuery}
        />
      </View>
      <FilterChips filter={props.filter} onFilter={props.onFilter} />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: SPACE.s, paddingHorizontal: SPACE.page },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    paddingBottom: SPACE.xs,
  },
  share: { flex: 1, minWidth: 200 },
});
