import { fitsTextLimit } from '../../types/fields';

export type Row = string[];

/** A pattern for any of these words. */
export const anyOf = (words: string): string =>
  `(?:${words.trim().split(/\s+/).join('|')})`;

const EMAIL = /[^\s<>()@,;]+@[^\s<>()@,;]+\.[a-z]{2,}/.source;
const PHONE = /\+?\(?\d(?:[ ()./-]{0,2}\d){6,}/.source;
const CONTACT = new RegExp(`\\S@\\S+\\.\\S|${PHONE}|https?://|www\\.`, 'i');
const TRAILING_CONTACT = new RegExp(
  `(?:[ ,;:–-]+[<(]?|[<(])(?:${EMAIL}|${PHONE}).*`,
  'i',
);

const BEFORE_NAME = anyOf(`
  mr mrs ms miss mx dr prof professor sir dame rev hon capt mme mlle sra
  herrn? frau familie dipl ing mag`);
const AFTER_NAME = anyOf('様 さま さん 先生 御中 殿 ご一行様 教授 博士');
const TITLE_WORD = anyOf(`${BEFORE_NAME} ${AFTER_NAME}
  lord lady doctor madam master hr fr sr med phil rer nat jur and und &`);
const COURTESY_TITLE = new RegExp(`^(?:${TITLE_WORD}(?:[. -]+|$))+$`, 'i');
const TITLED_NAME = new RegExp(`^${BEFORE_NAME}[. ]|${AFTER_NAME}$`, 'i');

const LEGAL_FORM = anyOf('inc ltd llc llp plc corp gmbh ag kg');
const SUFFIX = new RegExp(
  `^ +${anyOf(`jr sr ii iii iv esq ph\\.?d m\\.?d mba cpa obe mbe ${LEGAL_FORM}`)}\\.? *$`,
  'i',
);
const WORK_WORD = new RegExp(
  `\\b${anyOf(`${LEGAL_FORM}
    group bank labs? university universität institute? partners systems hotel
    c[eftio]o vp director manager engineer officer president head chair founder
    geschäftsführer(in)? leiter(in)?`)}\\b|会社|商事|大学|銀行|工業|[社部課]長`,
  'i',
);

const NOTHING = /^(?:[-–—?]+|#?n\/a|#[a-z]+[!?]|tb[acd])$/i;
const EAST_ASIAN = /^[\p{sc=Han}\p{sc=Hangul}\u3040-\u30ff]/u;
const LIST_LETTER = /^\(?[a-z][.)]?$/;
const LETTER = /\p{L}|\p{Extended_Pictographic}/u;

/** `coded` is words with digits among them: a street, a flight, a seat. */
export function kindOf(cell: string) {
  if (!fitsTextLimit(cell)) return 'prose';
  if (CONTACT.test(cell)) return 'contact';
  if (!LETTER.test(cell) || LIST_LETTER.test(cell)) return 'number';
  if (/[0-9０-９]/.test(cell)) return 'coded';
  return COURTESY_TITLE.test(cell) ? 'title' : 'words';
}

/** "Ana Silva <ana@example.com>" is Ana Silva. */
export function withoutContact(cell: string): string {
  if (kindOf(cell) !== 'contact') return cell;
  const rest = cell.replace(TRAILING_CONTACT, '').replace(/^"(.*)"$/, '$1');
  return kindOf(rest) === 'words' ? rest : cell;
}

export const carriesTitle = (name: string) => TITLED_NAME.test(name);
export const isEastAsian = (cell: string) => EAST_ASIAN.test(cell);
export const isAboutWork = (cell: string) => WORK_WORD.test(cell);
export const standsForNothing = (cell: string) => NOTHING.test(cell);
export const hasOpenQuote = (text: string) => text.split('"').length % 2 === 0;

/** What follows the comma in "Ben Okoro, Jr." and "Acme, Inc.", untrimmed. */
export const isSuffix = (cell: string) => SUFFIX.test(cell);

/** Whether the cell could be a first or a last name alone. */
export const isOneName = (cell: string) =>
  isEastAsian(cell) ? Array.from(cell).length <= 2 : !cell.includes(' ');

export const shareOf = <T>(items: T[], test: (item: T) => unknown): number =>
  items.filter(test).length / Math.max(1, items.length);
