import type { Size } from '../../types/scene';
import type { Extent } from '../fonts/Typeface';
import { extentOf, type Run, type ShapedWord } from './shapeWords';
import type { Lines } from './wrap';

const LEAST_PITCH = 0.95;
const INK_GAP = 0.12;

type Span = Pick<Extent, 'top' | 'bottom'>;

export interface Row extends Extent {
  start: number;
  end: number;
  runs: Run[];
}

/** Lines set one under another. Sizes are in ems, and of the ink alone. */
export interface Stack extends Size {
  rows: Row[];
  /** From the top of the ink down to the first baseline. */
  ascent: number;
  /** From each baseline to the next. */
  pitch: number;
}

/** Spaces baselines evenly, as closely as the lines' ink allows. */
function spacingOf(spans: Span[]) {
  let pitch = LEAST_PITCH;
  let above = -Infinity;
  for (const { top, bottom } of spans) {
    pitch = Math.max(pitch, above + INK_GAP - top);
    above = bottom;
  }
  const ascent = -(spans[0]?.top ?? 0);
  return { pitch, ascent, height: ascent + (spans.length - 1) * pitch + above };
}

function spanOf(words: ShapedWord[]): Span {
  let top = Infinity;
  let bottom = -Infinity;
  for (const { extent } of words) {
    if (extent.top < top) top = extent.top;
    if (extent.bottom > bottom) bottom = extent.bottom;
  }
  return top < bottom ? { top, bottom } : { top: 0, bottom: 0 };
}

export const heightOf = (lines: Lines): number =>
  spacingOf(lines.map(spanOf)).height;

export function rowOf(words: ShapedWord[]): Row {
  const runs: Run[] = [];
  for (const word of words) {
    if (runs.length) runs.push(...word.space);
    runs.push(...word.runs);
  }
  const { advance, left, right } = extentOf(runs);
  const { top, bottom } = spanOf(words);
  return {
    start: words[0]?.start ?? 0,
    end: words.at(-1)?.end ?? 0,
    runs,
    advance,
    left: left < right ? left : 0,
    right: left < right ? right : 0,
    top,
    bottom,
  };
}

export function stack(lines: Lines): Stack {
  const rows = lines.map(rowOf);
  const width = Math.max(...rows.map(row => row.right - row.left));
  return { rows, width, ...spacingOf(rows) };
}
