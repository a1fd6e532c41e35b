import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {
  columnAt,
  COLUMNS,
  columnWidthFor,
  hologramLines,
} from '../../play/banner/hologram';
import type { SetLine } from '../../play/banner/lines';
import type { Swing } from '../../play/banner/swing';
import type { BannerPreset } from '../../types/banner';
import type { Frame } from '../../types/scene';
import { LAYER } from './layer';
import { TileView } from './TileView';
import { useAnimatedState } from './useAnimatedState';

/** A line is drawn this narrow and then stretched, to keep its bitmap small. */
const DRAWN_WIDTH = COLUMNS * 6;
/** The hand moves on while a frame reaches the glass: about 1.5 frames. */
const SCREEN_LAG_MS = 25;

interface Props {
  banner: BannerPreset;
  frame: Frame;
  setLine: SetLine;
  swing: SharedValue<Swing | null>;
  clock: SharedValue<number>;
}

/** A slit that shows one column of the text at a time. */
export function Hologram({ banner, frame, setLine, swing, clock }: Props) {
  const { text, colours } = banner;
  const lines = useMemo(() => hologramLines(text, setLine), [text, setLine]);
  const height = (banner.fontSize / 100) * frame.height;
  const width = columnWidthFor(height);

  const shown = useDerivedValue(() =>
    columnAt(clock.get() + SCREEN_LAG_MS, swing.get()),
  );
  const line = useAnimatedState(0, () => {
    'worklet';
    return shown.get()?.line ?? 0;
  });
  const tile = lines[line % lines.length];
  const behindSlit = useAnimatedStyle(() => {
    const column = shown.get()?.column ?? null;
    return {
      opacity: column === null ? 0 : 1,
      transform: [
        { translateX: ((COLUMNS - 1) / 2 - (column ?? 0)) * width },
        { scaleX: (COLUMNS * width) / DRAWN_WIDTH },
      ],
    };
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.centred]}>
      <View style={[styles.centred, { width, height }]}>
        <Animated.View testID="hologram" style={[LAYER, behindSlit]}>
          {tile && (
            <TileView
              tile={tile}
              colour={colours[0]}
              width={DRAWN_WIDTH}
              height={height}
            />
          )}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
