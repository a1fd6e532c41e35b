import { useNavigation } from '@react-navigation/native';
import type { GalleryFilter } from '../../store/gallery';
import { useAppDispatch } from '../../store/hooks';
import { createDeck } from '../../store/thunks/decks';
import { Button, EmptyState } from '../common';

interface Props {
  query: string;
  filter: GalleryFilter;
}

export function NothingListed({ query, filter }: Props) {
  const dispatch = useAppDispatch();
  const { navigate } = useNavigation();
  if (query.trim() !== '') {
    return (
      <EmptyState
        icon="search-outline"
        title="Nothing found"
        message="Try part of a name, a title or a tag."
      />
    );
  }
  if (filter === 'decks') {
    return (
      <EmptyState
        icon="layers-outline"
        title="No decks yet"
        message="A deck puts signs in order, to swipe through or print."
      >
        <Button
          label="New deck"
          icon="add"
          onPress={() =>
            navigate('DeckEditor', { deckId: dispatch(createDeck()) })
          }
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="id-card-outline"
      title="No signs yet"
      message="Type a name and hold it up, as large as this screen allows."
    >
      <Button
        label="Create sign"
        icon="add"
        onPress={() => navigate('TemplatePicker')}
      />
    </EmptyState>
  );
}
