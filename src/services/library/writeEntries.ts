import type { AnyRecord } from '../../types/records';
import type { FileStore } from '../files';
import type { KeyValueStore } from '../keyValue';
import { FORMAT_KEY, FORMAT_VERSION, type Entries } from './entries';
import { fileOf, referencesOf } from './references';

export interface Disk {
  keyValue: KeyValueStore;
  files: FileStore;
}

/** A file that stays behind is an orphan, which the next start sweeps up. */
export const discardFiles = (files: FileStore, paths: string[]) =>
  Promise.allSettled(paths.map(path => files.remove(path)));

function stillNamed(stored: Map<string, AnyRecord>, removals: string[]) {
  const leaving = new Set(removals);
  for (const [key, record] of stored) {
    if (leaving.has(key)) continue;
    if (referencesOf(record).some(named => leaving.has(named))) return true;
  }
  return false;
}

/**
 * Writes in an order that leaves no dangling reference wherever it is cut
 * short, and keeps `stored` equal to what has landed.
 */
export async function writeEntries(
  { keyValue, files }: Disk,
  stored: Map<string, AnyRecord>,
  entries: Entries,
): Promise<void> {
  const keys = [...entries.keys()];
  const puts = keys.filter(key => entries.get(key));
  const removals = keys.filter(key => !entries.get(key));

  async function landed(done: string[]) {
    const unused: string[] = [];
    for (const key of done) {
      const record = entries.get(key);
      const oldFile = fileOf(stored.get(key));
      if (oldFile && oldFile !== fileOf(record)) unused.push(oldFile);
      if (record) stored.set(key, record);
      else stored.delete(key);
    }
    await discardFiles(files, unused);
  }

  async function put() {
    if (puts.length === 0) return;
    const texts: Record<string, string> = { [FORMAT_KEY]: `${FORMAT_VERSION}` };
    for (const key of puts) texts[key] = JSON.stringify(entries.get(key));
    await keyValue.setMany(texts);
    await landed(puts);
  }

  async function remove() {
    await keyValue.removeMany(removals);
    await landed(removals);
  }

  if (removals.length === 0) return put();
  // Removing first, where that is safe, lets a deletion make room on a full disk.
  const steps = stillNamed(stored, removals) ? [put, remove] : [remove, put];
  for (const step of steps) await step();
}
