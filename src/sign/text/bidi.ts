import bidiFactory from 'bidi-js';

const bidi = bidiFactory();

// Hebrew to Arabic, their presentation forms, and the marks that set a direction.
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202b\u202e\u2067]/;

/** The embedding level at each offset. Odd levels run from right to left. */
export const levelsOf = (text: string): ArrayLike<number> =>
  RIGHT_TO_LEFT.test(text) ? bidi.getEmbeddingLevels(text).levels : [];

/** Brackets face the other way in right-to-left text. */
export const mirrored = (character: string): string =>
  bidi.getMirroredCharacter(character) ?? character;

/** Puts one line's runs in order from left to right (UAX #9, rule L2). */
export function visualOrder<Run extends { level: number }>(
  runs: Run[],
  level = 0,
): Run[] {
  if (runs.every(run => run.level === 0)) return runs;
  const groups: Run[][] = [];
  let deeper: Run[] | undefined;
  for (const run of runs) {
    if (run.level === level) {
      groups.push([run]);
      deeper = undefined;
    } else if (deeper) deeper.push(run);
    else groups.push((deeper = [run]));
  }
  if (level % 2) groups.reverse();
  return groups.flatMap(group =>
    group.length > 1 ? visualOrder(group, level + 1) : group,
  );
}
