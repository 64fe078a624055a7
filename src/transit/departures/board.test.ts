import { at, stationOf, tinyNetwork } from '../../../__tests__/support/tinyNetwork';
import { clockTime, dayAndTime } from '../time/format';
import { buildBoard, nextDeparture } from './board';
import { countdownMinutes } from './countdown';
import { readSchedules } from './schedule';

async function scheduleAt(stop, network) {
  const timetable = await tinyNetwork(network);
  const [schedule] = await readSchedules(timetable, [await stationOf(timetable, stop)]);
  return { timetable, schedule };
}

/** One text for each line and direction. */
async function boardAt(stop, now, network) {
  const { timetable, schedule } = await scheduleAt(stop, network);
  const describe = ({ scheduledAt, headsign }) =>
    `${clockTime(timetable.info.zone, scheduledAt)} ${headsign}`;
  return buildBoard(timetable, schedule, now).map(
    ({ route, departures }) => `${route.shortName}: ${departures.map(describe).join(', ')}`,
  );
}

const FRIDAY_NIGHT = { trips: [['Owl: A 25:10, B 25:30', { service_id: 'friday' }]] };

test('a board runs from now to 90 minutes ahead, both ends included', async () => {
  const trips = ['07:59:59', '08:00', '09:30', '09:30:01'].map(time => `Red: A ${time}, B 10:00`);
  expect(await boardAt('A', at('08:00'), { trips })).toEqual(['Red: 08:00 B, 09:30 B']);
});

test("a trip's last call is not a departure", async () => {
  expect(await boardAt('B', at('08:00'), { trips: ['Red: A 08:00, B 08:10'] })).toEqual([]);
});

test('a call with no pick-up is not a departure', async () => {
  const trips = ['Red: A 08:00, B 08:10 no-pickup, C 08:20'];
  expect(await boardAt('B', at('08:00'), { trips })).toEqual([]);
});

test('identical runs of a line count once', async () => {
  const trips = ['one', 'two'].map(id => ['Red: A 08:00, B 08:10', { trip_id: id }]);
  expect(await boardAt('A', at('08:00'), { trips })).toEqual(['Red: 08:00 B']);
});

test('a loop departs on each of its visits', async () => {
  const trips = ['Loop: A 08:00, B 08:05, A 08:10, C 08:15'];
  expect(await boardAt('A', at('08:00'), { trips })).toEqual(['Loop: 08:00 C, 08:10 C']);
});

test('each direction of a line has its own row', async () => {
  const trips = [
    ['Red: A 08:00, B 08:10, C 08:20', { direction_id: 0 }],
    ['Red: C 08:01, B 08:11, A 08:21', { direction_id: 1 }],
  ];
  expect(await boardAt('B', at('08:00'), { trips })).toEqual(['Red: 08:10 C', 'Red: 08:11 A']);
});

test('a trip that goes out and comes back has a row for each side of the street', async () => {
  const trips = ['Red: A 08:00, East 08:05, Z 08:10, West 08:15, A 08:20'];
  const stops = { East: [0, 0, { stop_name: 'Mill' }], West: [20, 0, { stop_name: 'Mill' }] };
  expect(await boardAt('East', at('08:00'), { trips, stops })).toEqual([
    'Red: 08:05 A',
    'Red: 08:15 A',
  ]);
});

test('a short run shows its own destination', async () => {
  const trips = [
    ['Red: A 08:00, M 08:10', { direction_id: 0 }],
    ['Red: A 08:05, M 08:15, Z 08:25', { direction_id: 0 }],
  ];
  expect(await boardAt('A', at('08:00'), { trips })).toEqual(['Red: 08:00 M, 08:05 Z']);
});

test("a stop's own headsign wins over the trip's", async () => {
  const call = (stop, time, headsign) => ({
    trip_id: 'Red-08:00',
    stop_id: stop,
    stop_sequence: stop.charCodeAt(0),
    arrival_time: time,
    departure_time: time,
    stop_headsign: headsign,
  });
  const network = {
    trips: [['Red: A 08:00, B 08:10, C 08:20', { trip_headsign: 'Downtown' }]],
    tables: {
      'stop_times.txt': [
        call('A', '08:00:00'),
        call('B', '08:10:00', 'Airport'),
        call('C', '08:20:00'),
      ],
    },
  };
  expect(await boardAt('B', at('08:00'), network)).toEqual(['Red: 08:10 Airport']);
});

test("Friday's 25:10 is on the board early on Saturday", async () => {
  expect(await boardAt('A', at('00:50', '2027-01-09'), FRIDAY_NIGHT)).toEqual(['Owl: 01:10 B']);
});

test("Friday's 25:10 is not on the board early on Friday", async () => {
  expect(await boardAt('A', at('00:50'), FRIDAY_NIGHT)).toEqual([]);
});

test("a package's first day has the runs that began days before it", async () => {
  const network = {
    trips: [['Zephyr: A 14:00, B 80:30, C 86:00', { service_id: 'friday' }]],
    firstDay: '2027-01-11',
  };
  expect(await boardAt('B', at('08:00', '2027-01-11'), network)).toEqual(['Zephyr: 08:30 C']);
});

test('a headway line runs until just before its end time', async () => {
  const frequency = {
    trip_id: 'Red-06:00',
    start_time: '06:00:00',
    end_time: '07:00:00',
    headway_secs: 600,
  };
  const network = { trips: ['Red: A 06:00, B 06:05'], tables: { 'frequencies.txt': [frequency] } };
  expect(await boardAt('A', at('06:35'), network)).toEqual(['Red: 06:40 B, 06:50 B']);
});

test('a countdown drops the part of a minute that is left over', () => {
  expect(countdownMinutes({ scheduledAt: at('08:05:59'), estimatedAt: null }, at('08:00'))).toBe(5);
});

test('a countdown runs to the live time where there is one', () => {
  expect(
    countdownMinutes({ scheduledAt: at('08:00'), estimatedAt: at('08:07') }, at('08:03')),
  ).toBe(4);
});

test('a canceled train that has emptied the board is not named as the next', async () => {
  const trips = ['Red: A 08:20, B 08:30', 'Red: A 12:00, B 12:10'];
  const { timetable, schedule } = await scheduleAt('A', { trips });
  expect(nextDeparture(timetable, [schedule], 'all', at('08:00')).scheduledAt).toBe(at('12:00'));
});

test('after the last run, the next departure is the first of tomorrow', async () => {
  const { timetable, schedule } = await scheduleAt('A', { trips: ['Red: A 05:12, B 05:30'] });
  const next = nextDeparture(timetable, [schedule], 'all', at('22:00'));
  expect(dayAndTime(timetable.info.zone, next.scheduledAt, at('22:00'))).toBe('Tomorrow 05:12');
});
