import { readFileSync } from 'node:fs';
import { emptyFolder, read, run } from './project';

const HERMES_MAGIC = 'c61fbc03c103191f';
const NOT_FOR_PHONES =
  /^\/(dev|test|e2e|bench|src\/platform\/web|node_modules\/(pdfjs-dist|idb-keyval|react-native-web|react-dom))\//;

test.each(['android', 'ios'])(
  'the %s bundle compiles to Hermes bytecode and holds only the phone app',
  os => {
    const folder = emptyFolder(`bundle-${os}`);
    run(
      `npm run -s expo -- export -p ${os} --source-maps --output-dir ${folder}`,
    );
    const { fileMetadata } = JSON.parse(read(`${folder}/metadata.json`));
    const bundle = `${folder}/${fileMetadata[os].bundle}`;
    const { sources } = JSON.parse(read(`${bundle}.map`));

    expect(readFileSync(bundle).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    expect(sources).toContain('/src/platform/native/index.ts');
    expect(sources.filter(path => NOT_FOR_PHONES.test(path))).toEqual([]);
  },
);
