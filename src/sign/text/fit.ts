import type { Size } from '../../types/scene';
import type { ShapedWord } from './shapeWords';
import { heightOf, stack, type Stack } from './stack';
import { balance, largestThat, wrap, type Lines } from './wrap';

const MAX_LINES = 3;
const USUAL_LEAST_SIZE = 12;
const GAIN_PER_LINE = 1.05;
// Even lines read better, so ragged ones must earn their place.
const GAIN_FOR_RAGGED = 1.02;

export interface Fit {
  stack: Stack;
  fontSize: number;
}

/** The greedy wrapping at the largest size that keeps to `count` lines. */
function search(words: ShapedWord[], room: Size, most: number, count: number) {
  const linesAt = (size: number) => wrap(words, room.width / size, count);
  const fits = (size: number) => {
    const lines = linesAt(size);
    return !!lines && heightOf(lines) * size <= room.height;
  };
  // Nothing is ever clipped, so a text too long for the least size goes below it.
  const least = Math.min(USUAL_LEAST_SIZE, most);
  return linesAt(
    fits(least) ? largestThat(fits, least, most) : largestThat(fits, 0, least),
  );
}

/** Breaks words into the lines that give the largest letters, up to `most`. */
export function fit(
  words: ShapedWord[],
  room: Size,
  most: number,
  gainPerLine = GAIN_PER_LINE,
): Fit {
  function sized(lines: Lines): Fit {
    const set = stack(lines);
    const size = Math.min(room.width / set.width, room.height / set.height);
    return { stack: set, fontSize: Math.min(size, most) };
  }

  function bestIn(count: number): Fit {
    const hasTitle = words[0]?.runs[0]?.scale !== 1;
    const even = sized(balance(words, count));
    // The narrowest wrapping can only be beaten by one that is less tall.
    if (even.fontSize < room.height / even.stack.height) return even;
    return [
      search(words, room, most, count),
      hasTitle && [words.slice(0, 1), ...balance(words.slice(1), count - 1)],
    ].reduce((best, lines) => {
      const other = lines ? sized(lines) : best;
      return other.fontSize > best.fontSize * GAIN_FOR_RAGGED ? other : best;
    }, even);
  }

  let best = sized([words]);
  for (let count = 2; count <= Math.min(MAX_LINES, words.length); count++) {
    if (best.fontSize * gainPerLine > most) break;
    const taller = bestIn(count);
    if (taller.fontSize >= best.fontSize * gainPerLine) best = taller;
  }
  return best;
}
