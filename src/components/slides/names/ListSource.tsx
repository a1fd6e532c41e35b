import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../../store/hooks';
import {
  pickGuestList,
  type ListFile,
} from '../../../store/thunks/pickGuestList';
import { SPACE } from '../../../theme';
import { messageFor } from '../../../types/refusal';
import { Button, Card, Field, IconButton, Message, Row } from '../../common';
import { UNREADABLE } from './useGuestList';

interface Props {
  typed: string;
  file?: ListFile;
  /** What is wrong with the list now shown. */
  problem?: string;
  onType(text: string): void;
  onFile(file?: ListFile): void;
}

/** The field to paste into, or the chosen file in its place. */
export function ListSource({ typed, file, problem, onType, onFile }: Props) {
  const dispatch = useAppDispatch();
  const [refusal, setRefusal] = useState<string>();
  const message = refusal ?? problem;

  async function chooseFile() {
    setRefusal(undefined);
    try {
      const picked = await dispatch(pickGuestList());
      if (picked) onFile(picked);
    } catch (error) {
      setRefusal(messageFor(error, UNREADABLE));
    }
  }

  return (
    <View style={styles.source}>
      {file ? (
        <Card>
          <Row icon="document-text-outline" label={file.name || 'Your file'}>
            <IconButton
              label="Remove file"
              icon="close"
              onPress={() => onFile()}
            />
          </Row>
        </Card>
      ) : (
        <Field
          label="Names"
          placeholder="One name on each line, or cells pasted from a spreadsheet"
          multiline
          unlimited
          style={styles.field}
          value={typed}
          onChangeText={text => {
            setRefusal(undefined);
            onType(text);
          }}
        />
      )}
      {!!message && <Message text={message} />}
      <Button
        label="Choose file"
        icon="folder-open-outline"
        variant="secondary"
        onPress={chooseFile}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  source: { gap: SPACE.s },
  // On a phone the field would grow as tall as the list.
  field: { minHeight: 116, maxHeight: 116 },
});
