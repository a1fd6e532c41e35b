import { startGame, type Move } from '../../play/charades/game';
import { poolOf } from '../../play/charades/words';
import type { Game } from '../../types/charades';
import { recordsEdited } from '../records';
import { GAME_ID, selectGame, selectGameSetup } from '../slices/gamesSlice';
import { selectWordLists } from '../slices/wordListsSlice';
import type { RootState, Thunk } from '../state';

const putGame = (game: Game) => recordsEdited({ put: { games: [game] } });

const drawFor = (game: Game, state: RootState) => () => ({
  pool: poolOf(game, selectWordLists(state)),
  chance: Math.random(),
});

export const changeGameSetup =
  (changes: Partial<Game>): Thunk =>
  (dispatch, getState) => {
    dispatch(putGame({ ...selectGameSetup(getState()), ...changes }));
  };

export const startNewGame = (): Thunk => (dispatch, getState) => {
  const game = { ...selectGameSetup(getState()), id: GAME_ID };
  dispatch(putGame(startGame(game, drawFor(game, getState()))));
};

export const makeMove =
  (move: Move): Thunk =>
  (dispatch, getState) => {
    const game = selectGame(getState());
    if (!game) return;
    const next = move(game, drawFor(game, getState()));
    if (next !== game) dispatch(putGame(next));
  };
