import { startPhone } from '../../__tests__/native/startPhone';

const REQUEST = { url: 'https://feeds.example/trips?key=secret', timeoutSeconds: 8, maxBytes: 4 };
const REQUEST_ID = 1;

/** React Native's real XMLHttpRequest and FileReader, over a network whose events the test sends. */
function setUp() {
  const network = {
    sendRequest: jest.fn((_, onCreated) => onCreated(REQUEST_ID)),
    abortRequest: jest.fn(),
  };
  const blobs = { body: Buffer.of(), readSizes: [], release: jest.fn() };
  const { DeviceEventEmitter } = startPhone('ios', {
    Networking: network,
    BlobModule: { addNetworkingHandler() {}, release: blobs.release },
    FileReaderModule: {
      async readAsDataURL({ offset, size }) {
        blobs.readSizes.push(size);
        return `data:text/plain;base64,${blobs.body.toString('base64', offset, offset + size)}`;
      },
    },
  });
  global.FileReader = jest.requireActual('react-native/Libraries/Blob/FileReader').default;
  global.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  const emit = (event, ...values) => DeviceEventEmitter.emit(event, [REQUEST_ID, ...values]);

  return {
    http: jest.requireActual('./http').http,
    network,
    blobs,
    sendHeaders: (status, headers = {}) => emit('didReceiveNetworkResponse', status, headers),
    sendBody(bytes) {
      blobs.body = Buffer.from(bytes);
      emit('didReceiveNetworkData', { blobId: 'body', offset: 0, size: bytes.length });
      emit('didCompleteNetworkResponse', null, false);
    },
    breakOff: ({ timedOut }) => emit('didCompleteNetworkResponse', REQUEST.url, timedOut),
  };
}

function sentFor(request) {
  const { http, network } = setUp();
  http.get(request);
  return network.sendRequest.mock.calls[0][0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a 200 gives its bytes, up to the limit', async () => {
  const { http, sendHeaders, sendBody } = setUp();
  const body = http.get(REQUEST);
  sendHeaders(200, { 'Content-Length': '4' });
  sendBody([0, 127, 128, 255]);
  expect([...(await body)]).toEqual([0, 127, 128, 255]);
});

test('a large body is decoded in pieces', async () => {
  const { http, blobs, sendHeaders, sendBody } = setUp();
  const bytes = Buffer.alloc(300_000, 'seven b');
  const body = http.get({ ...REQUEST, maxBytes: bytes.length });
  sendHeaders(200);
  sendBody(bytes);
  expect(bytes.equals(await body)).toBe(true);
  expect(blobs.readSizes).toEqual([131_072, 131_072, 37_856]);
});

test("a body's native memory is freed", async () => {
  const { http, blobs, sendHeaders, sendBody } = setUp();
  const body = http.get(REQUEST);
  sendHeaders(200);
  sendBody([1]);
  await body;
  expect(blobs.release).toHaveBeenCalledWith('body');
});

test("a conditional request sends back the last answer's validators", async () => {
  const { http, network, sendHeaders, sendBody } = setUp();
  const first = http.getIfChanged(REQUEST, {});
  sendHeaders(200, { ETag: '"7"', 'Last-Modified': 'Fri, 08 Jan 2027 13:00:00 GMT' });
  sendBody([1]);
  http.getIfChanged(REQUEST, (await first).validators);
  expect(network.sendRequest.mock.lastCall[0].headers).toMatchObject({
    'if-none-match': '"7"',
    'if-modified-since': 'Fri, 08 Jan 2027 13:00:00 GMT',
  });
});

test('a 304 to a conditional request means that the file is unchanged', async () => {
  const { http, sendHeaders, sendBody } = setUp();
  const answer = http.getIfChanged(REQUEST, { etag: '"7"' });
  sendHeaders(304);
  sendBody([]);
  expect(await answer).toBeNull();
});

test.each([204, 304, 404, 500])('status %i is a refusal', async status => {
  const { http, sendHeaders } = setUp();
  const body = http.get(REQUEST);
  sendHeaders(status);
  await expect(body).rejects.toMatchObject({ failure: 'refused' });
});

test('an answer that declares too many bytes is dropped before its body comes', async () => {
  const { http, network, sendHeaders } = setUp();
  const body = http.get(REQUEST);
  sendHeaders(200, { 'content-length': '5' });
  await expect(body).rejects.toMatchObject({ failure: 'tooLarge' });
  expect(network.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

test('an answer of undeclared length is held to the size limit', async () => {
  const { http, sendHeaders, sendBody } = setUp();
  const body = http.get(REQUEST);
  sendHeaders(200);
  sendBody([1, 2, 3, 4, 5]);
  await expect(body).rejects.toMatchObject({ failure: 'tooLarge' });
});

test('a body that is still coming at the time limit is dropped', async () => {
  const { http, network, sendHeaders } = setUp();
  const body = http.get(REQUEST);
  sendHeaders(200);
  jest.advanceTimersByTime(8000);
  await expect(body).rejects.toMatchObject({ failure: 'timeout' });
  expect(network.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

test('a request that the phone times out is reported as a timeout', async () => {
  const { http, breakOff } = setUp();
  const body = http.get(REQUEST);
  breakOff({ timedOut: true });
  await expect(body).rejects.toMatchObject({ failure: 'timeout' });
});

test('a lost connection is reported without the URL', async () => {
  const { http, breakOff } = setUp();
  const body = http.get(REQUEST);
  breakOff({ timedOut: false });
  await expect(body).rejects.toThrow(/^Request failed: unreachable$/);
});

test('an empty URL is unreachable', async () => {
  const body = setUp().http.get({ ...REQUEST, url: '' });
  await expect(body).rejects.toMatchObject({ failure: 'unreachable' });
});

test('cookies are switched off', () => {
  expect(sentFor(REQUEST).withCredentials).toBe(false);
});

test("the caller's headers join the app's own", () => {
  expect(sentFor({ ...REQUEST, headers: { 'X-Key': 'k' } }).headers).toEqual({
    'user-agent': expect.stringContaining('Whistlestop'),
    'cache-control': 'max-age=0, no-store',
    'x-key': 'k',
  });
});
