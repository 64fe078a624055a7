import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { localHost, sends, status } from '../__tests__/localHost';
import { scratchFolder } from '../__tests__/support';
import { silentReporter } from '../cli/Reporter';
import { download } from './download';

const folder = scratchFolder();
const host = localHost();

const MONDAY = 'Mon, 04 Jan 2027 08:00:00 GMT';
const QUICK = { retryAfterSeconds: [0, 0], silenceSeconds: 30, totalSeconds: 30 };

async function fetchText({ url = host.url(), ...patience } = {}) {
  await download(url, folder.path('bus.zip'), silentReporter, { ...QUICK, ...patience });
  return readFileSync(folder.path('bus.zip'), 'utf8');
}

const stalls = response => response.writeHead(200, { 'Content-Length': 1000 }).write('half');
const hangsUp = response =>
  response.writeHead(200, { 'Content-Length': 1000 }).write('half', () => response.destroy());
const trickles = response => {
  const timer = setInterval(() => response.write('.'), 10);
  response.on('close', () => clearInterval(timer));
};
const unchangedIf = (header, value) => (response, request) =>
  (request.headers[header] === value ? status(304) : sends('second'))(response);

test.each([
  ['a busy host', status(503)],
  ['a rate limit', status(429)],
  ['a connection that drops halfway', hangsUp],
])('a download is tried again after %s', async (_, fault) => {
  host.answers = [fault, sends('whole')];
  expect(await fetchText()).toBe('whole');
});

test('a host that keeps failing is given up on, with the address and the status', async () => {
  host.answers = [status(500)];
  await expect(fetchText()).rejects.toThrow(
    `bus.zip: could not be downloaded from ${host.url()} (status 500)`,
  );
  expect(host.requests).toHaveLength(3);
});

test('a file that is not there is asked for once', async () => {
  host.answers = [status(404)];
  await expect(fetchText()).rejects.toThrow('(status 404)');
  expect(host.requests).toHaveLength(1);
});

test.each([
  ['never answers', () => undefined],
  ['falls silent halfway', stalls],
])('a host that %s times out', async (_, fault) => {
  host.answers = [fault];
  await expect(fetchText({ silenceSeconds: 0.1 })).rejects.toThrow('(nothing came for 0.1 s)');
});

test('a download that never ends times out', async () => {
  host.answers = [trickles];
  await expect(fetchText({ totalSeconds: 0.1 })).rejects.toThrow('(it took over 0.1 s)');
});

test('a failed download leaves the earlier copy and no partial file', async () => {
  host.answers = [sends('first'), hangsUp];
  await fetchText();
  await expect(fetchText()).rejects.toThrow('could not be downloaded');
  expect(readFileSync(folder.path('bus.zip'), 'utf8')).toBe('first');
  expect(readdirSync(folder.path())).toEqual(['bus.zip', 'bus.zip.json']);
});

test.each([
  ['ETag', 'if-none-match', '"v1"'],
  ['Last-Modified', 'if-modified-since', MONDAY],
])('a file whose %s has not changed is not fetched again', async (header, condition, value) => {
  host.answers = [sends('first', { [header]: value }), unchangedIf(condition, value)];
  await fetchText();
  expect(await fetchText()).toBe('first');
});

test('a file that has changed replaces the earlier copy', async () => {
  host.answers = [sends('first', { ETag: '"v1"' }), unchangedIf('if-none-match', '"v2"')];
  await fetchText();
  expect(await fetchText()).toBe('second');
});

describe('with a copy from an earlier run', () => {
  beforeEach(async () => {
    host.answers = [
      sends('first', { 'Last-Modified': MONDAY }),
      unchangedIf('if-modified-since', MONDAY),
    ];
    await fetchText();
  });

  test('a new address is fetched whole', async () => {
    expect(await fetchText({ url: host.url('moved.zip') })).toBe('second');
  });

  test('a copy that was deleted is fetched whole', async () => {
    rmSync(folder.path('bus.zip'));
    expect(await fetchText()).toBe('second');
  });
});
