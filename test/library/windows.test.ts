import { selectDeck } from '../../src/store/slices/decksSlice';
import { selectSign } from '../../src/store/slices/signsSlice';
import { deleteItems } from '../../src/store/thunks/deleteItems';
import { createSign, editSign } from '../../src/store/thunks/signs';
import { saveNow } from '../../src/store/thunks/storage';
import { browserStandIn } from '../standIns/windows';
import { aDeck, aLogo, aSign } from '../support/records';
import { servicesHolding, startStore } from '../support/store';

let browser, openTab, first, stale;

const signIn = tab => selectSign(tab.getState(), 'a');

async function act(tab, thunk) {
  const result = tab.dispatch(thunk);
  await tab.dispatch(saveNow());
  await jest.advanceTimersByTimeAsync(0);
  return result;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-02-01') });
  browser = browserStandIn();
  const services = servicesHolding({
    signs: [aSign('a', { nameText: 'Ana' })],
    decks: [aDeck('d', ['a'])],
    logos: [aLogo('l')],
  });
  openTab = () => startStore({ ...services, windows: browser.openWindow() });
  first = await openTab();
  stale = await openTab();
  stale.services.windows.isFrozen = true;
});

afterEach(() => jest.clearAllTimers());

test("a tab sees another's edit and deletion", async () => {
  await act(stale, editSign('a', { nameText: 'Ben' }));
  expect(signIn(first).nameText).toBe('Ben');
  await act(stale, deleteItems({ signs: ['a'] }));
  expect(signIn(first)).toBeUndefined();
});

test('a stale tab keeps the fields that another has changed', async () => {
  await act(first, editSign('a', { nameText: 'Ben' }));
  await act(stale, editSign('a', { detailText: 'Acme' }));
  for (const tab of [first, stale, await openTab()]) {
    expect(signIn(tab)).toMatchObject({ nameText: 'Ben', detailText: 'Acme' });
  }
});

test('an older edit that lands late does not replace a newer one', async () => {
  stale.dispatch(editSign('a', { nameText: 'Older' }));
  jest.setSystemTime(Date.now() + 100);
  await act(first, editSign('a', { nameText: 'Newer' }));
  await stale.dispatch(saveNow());
  expect(signIn(await openTab()).nameText).toBe('Newer');
});

test('a deck keeps the signs that both tabs added', async () => {
  const one = await act(first, createSign({ madeForDeckId: 'd' }));
  const two = await act(stale, createSign({ madeForDeckId: 'd' }));
  const { signIds } = selectDeck((await openTab()).getState(), 'd');
  expect(new Set(signIds)).toEqual(new Set(['a', one, two]));
});

test('a stale tab brings back neither a deleted sign nor a deleted logo', async () => {
  await act(first, deleteItems({ signs: ['a'], logos: ['l'] }));
  await act(stale, editSign('a', { detailText: 'Acme' }));
  const id = await act(stale, createSign({ logoIds: ['l'] }));
  const later = await openTab();
  expect(signIn(later)).toBeUndefined();
  expect(selectSign(stale.getState(), id).logoIds).toEqual([]);
});

test('edits of a tab that closed before saving land at the next start', async () => {
  first.dispatch(editSign('a', { nameText: 'Ana Silva' }));
  first.services.windows.close();
  expect(signIn(await openTab()).nameText).toBe('Ana Silva');
  expect(browser.notes.size).toBe(0);
  expect(signIn(await openTab()).nameText).toBe('Ana Silva');
});
