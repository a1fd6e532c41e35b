import { LIMITS } from '../../constants/limits';
import { Refusal } from '../../types/refusal';
import {
  describeColumns,
  guessColumns,
  type Column,
  type Columns,
} from './columns';
import { checkSize } from './decode';
import { findHeader, type Header } from './headings';
import type { Separator } from './split';
import { readTable, TOO_MANY_ROWS, type Table } from './table';

export interface GuestList extends Table {
  header?: Header;
  columns: Column[];
  guess: Columns;
}

/** Finds a list's rows, headings and columns. `guestsOf` then reads the guests. */
export function readGuestList(text: string, separator?: Separator): GuestList {
  checkSize(text.length);
  checkSize(new TextEncoder().encode(text).length);
  const table = readTable(text, separator);
  const header = findHeader(table.rows);
  if (table.rows.length - (header ? header.at + 1 : 0) > LIMITS.guestListRows) {
    throw new Refusal(TOO_MANY_ROWS);
  }
  const columns = describeColumns(table.rows, header);
  return { ...table, header, columns, guess: guessColumns(columns, header) };
}
