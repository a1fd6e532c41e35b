import STRETCHES from '../../assets/fonts/coverage.json';
import type { Family } from '../families';

const edgesByFamily: Partial<Record<Family, number[]>> = {};

/** The code points at which the font's coverage starts and stops, by turns. */
function edgesOf(family: Family): number[] {
  let edge = 0;
  return STRETCHES[family].split(' ').map(length => (edge += Number(length)));
}

function hasCodePoint(edges: number[], code: number): boolean {
  let low = 0;
  let high = edges.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((edges[middle] ?? 0) <= code) low = middle + 1;
    else high = middle;
  }
  return low % 2 === 1;
}

/** Whether a font has every character of the text. Opens no font. */
export function covers(family: Family, text: string): boolean {
  const edges = (edgesByFamily[family] ??= edgesOf(family));
  for (const character of text) {
    if (!hasCodePoint(edges, character.codePointAt(0) ?? 0)) return false;
  }
  return true;
}
