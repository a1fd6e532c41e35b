import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const FOLDER = 'src/platform/shared';

/** Each face's file. Read from the app's table, which only a bundler can run. */
export const FONT_PATHS = Object.fromEntries(
  Array.from(
    readFileSync(`${FOLDER}/fontAssets.ts`, 'utf8').matchAll(
      /'(.+)': require\('(.+)'\)/g,
    ),
    ([, face, path]) => [
      face,
      resolve(path.startsWith('.') ? FOLDER : 'node_modules', path),
    ],
  ),
);

export const fontBytes = face => new Uint8Array(readFileSync(FONT_PATHS[face]));
