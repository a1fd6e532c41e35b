import { useCallback, useEffect, useMemo } from 'react';
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { SetLine } from '../../play/banner/lines';
import { emsMoved } from '../../play/banner/scroll';
import { stripOf, type Strip } from '../../play/banner/strip';
import type { Tilt } from '../../play/banner/tilt';
import type { BannerPreset } from '../../types/banner';
import type { Frame } from '../../types/scene';
import { LAYER } from './layer';
import { TileView } from './TileView';
import { useAnimatedState } from './useAnimatedState';

interface Props {
  banner: BannerPreset;
  frame: Frame;
  setLine: SetLine;
  tilt: SharedValue<Tilt | null>;
}

/** Scrolls the text. Only the tiles in view and one to each side are mounted. */
export function Ticker({ banner, frame, setLine, tilt }: Props) {
  const { text, direction, fontSize, speed } = banner;
  const strip = useMemo(
    () => stripOf({ text, direction, fontSize }, frame, setLine),
    [text, direction, fontSize, frame, setLine],
  );
  const { em, start, tileLength } = strip;
  const offset = useSharedValue(start);
  const first = useAnimatedState(Math.floor(start / tileLength), () => {
    'worklet';
    return Math.floor(offset.get() / tileLength);
  });

  useEffect(() => offset.set(strip.start), [offset, strip]);
  useFrameCallback(
    // A new callback would lose a frame's distance at every render.
    useCallback(
      ({ timeSincePreviousFrame }) => {
        'worklet';
        const roll = tilt.get()?.roll ?? 0;
        const elapsed = timeSincePreviousFrame ?? 0;
        const ems = emsMoved({ direction, speed }, roll, elapsed);
        offset.set(offset.get() + ems * em);
      },
      [direction, speed, em, offset, tilt],
    ),
  );

  return Array.from({ length: strip.tilesInView + 2 }, (_, index) => (
    <MovingTile
      key={first - 1 + index}
      place={first - 1 + index}
      strip={strip}
      offset={offset}
      colour={banner.colours[0]}
    />
  ));
}

interface TileProps {
  /** Counts along the endlessly repeated strip. */
  place: number;
  strip: Strip;
  offset: SharedValue<number>;
  colour: string;
}

function MovingTile({ place, strip, offset, colour }: TileProps) {
  const { axis, tileLength, tiles } = strip;
  const tile = tiles.at(place % tiles.length);
  const position = useAnimatedStyle(() => {
    const at = place * tileLength - offset.get();
    return {
      transform: [axis === 'x' ? { translateX: at } : { translateY: at }],
    };
  });
  return (
    <Animated.View testID="tile" style={[LAYER, position]}>
      {tile && <TileView tile={tile} colour={colour} />}
    </Animated.View>
  );
}
