import type { z } from 'zod';
import { bannerPresetSchema } from './banner';
import { gameSchema, wordListSchema } from './charades';
import { deckSchema } from './deck';
import { savedExportSchema } from './export';
import { logoFolderSchema, logoSchema } from './logo';
import { settingsSchema } from './settings';
import { signSchema } from './sign';

/** Every kind of stored record. The names are part of the storage keys. */
export const recordSchemas = {
  signs: signSchema,
  decks: deckSchema,
  logos: logoSchema,
  logoFolders: logoFolderSchema,
  exports: savedExportSchema,
  wordLists: wordListSchema,
  bannerPresets: bannerPresetSchema,
  games: gameSchema,
  settings: settingsSchema,
};

export type RecordKind = keyof typeof recordSchemas;
export type RecordOf<K extends RecordKind> = z.infer<(typeof recordSchemas)[K]>;
export type AnyRecord = RecordOf<RecordKind>;

export const RECORD_KINDS = Object.keys(recordSchemas) as RecordKind[];

export type RecordLists = { [K in RecordKind]?: RecordOf<K>[] };

/** One step in the library: whole records to add or replace, and ids to drop. */
export interface RecordChange {
  put?: RecordLists;
  remove?: { [K in RecordKind]?: string[] };
}
