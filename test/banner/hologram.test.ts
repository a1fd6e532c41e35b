import fc from 'fast-check';
import {
  columnAt,
  COLUMNS,
  columnWidthFor,
} from '../../src/play/banner/hologram';
import { swingAfter } from '../../src/play/banner/swing';

// "F1", which no mirror or shift leaves the same.
const PICTURE = [
  '#####....##.',
  '##......###.',
  '####.....##.',
  '##.......##.',
  '##......####',
];
const CELLS = PICTURE[0].length;

/** Waves a phone for six seconds; gives each frame's place in the air and column. */
function wave({
  strokeMs = 300,
  force = 25,
  slant = 0,
  noise = 0,
  turned,
} = {}) {
  const frames = [];
  let swing = null;
  for (let time = 0; time < 6000; time++) {
    const angle = (Math.PI * time) / strokeMs;
    const place = -Math.cos(angle);
    if (time % 10 === 0) {
      const right = slant - force * place + noise * Math.sin(time * time);
      const [x, y] = turned ? [9.8, -right] : [right, 9.8];
      swing = swingAfter(swing, { x, y, z: 0, time }, Boolean(turned));
    }
    const shown = time % 8 === 0 && columnAt(time, swing);
    if (shown && shown.column !== null) {
      frames.push({ ...shown, time, place, isRightward: Math.sin(angle) > 0 });
    }
  }
  return { frames, swing };
}

/** What a long exposure shows: in each cell of the air, what was mostly lit. */
function exposure(frames) {
  const cellOf = ({ place }) => Math.floor(((place / 0.9 + 1) / 2) * CELLS);
  return PICTURE.map(row =>
    Array.from(row, (_, cell) => {
      const seen = frames.filter(frame => cellOf(frame) === cell);
      const lit = seen.filter(
        ({ column }) => row[Math.floor((column * CELLS) / COLUMNS)] === '#',
      );
      return lit.length > seen.length / 2 ? '#' : '.';
    }).join(''),
  );
}

test('the columns rebuild the picture, the same way on both strokes', () => {
  const swings = fc.record({
    strokeMs: fc.integer({ min: 180, max: 600 }),
    force: fc.integer({ min: 12, max: 50 }),
    slant: fc.integer({ min: -3, max: 3 }),
    noise: fc.constantFrom(0, 0.5),
    turned: fc.boolean(),
  });
  fc.assert(
    fc.property(swings, swing => {
      // A slanted grip takes four strokes to measure.
      const from = swing.slant ? 4.5 * swing.strokeMs : 0;
      const frames = wave(swing).frames.filter(({ time }) => time > from);
      expect(exposure(frames.filter(f => f.isRightward))).toEqual(PICTURE);
      expect(exposure(frames.filter(f => !f.isRightward))).toEqual(PICTURE);
    }),
    { numRuns: 40 },
  );
});

test('the next line comes every fourth stroke, never within one', () => {
  const { frames } = wave({ strokeMs: 300 });
  expect(frames.at(-1).line).toBe(4);
  for (const { time, line } of frames) {
    expect(line).toBe(Math.floor((Math.floor(time / 300) - 1) / 4));
  }
});

test('a phone that is only carried stays dark', () => {
  expect(wave({ force: 2, noise: 1 }).frames).toEqual([]);
});

test('the light stops when the waving does', () => {
  expect(columnAt(6600, wave().swing)).toBeNull();
});

test('the flickering column is too small to count as a flash', () => {
  for (const height of [100, 480, 717, 1100, 2000]) {
    expect(columnWidthFor(height) * height).toBeLessThanOrEqual(21_824);
  }
});
