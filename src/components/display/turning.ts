import type { ViewStyle } from 'react-native';
import type { Frame, Size } from '../../types/scene';
import type { Orientation } from '../../types/sign';

// A turned drawing is a quarter turn clockwise: its top is the screen's right.

export type StageFrame = Required<Frame>;

export const liesAcross = (orientation: Orientation, screen: Size): boolean =>
  orientation === (screen.width > screen.height ? 'portrait' : 'landscape');

export function turnedFrame({ width, height, insets }: StageFrame): StageFrame {
  const { top, right, bottom, left } = insets;
  return {
    width: height,
    height: width,
    insets: { top: right, right: bottom, bottom: left, left: top },
  };
}

export const turnedPoint = (x: number, y: number, drawing: Size) => ({
  x: y,
  y: drawing.height - x,
});

export const turnedStyle = ({ width, height }: Size): ViewStyle => ({
  position: 'absolute',
  width,
  height,
  left: (height - width) / 2,
  top: (width - height) / 2,
  transform: [{ rotate: '90deg' }],
});
