import { DAY } from '../../src/transit/time/units';
import { readTiny } from '../__tests__/support';
import { separateOvertakers } from './overtaking';

/** The start times in each group. */
async function groupsOf(...trips) {
  const feed = await readTiny({ trips });
  return separateOvertakers(feed.trips, day => day * DAY).map(group =>
    group.map(trip => trip.name.id.slice(-5)).join(' '),
  );
}

test('trips that keep their order share a pattern, whatever their speeds', async () => {
  expect(await groupsOf('R: A 08:10, B 09:01', 'R: A 08:00, B 09:00')).toEqual(['08:00 08:10']);
});

test('a trip that overtakes another is kept apart from it', async () => {
  expect(
    await groupsOf('R: A 08:00, B 09:00', 'R: A 08:10, B 08:40', 'R: A 09:00, B 10:00'),
  ).toEqual(['08:00 09:00', '08:10']);
});

test('overtaking at a middle stop alone counts', async () => {
  expect(await groupsOf('R: A 08:00, B 08:30, C 08:40', 'R: A 08:05, B 08:20, C 08:50')).toEqual([
    '08:00',
    '08:05',
  ]);
});

test('passing a train that waits at a stop counts', async () => {
  expect(
    await groupsOf('R: A 08:00, B 08:10/08:20, C 08:30', 'R: A 08:05, B 08:15, C 08:35'),
  ).toEqual(['08:00', '08:05']);
});

test("overtaking the day before's last run counts", async () => {
  expect(await groupsOf('R: A 23:50, B 25:00', 'R: A 00:10, B 00:30')).toEqual(['00:10', '23:50']);
});

test('trips that never run on the same day do not overtake', async () => {
  const slow = ['R: A 08:00, B 09:00', { service_id: 'monday' }];
  const fast = ['R: A 08:10, B 08:40', { service_id: 'friday' }];
  expect(await groupsOf(slow, fast)).toEqual(['08:00 08:10']);
});

test('trips that start together and arrive apart are kept apart', async () => {
  expect(await groupsOf('R: A 08:00, B 08:30', 'S: A 08:00, B 09:00')).toEqual(['08:00', '08:00']);
});
