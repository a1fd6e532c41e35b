import { LANDSCAPE } from '../../src/sign/frames';
import { newLayer } from '../../src/sign/newLayer';
import { inkOf } from '../support/ink';
import { aLogo, aSign } from '../support/records';
import { glyphsOf, linesOf, sceneOf } from '../support/scenes';

const logos = { a: aLogo('a'), b: aLogo('b') };

function itemsOf(layers, fields, frame) {
  const sign = aSign('sign', {
    templateId: 'custom',
    layers: layers.map((layer, at) => newLayer(`layer ${at}`, layer)),
    ...fields,
  });
  return sceneOf(sign, frame, { logos }).items;
}

test("a layer with a role draws its sign's field, and any other its own", () => {
  const items = itemsOf(
    [
      { role: 'name', text: 'Old' },
      { role: 'detail' },
      { text: 'Welcome' },
      { kind: 'logo', role: 'logo2', logoId: 'a' },
      { kind: 'logo', logoId: 'a' },
    ],
    {
      nameText: '山田',
      titleLang: 'ja',
      titleText: '様',
      detailText: 'Acme',
      logoIds: ['a', 'b'],
    },
  );
  expect(items.flatMap(item => item.logoId ?? linesOf(item))).toEqual([
    '山田様',
    'Acme',
    'Welcome',
    'b',
    'a',
  ]);
});

test("a second line with no layer of its own shares the name's box", () => {
  const [name, detail] = itemsOf([{ role: 'name' }], {
    nameText: 'Ana',
    detailText: 'Acme',
  }).map(item => inkOf(item.lines[0]));
  expect(name.top).toBeCloseTo(0.25 * 390, 0);
  expect(detail.top).toBeGreaterThan(name.bottom);
  expect(detail.bottom).toBeCloseTo(0.75 * 390, 0);
});

test('layers are drawn in the order of z', () => {
  const items = itemsOf([
    { text: 'Ana', z: 5 },
    { kind: 'shape', shape: 'ellipse', z: -1 },
    { kind: 'logo', logoId: 'a', z: 2 },
  ]);
  expect(items.map(item => item.shape ?? item.kind)).toEqual([
    'ellipse',
    'logo',
    'text',
  ]);
});

test.each([
  ['left', ink => ink.left, 211],
  ['center', ink => (ink.left + ink.right) / 2, 422],
  ['right', ink => ink.right, 633],
])('every line is aligned %s by its ink', (align, placeOf, place) => {
  const [{ lines }] = itemsOf([{ text: 'Jo Okoro', align, h: 0.7 }]);
  expect(lines.map(line => Math.round(placeOf(inkOf(line))))).toEqual([
    place,
    place,
  ]);
});

test('a layer has its own font, weight and colour', () => {
  const [item] = itemsOf([
    { text: 'A', fontFamily: 'Lora', bold: false, colour: '#f00' },
  ]);
  expect(glyphsOf(item)[0].glyph.key).toMatch('Lora Regular');
  expect(item.colour).toBe('#f00');
});

test.each([0.25, 1, 3])(
  'a fixed size keeps its proportion at %d times the frame',
  times => {
    const frame = { width: 844 * times, height: 390 * times };
    const [item] = itemsOf([{ text: 'Ana Silva', fontSize: 40 }], {}, frame);
    expect(item.fontSize).toBeCloseTo(40 * times);
    expect(linesOf(item)).toEqual(['Ana Silva']);
  },
);

test('a fixed size too large for its box shrinks, and is not clipped', () => {
  const [item] = itemsOf([{ text: 'MONTGOMERY', fontSize: 300, x: 0.8 }]);
  const { left, right } = inkOf(item.lines[0]);
  expect([left, right]).toEqual([
    expect.closeTo(0.8 * 844),
    expect.closeTo(844),
  ]);
});

test('text keeps clear of a cut-out, while a band behind it runs to the edges', () => {
  const frame = {
    ...LANDSCAPE,
    insets: { top: 0, right: 59, bottom: 0, left: 59 },
  };
  const across = { x: 0, w: 1 };
  const [band, text] = itemsOf(
    [
      { kind: 'shape', ...across },
      { text: 'MONTGOMERY', ...across },
    ],
    {},
    frame,
  );
  expect(band.box).toMatchObject({ x: 0, width: 844 });
  expect(inkOf(text.lines[0]).left).toBeCloseTo(59);
});

test('a layer with no area draws nothing', () => {
  expect(
    itemsOf([
      { text: 'Ana', w: 0 },
      { kind: 'logo', logoId: 'a', y: 1 },
    ]),
  ).toEqual([]);
});
