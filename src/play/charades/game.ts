import type { CharadesWord, Game, Round, Team } from '../../types/charades';

/** Gives what a move needs to draw a word: the pool, and a number in [0, 1). */
type Draw = () => { pool: CharadesWord[]; chance: number };

/** A move that doesn't apply, such as a tap after time, returns the same game. */
export type Move = (game: Game, draw: Draw) => Game;

export const defaultTeamName = (index: number) => `Team ${index + 1}`;

export const teamInTurn = (game: Game): Team =>
  game.teams[game.currentTeam] ?? { name: '', score: 0 };

function withNextWord(
  game: Game,
  round: Omit<Round, 'word'>,
  draw: Draw,
): Game {
  const { pool, chance } = draw();
  const used = new Set(game.usedWordIds);
  let choices = pool.filter(word => !used.has(word.id));
  if (choices.length === 0) {
    used.clear();
    // A fresh start still avoids the word that was just up.
    choices = pool.filter(word => word.id !== game.usedWordIds.at(-1));
  }
  const word = choices[Math.floor(chance * choices.length)] ?? pool[0];
  // The pool empties when its only word list is deleted during the game.
  if (!word) return { ...game, state: 'finished', round: null };
  return {
    ...game,
    state: 'playing',
    usedWordIds: [...used, word.id],
    round: { ...round, word: word.text },
  };
}

export const startRound: Move = (game, draw) =>
  game.round
    ? game
    : withNextWord(game, { secondsLeft: game.roundSeconds, answers: [] }, draw);

export const startGame: Move = (setup, draw) => {
  const teams = setup.teams.map(({ name }, index) => ({
    name: name.trim() || defaultTeamName(index),
    score: 0,
  }));
  return startRound({ ...setup, teams }, draw);
};

export const answer =
  (isCorrect: boolean): Move =>
  (game, draw) => {
    const { state, round, currentTeam } = game;
    if (state !== 'playing' || !round) return game;
    const answers = [...round.answers, { word: round.word, isCorrect }];
    const teams = game.teams.map((team, index) =>
      isCorrect && index === currentTeam
        ? { ...team, score: team.score + 1 }
        : team,
    );
    return withNextWord({ ...game, teams }, { ...round, answers }, draw);
  };

export const countDownTo =
  (secondsLeft: number): Move =>
  game => {
    const { state, round } = game;
    if (state !== 'playing' || !round || secondsLeft >= round.secondsLeft) {
      return game;
    }
    return {
      ...game,
      state: secondsLeft > 0 ? 'playing' : 'roundEnd',
      round: { ...round, secondsLeft: Math.max(0, secondsLeft) },
    };
  };

export const pause: Move = game =>
  game.state === 'playing' ? { ...game, state: 'paused' } : game;

export const resume: Move = game =>
  game.state === 'paused' ? { ...game, state: 'playing' } : game;

export const passTurn: Move = game => {
  if (game.state !== 'roundEnd' || !game.round) return game;
  const currentTeam = (game.currentTeam + 1) % game.teams.length;
  return { ...game, currentTeam, round: null };
};

export const finish: Move = game => ({
  ...game,
  state: 'finished',
  round: null,
});

export function leadersOf({ teams }: Game): Team[] {
  const best = Math.max(...teams.map(team => team.score));
  return teams.filter(team => team.score === best);
}
