import { newId } from '../../services/ids';
import type { Windows } from '../../services/windows';

const NAME = 'hailcard-library';
const NOTE_PREFIX = 'hailcard-unsaved:';

const channel = new BroadcastChannel(NAME);
const ownNote = NOTE_PREFIX + newId();
let notesRead: string[] = [];

// Notes are in localStorage because a reload cuts IndexedDB writes short.
export const windows: Windows = {
  exclusively: async job => await navigator.locks.request(NAME, job),
  announce: keys => channel.postMessage(keys),
  onAnnounce: listener =>
    channel.addEventListener('message', (event: MessageEvent<string[]>) =>
      listener(event.data),
    ),
  onClosing: listener => addEventListener('pagehide', listener),
  confirmUnload() {
    const preventUnload = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', preventUnload);
    return () => removeEventListener('beforeunload', preventUnload);
  },
  leaveNote: text => localStorage.setItem(ownNote, text),
  readNotes() {
    notesRead = Object.keys(localStorage).filter(key =>
      key.startsWith(NOTE_PREFIX),
    );
    return notesRead.flatMap(key => localStorage.getItem(key) ?? []);
  },
  clearNotes() {
    [ownNote, ...notesRead].forEach(key => localStorage.removeItem(key));
    notesRead = [];
  },
};
