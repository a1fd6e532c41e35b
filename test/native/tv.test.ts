import { ExternalDisplay } from '../../modules/external-display';
import { picture } from '../../src/platform/native/picture';
import { tv } from '../../src/platform/native/tv';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('../../modules/external-display', () => ({
  ExternalDisplay: {
    list: jest.fn(),
    show: jest.fn(),
    clear: jest.fn(),
    addListener: jest.fn(),
  },
}));

jest.spyOn(picture, 'draw').mockImplementation(async ({ label }) => label);
afterEach(jest.clearAllMocks);

const show = label => tv.show({ scene: { label }, keepAwake: true });

test('a 4K display is drawn for at full HD', async () => {
  ExternalDisplay.list.mockResolvedValue([{ width: 3840, height: 2160 }]);
  expect(await tv.open()).toEqual({ width: 1920, height: 1080 });
});

test('unplugging is reported', async () => {
  ExternalDisplay.list.mockResolvedValue([]);
  const reported = new Promise(tv.onChange);
  ExternalDisplay.addListener.mock.lastCall[1]();
  expect(await reported).toBeUndefined();
});

test('a picture overtaken by Next or Stop is never shown', async () => {
  await Promise.all([show('Ana'), show('Ben')]);
  await Promise.all([show('Cho'), tv.close()]);

  expect(ExternalDisplay.show.mock.calls).toEqual([['Ben']]);
  expect(ExternalDisplay.clear).toHaveBeenCalledTimes(1);
});
