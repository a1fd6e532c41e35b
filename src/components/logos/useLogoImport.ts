import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { OutsideFile } from '../../services/filePicker';
import { useAppDispatch } from '../../store/hooks';
import { IMPORT_FAILED, importLogo } from '../../store/thunks/logos';
import { problemShown } from '../../store/thunks/notices';
import type { Logo } from '../../types/logo';
import { useServices } from '../common';
import { useDroppedImages } from '../transfer/useDroppedImages';

/** `coming` gives null when the user backs out of a picker. */
export type ImportImage = (
  source: Logo['source'],
  coming: OutsideFile | Promise<OutsideFile | null>,
) => Promise<void>;

export interface ImportFailure {
  error: unknown;
  /** Says which it was, when several files were dropped. */
  fileName?: string;
}

/** Imports into `folder`, also what is dropped or pasted on the screen. */
export function useLogoImport(
  folder: string | null,
  onImported: (logo: Logo) => void,
) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { imageSources } = useServices();
  const [running, setRunning] = useState(0);
  const [failure, setFailure] = useState<ImportFailure>();
  const dismiss = () => setFailure(undefined);

  const importImage: ImportImage = useCallback(
    async (source, coming) => {
      let file;
      try {
        file = await coming;
        if (!file) return;
        setRunning(count => count + 1);
        onImported(await dispatch(importLogo(file, source, folder)));
      } catch (error) {
        if (navigation.isFocused()) setFailure({ error, fileName: file?.name });
        else dispatch(problemShown(error, IMPORT_FAILED));
      } finally {
        if (file) setRunning(count => count - 1);
      }
    },
    [dispatch, navigation, folder, onImported],
  );

  useDroppedImages(
    useCallback(file => importImage('files', file), [importImage]),
  );
  useFocusEffect(
    useCallback(
      () => imageSources.watchPastes?.(file => importImage('clipboard', file)),
      [imageSources, importImage],
    ),
  );

  return { importImage, isBusy: running > 0, failure, dismiss };
}
