import { z } from 'zod';
import { LIMITS } from '../constants/limits';

export const TEXT_TOO_LONG = `That's too long. The limit is ${LIMITS.textLength} characters.`;

/** Counts code points, so that 𠮷 is one character and not two. */
export const fitsTextLimit = (text: string): boolean =>
  text.length <= LIMITS.textLength ||
  (text.length <= 2 * LIMITS.textLength &&
    Array.from(text).length <= LIMITS.textLength);

export const idField = z.string().min(1);
export const textField = z.string().refine(fitsTextLimit, TEXT_TOO_LONG);
export const timeField = z.iso.datetime({ offset: true });
export const colourField = z.string().regex(/^#(?:[0-9a-f]{3}){1,2}$/i);
