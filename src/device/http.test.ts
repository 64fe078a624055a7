import { startPhone } from '../../__tests__/native/startPhone';

const REQUEST = { url: 'https://feeds.example/trips?key=secret', timeoutSeconds: 8, maxBytes: 4 };
const REQUEST_ID = 1;

/** React Native's real XMLHttpRequest, over a network whose events the test sends. */
function setUp() {
  const network = {
    sendRequest: jest.fn((_, onCreated) => onCreated(REQUEST_ID)),
    abortRequest: jest.fn(),
  };
  const { DeviceEventEmitter } = startPhone('ios', { Networking: network });
  global.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  const emit = (event, ...values) => DeviceEventEmitter.emit(event, [REQUEST_ID, ...values]);

  return {
    http: jest.requireActual('./http').http,
    network,
    sendHeaders: (status, headers = {}) => emit('didReceiveNetworkResponse', status, headers),
    sendBody(bytes) {
      emit('didReceiveNetworkData', Buffer.from(bytes).toString('base64'));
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

test.each([204, 404, 500])('status %i is a refusal', async status => {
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

test('an answer of undeclared length is held to the limit too', async () => {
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

test("the phone's own timeout is a timeout too", async () => {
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
    'cache-control': 'no-cache, no-store',
    'x-key': 'k',
  });
});
