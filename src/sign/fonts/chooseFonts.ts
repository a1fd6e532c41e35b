import { splitGraphemes } from 'unicode-segmenter/grapheme';
import {
  EMOJI_FONT,
  FALLBACK_FONTS,
  HAN_FONTS,
  pickedFamily,
  type Family,
} from '../families';
import { RecentCache } from '../RecentCache';
import { covers } from './coverage';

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

const PLAIN = /^[ -~\u00c0-\u024f]*$/;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cc}]/gu;
const PICTURE =
  /^\p{Emoji_Presentation}(?!\ufe0e)|^\p{Emoji}(?:\ufe0f|\u20e3)/u;
const BARE_KEYCAP = /^[\d#*]\ufe0f$/;
const HAN = /\p{Script=Han}/gu;
const ALPHABETS = [/\p{Script=Greek}/gu, /\p{Script=Cyrillic}/gu];

const lettersOf = (text: string, script: RegExp) =>
  text.match(script)?.join('') ?? '';

/** Han characters share one face where one has them all. */
function hanFontsFor(text: string, language: string | null): Family[] {
  const [japanese, chinese, korean] = HAN_FONTS;
  const order = language === 'zh' ? [chinese, japanese, korean] : HAN_FONTS;
  const han = lettersOf(text, HAN);
  return [...order.filter(family => covers(family, han)), ...order];
}

/** A font with π and μ alone must not supply two letters of a Greek name. */
const lettersBeyond = (family: Family, text: string) =>
  ALPHABETS.map(script => lettersOf(text, script))
    .filter(letters => !covers(family, letters))
    .join('');

function clusterOf(typed: string, order: Family[]) {
  const text = typed
    .replace(/\p{White_Space}+/u, ' ')
    .replace(/[\u2010\u2011]/, '-');
  const visible = text.replace(INVISIBLE, '');
  const fontWith = (characters: string) =>
    order.find(family => covers(family, characters));

  if (visible.trim() === '') return { text: visible, family: order[0] };
  if (
    PICTURE.test(text) &&
    !BARE_KEYCAP.test(text) &&
    covers(EMOJI_FONT, visible)
  ) {
    // The emoji font spells its sequences without U+FE0F.
    return { text: text.replace(/\ufe0f/g, ''), family: EMOJI_FONT } as const;
  }
  // A lone character is never composed: that would change some name kanji.
  const composed =
    Array.from(visible).length > 1 && text === visible
      ? text.normalize()
      : text;
  const family = composed === text ? undefined : fontWith(composed);
  return family
    ? { text: composed, family }
    : { text, family: fontWith(visible) };
}

function split(
  text: string,
  picked: Family,
  language: string | null,
  whole: string,
) {
  const fallbacks = [...FALLBACK_FONTS, ...hanFontsFor(whole, language)];
  const order = [picked, ...fallbacks];
  const beyond = lettersBeyond(picked, whole);
  const clusters: Cluster[] = [];
  let start = 0;
  for (const typed of splitGraphemes(text)) {
    const found = clusterOf(
      typed,
      beyond.includes(typed.charAt(0)) ? fallbacks : order,
    );
    const family = found.family ?? picked;
    if (found.text) {
      clusters.push({
        start,
        text: found.text,
        family,
        isMissing: !found.family,
      });
    }
    start += typed.length;
  }
  return clusters;
}

const recent = new RecentCache<Cluster[]>(100);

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
  return recent.get(key, () =>
    PLAIN.test(text) && covers(family, text)
      ? text.split('').map((letter, start) => ({ start, text: letter, family }))
      : split(text, family, language, whole),
  );
}
