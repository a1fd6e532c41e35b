import type { Reading } from '../../types/motion';
import { rightwards, topOf, type Top } from './tilt';

/** In m/s². Walking with the phone stays below it. */
const LEAST_SWING = 4;
const STROKE_MS = { min: 100, max: 1000 };

/** A waved phone's sideways acceleration changes sign in mid-stroke. */
export interface Swing {
  top: Top;
  /** The latest sideways acceleration, and when it was read. */
  force: number;
  time: number;
  /** Its extremes at this end of the swing and at the other. */
  peak: number;
  lastPeak: number;
  /** What a slanted grip adds to it. */
  bias: number;
  /** The latest mid-stroke, and its heading: 1 to the right, -1 to the left. */
  middleAt: number;
  heading: number;
  strokeMs: number;
  /** Mid-strokes passed since the waving began. */
  strokes: number;
}

const atRest = (top: Top, force: number, time: number): Swing => ({
  top,
  force,
  time,
  peak: force,
  lastPeak: 0,
  bias: 0,
  middleAt: time,
  heading: 0,
  strokeMs: 0,
  strokes: 0,
});

export function swingAfter(
  last: Swing | null,
  reading: Reading,
  isLandscape: boolean,
): Swing {
  const { time } = reading;
  const isAtRest = !last || time - last.middleAt > STROKE_MS.max;
  const top = isAtRest ? topOf(reading, isLandscape) : last.top;
  const force = rightwards(reading, top);
  if (isAtRest) return atRest(top, force, time);

  const [pull, peak] = [force - last.bias, last.peak - last.bias];
  const isMiddle =
    pull * peak < 0 &&
    Math.abs(peak) > LEAST_SWING &&
    (last.strokes === 0 || time - last.middleAt > STROKE_MS.min);
  if (!isMiddle) {
    const isPeak = Math.abs(pull) > Math.abs(peak);
    return { ...last, force, time, peak: isPeak ? force : last.peak };
  }

  const overshoot =
    Math.abs(pull) / (Math.abs(pull) + Math.abs(last.force - last.bias));
  const middleAt = time - overshoot * (time - last.time);
  return {
    ...atRest(top, force, time),
    lastPeak: last.peak,
    bias: last.strokes > 1 ? (last.peak + last.lastPeak) / 2 : 0,
    middleAt,
    heading: Math.sign(peak),
    strokeMs: middleAt - last.middleAt,
    strokes: last.strokes + 1,
  };
}

/** It takes two mid-strokes to know the pace. */
export function isSwinging(swing: Swing | null): swing is Swing {
  'worklet';
  return swing !== null && swing.strokes >= 2;
}
