import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSigns } from '../../store/slices/signsSlice';
import { addSlides } from '../../store/thunks/slides';
import type { Deck } from '../../types/deck';
import { ActionBar, Button, countOf, EmptyState, Sheet } from '../common';
import { SignChecklist } from './SignChecklist';

interface Props {
  deck: Deck;
  onClose(): void;
}

/** Adds existing signs in the order they are ticked, or starts a new one. */
export function AddSignsSheet({ deck, onClose }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [ticked, setTicked] = useState<string[]>([]);
  const signs = useAppSelector(selectSigns);
  const others = useMemo(() => {
    const inDeck = new Set(deck.signIds);
    return signs.filter(sign => !inDeck.has(sign.id));
  }, [signs, deck]);

  const addTicked = () => dispatch(addSlides(deck.id, ticked));
  function addNew() {
    addTicked();
    navigation.navigate('TemplatePicker', { deckId: deck.id });
  }

  return (
    <Sheet tall title="Add sign" onClose={onClose}>
      {close => (
        <>
          {others.length === 0 ? (
            <EmptyState
              icon="albums-outline"
              title="No other signs yet"
              message="Make a new one for this deck."
            />
          ) : (
            <SignChecklist
              signs={others}
              ticked={ticked}
              onChange={setTicked}
            />
          )}
          <ActionBar>
            <Button
              label="New sign"
              icon="add"
              variant="secondary"
              grows
              onPress={() => close(addNew)}
            />
            <Button
              label={`Add ${countOf(ticked.length, 'sign')}`}
              disabled={ticked.length === 0}
              grows
              onPress={() => close(addTicked)}
            />
          </ActionBar>
        </>
      )}
    </Sheet>
  );
}
