import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { LIMITS } from '../../src/constants/limits';
import { standInServices } from '../standIns';
import { outsideFileStandIn } from '../standIns/filePicker';
import { fixtureBytes } from '../support/fixtures';

const PATIENT = { timeout: 30_000 };
const shown = text => screen.findByText(text, {}, PATIENT);
const aFile = bytes => ({
  ...outsideFileStandIn('', bytes),
  release: jest.fn(),
});
const aPdf = () => aFile(Buffer.from('\n%PDF-1.7'));

async function openIn(files, services = standInServices()) {
  render(<App services={services} />);
  await shown('No signs yet');
  await act(async () => services.incoming.send(...files));
}

test('a sign file that starts the app lands on Import, where a failed save can be repeated', async () => {
  const services = standInServices();
  const file = aFile(fixtureBytes('sign-files/deck-of-three.gbns'));
  services.incoming.listen = onFiles => void onFiles(Promise.resolve([file]));
  jest.spyOn(services.files, 'write').mockRejectedValueOnce(new Error());
  render(<App services={services} />);
  await shown('1 deck, 3 signs, 1 logo');
  expect(file.release).toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Import' }));
  await shown("Couldn't save – free up space");
  fireEvent.press(screen.getByRole('button', { name: 'Import' }));
  await shown('Imported 1 deck, 3 signs, 1 logo');
  expect(services.files.contents.size).toBe(1);
});

test('a PDF goes to the viewer, and a second one takes its place', async () => {
  const services = standInServices();
  await openIn([aPdf()], services);
  await shown('A PDF of 9 bytes');
  await act(async () => services.incoming.send(aFile(Buffer.from('%PDF-'))));
  await shown('A PDF of 5 bytes');
  await act(async () => services.screen.pressKey('Escape'));
  await shown('No signs yet');
});

test('a file over the limit is refused unread', async () => {
  const file = { ...aPdf(), size: LIMITS.signFileBytes + 1, read: jest.fn() };
  await openIn([file]);
  await shown(/at most 200 MB/);
  expect(file.read).not.toHaveBeenCalled();
  expect(file.release).toHaveBeenCalled();
});
