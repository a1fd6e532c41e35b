import { render, screen, waitFor } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { pdfViewer } from '../../src/platform/native/pdfViewer';
import { disk, File } from '../support/phoneDisk';

jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('../support/phoneDisk').reactNativeFs,
);
jest.mock('expo-file-system', () => jest.requireActual('../support/phoneDisk'));

const BYTES = new Uint8Array([1, 2, 3]);

async function view(onProblem) {
  Pdf.mockClear();
  render(<pdfViewer.Pages bytes={BYTES} onProblem={onProblem} />);
  await waitFor(() => expect(Pdf).toHaveBeenCalled());
  return Pdf.mock.lastCall[0];
}

test('pages turn sideways, from a copy that goes with the viewer', async () => {
  const props = await view(jest.fn());
  expect(props).toMatchObject({ horizontal: true, enablePaging: true });
  expect(await new File(props.source.uri).bytes()).toEqual(BYTES);
  screen.unmount();
  await waitFor(() => expect(disk.size).toBe(0));
});

test.each([
  ['Password required or incorrect password.', 'locked'],
  ['Load pdf failed. path=/My Phone/Caches/1', 'damaged'],
])('"%s" means %s', async (message, problem) => {
  const onProblem = jest.fn();
  (await view(onProblem)).onError(new Error(message));
  expect(onProblem.mock.calls).toEqual([[problem]]);
});
