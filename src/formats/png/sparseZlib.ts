const END = 256;
const LONGEST_RUN = 258;
const ADLER_MODULUS = 65521;
// Bytes in the order 0, -1, 1, -2, 2…: how many of them take how many bits.
const BYTE_LENGTHS = [
  [1, 2],
  [2, 3],
  [4, 5],
  [8, 6],
  [16, 8],
  [31, 11],
  [194, 12],
] as const;

const repeat = (count: number, value: number) =>
  Array<number>(count).fill(value);

/** Huffman codes are written from their highest bit, and all else from its lowest. */
function reversed(code: number, length: number) {
  let result = 0;
  for (let bit = 0; bit < length; bit++)
    result = (result << 1) | ((code >> bit) & 1);
  return result;
}

const BY_RANK = BYTE_LENGTHS.flatMap(([count, bits]) => repeat(count, bits));
// The 256 bytes, the end, then 29 kinds of run. They use up every code, as they must.
const LENGTHS = [
  ...BY_RANK.filter((_, rank) => rank % 2 === 0),
  ...BY_RANK.filter((_, rank) => rank % 2 === 1).reverse(),
  ...[8, 7, ...repeat(27, 8), 7],
];
const CODES = repeat(LENGTHS.length, 0);
for (let bits = 1, code = 0; bits <= 12; bits++, code <<= 1) {
  for (const [symbol, length] of LENGTHS.entries()) {
    if (length === bits) CODES[symbol] = reversed(code++, bits);
  }
}

/**
 * Writes a zlib stream (RFC 1950, 1951) of `size` bytes, given in order only
 * those that aren't zero. A logo's filtered rows are nearly all zeros, and a
 * general compressor, which visits each, takes seconds over them on a phone.
 */
export function sparseZlib(size: number) {
  const out = new Uint8Array(Math.ceil(1.5 * size) + 200);
  let outLength = 0;
  let pending = 0;
  let pendingBits = 0;
  let position = 0;
  let sum = 1;
  let sumOfSums = 0;

  function write(value: number, bits: number) {
    pending |= value << pendingBits;
    for (pendingBits += bits; pendingBits >= 8; pendingBits -= 8) {
      out[outLength++] = pending;
      pending >>= 8;
    }
  }
  const writeSymbol = (symbol: number) =>
    write(CODES[symbol] ?? 0, LENGTHS[symbol] ?? 0);

  /** Repeats the last byte. */
  function writeRun(length: number) {
    const over = length - 3;
    if (length === LONGEST_RUN) {
      writeSymbol(LENGTHS.length - 1);
    } else {
      const extraBits = Math.max(0, 29 - Math.clz32(over));
      writeSymbol(END + 1 + 4 * extraBits + (over >> extraBits));
      write(over % (1 << extraBits), extraBits);
    }
    write(0, 1);
  }

  function writeZeros(count: number) {
    sumOfSums = (sumOfSums + count * sum) % ADLER_MODULUS;
    for (let left = count; left > 0;) {
      const length =
        left === count || left < 5 ? 1 : Math.min(left, LONGEST_RUN);
      if (length === 1) writeSymbol(0);
      else writeRun(length);
      left -= length;
    }
  }

  write(0x0178, 16); // The zlib header.
  write(0b101, 3); // One last block, with a code of its own.
  write(LENGTHS.length - 257, 5);
  write(1, 5); // Two distances, of one bit each.
  write(15, 4); // Lengths follow as plain four-bit numbers.
  for (const bits of [0, 0, 0, ...repeat(16, 4)]) write(bits, 3);
  for (const length of [...LENGTHS, 1, 1]) write(reversed(length, 4), 4);

  return {
    put(at: number, byte: number) {
      if (at > position) writeZeros(at - position);
      position = at + 1;
      sum = (sum + byte) % ADLER_MODULUS;
      sumOfSums = (sumOfSums + sum) % ADLER_MODULUS;
      writeSymbol(byte);
    },
    finish(): Uint8Array {
      writeZeros(size - position);
      writeSymbol(END);
      write(0, (8 - pendingBits) % 8);
      for (const byte of [sumOfSums >> 8, sumOfSums, sum >> 8, sum])
        write(byte & 255, 8);
      return out.slice(0, outLength);
    },
  };
}
