import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { documentKind } from '../../formats/documentKind';
import { imageTypeOf } from '../../formats/image';
import { checkFileSize, UNREADABLE } from '../../formats/signFile/refusals';
import type { OutsideFile } from '../../services/filePicker';
import { newId } from '../../services/ids';
import { useAppDispatch } from '../../store/hooks';
import { fileArrived } from '../../store/slices/incomingSlice';
import { noticeShown } from '../../store/slices/noticeSlice';
import { importLogo } from '../../store/thunks/logos';
import { problemShown } from '../../store/thunks/notices';
import { Refusal } from '../../types/refusal';
import { useServices } from '../common';
import { focusedImageTaker } from './useDroppedImages';

const ONE_AT_A_TIME = 'Open one sign file or PDF at a time.';

/** Sends each file where its content belongs. */
export function useRouteFiles() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useCallback(
    async (arriving: Promise<OutsideFile[]>) => {
      const report = (error: unknown) =>
        void dispatch(problemShown(error, UNREADABLE));
      let hasOpenedScreen = false;

      async function open(file: OutsideFile) {
        checkFileSize(file.size);
        const bytes = await file.read();
        const kind = documentKind(bytes);
        const takeImage = focusedImageTaker();
        if (!kind && takeImage) return takeImage(file);
        if (!kind && imageTypeOf(bytes)) {
          const { name } = await dispatch(importLogo(file));
          return dispatch(noticeShown({ text: `Added “${name}” to Logos` }));
        }
        if (hasOpenedScreen) throw new Refusal(ONE_AT_A_TIME);
        hasOpenedScreen = true;
        const route = kind === 'pdf' ? 'PdfViewer' : 'Import';
        dispatch(fileArrived({ id: newId(), route, bytes }));
        navigation.navigate(route, undefined, { pop: true });
      }

      for (const file of (await arriving.catch(report)) ?? []) {
        await open(file)
          .finally(() => file.release())
          .catch(report);
      }
    },
    [dispatch, navigation],
  );
}

/** Lets the user pick a sign file, a PDF or a logo, and opens it. */
export function useOpenFile(): () => Promise<void> {
  const { filePicker } = useServices();
  const routeFiles = useRouteFiles();
  return () =>
    routeFiles(filePicker.pick('any').then(file => (file ? [file] : [])));
}
