import { isDeck, type GalleryItem } from '../../store/gallery';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDecks } from '../../store/slices/decksSlice';
import { deleteItems } from '../../store/thunks/deleteItems';
import { ConfirmSheet, countOf } from '../common';
import { DeleteDeckSheet } from '../slides/DeleteDeckSheet';

interface Props {
  items: GalleryItem[];
  onClose(): void;
}

export function DeleteItemsSheet({ items, onClose }: Props) {
  const dispatch = useAppDispatch();
  const allDecks = useAppSelector(selectDecks);
  const only = items.length === 1 ? items[0] : undefined;
  if (only && isDeck(only)) {
    return <DeleteDeckSheet deck={only} onClose={onClose} />;
  }

  const ids = new Set(items.map(item => item.id));
  const decks = items.filter(isDeck).map(deck => deck.id);
  const signs = items.filter(item => !isDeck(item)).map(sign => sign.id);
  const shortened = allDecks.filter(
    deck => !ids.has(deck.id) && deck.signIds.some(id => ids.has(id)),
  );
  const counts = [
    signs.length > 0 && countOf(signs.length, 'sign'),
    decks.length > 0 && countOf(decks.length, 'deck'),
  ];
  const consequences = [
    "This can't be undone.",
    shortened.length > 0 &&
      `${only ? 'It' : 'They'} will also leave ${countOf(shortened.length, 'deck')}.`,
    decks.length > 0 && "A deck's own signs stay in the gallery.",
  ];

  return (
    <ConfirmSheet
      title={`Delete ${only ? `“${only.title}”` : counts.filter(Boolean).join(' and ')}?`}
      message={consequences.filter(Boolean).join(' ')}
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => dispatch(deleteItems({ signs, decks }))}
      onClose={onClose}
    />
  );
}
