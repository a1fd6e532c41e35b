import { newId, now } from '../../services/ids';
import { designOf, drawsName, newSign } from '../../sign/newSign';
import type { Deck } from '../../types/deck';
import type { Sign, SignChanges } from '../../types/sign';
import { recordsEdited } from '../records';
import { selectDeckSigns } from '../slices/decksSlice';
import { noticeShown } from '../slices/noticeSlice';
import type { Thunk } from '../state';
import { editDeck } from './decks';

export const addSlides = (deckId: string, signIds: string[]): Thunk =>
  editDeck(deckId, deck => ({ signIds: [...deck.signIds, ...signIds] }));

// Slides go by their place, since a deck may list one sign twice.
export const moveSlide = (deckId: string, from: number, to: number): Thunk =>
  editDeck(deckId, deck => {
    const signIds = [...deck.signIds];
    signIds.splice(to, 0, ...signIds.splice(from, 1));
    return { signIds };
  });

export const removeSlide =
  (deck: Deck, index: number): Thunk =>
  dispatch => {
    const signIds = deck.signIds.filter((_, at) => at !== index);
    dispatch(editDeck(deck.id, () => ({ signIds })));
    dispatch(
      noticeShown({
        text: 'Removed. The sign is still in the gallery.',
        undo: { put: { decks: [deck] } },
      }),
    );
  };

/** A slide with no name on it, such as a logo, would go blank, so it is left as it is. */
export const applyDesignToDeck =
  (deckId: string, model: Sign): Thunk =>
  (dispatch, getState) => {
    const all = [...new Set(selectDeckSigns(getState(), deckId))];
    const named = all.filter(drawsName);
    const before = named.filter(sign => sign.id !== model.id);
    const design = { ...designOf(model), updatedAt: now() };
    const signs = before.map(sign => ({ ...sign, ...design }));
    dispatch(recordsEdited({ put: { signs } }));
    const which = named.length < all.length ? 'sign with a name' : 'sign';
    dispatch(
      noticeShown({
        text: `Every ${which} now has this design.`,
        undo: { put: { signs: before } },
      }),
    );
  };

/** Makes a sign for each guest at the end of the deck: all of them, or none. */
export const addNames =
  (deck: Deck, guests: SignChanges[]): Thunk<Promise<void>> =>
  (_, __, { library }) => {
    const time = now();
    const signs = guests.map(fields =>
      newSign(newId(), time, { ...fields, madeForDeckId: deck.id }),
    );
    const signIds = [...deck.signIds, ...signs.map(sign => sign.id)];
    return library.add({
      signs,
      decks: [{ ...deck, signIds, updatedAt: time }],
    });
  };
