import { text } from 'node:stream/consumers';
import fc from 'fast-check';
import { definitionWith, scratchFolder, zipOf } from '../__tests__/support';
import { FeedTables } from './FeedTables';
import { zipSource } from './zipSource';

const scratch = scratchFolder();
const FEED = { 'stop_times.txt': 'leaves at 08:00' };

const open = bytes => zipSource(scratch.write('feed.zip', bytes));
const stopTimesOf = async bytes => text((await open(bytes)).open('stop_times.txt'));

test.each(['stop_times.txt', 'GTFS Import/stop_times.txt', 'Stop_Times.TXT'])(
  'a table is found as %s',
  async name => {
    expect(await stopTimesOf(zipOf({ [name]: 'calls' }))).toBe('calls');
  },
);

test("a table in another folder is not the feed's", async () => {
  const source = await open(zipOf({ ...FEED, 'old/frequencies.txt': '' }));
  expect(source.has('frequencies.txt')).toBe(false);
});

test('a web page after the end of the zip is passed over', async () => {
  const bytes = Buffer.concat([zipOf(FEED), Buffer.from('<!DOCTYPE html><html></html>')]);
  expect(await stopTimesOf(bytes)).toBe('leaves at 08:00');
});

test.each([
  ['an empty file', ''],
  ['a web page', '<html>There is nothing at this address</html>'],
  ['half a zip', zipOf(FEED).subarray(0, 70)],
])('%s is refused by name', async (_, bytes) => {
  await expect(open(bytes)).rejects.toThrow('feed.zip: cannot be read as a zip file');
});

test('a zip with two feeds is refused', async () => {
  await expect(
    open(zipOf({ 'bus/stop_times.txt': '', 'rail/stop_times.txt': '' })),
  ).rejects.toThrow(
    'feed.zip: holds more than one feed ("bus/stop_times.txt" and "rail/stop_times.txt")',
  );
});

test('a zip of zips says what to unpack', async () => {
  await expect(open(zipOf({ 'bus.zip': '' }))).rejects.toThrow('unpack "bus.zip"');
});

test('a table that the zip has twice is refused', async () => {
  const source = await open(zipOf({ ...FEED, 'stops.txt': 'one', 'Stops.txt': 'two' }));
  await expect(text(source.open('stops.txt'))).rejects.toThrow('2 files of that name');
});

test('a changed digit in a table is caught by its checksum', async () => {
  const bytes = zipOf(FEED, { level: 0 });
  bytes.write('09:00', bytes.indexOf('08:00'));
  await expect(stopTimesOf(bytes)).rejects.toThrow('the zip is damaged');
});

test('damage is not blamed on the line that it spoils', async () => {
  const bytes = zipOf({ 'stop_times.txt': `trip_id\n${'T\n'.repeat(1_000_000)}` }, { level: 0 });
  bytes.write('trap_id', bytes.indexOf('trip_id'));
  const tables = new FeedTables('x', await open(bytes), definitionWith({}));
  await expect(tables.read('stop_times.txt', ['trip_id'], () => {})).rejects.toThrow(
    'the zip is damaged',
  );
});

test('a zip that would unpack to more than the limit is refused unread', async () => {
  const bytes = zipOf({ ...FEED, 'stops.txt': 'stops', 'shapes.txt': 'shapes' });
  const sizeInDirectoryRecord = 24;
  for (let at = 0; (at = bytes.indexOf('PK\x01\x02', at + 1)) > 0;) {
    bytes.writeUInt32LE(3e9, at + sizeInDirectoryRecord);
  }
  await expect(open(bytes)).rejects.toThrow('feed.zip: unpacks to more than the limit of 8 GB');
});

test('a zip with any one byte changed gives the true table or none', async () => {
  const whole = zipOf(FEED);
  const property = fc.asyncProperty(fc.nat(whole.length - 1), fc.nat(255), async (at, byte) => {
    const outcome = await stopTimesOf(whole.with(at, byte)).catch(() => 'refused');
    expect(['leaves at 08:00', 'refused']).toContain(outcome);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
