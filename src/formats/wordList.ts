import { LIMITS } from '../constants/limits';
import { fitsTextLimit } from '../types/fields';
import { linesOf, withoutListMarkers } from './guestList/lines';

// A word processor puts a tab after each bullet or number.
const TAB_AFTER_MARKER = /^( *(?:\d+[.)]|[-•\uf0b7]))\t/gm;

/** The words in typed lines or pasted cells, each once. */
export function wordsIn(text: string): string[] {
  const cells = text.replace(TAB_AFTER_MARKER, '$1 ').replaceAll('\t', '\n');
  const lines = withoutListMarkers(linesOf(cells));
  return [...new Set(lines.map(line => line.trim()).filter(Boolean))];
}

export function problemWithWords(words: string[]): string | undefined {
  if (words.length > LIMITS.wordListWords) {
    return `A list holds up to ${LIMITS.wordListWords.toLocaleString('en')} words.`;
  }
  return words.every(fitsTextLimit)
    ? undefined
    : `A line is over ${LIMITS.textLength} characters. Put each word on a line of its own.`;
}
