import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Tile } from '../../play/banner/strip';
import { outlinesOf } from '../../sign/outlines';
import type { Size } from '../../types/scene';

interface Props extends Partial<Size> {
  tile: Tile;
  colour: string;
}

/** Draws a tile at its own size, or stretched to another. */
export const TileView = memo(function TileView(props: Props) {
  const { box, glyphs } = props.tile;
  return (
    <Svg
      width={props.width ?? box.width}
      height={props.height ?? box.height}
      viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}
      preserveAspectRatio="none"
    >
      {outlinesOf(glyphs, props.colour).map((outline, index) => (
        <Path key={index} {...outline} />
      ))}
    </Svg>
  );
});
