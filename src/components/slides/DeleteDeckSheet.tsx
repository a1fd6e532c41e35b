import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOwnSignIds } from '../../store/slices/decksSlice';
import { deleteItems } from '../../store/thunks/deleteItems';
import type { Deck } from '../../types/deck';
import { Card, ConfirmSheet, countOf, SwitchRow } from '../common';

interface Props {
  deck: Deck;
  onClose(): void;
}

export function DeleteDeckSheet({ deck, onClose }: Props) {
  const dispatch = useAppDispatch();
  const ownSignIds = useAppSelector(state => selectOwnSignIds(state, deck.id));
  const [withSigns, setWithSigns] = useState(false);
  const signs = withSigns ? ownSignIds : [];
  return (
    <ConfirmSheet
      title={`Delete “${deck.title}”?`}
      message={`This can't be undone. ${withSigns ? 'Any other signs in it' : 'Its signs'} stay in the gallery.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => dispatch(deleteItems({ decks: [deck.id], signs }))}
      onClose={onClose}
    >
      {ownSignIds.length > 0 && (
        <Card>
          <SwitchRow
            label={`Also delete ${countOf(ownSignIds.length, 'sign')}`}
            detail="Made for this deck and used in no other"
            value={withSigns}
            onChange={setWithSigns}
          />
        </Card>
      )}
    </ConfirmSheet>
  );
}
