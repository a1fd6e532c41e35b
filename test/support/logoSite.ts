import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { LIMITS } from '../../src/constants/limits';
import { fixtureBytes } from './fixtures';

const OPEN = { 'Access-Control-Allow-Origin': '*' };
const PNG = { ...OPEN, 'Content-Type': 'image/png' };

const ring = fixtureBytes('logos/ring-transparent.png');
const webPage = fixtureBytes('logos/not-an-image.png');
const ringOfLength = length => Buffer.concat([ring], length);
const tooLarge = () => ringOfLength(LIMITS.logoLinkBytes + 1);

// Those that call `write` and not `end` keep the connection open.
const PAGES = {
  'Acme%20ring.png': reply => reply.writeHead(200, PNG).end(ring),
  moved: reply =>
    reply.writeHead(302, { ...OPEN, Location: '/Acme%20ring.png' }).end(),
  'at-limit': reply =>
    reply.writeHead(200, PNG).end(ringOfLength(LIMITS.logoLinkBytes)),
  'web-page': reply =>
    reply
      .writeHead(200, { ...OPEN, 'Content-Type': 'text/html' })
      .write(webPage),
  mislabelled: reply => reply.writeHead(200, PNG).end(webPage),
  'stated-large': reply =>
    reply.writeHead(200, { ...PNG, 'Content-Length': 2 ** 30 }).write(ring),
  'unstated-large': reply => reply.writeHead(200, PNG).write(tooLarge()),
  'understated-large': reply => {
    const packed = gzipSync(tooLarge());
    const head = {
      'Content-Encoding': 'gzip',
      'Content-Length': packed.length,
    };
    reply.writeHead(200, { ...PNG, ...head }).end(packed);
  },
  trickle: reply => {
    reply.writeHead(200, PNG).write(ring);
    const drip = setInterval(() => reply.write('.'), 50);
    reply.on('close', () => clearInterval(drip));
  },
  'hangs-up': reply => reply.destroy(),
  'no-browsers': reply =>
    reply.writeHead(200, { 'Content-Type': 'image/png' }).end(ring),
};

/** The pages that every platform refuses, and what the user then reads. */
export const BAD_LINKS = [
  ['web-page', "That link isn't an image."],
  ['mislabelled', "That link isn't an image."],
  ['missing', 'That site answered with error 404.'],
  ['stated-large', 'The limit for a link is 10 MB.'],
  ['unstated-large', 'The limit for a link is 10 MB.'],
  ['understated-large', 'The limit for a link is 10 MB.'],
  ['hangs-up', "That site couldn't be reached."],
];

/** A loopback site with one logo and many ways to fail. */
export async function startLogoSite() {
  const requests = [];
  const unfinished = new Set();
  const server = createServer((request, reply) => {
    requests.push(request);
    unfinished.add(reply.on('close', () => unfinished.delete(reply)));
    const page = PAGES[request.url.slice(1)];
    if (page) page(reply);
    else reply.writeHead(404, PNG).end(ring);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    requests,
    unfinished,
    link: page => `http://127.0.0.1:${server.address().port}/${page}`,
    stop() {
      server.closeAllConnections();
      return once(server.close(), 'close');
    },
  };
}
