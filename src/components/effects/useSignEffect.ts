import { useEffect, useRef } from 'react';
import { effectOf } from '../../play/effects';
import type { Sound } from '../../services/audio';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/slices/settingsSlice';
import type { Sign } from '../../types/sign';
import { useServices } from '../common';
import type { ConfettiHandle } from './Confetti';

/** Loads the sign's sound ahead of the first tap. Give `confetti` to a Confetti. */
export function useSignEffect(sign: Sign) {
  const { audio } = useServices();
  const volume = useAppSelector(state => selectSettings(state).volume);
  const effect = effectOf(sign);
  const confetti = useRef<ConfettiHandle>(null);
  const loading = useRef<Promise<Sound | undefined>>(undefined);

  useEffect(() => {
    const load = effect && audio.load(effect.id).catch(() => undefined);
    loading.current = load;
    return () => void load?.then(sound => sound?.release());
  }, [audio, effect]);

  /** Resolves to whether the sound played. The confetti doesn't wait for it. */
  async function fire(): Promise<boolean> {
    confetti.current?.burst();
    const sound = await loading.current;
    if (!sound) return false;
    return sound.play(volume).then(
      () => true,
      () => false,
    );
  }

  return { effect, confetti, fire };
}
