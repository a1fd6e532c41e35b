import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Form,
  Header,
  Missing,
  Screen,
  useGoBack,
} from '../../components/common';
import { TitleFields } from '../../components/editor/TitleFields';
import { AddBar } from '../../components/slides/names/AddBar';
import { ColumnFields } from '../../components/slides/names/ColumnFields';
import { DesignButton } from '../../components/slides/names/DesignButton';
import { GuestRows } from '../../components/slides/names/GuestRows';
import { ListSource } from '../../components/slides/names/ListSource';
import { useGuestList } from '../../components/slides/names/useGuestList';
import { useNewSigns } from '../../components/slides/names/useNewSigns';
import { useTicks } from '../../components/slides/names/useTicks';
import { fullName } from '../../sign/titles';
import { useAppSelector } from '../../store/hooks';
import { selectDeck } from '../../store/slices/decksSlice';
import type { ListFile } from '../../store/thunks/pickGuestList';
import { useLayout } from '../../theme';
import type { ScreenProps } from '../../types/routes';

export function AddNamesScreen({ route }: ScreenProps<'AddNames'>) {
  const { deckId } = route.params;
  const goBack = useGoBack();
  const { isSideBySide } = useLayout();
  const deck = useAppSelector(state => selectDeck(state, deckId));
  const [typed, setTyped] = useState('');
  const [file, setFile] = useState<ListFile>();
  const { list, columns, guests, ...reading } = useGuestList(
    file?.text ?? typed,
  );
  const { entries, tick } = useTicks(guests, deckId);
  const { title, setTitle, setDesign, fieldsFor, previewOf } =
    useNewSigns(deckId);

  if (!deck) return <Missing what="deck" />;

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
        onFile={chosen => {
          setFile(chosen);
          reading.setSeparator(undefined);
        }}
      />
      <DesignButton
        example={previewOf(entries.find(entry => entry.isTicked))}
        onPick={setDesign}
      />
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
      <AddBar
        deck={deck}
        entries={entries}
        fieldsFor={fieldsFor}
        hasInput={file !== undefined || typed.trim() !== ''}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  form: { flex: 1, maxWidth: 520 },
});
