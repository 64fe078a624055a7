import { feedSettings, readTiny } from '../__tests__/support';

const STOPS = 'stop_id,stop_name,stop_lat,stop_lon\nA,Tøyen,40,-74\nB,Pier,41,-74\n';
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

  test('an optional table may be empty', async () => {
    expect(await readTiny({ files: { 'transfers.txt': '' } })).toEqual(await readTiny());
  });

  test('a row that is listed twice counts once', async () => {
    expect(await withStops(`${STOPS}B,Pier,41,-74`)).toEqual(await withStops(STOPS));
  });

  test.each([
    ['stops.txt', `${STOPS}B,Park,42,-74`, 'line 4: has the stop_id "B" of line 3'],
    ['routes.txt', 'route_id,route_type\nRed,1\nRed,3', 'line 3: has the route_id "Red" of line 2'],
    [
      'trips.txt',
      'trip_id,route_id,service_id\nT,Red,daily\nT,Red,monday',
      'line 3: has the trip_id "T"',
    ],
    [
      'calendar_dates.txt',
      'service_id,date,exception_type\nS,20270105,1\nS,20270105,2',
      'line 3: has the service_id "S" and date',
    ],
    [
      'transfers.txt',
      'from_stop_id,to_stop_id,transfer_type\nA,B,2\nA,B,3',
      'line 3: has the from_stop_id "A" and',
    ],
  ])('two different rows of %s with one key are refused', async (table, text, cause) => {
    await expect(readTiny({ files: { [table]: text } })).rejects.toThrow(`${table} ${cause}`);
  });

  test.each([
    ['location_type', 'stops.txt', 'stop_id,stop_name,stop_lat,stop_lon', 'A,A,40,-74'],
    ['direction_id', 'trips.txt', 'trip_id,route_id,service_id', 'T,Red,daily'],
    ['exception_type', 'calendar_dates.txt', 'service_id,date', 'daily,20270105'],
    ['transfer_type', 'transfers.txt', 'from_stop_id,to_stop_id', 'A,B'],
    [
      'pickup_type',
      'stop_times.txt',
      'trip_id,stop_id,stop_sequence,arrival_time,departure_time',
      'Red-08:00,A,1,,',
    ],
  ])('a value of %s that GTFS does not define is refused', async (column, table, header, row) => {
    const files = { [table]: `${header},${column}\n${row},9` };
    await expect(readTiny({ files })).rejects.toThrow(
      `${table} line 2: ${column} "9" is not one of`,
    );
  });

  test('a row with no id is refused', async () => {
    await expect(withStops(`${STOPS},Park,42,-74`)).rejects.toThrow('stop_id "" is not filled in');
  });

  test('agencies of one feed in different time zones are refused', async () => {
    const files = { 'agency.txt': 'agency_name,agency_timezone\nA,Europe/Oslo\nB,Asia/Tokyo' };
    await expect(readTiny({ files })).rejects.toThrow('line 3: agency_timezone "Asia/Tokyo"');
  });
});
