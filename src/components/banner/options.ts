import type { BannerPreset } from '../../types/banner';
import type { Option } from '../common';

export type Choice = 'direction' | 'mode' | 'background';

export const OPTIONS: { [Name in Choice]: Option<BannerPreset[Name]>[] } = {
  direction: [
    { value: 'left', label: 'Left', icon: 'arrow-back' },
    { value: 'right', label: 'Right', icon: 'arrow-forward' },
    { value: 'up', label: 'Up', icon: 'arrow-up' },
    { value: 'down', label: 'Down', icon: 'arrow-down' },
  ],
  mode: [
    { value: 'normal', label: 'Normal' },
    { value: 'tilt', label: 'Tilt' },
    { value: 'hologram', label: 'Hologram (beta)' },
    { value: 'beat', label: 'Beat' },
  ],
  background: [
    { value: 'none', label: 'None' },
    { value: 'flash', label: 'Flash' },
    { value: 'strobe', label: 'Strobe' },
    { value: 'edgeGlow', label: 'Edge glow' },
    { value: 'equalizer', label: 'Equalizer' },
  ],
};
