import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { get } from 'node:http';
import { createGunzip } from 'node:zlib';
import BlobUtil from 'react-native-blob-util';
import { LIMITS } from '../../src/constants/limits';
import { download } from '../../src/platform/native/download';
import { fetchLinkedImage } from '../../src/services/logoImport/fetchLinkedImage';
import { fixtureBytes } from '../support/fixtures';
import { BAD_LINKS, startLogoSite } from '../support/logoSite';
import { disk } from '../support/phoneDisk';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('../support/phoneDisk').reactNativeFs,
);
jest.mock('expo-file-system', () => jest.requireActual('../support/phoneDisk'));
jest.mock('react-native-blob-util', () => ({ config: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
}));

/** Like the library's task: no time-out, no progress, and others' events too. */
function startTask(path, url, { hasEvents }) {
  let listener, cancel;
  const task = new Promise((resolve, reject) => {
    const request = get(url, response => {
      const { statusCode: status, rawHeaders } = response;
      const headers = Object.fromEntries(
        rawHeaders.flatMap((name, at) =>
          at % 2 ? [] : [[name, rawHeaders[at + 1]]],
        ),
      );
      const info = hasEvents ? { taskId: 'ours', status, headers } : { status };
      listener({ taskId: 'another', status: 500, headers: {} });
      if (hasEvents) listener(info);
      const body = headers['Content-Encoding']
        ? response.pipe(createGunzip({ chunkSize: 2 ** 20 }))
        : response;
      disk.set(path, Buffer.alloc(0));
      body.on('data', chunk => {
        if (disk.has(path))
          disk.set(path, Buffer.concat([disk.get(path), chunk]));
      });
      body.on('end', () => resolve({ info: () => info }));
    }).on('error', reject);
    cancel = () => {
      request.destroy();
      reject(new Error('canceled'));
    };
  });
  return Object.assign(task, {
    taskId: 'ours',
    cancel,
    stateChange: next => (listener = next),
  });
}

const downloadWith = options =>
  BlobUtil.config.mockImplementation(({ path }) => ({
    fetch: (_, url) => startTask(path, url, options),
  }));

let site;
const fetchPage = page => fetchLinkedImage(download, site.link(page));

beforeEach(async () => {
  site = await startLogoSite();
  downloadWith({ hasEvents: true });
  NetInfo.refresh.mockResolvedValue({
    isConnected: null,
    isInternetReachable: false,
  });
});

afterEach(async () => {
  jest.useRealTimers();
  await waitFor(() => expect(site.unfinished.size).toBe(0), {
    timeout: 10_000,
  }).finally(site.stop);
  expect([...disk.keys()]).toEqual([]);
});

test('netinfo is told never to ping before it is first asked', () => {
  const [[{ reachabilityShouldRun }]] = NetInfo.configure.mock.calls;
  expect(reachabilityShouldRun()).toBe(false);
});

test('offline, nothing is requested', async () => {
  NetInfo.refresh.mockResolvedValue({ isConnected: false });
  await expect(fetchPage('at-limit')).rejects.toThrow(
    'No connection – try Photos or Files.',
  );
  expect(site.requests).toHaveLength(0);
});

test('an unknown connection counts as online, and 10 MB is allowed', async () => {
  expect((await fetchPage('at-limit')).size).toBe(LIMITS.logoLinkBytes);
});

test.each(BAD_LINKS)('%s: %s', (page, message) =>
  expect(fetchPage(page)).rejects.toThrow(message),
);

test('a download that ends before its event is judged by status and content', async () => {
  downloadWith({ hasEvents: false });
  expect(await fetchPage('Acme ring.png')).toMatchObject({
    name: 'Acme ring.png',
    size: fixtureBytes('logos/ring-transparent.png').length,
  });
  await expect(fetchPage('missing')).rejects.toThrow('error 404');
});

test('a trickle is cancelled after 15 s in all', async () => {
  const pause = setTimeout;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const refused = expect(fetchPage('trickle')).rejects.toThrow(
    'longer than 15 seconds',
  );
  while (disk.size === 0) await new Promise(resolve => pause(resolve, 10));
  await jest.advanceTimersByTimeAsync(14_999);
  expect(disk.size).toBe(1);
  await jest.advanceTimersByTimeAsync(1);
  await refused;
});
