import fc from 'fast-check';
import { hologramLines } from '../../src/play/banner/hologram';
import { shortLines } from '../../src/play/banner/lines';
import { stripOf } from '../../src/play/banner/strip';
import { LANDSCAPE, PORTRAIT } from '../../src/sign/frames';
import { setterFor } from './setter';

const strip = (text, direction, frame, fontSize = 100) =>
  stripOf({ text, direction, fontSize }, frame, setterFor(text));

const inked = glyphs => glyphs.filter(({ glyph }) => glyph.parts.length > 0);
const glyphsOf = ({ tiles }) =>
  inked([...new Set(tiles.flatMap(t => t.glyphs))]);

function inkOf({ glyph: { bounds, unitsPerEm }, x, y, size }) {
  const scale = size / unitsPerEm;
  return {
    x: [x + bounds.minX * scale, x + bounds.maxX * scale],
    y: [y - bounds.maxY * scale, y - bounds.minY * scale],
  };
}

function linesFromTop(laidOut) {
  const lines = new Map();
  for (const { y, text } of glyphsOf(laidOut).sort((a, b) => a.x - b.x)) {
    lines.set(y, (lines.get(y) ?? '') + text);
  }
  return [...lines].sort(([a], [b]) => a - b).map(([, text]) => text);
}

const PIECES = [
  'Welcome',
  'I',
  'Ångström',
  '🎉',
  '👩‍✈️',
  'مرحبا',
  'ยินดี',
  ' ',
  ' ',
];

test('every glyph is whole, in tiles no larger than the frame', () => {
  const texts = fc
    .array(fc.constantFrom(...PIECES), { maxLength: 60, size: 'max' })
    .map(pieces => `${pieces.join('')}g`);
  const sides = fc.integer({ min: 80, max: 1920 });
  fc.assert(
    fc.property(
      texts,
      fc.constantFrom('left', 'right', 'up', 'down'),
      fc.record({ width: sides, height: sides }),
      fc.constantFrom(20, 100),
      (text, direction, frame, fontSize) => {
        const laidOut = strip(text, direction, frame, fontSize);
        const { axis, tiles, tileLength, tilesInView } = laidOut;
        const [cross, side] = axis === 'x' ? ['y', 'height'] : ['x', 'width'];
        const isCut = placed => {
          const ink = inkOf(placed);
          const [first, last] = ink[axis].map(at =>
            Math.trunc(at / tileLength),
          );
          return (
            ink[cross][0] < 0 ||
            ink[cross][1] > frame[side] ||
            ![first, last].every(at => tiles[at].glyphs.includes(placed))
          );
        };
        expect(glyphsOf(laidOut).filter(isCut)).toHaveLength(0);
        expect(tiles[0].box.width).toBeLessThanOrEqual(frame.width + 2);
        expect(tiles[0].box.height).toBeLessThanOrEqual(frame.height + 2);
        expect(tilesInView).toBeLessThanOrEqual(3);
      },
    ),
    { numRuns: 40 },
  );
});

test('font size scales the letters in every direction', () => {
  for (const direction of ['left', 'up']) {
    const em = size => strip('Welcome home', direction, PORTRAIT, size).em;
    expect(em(100)).toBeCloseTo(2 * em(50));
  }
});

test('up and down show upright lines, in an order that can be read', () => {
  const lines = (direction, frame) =>
    linesFromTop(strip('Welcome home Grandma', direction, frame));
  expect(lines('up', LANDSCAPE)).toEqual(['Welcome', 'home', 'Grandma']);
  expect(lines('down', PORTRAIT)).toEqual(['Welcome', 'home', 'Grandma']);
  expect(lines('down', LANDSCAPE)).toEqual(['Grandma', 'home', 'Welcome']);
});

test('lines stay clear of a camera cut-out', () => {
  const insets = { top: 0, right: 59, bottom: 21, left: 59 };
  const edges = glyphsOf(strip('MONTGOMERY', 'up', { ...LANDSCAPE, insets }))
    .map(inkOf)
    .flatMap(ink => ink.x);
  expect(Math.min(...edges)).toBeGreaterThan(59);
  expect(Math.max(...edges)).toBeLessThan(844 - 59);
});

test('a long text without spaces is broken, but never inside a character', () => {
  const text = '👩‍✈️'.repeat(20);
  const lines = shortLines(text, 2, setterFor(text));
  expect(lines.length).toBeGreaterThan(2);
  expect(lines.join('')).toBe(text);
  lines.forEach(line => expect(line.replaceAll('👩‍✈️', '')).toBe(''));
});

test.each(['left', 'up'])('text with no ink makes a blank strip: %s', way => {
  const { tiles, start, tilesInView } = strip('\u200b', way, PORTRAIT);
  expect(glyphsOf({ tiles })).toEqual([]);
  expect([start, tilesInView].every(Number.isFinite)).toBe(true);
});

test('a hologram shows a word at a time, with emoji in colour', () => {
  const text = 'Hello Grandma 🎉';
  const lines = hologramLines(text, setterFor(text));
  const texts = lines.map(({ glyphs }) => glyphs.map(it => it.text).join(''));
  expect(texts).toEqual(['Hello', 'Grandma', '🎉']);
  const colours = lines[2].glyphs[0].glyph.parts.map(part => part.colour);
  expect(new Set(colours).size).toBeGreaterThan(2);
});
