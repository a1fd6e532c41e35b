import {
  memo,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type Ref,
} from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  css,
  useReducedMotion,
  type CSSStyle,
} from 'react-native-reanimated';
import { BURST_MS } from '../../play/confetti';
import { MIN_FLASH_GAP_MS } from '../../play/flashLimit';
import { usePalette } from '../../theme';
import { useMeasuredSize } from '../common';
import { confettiStyles } from './confettiStyles';

const MOST_AT_ONCE = 10;
const REDUCED_PIECE_COUNT = 18;

export interface ConfettiHandle {
  burst(): void;
}

interface BurstProps {
  pieces: CSSStyle<ViewStyle>[];
  /** When false, the burst has `REDUCED_PIECE_COUNT` pieces and no flash. */
  isFullSize: boolean;
}

const Burst = memo(function Burst({ pieces, isFullSize }: BurstProps) {
  const backgroundColor = usePalette().onStage;
  const visiblePieces = isFullSize
    ? pieces
    : pieces.slice(0, REDUCED_PIECE_COUNT);
  return (
    <View testID="confetti" style={styles.cover}>
      {isFullSize && (
        <Animated.View
          testID="flash"
          style={[styles.cover, FLASH, { backgroundColor }]}
        />
      )}
      {visiblePieces.map((piece, index) => (
        <Animated.View key={index} style={piece} />
      ))}
    </View>
  );
});

/** Covers its parent, and shows one burst for each call of `burst`. */
export function Confetti({ ref }: { ref: Ref<ConfettiHandle> }) {
  const isCalm = useReducedMotion();
  const [size, onLayout] = useMeasuredSize();
  const [bursts, setBursts] = useState<{ id: number; isFullSize: boolean }[]>(
    [],
  );
  const fired = useRef({ count: 0, lastFlash: -Infinity });
  const pieces = useMemo(
    () => (size ? confettiStyles(size, isCalm) : []),
    [size, isCalm],
  );

  useImperativeHandle(ref, () => ({
    burst() {
      const time = performance.now();
      const id = fired.current.count++;
      const isFullSize =
        !isCalm && time - fired.current.lastFlash > MIN_FLASH_GAP_MS;
      if (isFullSize) fired.current.lastFlash = time;
      setBursts(live => [...live, { id, isFullSize }].slice(-MOST_AT_ONCE));
    },
  }));

  useEffect(() => {
    if (bursts.length === 0) return undefined;
    const timer = setTimeout(() => setBursts([]), BURST_MS);
    return () => clearTimeout(timer);
  }, [bursts]);

  return (
    <View style={styles.cover} onLayout={onLayout}>
      {bursts.map(({ id, isFullSize }) => (
        <Burst key={id} pieces={pieces} isFullSize={isFullSize} />
      ))}
    </View>
  );
}

const FLASH: CSSStyle<ViewStyle> = {
  opacity: 0,
  animationName: css.keyframes({ from: { opacity: 0.2 }, to: { opacity: 0 } }),
  animationDuration: 250,
};

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
