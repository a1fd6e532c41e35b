import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { SOUNDS } from '../../assets/sounds';
import type { Audio } from '../../services/audio';

// A player sounds once at a time, so quick taps take turns among several.
const PLAYERS = 5;

export const audio: Audio = {
  async load(effect) {
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
    });
    const players = Array.from({ length: PLAYERS }, () =>
      createAudioPlayer(SOUNDS[effect], { keepAudioSessionActive: true }),
    );
    let plays = 0;
    return {
      async play(volume) {
        const player = players[plays++ % PLAYERS];
        if (!player) return;
        player.volume = volume;
        await player.seekTo(0);
        player.play();
      },
      release() {
        for (const player of players.splice(0)) {
          // `remove` only takes it off expo-audio's list.
          player.remove();
          player.release();
        }
      },
    };
  },
};
