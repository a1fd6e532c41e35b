import { execFileSync } from 'node:child_process';
import { SIGN_FONTS } from '../../src/sign/families';
import { nameCases } from '../support/fixtures';
import { FONT_PATHS } from '../support/fontFiles';
import { drawnName, glyphsOf } from '../support/scenes';

const OTHER_SCRIPTS = [
  'مُحَمَّد عبدالله علی\u200cرضا',
  'שָׂרָה',
  'लक्ष्मी श्रीवास्तव कृष्णमूर्ति',
  'রবীন্দ্রনাথ চৌধুরী',
  'ஸ்ரீதர் கோபால்',
  'శ్రీనివాస్ రెడ్డి',
  'ಕೃಷ್ಣ ಮೂರ್ತಿ',
  'കൃഷ്ണൻ ശ്രീദേവി',
  'પ્રિયા ત્રિવેદી',
  'ਹਰਪ੍ਰੀਤ ਸਿੰਘ',
  'ශ්\u200dරී පෙරේරා',
  'សុខ ស្រីពៅ',
  'ສົມສັກ ຄຳວົງ',
  'အောင်ကျော် မြင့်',
  'Արամ Պետրոսյան',
  'አበበ በቀለ',
  '张伟 葛\u{e0100}城',
];

const faceOf = ({ glyph }) => glyph.key.replace(/ \d+$/, '');
const inFontUnits = ({ glyph, x, y, size }) => [
  Number(glyph.key.split(' ').at(-1)),
  (x * glyph.unitsPerEm) / size,
  (-y * glyph.unitsPerEm) / size,
];
const fromFirst = glyphs =>
  glyphs
    .map(
      ([id, x, y]) =>
        `${id}@${Math.round(x - glyphs[0][1])},${Math.round(y - glyphs[0][2])}`,
    )
    .join(' ');

test('every word has the glyphs and positions that HarfBuzz gives it', () => {
  const words = [...nameCases().map(row => row.nameText), ...OTHER_SCRIPTS]
    .flatMap(name => name.split(/[ \u2011]/))
    .filter(word => /\p{L}/u.test(word));
  const cases = SIGN_FONTS.flatMap(fontFamily =>
    words.flatMap(text => {
      const glyphs = glyphsOf(drawnName({ nameText: text, fontFamily }));
      const [face, ...others] = new Set(glyphs.map(faceOf));
      return others.length ? [] : { text, face, glyphs };
    }),
  );
  const input = JSON.stringify(
    cases.map(({ text, face }) => ({
      text,
      path: FONT_PATHS[face],
      features: face.startsWith('Inter') ? ['-calt'] : [],
    })),
  );
  const expected = JSON.parse(
    execFileSync(process.execPath, ['test/support/harfbuzz.mjs'], { input }),
  );

  expect(cases.length).toBeGreaterThan(600);
  expect(
    cases.map(
      ({ text, glyphs }) => `${text} ${fromFirst(glyphs.map(inFontUnits))}`,
    ),
  ).toEqual(cases.map(({ text }, at) => `${text} ${fromFirst(expected[at])}`));
});
