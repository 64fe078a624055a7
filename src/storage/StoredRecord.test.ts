import * as v from 'valibot';
import { holdNext } from '../../__tests__/support/phone';
import { listOf, loadRecord } from './StoredRecord';

function storageWith(text) {
  const keyValues = { get: async () => text, set: async (_, value) => void (text = value) };
  return { keyValues, load: () => loadRecord(keyValues, 'numbers', listOf(v.number())) };
}

const holding = value => storageWith(JSON.stringify({ formatVersion: 1, value }));
const adding = number => list => [...list, number];

test('one bad item does not cost the others', async () => {
  const record = await holding([1, 'two', null, 3]).load();
  expect(record.get()).toEqual([1, 3]);
});

test.each([null, '', '{"formatVersion":1,"value":[1,', '[1]', '{"formatVersion":1,"value":7}'])(
  'a record stored as %j opens empty',
  async text => {
    expect((await storageWith(text).load()).get()).toEqual([]);
  },
);

test('a record from a newer version is refused, not emptied', async () => {
  await expect(storageWith('{"formatVersion":2,"value":{}}').load()).rejects.toThrow('newer');
});

test('a record is written with its format version', async () => {
  const { keyValues, load } = storageWith(null);
  await (await load()).update(adding(1));
  expect(await keyValues.get()).toBe('{"formatVersion":1,"value":[1]}');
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
