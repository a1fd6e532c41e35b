import fc from 'fast-check';
import {
  bpmOf,
  NO_PULSE,
  pulseAt,
  pulsePeriodOf,
  withTap,
} from '../../src/play/banner/beat';
import { barAt, flashes, glowAt, washAt } from '../../src/play/banner/lights';
import { bannerPresetSchema, DRAFT_BANNER } from '../../src/types/banner';

const bpmAfter = (...times) => bpmOf(times.reduce(withTap, []));

test('the BPM is the average of the last four tap intervals', () => {
  expect(bpmAfter(0)).toBeNull();
  expect(bpmAfter(0, 500)).toBe(120);
  expect(bpmAfter(0, 1500, 1900, 2500, 2950, 3500)).toBe(120);
});

test('the BPM stays between 40 and 240', () => {
  expect(bpmAfter(0, 1900)).toBe(40);
  expect(bpmAfter(0, 100, 200)).toBe(240);
  expect(bpmAfter(0, 0)).toBe(240);
});

test('two seconds without a tap start the count again', () => {
  expect(bpmAfter(0, 300, 2300)).toBeNull();
  expect(bpmAfter(0, 300, 2300, 3300)).toBe(60);
});

/** Plays eight seconds, tapping at the given times, and gives each frame. */
function play(fields, { hertz = 60, taps = [] } = {}) {
  let [pulse, counted] = [NO_PULSE, []];
  const banner = { ...DRAFT_BANNER, ...fields };
  const waiting = [...taps];
  return Array.from({ length: 8 * hertz }, (_, frame) => {
    const time = Math.round((frame * 1000) / hertz);
    while (waiting[0] <= time) {
      banner.beatAt = waiting.shift();
      counted = withTap(counted, banner.beatAt);
      banner.bpm = bpmOf(counted) ?? banner.bpm;
    }
    const tempo = { periodMs: pulsePeriodOf(banner), beatAt: banner.beatAt };
    pulse = pulseAt(time, pulse, tempo);
    return { time, pulse, wash: washAt(pulse, banner) };
  });
}

/** The times at which a light starts to brighten. */
function flashTimes(frames, lightOf) {
  const light = frames.map(lightOf);
  const rises = at => light[at] > light[at - 1];
  return frames.filter((_, at) => rises(at) && !rises(at - 1)).map(f => f.time);
}

const colourChanges = frames =>
  frames
    .slice(1)
    .filter(
      ({ wash }, at) =>
        wash.backgroundColor !== frames[at].wash.backgroundColor,
    )
    .map(frame => frame.time);

function mostFlashesInASecond(frames) {
  const lights = [
    colourChanges(frames),
    flashTimes(frames, frame => frame.wash.opacity),
    flashTimes(frames, frame => glowAt(frame.pulse)),
    flashTimes(frames, frame => barAt(frame.pulse, 3)),
  ];
  const counts = lights.flatMap(times =>
    times.map(from => times.filter(t => t >= from && t < from + 1000).length),
  );
  return Math.max(...counts);
}

const { mode, background } = bannerPresetSchema.shape;
const COMBINATIONS = mode.options.flatMap(mode =>
  background.options.map(background => ({ mode, background })),
);

test.each(COMBINATIONS)(
  '$mode on $background never flashes more than three times a second',
  combination => {
    const fields = fc.record({
      speed: fc.integer({ min: 1, max: 10 }),
      bpm: fc.constantFrom(null, 40, 179, 180, 181, 240),
    });
    const gaps = fc.array(fc.integer({ min: 20, max: 700 }), {
      maxLength: 30,
      size: 'max',
    });
    fc.assert(
      fc.property(
        fields,
        gaps,
        fc.constantFrom(60, 120),
        (set, gaps, hertz) => {
          let time = 0;
          const taps = gaps.map(gap => (time += gap));
          const frames = play({ ...combination, ...set }, { hertz, taps });
          expect(mostFlashesInASecond(frames)).toBeLessThanOrEqual(3);
        },
      ),
      { numRuns: combination.mode === 'beat' ? 60 : 10 },
    );
  },
);

const BEAT_STROBE = { mode: 'beat', background: 'strobe' };

const strobeTimesTappedEvery = gap => {
  const taps = Array.from({ length: 12 }, (_, index) => index * gap);
  const frames = play(BEAT_STROBE, { hertz: 100, taps });
  return flashTimes(frames, frame => frame.wash.opacity).slice(-6);
};

test.each([
  [100, 600, 600],
  [150, 400, 400],
  [200, 300, 600],
  [240, 250, 500],
])('at %i BPM, beats %i ms apart flash every %i ms', (_, beat, period) => {
  const times = strobeTimesTappedEvery(beat);
  expect(times[0] % beat).toBe(0);
  expect(times).toEqual(times.map((_, index) => times[0] + index * period));
});

test('the beat changes the colour with each flash, and only in Beat mode', () => {
  const frames = play({ ...BEAT_STROBE, bpm: 120 });
  expect(colourChanges(frames)).toHaveLength(15);
  expect(colourChanges(frames)).toEqual(
    flashTimes(frames, f => f.wash.opacity),
  );
  expect(colourChanges(play({ background: 'flash' }))).toEqual([]);
});

test('the warning is due exactly where the whole screen changes', () => {
  for (const combination of COMBINATIONS) {
    const looks = new Set(play(combination).map(f => JSON.stringify(f.wash)));
    expect(flashes(combination)).toBe(looks.size > 1);
  }
});
