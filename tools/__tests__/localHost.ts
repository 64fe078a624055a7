import { once } from 'node:events';
import { createServer } from 'node:http';

/** A web server on this machine for each test. It gives its `answers` in turn, and repeats the last. */
export function localHost() {
  let server;
  const host = {
    answers: [],
    requests: [],
    url: (name = 'gtfs.zip') => `http://127.0.0.1:${server.address().port}/${name}`,
  };
  beforeEach(async () => {
    host.requests = [];
    server = createServer((request, response) => {
      const answer = host.answers[host.requests.length] ?? host.answers.at(-1);
      host.requests.push(request);
      answer(response, request);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
  });
  afterEach(() => {
    server.closeAllConnections();
    server.close();
  });
  return host;
}

export const sends =
  (body, headers = {}) =>
  response =>
    response.writeHead(200, headers).end(body);

export const status = code => response => response.writeHead(code).end();
