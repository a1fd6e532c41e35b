import { z } from 'zod';
import { idField } from './fields';

export const LEVELS = [1, 2, 3, 4, 5];
export const ROUND_SECONDS = { min: 30, max: 300, step: 15 };
export const TEAMS = { min: 1, max: 6 };

export const wordListSchema = z.object({
  id: idField,
  name: z.string(),
  words: z.array(z.string()),
});

const teamSchema = z.object({ name: z.string(), score: z.int() });

const roundSchema = z.object({
  word: z.string(),
  secondsLeft: z.int(),
  answers: z.array(z.object({ word: z.string(), isCorrect: z.boolean() })),
});

export const gameSchema = z.object({
  id: idField,
  teams: z.array(teamSchema).min(TEAMS.min).max(TEAMS.max),
  currentTeam: z.int(),
  roundSeconds: z.int().min(ROUND_SECONDS.min).max(ROUND_SECONDS.max),
  levelFilter: z.array(z.int()),
  /** Built-in subjects and word lists alike. */
  subjectIds: z.array(z.string()),
  usedWordIds: z.array(z.string()),
  state: z.enum(['setup', 'playing', 'paused', 'roundEnd', 'finished']),
  /** Lasts from a round's first word until its summary is closed. */
  round: roundSchema.nullable().default(null),
});

export type WordList = z.infer<typeof wordListSchema>;
export type Team = z.infer<typeof teamSchema>;
export type Round = z.infer<typeof roundSchema>;
export type Game = z.infer<typeof gameSchema>;

export interface CharadesWord {
  id: string;
  text: string;
  /** A built-in subject's id, or the word list's. */
  subject: string;
  /** Null for a word list's words, which play at any level. */
  level: number | null;
  builtIn: boolean;
  listId: string | null;
}
