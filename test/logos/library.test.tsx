import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking, Modal } from 'react-native';
import { App } from '../../App';
import { Grid } from '../../src/components/common';
import { PhotosDenied } from '../../src/services/imageSources';
import { newLayer } from '../../src/sign/newLayer';
import { recordsEdited } from '../../src/store/records';
import { saveNow } from '../../src/store/thunks/storage';
import { outsideFileStandIn } from '../standIns/filePicker';
import { filesStandIn } from '../standIns/files';
import { fixtureBytes } from '../support/fixtures';
import { aLogo, aSign } from '../support/records';
import { startStore } from '../support/store';

const ring = fixtureBytes('logos/ring-transparent.png');
const LOGOS = [
  aLogo('hotel', { name: 'Hôtel Müller' }),
  aLogo('cabs', { name: 'Cabs', folder: 'Cars' }),
];
const PATIENTLY = { timeout: 20_000 };

async function storeLibrary(signs = []) {
  const { dispatch, services } = await startStore();
  for (const { fileUri } of LOGOS) await services.files.write(fileUri, ring);
  dispatch(recordsEdited({ put: { logos: LOGOS, signs } }));
  await dispatch(saveNow());
  return services;
}

/** Does what a phone does after a press: dismisses modals and lays views out. */
async function press(name, role = 'button') {
  const [control] = (
    await screen.findAllByRole(role, { name }, PATIENTLY)
  ).reverse();
  await act(async () => fireEvent.press(control));
  for (const { props } of screen.UNSAFE_queryAllByType(Modal)) {
    if (!props.visible) await act(async () => props.onDismiss());
  }
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  for (const grid of screen.UNSAFE_queryAllByType(Grid)) {
    await act(async () =>
      fireEvent(grid.children[0], 'layout', { nativeEvent: { layout } }),
    );
  }
}

async function openLogos(services) {
  render(<App services={services} />);
  await press('Logos', 'tab');
  return services;
}

const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

const expectListed = (...names) =>
  waitFor(() => {
    const listed = LOGOS.filter(({ name }) => screen.queryByLabelText(name));
    expect(listed.map(logo => logo.name)).toEqual(names);
  }, PATIENTLY);

const stored = ({ keyValue }, key) =>
  JSON.parse(keyValue.texts.get(key) ?? null);

test('search folds accents, and also finds a folder', async () => {
  await openLogos(await storeLibrary());
  type('Search', 'muller HOTEL');
  await expectListed('Hôtel Müller');
  type('Search', 'cars');
  await expectListed('Cabs');
  type('Search', 'boats');
  expect(screen.getByText('No logos match')).toBeTruthy();
});

test('a folder is made, filled, renamed and removed, and its logo stays', async () => {
  const services = await openLogos(await storeLibrary());
  const expectFolder = folder =>
    waitFor(
      () => expect(stored(services, 'logos:hotel').folder).toBe(folder),
      PATIENTLY,
    );

  await press('New folder');
  type('Folder name', 'CARS');
  expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  type('Folder name', 'Inns');
  await press('Create');
  expect(screen.getByText('This folder is empty')).toBeTruthy();

  for (const name of ['All', 'Hôtel Müller', 'Move to folder', 'Inns'])
    await press(name);
  for (const name of ['Inns', 'More for folders', 'Rename folder'])
    await press(name);
  type('Folder name', 'Hotels');
  await press('Save');
  await expectListed('Hôtel Müller');
  await expectFolder('Hotels');

  for (const name of ['More for folders', 'Remove folder', 'Remove'])
    await press(name);
  await expectListed('Hôtel Müller', 'Cabs');
  await expectFolder(null);
  expect(screen.queryByLabelText(/Inns|Hotels/)).toBeNull();
});

test('deleting counts the signs that use the logo, and clears slots and layers', async () => {
  const layers = [newLayer('layer', { kind: 'logo', logoId: 'cabs' })];
  const services = await storeLibrary([
    aSign('twice', { templateId: 'twoLogos', logoIds: ['cabs', 'cabs'] }),
    aSign('custom', { templateId: 'custom', layers }),
    aSign('other', { templateId: 'logo', logoIds: ['hotel'] }),
  ]);
  await openLogos(services);
  await press('More for Cabs');
  await press('Delete');
  expect(screen.getByText(/used by 2 signs/)).toBeTruthy();
  await press('Delete');

  await expectListed('Hôtel Müller');
  expect([...services.files.contents.keys()]).toEqual(['logos/hotel.png']);
  expect(stored(services, 'signs:twice').logoIds).toEqual([]);
  expect(stored(services, 'signs:custom').layers).toEqual([]);
  expect(stored(services, 'signs:other').logoIds).toEqual(['hotel']);
});

test('a refused photo permission leads to the system settings', async () => {
  const { imageSources } = await openLogos(await storeLibrary());
  imageSources.photo = outsideFileStandIn('', ring);
  jest
    .spyOn(imageSources, 'pickPhoto')
    .mockRejectedValueOnce(new PhotosDenied());
  await press('Import');
  expect(screen.getByRole('button', { name: 'Clipboard' })).toBeDisabled();
  await press('Photos');
  expect(
    screen.getByText("Hailcard isn't allowed to see your photos."),
  ).toBeTruthy();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  await press('Import');
  await press('Photos');
  expect(await screen.findByText('Added “Logo”', {}, PATIENTLY)).toBeTruthy();
  expect(screen.queryByLabelText('Open settings')).toBeNull();
});

test('an imported logo still shows and exports after the documents folder moves', async () => {
  const services = await openLogos((await startStore()).services);
  services.filePicker.next = outsideFileStandIn('Ring.png', ring);
  await press('Import');
  await press('Files');
  const [path] = services.files.contents.keys();
  const expectShownFrom = folder =>
    waitFor(() => {
      const { source } = screen.UNSAFE_getByType(Image).props;
      expect(source.uri).toBe(`file://${folder}/${path}`);
    }, PATIENTLY);
  await expectShownFrom('/documents');
  screen.unmount();

  const files = filesStandIn(services.files.contents, '/moved');
  await openLogos({ ...services, files });
  await expectShownFrom('/moved');
  await press('Ring');
  await press('Share');
  await waitFor(() => expect(services.share.sent).toHaveLength(1), PATIENTLY);
});
