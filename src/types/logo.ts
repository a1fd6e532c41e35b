import { z } from 'zod';
import { idField, timeField } from './fields';

export const logoSchema = z.object({
  id: idField,
  name: z.string(),
  folder: z.string().nullable(),
  /** Relative to the documents folder, which an iOS update moves. */
  fileUri: z.string(),
  width: z.int().positive(),
  height: z.int().positive(),
  source: z.enum(['photos', 'files', 'link', 'clipboard']),
  createdAt: timeField,
});

/** Lets a folder exist while no logo is in it. */
export const logoFolderSchema = z.object({ id: idField, name: z.string() });

export type Logo = z.infer<typeof logoSchema>;
export type LogoFolder = z.infer<typeof logoFolderSchema>;
