import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectExport } from '../../store/slices/exportsSlice';
import { problemShown } from '../../store/thunks/notices';
import { shareSignFile } from '../../store/thunks/shareSignFile';
import { exportIdOf } from '../../types/export';
import type { ItemRef } from '../../types/routes';
import { Card, countOf, Row } from '../common';
import { SendToTv } from '../display/SendToTv';
import { editedLabel } from '../gallery/editedLabel';

function SignFileRow({ item }: { item: ItemRef }) {
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);
  async function send() {
    setIsBusy(true);
    await dispatch(shareSignFile(item)).catch((error: unknown) =>
      dispatch(problemShown(error, "The sign file couldn't be made.")),
    );
    setIsBusy(false);
  }
  return (
    <Row
      label="Sign file"
      detail={isBusy ? 'Making the file…' : 'A .gbns file for another Hailcard'}
      icon="share-outline"
      disabled={isBusy}
      onPress={send}
    />
  );
}

function SavedPdfRow({ item }: { item: ItemRef }) {
  const navigation = useNavigation();
  const exportId = exportIdOf('pdf', item.id);
  const saved = useAppSelector(state => selectExport(state, exportId));
  if (!saved) return null;
  return (
    <Row
      label="Open saved PDF"
      detail={`${countOf(saved.signIds.length, 'page')} · ${editedLabel(saved.createdAt)}`}
      icon="expand-outline"
      onPress={() => navigation.navigate('PdfViewer', { exportId })}
    />
  );
}

/** The exports that take no choices. */
export function OtherWays({ item }: { item: ItemRef }) {
  return (
    <Card>
      <SavedPdfRow item={item} />
      <SignFileRow item={item} />
      <SendToTv item={item} />
    </Card>
  );
}
