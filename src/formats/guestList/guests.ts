import { fitsTextLimit } from '../../types/fields';
import {
  hasOpenQuote,
  isEastAsian,
  kindOf,
  standsForNothing,
  withoutContact,
  type Row,
} from './cells';
import type { Columns } from './columns';
import type { Header } from './headings';

/** Why a row may not be a guest. Such a row is shown, and left to the user. */
export type Doubt =
  'tooLong' | 'heading' | 'aboveHeadings' | 'noName' | 'notAName' | 'openQuote';

export interface Guest {
  /** Its place among the list's rows. */
  row: number;
  title: string;
  name: string;
  detail: string;
  doubt?: Doubt;
}

// A comment, a caption, the list's own title, or the sum at its foot.
const REMARKS = [
  /^(#|\/\/)|[:：]$/,
  /\b(guest ?list|guests|attendees|participants|speakers|report)\b|(gäste|teilnehmer)liste|名簿|一覧/i,
  /^(generated|exported|printed|updated|created)\b/i,
  /^((grand |sub)?total|summe|gesamt|合計)([\s:：]+\d.*)?$/i,
];

/** East Asian names put the family first, and the company before the post. */
function inReadingOrder(parts: string[]): string[] {
  const given = parts.filter(Boolean);
  return given.length > 1 && given.every(isEastAsian) ? given.reverse() : given;
}

function readRow(row: Row, columns: Columns) {
  const cells = (part: keyof Columns) =>
    columns[part]
      .map(at => row[at] ?? '')
      .filter(cell => cell && !standsForNothing(cell));
  const halves = [cells('name').join(' '), cells('lastName').join(' ')];
  return {
    title: cells('title').join(' '),
    name: inReadingOrder(halves).map(withoutContact).join(' '),
    detail: inReadingOrder(cells('detail')).join(' · '),
  };
}

function doubtAbout(name: string, detail: string): Doubt | undefined {
  if (name === '') return 'noName';
  if (hasOpenQuote(name) || hasOpenQuote(detail)) return 'openQuote';
  if (REMARKS.some(remark => remark.test(name))) return 'heading';
  return ['contact', 'number'].includes(kindOf(name)) ? 'notAName' : undefined;
}

/** Every row that could be a guest, as these columns read it. */
export function guestsOf(
  { rows, header }: { rows: Row[]; header?: Header },
  columns: Columns,
): Guest[] {
  const headerAt = header?.at ?? -1;
  const headings = header?.isCertain ? header.cells : undefined;
  return rows.flatMap((cells, row) => {
    // A list of several pages repeats its headings.
    if (headings?.every((heading, at) => heading === cells[at])) return [];
    const { title, name, detail } = readRow(cells, columns);
    if (row < headerAt && name === '') return [];
    const guest = name
      ? { row, title, name, detail }
      : { row, title: '', name: cells.filter(Boolean).join(' '), detail: '' };
    if (![guest.title, guest.name, guest.detail].every(fitsTextLimit)) {
      return { ...guest, doubt: 'tooLong' };
    }
    if (row > headerAt) return { ...guest, doubt: doubtAbout(name, detail) };
    return { ...guest, doubt: row < headerAt ? 'aboveHeadings' : 'heading' };
  });
}
