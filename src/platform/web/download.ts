import type { Download } from '../../services/download';
import { Refusal } from '../../types/refusal';

const SITE_REFUSES =
  "That site doesn't let a browser app fetch its images. Save or copy the image, then use Files or Clipboard.";

const ANONYMOUS: RequestInit = {
  credentials: 'omit',
  referrerPolicy: 'no-referrer',
  cache: 'no-store',
};

/** A refusal and a dead site fail alike, but only the first answers blind. */
const isThere = (url: string, signal: AbortSignal) =>
  fetch(url, { ...ANONYMOUS, signal, method: 'HEAD', mode: 'no-cors' }).then(
    () => true,
    () => false,
  );

const isMixedContent = (url: string) =>
  location.protocol === 'https:' && url.startsWith('http:');

async function request(url: string, signal: AbortSignal) {
  try {
    return await fetch(url, { ...ANONYMOUS, signal });
  } catch (error) {
    const isRefused = isMixedContent(url) || (await isThere(url, signal));
    throw isRefused ? new Refusal(SITE_REFUSES) : error;
  }
}

export const download: Download = {
  isOffline: async () => !navigator.onLine,
  async get(url, { signal, onHead, onProgress }) {
    const { status, headers, body } = await request(url, signal);
    onHead({ status, header: name => headers.get(name) });
    let count = 0;
    const counter = new TransformStream<Uint8Array>({
      transform(chunk, stream) {
        onProgress((count += chunk.length));
        stream.enqueue(chunk);
      },
    });
    const counted = new Response(body?.pipeThrough(counter, { signal }));
    return new Uint8Array(await counted.arrayBuffer());
  },
};
