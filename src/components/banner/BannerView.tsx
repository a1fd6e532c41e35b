import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { isSwinging, swingAfter } from '../../play/banner/swing';
import { tiltAfter } from '../../play/banner/tilt';
import { SPACE } from '../../theme';
import type { BannerPreset } from '../../types/banner';
import type { Frame } from '../../types/scene';
import { Message } from '../common';
import { Hint } from '../display/Hint';
import { FontFailure, useLineSetter } from '../sign';
import { Backdrop } from './Backdrop';
import { Hologram } from './Hologram';
import { Ticker } from './Ticker';
import { useAnimatedState } from './useAnimatedState';
import { useSensor } from './useSensor';

interface Props {
  banner: BannerPreset;
  frame: Frame;
}

/** Each frame's time, on the clock that taps and sensor readings also use. */
function useFrameClock() {
  const clock = useSharedValue(0);
  useFrameCallback(
    useCallback(() => {
      'worklet';
      clock.set(Date.now());
    }, [clock]),
  );
  return clock;
}

/** The running banner, for the preview and for playback alike. */
export function BannerView({ banner, frame }: Props) {
  const { mode, text, colours } = banner;
  const { setLine, retry } = useLineSetter(text);
  const clock = useFrameClock();
  const tilt = useSensor(mode === 'tilt', tiltAfter);
  const swing = useSensor(mode === 'hologram', swingAfter);
  const drawing = setLine && { banner, frame, setLine };
  // Until it is waved, or without a sensor, a hologram scrolls like any banner.
  const isWaved = useAnimatedState(false, () => {
    'worklet';
    return isSwinging(swing.state.get());
  });
  const lacksSensor = tilt.isUnavailable || swing.isUnavailable;

  if (retry) return <FontFailure retry={retry} />;
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={text}
        style={[styles.banner, { backgroundColor: colours[1] }]}
      >
        <Backdrop banner={banner} frame={frame} clock={clock} />
        {drawing && !isWaved && <Ticker {...drawing} tilt={tilt.state} />}
        {drawing && isWaved && (
          <Hologram {...drawing} swing={swing.state} clock={clock} />
        )}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.notices, frame.insets]}>
        {mode === 'hologram' && !lacksSensor && !isWaved && (
          <Hint text="Wave the phone from side to side" />
        )}
        {lacksSensor && (
          <View style={styles.warning}>
            <Message tone="warning" text="Motion sensor unavailable" />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // A touch that began on a tile would be lost when the tile is unmounted.
  banner: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' },
  warning: { width: 250 },
  notices: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACE.s,
    pointerEvents: 'none',
  },
});
