import { stat } from '@dr.pogodin/react-native-fs';
import NetInfo from '@react-native-community/netinfo';
import BlobUtil, {
  type FetchBlobResponse,
  type ReactNativeBlobUtilResponseInfo as ResponseInfo,
  type StatefulPromise,
} from 'react-native-blob-util';
import type {
  Download,
  DownloadWatcher,
  ResponseHead,
} from '../../services/download';
import { readOnce, temporaryFile } from './temporaryFiles';

const SIZE_CHECK_MS = 100;

/** The library has these two, but its types leave them out. */
interface Task extends StatefulPromise<FetchBlobResponse> {
  taskId: string;
  stateChange(listener: (info: ResponseInfo) => void): void;
}

// Otherwise netinfo asks a Google server every minute on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

const headOf = ({ status, headers }: ResponseInfo): ResponseHead => ({
  status,
  header: wanted =>
    Object.entries<string>(headers ?? {}).find(
      ([name]) => name.toLowerCase() === wanted,
    )?.[1],
});

async function downloadTo(path: string, url: string, watcher: DownloadWatcher) {
  const { signal, onHead, onProgress } = watcher;
  if (signal.aborted) throw new Error('The download was cancelled.');
  const task = BlobUtil.config({ path }).fetch('GET', url) as Task;
  signal.addEventListener('abort', () => task.cancel());
  // The listener hears every task's events.
  task.stateChange(info => {
    if (info.taskId === task.taskId) onHead(headOf(info));
  });
  // The task's own progress stays at 0 when the length is unknown.
  const sizeCheck = setInterval(() => {
    stat(path).then(
      ({ size }) => onProgress(size),
      () => undefined,
    );
  }, SIZE_CHECK_MS);
  try {
    // A small download can end before its event, and iOS then has no headers.
    onHead(headOf((await task).info()));
  } finally {
    clearInterval(sizeCheck);
  }
}

export const download: Download = {
  isOffline: async () => (await NetInfo.refresh()).isConnected === false,
  get: async (url, watcher) =>
    readOnce(await temporaryFile(path => downloadTo(path, url, watcher))),
};
