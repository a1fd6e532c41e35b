import { hasOpenQuote } from './cells';

const LINE_ENDS = /[\n\r\v\f\x1a\x85\u2028\u2029]+/;

const CODE_FENCE = /^```.*/gm;

// Web pages and mail programs put these where plain spaces were typed.
const NO_BREAK_SPACE = /[\xa0\u202f]/g;

// Anything but separators, the rules of a drawn table and invisible marks.
const CONTENT = /[^\s,;|:"=_*+\-–—\u200b-\u200f]/;

// A marker before a tab is a cell, and cutting it would shift the columns.
const BULLET =
  /^ *(?:(?:[-*+–—>]|\[[ x]?\]) +|[•◦▪‣·●○■□☐☑✓✔・\uf0b7] *|-(?=\p{L})){1,3}/iu;
const NUMBER =
  /^ *(?:[(（#]?([0-9０-９]{1,4})(?:[.):．）、]{1,2} *|(?: [-–])? +)|([①-⑳]) *|\(?([a-z])[.)] +)(?=[^\s\d,;|])/;

/** Where the line says it stands in a numbered or lettered list. */
function placeOf(line: string): number {
  const [, digits, circled, letter] = NUMBER.exec(line) ?? [];
  if (letter) return parseInt(letter, 36) - 9;
  return Number((digits ?? circled)?.normalize('NFKC'));
}

/** Only a list that counts is numbered: "50 Cent" and "1. FC Köln" are names. */
function isNumbered(lines: string[]): boolean {
  const places = lines.map(placeOf);
  return (
    places.every(place => place === 1) ||
    places.some((place, at) => places[at + 1] === place + 1)
  );
}

/** The lines that hold something. */
export const linesOf = (text: string): string[] =>
  text
    .replaceAll('\ufeff', '')
    .replace(NO_BREAK_SPACE, ' ')
    .replace(CODE_FENCE, '')
    .split(LINE_ENDS)
    .filter(line => CONTENT.test(line) || hasOpenQuote(line));

export function withoutListMarkers(lines: string[]): string[] {
  const plain = lines.map(line => line.replace(BULLET, ''));
  return isNumbered(plain)
    ? plain.map(line => line.replace(NUMBER, ''))
    : plain;
}
