import { LIMITS, MEGABYTE } from '../../constants/limits';
import { Refusal } from '../../types/refusal';

export const UNREADABLE = "File can't be read.";
export const NEWER_VERSION = 'Made by a newer version.';

export const damagedLogo = (name: string) =>
  new Refusal(`The logo “${name}” is damaged. Delete it, then try again.`);

const atMost = (limit: number, message: string) => (amount: number) => {
  if (amount > limit) throw new Refusal(message);
};

export const checkFileSize = atMost(
  LIMITS.signFileBytes,
  `Too large: a file holds at most ${LIMITS.signFileBytes / MEGABYTE} MB.`,
);

export const checkEntrySize = atMost(
  LIMITS.signFileEntryBytes,
  `Too large: a sign file holds at most ${LIMITS.signFileEntryBytes / MEGABYTE} MB of signs, and as much for each logo.`,
);

export const checkItemSize = atMost(
  LIMITS.signFileItemBytes,
  `Too large: one sign, deck or logo holds at most ${LIMITS.signFileItemBytes / MEGABYTE} MB of text.`,
);

export const checkItemCount = atMost(
  LIMITS.signFileItems,
  `Too many items: a sign file holds at most ${LIMITS.signFileItems.toLocaleString('en')}.`,
);
