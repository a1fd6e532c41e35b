import { colord } from 'colord';
import fc from 'fast-check';
import { deserialize, serialize } from 'node:v8';
import { layersOf } from '../../src/sign/arrange';
import { paragraphsOf } from '../../src/sign/content';
import { SIGN_FONTS } from '../../src/sign/families';
import { fontNeedsOf } from '../../src/sign/fonts/needs';
import { LOOKS, textColourOf } from '../../src/sign/looks';
import { TEMPLATES } from '../../src/sign/templates';
import { signSchema } from '../../src/types/sign';
import { nameCases } from '../support/fixtures';
import { clearance, edgesOf } from '../support/ink';
import { aLogo, aSign } from '../support/records';
import { diskFonts, drawnName, linesOf, sceneOf } from '../support/scenes';

const logos = {
  wide: aLogo('wide', { width: 1600, height: 200 }),
  square: aLogo('square'),
  tall: aLogo('tall', { width: 200, height: 700 }),
};
const side = fc.integer({ min: 200, max: 2000 });
const anyFrame = fc.record({ width: side, height: side });
const anySign = fc
  .tuple(
    fc.constantFrom(...nameCases()),
    fc.record({
      templateId: fc.constantFrom(...TEMPLATES.map(({ id }) => id)),
      fontFamily: fc.constantFrom(...SIGN_FONTS),
      orientation: fc.constantFrom('landscape', 'portrait'),
      detailText: fc.constantFrom(
        '',
        'Q',
        'Acme · LH 452',
        '山田商事',
        'Long role '.repeat(50),
      ),
      logoIds: fc.array(fc.constantFrom(...Object.keys(logos)), {
        maxLength: 2,
      }),
      logoPlate: fc.boolean(),
    }),
  )
  .map(([name, design]) => aSign('sign', { ...name, ...design }));

const boxesOf = item => item.lines?.map(line => line.ink) ?? [item.box];
const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
const forAnyScene = check =>
  fc.assert(
    fc.property(anySign, anyFrame, (sign, frame) => {
      check(sceneOf(sign, frame, { logos }), sign);
    }),
  );

test('logos and lines stay inside the margin and never overlap', () => {
  forAnyScene((scene, sign) => {
    const parts = scene.items
      .filter(({ kind }) => kind !== 'logo' || !sign.logoPlate)
      .flatMap(boxesOf)
      .map(edgesOf);
    parts.forEach((part, at) => {
      expect(clearance(part, scene)).toBeGreaterThanOrEqual(0);
      expect(parts.slice(0, at).filter(other => overlap(part, other))).toEqual(
        [],
      );
    });
  });
});

test('a logo is never stretched, and its plate lies around and behind it', () => {
  forAnyScene(({ items }, sign) =>
    items.forEach(({ kind, box, logoId }, at) => {
      if (kind !== 'logo') return;
      const { width, height } = logos[logoId];
      expect(box.width / box.height).toBeCloseTo(width / height);
      if (!sign.logoPlate) return;
      const plate = items[at - 1];
      expect(plate).toMatchObject({ kind: 'shape', colour: '#ffffff' });
      expect(box.x - plate.box.x).toBeGreaterThan(0);
      expect(box.y - plate.box.y).toBeCloseTo(box.x - plate.box.x);
    }),
  );
});

test('the second line is drawn, and never outshouts the name', () => {
  forAnyScene(({ items }, sign) => {
    const sizeOf = id => items.find(({ layerId }) => layerId === id)?.fontSize;
    if (sign.detailText) {
      expect(sizeOf('detail')).toBeLessThan(0.6 * (sizeOf('name') ?? Infinity));
    }
  });
});

test('on capped cards, baselines are level with or without descenders', () => {
  const card = { width: 842, height: 297, maxFontSize: 80 };
  const baselinesOf = nameText =>
    sceneOf(aSign('a', { nameText, detailText: 'Acme' }), card).items.map(
      item => item.lines[0].glyphs[0].y,
    );
  expect(baselinesOf('Emeka Ng')).toEqual(
    baselinesOf('Emeka Ek').map(y => expect.closeTo(y, -0.5)),
  );
});

test('a scene uses only the fonts that its sign was said to need', () => {
  fc.assert(
    fc.property(anySign, fc.boolean(), (sign, placeholder) => {
      const { faces } = fontNeedsOf(paragraphsOf(sign, placeholder), 'en');
      const get = jest.fn(diskFonts.get);
      sceneOf(sign, undefined, { placeholder, fonts: { ...diskFonts, get } });
      expect(faces).toEqual(expect.arrayContaining(get.mock.calls.flat()));
    }),
  );
});

test('freezing a template into layers moves nothing', () => {
  const placesOn = sign =>
    sceneOf(sign, undefined, { logos, placeholder: true })
      .items.flatMap(boxesOf)
      .flatMap(box => Object.values(edgesOf(box)));
  fc.assert(
    fc.property(anySign, sign => {
      const layers = layersOf(sign, { fonts: diskFonts, logos });
      const frozen = signSchema.parse({
        ...sign,
        templateId: 'custom',
        layers,
      });
      expect(placesOn(frozen)).toEqual(
        placesOn(sign).map(place => expect.closeTo(place, 0)),
      );
    }),
  );
});

test('an empty or deleted logo gives its room to the name', () => {
  const nameText = 'Ana Silva';
  for (const logoIds of [[], ['gone'], ['constructor']]) {
    expect(
      sceneOf(aSign('a', { nameText, templateId: 'nameLogo', logoIds })),
    ).toEqual(sceneOf(aSign('a', { nameText })));
  }
});

test.each(TEMPLATES)(
  'an empty "$label" draws only placeholders',
  ({ id, logoSlots }) => {
    const sign = aSign('a', {
      templateId: id,
      titleLang: 'en',
      titleText: 'Mr.',
    });
    const { items } = sceneOf(sign, undefined, { placeholder: true });
    expect(items.filter(({ kind }) => kind === 'shape')).toHaveLength(
      logoSlots,
    );
    expect(sceneOf(sign)).toMatchObject({ items: [], label: 'Empty sign' });
  },
);

test("an empty name's placeholder is grey", () => {
  const name = drawnName({}, undefined, { placeholder: true });
  expect(linesOf(name)).toEqual(['Guest', 'name']);
  expect(name.colour).toBe('#777777');
});

test("a scene's label is its text, or else its logos' names", () => {
  const fields = {
    nameText: '山田',
    titleLang: 'ja',
    titleText: '様',
    logoIds: ['square'],
  };
  const labelOf = more =>
    sceneOf(aSign('a', { ...fields, ...more }), undefined, { logos }).label;
  expect(labelOf({ detailText: 'NH 204' })).toBe('山田様, NH 204');
  expect(labelOf({ templateId: 'logo' })).toBe('Ring');
});

test('a scene is plain data that can be posted to another window', () => {
  const sign = aSign('a', {
    nameText: 'Ana 🎉',
    templateId: 'nameLogo',
    logoIds: ['wide'],
  });
  const scene = sceneOf(sign, undefined, { logos });
  expect(deserialize(serialize(scene))).toEqual(scene);
});

test.each(LOOKS)(
  '$name has a contrast of 7 or more',
  ({ background, textColour }) => {
    expect(colord(background).contrast(textColour)).toBeGreaterThanOrEqual(7);
  },
);

test('with no text colour set, it is the one that shows on the background', () => {
  expect(textColourOf({ background: '#001f3f', textColour: null })).toBe(
    '#ffffff',
  );
  expect(textColourOf({ background: '#fd0', textColour: null })).toBe(
    '#000000',
  );
});
