import { startPhone } from '../../__tests__/native/startPhone';

const OPTIONS = { maxAgeSeconds: 60, timeoutSeconds: 10 };

function setUp({
  platform = 'ios',
  answers = {},
  isUndecided = false,
  getCurrentPosition = () => {},
}) {
  const native = {
    getCurrentPosition: jest.fn(getCurrentPosition),
    requestAuthorization: jest.fn(async level => answers[level]),
  };
  const requestMultiplePermissions = async names =>
    Object.fromEntries(names.map(name => [name, answers[name.split('.').pop()]]));
  startPhone(platform, {
    RNFusedLocation: native,
    ...(platform === 'ios' && { IosStatus: { isLocationUndecided: async () => isUndecided } }),
    PermissionsAndroid: { requestMultiplePermissions },
  });
  return { native, locator: jest.requireActual('./locator').locator };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['granted', 'granted'],
  ['denied', 'blocked'],
  ['disabled', 'blocked'],
  ['restricted', 'blocked'],
])('on iOS, "%s" without a question means %s', async (whenInUse, permission) => {
  const { locator } = setUp({ answers: { whenInUse } });
  expect(await locator.requestPermission()).toBe(permission);
});

test('on iOS, a rider who is asked and refuses has denied', async () => {
  const { locator } = setUp({ isUndecided: true, answers: { whenInUse: 'denied' } });
  expect(await locator.requestPermission()).toBe('denied');
});

test('on iOS, a rider who has not been asked reads as denied, with no wait', async () => {
  expect(await setUp({ isUndecided: true }).locator.locate(OPTIONS)).toEqual({ status: 'denied' });
});

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['never_ask_again', 'never_ask_again', 'blocked'],
])('on Android, precise "%s" with approximate "%s" means %s', async (fine, coarse, permission) => {
  const answers = { ACCESS_FINE_LOCATION: fine, ACCESS_COARSE_LOCATION: coarse };
  const { locator } = setUp({ platform: 'android', answers });
  expect(await locator.requestPermission()).toBe(permission);
});

test('a fix comes with its accuracy', async () => {
  const coords = { latitude: 40.75, longitude: -73.98, accuracy: 2000 };
  const { locator } = setUp({ getCurrentPosition: (_, succeed) => succeed({ coords }) });
  expect(await locator.locate(OPTIONS)).toEqual({
    status: 'found',
    position: { lat: 40.75, lon: -73.98 },
    accuracyMetres: 2000,
  });
});

test.each([
  [1, 'denied'],
  [2, 'noFix'],
  [3, 'noFix'],
  [5, 'noFix'],
  [-1, 'noFix'],
])('error code %i reads as %s', async (code, status) => {
  const { locator } = setUp({ getCurrentPosition: (_, __, fail) => fail({ code }) });
  expect(await locator.locate(OPTIONS)).toEqual({ status });
});

test('a phone that never answers gives no fix at the timeout', async () => {
  const reading = setUp({}).locator.locate(OPTIONS);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await reading).toEqual({ status: 'noFix' });
});

test('both limits reach the phone in milliseconds', async () => {
  const { locator, native } = setUp({});
  locator.locate(OPTIONS);
  await jest.runAllTimersAsync();
  const [options] = native.getCurrentPosition.mock.calls[0];
  expect(options).toMatchObject({ maximumAge: 60_000, timeout: 10_000 });
});

test('locating asks the rider nothing', async () => {
  const { locator, native } = setUp({});
  locator.locate(OPTIONS);
  await jest.runAllTimersAsync();
  const [options] = native.getCurrentPosition.mock.calls[0];
  expect(options).toMatchObject({ showLocationDialog: false, forceRequestLocation: true });
  expect(native.requestAuthorization).not.toHaveBeenCalled();
});
