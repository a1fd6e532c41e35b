import fc from 'fast-check';
import { grabAt } from '../../src/sign/grabbing';
import { boxOn, nudged, placedAt } from '../../src/sign/layerEdits';
import { newLayer } from '../../src/sign/newLayer';
import { dragBox, WHOLE } from '../../src/sign/snapping';
import { layerSchema } from '../../src/types/sign';

const CANVAS = { x: 0, y: 0, width: 400, height: 200 };
const BOX = { x: 50, y: 20, width: 40, height: 20 };
const OTHER = { x: 300, y: 150, width: 60, height: 30 };

const drag = (x, y, hold = WHOLE) =>
  dragBox({ box: BOX, hold, by: { x, y } }, CANVAS, [CANVAS, OTHER]);

test.each([
  ['the centre line', 130, 200],
  ['the left edge', -50, 0],
  ["another layer's edge", 210, 300],
  ["another layer's centre", 260, 330],
])('a box snaps to %s', (_, exact, line) => {
  const { box, guides } = drag(exact + 3, 0);
  expect(box).toEqual({ ...BOX, x: BOX.x + exact });
  expect(guides).toEqual({ x: [line], y: [] });
});

test('snapping reaches 6 pt and no further, along each axis', () => {
  expect(drag(124, 54)).toMatchObject({
    box: { x: 180, y: 80 },
    guides: { x: [200], y: [100] },
  });
  expect(drag(123.5, 86.5)).toMatchObject({
    box: { x: 173.5, y: 106.5 },
    guides: { x: [], y: [] },
  });
});

test('a resize snaps the held corner and leaves the far one', () => {
  expect(drag(107, -16, { x: 'end', y: 'start' })).toEqual({
    box: { x: 50, y: 0, width: 150, height: 40 },
    guides: { x: [200], y: [0] },
  });
});

test('no drag or nudge takes a layer off the sign or turns it inside out', () => {
  const far = fc.double({ min: -900, max: 900, noNaN: true });
  const hold = fc.constantFrom('start', 'end', 'whole');
  const dragged = fc
    .record({
      hold: fc.record({ x: hold, y: hold }),
      by: fc.record({ x: far, y: far }),
    })
    .map(move => layer => {
      const { box } = dragBox({ ...move, box: boxOn(CANVAS, layer) }, CANVAS, [
        CANVAS,
        OTHER,
      ]);
      return placedAt(layer, box, CANVAS);
    });
  const keyed = fc
    .tuple(fc.constantFrom('x', 'y', 'w', 'h'), far)
    .map(nudge => layer => nudged(layer, ...nudge));
  fc.assert(
    fc.property(fc.array(fc.oneof(dragged, keyed)), moves => {
      const moved = moves.reduce(
        (layer, move) => move(layer),
        newLayer('a', {}),
      );
      const { x, y, w, h } = layerSchema.parse(moved);
      expect(Math.min(w, h)).toBeGreaterThan(0);
      expect(Math.max(x + w, y + h)).toBeLessThan(1.001);
    }),
    { numRuns: 1000 },
  );
});

describe('a touch', () => {
  const name = newLayer('name', { x: 0, y: 0, w: 1, h: 1, z: 9 });
  const plate = newLayer('plate', { x: 0.1, y: 0.1, w: 0.5, h: 0.6 });
  const words = newLayer('words', { x: 0.1, y: 0.1, w: 0.5, h: 0.5, z: 1 });
  const dot = newLayer('dot', { x: 0.9, y: 0.5, w: 0.02, h: 0.04 });
  const grab = (x, y, selected) =>
    grabAt({ x, y }, CANVAS, [name, plate, words, dot], selected);

  test('reaches a layer behind the name, and the selected one behind its like', () => {
    expect(grab(140, 70, name).layer).toBe(words);
    expect(grab(140, 70, plate).layer).toBe(plate);
  });

  test('resizes by a corner of the selected layer only', () => {
    expect(grab(250, 150, plate).hold).toEqual({ x: 'end', y: 'end' });
    expect(grab(238, 138, name)).toEqual({ layer: plate, hold: WHOLE });
  });

  test('can still move a layer smaller than a finger', () => {
    expect(grab(345, 104).layer).toBe(dot);
    expect(grab(364, 104, dot).hold).toBe(WHOLE);
  });
});
