import Papa from 'papaparse';
import { isSuffix, type Row } from './cells';

const UNIT = '\x1f';

/** In order of trust: the later ones also occur inside names. */
const MARKS = {
  tab: '\t',
  semicolon: ';',
  bar: '|',
  comma: ',',
  wideComma: /[，、]/g,
  dash: / [-–—] /g,
  spaces: / {2,}/g,
  none: UNIT,
};

export type Separator = keyof typeof MARKS;

export const separatorsIn = (text: string): Separator[] =>
  (Object.keys(MARKS) as Separator[]).filter(
    separator => text.split(MARKS[separator], 2).length > 1,
  );

function parse(text: string, delimiter: string, most: number): Row[] {
  const options = { delimiter, newline: '\n', preview: most } as const;
  const whole = Papa.parse<Row>(text, options);
  if (whole.errors.length === 0) return whole.data;
  // A stray quotation mark, as in "Bud" Spencer, would swallow the next rows.
  return text.split('\n', most).flatMap(line => {
    const alone = Papa.parse<Row>(line, options);
    return alone.errors.length === 0 ? alone.data : [line.split(delimiter)];
  });
}

/** Rejoins a name that has a comma of its own and no quotation marks. */
function mendCommas(row: Row, usualWidth: number): Row {
  const isTyped = (cell: string) => cell.startsWith(' ');
  const hasStrayComma = row.length > usualWidth && !row.slice(1).every(isTyped);
  const cells: Row = [];
  for (const cell of row) {
    const continues = isSuffix(cell) || (hasStrayComma && isTyped(cell));
    cells.push(continues && cells.length ? `${cells.pop()},${cell}` : cell);
  }
  return cells;
}

function tidy(row: Row): Row {
  const cells = row.map(cell => cell.trim().replace(/[\n\t]+/g, ' '));
  while (cells.at(-1) === '') cells.pop();
  return cells;
}

/** The first `most` rows of the text, as trimmed cells. */
export function split(text: string, separator: Separator, most: number): Row[] {
  const mark = MARKS[separator];
  const delimiter = typeof mark === 'string' ? mark : UNIT;
  const spaceBeforeQuote = new RegExp(`(^|[${delimiter}]) +"(?!")`, 'gm');
  const marked = mark === delimiter ? text : text.replace(mark, UNIT);
  const rows = parse(marked.replace(spaceBeforeQuote, '$1"'), delimiter, most);
  const widths = rows.map(row => row.length).filter(width => width > 1);
  const usualWidth = widths.sort((a, b) => a - b)[(widths.length - 1) >> 1];
  return rows
    .map(row => tidy(mark === ',' ? mendCommas(row, usualWidth ?? 1) : row))
    .filter(row => row.length > 0);
}
