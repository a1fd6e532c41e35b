import { createSelector } from '@reduxjs/toolkit';
import type { ItemRef } from '../types/routes';
import type { Sign } from '../types/sign';
import { selectDeck } from './slices/decksSlice';
import { selectSign, selectSignsById } from './slices/signsSlice';
import type { RootState } from './state';

/** A sign or a deck, with the signs that go on its pages. */
export interface ExportItem extends ItemRef {
  title: string;
  signs: Sign[];
}

const selectRecord = (state: RootState, { kind, id }: ItemRef) =>
  kind === 'deck' ? selectDeck(state, id) : selectSign(state, id);

export const selectExportItem = createSelector(
  [selectRecord, selectSignsById],
  (record, signsById): ExportItem | undefined =>
    record && {
      kind: 'signIds' in record ? 'deck' : 'sign',
      id: record.id,
      title: record.title,
      signs:
        'signIds' in record
          ? record.signIds.flatMap(id => signsById[id] ?? [])
          : [record],
    },
);
