import type { Box, Size } from '../types/scene';
import type { Layer } from '../types/sign';
import { boxOn } from './layerEdits';
import { WHOLE, type Axes, type Hold } from './snapping';

/** Half of a touch target. */
export const REACH = 22;

const EDGES = ['start', 'end'] as const;

export const cornersOf = (box: Box) =>
  EDGES.flatMap((x, right) =>
    EDGES.map((y, bottom) => ({
      hold: { x, y },
      x: box.x + right * box.width,
      y: box.y + bottom * box.height,
    })),
  );

const centreOf = (box: Box) => ({
  x: box.x + box.width / 2,
  y: box.y + box.height / 2,
});

function isUnder(point: Axes<number>, box: Box) {
  const { x, y } = centreOf(box);
  return (
    Math.abs(point.x - x) <= Math.max(REACH, box.width / 2) &&
    Math.abs(point.y - y) <= Math.max(REACH, box.height / 2)
  );
}

/** The centre counts as a handle, so that a tiny box can still be moved. */
function handleAt(point: Axes<number>, box: Box): Axes<Hold> | undefined {
  const away = ({ x, y }: Axes<number>) => Math.hypot(x - point.x, y - point.y);
  const corner = cornersOf(box).reduce((a, b) => (away(a) < away(b) ? a : b));
  if (away(corner) > REACH) return undefined;
  return away(centreOf(box)) < away(corner) ? WHOLE : corner.hold;
}

/**
 * What a touch takes hold of: a corner of the selected layer, or else the
 * smallest layer under it, since a name's box would cover all the others. The
 * selected layer counts as half its size, and so wins against its like.
 */
export function grabAt(
  point: Axes<number>,
  canvas: Size,
  layers: Layer[],
  selected?: Layer,
) {
  const hold = selected && handleAt(point, boxOn(canvas, selected));
  if (hold) return { layer: selected, hold };
  const area = (layer: Layer) =>
    layer.w * layer.h * (layer === selected ? 0.5 : 1);
  const [layer] = layers
    .filter(candidate => isUnder(point, boxOn(canvas, candidate)))
    .sort((a, b) => area(a) - area(b) || b.z - a.z);
  return layer && { layer, hold: WHOLE };
}
