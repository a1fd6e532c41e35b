import type { Size } from '../types/scene';

export const BURST_MS = 2200;

const COLOURS = ['#f43f5e', '#fbbf24', '#10b981', '#38bdf8', '#a78bfa'];

interface Pose {
  x: number;
  y: number;
  degrees: number;
  /** From 1, face on, to 0, edge on. */
  face: number;
  opacity: number;
}

export interface Piece extends Size {
  colour: string;
  /** Takes the share of the burst that has passed. */
  poseAt(progress: number): Pose;
}

/** A scrap fired from a bottom corner, slowed by the air, then drifting down. */
export function confettiPiece(index: number, { width, height }: Size): Piece {
  // Multiples of an irrational number spread evenly, where random ones clump.
  const vary = (prime: number) => ((index + 1) * Math.sqrt(prime)) % 1;
  const reach = 0.04 + 0.66 * vary(2);
  const rise = 0.4 + 0.65 * vary(3);
  const fall = 0.45 + 0.35 * vary(7);
  const spin = 1400 * (vary(11) - 0.5);
  const flutter = 8 + 8 * vary(13);
  const length = Math.sqrt(width * height) * (0.024 + 0.018 * vary(19));
  return {
    width: length,
    height: length * 0.6,
    colour: COLOURS[index % COLOURS.length] ?? '',
    poseAt(progress) {
      const thrown = 1 - Math.exp(-9 * progress);
      const across = reach * thrown + 0.02 * Math.sin(flutter * progress);
      return {
        x: width * (index % 2 ? across : 1 - across),
        y: height * (1 - rise * thrown + fall * progress ** 2),
        degrees: 360 * vary(23) + spin * progress,
        face: 0.65 + 0.35 * Math.cos(2 * flutter * progress),
        opacity: Math.min(1, 4 * (1 - progress)),
      };
    },
  };
}
