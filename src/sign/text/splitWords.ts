import type { Cluster } from '../fonts/chooseFonts';
import type { Wording } from '../titles';

export const HYPHEN = /[-\u2010・･]/;

/** What no line break may split. */
export interface Word {
  clusters: Cluster[];
  /** The space before it. A word that follows a hyphen has none. */
  space?: Cluster;
  /** Its offsets in the text as typed. */
  start: number;
  end: number;
}

/** Splits at spaces, and after hyphens if asked, but never inside a title. */
export function splitWords(
  clusters: Cluster[],
  { text, nameStart = 0, nameEnd = text.length, breakAtHyphen }: Wording,
): Word[] {
  const words: Word[] = [];
  let word: Word | undefined;
  let space: Cluster | undefined;
  let afterHyphen = false;
  clusters.forEach((cluster, index) => {
    if (cluster.text === ' ') {
      space ??= cluster;
      return;
    }
    const { start } = cluster;
    const end = clusters[index + 1]?.start ?? text.length;
    const isHyphen = breakAtHyphen === true && HYPHEN.test(text.charAt(start));
    const mayBreak = space
      ? start >= nameStart && space.start <= nameEnd
      : afterHyphen && !isHyphen && start > nameStart && start < nameEnd;
    if (!word || mayBreak) {
      word = { clusters: [], space, start, end };
      words.push(word);
    } else if (space) word.clusters.push(space);
    afterHyphen = isHyphen && word.clusters.length > 0;
    word.clusters.push(cluster);
    word.end = end;
    space = undefined;
  });
  return words;
}
