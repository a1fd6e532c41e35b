// Gathers, for the About screen, the licence of every package that the app ships.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';

const BUNDLES = '.cache/licences';

const read = path => readFileSync(path, 'utf8');

const filesIn = (folder, pattern, recursive = false) =>
  readdirSync(folder, { recursive })
    .filter(name => pattern.test(name))
    .map(name => read(join(folder, name)));

/** Joins hard-wrapped lines, so that paragraphs fit any screen. */
const reflow = text =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

execSync(
  `npm run -s expo -- export --source-maps --no-bytecode --output-dir ${BUNDLES}`,
);
const folders = new Set([
  ...Object.keys(dependencies).map(name => `node_modules/${name}`),
  ...filesIn(BUNDLES, /\.js\.map$/, true)
    .flatMap(map => JSON.parse(map).sources)
    .flatMap(path => path.match(/(node_modules\/(@[^/]+\/)?[^/]+\/)+/g) ?? []),
]);

// Packages with the same text share one copy of it.
const namesByText = new Map();
function add(name, texts) {
  const text = reflow(texts.join('\n\n'));
  namesByText.set(text, (namesByText.get(text) ?? new Set()).add(name));
}

add('Twemoji Mozilla', filesIn('src/assets/fonts', /LICENSE/));
for (const folder of [...folders].sort()) {
  const { name, license } = JSON.parse(read(join(folder, 'package.json')));
  const texts = filesIn(folder, /^(licen[cs]e|notice)/i);
  add(name, texts.length ? texts : [`Published under the ${license} licence.`]);
}

writeFileSync(
  'src/assets/licences.json',
  JSON.stringify(
    [...namesByText].map(([text, names]) => ({ names: [...names], text })),
    null,
    2,
  ) + '\n',
);
