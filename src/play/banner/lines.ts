import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { TextLine } from '../../types/scene';

/** Shapes one line, with its origin on the baseline at the left. */
export type SetLine = (text: string, size: number) => TextLine;

// In ems. A run this long is a sentence in a script that has no spaces.
const LONGEST_WORD = 12;
const BROKEN_WIDTH = 6;

function fill(pieces: string[], glue: string, fits: (line: string) => boolean) {
  const lines: string[] = [];
  for (const piece of pieces) {
    const longer = lines.at(-1)?.concat(glue, piece);
    if (longer && fits(longer)) lines[lines.length - 1] = longer;
    else lines.push(piece);
  }
  return lines;
}

/** Wraps text into lines of `ems`, or of its widest word if that is more. */
export function shortLines(text: string, ems: number, setLine: SetLine) {
  const widthOf = (line: string) => setLine(line, 1).ink.width;
  const words = text
    .split(/\s+/)
    .filter(Boolean)
    .flatMap(word =>
      widthOf(word) <= LONGEST_WORD
        ? word
        : fill(
            [...splitGraphemes(word)],
            '',
            part => widthOf(part) <= BROKEN_WIDTH,
          ),
    );
  const width = Math.max(ems, ...words.map(widthOf));
  return fill(words, ' ', line => widthOf(line) <= width);
}
