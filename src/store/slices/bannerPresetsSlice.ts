import { createSelector } from '@reduxjs/toolkit';
import { DRAFT_BANNER, type BannerPreset } from '../../types/banner';
import { recordTable } from '../records';

const table = recordTable('bannerPresets');

export const bannerPresetsReducer = table.reducer;

/** The banner being edited, which is also the one that plays. */
export const selectBanner = createSelector(
  table.selectEntities,
  presets => presets[DRAFT_BANNER.id] ?? DRAFT_BANNER,
);

export const selectBannerPresets = createSelector(table.selectAll, presets =>
  presets
    .filter(preset => preset.id !== DRAFT_BANNER.id)
    .sort((a, b) => a.text.localeCompare(b.text)),
);

const settingsOf = (preset: BannerPreset) =>
  JSON.stringify({ ...DRAFT_BANNER, ...preset, id: '', beatAt: 0 });

export const selectIsBannerSaved = createSelector(
  [selectBanner, selectBannerPresets],
  (banner, presets) => presets.map(settingsOf).includes(settingsOf(banner)),
);
