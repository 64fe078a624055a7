import {
  arrives,
  late,
  leaves,
  liveNetwork,
  TRIP,
  update,
} from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';
import { parseDay } from '../time/units';

const trips = [
  ['Red: A 08:10, B 08:20', { trip_id: '123', trip_short_name: '8801', direction_id: 1 }],
  ['Red: A 08:30, B 08:40', { trip_id: '124', trip_short_name: '8803', direction_id: 1 }],
];

const HEADWAY = {
  trips: ['Red: A 08:10, B 08:15'],
  tables: {
    'frequencies.txt': [
      { trip_id: 'Red-08:10', start_time: '08:10:00', end_time: '08:40:00', headway_secs: 1200 },
    ],
  },
};

async function boardOf(network, ...updates) {
  const live = await liveNetwork(network);
  live.publish(...updates);
  return live.board('A');
}

const boardBy = (match, ...updates) => boardOf({ trips, source: { match } }, ...updates);

const TRAIN_123 = update(
  { tripId: '123', routeId: 'Red' },
  leaves('A', '08:12'),
  leaves('B', '08:22'),
);

test('the feed\'s "123" is the package\'s "x:123"', async () => {
  const [first] = await boardBy('tripId', TRAIN_123);
  expect(first).toBe('08:12 live');
});

test('a train that the feed omits stays scheduled', async () => {
  expect(await boardBy('tripId', TRAIN_123)).toContain('08:30 scheduled');
});

test('a trip that the feed lists twice shows once', async () => {
  expect(await boardBy('tripId', TRAIN_123, TRAIN_123)).toEqual(['08:12 live', '08:30 scheduled']);
});

test("tomorrow's cancellation leaves today's run alone", async () => {
  const trip = { tripId: '123', startDate: '20270109', scheduleRelationship: TRIP.canceled };
  expect(await boardBy('tripId', update(trip))).toContain('08:10 scheduled');
});

test("early on Saturday, an undated update for a daily 25:10 is for Friday's run only", async () => {
  const live = await liveNetwork({ trips: ['Owl: A 25:10, B 25:30'] });
  live.now = at('01:05', '2027-01-09');
  live.publish(update('Owl-25:10', late('A', 2)));
  const { calls } = await live.feed.getDepartures(['x:A']);
  expect(calls.map(call => call.runCall.run.serviceDay)).toEqual([parseDay('2027-01-08')]);
});

test("Saturday's 00:20 is the run that the timetable calls Friday's 24:20", async () => {
  const live = await liveNetwork({ trips: ['Owl: A 24:20, B 24:30'] });
  live.now = at('00:15', '2027-01-09');
  const trip = { tripId: 'Owl-24:20', startDate: '20270109', startTime: '00:20:00' };
  live.publish(
    update(trip, leaves('A', '00:22', '2027-01-09'), leaves('B', '00:32', '2027-01-09')),
  );
  expect(await live.board('A')).toEqual(['00:22 live']);
});

test('a start time picks one run of a headway trip', async () => {
  const train = update({ tripId: 'Red-08:10', startTime: '08:30:00' }, late('A', 1));
  expect(await boardOf(HEADWAY, train)).toEqual(['08:10 scheduled', '08:31 live']);
});

test('a headway run that starts off the timetable takes the place of the nearest', async () => {
  const train = update({ tripId: 'Red-08:10', startTime: '08:32:00' }, leaves('A', '08:33'));
  expect(await boardOf(HEADWAY, train)).toEqual(['08:10 scheduled', '08:33 live']);
});

test('a delay means nothing for a headway run that starts off the timetable', async () => {
  const train = update({ tripId: 'Red-08:10', startTime: '08:32:00' }, late('A', 1));
  expect(await boardOf(HEADWAY, train)).toEqual(['08:10 scheduled', '08:30 scheduled']);
});

test('a duplicated trip runs beside its original', async () => {
  const copy = {
    ...update({ tripId: '123', scheduleRelationship: TRIP.duplicated }, late('A', 1)),
    tripProperties: { tripId: 'extra', startDate: '20270108', startTime: '08:20:00' },
  };
  expect(await boardBy('tripId', copy)).toEqual([
    '08:10 scheduled',
    '08:21 live',
    '08:30 scheduled',
  ]);
});

test("a train number is read from the entity's id", async () => {
  const train = { ...update('unrelated', late('A', 4)), id: '8803' };
  expect(await boardBy('trainNumber', train)).toEqual(['08:10 scheduled', '08:34 live']);
});

test('with no trip id, route, direction and start find the run', async () => {
  const trip = { routeId: 'Red', directionId: 1, startDate: '20270108', startTime: '08:30:00' };
  expect(await boardBy('startTime', update(trip, late('A', 4)))).toEqual([
    '08:10 scheduled',
    '08:34 live',
  ]);
});

test('an origin time that is half a minute off still finds its run', async () => {
  const train = update({ tripId: '051050_Red..S03R', routeId: 'Red' }, leaves('A', '08:34'));
  expect(await boardBy('originTime', train)).toEqual(['08:10 scheduled', '08:34 live']);
});

test('an origin time does not match a run in the other direction', async () => {
  const train = update({ tripId: '051000_Red..N', routeId: 'Red' }, leaves('A', '08:34'));
  expect(await boardBy('originTime', train)).toEqual([
    '08:10 scheduled',
    '08:30 scheduled',
    '08:34 live',
  ]);
});

test('an origin time does not match a train that set out from somewhere else', async () => {
  const train = update({ tripId: '049000_Red..S', routeId: 'Red' }, leaves('A', '08:55'));
  expect(await boardBy('originTime', train)).toContain('08:10 scheduled');
});

test('an origin time does not match a train that is further on than the run could be', async () => {
  const train = update({ tripId: '051000_Red..S', routeId: 'Red' }, leaves('A', '08:12'));
  expect(await boardBy('originTime', train)).toContain('08:30 scheduled');
});

test('a train does not wait for the time of a run that is merely the nearest', async () => {
  const train = update({ tripId: '?', routeId: 'Red' }, arrives('A', '08:08'));
  expect(await boardBy('nearestTime', train)).toEqual(['08:08 live', '08:30 scheduled']);
});

describe('of two trains near one run', () => {
  async function departures() {
    const live = await liveNetwork({ trips, source: { match: 'nearestTime' } });
    const train = (tripId, time) =>
      update({ tripId, routeId: 'Red' }, leaves('A', time), leaves('B', '08:25'));
    live.publish(train('one', '08:07'), train('two', '08:11'));
    return live.departures('A');
  }

  test('the nearer train takes the run', async () => {
    expect((await departures()).filter(row => row.runCall)).toMatchObject([
      { liveTripId: 'x:123', estimatedAt: at('08:11') },
      { liveTripId: null },
    ]);
  });

  test('the further train is shown as an extra one', async () => {
    expect((await departures()).filter(row => !row.runCall)).toMatchObject([
      { liveTripId: 'x:one' },
    ]);
  });
});

test('a trip id from a newer edition falls back to line, stop and planned time', async () => {
  const call = { stopId: 'A', departure: { time: at('08:29'), delay: 19 * 60 } };
  const train = update({ tripId: 'renumbered', routeId: 'Red' }, call);
  expect(await boardBy('tripIdOrPlannedTime', train)).toEqual(['08:29 live', '08:30 scheduled']);
});
