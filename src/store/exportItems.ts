import { createSelector } from '@reduxjs/toolkit';
import type { ItemRef } from '../types/routes';
import type { Sign } from '../types/sign';
import { selectDeck, selectDeckSigns } from './slices/decksSlice';
import { selectSign } from './slices/signsSlice';

/** A sign or a deck, with the signs that go on its pages. */
export interface ExportItem extends ItemRef {
  title: string;
  signs: Sign[];
}

export const selectExportItem = createSelector(
  [selectSign, selectDeck, selectDeckSigns],
  (sign, deck, signs): ExportItem | undefined =>
    sign
      ? { kind: 'sign', id: sign.id, title: sign.title, signs: [sign] }
      : deck && { kind: 'deck', id: deck.id, title: deck.title, signs },
);
