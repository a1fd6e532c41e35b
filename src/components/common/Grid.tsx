import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Freeze } from 'react-freeze';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { FLOATING_CLEARANCE } from './FloatingButton';
import { useMeasuredSize } from './useMeasuredSize';

const GAP = SPACE.m;
const EDGE = SPACE.page - GAP / 2;
// FlashList's native default. Its web default of 500 mounts twice the hidden rows.
const DRAW_DISTANCE = 250;
const KEEP_SCROLL_OFFSET = { disabled: true };

interface Props<Item extends { id: string }> {
  items: readonly Item[];
  /** Names the search or filter in force. A new one starts from the top. */
  listing?: string;
  /** The grid has as many columns of this width as fit, and at least two. */
  minCellWidth: number;
  /** Cells are recycled, so a cell keeps no state about its item. */
  renderCell(item: Item, width: number): ReactElement;
}

const idOf = (item: { id: string }) => item.id;

export function Grid<Item extends { id: string }>(props: Props<Item>) {
  const [size, onLayout] = useMeasuredSize();
  const room = (size?.width ?? 0) - 2 * EDGE;
  const columns = Math.max(2, Math.floor(room / (props.minCellWidth + GAP)));
  const width = room / columns - GAP;
  const list = useRef<FlashListRef<Item>>(null);

  const isFocused = useIsFocused();
  // On the web a covered screen has `display: none`. FlashList would measure every
  // cell as 0 there, and lose its scroll offset.
  const isHidden = Platform.OS === 'web' && !isFocused;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [props.listing]);

  return (
    <View style={styles.fill} onLayout={onLayout}>
      {size && (
        <Freeze freeze={isHidden}>
          <FlashList
            ref={list}
            data={props.items}
            numColumns={columns}
            drawDistance={DRAW_DISTANCE}
            keyExtractor={idOf}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
            contentContainerStyle={styles.content}
            renderItem={({ item }) => (
              <View style={styles.cell}>{props.renderCell(item, width)}</View>
            )}
          />
        </Freeze>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: EDGE, paddingBottom: FLOATING_CLEARANCE },
  cell: { padding: GAP / 2 },
});
