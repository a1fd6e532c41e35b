import type { Box, Size } from '../types/scene';
import type { Layer } from '../types/sign';

export type Align = Layer['align'];

const SLACK_BEFORE = { left: 0, center: 0.5, right: 1 };

export const alignedX = (box: Box, width: number, align: Align): number =>
  box.x + (box.width - width) * SLACK_BEFORE[align];

export const inset = (box: Box, by: number): Box => ({
  x: box.x + by,
  y: box.y + by,
  width: Math.max(0, box.width - 2 * by),
  height: Math.max(0, box.height - 2 * by),
});

/** The largest box of that shape inside `box`. */
export function contain(shape: Size, box: Box, align: Align = 'center'): Box {
  const scale = Math.min(box.width / shape.width, box.height / shape.height);
  const width = shape.width * scale;
  const height = shape.height * scale;
  const y = box.y + (box.height - height) / 2;
  return { x: alignedX(box, width, align), y, width, height };
}

/** Two full-width rows, centred in `box` as one group. */
export function twoRows(
  box: Box,
  upper: number,
  gap: number,
  lower: number,
): [Box, Box] {
  const y = box.y + (box.height - upper - gap - lower) / 2;
  return [
    { ...box, y, height: upper },
    { ...box, y: y + upper + gap, height: lower },
  ];
}

export function union(boxes: Box[]): Box {
  const x = Math.min(...boxes.map(box => box.x));
  const y = Math.min(...boxes.map(box => box.y));
  return {
    x,
    y,
    width: Math.max(...boxes.map(box => box.x + box.width)) - x,
    height: Math.max(...boxes.map(box => box.y + box.height)) - y,
  };
}
