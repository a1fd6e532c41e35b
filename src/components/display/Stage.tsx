import { useMemo, type ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, themedStyles } from '../../theme';
import type { Orientation } from '../../types/sign';
import { useMeasuredSize, useServices } from '../common';
import { ExitHint, Hint } from './Hint';
import {
  liesAcross,
  turnedFrame,
  turnedStyle,
  type StageFrame,
} from './turning';
import { useBackTwice } from './useBackTwice';
import { useGestures } from './useGestures';
import { useIsInFront } from './useIsInFront';
import { useKeepAwake } from './useKeepAwake';
import { useKeys } from './useKeys';
import { useWholeScreen } from './useWholeScreen';

interface Props {
  orientation: Orientation;
  onExit(): void;
  /** With this, quick clicks are taps, and a double click doesn't exit. */
  onTap?(): void;
  onKey?(key: string): boolean | void;
  /** When `isTurned`, the frame's x runs down the screen. */
  children(frame: StageFrame, isTurned: boolean): ReactNode;
}

/** The frame to draw in: turned where a handheld hasn't taken the lock. */
function useFrame(orientation: Orientation) {
  const { screen } = useServices();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [size = windowSize, onLayout] = useMeasuredSize();
  const { width, height } = size;
  const isTurned = screen.isHandheld() && liesAcross(orientation, size);
  const frame = useMemo(() => {
    const upright = { width, height, insets };
    return isTurned ? turnedFrame(upright) : upright;
  }, [width, height, insets, isTurned]);
  return { frame, isTurned, onLayout };
}

/** The surface that faces a crowd: whole, awake, bright, and left only on purpose. */
export function Stage({ orientation, onExit, onTap, onKey, children }: Props) {
  const styles = useStyles();
  const { frame, isTurned, onLayout } = useFrame(orientation);
  const awake = useKeepAwake(useIsInFront());
  const awaitsSecondBack = useBackTwice(onExit);
  useWholeScreen(orientation, onExit);
  useKeys(key => (key === 'Escape' ? onExit() : onKey?.(key)));

  const gestures = useGestures(frame, isTurned, gesture => {
    awake.retry();
    if (gesture === 'tap' || (gesture === 'doubleClick' && onTap)) onTap?.();
    else if (gesture) onExit();
  });

  return (
    <View
      testID="stage"
      style={styles.stage}
      onLayout={onLayout}
      onAccessibilityEscape={onExit}
      {...gestures}
    >
      <View style={isTurned ? turnedStyle(frame) : styles.upright}>
        {children(frame, isTurned)}
        <View style={[styles.hints, frame.insets]}>
          {awake.isRefused && (
            <Hint text="The screen may go to sleep. Touch it to try again." />
          )}
          {awaitsSecondBack && <Hint text="Press Back again to leave" />}
          <ExitHint takesClicks={!!onTap} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  stage: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: palette.stage,
    // A browser would zoom, select or reload under a gripping hand.
    ...Platform.select({
      web: {
        touchAction: 'none',
        userSelect: 'none',
        WebkitTouchCallout: 'none',
      },
    }),
  },
  upright: { flex: 1 },
  hints: {
    position: 'absolute',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.m,
    pointerEvents: 'none',
  },
}));
