import { z } from 'zod';
import { idField, timeField } from './fields';

export const deckSchema = z.object({
  id: idField,
  title: z.string(),
  signIds: z.array(idField),
  createdAt: timeField,
  updatedAt: timeField,
});

export type Deck = z.infer<typeof deckSchema>;
