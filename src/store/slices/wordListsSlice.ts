import { recordTable } from '../records';

export const {
  reducer: wordListsReducer,
  selectAll: selectWordLists,
  selectById: selectWordList,
  selectEntities: selectWordListsById,
} = recordTable('wordLists');
