import { fileOf, referencesOf } from '../../src/services/library/references';
import { selectLibrary } from '../../src/store/signFileItems';
import { deleteItems } from '../../src/store/thunks/deleteItems';
import {
  importPreviewed,
  previewSignFile,
} from '../../src/store/thunks/importSignFile';
import { importLogo } from '../../src/store/thunks/logos';
import { editSign } from '../../src/store/thunks/signs';
import { addNames } from '../../src/store/thunks/slides';
import { saveNow } from '../../src/store/thunks/storage';
import { outsideFileStandIn } from '../standIns/filePicker';
import { fixtureBytes } from '../support/fixtures';
import { aDeck, aLogo, aSign, TIME } from '../support/records';
import { aPng, withoutIds } from '../support/signFiles';
import { servicesHolding, startStore } from '../support/store';
import { cloneStorage, interceptWrites } from '../support/storageFaults';

const RETRY_TIMEOUT_MS = 10_000;
const EXPORT_PATH = 'exports/1/Morning panel.pdf';
const DECK = aDeck('deck', ['ana', 'ben']);

const createServices = () =>
  servicesHolding(
    {
      logos: [aLogo('ring')],
      signs: [
        aSign('ana', { nameText: 'Ana', logoIds: ['ring'] }),
        aSign('ben', { nameText: 'Ben', logoIds: ['ring'] }),
      ],
      decks: [DECK],
      exports: [
        {
          id: 'pdf-deck',
          itemId: 'deck',
          kind: 'pdf',
          path: EXPORT_PATH,
          signIds: DECK.signIds,
          createdAt: TIME,
        },
      ],
    },
    { 'logos/ring.png': aPng(), [EXPORT_PATH]: new Uint8Array(1) },
  );

const isFulfilled = promise =>
  promise.then(
    () => true,
    () => false,
  );

/**
 * `run` resolves to whether the app confirmed the save. A deletion has one valid
 * intermediate state: `removeReferences` applied, with the record still stored.
 */
const OPERATIONS = [
  {
    name: 'edit',
    writeCount: 1,
    run(dispatch) {
      dispatch(editSign('ana', { nameText: 'Ana Silva' }));
      return dispatch(saveNow());
    },
  },
  {
    name: 'logo import',
    writeCount: 2,
    run: dispatch =>
      isFulfilled(dispatch(importLogo(outsideFileStandIn('new.png', aPng())))),
  },
  {
    name: 'logo delete',
    writeCount: 3,
    run: dispatch => dispatch(deleteItems({ logos: ['ring'] })),
    removeReferences: library => ({
      ...library,
      signs: library.signs.map(sign => ({ ...sign, logoIds: [] })),
    }),
  },
  {
    name: 'sign delete',
    writeCount: 3,
    run: dispatch => dispatch(deleteItems({ signs: ['ana'] })),
    removeReferences: library => ({
      ...library,
      decks: [{ ...DECK, signIds: ['ben'] }],
    }),
  },
  {
    name: 'Add names',
    writeCount: 1,
    run: dispatch =>
      isFulfilled(
        dispatch(addNames(DECK, [{ nameText: 'Cho' }, { nameText: 'Dev' }])),
      ),
  },
  {
    name: 'Import',
    writeCount: 2,
    async run(dispatch) {
      const bytes = fixtureBytes('sign-files/deck-of-three.gbns');
      const contents = await dispatch(previewSignFile(bytes));
      return isFulfilled(dispatch(importPreviewed(contents)));
    },
  },
];

/** Returns the library without generated IDs, so that two runs compare equal. */
function readLibrary(store, transform = library => library) {
  const { contents } = store.services.files;
  const library = transform(selectLibrary(store.getState()));
  return withoutIds(library, path => contents.get(path).length);
}

const readStoredRecords = ({ keyValue }) =>
  [...keyValue.texts]
    .filter(([key]) => key !== 'format')
    .map(([, json]) => JSON.parse(json));

function expectNoDanglingReferences(services) {
  const records = readStoredRecords(services);
  expect([...services.keyValue.texts.keys()]).toEqual(
    expect.arrayContaining(records.flatMap(referencesOf)),
  );
  expect([...services.files.contents.keys()]).toEqual(
    expect.arrayContaining(records.map(fileOf).filter(Boolean)),
  );
}

function expectNoOrphanFiles(services) {
  expect(readStoredRecords(services).map(fileOf)).toEqual(
    expect.arrayContaining([...services.files.contents.keys()]),
  );
}

/** Starts a store on a copy of the storage, checks its integrity and reads it. */
async function restartAndReadLibrary(services) {
  expectNoDanglingReferences(services);
  const store = await startStore(cloneStorage(services));
  expectNoOrphanFiles(store.services);
  return readLibrary(store);
}

beforeEach(() =>
  // jszip schedules its work with setImmediate.
  jest.useFakeTimers({ now: new Date(TIME), doNotFake: ['setImmediate'] }),
);
afterEach(() => jest.clearAllTimers());

describe.each(OPERATIONS)('$name', ({ writeCount, run, removeReferences }) => {
  const writeNumbers = Array.from({ length: writeCount }, (_, i) => i + 1);
  let validStates;
  let finalState;
  let snapshots;

  beforeEach(async () => {
    const store = await startStore(createServices());
    validStates = [readLibrary(store), readLibrary(store, removeReferences)];
    snapshots = [];
    interceptWrites(store.services, async write => {
      await write();
      snapshots.push(cloneStorage(store.services));
    });
    await run(store.dispatch);
    finalState = readLibrary(store);
    validStates.push(finalState);
  });

  async function runWithFailingWrite(failingWriteNumber) {
    const store = await startStore(createServices());
    interceptWrites(store.services, async (write, writeNumber) => {
      if (writeNumber !== failingWriteNumber) return write();
      throw new Error(`Injected failure of write ${writeNumber}`);
    });
    return { store, isConfirmed: await run(store.dispatch) };
  }

  test(`is stored after ${writeCount} writes`, async () => {
    expect(snapshots).toHaveLength(writeCount);
    expect(finalState).not.toEqual(validStates[0]);
    expect(await restartAndReadLibrary(snapshots.at(-1))).toEqual(finalState);
  });

  test.each(writeNumbers)(
    'a crash after write %i leaves a valid library',
    async writeNumber => {
      const library = await restartAndReadLibrary(snapshots[writeNumber - 1]);
      expect(validStates).toContainEqual(library);
    },
  );

  test.each(writeNumbers)(
    'a failure of write %i loses no confirmed save',
    async writeNumber => {
      const { store, isConfirmed } = await runWithFailingWrite(writeNumber);
      const expectedStates = isConfirmed ? [finalState] : validStates;
      const library = await restartAndReadLibrary(store.services);
      expect(expectedStates).toContainEqual(library);
    },
  );

  test.each(writeNumbers)(
    'after a failure of write %i, the retry stores what the screens show',
    async writeNumber => {
      const { store } = await runWithFailingWrite(writeNumber);
      await jest.advanceTimersByTimeAsync(RETRY_TIMEOUT_MS);
      const library = await restartAndReadLibrary(store.services);
      expect(library).toEqual(readLibrary(store));
    },
  );
});
