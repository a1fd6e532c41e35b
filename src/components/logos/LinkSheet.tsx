import { useEffect, useState } from 'react';
import type { OutsideFile } from '../../services/filePicker';
import {
  fetchLinkedImage,
  UNREACHABLE,
} from '../../services/logoImport/fetchLinkedImage';
import { messageFor } from '../../types/refusal';
import { Button, Field, Sheet, useServices } from '../common';
import type { ImportImage } from './useLogoImport';

function LinkForm({ onFetched }: { onFetched(file: OutsideFile): void }) {
  const { download } = useServices();
  const [link, setLink] = useState('');
  const [problem, setProblem] = useState<string>();
  const [request, setRequest] = useState<AbortController>();
  const isBlank = link.trim() === '';

  // Closing the sheet stops the download.
  useEffect(() => () => request?.abort(), [request]);

  async function submit() {
    if (isBlank || request) return;
    const started = new AbortController();
    setRequest(started);
    setProblem(undefined);
    try {
      onFetched(await fetchLinkedImage(download, link, started));
    } catch (error) {
      setProblem(messageFor(error, UNREACHABLE));
      setRequest(undefined);
    }
  }

  return (
    <>
      <Field
        label="Link"
        placeholder="https://example.com/logo.png"
        autoFocus
        unlimited
        inputMode="url"
        enterKeyHint="go"
        value={link}
        error={problem}
        onChangeText={setLink}
        onSubmitEditing={submit}
      />
      <Button
        label="Import"
        busy={!!request}
        disabled={isBlank}
        onPress={submit}
      />
    </>
  );
}

interface Props {
  importImage: ImportImage;
  onClose(): void;
}

export function LinkSheet({ importImage, onClose }: Props) {
  return (
    <Sheet title="Import from a link" onClose={onClose}>
      {close => (
        <LinkForm onFetched={file => close(() => importImage('link', file))} />
      )}
    </Sheet>
  );
}
