import { late, leaves, liveNetwork, update } from '../../../__tests__/support/liveNetwork';

const LINE = { trips: ['Red: A 08:10, B 08:20, C 08:30'] };
const LOOP = { trips: ['Red: A 08:10, B 08:15, A 08:20, C 08:30'] };

async function liveAfter(network, ...stopUpdates) {
  const live = await liveNetwork(network);
  live.publish(update({ tripId: 'Red-08:10', routeId: 'Red' }, ...stopUpdates));
  return live;
}

test('the stop id wins over a sequence number that disagrees', async () => {
  const live = await liveAfter(LINE, { ...late('A', 2), stopSequence: 2 });
  expect(await live.board('A')).toEqual(['08:12 live']);
});

test('with no stop id, the sequence number finds the call', async () => {
  const live = await liveAfter(LINE, { ...leaves(undefined, '08:24'), stopSequence: 2 });
  expect(await live.board('B')).toEqual(['08:24 live']);
});

test("the sequence number tells a loop's two visits apart", async () => {
  const live = await liveAfter(LOOP, { ...late('A', 2), stopSequence: 3 });
  expect(await live.board('A')).toEqual(['08:10 scheduled', '08:22 live']);
});

test("with no sequence number, the order of updates tells a loop's visits apart", async () => {
  const live = await liveAfter(LOOP, late('B', 1), late('A', 2));
  expect(await live.board('A')).toEqual(['08:10 scheduled', '08:22 live']);
});

test('stop ids from another edition of the timetable are not believed', async () => {
  const network = { ...LINE, source: { match: 'tripIdAndSequence' } };
  const live = await liveAfter(network, { ...leaves('A', '08:24'), stopSequence: 2 });
  expect(await live.board('B')).toEqual(['08:24 live']);
});
