import {
  arrives,
  leaves,
  liveNetwork,
  skips,
  TRIP,
  update,
} from '../../../__tests__/support/liveNetwork';

const trips = [
  'Red: A 08:10, B 08:20, C 08:30, D 08:40',
  'Red: A 09:10, B 09:20, C 09:30, D 09:40',
  'Red: A 08:40, B 08:50, C 09:00',
  'Red: D 09:00, C 09:10, B 09:20, A 09:30',
  'Blue: Y 12:00, Z 12:10',
];
const EVERY_TRAIN = { listsEveryTrain: true };
const UNKNOWN = { tripId: 'extra', routeId: 'Red' };
const A_TO_B = [leaves('A', '08:11'), leaves('B', '08:21')];

/** Each board that a train is live on, as in `A to D`. */
async function liveRows(train, source) {
  const live = await liveNetwork({ trips, source });
  live.publish(train);
  const boards = await Promise.all(['A', 'B', 'C', 'D'].map(live.departures));
  return boards
    .flat()
    .filter(row => row.estimatedAt)
    .map(row => `${row.stop.name} to ${row.headsign}`);
}

describe('a timetabled train', () => {
  test('ends at its last listed stop in a feed that lists whole trips', async () => {
    expect(await liveRows(update('Red-08:10', ...A_TO_B), EVERY_TRAIN)).toEqual(['A to B']);
  });

  test('goes on past its last listed stop in any other feed', async () => {
    expect(await liveRows(update('Red-08:10', ...A_TO_B))).toEqual(['A to D', 'B to D', 'C to D']);
  });

  test('ends early when its last calls are skipped', async () => {
    expect(await liveRows(update('Red-08:10', ...A_TO_B, skips('C'), skips('D')))).toEqual([
      'A to B',
    ]);
  });

  test('departs from its usual last stop when it runs on past it', async () => {
    const train = update(
      'Red-08:40',
      leaves('B', '08:50'),
      leaves('C', '09:00'),
      leaves('D', '09:10'),
    );
    expect(await liveRows(train, EVERY_TRAIN)).toEqual(['B to D', 'C to D']);
  });
});

describe('a train that matches no run', () => {
  test('ends at its last listed stop in a feed that lists whole trips', async () => {
    expect(await liveRows(update(UNKNOWN, ...A_TO_B), EVERY_TRAIN)).toEqual(['A to B']);
  });

  test('ends at its last listed stop when it is a new trip', async () => {
    const trip = { ...UNKNOWN, scheduleRelationship: TRIP.new };
    expect(await liveRows(update(trip, ...A_TO_B))).toEqual(['A to B']);
  });

  test('ends where it arrives and does not leave when it is an added trip', async () => {
    const trip = { ...UNKNOWN, scheduleRelationship: TRIP.added };
    expect(await liveRows(update(trip, leaves('A', '08:11'), arrives('B', '08:21')))).toEqual([
      'A to B',
    ]);
  });

  test("goes to its line's usual end when only its next stops are listed", async () => {
    const train = update(UNKNOWN, arrives('A', '08:11'), arrives('B', '08:21'));
    expect(await liveRows(train)).toEqual(['A to D', 'B to D']);
  });

  test("does not depart from its line's end", async () => {
    const train = update(UNKNOWN, arrives('C', '08:11'), arrives('D', '08:21'));
    expect(await liveRows(train)).toEqual(['C to D']);
  });

  test('ends at its last listed stop when that is off its line', async () => {
    const train = update(UNKNOWN, leaves('A', '08:11'), leaves('Z', '08:21'));
    expect(await liveRows(train)).toEqual(['A to Z']);
  });

  test('goes by its direction when it lists one stop', async () => {
    expect(await liveRows(update({ ...UNKNOWN, directionId: 1 }, leaves('B', '08:03')))).toEqual([
      'B to A',
    ]);
  });

  test("shows the line's name where it could be going either way", async () => {
    expect(await liveRows(update(UNKNOWN, leaves('B', '08:03')))).toEqual(['B to Red']);
  });

  test('does not depart where it could be ending its trip', async () => {
    expect(await liveRows(update(UNKNOWN, leaves('D', '08:03')))).toEqual([]);
  });
});
