import type { Motion } from '../src/services/motion';
import { GRAVITY } from '../src/types/motion';

const INTERVAL_MS = 10;
const ROLL_AT_EDGE = Math.PI / 3.2;

/**
 * An accelerometer for a laptop. The pointer's distance from the middle of the
 * window is the roll, and sweeping it from side to side is a swing: a phone
 * reads the same at the right end of a swing as when it leans to the right.
 */
export const pointerMotion: Motion = {
  watch(listener) {
    let roll = 0;
    const follow = (event: PointerEvent) => {
      roll = ((2 * event.clientX) / innerWidth - 1) * ROLL_AT_EDGE;
    };
    const timer = setInterval(() => {
      const right = -GRAVITY * Math.sin(roll);
      const up = GRAVITY * Math.cos(roll);
      const [x, y] = innerWidth > innerHeight ? [up, -right] : [right, up];
      listener({ x, y, z: 0, time: Date.now() });
    }, INTERVAL_MS);
    addEventListener('pointermove', follow);
    return () => {
      clearInterval(timer);
      removeEventListener('pointermove', follow);
    };
  },
};
