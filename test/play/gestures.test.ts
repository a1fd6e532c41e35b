import fc from 'fast-check';
import { MOUSE, track, UNTOUCHED } from '../../src/play/gestures';

const HEIGHT = 800;

function stroke(id, start, end, ...points) {
  const path = points.length > 1 ? points : [points[0], points[0]];
  const last = path.length - 1;
  return path.map(([x, y], at) => ({
    id,
    x,
    y,
    phase: { 0: 'down', [last]: 'up' }[at] ?? 'move',
    time: start + ((end - start) * at) / last,
  }));
}

function gesturesOf(...strokes) {
  let tracking = UNTOUCHED;
  return strokes
    .flat()
    .sort((a, b) => a.time - b.time)
    .flatMap(contact => {
      tracking = track(tracking, contact, HEIGHT);
      return tracking.gesture ?? [];
    });
}

const HERE = [100, 400];
const THERE = [200, 420];
const thumb = stroke(9, -3000, 5000, [10, 700]);

test.each([
  ['a tap', ['tap'], [stroke(0, 0, 80, HERE)]],
  ['a tap beside a resting thumb', ['tap'], [thumb, stroke(0, 0, 80, HERE)]],
  [
    'two quick taps',
    ['tap', 'tap'],
    [stroke(0, 0, 40, HERE), stroke(0, 90, 130, HERE)],
  ],
  [
    'a two-finger tap',
    ['twoFingerTap'],
    [stroke(0, 0, 120, HERE), stroke(1, 40, 170, THERE)],
  ],
  [
    'a two-finger tap beside a resting thumb',
    ['twoFingerTap'],
    [thumb, stroke(0, 0, 120, HERE), stroke(1, 40, 170, THERE)],
  ],
  [
    'a swipe down from the top fifth',
    ['swipeDown'],
    [stroke(0, 0, 300, [200, 150], [210, 300], [230, 450])],
  ],
  [
    'a double click',
    ['tap', 'doubleClick'],
    [stroke(MOUSE, 0, 50, HERE), stroke(MOUSE, 150, 200, HERE)],
  ],
  [
    'two slow clicks',
    ['tap', 'tap'],
    [stroke(MOUSE, 0, 50, HERE), stroke(MOUSE, 900, 950, HERE)],
  ],
])('%s is recognised', (_, gestures, strokes) => {
  expect(gesturesOf(...strokes)).toEqual(gestures);
});

test.each([
  ['a resting thumb', [thumb]],
  [
    'two thumbs that hold and let go',
    [stroke(0, 0, 3000, HERE), stroke(1, 20, 3010, THERE)],
  ],
  [
    'a finger that brushes as the thumb lands',
    [stroke(0, 0, 3000, HERE), stroke(1, 20, 90, THERE)],
  ],
  [
    'a whole hand',
    [
      stroke(0, 0, 90, HERE),
      stroke(1, 10, 90, THERE),
      stroke(2, 20, 90, [300, 400]),
    ],
  ],
  [
    'a pinch',
    [stroke(0, 0, 200, HERE, [40, 400]), stroke(1, 0, 200, THERE, [280, 420])],
  ],
  ['a rub that ends where it began', [stroke(0, 0, 200, HERE, THERE, HERE)]],
  ['a grip that slips down slowly', [stroke(0, 0, 4000, [20, 60], [20, 500])]],
  [
    'two fingers that slip down fast',
    [
      stroke(0, 0, 300, [20, 60], [20, 500]),
      stroke(1, 0, 300, [370, 60], [370, 500]),
    ],
  ],
  ['a short slip', [stroke(0, 0, 200, [200, 20], [200, 180])]],
  ['a swipe from the middle', [stroke(0, 0, 300, [200, 300], [200, 790])]],
  ['a slanting swipe', [stroke(0, 0, 300, [380, 100], [20, 400])]],
])('%s does nothing', (_, strokes) => {
  expect(gesturesOf(...strokes)).toEqual([]);
});

test('a two-finger tap that is reported twice over counts once', () => {
  const fingers = [stroke(0, 0, 90, HERE), stroke(1, 0, 90, THERE)];
  expect(gesturesOf(...fingers, ...fingers)).toEqual(['twoFingerTap']);
});

test('no grip ever exits, wherever it lands and however it slips', () => {
  const point = fc.tuple(fc.nat(400), fc.nat(HEIGHT));
  const finger = fc.record({
    start: fc.nat(2000),
    held: fc.integer({ min: 1300, max: 9000 }),
    path: fc.array(point, { minLength: 1, maxLength: 5 }),
  });
  fc.assert(
    fc.property(fc.array(finger, { maxLength: 5 }), fingers => {
      const strokes = fingers.map(({ start, held, path }, id) =>
        stroke(id, start, start + held, ...path),
      );
      expect(gesturesOf(...strokes)).toEqual([]);
    }),
  );
});
