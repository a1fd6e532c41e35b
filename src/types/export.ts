import { z } from 'zod';
import { idField, timeField } from './fields';
import type { Scene, Size } from './scene';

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
  format: z.enum(['pdf', 'print', 'png']).default('pdf'),
  /** Null stands for the paper of the device's region. */
  paper: z.enum(['a4', 'letter', 'wide']).nullable().default(null),
  layout: z.enum(['full', 'tent']).default('full'),
  /** For Print and tent cards. */
  saveInkOnPaper: z.boolean().default(true),
  /** For any other PDF, which is as likely to be shown on a screen. */
  saveInkInPdf: z.boolean().default(false),
});

export type SavedExport = z.infer<typeof savedExportSchema>;
export type ExportChoices = z.infer<typeof exportChoicesSchema>;

export interface PageSetup {
  paper: NonNullable<ExportChoices['paper']>;
  layout: ExportChoices['layout'];
  saveInk: boolean;
}

export interface Page extends Size {
  scene: Scene;
  /** The scene then fills the lower half and, turned 180°, the upper half. */
  isTent: boolean;
}

export const exportIdOf = (kind: SavedExport['kind'], itemId: string) =>
  `${kind}-${itemId}`;
