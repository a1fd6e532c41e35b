import { Linking } from 'react-native';
import { PhotosDenied } from '../../services/imageSources';
import { IMPORT_FAILED } from '../../store/thunks/logos';
import { messageFor } from '../../types/refusal';
import { Button, IconButton, Message } from '../common';

interface Props {
  isBusy: boolean;
  failure: unknown;
  dismiss(): void;
}

export function ImportStatus({ isBusy, failure, dismiss }: Props) {
  if (isBusy) return <Message tone="primary" text="Importing…" />;
  if (!failure) return null;
  return (
    <>
      <Message text={messageFor(failure, IMPORT_FAILED)}>
        <IconButton label="Dismiss" icon="close" onPress={dismiss} />
      </Message>
      {failure instanceof PhotosDenied && (
        <Button
          label="Open settings"
          icon="settings-outline"
          variant="secondary"
          onPress={() => Linking.openSettings()}
        />
      )}
    </>
  );
}
