import { useCallback, useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { SPACE } from '../../theme';
import { Busy } from '../common';
import { Hint } from '../display/Hint';
import type { StageFrame } from '../display/turning';
import { usePageKeys } from './usePageKeys';
import { usePaging } from './usePaging';
import { useSwipe } from './useSwipe';

const INDICATOR_MS = 2000;
const SETTLE_DELAY_MS = 400;

interface Props {
  count: number;
  start?: number;
  frame: StageFrame;
  isTurned: boolean;
  /** A page is turned to only after it calls `onReady`: drawn, or failed. */
  renderPage(index: number, onReady: () => void): ReactNode;
  /** Called once a page other than `start` has been shown for `SETTLE_DELAY_MS`. */
  onPageSettled?(index: number): void;
}

interface PageProps extends Pick<Props, 'renderPage'> {
  index: number;
  width: number;
  isShown: boolean;
  position: SharedValue<number>;
  markReady(index: number): void;
}

function Page({ index, width, position, markReady, ...props }: PageProps) {
  const onReady = useCallback(() => markReady(index), [markReady, index]);
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden={!props.isShown} style={[styles.page, place]}>
      {props.renderPage(index, onReady)}
    </Animated.View>
  );
}

/** A phone's screen reader takes the swipes, and turns pages as it would a dial. */
const dialProps = (text: string, turnBy: (pages: number) => void) =>
  Platform.select<ViewProps>({
    native: {
      accessible: true,
      accessibilityRole: 'adjustable',
      accessibilityValue: { text },
      accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
      onAccessibilityAction: ({ nativeEvent }) =>
        turnBy(nativeEvent.actionName === 'increment' ? 1 : -1),
    },
  });

/** Pages that fill a Stage and turn by swipe or key. Three at most are mounted. */
export function Pager({
  count,
  start = 0,
  frame,
  isTurned,
  renderPage,
  onPageSettled,
}: Props) {
  const paging = usePaging(count, start);
  const { shown, mounted, ready, turnBy, markReady } = paging;
  const { gesture, position } = useSwipe(paging, frame.width, isTurned);
  const place = `${shown + 1} / ${count}`;

  usePageKeys(turnBy);

  const reportSettledPage = useEffectEvent(() => onPageSettled?.(shown));
  useEffect(() => {
    if (shown === start) return undefined;
    const timer = setTimeout(() => reportSettledPage(), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shown, start]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.page}
        {...dialProps(place, turnBy)}
      >
        {!ready.includes(shown) && <Busy label="Loading" />}
        {mounted.map(index => (
          <Page
            key={index}
            index={index}
            width={frame.width}
            isShown={index === shown}
            position={position}
            markReady={markReady}
            renderPage={renderPage}
          />
        ))}
        <View style={[styles.corner, frame.insets]}>
          <Hint key={place} text={place} ms={INDICATOR_MS} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, overflow: 'hidden' },
  corner: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: SPACE.s,
    pointerEvents: 'none',
  },
});
