import {
  encodeFields,
  late,
  leaves,
  liveNetwork,
  update,
} from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';

/** No trip uses platform 3. */
const NETWORK = {
  trips: ['Red: P1 08:10, B 08:20', 'Red: P2 12:00, B 12:10'],
  stops: {
    P: [0, 0, { location_type: 1 }],
    P1: [0, 0, { parent_station: 'P', platform_code: '1' }],
    P2: [0, 5, { parent_station: 'P', platform_code: '2' }],
    P3: [0, 9, { parent_station: 'P', platform_code: '3' }],
  },
};

async function departuresOf(tripId, ...stopUpdates) {
  const live = await liveNetwork(NETWORK);
  live.publish(update({ tripId, routeId: 'Red' }, ...stopUpdates));
  return live.departures('P1');
}

describe.each([
  ['another timetabled platform', '2'],
  ['a platform that no trip uses', '3'],
])('%s', (_, platform) => {
  const FROM_THERE = [leaves(`P${platform}`, '08:11'), leaves('B', '08:21')];

  test('shows for a train that is assigned to it', async () => {
    const moved = { ...late('P1', 0), stopTimeProperties: { assignedStopId: `P${platform}` } };
    expect(await departuresOf('Red-08:10', moved)).toMatchObject([{ platform }]);
  });

  test('shows once for a train that is listed at it', async () => {
    expect(await departuresOf('Red-08:10', ...FROM_THERE)).toMatchObject([{ platform }]);
  });

  test('shows for a train that the timetable lacks', async () => {
    expect(await departuresOf('extra', ...FROM_THERE)).toMatchObject([
      { platform: '1' },
      { platform },
    ]);
  });
});

test("a track from the extension of New York's railroads replaces the platform", async () => {
  const live = await liveNetwork(NETWORK);
  const stopUpdate = { 3: { 2: at('08:11') }, 4: 'P1', 1005: { 1: '17', 2: 'On-Time' } };
  live.answer = encodeFields({
    1: { 1: '2.0' },
    2: { 1: 'id', 3: { 1: { 1: 'Red-08:10' }, 2: stopUpdate } },
  });
  expect(await live.departures('P1')).toMatchObject([{ platform: '17' }]);
});
