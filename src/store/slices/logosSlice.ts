import { createSelector } from '@reduxjs/toolkit';
import { recordTable } from '../records';

export const {
  reducer: logosReducer,
  selectAll: selectLogos,
  selectById: selectLogo,
  selectEntities: selectLogosById,
} = recordTable('logos');

export const selectNewestLogos = createSelector(selectLogos, logos =>
  [...logos].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
);
