import { metres, stationOf, tinyRegion } from '../../__tests__/support/tinyNetwork';
import { Searcher } from '../../src/transit/search/Searcher';
import { buildFeeds, definitionWith, readTiny } from '../__tests__/support';
import { recaseFeed } from './recaseNames';

const definition = { namesInCapitals: { feeds: 'x', keep: ['JFK'] } };
const stopNamed = name => ({ stops: { A: [0, 0, { stop_name: name }] } });

test('a stop is written in mixed case', async () => {
  const { timetable } = await buildFeeds({ x: stopNamed('JFK TERMINAL 5') }, definition);
  expect((await stationOf(timetable, 'A')).name).toBe('JFK Terminal 5');
});

test('a parent station is written in mixed case', async () => {
  const stops = { A: [0, 0, { parent_station: 'DEPOT' }], DEPOT: [0, 0, { location_type: 1 }] };
  const { timetable } = await buildFeeds({ x: { stops } }, definition);
  expect((await stationOf(timetable, 'A')).name).toBe('Depot');
});

test('a headsign is written in mixed case', async () => {
  const feed = await readTiny({ trips: [['Red: A 08:00, B 08:10', { trip_headsign: 'MAIN ST' }]] });
  recaseFeed(feed, definitionWith(definition));
  expect(feed.trips[0].headsigns).toEqual([[0, 'Main St']]);
});

test("a line's long name is written in mixed case, but not the code on its badge", async () => {
  const routes = { Red: { route_short_name: 'SIM1', route_long_name: 'HYLAN BLVD' } };
  const { timetable } = await buildFeeds({ x: { routes } }, definition);
  expect(timetable.routes).toMatchObject([{ shortName: 'SIM1', longName: 'Hylan Blvd' }]);
});

test('a feed that the definition does not name keeps its capitals', async () => {
  const others = { namesInCapitals: { feeds: 'x-.*', places: true } };
  const { timetable } = await buildFeeds({ x: stopNamed('UCLA') }, others);
  expect((await stationOf(timetable, 'A')).name).toBe('UCLA');
});

test("a rewritten stop still joins another feed's, whatever capitals that one has", async () => {
  const feeds = { x: stopNamed('METROTECH'), y: stopNamed('MetroTech') };
  const { timetable } = await buildFeeds(feeds, definition);
  expect((await stationOf(timetable, 'A')).stops).toHaveLength(2);
});

test.each([
  [true, 'City Hall'],
  [false, 'CITY HALL'],
])('with "places" %s, a place in capitals is written %s', async (places, name) => {
  const region = await tinyRegion({
    trips: ['Red: A 08:00, B 08:10'],
    places: [{ name: 'CITY HALL', ...metres(0) }],
    definition: { namesInCapitals: { places } },
  });
  const searcher = await Searcher.load(region);
  expect(await searcher.search('city hall')).toMatchObject([{ name }]);
});
