import { memo, useMemo, useState } from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  type FlatList,
} from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useAppDispatch } from '../../store/hooks';
import { moveSlide } from '../../store/thunks/slides';
import { FORM_WIDTH, SPACE } from '../../theme';
import type { Deck } from '../../types/deck';
import type { Sign } from '../../types/sign';
import { occurrenceKeys } from './occurrenceKeys';
import { SlideMenu } from './SlideMenu';
import { SlideRow } from './SlideRow';

const ROW_HEIGHT = 76;

/** In a browser, scrolling at the edges calls a method that only ScrollView has. */
function lendScrollTo(list: FlatList | null) {
  if (!list || Platform.OS !== 'web') return;
  Object.assign(list, {
    scrollTo: ({ y }: { y: number }) => list.scrollToOffset({ offset: y }),
  });
}

interface Props {
  deck: Deck;
  signs: Sign[];
}

export const SlideList = memo(function SlideList({ deck, signs }: Props) {
  const dispatch = useAppDispatch();
  const [menuAt, setMenuAt] = useState(-1);
  const height = Math.round(
    ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale),
  );
  const slides = useMemo(() => {
    const keyOf = occurrenceKeys();
    // The list learns where a row is when it mounts; a browser reports no moves.
    return signs.map(sign => ({
      key: `${keyOf(sign.id)} of ${signs.length}`,
      sign,
    }));
  }, [signs]);
  // A sideways stroke is left to the system's swipe back.
  const [upOrDown] = useState(() => Gesture.Pan().activeOffsetY([-10, 10]));
  const menuSign = signs[menuAt];

  return (
    <>
      <ReorderableList
        ref={lendScrollTo}
        data={slides}
        keyExtractor={slide => slide.key}
        getItemLayout={(_, index) => ({
          index,
          length: height,
          offset: height * index,
        })}
        windowSize={11}
        panGesture={upOrDown}
        contentContainerStyle={styles.content}
        onReorder={({ from, to }) => dispatch(moveSlide(deck.id, from, to))}
        renderItem={({ item, index }) => (
          <SlideRow
            sign={item.sign}
            index={index}
            height={height}
            onMore={setMenuAt}
          />
        )}
      />
      {menuSign && (
        <SlideMenu
          deck={deck}
          sign={menuSign}
          index={menuAt}
          onClose={() => setMenuAt(-1)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: FORM_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.page,
  },
});
