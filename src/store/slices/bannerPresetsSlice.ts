import { recordTable } from '../records';

export const {
  reducer: bannerPresetsReducer,
  selectAll: selectBannerPresets,
  selectById: selectBannerPreset,
  selectEntities: selectBannerPresetsById,
} = recordTable('bannerPresets');
