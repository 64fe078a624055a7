import { RIVER_BANKS } from '../../../__tests__/support/streets';
import { metres, tinyRegion } from '../../../__tests__/support/tinyNetwork';
import { readNearby, readNearest } from './nearby';

/** The names that `read` gives a rider on the north bank, across the river from Opposite. */
async function stationsFor(read, stops) {
  const { timetable, ground } = await tinyRegion({
    trips: ['Red: Opposite 08:00, Upstream 08:05, End 08:10'],
    stops: { Opposite: [500, -150], ...stops },
    osm: RIVER_BANKS,
  });
  const schedules = await read(timetable, await ground.walksFrom([metres(500, 150)]), 'all');
  return [schedules].flat().map(({ station }) => station.name);
}

test('a station across a river with no bridge is not nearby', async () => {
  expect(await stationsFor(readNearby, { Upstream: [0, 150] })).toEqual(['Upstream']);
});

test('the nearest station is the one with the shortest walk', async () => {
  expect(await stationsFor(readNearest, { Upstream: [-600, 150] })).toEqual(['Upstream']);
});

test('where no station can be walked to, the nearest goes by the straight line', async () => {
  expect(await stationsFor(readNearest)).toEqual(['Opposite']);
});
