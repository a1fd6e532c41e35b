// The fixture is a released library. Never regenerate it: add a migration instead.
import { entries, filePaths } from '../fixtures/libraries/version-1.json';
import { standInServices } from '../standIns';
import { startStore } from '../support/store';

const recordEntries = Object.entries(entries).filter(
  ([key]) => key !== 'format',
);

function openFixture() {
  const services = standInServices();
  for (const [key, value] of Object.entries(entries)) {
    services.keyValue.texts.set(key, JSON.stringify(value));
  }
  for (const path of filePaths) {
    services.files.contents.set(path, new Uint8Array(1));
  }
  return startStore(services);
}

test.each(recordEntries)('%s loads with every field', async (key, expected) => {
  const [kind, id] = key.split(':');
  const store = await openFixture();
  expect(store.getState()[kind].entities[id]).toMatchObject(expected);
});

test('opening keeps every file', async () => {
  const { services } = await openFixture();
  expect([...services.files.contents.keys()]).toEqual(filePaths);
});
