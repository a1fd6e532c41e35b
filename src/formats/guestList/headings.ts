import { anyOf, kindOf, shareOf, type Row } from './cells';

/** How far down the headings are looked for. */
export const HEADER_DEPTH = 30;
const LONGEST_HEADING = 60;

const GUEST = anyOf(`
  guests? attendees? participants? passengers? pax speakers? panell?ists?
  delegates? visitors? customers? clients? members? employees? students? person
  people contact gast gäste teilnehmer(in|innen)? teilnehmende referent(in)?
  passagier kunden? mitarbeiter(in)? ansprechpartner(in)?
  参加者 出席者 来賓 お客様 顧客 ゲスト 担当者 登壇者`);
const WHOSE = `(?:${GUEST}s?|(?:whatis)?your|ihr)?`;

// Matched against a heading's letters alone. The first match counts.
const WORDS = {
  first: `${WHOSE}(first|given|fore)names? fname vornamen? rufname 名 下の名前`,
  middle: 'middle(names?|initial) zweitervorname namenszusatz',
  last: `${WHOSE}(last|family|sur)names? lname (nach|familien|zu)name 姓 氏 名字 苗字`,
  suffix: '(name)?suffix',
  full: `${WHOSE}(full|display|badge|firstandlast)names? (vollständiger|voller)name
    vor(name)?(und)?nachname ご?氏名 姓名 ご?芳名`,
  name: `${WHOSE}name[ns]? name(of|des|der)${GUEST}(es|s)? お?名前 ${GUEST}氏?名`,
  guest: `${GUEST}(list|liste|名簿|一覧|リスト)? who wer 名簿`,
  maybeFirst: 'first given',
  maybeLast: 'last family',
  salutation: 'salutation honorific (name)?prefix courtesy(title)? anrede 敬称',
  title: 'title titel (academic|akad(emischer)?)(title|titel|grad)',
  detail: 'secondline subtitle zweitezeile untertitel',
  company: `(company|organi[sz]ation|business)(name)? org affiliation employer institution
    firma firmenname unternehmen (会社|企業|団体|組織|御?社|貴社)名? ご?所属先? 勤務先`,
  job: 'job(title)? position role designation funktion rolle beruf 役職名? 肩書き?',
  group:
    'department team abteilung 部署名? flight(no|number)? flug(nr|nummer)? 便名',
  other: `e?mail(address|adresse)? (tele|mobile|cell)?phone(number)? tel mobile address street
    city country id no nr number table seat room date time notes? comments? status rsvp
    telefon(nummer)? handy adresse anschrift stra(ss|ß)e plz ort land tisch datum bemerkung(en)?
    メール(アドレス)? 電話(番号)? 住所 番号 備考 .*(ふりがな|フリガナ|かな|カナ)`,
};

export type Heading = keyof typeof WORDS;

const PATTERNS = (Object.keys(WORDS) as Heading[]).map(
  heading => [heading, new RegExp(`^${anyOf(WORDS[heading])}$`)] as const,
);

const match = (text: string) => {
  const letters = text.replace(/\P{L}/gu, '');
  return PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0];
};

/** What an English, German or Japanese heading says its column holds. */
export function headingOf(cell: string): Heading | undefined {
  if (cell.length > LONGEST_HEADING) return undefined;
  const text = cell.normalize('NFKC').toLowerCase();
  // "Name (required)" and "Name / 氏名" go by their first part.
  return match(text) ?? match(text.replace(/[(/].*/, ''));
}

export interface Header {
  at: number;
  cells: Row;
  /** False where the row could also be a guest: Guest is a surname too. */
  isCertain: boolean;
}

const NAMING: Heading[] = ['full', 'name', 'first', 'last'];
const isData = (cell = '') =>
  cell !== '' && ['contact', 'number'].includes(kindOf(cell));

/** How many headings the row has, or 0 if it might be anything but a header. */
function headingCount(row: Row, at: number, rows: Row[]): number {
  const cells = row.filter(Boolean);
  if (cells.some(cell => kindOf(cell) === 'contact')) return 0;
  const headings = cells.flatMap(cell => headingOf(cell) ?? []);
  const opensTable =
    cells.length > 1 &&
    headings.length === cells.length &&
    rows.slice(0, at).every(above => above.length < row.length);
  const isHeader = opensTable || headings.some(one => NAMING.includes(one));
  return isHeader ? headings.length : 0;
}

/** Words we know that don't recur, or a word over numbers or addresses. */
const mayBeHeader = (row: Row, below: Row[]) =>
  !row.some(isData) &&
  !below.some(next => next.some((cell, at) => cell && cell === row[at])) &&
  (shareOf(row, headingOf) > 0.5 ||
    row.some(
      (cell, at) => cell && shareOf(below, next => isData(next[at])) > 0.7,
    ));

export function findHeader(rows: Row[]): Header | undefined {
  const top = rows.slice(0, HEADER_DEPTH);
  const counts = top.map(headingCount);
  const at = counts.indexOf(Math.max(...counts));
  const [cells = [], ...below] = top.slice(at);
  const isCertain = !!counts[at];
  return isCertain || mayBeHeader(cells, below)
    ? { at, cells, isCertain }
    : undefined;
}
