import type { Sign, TitleLang } from '../types/sign';

/** A title before the name is this much of the name's size. */
export const TITLE_SCALE = 0.6;

interface TitlePreset {
  values: string[];
  position: Sign['titlePosition'];
}

const withDegrees = (title: string) =>
  ['', ' Dr.', ' Prof.', ' Prof. Dr.'].map(degree => title + degree);

export const TITLE_PRESETS: Record<
  Exclude<TitleLang, 'none' | 'custom'>,
  TitlePreset
> = {
  en: {
    values: ['Mr.', 'Mrs.', 'Ms.', 'Miss', 'Mx.', 'Dr.', 'Prof.', 'Mr. & Mrs.'],
    position: 'before',
  },
  de: {
    values: [
      ...withDegrees('Herr'),
      ...withDegrees('Frau'),
      'Herr und Frau',
      'Familie',
    ],
    position: 'before',
  },
  ja: { values: ['様', 'さん', '先生', '御中', 'ご一行様'], position: 'after' },
};

/** A text to draw. Whatever lies outside its name is a title. */
export interface Wording {
  text: string;
  nameStart?: number;
  nameEnd?: number;
  breakAtHyphen?: boolean;
}

type Titled = Pick<Sign, 'nameText' | 'titleLang' | 'titleText'> &
  Partial<Pick<Sign, 'titlePosition'>>;

const WORD = /[^\s.]+\.?\s*/g;
// Honorifics of these scripts, and a suffix such as ", PhD", take no space.
const JOINS_DIRECTLY = /^[-,\u3040-\u9fff\uac00-\ud7af]/;

const wordsOf = (text: string): string[] => text.match(WORD) ?? [];
// Titles compare without case, stops or the invisible marks of a pasted name.
const plain = (text: string) => text.replace(/[.\p{Cf}]/gu, '').toLowerCase();
const bare = (word: string) => plain(word).trim().replace('&', 'and');
const bareWordsOf = (text: string) => wordsOf(text).map(bare);

const PRESET_WORDS = bareWordsOf(
  [...TITLE_PRESETS.en.values, ...TITLE_PRESETS.de.values].join(' '),
);

/** The words at the start of a name that are titles, as typed. */
function carriedBy(name: string, wanted: string[]): string {
  const known = [...wanted, ...PRESET_WORDS];
  const own = [...name.matchAll(WORD)].find(
    ([word]) => !known.includes(bare(word)),
  );
  return name.slice(0, own?.index);
}

function titleBefore(title: string, name: string): Wording {
  const wanted = bareWordsOf(title);
  const typed = carriedBy(name, wanted);
  const carried = bareWordsOf(typed);
  const rest = name.slice(typed.length);
  const titled = (prefix: string, text: string) => ({
    text: prefix + text,
    nameStart: prefix.length,
  });

  const lacking = wordsOf(`${title} `).filter(
    word => !carried.includes(bare(word)),
  );
  if (lacking.length === wanted.length) return titled(`${title} `, name);
  if (!rest) return { text: name };
  const isPart =
    lacking.length > 0 && carried.every(word => wanted.includes(word));
  return titled(isPart ? `${title} ` : lacking.join('') + typed, rest);
}

function titleAfter(title: string, name: string): Wording {
  const joint = JOINS_DIRECTLY.test(title) ? '' : ' ';
  return plain(name).endsWith(plain(joint + title))
    ? { text: name }
    : { text: name + joint + title, nameEnd: name.length };
}

/** The name with its title. A title that it already carries isn't repeated. */
export function titledName(sign: Titled): Wording {
  const name = sign.nameText.trim();
  const title = sign.titleText.trim();
  if (!name || !title || sign.titleLang === 'none') return { text: name };
  const position =
    sign.titleLang === 'custom'
      ? sign.titlePosition
      : TITLE_PRESETS[sign.titleLang].position;
  return (position === 'after' ? titleAfter : titleBefore)(title, name);
}

export const fullName = (sign: Titled): string => titledName(sign).text;
