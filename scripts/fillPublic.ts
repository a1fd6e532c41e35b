// Copies in what the web app serves as plain files but the repository doesn't hold.
import { cpSync } from 'node:fs';
import { basename } from 'node:path';

const PDFJS_PARTS = [
  'legacy/build/pdf.worker.min.mjs',
  'cmaps',
  'iccs',
  'standard_fonts',
  'wasm',
];

for (const part of PDFJS_PARTS) {
  cpSync(`node_modules/pdfjs-dist/${part}`, `public/pdfjs/${basename(part)}`, {
    recursive: true,
  });
}

// dev/ is an Expo project of its own, and Expo serves no folder outside one.
cpSync('public', 'dev/public', { recursive: true });
