const dark = {
  ground: '#0a0a0f',
  card: '#111118',
  raised: '#1e1e2a',
  border: '#1e1e2a',
  outline: '#3a3a4c',
  text: '#f0f0f5',
  muted: '#8b8b9e',
  primary: '#10b981',
  onPrimary: '#04130d',
  primaryTint: '#0f2a24',
  danger: '#f87171',
  onDanger: '#1f0505',
  dangerTint: '#2e171b',
  warning: '#fbbf24',
  warningTint: '#2b2213',
  scrim: 'rgba(0, 0, 0, 0.7)',
  thumb: '#ffffff',
  /** Mid-grey, so that white and black logos both show on it. */
  logoTile: '#8a8f99',
  stage: '#000000',
  onStage: '#ffffff',
  guide: '#ec4899',
};

export type Palette = typeof dark;
export type ColourRole = keyof Palette;

const light: Palette = {
  ...dark,
  ground: '#ffffff',
  card: '#ffffff',
  raised: '#f3f4f6',
  border: '#e5e7eb',
  outline: '#c4c9d1',
  text: '#111827',
  muted: '#5f6673',
  primary: '#047857',
  onPrimary: '#ffffff',
  primaryTint: '#e3f5ee',
  danger: '#b91c1c',
  onDanger: '#ffffff',
  dangerTint: '#fdecec',
  warning: '#92400e',
  warningTint: '#fef5dc',
};

export const PALETTES = { dark, light };
