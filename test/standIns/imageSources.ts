/** Gives whatever a test has put in `photo` and `clipboard`. */
export function imageSourcesStandIn() {
  const sources = {
    photo: null,
    clipboard: null,
    pickPhoto: async () => sources.photo,
    readClipboard: async () => sources.clipboard,
    watchClipboard(listener) {
      listener(sources.clipboard !== null);
      return () => undefined;
    },
  };
  return sources;
}
