import { z } from 'zod';
import type { AnyRecord } from '../../types/records';
import { parseRecord } from './entries';

/** An edit that has not landed, and the stored record it was made from. */
export interface Edit {
  base: AnyRecord | undefined;
  record: AnyRecord | null;
}

const noteSchema = z.array(z.tuple([z.string(), z.string(), z.string()]));

export const writeNote = (edits: Map<string, Edit>): string =>
  JSON.stringify(
    Array.from(edits, ([key, { base, record }]) => [
      key,
      JSON.stringify(base ?? null),
      JSON.stringify(record),
    ]),
  );

function rowsOf(note: string) {
  try {
    return noteSchema.parse(JSON.parse(note));
  } catch {
    return [];
  }
}

export const readNote = (note: string): [string, Edit][] =>
  rowsOf(note).flatMap<[string, Edit]>(([key, base, text]) => {
    const record = text === 'null' ? null : parseRecord(key, text);
    if (record === undefined) return [];
    return [[key, { base: parseRecord(key, base), record }]];
  });
