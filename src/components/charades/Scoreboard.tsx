import { StyleSheet, View } from 'react-native';
import { leadersOf, startRound, teamInTurn } from '../../play/charades/game';
import { useAppDispatch } from '../../store/hooks';
import { makeMove } from '../../store/thunks/charades';
import { SPACE } from '../../theme';
import type { Game } from '../../types/charades';
import {
  ActionBar,
  Button,
  Card,
  countOf,
  Form,
  Header,
  IconTile,
  Row,
  Text,
  useGoBack,
} from '../common';
import { FinishButton } from './FinishButton';

export function Scoreboard({ game }: { game: Game }) {
  const dispatch = useAppDispatch();
  const toSetup = useGoBack('Charades');
  const isOver = game.state === 'finished';
  const featured = isOver ? leadersOf(game) : [teamInTurn(game)];
  const names = featured.map(team => team.name).join(' and ');
  const result = featured.length > 1 ? `${names} tie` : `${names} won`;
  return (
    <>
      <Header title="Scoreboard" onBack={toSetup} />
      <Form>
        <View style={styles.news}>
          <IconTile name={isOver ? 'trophy' : 'people'} size={56} />
          <Text variant="title" role="status" aria-live="polite" centred>
            {isOver ? result : `${names}'s turn`}
          </Text>
        </View>
        <View role="list" aria-label="Scores" tabIndex={0} style={styles.teams}>
          {game.teams.map((team, index) => (
            <Card
              key={index}
              accessible
              role="listitem"
              aria-label={`${team.name}: ${countOf(team.score, 'point')}`}
              highlighted={featured.includes(team)}
            >
              <Row label={team.name}>
                <Text variant="title">{team.score}</Text>
              </Row>
            </Card>
          ))}
        </View>
      </Form>
      <ActionBar>
        {!isOver && <FinishButton />}
        <Button
          label={isOver ? 'New game' : 'Start round'}
          icon={isOver ? 'refresh' : 'play'}
          grows
          isIrreversible
          onPress={isOver ? toSetup : () => dispatch(makeMove(startRound))}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  news: { alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.s },
  teams: { gap: SPACE.s },
});
