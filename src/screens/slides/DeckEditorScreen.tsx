import { useEffect, useState } from 'react';
import {
  ActionBar,
  Button,
  countOf,
  EmptyState,
  Header,
  IconButton,
  Missing,
  PromptSheet,
  Screen,
  useGoBack,
  useSelectorWhileFocused,
} from '../../components/common';
import { AddSignsSheet } from '../../components/slides/AddSignsSheet';
import { SlideList } from '../../components/slides/SlideList';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDeck, selectDeckSigns } from '../../store/slices/decksSlice';
import { dropDeckIfBlank, renameDeck } from '../../store/thunks/decks';
import { saveNow } from '../../store/thunks/storage';
import { useLayout } from '../../theme';
import type { ScreenProps } from '../../types/routes';

export function DeckEditorScreen({
  navigation,
  route,
}: ScreenProps<'DeckEditor'>) {
  const { deckId } = route.params;
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const { isShort } = useLayout();
  const deck = useAppSelector(state => selectDeck(state, deckId));
  const signs = useSelectorWhileFocused(state =>
    selectDeckSigns(state, deckId),
  );
  const [sheet, setSheet] = useState<'rename' | 'addSigns'>();
  const closeSheet = () => setSheet(undefined);

  useEffect(
    () => () => {
      dispatch(dropDeckIfBlank(deckId));
      void dispatch(saveNow());
    },
    [dispatch, deckId],
  );

  if (!deck) return <Missing what="deck" />;
  const isEmpty = deck.signIds.length === 0;
  // In EmptyState's column, Yoga would stretch a growing button vertically.
  const areButtonsInRow = isShort || !isEmpty;
  const addButtons = (
    <>
      <Button
        label="Add sign"
        icon="add"
        variant="tinted"
        grows={areButtonsInRow}
        onPress={() => setSheet('addSigns')}
      />
      <Button
        label="Add names"
        icon="people-outline"
        variant="tinted"
        grows={areButtonsInRow}
        onPress={() => navigation.navigate('AddNames', { deckId })}
      />
    </>
  );

  return (
    <Screen>
      <Header
        title={deck.title}
        subtitle={countOf(deck.signIds.length, 'sign')}
        onBack={goBack}
      >
        <IconButton
          label="Rename"
          icon="pencil-outline"
          onPress={() => setSheet('rename')}
        />
      </Header>
      {!isEmpty && !isShort && <ActionBar>{addButtons}</ActionBar>}
      {isEmpty ? (
        <EmptyState
          icon="albums-outline"
          title="Add signs to play."
          message="Pick signs you have, or paste a guest list and get one for each name."
        >
          {!isShort && addButtons}
        </EmptyState>
      ) : (
        <SlideList deck={deck} signs={signs} />
      )}
      <ActionBar>
        {isShort && addButtons}
        <Button
          label="Export"
          icon="share-outline"
          variant="secondary"
          disabled={isEmpty}
          grows
          onPress={() =>
            navigation.navigate('Export', { kind: 'deck', id: deckId })
          }
        />
        <Button
          label="Play"
          icon="play"
          disabled={isEmpty}
          grows
          onPress={() => navigation.navigate('Play', { deckId })}
        />
      </ActionBar>
      {sheet === 'addSigns' && (
        <AddSignsSheet deck={deck} onClose={closeSheet} />
      )}
      {sheet === 'rename' && (
        <PromptSheet
          title="Rename"
          label="Title"
          initialValue={deck.title}
          onSubmit={title => dispatch(renameDeck(deckId, title))}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
