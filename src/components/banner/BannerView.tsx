import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { swingAfter } from '../../play/banner/swing';
import { tiltAfter } from '../../play/banner/tilt';
import { SPACE } from '../../theme';
import type { BannerPreset } from '../../types/banner';
import type { Frame } from '../../types/scene';
import { Message } from '../common';
import { FontFailure, useLineSetter } from '../sign';
import { Backdrop } from './Backdrop';
import { Hologram } from './Hologram';
import { Ticker } from './Ticker';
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
  // Without a sensor the message still gets across, by scrolling.
  const isHologram = mode === 'hologram' && !swing.isUnavailable;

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
        {drawing && !isHologram && <Ticker {...drawing} tilt={tilt.value} />}
        {drawing && isHologram && (
          <Hologram {...drawing} swing={swing.value} clock={clock} />
        )}
      </View>
      {(tilt.isUnavailable || swing.isUnavailable) && (
        <View style={[StyleSheet.absoluteFill, styles.notice, frame.insets]}>
          <Message tone="warning" text="Motion sensor unavailable" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A touch that began on a tile would be lost when the tile is unmounted.
  banner: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' },
  notice: {
    maxWidth: 280,
    justifyContent: 'flex-end',
    padding: SPACE.s,
    pointerEvents: 'none',
  },
});
