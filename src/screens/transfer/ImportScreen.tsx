import { Busy, Header, Screen, useGoBack } from '../../components/common';
import {
  ImportPreview,
  summaryOf,
} from '../../components/transfer/ImportPreview';
import { NoFile } from '../../components/transfer/NoFile';
import { useArrival } from '../../components/transfer/useArrival';
import { useOutcome } from '../../components/transfer/useOutcome';
import { NEWER_VERSION, UNREADABLE } from '../../formats/signFile/refusals';
import { useAppDispatch } from '../../store/hooks';
import { previewSignFile } from '../../store/thunks/importSignFile';
import { messageFor } from '../../types/refusal';

const ADVICE: Record<string, string> = {
  [UNREADABLE]:
    "It is damaged, or isn't a sign file. Ask for it to be sent again.",
  [NEWER_VERSION]: 'Update Hailcard, then open the file again.',
};

function SignFile({ bytes }: { bytes: Uint8Array }) {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const { value: contents, error } = useOutcome(() =>
    dispatch(previewSignFile(bytes)),
  );
  const summary = contents && summaryOf(contents);

  if (error) {
    const title = messageFor(error, "Import couldn't start. Try again.");
    const message = ADVICE[title] ?? 'Nothing was imported.';
    return (
      <NoFile isProblem heading="Import" title={title} message={message} />
    );
  }
  if (summary === '') {
    return (
      <NoFile heading="Import" title="This file holds no signs or logos" />
    );
  }
  return (
    <Screen>
      <Header title="Import" subtitle={summary} onBack={goBack} />
      {contents ? (
        <ImportPreview contents={contents} />
      ) : (
        <Busy label="Reading the file" />
      )}
    </Screen>
  );
}

export function ImportScreen() {
  const file = useArrival('Import');
  if (!file) return <NoFile heading="Import" title="No file is open" />;
  return <SignFile key={file.id} bytes={file.bytes} />;
}
