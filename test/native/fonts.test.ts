import { fonts } from '../../src/platform/native/fonts';

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      // In an Android release, an asset is a resource until it is copied out.
      uri: 'inter_700bold',
      downloadAsync: async () => ({ localUri: 'file:///cache/inter.ttf' }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(uri => ({ bytes: async () => `bytes of ${uri}` })),
}));

test('a font is read as bytes from its copy on the device', async () => {
  expect(await fonts.read('Inter Bold')).toBe(
    'bytes of file:///cache/inter.ttf',
  );
});
