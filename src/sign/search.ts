// Letters that Unicode doesn't split into a base and an accent.
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  þ: 'th',
  ς: 'σ',
  '’': "'",
  '‐': '-',
};
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points.
const ACCENTS = /[\u0300-\u036f]|[\u05b0-\u05bc]|[\u064b-\u0655]/g;

/** Folds case, accents and width. For comparing only, never for storing. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNSPLIT, letter => PLAIN[letter] ?? letter);

/** Tests folded text for every word of the query, in any order. */
export function matcherFor(query: string): (folded: string) => boolean {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return folded => words.every(word => folded.includes(word));
}
