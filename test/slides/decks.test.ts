import { recordsEdited } from '../../src/store/records';
import {
  selectDecks,
  selectDeckSigns,
  selectFoldedSignIds,
  selectOwnSignIds,
} from '../../src/store/slices/decksSlice';
import {
  createDeck,
  dropDeckIfBlank,
  duplicateDeck,
  renameDeck,
} from '../../src/store/thunks/decks';
import { editSign } from '../../src/store/thunks/signs';
import { applyDesignToDeck, removeSlide } from '../../src/store/thunks/slides';
import { aDeck, aSign } from '../support/records';
import { servicesHolding, startStore } from '../support/store';

const own = { madeForDeckId: 'deck' };
const SIGNS = [
  aSign('ana', {
    nameText: 'Ana',
    background: '#0b1f4b',
    fontFamily: 'Lora',
    ...own,
  }),
  aSign('ben', {
    nameText: 'Ben',
    titleLang: 'en',
    titleText: 'Dr.',
    detailText: 'Acme',
    ...own,
  }),
  aSign('logo', { templateId: 'logo' }),
];
const DECK = aDeck('deck', ['logo', 'ana', 'logo', 'ben']);

const start = (decks = [DECK]) =>
  startStore(servicesHolding({ signs: SIGNS, decks }));
const signsOf = (store, id = 'deck') => selectDeckSigns(store.getState(), id);
const undo = store =>
  store.dispatch(recordsEdited(store.getState().notice.undo));

jest.useFakeTimers();

test('a new deck is dropped only while it has neither signs nor a title', async () => {
  const store = await start([]);
  const ids = [store.dispatch(createDeck()), store.dispatch(createDeck())];
  store.dispatch(renameDeck(ids[1], 'Gala'));
  for (const id of ids) store.dispatch(dropDeckIfBlank(id));
  expect(selectDecks(store.getState())).toMatchObject([{ title: 'Gala' }]);
});

test('a duplicate has copies of the signs, in the same order', async () => {
  const store = await start();
  store.dispatch(duplicateDeck(DECK));
  const copy = selectDecks(store.getState())[1];
  expect(copy.title).toBe('Morning panel copy');
  expect(signsOf(store, copy.id).map(sign => sign.nameText)).toEqual([
    '',
    'Ana',
    '',
    'Ben',
  ]);
  expect(new Set([...DECK.signIds, ...copy.signIds]).size).toBe(6);
});

test('removing one place of a sign keeps its other', async () => {
  const store = await start();
  store.dispatch(removeSlide(DECK, 2));
  expect(signsOf(store).map(sign => sign.id)).toEqual(['logo', 'ana', 'ben']);
});

test('a removed sign comes out from under its deck', async () => {
  const store = await start();
  store.dispatch(removeSlide(DECK, 1));
  expect([...selectFoldedSignIds(store.getState())]).toEqual(['ben']);
  undo(store);
  expect([...selectFoldedSignIds(store.getState())]).toEqual(['ana', 'ben']);
});

test('a deck may take along only the signs made for it that no other uses', async () => {
  const store = await start([DECK, aDeck('other', ['ben'])]);
  expect(selectOwnSignIds(store.getState(), ['deck'])).toEqual(['ana']);
});

test("one design for all keeps each guest's words and any logo slide, and can be undone", async () => {
  const store = await start();
  const before = signsOf(store);
  store.dispatch(applyDesignToDeck('deck', SIGNS[0]));
  expect(signsOf(store)).toEqual([
    ...before.slice(0, 3),
    {
      ...SIGNS[1],
      background: '#0b1f4b',
      fontFamily: 'Lora',
      updatedAt: expect.any(String),
    },
  ]);
  undo(store);
  expect(signsOf(store)).toEqual(before);
});

test('Undo is withdrawn when a record that it restores is edited', async () => {
  const store = await start();
  store.dispatch(applyDesignToDeck('deck', SIGNS[0]));
  store.dispatch(editSign('ben', { nameText: 'Ben Okoro' }));
  expect(store.getState().notice).toBeNull();
});

test('Undo stays available when an unrelated record is edited', async () => {
  const store = await start();
  store.dispatch(applyDesignToDeck('deck', SIGNS[0]));
  store.dispatch(renameDeck('deck', 'Gala'));
  expect(store.getState().notice.undo).toEqual({ put: { signs: [SIGNS[1]] } });
});
