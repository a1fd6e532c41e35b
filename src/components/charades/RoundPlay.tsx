import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { answer, pause, resume, teamInTurn } from '../../play/charades/game';
import { newSign } from '../../sign/newSign';
import { useAppDispatch } from '../../store/hooks';
import { makeMove } from '../../store/thunks/charades';
import { SPACE, usePalette } from '../../theme';
import type { Game, Round } from '../../types/charades';
import {
  ActionBar,
  Button,
  Card,
  countOf,
  EmptyState,
  Header,
  IconButton,
  Text,
  useGoBack,
} from '../common';
import { SignView } from '../sign';
import { FinishButton } from './FinishButton';
import { useRoundClock } from './useRoundClock';

const HURRY_SECONDS = 10;

export function RoundPlay({ game, round }: { game: Game; round: Round }) {
  const dispatch = useAppDispatch();
  const { name, score } = teamInTurn(game);
  const isPlaying = game.state === 'playing';
  useRoundClock(isPlaying);
  return (
    <>
      <Header
        title={name}
        subtitle={countOf(score, 'point')}
        onBack={useGoBack('Charades')}
      >
        <Countdown seconds={round.secondsLeft} />
        <IconButton
          label="Pause"
          icon="pause"
          variant="secondary"
          disabled={!isPlaying}
          onPress={() => dispatch(makeMove(pause))}
        />
      </Header>
      <Card style={styles.card}>
        {isPlaying ? (
          <Word text={round.word} />
        ) : (
          <EmptyState icon="pause" title="Paused">
            <Button label="Resume" onPress={() => dispatch(makeMove(resume))} />
            <FinishButton />
          </EmptyState>
        )}
      </Card>
      {isPlaying && (
        <ActionBar>
          <Button
            label="Skip"
            isIrreversible
            icon="play-skip-forward-outline"
            variant="secondary"
            style={styles.answer}
            onPress={() => dispatch(makeMove(answer(false)))}
          />
          <Button
            label="Correct"
            isIrreversible
            icon="checkmark"
            style={styles.answer}
            onPress={() => dispatch(makeMove(answer(true)))}
          />
        </ActionBar>
      )}
    </>
  );
}

function Countdown({ seconds }: { seconds: number }) {
  return (
    <Text
      role="timer"
      variant="title"
      tone={seconds <= HURRY_SECONDS ? 'danger' : 'text'}
      style={styles.countdown}
    >
      {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
    </Text>
  );
}

function Word({ text }: { text: string }) {
  const { card: background, text: textColour } = usePalette();
  const sign = useMemo(
    () => newSign('word', '', { nameText: text, background, textColour }),
    [text, background, textColour],
  );
  return (
    <View aria-live="polite" style={styles.word}>
      <SignView sign={sign} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: SPACE.page, marginVertical: SPACE.s },
  word: { flex: 1, margin: SPACE.s },
  answer: { flex: 1, minHeight: 64 },
  countdown: {
    fontSize: 32,
    lineHeight: 40,
    fontVariant: ['tabular-nums'],
    marginHorizontal: SPACE.s,
  },
});
