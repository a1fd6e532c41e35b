import type { AnyRecord } from '../../types/records';
import { Refusal } from '../../types/refusal';
import type { KeyValueStore } from '../keyValue';
import { FORMAT_KEY, FORMAT_VERSION, parseRecord } from './entries';

// SQLite on Android takes at most 999 values in one query.
const KEYS_PER_READ = 800;

export interface ReadRecords {
  records: Map<string, AnyRecord>;
  /** Keys that hold something, though nothing this version can read. */
  unreadable: Set<string>;
}

/** Halves a batch that fails, so one bad row can't take its neighbours along. */
async function readBatch(
  store: KeyValueStore,
  keys: string[],
  into: ReadRecords,
): Promise<void> {
  const texts =
    keys.length <= KEYS_PER_READ
      ? await store.getMany(keys).catch(() => undefined)
      : undefined;
  if (!texts && keys.length > 1) {
    const middle = keys.length >> 1;
    await Promise.all([
      readBatch(store, keys.slice(0, middle), into),
      readBatch(store, keys.slice(middle), into),
    ]);
    return;
  }
  for (const key of keys) {
    const text = texts?.[key];
    if (texts && text == null) continue;
    const record = text && parseRecord(key, text);
    if (record) into.records.set(key, record);
    else into.unreadable.add(key);
  }
}

/** Rejects when the storage itself can't be read, or is of a later format. */
export async function readRecords(
  store: KeyValueStore,
  keys: string[],
): Promise<ReadRecords> {
  const format = (await store.getMany([FORMAT_KEY]))[FORMAT_KEY];
  if (Number(format) > FORMAT_VERSION) {
    throw new Refusal(
      'This library was saved by a newer Hailcard. Update the app to open it.',
    );
  }
  const read: ReadRecords = { records: new Map(), unreadable: new Set() };
  const recordKeys = keys.filter(key => key !== FORMAT_KEY);
  if (recordKeys.length > 0) await readBatch(store, recordKeys, read);
  return read;
}
