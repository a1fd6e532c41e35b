import { GRAVITY, type Reading } from '../../types/motion';

const STEADY_MS = 120;
const UPSIDE_DOWN = -0.4 * GRAVITY;

/** Where the picture's top lies, in the sensor's axes, which never turn. */
export interface Top {
  x: number;
  y: number;
}

/** Turning the device over turns the picture, though its shape stays. */
function uprighted(top: Top, { x, y }: Reading): Top {
  return x * top.x + y * top.y < UPSIDE_DOWN ? { x: -top.x, y: -top.y } : top;
}

const standsOn = (axis: number, other: number) =>
  Math.abs(axis) > 0.87 * GRAVITY && Math.abs(other) < 0.5 * GRAVITY;

/** Gravity overrules the shape: some tablets are landscape to their sensor. */
export function topOf(reading: Reading, isLandscape: boolean): Top {
  const { x, y } = reading;
  const isOnSide = isLandscape ? !standsOn(y, x) : standsOn(x, y);
  return isOnSide
    ? { x: x < 0 ? -1 : 1, y: 0 }
    : uprighted({ x: 0, y: 1 }, reading);
}

/** The part of a reading that points to the picture's right. */
export const rightwards = ({ x, y }: Reading, top: Top) =>
  x * top.y - y * top.x;

export interface Tilt {
  /** In degrees, positive when the picture's right edge is the lower. */
  roll: number;
  top: Top;
  time: number;
}

/** Follows the readings, smoothing out the shake of a hand. */
export function tiltAfter(
  last: Tilt | null,
  reading: Reading,
  isLandscape: boolean,
): Tilt {
  const { x, y, z, time } = reading;
  const top = last ? uprighted(last.top, reading) : topOf(reading, isLandscape);
  const level = Math.hypot(x * top.x + y * top.y, z);
  const roll = (Math.atan2(-rightwards(reading, top), level) * 180) / Math.PI;
  if (!last) return { roll, top, time };
  const kept = Math.exp(-Math.abs(time - last.time) / STEADY_MS);
  return { roll: roll + (last.roll - roll) * kept, top, time };
}
