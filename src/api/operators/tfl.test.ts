import { range } from 'es-toolkit/math';
import { liveNetwork } from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';
import { isoInstant } from '../../transit/time/units';

const source = {
  format: 'tfl',
  url: 'https://operator.example/StopPoint',
  lines: { victoria: 'VIC' },
  listsEveryTrain: true,
};

const trips = [
  ['VIC: 9400ZZLUSOU1 08:00, 9400ZZLUMID1 08:05, 9400ZZLUNOR1 08:10', { direction_id: 0 }],
  ['VIC: 9400ZZLUNOR2 08:01, 9400ZZLUMID2 08:06, 9400ZZLUSOU2 08:11', { direction_id: 1 }],
];

const MIDDLE = {
  '9400ZZLUMID1': [0, 0, { stop_name: 'Middle' }],
  '9400ZZLUMID2': [5, 0, { stop_name: 'Middle' }],
};

const arrival = (time, rest) => ({
  lineId: 'victoria',
  naptanId: '940GZZLUMID',
  platformName: 'Southbound - Platform 5',
  destinationNaptanId: '940GZZLUSOU',
  destinationName: 'South Underground Station',
  expectedArrival: isoInstant(at(time)),
  timestamp: isoInstant(at('08:00')),
  ...rest,
});

async function london(answer, own) {
  return Object.assign(await liveNetwork({ trips, stops: MIDDLE, source: { ...source, ...own } }), {
    answer,
  });
}

test("a station's platforms share one request", async () => {
  const live = await london([]);
  await live.feed.getDepartures(['x:9400ZZLUMID1', 'x:9400ZZLUMID2']);
  expect(live.requests).toMatchObject([{ url: `${source.url}/940GZZLUMID/Arrivals` }]);
});

test('a rail platform with a letter belongs to its station', async () => {
  const stops = { '9100CITYLLA': [0, 0, { platform_code: 'A' }] };
  const live = await liveNetwork({ trips: ['VIC: 9100CITYLLA 08:05, B 08:10'], stops, source });
  await live.board('9100CITYLLA');
  expect(live.requests).toMatchObject([{ url: `${source.url}/910GCITYLL/Arrivals` }]);
});

test.each([
  ['whose own code ends in a digit keeps it', '9100JUNCT1', '910GJUNCT1'],
  ["that TfL knows by another code is asked for by TfL's", '9100HILLEAST', '910GHILL'],
])('a rail station %s', async (_, stopId, code) => {
  const live = await liveNetwork({
    trips: [`VIC: ${stopId} 08:05, B 08:10`],
    source: { ...source, stationCodes: { '910GHILLEAST': '910GHILL' } },
  });
  await live.board(stopId);
  expect(live.requests).toMatchObject([{ url: `${source.url}/${code}/Arrivals` }]);
});

test('an undisclosed stop is not named, even by way of its other platform', async () => {
  const live = await london([]);
  await live.feed.getDepartures(['x:9400ZZLUMID1', 'x:9400ZZLUMID2'], {
    undisclosed: ['x:9400ZZLUMID1'],
  });
  expect(live.requests).toEqual([]);
});

test('only the first eight stations are asked about', async () => {
  const codes = range(10).map(index => `9400ZZ${'ABCDEFGHIJ'[index]}`);
  const calls = codes.map((code, index) => `${code}1 08:1${index}`);
  const live = await liveNetwork({ trips: [`VIC: ${calls.join(', ')}`], source });
  await live.feed.getDepartures(codes.map(code => `x:${code}1`).reverse());
  expect(live.requests.map(({ url }) => /ZZ(.)/.exec(url)[1]).join('')).toBe('JIHGFEDC');
});

test('a train leaves from the stop that leads to its destination', async () => {
  const live = await london([arrival('08:08')]);
  const { calls } = await live.feed.getDepartures(['x:9400ZZLUMID1', 'x:9400ZZLUMID2']);
  expect(calls[0]).toMatchObject({
    stopId: 'x:9400ZZLUMID2',
    direction: 1,
    headsign: 'South',
    platform: '5',
  });
});

test('a train shows once though its destination is timetabled from two platforms', async () => {
  const live = await liveNetwork({
    trips: [
      'VIC: 9400ZZLUMID1 08:10, 9400ZZLUSOU1 08:15',
      'VIC: 9400ZZLUMID2 08:20, 9400ZZLUSOU1 08:25',
    ],
    stops: MIDDLE,
    source,
  });
  live.answer = [arrival('08:10'), arrival('08:20')];
  expect(await live.board('9400ZZLUMID1')).toEqual(['08:10 live', '08:20 live']);
});

test('a train with no destination goes the way of the others at its platform', async () => {
  const unknown = {
    destinationNaptanId: undefined,
    destinationName: undefined,
    towards: 'Check Front of Train',
  };
  const live = await london([arrival('08:03', unknown), arrival('08:08')]);
  expect(await live.board('9400ZZLUMID2')).toEqual(['08:03 live', '08:05 scheduled', '08:08 live']);
});

test('a terminus shows the timetable, not the trains that come in', async () => {
  const live = await london([
    arrival('08:08', { naptanId: '940GZZLUNOR', destinationNaptanId: '940GZZLUNOR' }),
  ]);
  expect(await live.board('9400ZZLUNOR2')).toEqual(['08:01 scheduled']);
});

test.each([
  [10, []],
  [20, []],
  [9, ['warning']],
  [6, ['severe']],
  [13, ['info']],
])('line status %d gives the alerts %j', async (statusSeverity, severities) => {
  const lineStatuses = [{ statusSeverity, statusSeverityDescription: 'Status' }];
  const live = await london([{ id: 'victoria', name: 'Victoria', lineStatuses }], {
    provides: 'alerts',
  });
  const { alerts } = await live.feed.getAlerts(['x:VIC']);
  expect(alerts.map(alert => alert.severity)).toEqual(severities);
});
