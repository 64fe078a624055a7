import { startPhone } from '../../__tests__/native/startPhone';

const WIFI = { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } };
const HOTSPOT = { ...WIFI, details: { isConnectionExpensive: true } };
const MOBILE = { ...HOTSPOT, type: 'cellular' };
const NONE = { type: 'none', isConnected: false, details: null };
const UNKNOWN = { ...NONE, type: 'unknown' };

function startOn(state) {
  const phone = { state };
  const { DeviceEventEmitter } = startPhone('ios', {
    RNCNetInfo: { configure() {}, getCurrentState: async () => phone.state },
  });
  const { connectivity, disableReachabilityProbe } = jest.requireActual('./connectivity');
  disableReachabilityProbe();
  const announce = next => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', next);
  return { connectivity, phone, announce };
}

beforeEach(() => jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 }));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['Wi-Fi', 'unmetered', WIFI],
  ['a hotspot', 'metered', HOTSPOT],
  ['mobile data', 'metered', MOBILE],
  ['an unknown network', 'metered', UNKNOWN],
  ['no network', 'offline', NONE],
])('%s is %s', async (_, connection, state) => {
  expect(await startOn(state).connectivity.current()).toBe(connection);
});

test('no server is probed', async () => {
  await startOn(WIFI).connectivity.current();
  expect(fetch).not.toHaveBeenCalled();
});

test('a change made while the app was suspended is seen', async () => {
  const { connectivity, phone } = startOn(WIFI);
  await connectivity.current();
  phone.state = MOBILE;
  expect(await connectivity.current()).toBe('metered');
});

test('a listener hears each change once', () => {
  const { connectivity, announce } = startOn(WIFI);
  const heard = [];
  connectivity.subscribe(connection => heard.push(connection));
  [NONE, MOBILE, HOTSPOT, WIFI].forEach(announce);
  expect(heard).toEqual(['offline', 'metered', 'unmetered']);
});

test('a listener that has stopped hears no more', async () => {
  const { connectivity, announce } = startOn(WIFI);
  const listener = jest.fn();
  const stop = connectivity.subscribe(listener);
  await connectivity.current();
  stop();
  announce(NONE);
  expect(listener).not.toHaveBeenCalledWith('offline');
});
