import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';
import type { Sign } from '../types/sign';

extend([a11y, mix]);

const BLACK = '#000000';
const WHITE = '#ffffff';
// Black and white contrast equally with a colour of this luminance.
const MIDDLE_LUMINANCE = 0.179;

export const PLATE_COLOUR = WHITE;

export const LOOKS = [
  { name: 'White on black', background: BLACK, textColour: WHITE },
  { name: 'Black on white', background: WHITE, textColour: BLACK },
  { name: 'Black on yellow', background: '#ffd60a', textColour: BLACK },
  { name: 'White on navy', background: '#0b1f4b', textColour: WHITE },
  { name: 'Gold on black', background: BLACK, textColour: '#f5c85c' },
  { name: 'White on red', background: '#a30f1f', textColour: WHITE },
];

type Colours = Pick<Sign, 'background' | 'textColour'>;

export const textColourOf = ({ background, textColour }: Colours): string =>
  textColour ??
  (colord(background).luminance() > MIDDLE_LUMINANCE ? BLACK : WHITE);

/** The background with some of the text colour in it, for placeholders. */
export const tintOf = (sign: Colours, strength: number): string =>
  colord(sign.background).mix(textColourOf(sign), strength).toHex();
