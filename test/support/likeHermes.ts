// Takes away what Node has and a phone doesn't, for the test that imports this.
const typedArrays = Object.getPrototypeOf(Uint8Array.prototype);

const MISSING = [
  [globalThis, 'WebAssembly SharedArrayBuffer Atomics FinalizationRegistry'],
  [globalThis, 'Buffer crypto BroadcastChannel MessageChannel'],
  [globalThis, 'CompressionStream DecompressionStream'],
  [
    Intl,
    'Segmenter PluralRules ListFormat RelativeTimeFormat DisplayNames Locale',
  ],
  [Array.prototype, 'toSorted'],
  [typedArrays, 'toSorted toReversed with'],
  [String.prototype, 'isWellFormed toWellFormed'],
];

for (const [owner, names] of MISSING) {
  for (const name of names.split(' ')) delete owner[name];
}
