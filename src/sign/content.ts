import type { Logo } from '../types/logo';
import type { Size } from '../types/scene';
import type { Layer, Sign } from '../types/sign';
import type { Fonts } from './fonts/Typeface';
import { drawsName } from './newSign';
import type { Paragraph } from './text/layOutText';
import { titledName } from './titles';

/** What a sign is drawn with, beyond its own fields. */
export interface Materials {
  fonts: Fonts;
  logos: Record<string, Logo>;
  /** Shows where an empty name or logo will go, as the editors do. */
  placeholder?: boolean;
}

const NAME_PLACEHOLDER = 'Guest name';
export const LOGO_PLACEHOLDER = 'Logo';

const PLATE_PADDING = 0.14;

export const isBlank = (text: string): boolean => text.trim() === '';

type TextSource = Pick<Layer, 'role' | 'text' | 'fontFamily' | 'bold'>;

/** The text that a layer draws: its own, or a field of its sign. */
export function paragraphOf(
  sign: Sign,
  { role, text, fontFamily, bold }: TextSource,
  placeholder?: boolean,
): Paragraph {
  if (role === 'detail') return { text: sign.detailText, fontFamily, bold };
  if (role !== 'name') return { text, fontFamily, bold };
  const wording = titledName(
    placeholder && isBlank(sign.nameText)
      ? { ...sign, nameText: NAME_PLACEHOLDER }
      : sign,
  );
  return { ...wording, breakAtHyphen: sign.breakAtHyphen, fontFamily, bold };
}

/** How a template sets a field: the name in bold, the second line not. */
export const fieldSource = (
  role: 'name' | 'detail',
  fontFamily: string,
): TextSource => ({ role, text: '', fontFamily, bold: role === 'name' });

/** A name layer also holds the second line, if no layer is made for that. */
export const holdsDetail = (sign: Sign, layer: Layer): boolean =>
  layer.role === 'name' &&
  !isBlank(sign.detailText) &&
  !sign.layers.some(({ role }) => role === 'detail');

/** Every text on a sign, whatever the frame. It decides the fonts to load. */
export function paragraphsOf(sign: Sign, placeholder?: boolean): Paragraph[] {
  const { fontFamily } = sign;
  const sources: TextSource[] = [];
  if (sign.templateId === 'custom') {
    for (const layer of sign.layers.filter(({ kind }) => kind === 'text')) {
      sources.push(layer);
      if (holdsDetail(sign, layer)) {
        sources.push(fieldSource('detail', layer.fontFamily));
      }
    }
  } else {
    if (drawsName(sign)) sources.push(fieldSource('name', fontFamily));
    sources.push(fieldSource('detail', fontFamily));
  }
  if (placeholder) {
    sources.push({
      role: null,
      text: LOGO_PLACEHOLDER,
      fontFamily,
      bold: true,
    });
  }
  return sources
    .map(source => paragraphOf(sign, source, placeholder))
    .filter(({ text }) => !isBlank(text));
}

/** The logo that a layer draws: its own, or one of its sign's. */
export function logoOf(
  sign: Sign,
  { role, logoId }: Pick<Layer, 'role' | 'logoId'>,
  logos: Materials['logos'],
): Logo | undefined {
  const [first, second] = sign.logoIds;
  const id = role === 'logo1' ? first : role === 'logo2' ? second : logoId;
  return id && Object.hasOwn(logos, id) ? logos[id] : undefined;
}

/** The shape that a logo takes up, with its plate if it has one. */
export function footprintOf(sign: Sign, { width, height }: Size) {
  const padding = sign.logoPlate
    ? PLATE_PADDING * Math.sqrt(width * height)
    : 0;
  return { width: width + 2 * padding, height: height + 2 * padding, padding };
}
