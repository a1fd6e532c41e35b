import fc from 'fast-check';
import { SIGN_FONTS } from '../../src/sign/families';
import { LANDSCAPE, PORTRAIT } from '../../src/sign/frames';
import { offersHyphenBreak } from '../../src/sign/hyphenOffer';
import { nameCases } from '../support/fixtures';
import { clearance, inkOf } from '../support/ink';
import { aSign } from '../support/records';
import { diskFonts, drawnName, linesOf } from '../support/scenes';

const side = fc.integer({ min: 200, max: 3840 });
const edge = fc.nat(60);
const anyFrame = fc.record({
  width: side,
  height: side,
  insets: fc.record({ top: edge, right: edge, bottom: edge, left: edge }),
});
const anyFont = fc.constantFrom(...SIGN_FONTS);
const anyWords = fc.array(
  fc.oneof(
    fc.constantFrom(...nameCases().flatMap(row => row.nameText.split(' '))),
    fc.stringMatching(/^[!-~]{1,30}$/),
  ),
  { minLength: 1, maxLength: 14 },
);
const anyText = fc.oneof(
  anyWords.map(words => words.join(' ')),
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.string({
    unit: fc.constantFrom(...nameCases().flatMap(row => [...row.nameText])),
    maxLength: 500,
    size: 'large',
  }),
);

test('any text on any frame takes 3 lines at most, inside the margin', () => {
  fc.assert(
    fc.property(anyText, anyFont, anyFrame, (nameText, fontFamily, frame) => {
      const lines = drawnName({ nameText, fontFamily }, frame)?.lines ?? [];
      expect(lines.length).toBeLessThanOrEqual(3);
      for (const line of lines) {
        expect(clearance(inkOf(line), frame)).toBeGreaterThanOrEqual(0);
      }
    }),
  );
});

test('no word is broken, lost or moved, and the letters can grow no more', () => {
  fc.assert(
    fc.property(anyWords, anyFont, anyFrame, (words, fontFamily, frame) => {
      const name = drawnName({ nameText: words.join(' '), fontFamily }, frame);
      expect(linesOf(name).flatMap(line => line.split(' '))).toEqual(words);

      const spare = name.lines.map(line => clearance(inkOf(line), frame));
      expect(
        Math.min(...spare, frame.height - name.fontSize) / name.fontSize,
      ).toBeCloseTo(0);
    }),
  );
});

test('baselines are evenly spaced, at least 0.95 em apart', () => {
  for (const nameText of ['Anna Anna Anna', 'Jojo Åsa Nunn']) {
    const { lines, fontSize } = drawnName({ nameText }, PORTRAIT);
    const [first, second, third] = lines.map(line => line.glyphs[0].y);
    expect(third - second).toBeCloseTo(second - first);
    expect((second - first) / fontSize).toBeGreaterThan(0.949);
  }
});

test('another line is taken only for a gain of 5% or more', () => {
  const at = height =>
    drawnName({ nameText: 'Hannah Hannah' }, { width: 844, height });
  let height = 100;
  while (at(height).lines.length === 1) height += 0.5;
  const gain = at(height).fontSize / at(height - 0.5).fontSize;
  expect(gain).toBeGreaterThan(1.049);
  expect(gain).toBeLessThan(1.06);
});

test('lines are balanced', () => {
  const name = drawnName(
    { nameText: 'Hal Hal Hal Hal' },
    { width: 844, height: 280 },
  );
  expect(linesOf(name)).toEqual(['Hal Hal', 'Hal Hal']);
});

test('a title takes a line of its own where that gives larger letters', () => {
  const name = drawnName({
    nameText: 'Li Na',
    titleLang: 'en',
    titleText: 'Ms.',
  });
  expect(linesOf(name)).toEqual(['Ms.', 'Li Na']);
});

test('an overlong word shrinks, below 12 pt if it must', () => {
  const name = drawnName({ nameText: 'W'.repeat(500) }, PORTRAIT);
  expect(name.lines).toHaveLength(1);
  expect(clearance(inkOf(name.lines[0]), PORTRAIT)).toBe(0);
});

test("the size stops at the frame's height", () => {
  expect(drawnName({ nameText: 'a' }).fontSize).toBe(LANDSCAPE.height);
});

test('under a cap, a name keeps to one line while that reaches the cap', () => {
  const card = { ...LANDSCAPE, maxFontSize: 80 };
  const short = drawnName({ nameText: 'Ana Silva' }, card);
  const long = drawnName({ nameText: 'María José García Rodríguez' }, card);
  expect([short.fontSize, short.lines.length]).toEqual([80, 1]);
  expect([long.fontSize, long.lines.length]).toEqual([80, 2]);
});

describe('breaking at a hyphen', () => {
  test.each([
    ['Müller-Lüdenscheidt', ['Müller-', 'Lüdenscheidt']],
    ['ジョン・スミス', ['ジョン・', 'スミス']],
  ])('splits %s only when asked', (nameText, lines) => {
    expect(linesOf(drawnName({ nameText }))).toEqual([nameText]);
    expect(linesOf(drawnName({ nameText, breakAtHyphen: true }))).toEqual(
      lines,
    );
  });

  test.each([
    [true, { nameText: 'Elizabeth Montgomery-Fitzgerald' }],
    [true, { nameText: 'Müller-Lüdenscheidt', breakAtHyphen: true }],
    [false, { nameText: 'Ji-ho Papadopoulos' }],
    [false, { nameText: 'Meyer\u2011Lindqvist' }],
    [false, { nameText: 'Müller-Lüdenscheidt', templateId: 'logo' }],
  ])('is offered: %s, for %j', (isOffered, fields) => {
    const materials = { fonts: diskFonts, logos: {} };
    expect(offersHyphenBreak(aSign('a', fields), materials)).toBe(isOffered);
  });
});
