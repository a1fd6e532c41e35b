import { createSelector } from '@reduxjs/toolkit';
import { recordTable } from '../records';

const table = recordTable('wordLists');

export const { reducer: wordListsReducer, selectById: selectWordList } = table;

export const selectWordLists = createSelector(table.selectAll, lists =>
  [...lists].sort((a, b) => a.name.localeCompare(b.name)),
);
