import fc from 'fast-check';
import { problemWithWords, wordsIn } from '../../src/formats/wordList';
import {
  answer,
  countDownTo,
  leadersOf,
  passTurn,
  pause,
  startGame,
  startRound,
} from '../../src/play/charades/game';
import {
  poolOf,
  SUBJECTS,
  whyPoolIsEmpty,
} from '../../src/play/charades/words';
import { gameSchema, LEVELS } from '../../src/types/charades';

const setup = (fields = {}) =>
  gameSchema.parse({
    id: 'game',
    teams: ['Reds', ' ', ''].map(name => ({ name, score: 0 })),
    currentTeam: 0,
    roundSeconds: 60,
    levelFilter: LEVELS,
    subjectIds: SUBJECTS.map(subject => subject.id),
    usedWordIds: [],
    state: 'setup',
    ...fields,
  });

const ALL = poolOf(setup(), []);
const after = (game, ...moves) =>
  moves.reduce(
    (last, move) => move(last, () => ({ pool: ALL, chance: 0 })),
    game,
  );

test('there are 450 distinct words, with eight subjects at each of five levels', () => {
  expect(SUBJECTS.flatMap(subject => subject.levels.flat())).toHaveLength(450);
  expect(ALL).toHaveLength(450);
  expect(SUBJECTS).toHaveLength(8);
  expect(SUBJECTS.map(subject => subject.name)).toContain('Famous people');
  for (const { id } of SUBJECTS) {
    for (const level of LEVELS) {
      const pool = poolOf(
        setup({ subjectIds: [id], levelFilter: [level] }),
        [],
      );
      expect(pool.length).toBeGreaterThanOrEqual(11);
      pool.forEach(word => expect(word).toMatchObject({ subject: id, level }));
    }
  }
});

test('a word list has no level, and plays only when chosen', () => {
  const lists = [{ id: 'ours', name: 'Ours', words: ['Grandpa', 'cat'] }];
  const texts = fields => poolOf(setup(fields), lists).map(word => word.text);
  expect(texts({ subjectIds: ['ours'], levelFilter: [] })).toEqual(
    lists[0].words,
  );
  expect(texts({})).not.toContain('Grandpa');
  const withAnimals = texts({ subjectIds: ['ours', 'animals'] });
  expect(withAnimals.filter(text => /^cat$/i.test(text))).toHaveLength(1);
});

test.each([
  [{ subjectIds: [] }, 'Choose at least one subject.'],
  [{ subjectIds: ['deleted'] }, 'Choose at least one subject.'],
  [{ levelFilter: [] }, 'Choose at least one level.'],
  [{ subjectIds: ['empty'] }, 'The chosen lists have no words yet.'],
])('an empty pool says why: %j', (fields, reason) => {
  const lists = [{ id: 'empty', name: '', words: [] }];
  expect(poolOf(setup(fields), lists)).toEqual([]);
  expect(whyPoolIsEmpty(setup(fields), lists)).toBe(reason);
});

test('no word repeats until the pool is used up, across rounds too', () => {
  const turns = fc.array(fc.tuple(fc.nat(999), fc.nat(2)), { minLength: 40 });
  const ways = [
    [answer(true)],
    [answer(false)],
    [countDownTo(0), passTurn, startRound],
  ];
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 12 }), turns, (size, turns) => {
      const pool = ALL.slice(0, size);
      let game = startGame(setup(), () => ({ pool, chance: 0.5 }));
      const shown = [game.round.word];
      for (const [luck, way] of turns) {
        const draw = () => ({ pool, chance: luck / 1000 });
        for (const move of ways[way]) game = move(game, draw);
        expect(game.round.word).not.toBe(shown.at(-1));
        shown.push(game.round.word);
      }
      while (shown.length >= size) {
        expect(new Set(shown.splice(0, size)).size).toBe(size);
      }
    }),
  );
});

test('a pool of one keeps its word, and a pool of none ends the game', () => {
  const from = pool => () => ({ pool, chance: 0.9 });
  const game = startGame(setup(), from(ALL.slice(0, 1)));
  expect(answer(true)(game, from(ALL.slice(0, 1))).round.word).toBe('Cat');
  expect(answer(true)(game, from([])).state).toBe('finished');
});

test('scores run on as the turn goes round the teams', () => {
  const round = correct => [
    startRound,
    answer(false),
    ...Array(correct).fill(answer(true)),
    countDownTo(0),
    passTurn,
  ];
  const game = after(setup(), startGame, ...[1, 3, 0, 2].flatMap(round));
  expect(game.teams).toEqual([
    { name: 'Reds', score: 3 },
    { name: 'Team 2', score: 3 },
    { name: 'Team 3', score: 0 },
  ]);
  expect(game.currentTeam).toBe(1);
  expect(leadersOf(game)).toEqual(game.teams.slice(0, 2));
});

test('a late or doubled tap changes nothing', () => {
  const paused = after(setup(), startGame, pause);
  expect(after(paused, answer(true), countDownTo(5), startRound)).toBe(paused);
  const ended = after(setup(), startGame, countDownTo(-3));
  expect(after(ended, answer(true), pause, startRound)).toBe(ended);
  expect(after(ended, passTurn, passTurn).currentTeam).toBe(1);
});

test('pasted lines or cells give the same words as clean ones', () => {
  const words = ['Tea, no sugar', 'Nana', '山田'];
  expect(wordsIn(words.join('\n'))).toEqual(words);
  expect(wordsIn('\ufeff Tea, no sugar \r\n\r\nNana\t山田\rNana\n')).toEqual(
    words,
  );
  expect(wordsIn('* Tea, no sugar\n- Nana\n•\t山田')).toEqual(words);
  expect(wordsIn('1.\tTea, no sugar\n2. Nana\n3) 山田')).toEqual(words);
  expect(wordsIn('101 Dalmatians\n1984')).toEqual(['101 Dalmatians', '1984']);
});

test('a list is refused just past its limits', () => {
  expect(problemWithWords(Array(2000).fill('x'.repeat(500)))).toBeUndefined();
  expect(problemWithWords(Array(2001).fill('x'))).toMatch('2,000 words');
  expect(problemWithWords(['x'.repeat(501)])).toMatch('500 characters');
});
