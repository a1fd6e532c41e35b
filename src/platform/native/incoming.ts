import { Linking, Platform } from 'react-native';
import type { Incoming } from '../../services/incoming';
import { copyIn } from './filePicker';
import { removeIfThere } from './files';
import { pathOf } from './temporaryFiles';

const INBOX_COPY = /[/-]Inbox\/[^/]+$/;

/** iOS hands over a copy in the app's Inbox, and never clears it away. */
async function takeFromInbox(url: string) {
  const path = pathOf(url);
  try {
    return await copyIn(path, path.slice(path.lastIndexOf('/') + 1));
  } finally {
    if (INBOX_COPY.test(path)) await removeIfThere(path);
  }
}

export function createIncoming(): Incoming {
  // getInitialURL returns the same URL for the lifetime of the root view.
  let hasReadInitialUrl = false;
  return {
    listen(onFiles) {
      function open(url: string | null) {
        const isIos = Platform.OS === 'ios';
        if (!url?.startsWith(isIos ? 'file://' : 'content://')) return;
        onFiles(Promise.all([isIos ? takeFromInbox(url) : copyIn(url, '')]));
      }
      if (!hasReadInitialUrl) void Linking.getInitialURL().then(open);
      hasReadInitialUrl = true;
      const watch = Linking.addEventListener('url', ({ url }) => open(url));
      return () => watch.remove();
    },
  };
}
