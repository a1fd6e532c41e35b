import {
  isAboutWork,
  isEastAsian,
  isOneName,
  kindOf,
  shareOf,
  standsForNothing,
  withoutContact,
  type Row,
} from './cells';
import { headingOf, type Header, type Heading } from './headings';

const SAMPLE_SIZE = 100;
const ANSWER = /^(yes|no|y|n|x|true|false|ja|nein|はい|いいえ)$/i;

/** The columns that make each part of a sign. Several are joined in order. */
export type Columns = Record<
  'title' | 'name' | 'lastName' | 'detail',
  number[]
>;

export interface Column {
  at: number;
  /** Its heading as written, or else its first cell. */
  label: string;
  heading?: Heading;
  /** Its first filled cells. */
  sample: string[];
  /** The share of rows that have something in it. */
  filled: number;
}

/** The columns that hold anything. */
export function describeColumns(rows: Row[], header?: Header): Column[] {
  const headings = header?.cells;
  const body = rows.slice(header ? header.at + 1 : 0);
  const width = Math.max(0, ...body.map(row => row.length));
  return Array.from({ length: width }, (_, at) => {
    const cells = body.map(row => row[at] ?? '').filter(Boolean);
    return {
      at,
      label: headings?.[at] || (cells[0] ?? ''),
      heading: headingOf(headings?.[at] ?? ''),
      sample: cells
        .slice(0, SAMPLE_SIZE)
        .filter(cell => !standsForNothing(cell)),
      filled: cells.length / body.length,
    };
  }).filter(column => column.sample.length > 0);
}

const shareOfKind = (column: Column, ...kinds: ReturnType<typeof kindOf>[]) =>
  shareOf(column.sample, cell => kinds.includes(kindOf(withoutContact(cell))));

const mayBeShown = (column: Column) =>
  shareOfKind(column, 'contact', 'number') <= 0.5;
const holdsTitles = (column: Column) => shareOfKind(column, 'title') > 0.5;
const places = (...columns: (Column | undefined)[]) =>
  columns.flatMap(column => column?.at ?? []);

function byHeadings(all: Column[]): Columns {
  const columns = all.filter(mayBeShown);
  const find = (...headings: Heading[]) =>
    headings.flatMap(heading =>
      columns.filter(one => one.heading === heading),
    )[0];
  const whole = find('name');
  const first = find('first', 'maybeFirst');
  const last = find('last', 'maybeLast');
  // Beside "Vorname" or "Surname", "Name" is the other half, unless it holds both.
  const half = first ?? last;
  const isWhole =
    !half ||
    !!find('full') ||
    shareOf(half.sample, part =>
      whole?.sample.some(name => name !== part && name.includes(part)),
    ) > 0.8;
  const given = isWhole ? find('full', 'name', 'guest') : (first ?? whole);
  const family = isWhole ? undefined : (last ?? whole);

  const title = find('title');
  const isCourtesy = title && holdsTitles(title);
  const work = places(
    isCourtesy ? find('job') : find('job', 'title'),
    find('company'),
  );
  const details = [places(find('detail')), work, places(find('group'))];
  return {
    title: places(find('salutation'), isCourtesy ? title : undefined),
    name: places(given, family && find('middle')),
    lastName: places(family, family && find('suffix')),
    detail: details.find(choice => choice.length > 0) ?? [],
  };
}

/** From 0 to 3: filled in, different in each row, and shaped like full names. */
const likenessToNames = ({ sample, filled }: Column) =>
  filled +
  new Set(sample).size / sample.length +
  shareOf(sample, cell => !isOneName(cell)) -
  2 * shareOf(sample, isAboutWork);

const holdsHalfNames = ({ sample, filled }: Column) =>
  filled > 0.7 &&
  shareOf(sample, cell => isOneName(cell) && !isAboutWork(cell)) > 0.5;

/** The column of names, or those of first and last names. */
function nameColumns(columns: Column[]): Column[] {
  const [left, right] = columns;
  if (left && right && holdsHalfNames(left) && holdsHalfNames(right)) {
    return left.sample.every(isEastAsian) ? [right, left] : [left, right];
  }
  // Names usually come first, so a later column has to be clearly better.
  const best = Math.max(...columns.map(likenessToNames));
  return columns.filter(one => likenessToNames(one) > best - 0.4).slice(0, 1);
}

function byContent(all: Column[]): Columns {
  const wordy = all.filter(
    column =>
      shareOfKind(column, 'words') >= 0.5 &&
      !column.sample.every(cell => ANSWER.test(cell)),
  );
  const [name, lastName] = nameColumns(wordy);
  const detail = wordy.find(
    column =>
      column !== name &&
      column !== lastName &&
      shareOfKind(column, 'words') > 0.6 &&
      !column.sample.some(cell => kindOf(cell) === 'contact'),
  );
  return {
    title: name ? places(...all.filter(holdsTitles)) : [],
    name: places(name ?? all.find(mayBeShown)),
    lastName: places(lastName),
    detail: places(detail),
  };
}

/** A column under a heading we don't know may be private, so it only ever gives names. */
export function guessColumns(columns: Column[], header?: Header): Columns {
  // One word above a table is its caption, and says nothing of its columns.
  if (!header || header.cells.length === 1) return byContent(columns);
  const headed = byHeadings(columns);
  if (headed.name.length + headed.lastName.length > 0) return headed;
  if (!header.isCertain) return byContent(columns);
  const { name, lastName } = byContent(columns.filter(one => !one.heading));
  return name.length > 0
    ? { ...headed, name, lastName }
    : { ...headed, name: headed.detail, detail: [] };
}
