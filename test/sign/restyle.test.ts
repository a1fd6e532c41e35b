import { newLayer } from '../../src/sign/newLayer';
import { applyBackground, inFont, inLook } from '../../src/sign/restyle';
import { aSign } from '../support/records';

const custom = aSign('a', {
  templateId: 'custom',
  layers: [
    newLayer('name', { role: 'name', colour: '#fafafa' }),
    newLayer('welcome', { colour: '#ffffff' }),
    newLayer('styled', { colour: '#ff0000', fontFamily: 'Nunito' }),
    newLayer('band', { kind: 'shape', colour: '#ffffff' }),
  ],
});

test("a look never leaves a custom design's name white on white", () => {
  const { layers } = inLook(custom, {
    background: '#ffffff',
    textColour: '#000000',
  });
  expect(layers.map(layer => layer.colour)).toEqual([
    '#000000',
    '#000000',
    '#ff0000',
    '#ffffff',
  ]);
});

test("a font reaches a custom design's name, and spares text set apart", () => {
  const { layers } = inFont(custom, 'Lora');
  expect(layers.slice(0, 3).map(layer => layer.fontFamily)).toEqual([
    'Lora',
    'Lora',
    'Nunito',
  ]);
});

test('a background recolours only the text that loses its contrast', () => {
  const { layers } = applyBackground(custom, '#ffffff');
  const expectedColours = ['#000000', '#000000', '#ff0000', '#ffffff'];
  expect(layers.map(layer => layer.colour)).toEqual(expectedColours);
});

test("a background recolours a template's explicit text colour", () => {
  const sign = aSign('a', { textColour: '#ffffff' });
  expect(applyBackground(sign, '#ffffff').textColour).toBe('#000000');
});
