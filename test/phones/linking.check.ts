import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { emptyFolder, nativeLibraries, read, run } from './project';

const autolinking = command =>
  JSON.parse(run(`npx expo-modules-autolinking ${command} --json`));

const codegenNames = nativeLibraries
  .filter(({ folder }) => folder.startsWith('node_modules'))
  .map(({ folder }) => JSON.parse(read(`${folder}/package.json`)))
  .flatMap(({ codegenConfig }) => codegenConfig?.name ?? []);

describe.each(['android', 'ios'])('%s', os => {
  test('every native library autolinks', () => {
    const { dependencies } = autolinking(`react-native-config -p ${os}`);
    const { modules } = autolinking(`resolve -p ${os.replace('ios', 'apple')}`);
    const unlinked = nativeLibraries.filter(
      ({ name }) =>
        !dependencies[name]?.platforms[os] &&
        !modules.some(({ packageName }) => packageName === name),
    );
    expect(unlinked).toEqual([]);
  });

  test('codegen writes the bindings of every library that declares some', () => {
    const folder = emptyFolder(`codegen-${os}`);
    run(
      `node node_modules/react-native/scripts/generate-codegen-artifacts.js -p . -t ${os} -o ${folder}`,
    );
    const written = readdirSync(folder, { recursive: true }).join();
    expect(codegenNames).toContain('rnsvg');
    expect(codegenNames.filter(name => !written.includes(name))).toEqual([]);
  });
});

test('the committed projects are what app.json generates', () => {
  const folder = emptyFolder('prebuild');
  for (const part of [
    'app.json',
    'package.json',
    'plugins',
    'src/assets/icons',
  ]) {
    cpSync(part, `${folder}/${part}`, { recursive: true });
  }
  run(`npm run -s expo -- prebuild ${folder} --no-install`);
  // Xcode's project file gets new random ids each time.
  const stale = run('git ls-files android ios ":!*.pbxproj"')
    .trim()
    .split('\n')
    .filter(
      path => !readFileSync(path).equals(readFileSync(`${folder}/${path}`)),
    );
  expect(stale).toEqual([]);
});
