import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { isDeck, type GalleryItem } from '../../store/gallery';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDecks, selectOwnSignIds } from '../../store/slices/decksSlice';
import { deleteItems } from '../../store/thunks/deleteItems';
import { Card, ConfirmSheet, countOf, SwitchRow } from '../common';

/** Returns the quoted title of a single item, or counts: "2 signs and 1 deck". */
function describeItems(items: GalleryItem[]): string {
  if (items.length === 1) return `“${items[0]?.title}”`;
  const deckCount = items.filter(isDeck).length;
  const signCount = items.length - deckCount;
  const counts = [
    signCount > 0 && countOf(signCount, 'sign'),
    deckCount > 0 && countOf(deckCount, 'deck'),
  ];
  return counts.filter(Boolean).join(' and ');
}

interface Props {
  items: GalleryItem[];
  onClose(): void;
}

export function DeleteItemsSheet({ items, onClose }: Props) {
  const dispatch = useAppDispatch();
  const [includesOwnSigns, setIncludesOwnSigns] = useState(false);
  const itemIds = new Set(items.map(item => item.id));
  const deckIds = items.filter(isDeck).map(deck => deck.id);
  const signIds = items.filter(item => !isDeck(item)).map(sign => sign.id);
  const ownSignIds = useAppSelector(
    state => selectOwnSignIds(state, deckIds).filter(id => !itemIds.has(id)),
    shallowEqual,
  );
  const affectedDecks = useAppSelector(selectDecks).filter(
    deck => !itemIds.has(deck.id) && deck.signIds.some(id => itemIds.has(id)),
  );
  const consequences = [
    "This can't be undone.",
    affectedDecks.length > 0 &&
      `${items.length === 1 ? 'It' : 'They'} will also leave ${countOf(affectedDecks.length, 'deck')}.`,
    deckIds.length > 0 &&
      `A deck's ${includesOwnSigns || signIds.length > 0 ? 'other signs' : 'signs'} stay in the gallery.`,
  ];

  function confirmDeletion() {
    const signs = includesOwnSigns ? [...signIds, ...ownSignIds] : signIds;
    void dispatch(deleteItems({ signs, decks: deckIds }));
  }

  return (
    <ConfirmSheet
      title={`Delete ${describeItems(items)}?`}
      message={consequences.filter(Boolean).join(' ')}
      confirmLabel="Delete"
      isDestructive
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {ownSignIds.length > 0 && (
        <Card>
          <SwitchRow
            label={`Also delete ${countOf(ownSignIds.length, 'sign')}`}
            detail={`Made for ${deckIds.length === 1 ? 'this deck' : 'these decks'} and used in no other`}
            value={includesOwnSigns}
            onChange={setIncludesOwnSigns}
          />
        </Card>
      )}
    </ConfirmSheet>
  );
}
