import { DEFAULT_FONT } from '../types/sign';

/** The fonts a user can pick. */
export const SIGN_FONTS = [
  DEFAULT_FONT,
  'Roboto Condensed',
  'Lora',
  'Roboto Slab',
  'Nunito',
  'Dancing Script',
] as const;

export const EMOJI_FONT = 'Twemoji';

/** Tried in this order for a character that the picked font lacks. */
export const FALLBACK_FONTS = [
  'Noto Sans',
  'Noto Sans Arabic',
  'Noto Sans Hebrew',
  'Noto Sans Thai',
  'Noto Sans Devanagari',
  'Noto Sans Bengali',
  'Noto Sans Tamil',
  'Noto Sans Telugu',
  'Noto Sans Kannada',
  'Noto Sans Malayalam',
  'Noto Sans Gujarati',
  'Noto Sans Gurmukhi',
  'Noto Sans Sinhala',
  'Noto Sans Khmer',
  'Noto Sans Lao',
  'Noto Sans Myanmar',
  'Noto Sans Georgian',
  'Noto Sans Armenian',
  'Noto Sans Ethiopic',
  EMOJI_FONT,
] as const;

/** Tried last, since each is several megabytes. */
export const HAN_FONTS = [
  'Noto Sans JP',
  'Noto Sans SC',
  'Noto Sans KR',
] as const;

export const FAMILIES = [...SIGN_FONTS, ...FALLBACK_FONTS, ...HAN_FONTS];

const BOLD_ONLY = ['Noto Sans SC', 'Noto Sans KR', EMOJI_FONT] as const;

export type Family = (typeof FAMILIES)[number];
type BoldOnly = (typeof BOLD_ONLY)[number];

/** One font file. */
export type Face = `${Family} Bold` | `${Exclude<Family, BoldOnly>} Regular`;

const isBoldOnly = (family: Family): family is BoldOnly =>
  BOLD_ONLY.some(other => other === family);

export const faceOf = (family: Family, bold: boolean): Face =>
  bold || isBoldOnly(family) ? `${family} Bold` : `${family} Regular`;

/** A sign file can name any font. One that we lack gives the default. */
export const pickedFamily = (name: string): Family =>
  SIGN_FONTS.find(family => family === name) ?? DEFAULT_FONT;
