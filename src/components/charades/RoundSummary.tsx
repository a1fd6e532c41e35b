import { useEffect, useState } from 'react';
import { passTurn, teamInTurn } from '../../play/charades/game';
import { useAppDispatch } from '../../store/hooks';
import { makeMove } from '../../store/thunks/charades';
import type { Game, Round } from '../../types/charades';
import {
  ActionBar,
  Button,
  Card,
  Form,
  Header,
  Row,
  Text,
  useGoBack,
} from '../common';

/** The button sits where Correct was, and a late tap must not land on it. */
const LATE_TAP_MS = 700;

export function RoundSummary({ game, round }: { game: Game; round: Round }) {
  const dispatch = useAppDispatch();
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), LATE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  const correct = round.answers.filter(({ isCorrect }) => isCorrect).length;
  const skipped = round.answers.length - correct;
  return (
    <>
      <Header
        title="Round summary"
        subtitle={teamInTurn(game).name}
        onBack={useGoBack('Charades')}
      />
      <Form>
        <Card highlighted role="status" aria-live="polite" tabIndex={0}>
          <Row
            icon="timer-outline"
            label="Time's up"
            detail={`${correct} correct, ${skipped} skipped`}
          />
        </Card>
        <Card>
          {round.answers.map(({ word, isCorrect }, index) => (
            <Row key={index} label={word}>
              <Text variant="label" tone={isCorrect ? 'primary' : 'muted'}>
                {isCorrect ? 'Correct' : 'Skipped'}
              </Text>
            </Row>
          ))}
          <Row label={round.word}>
            <Text variant="label" tone="muted">
              Out of time
            </Text>
          </Row>
        </Card>
      </Form>
      <ActionBar>
        <Button
          label="Scoreboard"
          icon="podium-outline"
          disabled={!isSettled}
          grows
          onPress={() => dispatch(makeMove(passTurn))}
        />
      </ActionBar>
    </>
  );
}
