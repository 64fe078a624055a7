import { metres } from '../../__tests__/support/tinyNetwork';
import { buildFeeds, readTiny } from '../__tests__/support';

const LINE = ['Red: A 08:00, B 08:10, C 08:20'];
const ENDS = { A: [0, 0], C: [10_000, 0] };
const STATION = [5000, 0, { location_type: 1, stop_name: 'Park' }];
const LOST_SIGN = { stop_lon: 73.94 };

const WRONG_POSITIONS = [
  ['missing', { stop_lat: '', stop_lon: '' }],
  ['"NULL"', { stop_lat: 'NULL' }],
  ['impossible', { stop_lon: 360 }],
  ['0,0', { stop_lat: 0, stop_lon: 0 }],
  ['without its sign', LOST_SIGN],
  ['two degrees out', { stop_lat: 42.7 }],
];

const readLine = (stops, trips = LINE) => readTiny({ trips, stops: { ...ENDS, ...stops } });
const secondStop = ({ trips }) => trips[0].stopList.stops[1];

describe.each(WRONG_POSITIONS)('a stop whose position is %s', (_, columns) => {
  test('is run through, and reported with its line', async () => {
    expect(await readLine({ B: [5000, 0, columns] })).toMatchObject({
      runs: ['A 08:00, C 08:20'],
      warnings: [expect.stringContaining('x.zip: stops.txt line 3: ')],
    });
  });

  test("takes its parent's", async () => {
    const feed = await readLine({ B: [5000, 0, { ...columns, parent_station: 'P' }], P: STATION });
    expect(secondStop(feed)).toMatchObject({ id: 'x:B', ...metres(5000) });
  });
});

test("a stray stop does not stretch the region's bounds", async () => {
  const stops = { ...ENDS, B: [5000, 0, LOST_SIGN] };
  const { entry } = await buildFeeds({ x: { trips: LINE, stops } });
  expect(entry.bounds.east).toBe(metres(10_000).lon);
});

test('a stop does not take the position of a parent that strayed with it', async () => {
  const { runs } = await readLine({
    B: [5000, 0, { stop_lat: 42.7, parent_station: 'P' }],
    P: [5000, 0, { stop_lat: 42.7, location_type: 1 }],
  });
  expect(runs).toEqual(['A 08:00, C 08:20']);
});

test('a stop with no position does not borrow a stray one', async () => {
  const { runs } = await readLine({
    B: [5000, 0, { stop_lat: '', stop_lon: '', parent_station: 'P' }],
    P: [5000, 0, { ...LOST_SIGN, location_type: 1 }],
  });
  expect(runs).toEqual(['A 08:00, C 08:20']);
});

test('two stray stops in a row are both run through', async () => {
  const stops = { B: [5000, 0], X: [0, 300_000], Y: [500, 300_000] };
  const { runs } = await readLine(stops, ['Red: X 07:50, Y 07:55, A 08:00, B 08:10, C 08:20']);
  expect(runs).toEqual(['A 08:00, B 08:10, C 08:20']);
});

test('a stray stop with no time of its own is found by the times around it', async () => {
  const { runs } = await readLine({ B: [0, 300_000] }, ['Red: A 08:00, B -, C 08:20']);
  expect(runs).toEqual(['A 08:00, C 08:20']);
});

test('a trip that is timed only at its ends still runs when an end has no position', async () => {
  const { runs } = await readLine({ B: [0, 0, { stop_lat: 'NULL' }] }, [
    'Red: B 08:00, A -, C 08:20',
  ]);
  expect(runs).toEqual(['A 08:00, C 08:20']);
});

test('a whole line that has lost its sign is reported', async () => {
  const stops = { B: [5000, 0], X: [0, 0, LOST_SIGN], Y: [0, 900, LOST_SIGN] };
  const { warnings } = await readLine(stops, [...LINE, 'Blue: X 08:00, Y 08:05']);
  expect(warnings).toContainEqual(expect.stringContaining('stops.txt lines 5, 6: the position'));
});

test('a distant town that a fast train has time to reach is kept', async () => {
  const trips = ['Red: A 08:00, C 08:20, Far 10:20'];
  expect(await readLine({ Far: [0, 600_000] }, trips)).toMatchObject({
    runs: ['A 08:00, C 08:20, Far 10:20'],
    warnings: [],
  });
});

test("one trip's wrong time does not take a distant town from the others", async () => {
  const trips = ['Red: A 06:00, Far 06:01', 'Red: A 07:00, Far 09:00', 'Red: A 08:00, Far 10:00'];
  expect((await readLine({ Far: [0, 200_000] }, trips)).runs).toHaveLength(3);
});

describe('a station', () => {
  const platform = (east, north) => [east, north, { parent_station: 'P' }];

  test('takes back a platform that lies over 2 km from it and its other platforms', async () => {
    const feed = await readLine({ P: STATION, B: platform(5000, 2100), B2: platform(5000, 20) });
    expect(secondStop(feed)).toMatchObject(metres(5000));
  });

  test('lies at its platforms when none is within 2 km of the parent', async () => {
    const feed = await readLine({ P: STATION, B: platform(5000, 2100), B2: platform(5000, 2200) });
    expect(secondStop(feed)).toMatchObject(metres(5000, 2100));
  });

  test('with no position still gives its platforms their name', async () => {
    const P = [0, 0, { ...STATION[2], stop_lat: '', stop_lon: '' }];
    expect(secondStop(await readLine({ P, B: platform(5000, 0) })).parent.name).toBe('Park');
  });
});
