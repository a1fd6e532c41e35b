/**
 * Answers with `response`: `{ status, contentType, length, bytes }`. Without
 * bytes it hangs until it is stopped.
 */
export function downloadStandIn() {
  const download = {
    offline: false,
    response: {},
    isOffline: async () => download.offline,
    get: (url, { signal, onHead }) =>
      new Promise((resolve, reject) => {
        const { status = 200, contentType, length, bytes } = download.response;
        const headers = {
          'content-type': contentType,
          'content-length': length,
        };
        signal.addEventListener('abort', () => reject(new Error('Stopped')));
        onHead({ status, header: name => headers[name] });
        if (bytes) resolve(bytes);
      }),
  };
  return download;
}
