import { Asset } from 'expo-asset';
import { SOUNDS } from '../../assets/sounds';
import type { Audio } from '../../services/audio';

// Web Audio, because Safari on iOS ignores the volume of an audio element.
export const audio: Audio = {
  async load(effect) {
    const response = await fetch(Asset.fromModule(SOUNDS[effect]).uri);
    const decoder = new OfflineAudioContext(1, 1, 48000);
    const buffer = await decoder.decodeAudioData(await response.arrayBuffer());
    let output: AudioContext | undefined;
    return {
      async play(volume) {
        // Made here, since a browser lets only a tap start one.
        output ??= new AudioContext();
        const source = new AudioBufferSourceNode(output, { buffer });
        source
          .connect(new GainNode(output, { gain: volume }))
          .connect(output.destination);
        source.start();
        await output.resume();
      },
      release: () => void output?.close(),
    };
  },
};
