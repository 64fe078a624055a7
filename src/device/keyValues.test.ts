import { startPhone } from '../../__tests__/native/startPhone';

let keyValues;

beforeEach(() => {
  const stored = new Map();
  startPhone('ios', {
    RNAsyncStorage: {
      legacy_multiGet: async keys => keys.map(key => [key, stored.get(key) ?? null]),
      legacy_multiSet: async pairs => pairs.forEach(([key, value]) => stored.set(key, value)),
      legacy_multiRemove: async keys => keys.forEach(key => stored.delete(key)),
      legacy_getAllKeys: async () => [...stored.keys()],
    },
  });
  ({ keyValues } = jest.requireActual('./keyValues'));
});

test('a value is read back as it was set', async () => {
  await keyValues.set('pins', '["東京"]');
  expect(await keyValues.get('pins')).toBe('["東京"]');
});

test('every value is null after clearing', async () => {
  await keyValues.set('pins', '[]');
  await keyValues.set('lines', '[]');
  await keyValues.clear();
  expect([await keyValues.get('pins'), await keyValues.get('lines')]).toEqual([null, null]);
});
