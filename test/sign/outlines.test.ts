import { outlinesOf } from '../../src/sign/outlines';
import { drawnName, glyphsOf } from '../support/scenes';

/** Where each drawn segment of a path ends, in scene units. */
function cornersOf({ d, transform }) {
  const [across, down] = transform.slice(6, -1).split(' ').map(Number);
  const corners = [];
  let pen, start;
  for (const [, letter, numbers] of d.matchAll(/([a-z])([^a-z]*)/gi)) {
    const [x, y] = numbers.split(' ').slice(-2).map(Number);
    pen = { M: [x, y], z: start }[letter] ?? [pen[0] + x, pen[1] + y];
    if (letter === 'm') start = pen;
    if ('mlq'.includes(letter)) corners.push(pen[0] * across, pen[1] * down);
  }
  return corners;
}

test('a name is one path, which passes through every point of its glyphs', () => {
  const glyphs = glyphsOf(drawnName({ nameText: 'Nguyễn Böß' }));
  const [outline, ...others] = outlinesOf(glyphs, '#fff');
  const expected = glyphs.flatMap(({ glyph, x, y, size }) =>
    glyph.parts
      .flatMap(part => part.commands)
      .filter(({ args }) => args.length)
      .flatMap(({ args }) => [
        x + (args.at(-2) * size) / glyph.unitsPerEm,
        y - (args.at(-1) * size) / glyph.unitsPerEm,
      ]),
  );
  expect(others).toEqual([]);
  expect(cornersOf(outline)).toEqual(
    expected.map(value => expect.closeTo(value, 1)),
  );
});

test("an emoji's colours keep their order, and repeats add no paths", () => {
  const glyphs = glyphsOf(drawnName({ nameText: '🎉🎉🎉' }));
  expect(outlinesOf(glyphs, '#fff').map(({ fill }) => fill)).toEqual(
    glyphs[0].glyph.parts.map(({ colour }) => colour),
  );
});
