import type { Print } from '../../services/print';
import { files } from './files';
import { share } from './share';

let lastFrame: HTMLIFrameElement | undefined;

export const print: Print = {
  async open(path) {
    // Without a viewer of its own, a browser prints through the app that opens the file.
    if (!navigator.pdfViewerEnabled) return share.send(path);
    // No event says that the dialog has closed, so a frame stays until the next.
    lastFrame?.remove();
    const frame = (lastFrame = document.createElement('iframe'));
    // Browsers load no viewer into a frame with `display: none`.
    frame.style.cssText = 'position: fixed; visibility: hidden';
    frame.src = await files.uri(path);
    await new Promise(resolve => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
