import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import printer from 'react-native-print';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { ServicesContext } from '../../src/components/common';
import { PictureHost } from '../../src/components/export/PictureHost';
import { files } from '../../src/platform/native/files';
import { picture } from '../../src/platform/native/picture';
import { print } from '../../src/platform/native/print';
import { share } from '../../src/platform/native/share';
import { aLogo, aSign } from '../support/records';
import { sceneOf } from '../support/scenes';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(url => ({ bytes: async () => `bytes of ${url}` })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-print', () => ({ print: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));

const PATH = 'exports/1/Jörg Weiß.pdf';
const URL = 'file:///documents/exports/1/J%C3%B6rg%20Wei%C3%9F.pdf';

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  test('a file goes to the share sheet by its address', async () => {
    const sheet = jest.spyOn(Share, 'share').mockResolvedValue({});
    await share.send(PATH);
    expect(sheet).toHaveBeenCalledWith({ url: URL });
  });
} else {
  test('one chooser opens at a time, with the file’s type', async () => {
    await Promise.all([share.send(PATH), share.send(PATH)]);
    expect(shareAsync.mock.calls).toEqual([
      [URL, { mimeType: 'application/pdf' }],
    ]);

    shareAsync.mockRejectedValueOnce(new Error('No activity'));
    await expect(share.send(PATH)).rejects.toThrow('No activity');
    await share.send(PATH);
    expect(shareAsync).toHaveBeenCalledTimes(3);
  });
}

test('the printer gets a bare path, and always an orientation', async () => {
  await print.open(PATH, false);
  expect(printer.print).toHaveBeenCalledWith({
    filePath: `/documents/${PATH}`,
    jobName: 'Jörg Weiß.pdf',
    isLandscape: false,
  });
});

describe('a picture', () => {
  const HIDDEN = { includeHiddenElements: true };
  const CAPTURE = Platform.select({
    ios: '/tmp/shot.png',
    android: 'file:///tmp/shot.png',
  });

  function draw(nameText) {
    const sign = aSign('sign', {
      templateId: 'nameLogo',
      logoIds: ['ring'],
      nameText,
    });
    const logos = { ring: aLogo('ring') };
    const scene = sceneOf(sign, { width: 1920, height: 1080 }, { logos });
    return picture.draw(scene).catch(error => error.message);
  }

  async function layOut(name) {
    const view = await screen.findByLabelText(name, HIDDEN);
    fireEvent(view, 'layout');
    return { view, logo: await waitFor(() => screen.UNSAFE_getByType(Image)) };
  }

  beforeEach(() => {
    captureRef.mockResolvedValue(CAPTURE);
    render(
      <ServicesContext value={{ files, picture }}>
        <PictureHost />
      </ServicesContext>,
    );
  });

  test('is captured at 1,920 pixels once its logo has loaded', async () => {
    const drawing = draw('Ana');
    const { view, logo } = await layOut('Ana');
    expect(view).toHaveStyle({ width: 1920 / PixelRatio.get() });
    await act(() => new Promise(requestAnimationFrame));
    expect(captureRef).not.toHaveBeenCalled();

    act(() => logo.props.onLoad());
    expect(await act(() => drawing)).toBe('bytes of file:///tmp/shot.png');
    expect(releaseCapture).toHaveBeenCalledWith(CAPTURE);
    expect(screen.toJSON()).toBeNull();
  });

  test('fails without its logo, and the next in line is still taken', async () => {
    const drawings = Promise.all([draw('Ana'), draw('Ben')]);
    const first = await layOut('Ana');
    await act(async () => first.logo.props.onError());
    const second = await layOut('Ben');
    act(() => second.logo.props.onLoad());
    expect(await act(() => drawings)).toEqual([
      "A logo didn't load.",
      'bytes of file:///tmp/shot.png',
    ]);
  });

  test('never waits on a host that has gone', async () => {
    const drawing = draw('Ana');
    await layOut('Ana');
    screen.unmount();
    expect(await drawing).toBe('The picture lost its host.');
  });
});
