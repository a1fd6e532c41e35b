import type { BannerPreset } from '../../types/banner';
import type { Box, Frame, PlacedGlyph, TextLine } from '../../types/scene';
import { shortLines, type SetLine } from './lines';
import { isVertical } from './scroll';

const INK_SHARE = 0.92;
/** An upright phone still has to show a few letters at a time. */
const LEAST_EMS_ACROSS = 1.5;
const LINE_GAP_EMS = 0.25;
/** Neighbouring tiles share this much, or a seam would show between them. */
const OVERLAP = 2;

/** The glyphs with ink in `box`, which is a part of the strip. */
export interface Tile {
  box: Box;
  glyphs: PlacedGlyph[];
}

/** One pass of the text and the gap after it, in tiles no larger than the frame. */
export interface Strip {
  axis: 'x' | 'y';
  em: number;
  tiles: Tile[];
  tileLength: number;
  /** The most tiles that can be in the frame at once. */
  tilesInView: number;
  /** Where in the strip the frame's left or top edge starts. */
  start: number;
}

type Wording = Pick<BannerPreset, 'text' | 'direction' | 'fontSize'>;

/** The text's glyphs, centred across the frame and starting at 0 along it. */
interface Block {
  glyphs: PlacedGlyph[];
  em: number;
  length: number;
}

const moved = (glyphs: PlacedGlyph[], x: number, y: number) =>
  glyphs.map(placed => ({ ...placed, x: placed.x + x, y: placed.y + y }));

const withInkAt = ({ glyphs, ink }: TextLine, x: number, y: number) =>
  moved(glyphs, x - ink.x, y - ink.y);

function roomIn({ width, height, insets }: Frame) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets ?? {};
  const across = INK_SHARE * (width - 2 * Math.max(left, right));
  const down = INK_SHARE * (height - 2 * Math.max(top, bottom));
  return { across, letter: Math.min(across / LEAST_EMS_ACROSS, down) };
}

function row({ text, fontSize }: Wording, frame: Frame, set: SetLine): Block {
  const tallest = Math.max(1, set(text, 1).ink.height);
  const em = ((fontSize / 100) * roomIn(frame).letter) / tallest;
  const line = set(text, em);
  const glyphs = withInkAt(line, 0, (frame.height - line.ink.height) / 2);
  return { glyphs, em, length: line.ink.width };
}

/** Upright lines, as in a film's credits. */
function column(wording: Wording, frame: Frame, set: SetLine): Block {
  const { across, letter } = roomIn(frame);
  const texts = shortLines(wording.text, across / letter, set);
  const widest = Math.max(...texts.map(text => set(text, 1).ink.width));
  const em = (wording.fontSize / 100) * Math.min(letter, across / widest);
  const lines = texts.map(text => set(text, em));
  const top = Math.min(...lines.map(({ ink }) => ink.y));
  const bottom = Math.max(...lines.map(({ ink }) => ink.y + ink.height));
  const pitch = bottom - top + LINE_GAP_EMS * em;
  const length = lines.length * pitch - LINE_GAP_EMS * em;
  // Text too long to be seen whole has to arrive first line first.
  if (wording.direction === 'down' && length > frame.height) lines.reverse();
  const glyphs = lines.flatMap((line, index) =>
    withInkAt(
      line,
      (frame.width - line.ink.width) / 2,
      index * pitch + line.ink.y - top,
    ),
  );
  return { glyphs, em, length };
}

function spanOf({ glyph, x, y, size }: PlacedGlyph, axis: Strip['axis']) {
  const { minX, minY, maxX, maxY } = glyph.bounds;
  const scale = size / glyph.unitsPerEm;
  return axis === 'x'
    ? { from: x + minX * scale, to: x + maxX * scale }
    : { from: y - maxY * scale, to: y - minY * scale };
}

export function stripOf(wording: Wording, frame: Frame, set: SetLine): Strip {
  const { direction } = wording;
  const [axis, side, layOut] = isVertical(direction)
    ? (['y', 'height', column] as const)
    : (['x', 'width', row] as const);
  const { glyphs, em, length } = layOut(wording, frame, set);
  const view = frame[side];
  const gap = Math.max(view / 2, view - length, em);
  const count = Math.ceil((gap + length) / view);
  const tileLength = Math.ceil((gap + length) / count);

  const whole = { x: 0, y: 0, width: frame.width, height: frame.height };
  const tiles = Array.from({ length: count }, (_, index): Tile => ({
    box: { ...whole, [axis]: index * tileLength, [side]: tileLength + OVERLAP },
    glyphs: [],
  }));
  for (const placed of glyphs) {
    const { from, to } = spanOf(placed, axis);
    const first = Math.max(0, Math.floor((from - OVERLAP) / tileLength));
    for (const tile of tiles.slice(first, Math.ceil(to / tileLength))) {
      tile.glyphs.push(placed);
    }
  }

  // The text's leading end starts in the middle, so no banner opens blank.
  const isBackwards = direction === 'right' || direction === 'down';
  const start = (isBackwards ? length : 0) - view / 2;
  const tilesInView = Math.ceil(view / tileLength) + 1;
  return { axis, em, tiles, tileLength, tilesInView, start };
}
