import type { Sign } from '../types/sign';

export const EFFECTS = [
  { id: 'applause', label: 'Applause' },
  { id: 'drumRoll', label: 'Drum roll' },
  { id: 'airHorn', label: 'Air horn' },
] as const;

export type Effect = (typeof EFFECTS)[number];
export type EffectId = Effect['id'];

const lettersOf = (id: string) => id.toLowerCase().replace(/[^a-z]/g, '');

/** A sign file may spell an effect `air-horn`, or name one that we don't have. */
export const effectOf = ({ effectId }: Sign): Effect | undefined =>
  EFFECTS.find(({ id }) => lettersOf(id) === lettersOf(effectId ?? ''));
