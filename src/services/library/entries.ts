import {
  RECORD_KINDS,
  recordSchemas,
  type AnyRecord,
  type RecordChange,
  type RecordKind,
} from '../../types/records';

export const FORMAT_KEY = 'format';
export const FORMAT_VERSION = 1;

/** Records by storage key. Null marks a removal. */
export type Entries = Map<string, AnyRecord | null>;

export const keyOf = (kind: RecordKind, id: string) => `${kind}:${id}`;

function splitKey(key: string) {
  const colon = key.indexOf(':');
  const prefix = key.slice(0, colon);
  const kind = RECORD_KINDS.find(name => name === prefix);
  return kind && { kind, id: key.slice(colon + 1) };
}

/** Undefined when the text is not a whole record of the key's kind. */
export function parseRecord(key: string, text: string): AnyRecord | undefined {
  const name = splitKey(key);
  if (!name) return undefined;
  try {
    const record = recordSchemas[name.kind].parse(JSON.parse(text));
    return record.id === name.id ? record : undefined;
  } catch {
    return undefined;
  }
}

export function toEntries({ put, remove }: RecordChange): Entries {
  const entries: Entries = new Map();
  for (const kind of RECORD_KINDS) {
    put?.[kind]?.forEach(record => entries.set(keyOf(kind, record.id), record));
    remove?.[kind]?.forEach(id => entries.set(keyOf(kind, id), null));
  }
  return entries;
}

export function toChange(entries: Entries): RecordChange {
  const put: { [K in RecordKind]?: AnyRecord[] } = {};
  const remove: RecordChange['remove'] = {};
  for (const [key, record] of entries) {
    const name = splitKey(key);
    if (!name) continue;
    if (record) (put[name.kind] ??= []).push(record);
    else (remove[name.kind] ??= []).push(name.id);
  }
  return { put: put as RecordChange['put'], remove };
}
