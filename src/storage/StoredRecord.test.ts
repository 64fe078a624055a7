import * as v from 'valibot';
import { holdNext } from '../../__tests__/support/phone';
import { loadRecord, NewerRecordError } from './StoredRecord';

const KEY = 'whistlestop.numbers';
const CUT_SHORT = '{"formatVersion":1,"value":[1,';
const NEWER = '{"formatVersion":2,"value":{}}';

function storageWith(text, options) {
  const texts = new Map([[KEY, text]]);
  const keyValues = {
    get: async key => texts.get(key) ?? null,
    set: async (key, value) => void texts.set(key, value),
  };
  const definition = { schema: v.array(v.number()), empty: [], ...options };
  return { keyValues, load: () => loadRecord(keyValues, 'numbers', definition) };
}

const holding = value => storageWith(JSON.stringify({ formatVersion: 1, value }));
const adding = number => list => [...list, number];

test('one bad item does not cost the others', async () => {
  const record = await holding([1, 'two', null, 3]).load();
  expect(record.get()).toEqual([1, 3]);
});

test('a record that was never stored opens empty and undamaged', async () => {
  const record = await storageWith(null).load();
  expect([record.get(), record.wasDamaged]).toEqual([[], false]);
});

test.each(['', CUT_SHORT, '[1]', '{"formatVersion":1,"value":7}'])(
  'a record stored as %j opens empty and damaged',
  async text => {
    const record = await storageWith(text).load();
    expect([record.get(), record.wasDamaged]).toEqual([[], true]);
  },
);

test('one bad item counts as damage', async () => {
  expect((await holding([1, 'two']).load()).wasDamaged).toBe(true);
});

test('damaged text is kept aside before it is saved over', async () => {
  const { keyValues, load } = storageWith(CUT_SHORT);
  await (await load()).update(adding(2));
  expect(await keyValues.get(`${KEY}.damaged`)).toBe(CUT_SHORT);
});

test('a second damaged text is kept beside the first', async () => {
  const { keyValues, load } = storageWith('first');
  await (await load()).update(adding(2));
  await keyValues.set(KEY, 'second');
  await (await load()).update(adding(2));
  expect(await keyValues.get(`${KEY}.damaged`)).toBe('first\nsecond');
});

test('damaged text that cannot be kept aside is not saved over', async () => {
  const { keyValues, load } = storageWith(CUT_SHORT);
  jest.spyOn(keyValues, 'set').mockRejectedValueOnce(new Error('Disk full'));
  await expect((await load()).update(adding(2))).rejects.toThrow('Disk full');
  expect(await keyValues.get(KEY)).toBe(CUT_SHORT);
});

test('a record from a newer version is refused, not emptied', async () => {
  await expect(storageWith(NEWER).load()).rejects.toThrow(NewerRecordError);
});

test.each([NEWER, CUT_SHORT])('a cache stored as %j is dropped without a word', async text => {
  const cache = await storageWith(text, { isCache: true }).load();
  expect([cache.get(), cache.wasDamaged]).toEqual([[], false]);
});

test('a record is written with its format version', async () => {
  const { keyValues, load } = storageWith(null);
  await (await load()).update(adding(1));
  expect(await keyValues.get(KEY)).toBe('{"formatVersion":1,"value":[1]}');
});

test('a change shows at once, and is taken back if it cannot be written', async () => {
  const { keyValues, load } = holding([1]);
  const record = await load();
  const seen = [];
  record.subscribe(() => seen.push(record.get()));
  jest.spyOn(keyValues, 'set').mockRejectedValue(new Error('Disk full'));

  await expect(record.update(adding(2))).rejects.toThrow('Disk full');
  expect(seen).toEqual([[1, 2], [1]]);
});

test('two failed writes in a row go back to what was last saved', async () => {
  const { keyValues, load } = holding([1]);
  const record = await load();
  jest.spyOn(keyValues, 'set').mockRejectedValue(new Error('Disk full'));

  await Promise.allSettled([record.update(adding(2)), record.update(adding(3))]);
  expect(record.get()).toEqual([1]);
});

test('a slow write does not overwrite a later one', async () => {
  const { keyValues, load } = holding([]);
  const record = await load();
  const slow = holdNext(keyValues, 'set');
  const writes = [record.update(adding(1)), record.update(adding(2))];
  await slow.reached;
  slow.proceed();

  await Promise.all(writes);
  expect((await load()).get()).toEqual([1, 2]);
});
