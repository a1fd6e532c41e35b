import { StyleSheet, View } from 'react-native';
import type { Columns } from '../../../formats/guestList/columns';
import type { GuestList } from '../../../formats/guestList/readGuestList';
import type { Separator } from '../../../formats/guestList/split';
import { SPACE } from '../../../theme';
import { Select } from '../../common';

const PARTS = [
  ['name', 'Name column'],
  ['lastName', 'Last name column'],
  ['title', 'Title column'],
  ['detail', 'Second line column'],
] as const;

const SEPARATORS: Record<Separator, string> = {
  tab: 'Tabs',
  semicolon: 'Semicolons',
  bar: 'Vertical bars',
  comma: 'Commas',
  wideComma: 'Full-width commas',
  dash: 'Dashes',
  spaces: 'Two or more spaces',
  none: 'Nothing: each line is one name',
};

const LONGEST_LABEL = 40;

/** Each column alone, and the guess where that joins several. */
function optionsFor(list: GuestList, part: keyof Columns) {
  const labels = new Map(
    list.columns.map(({ at, label }) => [at, label.slice(0, LONGEST_LABEL)]),
  );
  const joined = list.guess[part].length > 1 ? [list.guess[part]] : [];
  return [[], ...joined, ...list.columns.map(({ at }) => [at])].map(places => ({
    value: places.join(),
    label: places.map(at => labels.get(at)).join(' + ') || 'None',
  }));
}

interface Props {
  list: GuestList;
  columns: Columns;
  onColumns(columns: Columns): void;
  onSeparator(separator: Separator): void;
}

export function ColumnFields({ list, columns, onColumns, onSeparator }: Props) {
  const choose = (part: keyof Columns, places: string) =>
    onColumns({
      ...columns,
      [part]: places ? places.split(',').map(Number) : [],
    });
  return (
    <>
      {list.columns.length > 1 && (
        <View style={styles.pairs}>
          {PARTS.map(([part, label]) => (
            <View key={part} style={styles.half}>
              <Select
                label={label}
                options={optionsFor(list, part)}
                value={columns[part].join()}
                onChange={places => choose(part, places)}
              />
            </View>
          ))}
        </View>
      )}
      {list.choices.length > 1 && (
        <Select
          label="Split at"
          options={list.choices.map(value => ({
            value,
            label: SEPARATORS[value],
          }))}
          value={list.separator}
          onChange={onSeparator}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pairs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  half: { flexBasis: '40%', flexGrow: 1 },
});
