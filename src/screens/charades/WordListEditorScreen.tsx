import { useState } from 'react';
import { WordsField } from '../../components/charades/WordsField';
import {
  ActionBar,
  Button,
  ConfirmSheet,
  countOf,
  Field,
  Form,
  Header,
  IconButton,
  Screen,
} from '../../components/common';
import { listName } from '../../play/charades/words';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { recordsEdited } from '../../store/records';
import { selectWordList } from '../../store/slices/wordListsSlice';
import type { WordList } from '../../types/charades';
import type { ScreenProps } from '../../types/routes';

export function WordListEditorScreen({
  route,
  navigation,
}: ScreenProps<'WordListEditor'>) {
  const dispatch = useAppDispatch();
  const goBack = () => navigation.popTo('WordLists');
  const [isDeleting, setIsDeleting] = useState(false);
  const id = route.params.listId;
  const stored = useAppSelector(state => selectWordList(state, id));
  // A new list is stored by its first edit, so an untouched one leaves nothing.
  const list = stored ?? { id, name: '', words: [] };
  const size = countOf(list.words.length, 'word');

  const change = (changes: Partial<WordList>) =>
    dispatch(recordsEdited({ put: { wordLists: [{ ...list, ...changes }] } }));
  function remove() {
    dispatch(recordsEdited({ remove: { wordLists: [id] } }));
    goBack();
  }

  return (
    <Screen>
      <Header title="Word list" subtitle={size} onBack={goBack}>
        <IconButton
          label="Delete list"
          icon="trash-outline"
          disabled={!stored}
          onPress={() => setIsDeleting(true)}
        />
      </Header>
      <Form>
        <Field
          label="List name"
          autoFocus={!stored}
          value={list.name}
          onChangeText={name => change({ name })}
        />
        <WordsField words={list.words} onChange={words => change({ words })} />
      </Form>
      <ActionBar>
        <Button label="Done" grows onPress={goBack} />
      </ActionBar>
      {isDeleting && (
        <ConfirmSheet
          title={`Delete “${listName(list)}”?`}
          message={`Its ${size} will go with it.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={remove}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
