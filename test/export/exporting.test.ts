import { selectExportItem } from '../../src/store/exportItems';
import { recordsEdited } from '../../src/store/records';
import { deleteItems } from '../../src/store/thunks/deleteItems';
import { exportItem } from '../../src/store/thunks/exportItem';
import { saveNow } from '../../src/store/thunks/storage';
import { filesStandIn } from '../standIns/files';
import { fixtureBytes } from '../support/fixtures';
import { aDeck, aLogo, aSign } from '../support/records';
import { startStore } from '../support/store';

const LOGO = 'logos/ring.png';
const RING = fixtureBytes('logos/ring-transparent.png');
const NAMES = { ana: 'Ana Silva', ben: 'Ben Okoro', cho: 'Cho Min' };

async function startWithDeck(fields = {}) {
  const store = await startStore();
  await store.services.files.write(LOGO, RING);
  const signs = Object.entries(NAMES).map(([id, nameText]) =>
    aSign(id, {
      templateId: 'nameLogo',
      logoIds: ['ring'],
      nameText,
      ...fields,
    }),
  );
  const decks = [aDeck('deck', Object.keys(NAMES))];
  store.dispatch(
    recordsEdited({ put: { signs, decks, logos: [aLogo('ring')] } }),
  );
  await store.dispatch(saveNow());
  return store;
}

function run(store, id, kind = 'pdf', { paper = 'a4', ...job } = {}) {
  return store.dispatch(
    exportItem(
      selectExportItem(store.getState(), id),
      kind,
      { paper, layout: 'full', saveInk: false },
      { signal: new AbortController().signal, onProgress() {}, ...job },
    ),
  );
}

const textAt = ({ services }, path) =>
  Buffer.from(services.files.contents.get(path)).toString('latin1');
const lastShared = store => textAt(store, store.services.share.sent.at(-1));
const exported = ({ services }) => services.files.list('exports');

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ana', 'a4', 'auto', ['842 595']],
  ['deck', 'a4', 'auto', ['842 595', '842 595', '842 595']],
  ['deck', 'letter', 'auto', ['792 612', '792 612', '792 612']],
  ['ana', 'letter', 'portrait', ['612 792']],
])(
  'printing %s on %s, %s, gives the pages %j',
  async (id, paper, orientation, sizes) => {
    const store = await startWithDeck({ orientation });
    await run(store, id, 'print', { paper });
    await run(store, id, 'pdf', { paper });

    const [{ path, isLandscape }] = store.services.print.jobs;
    expect(textAt(store, path).match(/(?<=MediaBox\[0 0 )[\d ]+/g)).toEqual(
      sizes,
    );
    expect(textAt(store, path)).toBe(lastShared(store));
    expect(isLandscape).toBe(orientation !== 'portrait');
  },
);

test('the PDF’s table finds every object, whatever the name holds', async () => {
  const store = await startWithDeck({ nameText: 'Zoë) endstream \\ %%EOF' });
  await run(store, 'ana');
  const pdf = lastShared(store);
  const table = pdf.slice(Number(/startxref\n(\d+)/.exec(pdf)[1]));
  const found = table
    .match(/\d{10}(?= 00000 n)/g)
    .map(offset => /^\d+ 0 obj/.exec(pdf.slice(Number(offset)))?.[0]);
  expect(table.startsWith(`xref\n0 ${found.length + 1}\n`)).toBe(true);
  expect(found).toEqual(found.map((_, index) => `${index + 1} 0 obj`));
  expect(pdf.match(/%%EOF/g)).toHaveLength(1);
});

test('a logo is stored once, also after the documents folder has moved', async () => {
  const { services } = await startWithDeck();
  const files = filesStandIn(services.files.contents, '/moved');
  const store = await startStore({ ...services, files });
  await run(store, 'deck');
  expect(lastShared(store).match(/DeviceRGB/g)).toHaveLength(1);
  expect(lastShared(store).match(/\/L\d+ Do/g)).toHaveLength(3);
});

test('a logo that no page shows stays out of the file', async () => {
  const store = await startWithDeck({ templateId: 'name' });
  await run(store, 'deck');
  expect(lastShared(store)).not.toContain('/Image');
});

test('only the newest export of a kind stays, and it goes with a sign in it', async () => {
  const store = await startWithDeck();
  for (const [id, kind] of [
    ['deck', 'pdf'],
    ['deck', 'pdf'],
    ['ana', 'pdf'],
    ['ana', 'png'],
  ]) {
    await run(store, id, kind);
  }
  const { sent } = store.services.share;
  expect(await exported(store)).toEqual(sent.slice(1));
  expect(sent.at(-1)).toMatch(/\/Ana Silva\.png$/);

  await run(store, 'deck', 'print');
  await store.dispatch(deleteItems({ signs: ['ben'] }));
  expect(await exported(store)).toEqual(sent.slice(2));
});

test.each([
  ['files', 'write'],
  ['keyValue', 'setMany'],
])(
  'when %s fails, the last PDF stays and no other appears',
  async (service, call) => {
    const store = await startWithDeck();
    await run(store, 'deck');
    jest
      .spyOn(store.services[service], call)
      .mockRejectedValueOnce(new Error());
    await expect(run(store, 'deck')).rejects.toThrow(
      "Couldn't save – free up space",
    );
    expect(await exported(store)).toEqual(store.services.share.sent);
    expect(await exported(store)).toHaveLength(1);
  },
);

test('an unreadable logo is named, and tried afresh the next time', async () => {
  const store = await startWithDeck();
  jest.spyOn(store.services.files, 'read').mockRejectedValueOnce(new Error());
  await expect(run(store, 'deck')).rejects.toThrow('The logo “Ring”');
  expect(await exported(store)).toEqual([]);
  await run(store, 'deck');
  expect(lastShared(store)).toContain('/Image');
});

test('a long export reports progress, and stops when cancelled', async () => {
  const store = await startWithDeck({ templateId: 'name' });
  let time = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 1000));
  const cancelling = new AbortController();
  const onProgress = jest.fn(share => share > 0 && cancelling.abort());

  const running = run(store, 'deck', 'pdf', {
    signal: cancelling.signal,
    onProgress,
  });
  await expect(running).rejects.toThrow('cancelled');
  expect(onProgress.mock.calls.flat()).toEqual([0, 1 / 3]);
  expect(await exported(store)).toEqual([]);
});
