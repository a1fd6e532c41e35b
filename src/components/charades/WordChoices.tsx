import { listName, SUBJECTS } from '../../play/charades/words';
import { LEVELS, type Game, type WordList } from '../../types/charades';
import { Chip, ChipRow, Section } from '../common';

interface Props {
  setup: Game;
  lists: WordList[];
  onChange(changes: Partial<Game>): void;
}

const toggled = <Value,>(values: Value[], value: Value) =>
  values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];

export function WordChoices({ setup, lists, onChange }: Props) {
  const { subjectIds, levelFilter } = setup;
  const subjectChip = (id: string) => ({
    selected: subjectIds.includes(id),
    onPress: () => onChange({ subjectIds: toggled(subjectIds, id) }),
  });
  return (
    <>
      <Section title="Subjects">
        <ChipRow label="Subjects">
          {SUBJECTS.map(({ id, name }) => (
            <Chip key={id} label={name} {...subjectChip(id)} />
          ))}
          {lists.map(list => (
            <Chip
              key={list.id}
              label={listName(list)}
              icon="list-outline"
              {...subjectChip(list.id)}
            />
          ))}
        </ChipRow>
      </Section>
      <Section title="Levels, from easy to hard">
        <ChipRow label="Levels">
          {LEVELS.map(level => (
            <Chip
              key={level}
              label={String(level)}
              aria-label={`Level ${level}`}
              selected={levelFilter.includes(level)}
              onPress={() =>
                onChange({ levelFilter: toggled(levelFilter, level) })
              }
            />
          ))}
        </ChipRow>
      </Section>
    </>
  );
}
