import type { Box } from '../types/scene';
import { twoRows } from './boxes';
import { shortSideOf } from './frames';

// Shares of the room's short side.
const GAP = 0.08;
const LOGO_SIDE = 0.56;

// The most of the room's length that a logo takes from a name.
const LOGO_SHARE = 0.26;
// A wider logo would be a speck beside the name, so it goes above it.
const WIDEST_BESIDE = 1.5;
// Of the room's width. With less, a logo reads as the name's first letter.
const GAP_BESIDE = 0.045;
// The most of the room's width that a logo above the name takes.
const WIDEST_ABOVE = 0.85;
// An upright sign has height to spare. This much of it goes above the logo.
const HEADROOM = 0.18;

/** Gives a logo, `aspect` times as wide as high, its place, and a name the rest. */
export function logoWithName(room: Box, aspect: number): [Box, Box] {
  const gap = GAP * shortSideOf(room);
  // Logos of equal area look equally large, whatever their shapes.
  const ideal = (LOGO_SIDE * shortSideOf(room)) / Math.sqrt(aspect);
  if (room.width > room.height && aspect < WIDEST_BESIDE) {
    const width = Math.min(
      Math.min(ideal, room.height) * aspect,
      LOGO_SHARE * room.width,
    );
    const taken = width + Math.max(gap, GAP_BESIDE * room.width);
    return [
      { ...room, width },
      { ...room, x: room.x + taken, width: room.width - taken },
    ];
  }
  const height = Math.min(
    ideal,
    (WIDEST_ABOVE * room.width) / aspect,
    LOGO_SHARE * room.height,
  );
  const y = room.y + HEADROOM * Math.max(0, room.height - room.width);
  const below = y + height + gap;
  return [
    { ...room, y, height },
    { ...room, y: below, height: room.y + room.height - below },
  ];
}

/** Stacks one or two logos, as large as they can be at equal areas. */
export function stackLogos(room: Box, aspects: number[]): Box[] {
  const gap = GAP * shortSideOf(room) * (aspects.length - 1);
  const weights = aspects.map(aspect => 1 / Math.sqrt(aspect));
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  const [upper = 0, lower = 0] = aspects.map(aspect =>
    Math.min(
      (room.height - gap) / total / Math.sqrt(aspect),
      room.width / aspect,
    ),
  );
  return twoRows(room, upper, gap, lower).slice(0, aspects.length);
}
