import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { screen } from '../../src/platform/native/screen';

const mockDevice = { level: 0.3, override: undefined, awakeTags: new Set() };

jest.mock('expo-brightness', () => {
  const isIos = jest.requireActual('react-native').Platform.OS === 'ios';
  return {
    getBrightnessAsync: async () => mockDevice.override ?? mockDevice.level,
    async setBrightnessAsync(level) {
      await null;
      mockDevice[isIos ? 'level' : 'override'] = level;
    },
    async restoreSystemBrightnessAsync() {
      mockDevice.override = undefined;
    },
  };
});
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async tag => mockDevice.awakeTags.add(tag)),
  deactivateKeepAwake: async tag => mockDevice.awakeTags.delete(tag),
}));

const settled = () => new Promise(resolve => setTimeout(resolve));

test("brightness returns to the user's level, also after a quick return", async () => {
  screen.brighten()();
  const release = screen.brighten();
  await settled();
  expect(mockDevice.override ?? mockDevice.level).toBe(1);

  release();
  await settled();
  expect(mockDevice).toMatchObject({ level: 0.3, override: undefined });
});

test('the screen stays awake until the last hold is released', async () => {
  const report = jest.fn();
  const releases = [screen.keepAwake(report), screen.keepAwake(report)];
  releases[0]();
  await settled();
  expect(report).toHaveBeenLastCalledWith(true);
  expect(mockDevice.awakeTags.size).toBe(1);

  releases[1]();
  await settled();
  expect(mockDevice.awakeTags.size).toBe(0);
});

test('a refusal to stay awake is reported', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error());
  expect(await new Promise(screen.keepAwake)).toBe(false);
});
