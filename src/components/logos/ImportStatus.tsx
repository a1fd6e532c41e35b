import { Linking } from 'react-native';
import { PhotosDenied } from '../../services/imageSources';
import { IMPORT_FAILED } from '../../store/thunks/logos';
import { messageFor } from '../../types/refusal';
import { Button, IconButton, Message } from '../common';
import type { ImportFailure } from './useLogoImport';

interface Props {
  isBusy: boolean;
  failure?: ImportFailure;
  dismiss(): void;
}

export function ImportStatus({ isBusy, failure, dismiss }: Props) {
  if (isBusy) return <Message tone="primary" text="Importing…" />;
  if (!failure) return null;
  const { error, fileName } = failure;
  const message = messageFor(error, IMPORT_FAILED);
  return (
    <>
      <Message text={fileName ? `${fileName}: ${message}` : message}>
        <IconButton label="Dismiss" icon="close" onPress={dismiss} />
      </Message>
      {error instanceof PhotosDenied && (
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
