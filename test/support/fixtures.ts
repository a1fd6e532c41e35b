import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const fixturePath = name => join(process.cwd(), 'test/fixtures', name);

export const fixtureBytes = name =>
  new Uint8Array(readFileSync(fixturePath(name)));

/** The rows of names.tsv, as a sign's fields. */
export const nameCases = () =>
  readFileSync(fixturePath('names.tsv'), 'utf8')
    .split('\n')
    .slice(1)
    .filter(Boolean)
    .map(row => row.split('\t'))
    .map(([titleLang, titleText, nameText]) => ({
      titleLang,
      titleText,
      nameText,
    }));
