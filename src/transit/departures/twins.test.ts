import { late, liveNetwork, TRIP, update } from '../../../__tests__/support/liveNetwork';

const RED = 'Red: A 08:10, B 08:20';
const TWO_TRIPS = { trips: ['one', 'two'].map(id => [RED, { trip_id: id }]) };
const TWO_FEEDS = { trips: [RED], otherFeeds: { y: { trips: [RED] } } };

async function boardOf(network, ...updates) {
  const live = await liveNetwork(network);
  live.publish(...updates);
  return live.board('A');
}

test('a run under two route ids of one line counts once', async () => {
  const network = {
    trips: [RED, 'Copy: A 08:10, B 08:20'],
    routes: { Copy: { route_short_name: 'Red' } },
  };
  expect(await boardOf(network)).toEqual(['08:10 scheduled']);
});

test('two lines that make the same run both show', async () => {
  expect(await boardOf({ trips: [RED, 'Blue: A 08:10, B 08:20'] })).toHaveLength(2);
});

test('two lines that share only their short name both show', async () => {
  const routes = { Other: { route_short_name: 'Red', route_long_name: 'Coast line' } };
  expect(await boardOf({ trips: [RED, 'Other: A 08:10, B 08:20'], routes })).toHaveLength(2);
});

test('a run that comes in two feeds counts once', async () => {
  expect(await boardOf(TWO_FEEDS)).toEqual(['08:10 scheduled']);
});

test("two feeds' runs of one line to different places both show", async () => {
  const otherFeeds = { y: { trips: ['Red: A 08:10, C 08:20'] } };
  expect(await boardOf({ trips: [RED], otherFeeds })).toHaveLength(2);
});

test('a live train stands for its twins', async () => {
  expect(await boardOf(TWO_TRIPS, update('two', late('A', 2)))).toEqual(['08:12 live']);
});

test.each(['canceled', 'deleted'])(
  'a %s run leaves its twin in the same feed',
  async relationship => {
    const removed = update({ tripId: 'one', scheduleRelationship: TRIP[relationship] });
    expect(await boardOf(TWO_TRIPS, removed)).toEqual(['08:10 scheduled']);
  },
);

test("a canceled run takes another feed's copy with it", async () => {
  const canceled = update({ tripId: 'Red-08:10', scheduleRelationship: TRIP.canceled });
  expect(await boardOf(TWO_FEEDS, canceled)).toEqual([]);
});
