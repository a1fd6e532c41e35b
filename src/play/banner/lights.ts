import type { BannerPreset } from '../../types/banner';
import type { Pulse } from './beat';

const BEAT_COLOURS = ['#db2777', '#2563eb', '#d97706', '#7c3aed'];
const BEAT_TINT = 0.35;
const FULL_LIGHT = 0.85;
const STROBE_LIT_UNTIL = 0.2;

type Lights = Pick<BannerPreset, 'mode' | 'background' | 'colours'>;

/** A hologram needs the dark, whatever background was chosen before it. */
export function backgroundOf({ mode, background }: Lights) {
  'worklet';
  return mode === 'hologram' ? 'none' : background;
}

/** Whether the photosensitivity warning has to come first. */
export const flashes = (banner: Lights): boolean =>
  banner.mode === 'beat' || ['flash', 'strobe'].includes(backgroundOf(banner));

/** The colour over the whole screen, behind the text. */
export function washAt({ count, phase }: Pulse, banner: Lights) {
  'worklet';
  const isBeat = banner.mode === 'beat';
  const background = backgroundOf(banner);
  const colours = [banner.colours[2], ...BEAT_COLOURS];
  let light = 0;
  if (background === 'flash') light = (1 - phase) ** 2;
  if (background === 'strobe' && phase < STROBE_LIT_UNTIL) light = 1;
  return {
    opacity: Math.max(light * FULL_LIGHT, isBeat ? BEAT_TINT : 0),
    backgroundColor: colours[isBeat ? count % colours.length : 0],
  };
}

/** A quick rise and a slow fall, so a pulse that is cut short adds no flash. */
function swellOf(phase: number) {
  'worklet';
  return Math.sin(Math.PI * Math.sqrt(phase));
}

/** The opacity of the edge glow. */
export function glowAt({ phase }: Pulse): number {
  'worklet';
  return 0.5 + 0.5 * swellOf(phase);
}

/** The height of an equalizer bar, from 0 to 1. */
export function barAt({ count, phase }: Pulse, bar: number): number {
  'worklet';
  const scatter = Math.abs(Math.sin((count + 1) * (bar + 3) * 2.4 + bar * bar));
  const rest = 0.3 + 0.1 * Math.sin(bar * 1.3);
  return rest + (0.1 + 0.4 * scatter) * swellOf(phase);
}
