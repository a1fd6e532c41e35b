import { keyOf, toChange, toEntries } from '../../services/library/entries';
import { withoutReferences } from '../../services/library/references';
import { recordsEdited } from '../records';
import { selectExports } from '../slices/exportsSlice';
import type { Thunk } from '../state';
import { saveNow } from './storage';

interface Doomed {
  signs?: string[];
  decks?: string[];
  logos?: string[];
}

/** Deletes by id, along with every reference to the items and their exports. */
export const deleteItems =
  (doomed: Doomed): Thunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const state = getState();
    const ids = new Set([doomed.signs, doomed.decks, doomed.logos].flat());
    const exports = selectExports(state)
      .filter(saved => ids.has(saved.itemId))
      .map(saved => saved.id);
    const entries = toEntries({ remove: { ...doomed, exports } });
    const isGone = (key: string) => entries.get(key) === null;
    for (const kind of ['signs', 'decks', 'exports'] as const) {
      for (const record of Object.values(state[kind].entities)) {
        const key = keyOf(kind, record.id);
        const mended = withoutReferences(record, isGone);
        if (mended !== record && !isGone(key)) entries.set(key, mended);
      }
    }
    dispatch(recordsEdited(toChange(entries)));
    return dispatch(saveNow());
  };
