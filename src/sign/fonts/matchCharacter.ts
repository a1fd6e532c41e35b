import { EMOJI_FONT, type Family } from '../families';
import { covers } from './coverage';

export interface Match {
  /** What to ask the font for. Empty for a character that draws nothing. */
  drawn: string;
  family?: Family;
}

const SPACE = /\p{White_Space}+/u;
const HYPHEN = /[\u2010\u2011]/;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cc}]/gu;
const PICTURE =
  /^\p{Emoji_Presentation}(?!\ufe0e)|^\p{Extended_Pictographic}[^\ufe0e]|\u20e3/u;

/** The first of the fonts that has a character, with all its marks. */
export function matchCharacter(typed: string, fonts: Family[]): Match {
  const drawn = typed.replace(SPACE, ' ').replace(HYPHEN, '-');
  const visible = drawn.replace(INVISIBLE, '');
  const fontWith = (text: string) => fonts.find(font => covers(font, text));

  if (visible.trim() === '') return { drawn: visible, family: fonts[0] };
  if (PICTURE.test(drawn) && covers(EMOJI_FONT, visible)) {
    // The emoji font spells its sequences without U+FE0F.
    return { drawn: drawn.replace(/\ufe0f/g, ''), family: EMOJI_FONT };
  }
  // Only parts are joined. Normalising a lone character changes some name kanji.
  const joined = drawn.normalize();
  const hasParts = Array.from(joined).length < Array.from(drawn).length;
  const family = hasParts ? fontWith(joined) : undefined;
  return family
    ? { drawn: joined, family }
    : { drawn, family: fontWith(visible) };
}
