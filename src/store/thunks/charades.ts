import { countDownTo, startGame, type Move } from '../../play/charades/game';
import { poolOf } from '../../play/charades/words';
import type { Game } from '../../types/charades';
import { recordsEdited } from '../records';
import { GAME_ID, selectGame, selectGameSetup } from '../slices/gamesSlice';
import { selectWordLists } from '../slices/wordListsSlice';
import type { RootState, Thunk } from '../state';

const CLOCK_TICK_MS = 200;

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

/** Counts the round down until the returned function is called. */
export const runRoundClock = (): Thunk<() => void> => (dispatch, getState) => {
  const seconds = selectGame(getState())?.round?.secondsLeft ?? 0;
  const endsAt = Date.now() + 1000 * seconds;
  const timer = setInterval(() => {
    dispatch(makeMove(countDownTo(Math.ceil((endsAt - Date.now()) / 1000))));
  }, CLOCK_TICK_MS);
  return () => clearInterval(timer);
};
