import { defaultTeamName } from '../../play/charades/game';
import { ROUND_SECONDS, TEAMS, type Game } from '../../types/charades';
import { Card, Field, Stepper } from '../common';

interface Props {
  setup: Game;
  onChange(changes: Partial<Game>): void;
}

export function RoundsAndTeams({ setup, onChange }: Props) {
  const names = setup.teams.map(team => team.name);
  const setNames = (next: string[]) =>
    onChange({ teams: next.map(name => ({ name, score: 0 })) });
  return (
    <>
      <Card>
        <Stepper
          label="Round length"
          unit=" s"
          value={setup.roundSeconds}
          onChange={roundSeconds => onChange({ roundSeconds })}
          {...ROUND_SECONDS}
        />
        <Stepper
          label="Teams"
          value={names.length}
          onChange={count => setNames([...names, ''].slice(0, count))}
          {...TEAMS}
        />
      </Card>
      {names.map((name, index) => (
        <Field
          key={index}
          label={`${defaultTeamName(index)} name`}
          placeholder={defaultTeamName(index)}
          value={name}
          onChangeText={typed =>
            setNames(names.map((other, at) => (at === index ? typed : other)))
          }
        />
      ))}
    </>
  );
}
