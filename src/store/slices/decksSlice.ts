import { recordTable } from '../records';

export const {
  reducer: decksReducer,
  selectAll: selectDecks,
  selectById: selectDeck,
  selectEntities: selectDecksById,
} = recordTable('decks');
