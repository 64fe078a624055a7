import { startPhone } from '../../__tests__/native/startPhone';

const WIFI = { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } };
/** On iOS, NetInfo calls only mobile data expensive. */
const HOTSPOT = { ...WIFI, isCostly: true };
const MOBILE = { ...WIFI, type: 'cellular', details: { isConnectionExpensive: true } };
const NONE = { type: 'none', isConnected: false, details: null };
const UNKNOWN = { ...NONE, type: 'unknown' };

function startOn(state) {
  const phone = { state };
  const { DeviceEventEmitter } = startPhone('ios', {
    RNCNetInfo: { configure() {}, getCurrentState: async () => phone.state },
    IosStatus: { isNetworkCostly: async () => phone.state.isCostly === true },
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
  ['a hotspot or Low Data Mode', 'metered', HOTSPOT],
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

test('a listener hears each change once, in order', async () => {
  const { connectivity, announce } = startOn(WIFI);
  await connectivity.current();
  const heard = [];
  connectivity.subscribe(connection => heard.push(connection));
  [MOBILE, MOBILE, WIFI, NONE].forEach(announce);
  await new Promise(setImmediate);
  expect(heard).toEqual(['unmetered', 'metered', 'unmetered', 'offline']);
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
