import type { EffectId } from '../play/effects';

export interface Sound {
  /** Starts from the beginning, over any plays still sounding. Volume is 0 to 1. */
  play(volume: number): Promise<void>;
  /** Silences the sound and frees it. */
  release(): void;
}

export interface Audio {
  load(effect: EffectId): Promise<Sound>;
}
