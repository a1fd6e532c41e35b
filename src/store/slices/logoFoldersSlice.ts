import { createSelector } from '@reduxjs/toolkit';
import { recordTable } from '../records';
import { selectLogos } from './logosSlice';

export const { reducer: logoFoldersReducer, selectAll: selectLogoFolders } =
  recordTable('logoFolders');

/** A logo from a sign file may name a folder that has no record. */
export const selectFolderNames = createSelector(
  [selectLogoFolders, selectLogos],
  (folders, logos) => {
    const names = new Set([
      ...folders.map(folder => folder.name),
      ...logos.flatMap(logo => logo.folder || []),
    ]);
    return [...names].sort((a, b) => a.localeCompare(b));
  },
);
