import { newId, now } from '../../services/ids';
import type { Deck } from '../../types/deck';
import type { Sign } from '../../types/sign';
import { recordsEdited } from '../records';
import { selectDeck } from '../slices/decksSlice';
import { selectSign } from '../slices/signsSlice';
import type { Thunk } from '../state';
import { copyOfSign } from './signs';

const UNTITLED = 'Untitled deck';

function newDeck(title: string): Deck {
  const time = now();
  return { id: newId(), title, signIds: [], createdAt: time, updatedAt: time };
}

/** Adds an empty deck and returns its id. */
export const createDeck = (): Thunk<string> => dispatch => {
  const deck = newDeck(UNTITLED);
  dispatch(recordsEdited({ put: { decks: [deck] } }));
  return deck.id;
};

/** A deck with no signs and no title of its own holds nothing worth keeping. */
export const dropDeckIfBlank =
  (id: string): Thunk =>
  (dispatch, getState) => {
    const deck = selectDeck(getState(), id);
    if (deck?.title === UNTITLED && deck.signIds.length === 0) {
      dispatch(recordsEdited({ remove: { decks: [id] } }));
    }
  };

export const editDeck =
  (id: string, change: (deck: Deck) => Partial<Deck>): Thunk =>
  (dispatch, getState) => {
    const deck = selectDeck(getState(), id);
    if (!deck) return;
    const edited = { ...deck, ...change(deck), updatedAt: now() };
    dispatch(recordsEdited({ put: { decks: [edited] } }));
  };

export const renameDeck = (id: string, title: string): Thunk =>
  editDeck(id, () => ({ title }));

/** The copy gets signs of its own, so editing it leaves the original alone. */
export const duplicateDeck =
  (deck: Deck): Thunk =>
  (dispatch, getState) => {
    const copy = newDeck(`${deck.title} copy`);
    const copies = new Map<string, Sign>();
    for (const id of new Set(deck.signIds)) {
      const sign = selectSign(getState(), id);
      if (sign) copies.set(id, { ...copyOfSign(sign), madeForDeckId: copy.id });
    }
    const signIds = deck.signIds.flatMap(id => copies.get(id)?.id ?? []);
    dispatch(
      recordsEdited({
        put: { signs: [...copies.values()], decks: [{ ...copy, signIds }] },
      }),
    );
  };
