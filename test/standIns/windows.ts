/** A browser whose tabs share a lock, a channel and their closing notes. */
export function browserStandIn() {
  const notes = new Map();
  const listeners = new Map();
  let lock = Promise.resolve();

  function openWindow() {
    let notesRead = [];
    const window = {
      /** While true, the window hears nothing from the others. */
      isFrozen: false,
      close: () => undefined,
      exclusively(job) {
        lock = lock.then(job, job);
        return lock;
      },
      announce(keys) {
        for (const [other, listener] of listeners) {
          if (other !== window && !other.isFrozen) listener(keys);
        }
      },
      onAnnounce: listener => listeners.set(window, listener),
      onClosing(listener) {
        window.close = () => {
          listeners.delete(window);
          listener();
        };
      },
      leaveNote: text => notes.set(window, text),
      readNotes() {
        notesRead = [...notes.keys()];
        return [...notes.values()];
      },
      clearNotes: () =>
        [window, ...notesRead].forEach(key => notes.delete(key)),
    };
    return window;
  }

  return { notes, openWindow };
}
