import { LIMITS } from '../../constants/limits';
import { Refusal } from '../../types/refusal';
import {
  isAboutWork,
  isOneName,
  kindOf,
  shareOf,
  withoutContact,
  type Row,
} from './cells';
import { findHeader, HEADER_DEPTH } from './headings';
import { linesOf, withoutListMarkers } from './lines';
import { separatorsIn, split, type Separator } from './split';

export const TOO_MANY_ROWS = `That list is too long. The limit is ${LIMITS.guestListRows.toLocaleString('en')} rows.`;

const MOST_ROWS = LIMITS.guestListRows + HEADER_DEPTH;
// A quoted cell may run over many lines.
const MOST_LINES = MOST_ROWS * 20;
const MOST_COLUMNS = 500;
const TOO_MANY_COLUMNS = `That list has over ${MOST_COLUMNS} columns. Put each guest on a line of their own.`;

const EXCEL_HINT = /^"?sep=(.)"?[,;\t ]*$/i;

interface Cut {
  separator: Separator;
  rows: Row[];
}

export interface Table extends Cut {
  /** The separators that the list might be using. */
  choices: Separator[];
}

const isSplit = (row: Row) => row.filter(Boolean).length > 1;
const isTooWide = (row: Row) => row.length > MOST_COLUMNS;

function hasHeadings({ rows }: Cut): boolean {
  const header = rows.some(isTooWide) ? undefined : findHeader(rows);
  return !!header?.isCertain && isSplit(header.cells);
}

/** "Okoro, Ben" is one name, where "Ana Silva, Acme" is two cells. */
const isInvertedName = ([last = '', first = '', ...more]: Row) =>
  more.length === 0 &&
  [last, first].every(cell => kindOf(cell) === 'words') &&
  isOneName(last);

/** People type a space after a comma or semicolon. Programs don't. */
function isMachineMade(text: string, mark: string): boolean {
  const afterMarks = text
    .replace(/"[^"]*"/g, '_')
    .split(mark, MOST_ROWS)
    .slice(1);
  return shareOf(afterMarks, after => !after.startsWith(' ')) >= 0.5;
}

/** Whether the separator parts columns, and isn't just punctuation in a name. */
function partsColumns({ separator, rows }: Cut, text: string): boolean {
  const parted = rows.filter(isSplit);
  if (separator === 'tab' || separator === 'bar') return parted.length > 0;
  if (separator === 'semicolon' && isMachineMade(text, ';')) return true;
  if (separator === 'comma' && isMachineMade(text, ',')) return true;
  return (
    parted.length >= rows.length / 2 && shareOf(parted, isInvertedName) < 0.5
  );
}

function likeliest(cuts: Cut[], text: string): Cut | undefined {
  // Cells copied from a spreadsheet hold every other separator unquoted.
  const reach = ({ separator, rows }: Cut) =>
    separator === 'tab' ? 1 : shareOf(rows, isSplit);
  return (
    cuts.find(hasHeadings) ??
    cuts
      .filter(cut => partsColumns(cut, text))
      .sort((a, b) => reach(b) - reach(a))[0]
  );
}

/** "Ana Silva, Ben Okoro, Cho Min", or the recipients of a mail. */
function isRunOfNames(row: Row, text: string): boolean {
  const names = row.map(withoutContact);
  if (names.every((name, at) => name !== row[at])) return true;
  const isTyped = text.includes(', ') && names.every(isOneName);
  return (
    names.length > 2 &&
    names.every(name => kindOf(name) === 'words' && !isAboutWork(name)) &&
    (names.length > 4 || !names.some(isOneName) || isTyped) &&
    !findHeader([row])
  );
}

/** Cuts the text into rows and cells, at `separator` or the one it seems to use. */
export function readTable(source: string, separator?: Separator): Table {
  const lines = linesOf(source);
  if (lines.length > MOST_LINES) throw new Refusal(TOO_MANY_ROWS);
  const hint = EXCEL_HINT.exec(lines[0] ?? '');
  const text = withoutListMarkers(lines.slice(hint ? 1 : 0)).join('\n');
  const cutAt = (at: Separator) => ({
    separator: at,
    rows: split(text, at, MOST_ROWS + 1),
  });
  const found = separatorsIn(text);
  const choices: Separator[] = [...found, 'none'];
  const known = [separator, ...separatorsIn(hint?.[1] ?? '')].find(
    asked => asked && choices.includes(asked),
  );
  const cut = known
    ? cutAt(known)
    : (likeliest(found.map(cutAt), text) ?? cutAt('none'));
  const table = {
    ...cut,
    choices: !separator && hasHeadings(cut) ? [] : choices,
  };

  const [first = [], ...others] = table.rows;
  if (Math.max(table.rows.length, first.length) > MOST_ROWS) {
    throw new Refusal(TOO_MANY_ROWS);
  }
  if (others.length === 0 && isRunOfNames(first, text)) {
    return { ...table, rows: first.map(name => [name]) };
  }
  if (table.rows.some(isTooWide)) throw new Refusal(TOO_MANY_COLUMNS);
  return table;
}
