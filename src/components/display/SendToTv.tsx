import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { sendToTv } from '../../store/thunks/tv';
import { messageFor } from '../../types/refusal';
import type { ItemRef } from '../../types/routes';
import { Button, Message, Row, Sheet, Text } from '../common';

const NO_TV = 'Connect a TV via screen mirroring or cable.';

interface Props {
  item: ItemRef;
  disabled?: boolean;
}

export function SendToTv({ item, disabled }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [problem, setProblem] = useState<string>();

  async function send() {
    try {
      if (await dispatch(sendToTv(item))) navigation.navigate('TvRemote');
      else setProblem(NO_TV);
    } catch (error) {
      setProblem(messageFor(error, NO_TV));
    }
  }

  function showHere() {
    if (item.kind === 'deck') navigation.navigate('Play', { deckId: item.id });
    else navigation.navigate('Display', { signId: item.id });
  }

  return (
    <>
      <Row
        label="Send to TV"
        detail="Fill a second screen, with a remote here"
        icon="tv-outline"
        disabled={disabled}
        onPress={send}
      />
      {problem && (
        <Sheet title="Send to TV" onClose={() => setProblem(undefined)}>
          {close => (
            <>
              <Message tone="warning" text={problem} />
              <Text tone="muted">
                Already mirroring? Display fills this screen, and the TV with
                it.
              </Text>
              <Button
                label="Try again"
                variant="secondary"
                onPress={() => close(send)}
              />
              <Button
                label="Display"
                icon="expand-outline"
                onPress={() => close(showHere)}
              />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
