import { z } from 'zod';
import { LIMITS } from '../constants/limits';
import { colourField, idField, textField, timeField } from './fields';

export const DEFAULT_FONT = 'Inter';

export const titleLangSchema = z.enum(['none', 'en', 'de', 'ja', 'custom']);

const share = z.number().min(0).max(1);

export const layerSchema = z.object({
  id: idField,
  kind: z.enum(['text', 'logo', 'shape']),
  x: share,
  y: share,
  w: share,
  h: share,
  text: textField,
  fontFamily: z.string(),
  bold: z.boolean(),
  fontSize: z.union([z.number().positive(), z.literal('auto')]),
  colour: colourField,
  align: z.enum(['left', 'center', 'right']),
  logoId: idField.nullable(),
  z: z.int(),
  /** A layer with a role draws that field of its sign, not its own content. */
  role: z.enum(['name', 'detail', 'logo1', 'logo2']).nullable().default(null),
  shape: z.enum(['rectangle', 'ellipse']).default('rectangle'),
});

export const signSchema = z.object({
  id: idField,
  type: z.literal('sign'),
  title: z.string(),
  templateId: z.enum(['name', 'logo', 'nameLogo', 'twoLogos', 'custom']),
  nameText: textField,
  titleLang: titleLangSchema,
  titleText: textField,
  logoIds: z.array(idField).max(2),
  layers: z.array(layerSchema).max(LIMITS.layers),
  background: colourField,
  orientation: z.enum(['auto', 'portrait', 'landscape']),
  effectId: z.string().nullable(),
  tags: z.array(z.string()),
  createdAt: timeField,
  updatedAt: timeField,
  /** The second line: a company, flight or role. */
  detailText: textField.default(''),
  fontFamily: z.string().default(DEFAULT_FONT),
  /** Null stands for black or white, whichever shows best on the background. */
  textColour: colourField.nullable().default(null),
  /** Where a custom title goes. A language's titles follow its convention. */
  titlePosition: z.enum(['before', 'after']).default('before'),
  breakAtHyphen: z.boolean().default(false),
  logoPlate: z.boolean().default(false),
  /** Until the user renames a sign, its gallery title follows the name. */
  renamed: z.boolean().default(false),
  shownAt: timeField.nullable().default(null),
  madeForDeckId: idField.nullable().default(null),
});

export type Sign = z.infer<typeof signSchema>;
export type Layer = z.infer<typeof layerSchema>;
export type TemplateId = Sign['templateId'];
export type TitleLang = Sign['titleLang'];
export type Orientation = Sign['orientation'];
export type SignChanges = Partial<Omit<Sign, 'id' | 'type'>>;
