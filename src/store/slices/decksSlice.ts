import { createSelector } from '@reduxjs/toolkit';
import type { Deck } from '../../types/deck';
import type { Sign } from '../../types/sign';
import { recordTable } from '../records';
import { selectSignsById } from './signsSlice';

export const {
  reducer: decksReducer,
  selectAll: selectDecks,
  selectById: selectDeck,
} = recordTable('decks');

export const selectDeckSigns = createSelector(
  [selectDeck, selectSignsById],
  (deck, signs) => deck?.signIds.flatMap(id => signs[id] ?? []) ?? [],
);

const listSignIdsMadeFor = (deck: Deck, signs: Record<string, Sign>) =>
  deck.signIds.filter(id => signs[id]?.madeForDeckId === deck.id);

/** The signs that are still in the deck they were made for. */
export const selectFoldedSignIds = createSelector(
  [selectDecks, selectSignsById],
  (decks, signs): ReadonlySet<string> =>
    new Set(decks.flatMap(deck => listSignIdsMadeFor(deck, signs))),
);

/** The signs that were made for one of `deckIds` and are in no other deck. */
export const selectOwnSignIds = createSelector(
  [selectDecks, selectSignsById, (_: unknown, deckIds: string[]) => deckIds],
  (decks, signs, deckIds) => {
    const otherDecks = decks.filter(deck => !deckIds.includes(deck.id));
    const sharedSignIds = new Set(otherDecks.flatMap(deck => deck.signIds));
    const ownSignIds = decks
      .filter(deck => deckIds.includes(deck.id))
      .flatMap(deck => listSignIdsMadeFor(deck, signs));
    return [...new Set(ownSignIds)].filter(id => !sharedSignIds.has(id));
  },
);
