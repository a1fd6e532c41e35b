import { ImageManipulator } from 'expo-image-manipulator';
import { PNG } from 'pngjs';
import { images } from '../../src/platform/native/images';
import { toStoredPng } from '../../src/services/logoImport/toStoredPng';
import { outsideFileStandIn } from '../standIns/filePicker';
import { fixtureBytes } from '../support/fixtures';
import { disk, File } from '../support/phoneDisk';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('../support/phoneDisk').reactNativeFs,
);
jest.mock('expo-file-system', () => jest.requireActual('../support/phoneDisk'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

const held = new Set();

function hold(object) {
  held.add(object);
  return Object.assign(object, { release: () => held.delete(object) });
}

const imageOf = size =>
  hold({
    ...size,
    async saveAsync({ format }) {
      const uri = `file:///My%20Phone/Caches/ImageManipulator/1.${format}`;
      expect(format).toBe('png');
      new File(uri).write(PNG.sync.write(new PNG({ ...size })));
      return { uri };
    },
  });

/** `upright` is what the system's decoder makes of the file, if anything. */
function store(name, upright) {
  const bytes = fixtureBytes(name);
  ImageManipulator.manipulate.mockImplementation(uri => {
    expect(disk.get(new File(uri).path)).toEqual(bytes);
    return hold({
      size: upright,
      resize(size) {
        return Object.assign(this, { size });
      },
      async renderAsync() {
        if (!this.size) throw new Error('Loading bitmap failed');
        return imageOf(this.size);
      },
    });
  });
  return toStoredPng(images, outsideFileStandIn('photo.jpg', bytes));
}

afterEach(() => {
  jest.restoreAllMocks();
  expect([...disk.keys(), ...held]).toEqual([]);
});

test.each([
  ['logos/f-exif-rotated.jpg', [200, 400], [200, 400]],
  ['images/96x64.heic', [3024, 4032], [1200, 1600]],
  ['logos/f.webp', [9000, 2], [1600, 1]],
])(
  '%s, decoded upright at %j, is stored at %j',
  async (name, [width, height], stored) => {
    const png = await store(name, { width, height });
    expect([png.width, png.height]).toEqual(stored);
  },
);

test.each([
  ['logos/badge.svg', 'Save the logo as PNG or JPEG'],
  ['images/96x64.avif', "This AVIF image can't be opened here."],
  ['logos/f.webp', 'That image is damaged.'],
])('%s, which the phone fails to decode: %s', (name, message) =>
  expect(store(name)).rejects.toThrow(message),
);

test('a full disk is not blamed on the image', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  await expect(store('logos/f.webp')).rejects.toThrow(
    "Couldn't save – free up space",
  );
});
