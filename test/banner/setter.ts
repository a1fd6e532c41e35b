import { layOutLine } from '../../src/sign/text/layOutText';
import { diskFonts } from '../support/scenes';

export const setterFor = text => (part, size) =>
  layOutLine({ text, fontFamily: 'Inter', bold: true }, part, size, diskFonts);
