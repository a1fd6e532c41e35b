import {
  createAction,
  createEntityAdapter,
  isAnyOf,
  type EntityState,
  type Reducer,
} from '@reduxjs/toolkit';
import type { RecordChange, RecordKind, RecordOf } from '../types/records';

/** The one way to edit the library. It shows at once, and autosave stores it. */
export const recordsEdited = createAction<RecordChange>('records/edited');

/** A change that comes from storage, and so needs no saving. */
export const recordsArrived = createAction<RecordChange>('records/arrived');

export const isRecordChange = isAnyOf(recordsEdited, recordsArrived);

export type RecordTable<K extends RecordKind> = EntityState<
  RecordOf<K>,
  string
>;

/** The reducer and basic selectors for one kind of record. */
export function recordTable<K extends RecordKind>(kind: K) {
  const adapter = createEntityAdapter<RecordOf<K>, string>({
    selectId: record => record.id,
  });
  const reducer: Reducer<RecordTable<K>> = (
    state = adapter.getInitialState(),
    action,
  ) => {
    if (!isRecordChange(action)) return state;
    const put: RecordOf<K>[] | undefined = action.payload.put?.[kind];
    const remove = action.payload.remove?.[kind];
    const next = put ? withRecords(state, put) : state;
    return remove ? adapter.removeMany(next, remove) : next;
  };
  const selectors = adapter.getSelectors(
    (state: Record<K, RecordTable<K>>) => state[kind],
  );
  const selectById: (
    state: Record<K, RecordTable<K>>,
    id: string,
  ) => RecordOf<K> | undefined = (state, id) => {
    const { entities } = state[kind];
    return Object.hasOwn(entities, id) ? entities[id] : undefined;
  };
  return { reducer, ...selectors, selectById };
}

// The adapter's setMany drafts and freezes every record, which thousands feel.
function withRecords<T extends { id: string }>(
  state: EntityState<T, string>,
  records: T[],
): EntityState<T, string> {
  // With thousands of keys, copying by `ids` is three times faster than a spread.
  const entities: Record<string, T> = {};
  for (const id of state.ids) {
    const record = state.entities[id];
    if (record) entities[id] = record;
  }
  const added: string[] = [];
  for (const record of records) {
    if (!Object.hasOwn(entities, record.id)) added.push(record.id);
    entities[record.id] = record;
  }
  return { entities, ids: added.length ? state.ids.concat(added) : state.ids };
}
