import { createSelector } from '@reduxjs/toolkit';
import { recordTable } from '../records';
import { selectSignsById } from './signsSlice';

export const {
  reducer: decksReducer,
  selectAll: selectDecks,
  selectById: selectDeck,
  selectEntities: selectDecksById,
} = recordTable('decks');

export const selectDeckSigns = createSelector(
  [selectDeck, selectSignsById],
  (deck, signs) => deck?.signIds.flatMap(id => signs[id] ?? []) ?? [],
);

/** The signs that are still in the deck they were made for. */
export const selectFoldedSignIds = createSelector(
  [selectDecks, selectSignsById],
  (decks, signs): ReadonlySet<string> =>
    new Set(
      decks.flatMap(deck =>
        deck.signIds.filter(id => signs[id]?.madeForDeckId === deck.id),
      ),
    ),
);

/** The deck's signs that were made for it and that no other deck uses. */
export const selectOwnSignIds = createSelector(
  [selectDeck, selectDecks, selectSignsById],
  (deck, decks, signs) => {
    const usedElsewhere = new Set(
      decks.flatMap(other => (other === deck ? [] : other.signIds)),
    );
    return [...new Set(deck?.signIds)].filter(
      id => signs[id]?.madeForDeckId === deck?.id && !usedElsewhere.has(id),
    );
  },
);
