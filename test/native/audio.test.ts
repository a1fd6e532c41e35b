import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { audio } from '../../src/platform/native/audio';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(),
}));

function watchPlayers() {
  const open = new Set();
  const starts = [];
  createAudioPlayer.mockImplementation(() => {
    let position = 0;
    const player = {
      seekTo: async seconds => (position = await seconds),
      play() {
        starts.push({ player, position, volume: player.volume });
        position = 2;
      },
      remove() {},
      release: () => open.delete(player),
    };
    open.add(player);
    return player;
  });
  return { open, starts };
}

test('every tap starts from the beginning, and five can overlap', async () => {
  const { starts } = watchPlayers();
  const sound = await audio.load('airHorn');
  for (let tap = 0; tap < 7; tap++) await sound.play(0.4);

  expect(starts).toMatchObject(Array(7).fill({ position: 0, volume: 0.4 }));
  expect(new Set(starts.map(({ player }) => player)).size).toBe(5);
  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
});

test('a released sound frees its players and plays no more', async () => {
  const { open, starts } = watchPlayers();
  const sound = await audio.load('applause');
  sound.release();
  await sound.play(1);

  expect(open.size).toBe(0);
  expect(starts).toEqual([]);
});
