import {
  ActionBar,
  Button,
  Card,
  countOf,
  EmptyState,
  Form,
  Header,
  Icon,
  Row,
  Screen,
  useGoBack,
} from '../../components/common';
import { listName } from '../../play/charades/words';
import { newId } from '../../services/ids';
import { useAppSelector } from '../../store/hooks';
import { selectWordLists } from '../../store/slices/wordListsSlice';
import type { ScreenProps } from '../../types/routes';

export function WordListsScreen({ navigation }: ScreenProps<'WordLists'>) {
  const lists = useAppSelector(selectWordLists);
  const open = (listId: string) =>
    navigation.navigate('WordListEditor', { listId });
  const create = () => open(newId());
  return (
    <Screen>
      <Header title="Word lists" onBack={useGoBack('Charades')} />
      {lists.length === 0 ? (
        <EmptyState
          icon="list-outline"
          title="No word lists yet"
          message="Add words of your own, and choose them as a subject at any level."
        >
          <Button label="New list" icon="add" onPress={create} />
        </EmptyState>
      ) : (
        <>
          <Form>
            <Card>
              {lists.map(list => (
                <Row
                  key={list.id}
                  icon="list-outline"
                  label={listName(list)}
                  detail={countOf(list.words.length, 'word')}
                  onPress={() => open(list.id)}
                >
                  <Icon name="chevron-forward" tone="muted" />
                </Row>
              ))}
            </Card>
          </Form>
          <ActionBar>
            <Button label="New list" icon="add" grows onPress={create} />
          </ActionBar>
        </>
      )}
    </Screen>
  );
}
