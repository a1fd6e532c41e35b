export const outsideFileStandIn = (name, bytes) => ({
  name,
  size: bytes.length,
  read: async () => new Uint8Array(bytes),
  release: async () => undefined,
});

/** Picks whatever a test has put in `next`. */
export function filePickerStandIn() {
  const picker = { next: null, pick: async () => picker.next };
  return picker;
}
