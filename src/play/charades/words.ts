import SUBJECTS from '../../assets/charadesWords.json';
import type { CharadesWord, Game, WordList } from '../../types/charades';

export { SUBJECTS };

// The text is the id, so a word that is in two lists still comes up only once.
const identified = (text: string) => ({ id: text.toLowerCase(), text });

const distinct = (words: CharadesWord[]) => [
  ...new Map(words.map(word => [word.id, word])).values(),
];

const builtInWords = () =>
  SUBJECTS.flatMap(({ id, levels }) =>
    levels.flatMap((texts, index) =>
      texts.map(text => ({
        ...identified(text),
        subject: id,
        level: index + 1,
        builtIn: true,
        listId: null,
      })),
    ),
  );

const wordsOfList = ({ id, words }: WordList) =>
  words.map(text => ({
    ...identified(text),
    subject: id,
    level: null,
    builtIn: false,
    listId: id,
  }));

/** Every word that the game's subjects and levels allow. */
export const poolOf = (game: Game, lists: WordList[]): CharadesWord[] =>
  distinct(
    [...builtInWords(), ...lists.flatMap(wordsOfList)].filter(
      ({ subject, level }) =>
        game.subjectIds.includes(subject) &&
        (level === null || game.levelFilter.includes(level)),
    ),
  );

export function whyPoolIsEmpty(game: Game, lists: WordList[]): string {
  const isChosen = ({ id }: { id: string }) => game.subjectIds.includes(id);
  if (SUBJECTS.some(isChosen)) return 'Choose at least one level.';
  return lists.some(isChosen)
    ? 'The chosen lists have no words yet.'
    : 'Choose at least one subject.';
}

export const listName = (list: WordList) => list.name.trim() || 'Untitled list';
