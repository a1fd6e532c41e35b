import { SUBJECTS } from '../../play/charades/words';
import type { Game } from '../../types/charades';
import { recordTable, type RecordTable } from '../records';

/** The set-up is a record of its own, so editing it leaves this game alone. */
export const GAME_ID = 'current';

const FIRST_SETUP: Game = {
  id: 'setup',
  state: 'setup',
  subjectIds: SUBJECTS.map(subject => subject.id),
  levelFilter: [1, 2],
  roundSeconds: 60,
  teams: [
    { name: '', score: 0 },
    { name: '', score: 0 },
  ],
  currentTeam: 0,
  usedWordIds: [],
  round: null,
};

const table = recordTable('games');

type State = { games: RecordTable<'games'> };

export const gamesReducer = table.reducer;

export const selectGame = (state: State) => table.selectById(state, GAME_ID);

export const selectGameSetup = (state: State) =>
  table.selectById(state, FIRST_SETUP.id) ?? FIRST_SETUP;
