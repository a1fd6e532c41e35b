import {
  EMOJI_FONT,
  faceOf,
  HAN_FONTS,
  SIGN_FONTS,
  type Family,
} from '../families';
import type { Cluster } from '../fonts/chooseFonts';
import {
  emptyExtent,
  type Extent,
  type Fonts,
  type Shaped,
} from '../fonts/Typeface';
import { TITLE_SCALE, type Wording } from '../titles';
import { levelsOf, mirrored, visualOrder } from './bidi';
import type { Word } from './splitWords';

/** Glyphs that share a font, a direction and a size. */
export interface Run {
  shaped: Shaped;
  level: number;
  scale: number;
}

export interface ShapedWord {
  start: number;
  end: number;
  /** In reading order. */
  runs: Run[];
  /** The space before the word, if any, and its width. */
  space: Run[];
  gap: number;
  extent: Extent;
}

/** Measures runs, given in reading order, as they stand side by side. */
export function extentOf(runs: Run[]): Extent {
  const all = emptyExtent();
  for (const { shaped, scale } of visualOrder(runs)) {
    all.left = Math.min(all.left, all.advance + shaped.left * scale);
    all.right = Math.max(all.right, all.advance + shaped.right * scale);
    all.top = Math.min(all.top, shaped.top * scale);
    all.bottom = Math.max(all.bottom, shaped.bottom * scale);
    all.advance += shaped.advance * scale;
  }
  return all;
}

interface Piece {
  text: string;
  family: Family;
  level: number;
  scale: number;
}

// Typing into a very long word reshapes only its end, in scripts whose letters
// stand alone. No name is this long.
const LONGEST_PIECE = 40;
const MAY_BE_CUT: Family[] = [...SIGN_FONTS, ...HAN_FONTS];

const isFull = ({ text, family }: Piece) =>
  family === EMOJI_FONT ||
  (text.length >= LONGEST_PIECE && MAY_BE_CUT.includes(family));

function piecesOf(
  clusters: Cluster[],
  levels: ArrayLike<number>,
  nameStart: number,
): Piece[] {
  const pieces: Piece[] = [];
  let piece: Piece | undefined;
  for (const { start, family, text: typed } of clusters) {
    const level = levels[start] ?? 0;
    const scale = start < nameStart ? TITLE_SCALE : 1;
    const text = level % 2 ? mirrored(typed) : typed;
    if (
      piece?.family === family &&
      piece.level === level &&
      piece.scale === scale &&
      !isFull(piece)
    ) {
      piece.text += text;
    } else pieces.push((piece = { text, family, level, scale }));
  }
  return pieces;
}

export function shapeWords(
  words: Word[],
  { text, nameStart = 0, bold }: Wording & { bold: boolean },
  fonts: Fonts,
): ShapedWord[] {
  const levels = levelsOf(text);
  const runsOf = (clusters: Cluster[]): Run[] =>
    piecesOf(clusters, levels, nameStart).map(piece => {
      const typeface = fonts.get(faceOf(piece.family, bold));
      const shaped = typeface.shape(
        piece.text,
        piece.level % 2 ? 'rtl' : 'ltr',
      );
      return { shaped, level: piece.level, scale: piece.scale };
    });

  return words.map(word => {
    const { start, end, clusters } = word;
    const runs = runsOf(clusters);
    const space = word.space ? runsOf([word.space]) : [];
    const gap = extentOf(space).advance;
    return { start, end, runs, space, gap, extent: extentOf(runs) };
  });
}
