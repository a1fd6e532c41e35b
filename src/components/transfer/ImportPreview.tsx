import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SignFileContents } from '../../formats/signFile/contents';
import { SAVE_FAILED } from '../../services/library/Library';
import { useAppDispatch } from '../../store/hooks';
import { noticeShown } from '../../store/slices/noticeSlice';
import { importPreviewed } from '../../store/thunks/importSignFile';
import { SPACE } from '../../theme';
import { messageFor } from '../../types/refusal';
import { ActionBar, Button, countOf, Message, useGoBack } from '../common';
import { ImportGrid } from './ImportGrid';

/** "1 deck, 3 signs, 1 logo", or nothing for an empty file. */
export const summaryOf = ({ decks, signs, logos }: SignFileContents): string =>
  Object.entries({ deck: decks, sign: signs, logo: logos })
    .filter(([, items]) => items.length > 0)
    .map(([noun, items]) => countOf(items.length, noun))
    .join(', ');

export function ImportPreview({ contents }: { contents: SignFileContents }) {
  const hasOnlyLogos = contents.signs.length + contents.decks.length === 0;
  const showImported = useGoBack(hasOnlyLogos ? 'Logos' : 'Gallery');
  const dispatch = useAppDispatch();
  const [isSaving, setIsSaving] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function save() {
    setIsSaving(true);
    setProblem(undefined);
    try {
      await dispatch(importPreviewed(contents));
      dispatch(noticeShown({ text: `Imported ${summaryOf(contents)}` }));
      showImported();
    } catch (error) {
      setProblem(messageFor(error, SAVE_FAILED));
      setIsSaving(false);
    }
  }

  return (
    <>
      <ImportGrid contents={contents} />
      <ActionBar>
        <View style={styles.actions}>
          {!!problem && <Message text={problem} />}
          <Button
            label="Import"
            icon="download-outline"
            busy={isSaving}
            onPress={save}
          />
        </View>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ actions: { flex: 1, gap: SPACE.s } });
