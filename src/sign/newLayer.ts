import { DEFAULT_FONT, type Layer } from '../types/sign';

export const newLayer = (id: string, fields: Partial<Layer>): Layer => ({
  id,
  kind: 'text',
  x: 0.25,
  y: 0.25,
  w: 0.5,
  h: 0.5,
  text: '',
  fontFamily: DEFAULT_FONT,
  bold: true,
  fontSize: 'auto',
  colour: '#ffffff',
  align: 'center',
  logoId: null,
  z: 0,
  role: null,
  shape: 'rectangle',
  ...fields,
});
