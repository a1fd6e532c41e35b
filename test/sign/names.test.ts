import { SIGN_FONTS } from '../../src/sign/families';
import { LANDSCAPE, PORTRAIT } from '../../src/sign/frames';
import { fullName } from '../../src/sign/titles';
import { nameCases } from '../support/fixtures';
import { clearance, inkOf } from '../support/ink';
import { drawnName, glyphsOf, linesOf } from '../support/scenes';

const ONE_LINE = { width: 4000, height: 100 };
const glyphsFor = (nameText, fields) =>
  glyphsOf(drawnName({ nameText, ...fields }, ONE_LINE));
const keysFor = (...name) => glyphsFor(...name).map(({ glyph }) => glyph.key);
const leftToRight = name =>
  glyphsFor(name)
    .map(({ text }) => text)
    .join('');

/** The characters of a text, in whatever order and form shaping leaves them. */
const inventory = text =>
  Array.from(
    text
      .replace('\u2011', '-')
      .normalize('NFKD')
      .replace(/[ \ufe0f]/g, ''),
  ).sort();

describe.each(SIGN_FONTS)('in %s', fontFamily => {
  test.each(nameCases())('$nameText is whole and clear', row => {
    for (const frame of [LANDSCAPE, PORTRAIT]) {
      const name = drawnName({ ...row, fontFamily }, frame);
      const glyphs = glyphsOf(name);
      const inks = name.lines.map(inkOf);

      expect(inks.length).toBeLessThanOrEqual(3);
      expect(inventory(glyphs.map(({ text }) => text).join(''))).toEqual(
        inventory(fullName(row)),
      );
      expect(glyphs.filter(({ glyph }) => glyph.key.endsWith(' 0'))).toEqual(
        [],
      );

      const nearest = Math.min(...inks.map(ink => clearance(ink, frame)));
      expect(nearest).toBeGreaterThanOrEqual(0);
      expect(nearest).toBeLessThan(0.5);
      inks.slice(1).forEach((ink, above) => {
        expect((ink.top - inks[above].bottom) / name.fontSize).toBeGreaterThan(
          0.119,
        );
      });
    }
  });
});

test('Arabic is joined', () => {
  const [alone] = keysFor('ب');
  expect(new Set([alone, ...keysFor('ببب')]).size).toBeGreaterThanOrEqual(4);
});

test.each([
  ['ليلى حداد', [...'ليلى حداد'].reverse()],
  ['Dr. דוד כהן', ['Dr. ', ...[...'דוד כהן'].reverse()]],
  ['דן (VIP)', ['(VIP) ', 'ן', 'ד']],
  ['דן (בן) 25', ['25 (', 'ן', 'ב', ') ', 'ן', 'ד']],
  ['דן 🎉 בן', ['ן', 'ב', ' 🎉 ', 'ן', 'ד']],
])('%s runs from right to left, with brackets mirrored', (name, parts) => {
  expect(leftToRight(name)).toBe(parts.join(''));
});

test('a right-to-left name starts on the top line', () => {
  const name = drawnName({ nameText: 'ليلى حداد' }, PORTRAIT);
  expect(linesOf(name)).toEqual(['ليلى', 'حداد']);
});

test.each([
  ['𠮷', '吉'],
  ['髙', '高'],
  ['\ufa19', '\u795e'],
  ['葛\u{e0100}', '葛'],
])('%s is not drawn as %s', (typed, common) => {
  expect(keysFor(typed)).not.toEqual(keysFor(common));
});

test.each(['Nguyễn', '박서연', 'ジョン'])(
  '%s is the same when typed in parts',
  name => {
    expect(keysFor(name.normalize('NFD'))).toEqual(keysFor(name));
  },
);

test('the invisible marks that come with a pasted name draw nothing', () => {
  expect(keysFor('\ufeff\u202aAna\u00a0\tSil\u00adva\u202c\u200b\r\n')).toEqual(
    keysFor('Ana Silva'),
  );
});

test.each(SIGN_FONTS)(
  'U+2011 is a hyphen that never breaks, in %s',
  fontFamily => {
    const nameText = 'Meyer\u2011Lindqvist';
    expect(keysFor(nameText, { fontFamily })).toEqual(
      keysFor('Meyer-Lindqvist', { fontFamily }),
    );
    expect(
      linesOf(drawnName({ nameText, fontFamily, breakAtHyphen: true })),
    ).toEqual([nameText]);
  },
);

test.each([
  '🎉',
  '👩‍✈️',
  '👩‍✈',
  '🇯🇵',
  '👍🏽',
  '☝🏿',
  '👨‍👩‍👧',
  '🏳️‍🌈',
  '❤️',
  '1️⃣',
  '🏴󠁧󠁢󠁳󠁣󠁴󠁿',
  '👩🏽‍❤️‍💋‍👨🏻',
])('%s is one coloured picture', emoji => {
  const [{ glyph }, ...others] = glyphsFor(emoji);
  expect(others).toEqual([]);
  expect(glyph.parts[0].colour).toMatch(/^#[0-9a-f]{6}/);
});

test('a sequence has a picture of its own', () => {
  expect(new Set(keysFor('👩👩🏽👩‍✈️🇯🇵🇩🇪')).size).toBe(5);
});

test('symbols are drawn as typed', () => {
  expect(keysFor('4x4->')).toEqual([...'4x4->'].flatMap(key => keysFor(key)));
});
