import { z } from 'zod';
import { idField, timeField } from './fields';

/** The newest export of one item and kind. */
export const savedExportSchema = z.object({
  id: idField,
  itemId: idField,
  /** A print job is a PDF too, kept apart so that it replaces no saved one. */
  kind: z.enum(['pdf', 'print', 'png', 'gbns']),
  /** Relative to the documents folder. */
  path: z.string(),
  /** The export goes when any of these is deleted: it holds their names. */
  signIds: z.array(idField),
  createdAt: timeField,
});

export const exportChoicesSchema = z.object({
  /** Null stands for the paper of the device's region. */
  paper: z.enum(['a4', 'letter', 'wide']).nullable().default(null),
  layout: z.enum(['full', 'tent']).default('full'),
});

export type SavedExport = z.infer<typeof savedExportSchema>;
export type ExportChoices = z.infer<typeof exportChoicesSchema>;

export const exportIdOf = (kind: SavedExport['kind'], itemId: string) =>
  `${kind}-${itemId}`;
