import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GameInProgress } from '../../components/charades/GameInProgress';
import { RoundsAndTeams } from '../../components/charades/RoundsAndTeams';
import { WordChoices } from '../../components/charades/WordChoices';
import {
  ActionBar,
  Button,
  Chip,
  ConfirmSheet,
  countOf,
  Form,
  Header,
  Message,
  Screen,
} from '../../components/common';
import { poolOf, whyPoolIsEmpty } from '../../play/charades/words';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectGame, selectGameSetup } from '../../store/slices/gamesSlice';
import { selectWordLists } from '../../store/slices/wordListsSlice';
import { changeGameSetup, startNewGame } from '../../store/thunks/charades';
import { SPACE } from '../../theme';
import type { Game } from '../../types/charades';

export function CharadesScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const setup = useAppSelector(selectGameSetup);
  const game = useAppSelector(selectGame);
  const lists = useAppSelector(selectWordLists);
  const [isReplacing, setIsReplacing] = useState(false);
  const words = useMemo(() => poolOf(setup, lists).length, [setup, lists]);
  const isInProgress = game && game.state !== 'finished';

  const change = (changes: Partial<Game>) => dispatch(changeGameSetup(changes));
  const openGame = () => navigation.navigate('CharadesGame');
  function start() {
    dispatch(startNewGame());
    openGame();
  }

  return (
    <Screen inTabs>
      <Header title="Charades" subtitle={`${countOf(words, 'word')} chosen`}>
        <Chip
          label="Word lists"
          icon="list-outline"
          onPress={() => navigation.navigate('WordLists')}
        />
      </Header>
      <Form>
        {isInProgress && <GameInProgress game={game} onContinue={openGame} />}
        <WordChoices setup={setup} lists={lists} onChange={change} />
        <RoundsAndTeams setup={setup} onChange={change} />
      </Form>
      <ActionBar>
        <View style={styles.start}>
          {words === 0 && (
            <Message tone="warning" text={whyPoolIsEmpty(setup, lists)} />
          )}
          <Button
            label="Start"
            icon="play"
            disabled={words === 0}
            onPress={isInProgress ? () => setIsReplacing(true) : start}
          />
        </View>
      </ActionBar>
      {isReplacing && (
        <ConfirmSheet
          title="Start a new game?"
          message="The game in progress and its scores will be replaced."
          confirmLabel="New game"
          onConfirm={start}
          onClose={() => setIsReplacing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ start: { flex: 1, gap: SPACE.s } });
