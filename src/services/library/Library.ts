import type { AnyRecord, RecordChange } from '../../types/records';
import { Refusal } from '../../types/refusal';
import { EXPORT_FOLDER, LOGO_FOLDER } from '../files';
import type { Windows } from '../windows';
import { readNote, writeNote, type Edit } from './closingNote';
import { parseRecord, toChange, toEntries, type Entries } from './entries';
import { merge } from './merge';
import { readRecords } from './readRecords';
import { fileOf, referencesOf, withoutReferences } from './references';
import { discardFiles, writeEntries, type Disk } from './writeEntries';

export const SAVE_FAILED = "Couldn't save – free up space";

// Above this count, listing all keys is cheaper than reading the records.
const MAX_KEYS_TO_COMPARE = 20;

export interface NewFile {
  path: string;
  bytes: Uint8Array;
}

/** The stored records, and the edits on their way there. */
export class Library {
  private stored = new Map<string, AnyRecord>();
  private unreadable = new Set<string>();
  private readonly edits = new Map<string, Edit>();
  private lastJob: Promise<unknown> = Promise.resolve();

  /** `show` gets every change that the screens have not made themselves. */
  constructor(
    private readonly disk: Disk & { windows?: Windows },
    private readonly show: (change: RecordChange) => void,
  ) {
    const { windows } = disk;
    windows?.onAnnounce(keys => {
      // If this read fails, the next save of those records catches up instead.
      this.alone(() => this.catchUp(keys)).catch(() => undefined);
    });
    windows?.onClosing(() => {
      if (this.hasEdits) windows.leaveNote(writeNote(this.edits));
    });
  }

  get hasEdits(): boolean {
    return this.edits.size > 0;
  }

  /** Shows everything stored, and resolves to the count of unreadable records. */
  open(): Promise<number> {
    const { keyValue, windows } = this.disk;
    return this.alone(async () => {
      const read = await readRecords(keyValue, await keyValue.getAllKeys());
      this.stored = read.records;
      this.unreadable = read.unreadable;
      const shown: Entries = new Map(this.stored);
      for (const [key, edit] of windows?.readNotes().flatMap(readNote) ?? []) {
        const record = rebase(edit, shown.get(key) ?? undefined);
        this.edits.set(key, { base: this.stored.get(key), record });
        shown.set(key, record);
      }
      this.showMended(shown);
      if (this.unreadable.size === 0) await this.sweep().catch(() => undefined);
      return this.unreadable.size;
    });
  }

  /** Notes a change that the screens already show, for the next `save`. */
  edit(change: RecordChange): void {
    for (const [key, record] of toEntries(change)) {
      this.edits.set(key, { base: this.stored.get(key), record });
    }
  }

  /** Rejects when a write fails. The edits then stay for the next try. */
  save(): Promise<void> {
    return this.alone(async () => {
      if (!this.hasEdits) return;
      if (await this.mayHaveConflicts())
        await this.catchUp([...this.edits.keys()]);
      this.showMended(new Map(), [...this.edits.keys()]);
      const batch: Entries = new Map();
      for (const [key, { record }] of this.edits) batch.set(key, record);
      await this.write(batch);
      if (!this.hasEdits) this.disk.windows?.clearNotes();
    });
  }

  /** Stores new files and records, all or nothing, and only then shows them. */
  add(put: RecordChange['put'], newFiles: NewFile[] = []): Promise<void> {
    const { files } = this.disk;
    return this.alone(async () => {
      const entries = toEntries({ put });
      // Unsaved records go along, since the new ones may name them.
      const batch: Entries = new Map(entries);
      for (const [key, { record }] of this.edits) {
        if (record && !batch.has(key) && !this.stored.has(key)) {
          batch.set(key, record);
        }
      }
      try {
        for (const { path, bytes } of newFiles) await files.write(path, bytes);
        await this.write(batch);
      } catch (cause) {
        await discardFiles(
          files,
          newFiles.map(file => file.path),
        );
        throw new Refusal(SAVE_FAILED, { cause });
      }
      for (const key of entries.keys()) this.edits.delete(key);
      this.showMended(entries, [...entries.keys()]);
    });
  }

  private alone<T>(job: () => Promise<T>): Promise<T> {
    const run = () => this.disk.windows?.exclusively(job) ?? job();
    const result = this.lastJob.then(run, run);
    this.lastJob = result;
    return result;
  }

  private async write(batch: Entries) {
    try {
      await writeEntries(this.disk, this.stored, batch);
    } finally {
      for (const key of batch.keys()) {
        const edit = this.edits.get(key);
        const stored = this.stored.get(key);
        if (edit?.record === (stored ?? null)) this.edits.delete(key);
        else if (edit) edit.base = stored;
      }
      this.disk.windows?.announce([...batch.keys()]);
    }
  }

  /** False if no other window has changed an edited record or one it references. */
  private async mayHaveConflicts(): Promise<boolean> {
    if (!this.disk.windows) return false;
    const keys = [...this.edits].flatMap(([key, { record }]) =>
      record ? [key, ...referencesOf(record)] : [key],
    );
    const hasRemoval = [...this.edits.values()].some(edit => !edit.record);
    if (hasRemoval || keys.length > MAX_KEYS_TO_COMPARE) return true;
    const { records } = await readRecords(this.disk.keyValue, keys);
    return keys.some(
      key => !isSameRecord(key, this.stored.get(key), records.get(key)),
    );
  }

  /** Takes in what other windows have added, removed, or stored under `wanted`. */
  private async catchUp(wanted: string[]) {
    const { keyValue } = this.disk;
    const there = new Set(await keyValue.getAllKeys());
    const cameOrWent = [...there, ...this.stored.keys()].filter(
      key => there.has(key) !== this.stored.has(key),
    );
    const keys = [...new Set([...wanted, ...cameOrWent])];
    const read = await readRecords(keyValue, keys);
    const changed: Entries = new Map();
    for (const key of keys) {
      const theirs = read.records.get(key);
      if (read.unreadable.has(key)) {
        this.unreadable.add(key);
        continue;
      }
      if (isSameRecord(key, this.stored.get(key), theirs)) continue;
      if (theirs) this.stored.set(key, theirs);
      else this.stored.delete(key);
      const edit = this.edits.get(key);
      const record = edit ? rebase(edit, theirs) : (theirs ?? null);
      if (edit) this.edits.set(key, { base: theirs, record });
      changed.set(key, record);
    }
    if (changed.size > 0) this.showMended(changed);
  }

  private current(key: string) {
    const edit = this.edits.get(key);
    return edit ? edit.record : this.stored.get(key);
  }

  /** Shows a change, first mending records that name something deleted. */
  private showMended(
    changed: Entries,
    suspects = [...this.stored.keys(), ...this.edits.keys()],
  ) {
    const isGone = (key: string) =>
      !this.current(key) && !this.unreadable.has(key);
    for (const key of suspects) {
      const before = this.current(key);
      if (!before) continue;
      const record = withoutReferences(before, isGone);
      if (record === before) continue;
      this.edits.set(key, { base: this.stored.get(key), record });
      changed.set(key, record);
    }
    if (changed.size > 0) this.show(toChange(changed));
  }

  private async sweep() {
    const { files } = this.disk;
    const named = new Set(Array.from(this.stored.values(), fileOf));
    for (const folder of [LOGO_FOLDER, EXPORT_FOLDER]) {
      const paths = await files.list(folder);
      await discardFiles(
        files,
        paths.filter(path => !named.has(path)),
      );
    }
  }
}

/** Parsing puts both records' fields in one order. */
const isSameRecord = (key: string, ours?: AnyRecord, parsed?: AnyRecord) =>
  JSON.stringify(ours && parseRecord(key, JSON.stringify(ours))) ===
  JSON.stringify(parsed);

/** The edit, made again on top of what another window has stored since. */
function rebase({ base, record }: Edit, theirs: AnyRecord | undefined) {
  if (!record) return null;
  if (theirs) return merge(base, record, theirs);
  return base ? null : record;
}
