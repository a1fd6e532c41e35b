import { BPM, type BannerPreset } from '../../types/banner';
import { MIN_FLASH_GAP_MS } from '../flashLimit';

const MINUTE_MS = 60_000;
const RESET_AFTER_MS = 2000;
const INTERVALS = 4;

/** The times of the taps that still count, once another comes at `time`. */
export function withTap(taps: number[], time: number): number[] {
  const isReset = time - (taps.at(-1) ?? time) >= RESET_AFTER_MS;
  return isReset ? [time] : [...taps.slice(-INTERVALS), time];
}

export function bpmOf(taps: number[]): number | null {
  if (taps.length < 2) return null;
  const interval = (Math.max(...taps) - Math.min(...taps)) / (taps.length - 1);
  return Math.min(BPM.max, Math.max(BPM.min, Math.round(MINUTE_MS / interval)));
}

/** The time between pulses of light. Without a tapped beat, speed sets it. */
export function pulsePeriodOf({ mode, bpm, speed }: BannerPreset): number {
  const beatMs = MINUTE_MS / (mode === 'beat' && bpm ? bpm : 50 + 12 * speed);
  return beatMs < MIN_FLASH_GAP_MS ? 2 * beatMs : beatMs;
}

export interface Tempo {
  periodMs: number;
  /** The time of any one beat. */
  beatAt: number;
}

/** Every light on a banner follows this, so one rule limits them all. */
export interface Pulse {
  count: number;
  startedAt: number;
  /** Fixed at its start, or a change of tempo would relight it. */
  lengthMs: number;
  /** From 0 as the pulse starts to 1 when the next is due. */
  phase: number;
}

export const NO_PULSE: Pulse = {
  count: 0,
  startedAt: -Infinity,
  lengthMs: 1,
  phase: 1,
};

export function pulseAt(time: number, last: Pulse, tempo: Tempo): Pulse {
  'worklet';
  const { periodMs, beatAt } = tempo;
  const age = time - last.startedAt;
  const beat = beatAt + Math.floor((time - beatAt) / periodMs) * periodMs;
  // Each tap moves the beat, which must not light the same one twice.
  const isNewBeat = beat - last.startedAt > 0.6 * periodMs;
  return isNewBeat && age >= MIN_FLASH_GAP_MS
    ? { count: last.count + 1, startedAt: time, lengthMs: periodMs, phase: 0 }
    : { ...last, phase: Math.min(1, age / last.lengthMs) };
}
