import type { Box, Size } from '../types/scene';

const SNAP_DISTANCE = 6;
const MIN_SIDE = 2;
const COINCIDENT = 0.05;

/** What is held along one axis: one edge, or the whole box. */
export type Hold = 'start' | 'end' | 'whole';

export interface Axes<T> {
  x: T;
  y: T;
}

export const WHOLE: Axes<Hold> = { x: 'whole', y: 'whole' };

export interface Drag {
  box: Box;
  hold: Axes<Hold>;
  by: Axes<number>;
}

const SIDE = { x: 'width', y: 'height' } as const;

const linesOf = (start: number, size: number) => [
  start,
  start + size / 2,
  start + size,
];

function dragAlong(axis: 'x' | 'y', drag: Drag, canvas: Size, targets: Box[]) {
  const side = SIDE[axis];
  const { [axis]: start, [side]: size } = drag.box;
  const hold = drag.hold[axis];
  const slack = Math.max(0, size - MIN_SIDE);
  const least = hold === 'end' ? -slack : -start;
  const most = hold === 'start' ? slack : canvas[side] - start - size;
  const wanted = Math.max(least, Math.min(most, drag.by[axis]));

  const held =
    hold === 'whole'
      ? linesOf(start, size)
      : [hold === 'start' ? start : start + size];
  const snaps = targets
    .flatMap(target => linesOf(target[axis], target[side]))
    .flatMap(line => held.map(own => ({ line, shift: line - own })))
    .filter(
      ({ shift }) => shift > least - COINCIDENT && shift < most + COINCIDENT,
    )
    .filter(({ shift }) => Math.abs(shift - wanted) <= SNAP_DISTANCE)
    .sort((a, b) => Math.abs(a.shift - wanted) - Math.abs(b.shift - wanted));
  const shift = snaps[0]?.shift ?? wanted;
  const met = snaps.filter(snap => Math.abs(snap.shift - shift) < COINCIDENT);

  return {
    start: hold === 'end' ? start : start + shift,
    size: size + { start: -shift, end: shift, whole: 0 }[hold],
    guides: [...new Set(met.map(snap => snap.line))],
  };
}

/**
 * Moves or resizes a box within the canvas. Near an edge or centre line of one
 * of the targets it snaps to that line, which becomes a guide. All in points.
 */
export function dragBox(drag: Drag, canvas: Size, targets: Box[]) {
  const x = dragAlong('x', drag, canvas, targets);
  const y = dragAlong('y', drag, canvas, targets);
  return {
    box: { x: x.start, y: y.start, width: x.size, height: y.size },
    guides: { x: x.guides, y: y.guides },
  };
}
