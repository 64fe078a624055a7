import { startPhone } from '../../__tests__/native/startPhone';

function buildWith(settings, platform = 'ios') {
  startPhone(platform, { RNCConfigModule: { getConfig: () => ({ config: settings }) } });
  return jest.requireActual('./config');
}

test('a build with no .env has no host and no feed settings', () => {
  expect(buildWith({}).config).toEqual({ packageHostUrl: '', feedSettings: {} });
});

test('the host loses stray spaces and its final slash', () => {
  const { config } = buildWith({ PACKAGE_HOST_URL: 'https://example.org/packages/ \r' });
  expect(config.packageHostUrl).toBe('https://example.org/packages');
});

test('only the feed settings that have a value are passed on', () => {
  const { config } = buildWith({ FEED_A_KEY: 'a', FEED_B_KEY: ' ', DEBUG: false, OTHER: 'b' });
  expect(config.feedSettings).toEqual({ FEED_A_KEY: 'a' });
});

test.each([
  ['ios', 'GOOGLE_MAPS_API_KEY_IOS', true],
  ['ios', 'GOOGLE_MAPS_API_KEY_ANDROID', false],
  ['android', 'GOOGLE_MAPS_API_KEY_ANDROID', true],
  ['android', 'GOOGLE_MAPS_API_KEY_IOS', false],
])('on %s, %s counts as a Maps key: %s', (platform, name, counts) => {
  expect(buildWith({ [name]: 'key' }, platform).hasMapsKey).toBe(counts);
});
