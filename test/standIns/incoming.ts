/** `send` hands files over, as the system's open-in or a drop would. */
export function incomingStandIn() {
  const listeners = new Set();
  return {
    listen(onFiles) {
      listeners.add(onFiles);
      return () => listeners.delete(onFiles);
    },
    send: (...files) =>
      listeners.forEach(onFiles => onFiles(Promise.resolve(files))),
  };
}
