import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { buildFeeds, ONE_TRIP } from '../__tests__/support';

const copies = (count, columns = {}) =>
  range(count).map(copy => [
    ONE_TRIP[0],
    { trip_id: `${columns.service_id ?? 'T'}${copy}`, ...columns },
  ]);

test('thousands of stops in one spot are refused by the limit on pairs', async () => {
  const ids = range(3200).map(number => `S${number}`);
  const stops = Object.fromEntries(ids.map(id => [id, [0, 0]]));
  const trips = chunk(ids, 100).map((some, line) => `L${line}: ${some.join(' 08:00, ')} 08:00`);
  await expect(buildFeeds({ x: { trips, stops } })).rejects.toThrow(
    'limit of 5,000,000 pairs of stops are within walking range; 3,199 or more stops lie around "x:S0"',
  );
});

test('more than 720 runs of one line in an hour are refused', async () => {
  await expect(buildFeeds({ x: { trips: copies(721) } })).rejects.toThrow(
    'more than the limit of 720 runs in one hour make the calls of "x:T0"',
  );
});

test('runs on different days do not count together towards the hourly limit', async () => {
  const trips = ['monday', 'tuesday'].flatMap(service_id => copies(400, { service_id }));
  expect((await buildFeeds({ x: { trips } })).warnings).toEqual([]);
});
