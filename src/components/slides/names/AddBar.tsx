import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Guest } from '../../../formats/guestList/guests';
import { SAVE_FAILED } from '../../../services/library/Library';
import { useAppDispatch } from '../../../store/hooks';
import { addNames } from '../../../store/thunks/slides';
import { SPACE } from '../../../theme';
import type { Deck } from '../../../types/deck';
import type { SignChanges } from '../../../types/sign';
import { ActionBar, Button, countOf, Message, Text } from '../../common';
import { DiscardGuard } from './DiscardGuard';
import type { GuestEntry } from './useTicks';

interface Props {
  deck: Deck;
  entries: GuestEntry[];
  hasInput: boolean;
  fieldsFor(guest: Guest): SignChanges;
}

/** Saves the ticked guests. It counts the others, which may be scrolled out of sight. */
export function AddBar({ deck, entries, hasInput, fieldsFor }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [saving, setSaving] = useState<'busy' | 'failed'>();
  const ticked = entries.filter(entry => entry.isTicked);
  const unticked = entries.length - ticked.length;

  async function add() {
    setSaving('busy');
    try {
      await dispatch(addNames(deck, ticked.map(fieldsFor)));
      navigation.dispatch(
        StackActions.popTo('DeckEditor', { deckId: deck.id }),
      );
    } catch {
      setSaving('failed');
    }
  }

  return (
    <>
      <ActionBar>
        <View style={styles.stack}>
          {saving === 'failed' && <Message text={SAVE_FAILED} />}
          {unticked > 0 && (
            <Text variant="caption" tone="warning" centred aria-live="polite">
              {`${countOf(unticked, 'unticked row')} will be left out`}
            </Text>
          )}
          <Button
            label={`Add ${countOf(ticked.length, 'sign')}`}
            disabled={ticked.length === 0}
            busy={saving === 'busy'}
            onPress={add}
          />
        </View>
      </ActionBar>
      <DiscardGuard hasNames={hasInput && saving !== 'busy'} />
    </>
  );
}

const styles = StyleSheet.create({ stack: { flex: 1, gap: SPACE.s } });
