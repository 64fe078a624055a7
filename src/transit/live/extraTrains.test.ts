import { leaves, liveNetwork, TRIP, update } from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';

const trips = [
  ['Red: A 08:10, B 08:20, C 08:30', { direction_id: 1 }],
  'Blue: Y 12:00, Z 12:10',
  ['Green: A 08:05, B 08:15', { service_id: 'monday' }],
];
const ADDED = { tripId: 'extra', routeId: 'Red', scheduleRelationship: TRIP.added };

async function callsAt(stopIds, tripUpdate, network) {
  const live = await liveNetwork({ trips, ...network });
  live.publish(tripUpdate);
  return (await live.feed.getDepartures(stopIds)).calls;
}

test("an unmatched train is headed for its last stop, in its line's direction", async () => {
  expect(
    await callsAt(['x:A'], update(ADDED, leaves('A', '08:05'), leaves('B', '08:15'))),
  ).toMatchObject([{ route: { id: 'x:Red' }, runCall: null, headsign: 'B', direction: 1 }]);
});

test('an unmatched train keeps one id at every stop', async () => {
  const calls = await callsAt(
    ['x:A', 'x:B'],
    update(ADDED, leaves('A', '08:05'), leaves('B', '08:15')),
  );
  expect(calls.map(call => call.tripId)).toEqual(['x:extra', 'x:extra']);
});

test('an unmatched train does not depart from its last stop', async () => {
  const calls = await callsAt(['x:B'], update(ADDED, leaves('A', '08:05'), leaves('B', '08:15')));
  expect(calls).toMatchObject([{ departureAt: null }]);
});

describe('an unmatched train that lists one stop', () => {
  const FROM_B = update(ADDED, leaves('B', '08:03'));
  const BOTH_WAYS = { trips: [...trips, ['Red: C 09:00, B 09:10, A 09:20', { direction_id: 0 }]] };

  test('departs from the middle of its line', async () => {
    expect(await callsAt(['x:B'], FROM_B)).toMatchObject([{ departureAt: at('08:03') }]);
  });

  test('is headed for where the line ends in its direction', async () => {
    const train = update({ ...ADDED, directionId: 0 }, leaves('B', '08:03'));
    expect(await callsAt(['x:B'], train, BOTH_WAYS)).toMatchObject([
      { headsign: 'A', direction: 0 },
    ]);
  });

  test("shows the line's name where it could be going either way", async () => {
    expect(await callsAt(['x:B'], FROM_B, BOTH_WAYS)).toMatchObject([{ headsign: 'Red' }]);
  });

  test.each([
    ['from a stop where its line turns back', update(ADDED, leaves('C', '08:03')), BOTH_WAYS],
    ['with only an arrival', update(ADDED, { stopId: 'B', arrival: { time: at('08:03') } }), {}],
    ['in a feed that lists every train', FROM_B, { source: { listsEveryTrain: true } }],
  ])('does not depart %s', async (_, train, network) => {
    expect(await callsAt(['x:B', 'x:C'], train, network)).toMatchObject([{ departureAt: null }]);
  });
});

test('an added train shows at a stop that its line does not serve', async () => {
  const calls = await callsAt(['x:Y'], update(ADDED, leaves('Y', '08:05'), leaves('C', '08:15')));
  expect(calls).toMatchObject([{ route: { id: 'x:Red' }, headsign: 'C' }]);
});

test('a new trip is not the timetabled trip of the same id', async () => {
  const trip = { tripId: 'Red-08:10', routeId: 'Red', scheduleRelationship: TRIP.new };
  const calls = await callsAt(['x:A'], update(trip, leaves('A', '08:05'), leaves('B', '08:15')));
  expect(calls).toMatchObject([{ runCall: null }]);
});

test("a train with no route takes that of its trip, though that is another day's", async () => {
  const train = update('Green-08:05', leaves('A', '08:06'), leaves('B', '08:16'));
  expect(await callsAt(['x:A'], train)).toMatchObject([
    { route: { id: 'x:Green' }, departureAt: at('08:06') },
  ]);
});

test('a train with no known trip and no route is ignored', async () => {
  expect(await callsAt(['x:A'], update('who', leaves('A', '08:05'), leaves('B', '08:15')))).toEqual(
    [],
  );
});

test("yesterday's added train is ignored", async () => {
  const calls = ['A', 'B'].map(stop => leaves(stop, '08:05', '2027-01-07'));
  expect(await callsAt(['x:A'], update(ADDED, ...calls))).toEqual([]);
});
