import { selectDeck } from '../../src/store/slices/decksSlice';
import { selectSign, selectSigns } from '../../src/store/slices/signsSlice';
import { deleteItems } from '../../src/store/thunks/deleteItems';
import { createSign, editSign } from '../../src/store/thunks/signs';
import { saveNow } from '../../src/store/thunks/storage';
import { aDeck, aLogo, aSign, TIME } from '../support/records';
import { servicesHolding, startStore } from '../support/store';

const PNG = new Uint8Array([1]);
const pass = ms => jest.advanceTimersByTimeAsync(ms);
const stored = (app, key) =>
  JSON.parse(app.services.keyValue.texts.get(key) ?? 'null');
const fillDisk = app =>
  jest.spyOn(app.services.keyValue, 'setMany').mockRejectedValue(new Error());

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('an edit is stored after 500 ms, under its own key', async () => {
  const app = await startStore();
  const id = app.dispatch(createSign({ nameText: 'Ana' }));
  await pass(499);
  expect(stored(app, `signs:${id}`)).toBeNull();
  await pass(1);
  expect(stored(app, `signs:${id}`).nameText).toBe('Ana');
  expect(stored(app, 'format')).toBe(1);
});

test('steady typing does not put the save off', async () => {
  const app = await startStore();
  const id = app.dispatch(createSign({}));
  for (const nameText of ['A', 'An', 'Ana']) {
    app.dispatch(editSign(id, { nameText }));
    await pass(200);
  }
  expect(stored(app, `signs:${id}`).nameText).toBe('Ana');
});

test('a name comes back exactly as given', async () => {
  const nameText = ' \uFA19田  Jose\u0301 ';
  const app = await startStore();
  const id = app.dispatch(createSign({ nameText }));
  await app.dispatch(saveNow());
  const again = await startStore(app.services);
  expect(selectSign(again.getState(), id).nameText).toBe(nameText);
});

test('a failed write keeps the edit and is tried until it lands', async () => {
  const app = await startStore();
  const disk = fillDisk(app);
  const id = app.dispatch(createSign({ nameText: 'Ana' }));
  await pass(10_000);
  expect(app.getState().storage.isSaveFailing).toBe(true);
  expect(selectSign(app.getState(), id).nameText).toBe('Ana');

  disk.mockRestore();
  await pass(3000);
  expect(app.getState().storage.isSaveFailing).toBe(false);
  expect(stored(app, `signs:${id}`).nameText).toBe('Ana');
});

test('an edit made during a slow write is stored too', async () => {
  const app = await startStore(servicesHolding({ signs: [aSign('a')] }));
  const { setMany } = app.services.keyValue;
  jest.spyOn(app.services.keyValue, 'setMany').mockImplementationOnce(texts => {
    app.dispatch(editSign('a', { nameText: 'Ana Silva' }));
    return setMany(texts);
  });
  app.dispatch(editSign('a', { nameText: 'Ana' }));
  await pass(1000);
  expect(stored(app, 'signs:a').nameText).toBe('Ana Silva');
});

test('deleting makes room while an edit is waiting on a full disk', async () => {
  const app = await startStore(
    servicesHolding({ logos: [aLogo('l')] }, { 'logos/l.png': PNG }),
  );
  fillDisk(app);
  app.dispatch(createSign({ nameText: 'Ana' }));
  await app.dispatch(deleteItems({ logos: ['l'] }));
  expect(app.services.files.contents.size).toBe(0);
});

test('deleting a sign takes it out of decks, and deletes their exports', async () => {
  const path = 'exports/1/Panel.pdf';
  const saved = { id: 'e', itemId: 'd', kind: 'pdf', path, createdAt: TIME };
  const app = await startStore(
    servicesHolding(
      {
        signs: [aSign('a'), aSign('b')],
        decks: [aDeck('d', ['a', 'b'])],
        exports: [{ ...saved, signIds: ['a', 'b'] }],
      },
      { [path]: PNG },
    ),
  );
  expect(app.services.files.contents.size).toBe(1);
  await app.dispatch(deleteItems({ signs: ['a'] }));
  expect(stored(app, 'decks:d').signIds).toEqual(['b']);
  expect(stored(app, 'exports:e')).toBeNull();
  expect(app.services.files.contents.size).toBe(0);
});

test('files that no record names are swept at start', async () => {
  const files = { 'logos/l.png': PNG, 'logos/x.png': PNG, 'exports/x/y': PNG };
  const app = await startStore(servicesHolding({ logos: [aLogo('l')] }, files));
  expect([...app.services.files.contents.keys()]).toEqual(['logos/l.png']);
});

test.each(['{"id":"b","ty', '', 'null', '{"id":"b"}'])(
  'the damaged record %j is kept, reported, and stops nothing',
  async text => {
    const services = servicesHolding(
      { signs: [aSign('a')], decks: [aDeck('d', ['a', 'b'])] },
      { 'logos/unknown.png': PNG },
    );
    services.keyValue.texts.set('signs:b', text);
    const app = await startStore(services);
    expect(selectSigns(app.getState())).toEqual([aSign('a')]);
    expect(app.getState().storage.unreadableCount).toBe(1);
    expect(services.keyValue.texts.get('signs:b')).toBe(text);
    expect(selectDeck(app.getState(), 'd').signIds).toEqual(['a', 'b']);
    expect(services.files.contents.size).toBe(1);
  },
);

test('a row that fails to read does not take its batch along', async () => {
  const signs = Array.from({ length: 2000 }, (_, n) => aSign(`s${n}`));
  const services = servicesHolding({ signs });
  const { getMany } = services.keyValue;
  services.keyValue.getMany = async keys => {
    if (keys.length >= 900 || keys.includes('signs:s77')) throw new Error();
    return getMany(keys);
  };
  const app = await startStore(services);
  expect(selectSigns(app.getState())).toHaveLength(1999);
  expect(app.getState().storage.unreadableCount).toBe(1);
});

test('a library of a later format is refused and left alone', async () => {
  const services = servicesHolding({}, { 'logos/l.png': PNG });
  services.keyValue.texts.set('format', '2');
  const { storage } = (await startStore(services)).getState();
  expect(storage.isOpen).toBe(false);
  expect(storage.failure).toMatch('newer Hailcard');
  expect(services.keyValue.texts.get('format')).toBe('2');
  expect(services.files.contents.size).toBe(1);
});
