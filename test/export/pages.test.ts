import { colord } from 'colord';
import { faceOf, pageOf } from '../../src/formats/page';
import { LOOKS } from '../../src/sign/looks';
import { newLayer } from '../../src/sign/newLayer';
import { aLogo, aSign } from '../support/records';
import { sceneOf } from '../support/scenes';

const TEN_MM = 28.34;
const logos = { logo: aLogo('logo') };
const BRANDED = { templateId: 'nameLogo', logoIds: ['logo'] };
const WHOLE = { x: 0, y: 0, w: 1, h: 1 };

function pageFor(fields, choices, paleLogoIds = []) {
  const sign = aSign('sign', { nameText: 'Ana Silva', ...fields });
  const setup = { paper: 'a4', layout: 'full', saveInk: true, ...choices };
  const scene = sceneOf(sign, faceOf(sign, setup), { logos });
  return pageOf(scene, setup, new Set(paleLogoIds));
}

const itemsOf = (page, kind) =>
  page.scene.items.filter(item => item.kind === kind);

test.each([
  ['a4', 'full', 'auto', 842, 595],
  ['letter', 'full', 'landscape', 792, 612],
  ['wide', 'full', 'auto', 960, 540],
  ['a4', 'full', 'portrait', 595, 842],
  ['a4', 'tent', 'portrait', 842, 595],
])('%s, %s, %s is %i×%i', (paper, layout, orientation, width, height) => {
  expect(pageFor({ orientation }, { paper, layout })).toMatchObject({
    width,
    height,
  });
});

test.each([
  ['a4', 'full'],
  ['a4', 'tent'],
  ['letter', 'full'],
  ['letter', 'tent'],
])('on %s, %s, even edge-to-edge layers stay 10 mm clear', (paper, layout) => {
  const layers = [
    newLayer('logo', { ...WHOLE, kind: 'logo', logoId: 'logo', align: 'left' }),
    newLayer('name', { ...WHOLE, role: 'name', align: 'right' }),
  ];
  const { scene } = pageFor(
    { templateId: 'custom', layers },
    { paper, layout },
    ['logo'],
  );
  const boxes = scene.items
    .filter(item => !item.layerId.startsWith('fold'))
    .flatMap(item => item.box ?? item.lines.map(line => line.ink));
  expect(boxes.length).toBeGreaterThan(2);
  for (const { x, y, width, height } of boxes) {
    const clear = Math.min(
      x,
      y,
      scene.width - x - width,
      scene.height - y - height,
    );
    expect(clear).toBeGreaterThan(TEN_MM);
  }
});

test('tent cards share one letter size, and have a fold mark at each side', () => {
  const cards = ['Kim', 'Ana Silva', 'María José García Rodríguez'].map(
    nameText =>
      pageFor({ ...BRANDED, nameText, detailText: 'Acme' }, { layout: 'tent' }),
  );
  const sizes = cards.map(card =>
    itemsOf(card, 'text').map(item => Math.round(item.fontSize)),
  );
  expect(sizes[0][0]).toBe(72);
  expect(sizes).toEqual(Array(3).fill(sizes[0]));

  const [left, right] = itemsOf(cards[0], 'shape').map(mark => mark.box);
  expect([left.x, left.y, right.x + right.width, right.y]).toEqual([
    0, 0, 842, 0,
  ]);
});

describe('Save ink', () => {
  test.each(LOOKS)(
    'turns $name to black on white',
    ({ background, textColour }) => {
      const coloursOf = ({ scene }) => [
        scene.background,
        scene.items[0].colour,
      ];
      const look = { background, textColour: textColour ?? '#ffffff' };
      expect(coloursOf(pageFor(look))).toEqual(['#ffffff', '#000000']);
      expect(coloursOf(pageFor(look, { saveInk: false }))).toEqual(
        Object.values(look),
      );
    },
  );

  test.each(['#0b1f4b', '#ffffff'])(
    'leaves a %s shape pale but visible',
    colour => {
      const layers = [newLayer('band', { kind: 'shape', colour })];
      const [band] = itemsOf(
        pageFor({ templateId: 'custom', layers }),
        'shape',
      );
      expect(colord(band.colour).brightness()).toBeGreaterThan(0.75);
      expect(colord(band.colour).brightness()).toBeLessThan(0.9);
    },
  );

  test.each([
    [{ background: '#0b1f4b' }, ['logo'], ['#0b1f4b']],
    [{ background: '#ffd400' }, ['logo'], ['#808080']],
    [{ background: '#000000' }, [], []],
    [{ logoPlate: true }, ['logo'], ['#ffffff']],
  ])('on %j, with pale logos %j, plates are %j', (fields, pale, plates) => {
    const page = pageFor({ ...BRANDED, ...fields }, {}, pale);
    expect(itemsOf(page, 'shape').map(plate => plate.colour)).toEqual(plates);
    const [{ box }] = itemsOf(page, 'logo');
    expect(box.width).toBeCloseTo(box.height);
  });
});
