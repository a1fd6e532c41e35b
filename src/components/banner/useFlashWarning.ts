import { flashes } from '../../play/banner/lights';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/slices/settingsSlice';
import { changeSettings } from '../../store/thunks/settings';
import type { BannerPreset } from '../../types/banner';

export const FLASH_WARNING = {
  title: 'Photosensitivity warning',
  message:
    'Flashing light can cause seizures in people with photosensitive epilepsy. Think of everyone who can see the screen, and stop if anyone feels unwell.',
};

export function useFlashWarning() {
  const dispatch = useAppDispatch();
  const { strobeAcknowledged } = useAppSelector(selectSettings);
  return {
    isDueFor: (banner: BannerPreset) => !strobeAcknowledged && flashes(banner),
    acknowledge: () => dispatch(changeSettings({ strobeAcknowledged: true })),
  };
}
