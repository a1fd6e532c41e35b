import { z } from 'zod';
import { idField } from './fields';

export const wordListSchema = z.object({
  id: idField,
  name: z.string(),
  words: z.array(z.string()),
});

export const gameSchema = z.object({
  id: idField,
  teams: z.array(z.object({ name: z.string(), score: z.int() })),
  currentTeam: z.int(),
  roundSeconds: z.int(),
  levelFilter: z.array(z.int()),
  subjectIds: z.array(z.string()),
  usedWordIds: z.array(z.string()),
  state: z.enum(['setup', 'playing', 'paused', 'roundEnd', 'finished']),
});

export type WordList = z.infer<typeof wordListSchema>;
export type Game = z.infer<typeof gameSchema>;
