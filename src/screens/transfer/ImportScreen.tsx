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
import type { ScreenProps } from '../../types/routes';

const ADVICE: Record<string, string> = {
  [UNREADABLE]:
    "It is damaged, or isn't a sign file. Ask for it to be sent again.",
  [NEWER_VERSION]: 'Update Hailcard, then open the file again.',
};

interface Props extends Pick<ScreenProps<'Import'>, 'navigation'> {
  bytes: Uint8Array;
}

function SignFile({ bytes, navigation }: Props) {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const { value: contents, error } = useOutcome(() =>
    dispatch(previewSignFile(bytes)),
  );
  const summary = contents && summaryOf(contents);

  function showImported() {
    const hasSigns = contents?.signs.length || contents?.decks.length;
    if (!navigation.isFocused()) return;
    navigation.popTo('Tabs', { screen: hasSigns ? 'Gallery' : 'Logos' });
  }

  if (error) {
    const title = messageFor(error, UNREADABLE);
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
        <ImportPreview contents={contents} onImported={showImported} />
      ) : (
        <Busy label="Reading the file" />
      )}
    </Screen>
  );
}

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const file = useArrival('Import');
  if (!file) return <NoFile heading="Import" title="No file is open" />;
  return <SignFile key={file.id} bytes={file.bytes} navigation={navigation} />;
}
