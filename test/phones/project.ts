import { execSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { dependencies } from '../../package.json';

export const read = path => readFileSync(path, 'utf8');

// Jest sets NODE_ENV, which would change what Babel and Expo produce.
export const run = command =>
  execSync(command, {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, NODE_ENV: undefined },
  });

export function emptyFolder(name) {
  const folder = `.cache/phones/${name}`;
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  return folder;
}

/** Every package with native code that the app names, and its own modules. */
export const nativeLibraries = [
  ...Object.keys(dependencies).map(name => [name, `node_modules/${name}`]),
  ...readdirSync('modules').map(name => [name, `modules/${name}`]),
]
  .map(([name, folder]) => ({ name, folder }))
  .filter(({ folder }) => readdirSync(folder).includes('android'));
