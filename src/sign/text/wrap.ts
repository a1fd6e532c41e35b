import type { ShapedWord } from './shapeWords';

export type Lines = ShapedWord[][];

const PRECISION = 1.001;

/** The largest value that passes, by binary search. `low` is taken to pass. */
export function largestThat(
  passes: (value: number) => boolean,
  low: number,
  high: number,
): number {
  if (passes(high)) return high;
  for (let step = 0; step < 32 && high > low * PRECISION; step++) {
    const middle = (low + high) / 2;
    if (passes(middle)) low = middle;
    else high = middle;
  }
  return low;
}

/** Fills each line in turn, `width` ems wide. Gives up past `most` lines. */
export function wrap(
  words: ShapedWord[],
  width: number,
  most: number,
): Lines | undefined {
  const starts: number[] = [];
  let pen = Infinity;
  let index = 0;
  for (const { extent, gap } of words) {
    const right = extent.right > extent.left ? extent.right : extent.advance;
    pen += gap;
    if (pen + right > width) {
      pen = -Math.min(extent.left, right);
      if (starts.push(index) > most || pen + right > width) return undefined;
    }
    pen += extent.advance;
    index++;
  }
  return starts.map((start, line) => words.slice(start, starts[line + 1]));
}

/** The narrowest wrapping that takes no more than `count` lines. */
export function balance(words: ShapedWord[], count: number): Lines {
  if (count === 1) return [words];
  if (count >= words.length) return words.map(word => [word]);
  const total = words.reduce(
    (sum, word) => sum + word.gap + word.extent.advance,
    1,
  );
  const squeezed = (times: number) => wrap(words, total / times, count);
  const most = largestThat(times => !!squeezed(times), 1, 2 * count);
  return squeezed(most) ?? [words];
}
