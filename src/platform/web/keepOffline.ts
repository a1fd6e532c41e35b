/** Has the browser keep the whole app, and never evict it or the library. */
export function keepOffline() {
  // After the first screen, which the download of every font would slow.
  addEventListener('load', () => {
    // Some private windows offer neither, and the app works without them.
    void Promise.allSettled([
      navigator.serviceWorker?.register('/sw.js'),
      navigator.storage?.persist(),
    ]);
  });
}
