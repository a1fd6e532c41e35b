import { z } from 'zod';
import { colourField, idField, textField } from './fields';

export const bannerPresetSchema = z.object({
  id: idField,
  text: textField,
  direction: z.enum(['left', 'right', 'up', 'down']),
  speed: z.int().min(1).max(10),
  mode: z.enum(['normal', 'tilt', 'hologram', 'beat']),
  background: z.enum(['none', 'flash', 'strobe', 'edgeGlow', 'equalizer']),
  colours: z.array(colourField),
  bpm: z.number().nullable(),
});

export type BannerPreset = z.infer<typeof bannerPresetSchema>;
