import fc from 'fast-check';
import { emsMoved } from '../../src/play/banner/scroll';
import { tiltAfter } from '../../src/play/banner/tilt';

const LEFT = { direction: 'left', speed: 4 };
const perSecond = (banner, roll = 0) => emsMoved(banner, roll, 1000);

test('left and up run one way, right and down the other, faster with speed', () => {
  const signs = ['left', 'up', 'right', 'down'].map(direction =>
    Math.sign(perSecond({ direction, speed: 1 })),
  );
  expect(signs).toEqual([1, 1, -1, -1]);
  expect(perSecond({ ...LEFT, speed: 10 })).toBeCloseTo(
    10 * perSecond({ ...LEFT, speed: 1 }),
  );
});

test('a roll within 10° changes nothing', () => {
  for (const roll of [-10, -3, 9.9, 10]) {
    expect(perSecond(LEFT, roll)).toBe(perSecond(LEFT));
  }
});

test('beyond 10° the text runs downhill, in proportion to the roll', () => {
  const level = perSecond(LEFT);
  for (const direction of ['left', 'right']) {
    const banner = { ...LEFT, direction };
    expect(perSecond(banner, -20)).toBeCloseTo(2 * level);
    expect(perSecond(banner, 20)).toBeCloseTo(-2 * level);
    expect(perSecond(banner, 40)).toBeCloseTo(-4 * level);
  }
});

// Each turns the picture's right and up into the sensor's x and y.
const GRIPS = {
  upright: [false, (right, up) => [right, up]],
  'upside down': [false, (right, up) => [-right, -up]],
  'turned left': [true, (right, up) => [up, -right]],
  'turned right': [true, (right, up) => [-up, right]],
};

function held(toSensor, rollDegrees, leanDegrees, time) {
  const [roll, lean] = [rollDegrees, leanDegrees].map(d => (d * Math.PI) / 180);
  const level = 9.81 * Math.cos(roll);
  const [x, y] = toSensor(-9.81 * Math.sin(roll), level * Math.cos(lean));
  return { x, y, z: level * Math.sin(lean), time };
}

test.each(Object.keys(GRIPS))('the roll is the same when %s', grip => {
  const [isLandscape, toSensor] = GRIPS[grip];
  const degrees = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(degrees(-45, 45), degrees(0, 50), (roll, lean) => {
      const reading = held(toSensor, roll, lean, 0);
      expect(tiltAfter(null, reading, isLandscape).roll).toBeCloseTo(roll);
    }),
  );
});

test('a phone lying flat rolls too', () => {
  const reading = held(GRIPS.upright[1], 30, 90, 0);
  expect(tiltAfter(null, reading, false).roll).toBeCloseTo(30);
});

test('so does a tablet whose sensor is upright in landscape', () => {
  const reading = held(GRIPS.upright[1], 15, 10, 0);
  expect(tiltAfter(null, reading, true).roll).toBeCloseTo(15);
});

test('turning from one landscape to the other keeps the sense of the roll', () => {
  const before = tiltAfter(null, held(GRIPS['turned left'][1], 0, 0, 0), true);
  const turned = held(GRIPS['turned right'][1], 20, 0, 2000);
  expect(tiltAfter(before, turned, true).roll).toBeCloseTo(20);
});

test('one jolt does not steer the text', () => {
  const level = tiltAfter(null, held(GRIPS.upright[1], 0, 0, 0), false);
  const jolted = tiltAfter(level, held(GRIPS.upright[1], 45, 0, 10), false);
  expect(jolted.roll).toBeLessThan(10);
});
