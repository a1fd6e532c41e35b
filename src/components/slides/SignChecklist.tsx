import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { matcherFor } from '../../sign/search';
import { searchTextOf } from '../../store/gallery';
import { SPACE } from '../../theme';
import type { Sign } from '../../types/sign';
import { EmptyState, Grid, SearchField } from '../common';
import { SignTile, TILE_WIDTH } from './SignTile';

interface Props {
  signs: Sign[];
  /** Ids, in the order they were ticked. */
  ticked: string[];
  onChange(ticked: string[]): void;
}

/** A searchable grid of signs to tick. */
export function SignChecklist({ signs, ticked, onChange }: Props) {
  const [query, setQuery] = useState('');
  const found = useMemo(() => {
    const matches = matcherFor(query);
    return [...new Set(signs)].filter(sign => matches(searchTextOf(sign)));
  }, [signs, query]);
  const toggle = (id: string) =>
    onChange(
      ticked.includes(id)
        ? ticked.filter(other => other !== id)
        : [...ticked, id],
    );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder="Search signs"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {found.length === 0 ? (
        <EmptyState icon="search-outline" title="No signs match" />
      ) : (
        <Grid
          items={found}
          listing={query}
          minCellWidth={TILE_WIDTH}
          renderCell={(sign, width) => (
            <SignTile
              sign={sign}
              width={width}
              isTicked={ticked.includes(sign.id)}
              onPress={() => toggle(sign.id)}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.page, paddingBottom: SPACE.s },
});
