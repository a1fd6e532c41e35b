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

export interface Table {
  separator: Separator;
  rows: Row[];
}

const isSplit = (row: Row) => row.filter(Boolean).length > 1;
const isTooWide = (row: Row) => row.length > MOST_COLUMNS;

function hasHeadings({ rows }: Table): boolean {
  const header = rows.some(isTooWide) ? undefined : findHeader(rows);
  return !!header?.isCertain && isSplit(rows[header.at] ?? []);
}

/** "Okoro, Ben" is one name, where "Ana Silva, Acme" is two cells. */
const isInvertedName = ([last = '', first = '', ...more]: Row) =>
  more.length === 0 &&
  [last, first].every(cell => kindOf(cell) === 'words') &&
  isOneName(last);

/** Whether the separator parts columns, and isn't just punctuation in a name. */
function partsColumns({ separator, rows }: Table, text: string): boolean {
  const parted = rows.filter(isSplit);
  if (separator === 'tab' || separator === 'bar') return parted.length > 0;
  // People type a space after a comma or semicolon. Programs don't.
  const unquoted = text.replace(/"[^"]*"/g, '_');
  if (separator === 'semicolon' && /;(?! )/.test(unquoted)) return true;
  if (separator === 'comma' && /,(?! )/.test(unquoted)) return true;
  return (
    parted.length >= rows.length / 2 && shareOf(parted, isInvertedName) < 0.5
  );
}

function guessTable(text: string, tableAt: (separator: Separator) => Table) {
  const tables = separatorsIn(text).map(tableAt);
  // Cells copied from a spreadsheet hold every other separator unquoted.
  const reach = ({ separator, rows }: Table) =>
    separator === 'tab' ? 1 : shareOf(rows, isSplit);
  return (
    tables.find(hasHeadings) ??
    tables
      .filter(table => partsColumns(table, text))
      .sort((a, b) => reach(b) - reach(a))[0] ??
    tableAt('none')
  );
}

/** "Ana Silva, Ben Okoro, Cho Min", or the recipients of a mail. */
function isRunOfNames(row: Row): boolean {
  const names = row.map(withoutContact);
  if (names.every((name, at) => name !== row[at])) return true;
  return (
    names.length > 2 &&
    names.every(name => kindOf(name) === 'words' && !isAboutWork(name)) &&
    (names.length > 4 || new Set(names.map(isOneName)).size === 1) &&
    !findHeader([row])
  );
}

/** Cuts the text into rows and cells, at `separator` or the one it seems to use. */
export function readTable(source: string, separator?: Separator): Table {
  const lines = linesOf(source);
  if (lines.length > MOST_LINES) throw new Refusal(TOO_MANY_ROWS);
  const hint = EXCEL_HINT.exec(lines[0] ?? '');
  const text = withoutListMarkers(lines.slice(hint ? 1 : 0)).join('\n');
  const tableAt = (at: Separator) => ({
    separator: at,
    rows: split(text, at, MOST_ROWS + 1),
  });
  const [hinted] = hint?.[1] && text.includes(hint[1]) ? separatorsIn(hint[1]) : [];
  const known = separator ?? hinted;
  const table = known ? tableAt(known) : guessTable(text, tableAt);

  const [first = [], ...others] = table.rows;
  if (Math.max(table.rows.length, first.length) > MOST_ROWS) {
    throw new Refusal(TOO_MANY_ROWS);
  }
  if (others.length === 0 && isRunOfNames(first)) {
    return { ...table, rows: first.map(name => [name]) };
  }
  if (table.rows.some(isTooWide)) throw new Refusal(TOO_MANY_COLUMNS);
  return table;
}
