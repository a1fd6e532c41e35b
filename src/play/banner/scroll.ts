import type { BannerPreset } from '../../types/banner';

const LEVEL_WITHIN = 10;
const FULL_ROLL = 45;
const EMS_PER_SECOND_PER_STEP = 0.4;

type Direction = BannerPreset['direction'];

export const isVertical = (direction: Direction) =>
  direction === 'up' || direction === 'down';

/**
 * How far the text moves in `elapsedMs`, in ems, positive to the left or up.
 * Rolled past 10° it runs downhill, at twice the set speed by 20°, and so on.
 */
export function emsMoved(
  { direction, speed }: Pick<BannerPreset, 'direction' | 'speed'>,
  roll: number,
  elapsedMs: number,
): number {
  'worklet';
  const set = direction === 'left' || direction === 'up' ? 1 : -1;
  const downhill = -Math.max(-FULL_ROLL, Math.min(FULL_ROLL, roll));
  const pace = Math.abs(roll) > LEVEL_WITHIN ? downhill / LEVEL_WITHIN : set;
  return (pace * speed * EMS_PER_SECOND_PER_STEP * elapsedMs) / 1000;
}
