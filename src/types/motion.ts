/**
 * Acceleration with gravity, in m/s². On an upright phone x points right, y up
 * and z out of the glass, so that at rest y is 9.8.
 */
export interface Reading {
  x: number;
  y: number;
  z: number;
  /** As `Date.now()` gives it. */
  time: number;
}

export const GRAVITY = 9.81;
