// Expo installs its own TextDecoder, which knows UTF-8 only, so it goes first.
import 'expo';
import '@kayahr/text-encoding/encodings/macintosh';
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

Object.defineProperty(globalThis, 'TextDecoder', {
  value: TextDecoder,
  configurable: true,
  writable: true,
});
