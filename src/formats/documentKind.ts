// A PDF's header may follow up to a kilobyte of other bytes.
const HEAD_LENGTH = 1024;

/** Goes by content, since messengers rename files and lose their types. */
export function documentKind(bytes: Uint8Array): 'zip' | 'pdf' | undefined {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_LENGTH));
  if (head.startsWith('PK')) return 'zip';
  return head.includes('%PDF-') ? 'pdf' : undefined;
}
