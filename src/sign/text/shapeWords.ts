import { EMOJI_FONT, faceOf, type Family } from '../families';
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

export function shapeWords(
  words: Word[],
  { text, nameStart = 0, bold }: Wording & { bold: boolean },
  fonts: Fonts,
): ShapedWord[] {
  const levels = levelsOf(text);

  function runsOf(clusters: Cluster[], scale: number): Run[] {
    const pieces: { text: string; family: Family; level: number }[] = [];
    for (const { start, family, text: typed } of clusters) {
      const level = levels[start] ?? 0;
      const piece = pieces.at(-1);
      const drawn = level % 2 ? mirrored(typed) : typed;
      if (
        piece?.family === family &&
        piece.level === level &&
        family !== EMOJI_FONT
      ) {
        piece.text += drawn;
      } else pieces.push({ text: drawn, family, level });
    }
    return pieces.map(({ text: drawn, family, level }) => {
      const typeface = fonts.get(faceOf(family, bold));
      const shaped = typeface.shape(drawn, level % 2 ? 'rtl' : 'ltr');
      return { shaped, level, scale };
    });
  }

  return words.map(word => {
    const { start, end, clusters } = word;
    const runs = runsOf(clusters, start < nameStart ? TITLE_SCALE : 1);
    const space = word.space ? runsOf([word.space], 1) : [];
    const gap = space[0]?.shaped.advance ?? 0;
    return { start, end, runs, space, gap, extent: extentOf(runs) };
  });
}
