import {
  Button,
  EmptyState,
  Header,
  Missing,
  Screen,
  useGoBack,
} from '../../components/common';
import { ExportForm } from '../../components/export/ExportForm';
import { selectExportItem } from '../../store/exportItems';
import { useAppSelector } from '../../store/hooks';
import type { ScreenProps } from '../../types/routes';

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>) {
  const goBack = useGoBack();
  const item = useAppSelector(state =>
    selectExportItem(state, route.params.id),
  );
  if (!item)
    return <Missing what={route.params.kind === 'deck' ? 'deck' : 'sign'} />;
  return (
    <Screen>
      <Header title="Export" subtitle={item.title} onBack={goBack} />
      {item.signs.length > 0 ? (
        <ExportForm item={item} />
      ) : (
        <EmptyState
          icon="albums-outline"
          title="Nothing to export yet"
          message="Add signs to this deck first."
        >
          <Button
            label="Open deck"
            onPress={() => navigation.popTo('DeckEditor', { deckId: item.id })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
