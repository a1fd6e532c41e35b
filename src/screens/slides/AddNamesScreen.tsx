import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionBar,
  Button,
  countOf,
  Form,
  Header,
  Message,
  Missing,
  Screen,
  useGoBack,
} from '../../components/common';
import { TitleFields } from '../../components/editor/TitleFields';
import { ColumnFields } from '../../components/slides/names/ColumnFields';
import { DesignButton } from '../../components/slides/names/DesignButton';
import { DiscardGuard } from '../../components/slides/names/DiscardGuard';
import { GuestRows } from '../../components/slides/names/GuestRows';
import { ListSource } from '../../components/slides/names/ListSource';
import { useGuestList } from '../../components/slides/names/useGuestList';
import { useNewSigns } from '../../components/slides/names/useNewSigns';
import { useTicks } from '../../components/slides/names/useTicks';
import { SAVE_FAILED } from '../../services/library/Library';
import { fullName } from '../../sign/titles';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDeck } from '../../store/slices/decksSlice';
import type { ListFile } from '../../store/thunks/pickGuestList';
import { addNames } from '../../store/thunks/slides';
import { useLayout } from '../../theme';
import type { ScreenProps } from '../../types/routes';

export function AddNamesScreen({ navigation, route }: ScreenProps<'AddNames'>) {
  const { deckId } = route.params;
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const { isSideBySide } = useLayout();
  const deck = useAppSelector(state => selectDeck(state, deckId));
  const [typed, setTyped] = useState('');
  const [file, setFile] = useState<ListFile>();
  const [saving, setSaving] = useState<'busy' | 'failed'>();
  const { list, columns, guests, ...reading } = useGuestList(
    file?.text ?? typed,
  );
  const { entries, tick } = useTicks(guests, deckId);
  const { title, setTitle, setDesign, fieldsFor, previewOf } =
    useNewSigns(deckId);
  const ticked = useMemo(
    () => entries.filter(entry => entry.isTicked),
    [entries],
  );

  if (!deck) return <Missing what="deck" />;

  const add = async () => {
    setSaving('busy');
    try {
      await dispatch(addNames(deck, ticked.map(fieldsFor)));
      navigation.popTo('DeckEditor', { deckId });
    } catch {
      setSaving('failed');
    }
  };
  const isFileEmpty = file && list && guests.length === 0;
  const form = (
    <>
      <ListSource
        typed={typed}
        file={file}
        problem={
          isFileEmpty ? 'This file has no names in it.' : reading.problem
        }
        onType={setTyped}
        onFile={setFile}
      />
      <DesignButton example={previewOf(ticked[0])} onPick={setDesign} />
      <TitleFields value={title} onChange={setTitle} />
      {list && columns && (
        <ColumnFields
          list={list}
          columns={columns}
          onColumns={reading.setColumns}
          onSeparator={reading.setSeparator}
        />
      )}
    </>
  );

  return (
    <Screen>
      <Header title="Add names" subtitle={deck.title} onBack={goBack} />
      <View style={styles.panes}>
        {isSideBySide && (
          <View style={styles.form}>
            <Form>{form}</Form>
          </View>
        )}
        <GuestRows
          entries={entries}
          readOut={guest => fullName(previewOf(guest))}
          onTick={tick}
        >
          {!isSideBySide && form}
        </GuestRows>
      </View>
      {saving === 'failed' && (
        <ActionBar>
          <View style={styles.fill}>
            <Message text={SAVE_FAILED} />
          </View>
        </ActionBar>
      )}
      <ActionBar>
        <Button
          label={`Add ${countOf(ticked.length, 'sign')}`}
          disabled={ticked.length === 0}
          busy={saving === 'busy'}
          style={styles.fill}
          onPress={add}
        />
      </ActionBar>
      <DiscardGuard hasNames={typed.trim() !== '' && saving !== 'busy'} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  form: { flex: 1, maxWidth: 520 },
  fill: { flex: 1 },
});
