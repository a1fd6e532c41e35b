import { z } from 'zod';
import { colourField, idField, textField } from './fields';

export const SPEED = { min: 1, max: 10 };
export const FONT_SIZE = { min: 20, max: 100, step: 10 };
export const BPM = { min: 40, max: 240 };

export const bannerPresetSchema = z.object({
  id: idField,
  text: textField,
  direction: z.enum(['left', 'right', 'up', 'down']),
  speed: z.int().min(SPEED.min).max(SPEED.max),
  mode: z.enum(['normal', 'tilt', 'hologram', 'beat']),
  background: z.enum(['none', 'flash', 'strobe', 'edgeGlow', 'equalizer']),
  /** The text, the screen behind it, and the background's light. */
  colours: z.tuple([colourField, colourField, colourField]),
  bpm: z.number().min(BPM.min).max(BPM.max).nullable(),
  /** When the beat was last tapped, which keeps the lights in step with it. */
  beatAt: z.number().default(0),
  /** A percentage of the largest letters that the screen can show. */
  fontSize: z.int().min(FONT_SIZE.min).max(FONT_SIZE.max).default(80),
});

export type BannerPreset = z.infer<typeof bannerPresetSchema>;
export type BannerChanges = Partial<Omit<BannerPreset, 'id'>>;

/** The banner being edited is stored as one more preset, under this one's id. */
export const DRAFT_BANNER = bannerPresetSchema.parse({
  id: 'draft',
  text: '',
  direction: 'left',
  speed: 4,
  mode: 'normal',
  background: 'none',
  colours: ['#ffffff', '#000000', '#10b981'],
  bpm: null,
});
