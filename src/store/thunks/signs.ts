import { newId, now } from '../../services/ids';
import { changedSign, isUntouched, newSign } from '../../sign/newSign';
import { startingTitle } from '../../sign/titleChoice';
import type { Sign, SignChanges, TemplateId } from '../../types/sign';
import { recordsEdited } from '../records';
import { selectDeck } from '../slices/decksSlice';
import { selectSettings } from '../slices/settingsSlice';
import { selectSign } from '../slices/signsSlice';
import type { Thunk } from '../state';
import { deleteItems } from './deleteItems';
import { saveNow } from './storage';

/** Adds a sign, at the end of its deck if it is made for one. Returns its id. */
export const createSign =
  (fields: SignChanges): Thunk<string> =>
  (dispatch, getState) => {
    const sign = newSign(newId(), now(), fields);
    const deck = selectDeck(getState(), sign.madeForDeckId ?? '');
    const decks = deck && [
      { ...deck, signIds: [...deck.signIds, sign.id], updatedAt: now() },
    ];
    dispatch(recordsEdited({ put: { signs: [sign], decks } }));
    return sign.id;
  };

export const startSign =
  (templateId: TemplateId, madeForDeckId: string | null): Thunk<string> =>
  (dispatch, getState) => {
    const title = startingTitle(selectSettings(getState()).defaultTitleLang);
    return dispatch(createSign({ templateId, madeForDeckId, ...title }));
  };

/** On leaving the editor: saves at once, or drops a sign left untouched. */
export const closeSign =
  (id: string): Thunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const sign = selectSign(getState(), id);
    const isLitter = sign && isUntouched(sign);
    return dispatch(isLitter ? deleteItems({ signs: [id] }) : saveNow());
  };

const putChanged =
  (id: string, changes: SignChanges): Thunk =>
  (dispatch, getState) => {
    const sign = selectSign(getState(), id);
    if (!sign) return;
    dispatch(recordsEdited({ put: { signs: [changedSign(sign, changes)] } }));
  };

export const editSign = (id: string, changes: SignChanges): Thunk =>
  putChanged(id, { ...changes, updatedAt: now() });

/** Showing a sign is not an edit, so its place in the gallery stays. */
export const markShown = (id: string): Thunk =>
  putChanged(id, { shownAt: now() });

/** The same sign under new ids. It shares the original's logos. */
export function copyOfSign(sign: Sign): Sign {
  const time = now();
  return {
    ...sign,
    id: newId(),
    layers: sign.layers.map(layer => ({ ...layer, id: newId() })),
    createdAt: time,
    updatedAt: time,
    shownAt: null,
    madeForDeckId: null,
  };
}

export const duplicateSign =
  (sign: Sign): Thunk =>
  dispatch => {
    const title = `${sign.title} copy`;
    const copy = { ...copyOfSign(sign), title, renamed: false };
    dispatch(recordsEdited({ put: { signs: [copy] } }));
  };
