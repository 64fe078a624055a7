import { metres, tinyGtfs } from '../../__tests__/support/tinyNetwork';
import { boundsAround } from '../../src/transit/geo';
import { ONE_TRIP, readTiny } from '../__tests__/support';

const runsOf = async network => (await readTiny(network)).runs;
const warningsOf = async network => (await readTiny(network)).warnings;

const [HEADER, CALL_A, CALL_B] = tinyGtfs({ trips: ONE_TRIP })['stop_times.txt'].split('\n');
const stopTimes = (...rows) => ({ files: { 'stop_times.txt': [HEADER, ...rows].join('\n') } });
const frequencies = (...rows) => ({
  files: { 'frequencies.txt': ['trip_id,start_time,end_time,headway_secs', ...rows].join('\n') },
});

describe('calls', () => {
  test('times keep their seconds', async () => {
    const trips = ['Red: A 08:00:20, B 08:10:50'];
    expect(await runsOf({ trips })).toEqual(['A 08:00:20, B 08:10:50']);
  });

  test('calls follow stop_sequence, not the order of the file', async () => {
    expect(await runsOf(stopTimes(CALL_B, CALL_A))).toEqual(['A 08:00, B 08:10']);
  });

  test('a call that is listed twice counts once', async () => {
    expect(await runsOf(stopTimes(CALL_A, CALL_B, CALL_A))).toEqual(['A 08:00, B 08:10']);
  });

  test('a repeated stop_sequence costs only its later row', async () => {
    expect(await readTiny(stopTimes(CALL_A, 'Red-08:00,B,1,8:05:00,', CALL_B))).toMatchObject({
      runs: ['A 08:00, B 08:10'],
      warnings: [expect.stringContaining('stop_times.txt line 3: left out 1 row with a repeated')],
    });
  });

  test('a second trip under the same id does not lengthen the first', async () => {
    const second = ['A,1,9:00:00,', 'B,2,9:10:00,', 'A,3,9:20:00,'].map(row => `Red-08:00,${row}`);
    expect(await runsOf(stopTimes(CALL_A, CALL_B, ...second))).toEqual(['A 08:00, B 08:10']);
  });

  test('a call with one of its two times has that time for both', async () => {
    const network = stopTimes('Red-08:00,A,1,08:00:00,', 'Red-08:00,B,2,,08:10:00');
    expect(await runsOf(network)).toEqual(['A 08:00, B 08:10']);
  });

  test('a trip with more calls than the limit is refused', async () => {
    await expect(readTiny(stopTimes(...Array(2001).fill(CALL_A)))).rejects.toThrow(
      'stop_times.txt line 2002: takes its trip past the limit of 2000 calls',
    );
  });

  test('a blank time halfway along is halfway between its neighbours', async () => {
    const trips = ['Red: A 08:00, B -, C 08:10'];
    const stops = { A: [-1000, 0], B: [0, 0], C: [1000, 0] };
    expect(await runsOf({ trips, stops })).toEqual(['A 08:00, B 08:05, C 08:10']);
  });

  test('blank times are spread by distance and rounded down', async () => {
    const trips = ['Red: A 08:00, B -, C -, D 08:01'];
    const stops = { A: [0, 0], B: [100, 0], C: [300, 0], D: [700, 0] };
    expect(await runsOf({ trips, stops })).toEqual(['A 08:00, B 08:00:08, C 08:00:25, D 08:01']);
  });

  test.each([
    ['', true],
    ['0', true],
    ['1', false],
    ['2', true],
    ['3', true],
  ])('riders can use a call with pick-up and drop-off type "%s": %s', async (type, isAllowed) => {
    const { trips } = await readTiny(
      stopTimes(`Red-08:00,A,1,8:00:00,,${type},`, `Red-08:00,B,2,8:10:00,,,${type}`),
    );
    const { canBoard, canAlight } = trips[0].stopList;
    expect([canBoard[0], canAlight[1]]).toEqual([isAllowed, isAllowed]);
  });
});

describe('what is left out', () => {
  describe.each([
    ['fewer than two calls', 'trips.txt line 2', { trips: ['Red: A 08:00'] }],
    ['an unknown stop', 'stop_times.txt line 3', stopTimes(CALL_A, CALL_B.replace(',B,', ',Z,'))],
    [
      'an unknown route',
      'trips.txt line 2',
      { files: { 'routes.txt': 'route_id,route_type\nX,3' } },
    ],
    ['an unknown service', 'trips.txt line 2', { trips: [[ONE_TRIP[0], { service_id: 'X' }]] }],
    ['no first or last time', 'stop_times.txt line 4', { trips: ['Red: A 08:00, B 08:10, C -'] }],
    ['times that run backwards', 'stop_times.txt line 3', { trips: ['Red: A 23:50, B 00:10'] }],
  ])('a trip with %s', (fault, place, network) => {
    test('is left out', async () => {
      expect(await runsOf(network)).toEqual([]);
    });

    test('is reported with its file and line', async () => {
      expect(await warningsOf(network)).toEqual([`x.zip: ${place}: left out 1 trip with ${fault}`]);
    });
  });

  test('trips with the same fault are counted in one warning', async () => {
    expect(await warningsOf({ trips: ['Red: A 09:00', 'Red: A 10:00', ...ONE_TRIP] })).toEqual([
      'x.zip: trips.txt lines 2, 3: left out 2 trips with fewer than two calls',
    ]);
  });

  test('calls of a trip that trips.txt lacks are reported', async () => {
    expect(await warningsOf(stopTimes(CALL_A, CALL_B, 'Lost,A,1,9:00:00,'))).toEqual([
      'x.zip: stop_times.txt line 4: left out 1 row with an unknown trip',
    ]);
  });

  test('a shape that shapes.txt lacks is reported', async () => {
    expect(await warningsOf({ trips: [[ONE_TRIP[0], { shape_id: 'lost' }]] })).toEqual([
      expect.stringContaining('trips.txt line 2: shapes.txt lacks the shape'),
    ]);
  });
});

describe('frequencies', () => {
  test('a run starts at start_time and each headway after it, before end_time', async () => {
    expect(await runsOf(frequencies('Red-08:00,06:00:00,07:00:00,1800'))).toEqual([
      'A 06:00, B 06:10',
      'A 06:30, B 06:40',
    ]);
  });

  test('a start that two periods share is one run', async () => {
    const periods = ['Red-08:00,06:00:00,06:30:01,1800', 'Red-08:00,06:30:00,07:00:00,1800'];
    expect(await runsOf(frequencies(...periods))).toHaveLength(2);
  });

  test('a period of a trip that trips.txt lacks is reported', async () => {
    expect(await warningsOf(frequencies('Lost,06:00:00,07:00:00,600'))).toEqual([
      'x.zip: frequencies.txt line 2: left out 1 row with an unknown trip',
    ]);
  });

  test.each([
    ['a headway of zero', '06:00:00,07:00:00,0', 'headway_secs "0" is not at least the limit'],
    ['a headway of one second', '06:00:00,07:00:00,1', 'headway_secs "1" is not at least'],
    ['an end before its start', '23:00:00,00:30:00,600', 'end_time "00:30:00" is not after'],
  ])('a period with %s is reported and gives no run', async (_, period, cause) => {
    expect(await readTiny(frequencies(`Red-08:00,${period}`))).toMatchObject({
      runs: [],
      warnings: [expect.stringContaining(`frequencies.txt line 2: ${cause}`)],
    });
  });

  test('more runs than the limit are refused', async () => {
    const periods = Array(24).fill('Red-08:00,00:00:00,240:00:00,10');
    await expect(readTiny(frequencies(...periods))).rejects.toThrow(
      'x.zip: frequencies.txt gives more than the limit',
    );
  });
});

describe('clipping', () => {
  const clipped = {
    definition: { clip: boundsAround(metres(0), 5000) },
    stops: { A: [0, 0], B: [1000, 0] },
    trips: ['IC: Far 07:00, A 08:00, B 08:10, Away 09:00'],
  };

  test('calls outside the box are cut', async () => {
    expect(await runsOf(clipped)).toEqual(['A 08:00, B 08:10']);
  });

  test('a trip with one call in the box is dropped with no warning', async () => {
    const trips = ['IC: Far 07:00, A 08:00'];
    expect(await readTiny({ ...clipped, trips })).toMatchObject({ runs: [], warnings: [] });
  });

  test('a cut trip is still signed for where it really ends', async () => {
    expect((await readTiny(clipped)).trips[0].headsigns).toEqual([[0, 'Away']]);
  });

  test("a frequency counts from the trip's first stop, though that is outside the box", async () => {
    const network = { ...clipped, ...frequencies('IC-07:00,10:00:00,10:30:00,1800') };
    expect(await runsOf(network)).toEqual(['A 11:00, B 11:10']);
  });
});
