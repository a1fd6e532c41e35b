import { statSync } from 'node:fs';
import { FAMILIES, SIGN_FONTS } from '../../src/sign/families';
import { covers } from '../../src/sign/fonts/coverage';
import { fontNeedsOf } from '../../src/sign/fonts/needs';
import { openFont } from '../../src/sign/fonts/openFont';
import { layOutLine } from '../../src/sign/text/layOutText';
import { FONT_PATHS, fontBytes } from '../support/fontFiles';
import { diskFonts, drawnName, glyphsOf } from '../support/scenes';

const needs = (text, fontFamily = 'Inter', language = 'en') =>
  fontNeedsOf([{ text, fontFamily, bold: true }], language);

test.each(SIGN_FONTS)('a Latin name in %s needs no fallback font', family => {
  const text = 'Łukasz O’Connor Nguyễn Çağlayan Meyer\u2011Weiß';
  expect(needs(text, family).faces).toEqual([`${family} Bold`]);
});

test.each([
  ['山田さん', 'en', 'Noto Sans JP'],
  ['王小明', 'en', 'Noto Sans JP'],
  ['王小明', 'zh', 'Noto Sans SC'],
  ['张小明様', 'en', 'Noto Sans SC'],
  ['𠮷田', 'zh', 'Noto Sans JP'],
  ['박서연', 'en', 'Noto Sans KR'],
  ['त्रिपाठी', 'en', 'Noto Sans Devanagari'],
])('%s on a device set to %s needs %s alone', (text, language, family) => {
  expect(needs(text, 'Inter', language).faces).toEqual([`${family} Bold`]);
});

test('a Greek name is in one font where the picked one has only some letters', () => {
  const name = drawnName({ nameText: 'Παπαδήμος', fontFamily: 'Lora' });
  expect(covers('Lora', 'π')).toBe(true);
  for (const { glyph } of glyphsOf(name))
    expect(glyph.key).toMatch('Noto Sans');
});

test('part of a text keeps the Han face of the whole', () => {
  const whole = { text: '张 小明', fontFamily: 'Inter', bold: true };
  const { glyphs } = layOutLine(whole, '小明', 100, diskFonts);
  expect(glyphs.map(({ x }) => x)).toEqual([0, 100]);
  expect(glyphs[0].glyph.key).toMatch('Noto Sans SC');
});

test('characters that no font has are named once, and drawn as boxes', () => {
  expect(needs('Ana ཀཀ ᏣᎳ\u200b').missing).toEqual(['ཀ', 'Ꮳ', 'Ꮃ']);
  for (const fontFamily of SIGN_FONTS) {
    const [{ glyph }] = glyphsOf(drawnName({ nameText: 'ཀ', fontFamily }));
    expect(glyph.parts).toHaveLength(1);
  }
});

test.each(['Papyrus', '', 'constructor', '../../font', 'Twemoji'])(
  'the font "%s" gives the default',
  name => {
    expect(needs('Ana', name).faces).toEqual(['Inter Bold']);
  },
);

test.each(SIGN_FONTS)('%s has a real bold', family => {
  const weightOf = style =>
    openFont(fontBytes(`${family} ${style}`))['OS/2'].usWeightClass;
  expect(['Regular', 'Bold'].map(weightOf)).toEqual([400, 700]);
});

test.each(FAMILIES)(
  'the coverage table claims nothing that %s lacks',
  family => {
    const held = new Set(openFont(fontBytes(`${family} Bold`)).characterSet);
    const { fromCodePoint } = String;
    const claimed = [];
    for (let code = 0; code < 0x32000; code++) {
      if (covers(family, fromCodePoint(code))) claimed.push(code);
    }
    expect(claimed.filter(code => !held.has(code))).toEqual([]);
    expect(claimed.length).toBeGreaterThan(0.9 * held.size);
  },
);

test('all fonts together stay under 45 MB', () => {
  const sizes = Object.values(FONT_PATHS).map(path => statSync(path).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(45e6);
});
