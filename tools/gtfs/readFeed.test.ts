import { feedSettings, ONE_TRIP, readTiny } from '../__tests__/support';

const STOPS = 'stop_id,stop_name,stop_lat,stop_lon\nA,Tøyen,40,-74\nB,Pier,40.1,-74\n';
const REQUIRED_TABLES = ['agency.txt', 'routes.txt', 'trips.txt', 'stops.txt', 'stop_times.txt'];

const withStops = (stops, definition) => readTiny({ files: { 'stops.txt': stops }, definition });

test("ids begin with the feed's name", async () => {
  const [{ name, route, stopList }] = (await readTiny()).trips;
  expect([name.id, route.id, stopList.stops[0].id]).toEqual(['x:Red-08:00', 'x:Red', 'x:A']);
});

describe('text', () => {
  test('a byte-order mark is passed over', async () => {
    expect((await withStops(`\ufeff${STOPS}`)).runs).toEqual(['Tøyen 08:00, Pier 08:10']);
  });

  test("bytes that are not UTF-8 stop the build with the file's name", async () => {
    await expect(withStops(Buffer.from(STOPS, 'latin1'))).rejects.toThrow(
      'x.zip: stops.txt: is not UTF-8 text',
    );
  });

  test("a definition can name the feed's encoding", async () => {
    const bytes = Buffer.from(STOPS.replace('Pier', 'King\x92s'), 'latin1');
    const { runs } = await withStops(bytes, feedSettings({ encoding: 'windows-1252' }));
    expect(runs).toEqual(['Tøyen 08:00, King’s 08:10']);
  });
});

describe('tables', () => {
  test.each(REQUIRED_TABLES)('a feed with no %s is refused', async table => {
    await expect(readTiny({ files: { [table]: null } })).rejects.toThrow(
      `x.zip: ${table} is missing`,
    );
  });

  test.each(REQUIRED_TABLES)('a feed with an empty %s is refused', async table => {
    await expect(readTiny({ files: { [table]: '' } })).rejects.toThrow(
      `x.zip: ${table} has no rows`,
    );
  });

  test('an optional table with not even a header costs nothing, and is reported', async () => {
    expect(await readTiny({ files: { 'frequencies.txt': '' } })).toEqual({
      ...(await readTiny()),
      warnings: [expect.stringContaining('frequencies.txt line 1: the file is empty')],
    });
  });

  test('a row that is listed twice counts once', async () => {
    expect(await withStops(`${STOPS}B,Pier,40.1,-74`)).toEqual(await withStops(STOPS));
  });
});

describe('typos', () => {
  const TRIPS = 'trip_id,route_id,service_id,direction_id\nRed-08:00,Red,daily';
  const DATES = 'service_id,date,exception_type\ndaily,20270105';
  const CALLS =
    'trip_id,stop_id,stop_sequence,arrival_time,departure_time,pickup_type\nRed-08:00,B,2,8:10:00,\nRed-08:00,A,1,8:00:00';

  const readWith = (table, text) => readTiny({ files: { 'stops.txt': STOPS, [table]: text } });
  const keepsTheTripAndSays = warning => ({
    runs: ['Tøyen 08:00, Pier 08:10'],
    warnings: [expect.stringContaining(`x.zip: ${warning}`)],
  });

  test.each([
    ['stops.txt', `${STOPS}B,Park,42,-74`, 'line 4: stop_id "B"'],
    ['routes.txt', 'route_id,route_type\nRed,1\nRed,3', 'line 3: route_id "Red"'],
    ['trips.txt', `${TRIPS}\nRed-08:00,Blue,daily`, 'line 3: trip_id "Red-08:00"'],
    ['calendar_dates.txt', `${DATES},1\ndaily,20270105,2`, 'line 3: date "20270105"'],
    [
      'transfers.txt',
      'from_stop_id,to_stop_id,transfer_type\nA,B,2\nA,B,3',
      'line 3: to_stop_id "B"',
    ],
  ])('an id that is repeated in %s costs only its later row', async (table, text, cell) => {
    expect(await readWith(table, text)).toMatchObject(
      keepsTheTripAndSays(`${table} ${cell} is repeated`),
    );
  });

  test.each([
    ['location_type', 'stops.txt', `${STOPS.replace('\n', ',location_type\n').trim()},9`, 3],
    ['direction_id', 'trips.txt', `${TRIPS},9`, 2],
    ['exception_type', 'calendar_dates.txt', `${DATES},9`, 2],
    ['transfer_type', 'transfers.txt', 'from_stop_id,to_stop_id,transfer_type\nA,B,9', 2],
    ['departure_time', 'stop_times.txt', `${CALLS},9`, 3],
    ['pickup_type', 'stop_times.txt', `${CALLS},,9`, 3],
  ])('a %s of 9 is reported and costs no trip', async (column, table, text, line) => {
    expect(await readWith(table, text)).toMatchObject(
      keepsTheTripAndSays(`${table} line ${line}: ${column} "9" is not`),
    );
  });

  test('a stop with no name is called by its id, and is reported', async () => {
    expect(await withStops(STOPS.replace('Pier', ''))).toMatchObject({
      runs: ['Tøyen 08:00, B 08:10'],
      warnings: [expect.stringContaining('stops.txt line 3: stop_id "B" has no stop_name')],
    });
  });

  test('a row with no id costs only itself', async () => {
    expect(await withStops(`${STOPS},Park,42,-74`)).toMatchObject(
      keepsTheTripAndSays('stops.txt line 4: stop_id "" is not filled in'),
    );
  });

  test('a row of transfers.txt, which is read twice, is reported once', async () => {
    const text = 'from_stop_id,to_stop_id,transfer_type\nA,B,2,120';
    expect(await readWith('transfers.txt', text)).toMatchObject(
      keepsTheTripAndSays('transfers.txt line 2: has more cells'),
    );
  });

  test('a shape point at 0,0 is left out of its shape', async () => {
    const { trips, warnings } = await readTiny({
      trips: [[ONE_TRIP[0], { shape_id: 'S' }]],
      files: {
        'shapes.txt':
          'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\nS,40,-74,1\nS,0,0,2\nS,40.1,-74,3',
      },
    });
    expect(trips[0].shape.map(point => point.lat)).toEqual([40, 40.1]);
    expect(warnings).toEqual([expect.stringContaining('shapes.txt line 3: left out 1 point')]);
  });
});

describe('GTFS-Flex', () => {
  const HEADER = 'trip_id,stop_sequence,location_id,start_pickup_drop_off_window';

  test('a feed of only on-demand trips is refused by that name', async () => {
    const files = {
      'locations.geojson': '{}',
      'stops.txt': null,
      'stop_times.txt': `${HEADER}\nRed-08:00,1,town,8:00:00\nRed-08:00,2,town,8:00:00`,
    };
    await expect(readTiny({ files })).rejects.toThrow('x.zip: has only GTFS-Flex trips');
  });

  test('a trip that leaves its route on demand keeps its fixed calls', async () => {
    const calls = ['1,,,A,8:00:00', '2,town,8:00:00', '3,,,B,8:10:00'];
    const text = [`${HEADER},stop_id,arrival_time`, ...calls].join('\nRed-08:00,');
    expect(await readTiny({ files: { 'stop_times.txt': text } })).toMatchObject({
      runs: ['A 08:00, B 08:10'],
      warnings: [expect.stringContaining('line 3: left out 1 row with a GTFS-Flex zone')],
    });
  });
});

describe("agencies' time zones", () => {
  const inZones = (...zones) =>
    readTiny({ files: { 'agency.txt': ['agency_name,agency_timezone', ...zones].join('\nA,') } });

  test('two that keep the same time are one', async () => {
    expect(await inZones('Europe/Oslo', 'Europe/Stockholm')).toMatchObject({
      timeZoneName: 'Europe/Oslo',
      warnings: [],
    });
  });

  test("a misspelt one gives way to another agency's, and is reported", async () => {
    expect(await inZones('Europe/Olso', 'Europe/Oslo')).toMatchObject({
      timeZoneName: 'Europe/Oslo',
      warnings: [expect.stringContaining('agency.txt line 2: agency_timezone "Europe/Olso"')],
    });
  });

  test('two that keep different times are refused', async () => {
    await expect(inZones('Europe/Oslo', 'Asia/Tokyo')).rejects.toThrow(
      'line 3: agency_timezone "Asia/Tokyo" keeps other time than Europe/Oslo',
    );
  });
});
