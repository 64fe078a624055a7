import { liveNetwork } from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';
import { isoInstant } from '../../transit/time/units';

const [NORTH_SIDE, SOUTH_SIDE] = ['de:1:2:0:1', 'de:1:2:0:2'];

const NETWORK = {
  trips: [`RE1: ${NORTH_SIDE} 08:10, N 08:20`, `RE1: ${NORTH_SIDE} 08:30, N 08:40`],
  source: { format: 'efa', url: 'https://operator.example/DM?mode=direct' },
};

const event = (planned, estimated, rest) => ({
  departureTimePlanned: isoInstant(at(planned)),
  departureTimeEstimated: estimated && isoInstant(at(estimated)),
  location: { id: NORTH_SIDE },
  transportation: { number: 'RE 1', destination: { name: 'Far Away' } },
  ...rest,
});

async function ruhr(stopEvents, own) {
  const live = await liveNetwork({ ...NETWORK, ...own });
  return Object.assign(live, { answer: { version: '11', stopEvents } });
}

test("a request names the first three parts of the stop's id", async () => {
  const live = await ruhr([]);
  await live.board(NORTH_SIDE);
  expect(live.requests[0].url).toBe(`${NETWORK.source.url}&name_dm=de%3A1%3A2`);
});

test('an event is live only when it has an estimate', async () => {
  const live = await ruhr([event('08:10', '08:13'), event('08:30')]);
  expect(await live.board(NORTH_SIDE)).toEqual(['08:13 live', '08:30 scheduled']);
});

test('a train that the service misses stays scheduled', async () => {
  const live = await ruhr([event('08:30', '08:31')]);
  expect(await live.board(NORTH_SIDE)).toEqual(['08:10 scheduled', '08:31 live']);
});

test.each([{ isCancelled: true }, { realtimeStatus: ['TRIP_CANCELLED'] }])(
  '%j removes the train',
  async flag => {
    const live = await ruhr([event('08:10', undefined, flag)]);
    expect(await live.board(NORTH_SIDE)).toEqual(['08:30 scheduled']);
  },
);

test('one odd event does not spoil the others', async () => {
  const live = await ruhr([{ departureTimePlanned: 'soon' }, event('08:10', '08:13')]);
  expect(await live.board(NORTH_SIDE)).toContain('08:13 live');
});

test('the stop tells apart two trains of a line in the same minute', async () => {
  const live = await ruhr([event('08:10', '08:13', { location: { id: SOUTH_SIDE } })], {
    trips: [...NETWORK.trips, [`RE1: ${SOUTH_SIDE} 08:10, S 08:20`, { trip_id: 'south' }]],
    stops: {
      [NORTH_SIDE]: [0, 0, { stop_name: 'Markt' }],
      [SOUTH_SIDE]: [9, 0, { stop_name: 'Markt' }],
    },
  });
  const { calls } = await live.feed.getDepartures([`x:${NORTH_SIDE}`, `x:${SOUTH_SIDE}`]);
  expect(calls).toMatchObject([{ tripId: 'x:south' }]);
});

test.each([
  ['a canceled trip is gone from', 'TRIP_CANCELLED', ['canceled']],
  ['a skipped stop says nothing about', 'STOP_CANCELLED', []],
])('%s stations that were never asked about', async (_, status, statuses) => {
  const live = await ruhr([
    event('08:10', undefined, { isCancelled: true, realtimeStatus: [status] }),
  ]);
  await live.board(NORTH_SIDE);
  const calls = await live.feed.cachedDepartures(['x:N']);
  expect(calls.map(call => call.status)).toEqual(statuses);
});
