import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import sirv from 'sirv';

const built = name => readFileSync(`dist/${name}`, 'utf8');

/** Serves the build at an origin of its own, which can update or vanish. */
export async function startHost() {
  const serveBuild = sirv('dist', { single: true });
  const updated = new Map();
  const server = createServer((request, response) => {
    const file = updated.get(request.url);
    if (!file) return serveBuild(request, response);
    response.writeHead(200, { 'Content-Type': file.type }).end(file.text);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    /** The new release differs in its `<body data-updated>`. */
    publishUpdate() {
      updated.set('/index.html', {
        type: 'text/html',
        text: built('index.html').replace('<body', '<body data-updated'),
      });
      updated.set('/sw.js', {
        type: 'text/javascript',
        text: built('sw.js').replace('"index.html",revision:"', '$&updated'),
      });
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
