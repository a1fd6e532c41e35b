import type { AnyRecord } from '../../types/records';

type Fields = Record<string, unknown>;

const same = (a: unknown, b: unknown) =>
  JSON.stringify(a) === JSON.stringify(b);

const editedAt = (record: AnyRecord) =>
  'updatedAt' in record ? Date.parse(record.updatedAt) : 0;

function mergeIds(base: string[], ours: string[], theirs: string[]) {
  const before = new Set(base);
  const kept = new Set(theirs);
  const known = new Set([...base, ...ours]);
  return [
    ...ours.filter(id => kept.has(id) || !before.has(id)),
    ...theirs.filter(id => !known.has(id)),
  ];
}

/**
 * Joins two windows' edits of one record, field by field. Where both changed a
 * field the later edit wins, except that a deck keeps the signs both added.
 */
export function merge(
  base: AnyRecord | undefined,
  ours: AnyRecord,
  theirs: AnyRecord,
): AnyRecord {
  const before: Fields = base ?? {};
  const merged: Fields = { ...theirs };
  const oursIsLater = editedAt(ours) >= editedAt(theirs);
  for (const [field, value] of Object.entries(ours)) {
    if (same(value, before[field])) continue;
    if (oursIsLater || same(merged[field], before[field]))
      merged[field] = value;
  }
  if (base && 'signIds' in base && 'signIds' in ours && 'signIds' in theirs) {
    merged.signIds = mergeIds(base.signIds, ours.signIds, theirs.signIds);
  }
  return merged as AnyRecord;
}
