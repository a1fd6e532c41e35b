import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';
import { cornersOf } from '../../sign/grabbing';
import type { Axes } from '../../sign/snapping';
import { usePalette } from '../../theme';
import type { Box, Size } from '../../types/scene';

const HANDLE_RADIUS = 7;

interface Props {
  room: Size;
  /** Where the sign sits in the room. The other marks are relative to it. */
  canvas: Box;
  selection?: Box;
  guides?: Axes<number[]>;
}

/** The sign's edge, the snap guides, and the selected layer's handles. */
export function Marks({ room, canvas, selection, guides }: Props) {
  const palette = usePalette();
  const { width, height } = canvas;
  return (
    <Svg aria-hidden {...room} style={StyleSheet.absoluteFill}>
      <G transform={`translate(${canvas.x} ${canvas.y})`} fill="none">
        <Rect width={width} height={height} stroke={palette.outline} />
        {selection && (
          <G stroke={palette.primary} strokeWidth={2}>
            <Rect {...selection} testID="selection" />
            {cornersOf(selection).map(({ x, y, hold }) => (
              <Circle
                key={hold.x + hold.y}
                cx={x}
                cy={y}
                r={HANDLE_RADIUS}
                fill={palette.thumb}
              />
            ))}
          </G>
        )}
        <G stroke={palette.guide} strokeWidth={1.5}>
          {guides?.x.map(x => (
            <Line key={x} testID="guide" x1={x} x2={x} y2={height} />
          ))}
          {guides?.y.map(y => (
            <Line key={y} testID="guide" y1={y} y2={y} x2={width} />
          ))}
        </G>
      </G>
    </Svg>
  );
}
