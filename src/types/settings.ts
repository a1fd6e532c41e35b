import { z } from 'zod';
import { exportChoicesSchema } from './export';
import { titleLangSchema } from './sign';

export const SETTINGS_ID = 'app';

export const settingsSchema = z.object({
  id: z.literal(SETTINGS_ID).default(SETTINGS_ID),
  defaultTitleLang: titleLangSchema.default('none'),
  keepAwake: z.boolean().default(true),
  volume: z.number().min(0).max(1).default(0.8),
  strobeAcknowledged: z.boolean().default(false),
  fullBrightness: z.boolean().default(true),
  theme: z.enum(['dark', 'light', 'system']).default('dark'),
  exitHintsShown: z.int().default(0),
  exportChoices: exportChoicesSchema.prefault({}),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
