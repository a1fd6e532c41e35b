import { recordTable } from '../records';

export const {
  reducer: gamesReducer,
  selectAll: selectGames,
  selectById: selectGame,
  selectEntities: selectGamesById,
} = recordTable('games');
