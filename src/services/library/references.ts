import { logoIdsOf } from '../../sign/newSign';
import type { AnyRecord } from '../../types/records';
import { keyOf } from './entries';

/** The keys of the records that this one names. */
export function referencesOf(record: AnyRecord): string[] {
  if ('logoIds' in record) {
    return logoIdsOf(record).map(id => keyOf('logos', id));
  }
  return 'signIds' in record
    ? record.signIds.map(id => keyOf('signs', id))
    : [];
}

/** The file that lives and goes with this record. */
export function fileOf(record: AnyRecord | null | undefined) {
  if (!record) return undefined;
  if ('fileUri' in record) return record.fileUri;
  return 'path' in record ? record.path : undefined;
}

/**
 * The record once the keys that `isGone` picks no longer exist: the same object
 * when it named none of them, and null when it must go with them.
 */
export function withoutReferences(
  record: AnyRecord,
  isGone: (key: string) => boolean,
): AnyRecord | null {
  if (!referencesOf(record).some(isGone)) return record;
  if ('logoIds' in record) {
    const stays = (id: string | null) => !id || !isGone(keyOf('logos', id));
    return {
      ...record,
      logoIds: record.logoIds.filter(stays),
      layers: record.layers.filter(layer => stays(layer.logoId)),
    };
  }
  if ('path' in record || !('signIds' in record)) return null;
  const signIds = record.signIds.filter(id => !isGone(keyOf('signs', id)));
  return { ...record, signIds };
}
