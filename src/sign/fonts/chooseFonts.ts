import { splitGraphemes } from 'unicode-segmenter/grapheme';
import {
  FALLBACK_FONTS,
  HAN_FONTS,
  pickedFamily,
  type Family,
} from '../families';
import { RecentCache } from '../RecentCache';
import { covers } from './coverage';
import { matchCharacter, type Match } from './matchCharacter';

/** What a reader takes for one character, with the font that draws it. */
export interface Cluster {
  /** Its offset in the text as typed. */
  start: number;
  /** What the font is asked for. Any kind of space is a plain one here. */
  text: string;
  family: Family;
  /** No font has it, so it shows as the picked font's empty box. */
  isMissing?: boolean;
}

// Latin with no combining marks, where each code unit is a character.
const PLAIN = /^[ -~\u00c0-\u024f]*$/;
const HAN = /\p{Script=Han}/gu;
const ALPHABETS = [/\p{Script=Greek}/gu, /\p{Script=Cyrillic}/gu];

const distinct = (characters: Iterable<string> | null) =>
  [...new Set(characters)].join('');

const lettersOf = (text: string, script: RegExp) =>
  distinct(text.match(script));

/** Han characters share one face where one has them all. */
function hanFontsFor(text: string, language: string | null): Family[] {
  const [japanese, chinese, korean] = HAN_FONTS;
  const order = language === 'zh' ? [chinese, japanese, korean] : HAN_FONTS;
  const han = lettersOf(text, HAN);
  const shared = order.find(family => covers(family, han));
  return shared ? [shared, ...order] : [...order];
}

/** A font with π and μ alone must not supply two letters of a Greek name. */
const lettersBeyond = (family: Family, text: string) =>
  ALPHABETS.map(script => lettersOf(text, script))
    .filter(letters => !covers(family, letters))
    .join('');

const recentCharacters = new RecentCache<Match>(2000);
const recentTexts = new RecentCache<Cluster[]>(100);

function split(
  text: string,
  picked: Family,
  language: string | null,
  whole: string,
) {
  const hanFonts = hanFontsFor(whole, language);
  const beyond = lettersBeyond(picked, whole);
  const clusters: Cluster[] = [];
  let start = 0;
  for (const typed of splitGraphemes(text)) {
    const first = beyond.includes(typed.charAt(0)) ? 'Noto Sans' : picked;
    const { drawn, family } = recentCharacters.get(
      `${first} ${hanFonts[0]} ${language} ${typed}`,
      () => matchCharacter(typed, [first, ...FALLBACK_FONTS, ...hanFonts]),
    );
    if (drawn) {
      const isMissing = !family;
      clusters.push({
        start,
        text: drawn,
        family: family ?? picked,
        isMissing,
      });
    }
    start += typed.length;
  }
  return clusters;
}

/**
 * Gives each visible character of a text its font, without opening any.
 * A part of a longer text gets the fonts that it has in the `whole`.
 */
export function chooseFonts(
  text: string,
  fontFamily: string,
  language: string | null,
  whole = text,
): Cluster[] {
  const family = pickedFamily(fontFamily);
  const key = `${family} ${language} ${text.length} ${text}${whole}`;
  return recentTexts.get(key, () =>
    PLAIN.test(text) && covers(family, distinct(text))
      ? text.split('').map((letter, start) => ({ start, text: letter, family }))
      : split(text, family, language, whole),
  );
}
