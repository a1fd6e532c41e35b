import { AndroidConfig } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import { nativeLibraries, read, run } from './project';

const { Manifest } = AndroidConfig;
const MANIFEST = 'src/main/AndroidManifest.xml';

const nameOf = element => element.$['android:name'].split('.').at(-1);
const permissionsIn = ({ manifest }) => manifest['uses-permission'] ?? [];

let app;
beforeAll(async () => {
  app = await Manifest.readAndroidManifestAsync(`android/app/${MANIFEST}`);
});

test('with what its libraries add, the app holds exactly six permissions', () => {
  const fromLibraries = nativeLibraries
    .map(({ folder }) => `${folder}/android/${MANIFEST}`)
    .filter(existsSync)
    .flatMap(path => [
      ...read(path).matchAll(/<uses-permission[^>]*name="[\w.]*\.(\w+)"/g),
    ])
    .map(([, name]) => name);
  const held = new Set([...fromLibraries, ...permissionsIn(app).map(nameOf)]);
  permissionsIn(app)
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .forEach(blocked => held.delete(nameOf(blocked)));

  expect(fromLibraries).toContain('WRITE_EXTERNAL_STORAGE');
  expect([...held].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'WAKE_LOCK',
  ]);
});

test('the library stays out of back-ups, and http logo links are allowed', () => {
  expect(Manifest.getMainApplicationOrThrow(app).$).toMatchObject({
    'android:allowBackup': 'false',
    'android:usesCleartextTraffic': 'true',
  });
});

test('the app turns with the device, without restarting', () => {
  expect(Manifest.getMainActivityOrThrow(app).$).toMatchObject({
    'android:screenOrientation': 'unspecified',
    'android:configChanges': expect.stringContaining('orientation|screenSize'),
  });
});

test('sign files and PDFs open in the running app', () => {
  const activity = Manifest.getMainActivityOrThrow(app);
  const { data, category } = activity['intent-filter'].find(
    ({ action }) => nameOf(action[0]) === 'VIEW',
  );
  expect(activity.$['android:launchMode']).toBe('singleTask');
  expect(category.map(nameOf)).toEqual(['DEFAULT']);
  expect(data.flatMap(({ $ }) => Object.values($))).toEqual([
    'content',
    'application/vnd.hailcard.sign+zip',
    'application/octet-stream',
    'application/zip',
    'application/pdf',
  ]);
});

test('a release takes its key from outside the repository', () => {
  const gradle = read('android/app/build.gradle');
  expect(gradle.match(/storeFile .*/g)).toEqual([
    "storeFile file(project.property('HAILCARD_KEYSTORE'))",
  ]);
  expect(gradle).not.toContain('signingConfigs.debug');
  expect(run('git ls-files "*.keystore" "*.jks"')).toBe('');
});

test.each(nativeLibraries)(
  '$name, as patched, needs no JCenter and no SDK before 35',
  ({ folder }) => {
    const gradle = ['build.gradle', 'build.gradle.kts']
      .map(name => `${folder}/android/${name}`)
      .find(existsSync);
    expect(read(gradle)).not.toMatch(
      /jcenter\(\)|compileSdk(Version)?[ =]+([12]\d|3[0-4])/,
    );
  },
);
