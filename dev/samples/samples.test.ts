import { uniq } from 'es-toolkit/array';
import Papa from 'papaparse';
import { metresBetween } from '../../src/transit/geo';
import { silentReporter } from '../../tools/cli/Reporter';
import { readExtracts } from '../../tools/osm/readExtracts';
import { parseDefinition } from '../../tools/region/definition';
import { buildStreets } from '../../tools/streets/buildStreets';
import { drawnExtract } from '../osm/drawnExtract';
import { STATIONS } from './alderport/stations';
import { toXy } from './alderport/town/plane';
import { isNorthOfRiver } from './alderport/town/waters';
import { SAMPLE_POSITION, SAMPLE_REGIONS, sampleCity, tinyLondon } from '.';

const rowsOf = (csv: string) => Papa.parse<Record<string, string>>(csv, { header: true }).data;
const columnOf = (csv: string, name: string) => rowsOf(csv).map(row => row[name]);

describe.each(SAMPLE_REGIONS)('$definition.name', ({ definition, tables }) => {
  const feed = tables();

  test('its definition is valid', () => {
    expect(parseDefinition('sample', definition)).toEqual(definition);
  });

  test('no two trips share an id', () => {
    const ids = columnOf(feed['trips.txt'], 'trip_id');
    expect(uniq(ids)).toHaveLength(ids.length);
  });

  test('trips call at every stop and at no other', () => {
    const stops = rowsOf(feed['stops.txt']).filter(stop => stop.location_type === '0');
    expect(new Set(columnOf(feed['stop_times.txt'], 'stop_id'))).toEqual(
      new Set(stops.map(stop => stop.stop_id)),
    );
  });
});

describe('the layout of Alderport', () => {
  let ground;
  beforeAll(async () => {
    const stations = Object.values(STATIONS);
    const extract = drawnExtract('alderport', sampleCity.osm());
    const osm = await readExtracts([extract], stations, silentReporter);
    ({ ground } = buildStreets(osm, stations, silentReporter));
  });

  test('seven stations are near the sample position', () => {
    const near = Object.values(STATIONS).filter(
      station => metresBetween(SAMPLE_POSITION, station) <= 1000,
    );
    expect(near).toHaveLength(7);
  });

  test('the express reaches the airport before the stopping train that left ahead of it', () => {
    const calls = rowsOf(sampleCity.tables()['stop_times.txt']);
    const arrivalOf = (tripId: string) =>
      calls.find(call => call.trip_id === tripId && call.stop_id === 'airport-r1-0').arrival_time;
    expect(arrivalOf('r1-0-daily-0807')).toBe('08:24:00');
    expect(arrivalOf('r1-0-daily-0800')).toBe('08:29:00');
  });

  test('any two stations on one bank and within the walking limit have a way between them', async () => {
    const stations = Object.values(STATIONS);
    const cutOff = [];
    for (const from of stations) {
      const walks = await ground.walksFrom([from]);
      const near = stations.filter(
        to =>
          metresBetween(from, to) <= 1200 &&
          isNorthOfRiver(toXy(from)) === isNorthOfRiver(toXy(to)),
      );
      cutOff.push(
        ...near.filter(to => walks.metresTo(to) === null).map(to => `${from.name} to ${to.name}`),
      );
    }
    expect(cutOff).toEqual([]);
  });

  test('nobody can walk between the ferry piers', async () => {
    const walks = await ground.walksFrom([STATIONS['north-pier']]);
    expect(walks.metresTo(STATIONS['south-pier'])).toBeNull();
  });

  test.each([
    ['old-bridge', 'southbank'],
    ['foundry-lane', 'saltmarsh'],
  ])('a bridge carries the walk from %s to %s', async (from, to) => {
    const walks = await ground.walksFrom([STATIONS[from]]);
    expect(walks.metresTo(STATIONS[to])).not.toBeNull();
  });
});

test('a tiny region takes the flags of the real one under a name of its own', () => {
  expect(tinyLondon.definition).toMatchObject({
    id: 'sample-london',
    name: 'London (sample)',
    plannerSupported: false,
  });
});
