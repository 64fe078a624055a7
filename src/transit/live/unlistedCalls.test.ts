import {
  leaves,
  liveNetwork,
  tripUpdatesFile,
  update,
} from '../../../__tests__/support/liveNetwork';
import { at } from '../../../__tests__/support/tinyNetwork';

const trips = ['08:05', '08:25', '08:45'].map(time => `Red: A ${time}, B ${time}, C 09:00`);
const FROM_B = update({ tripId: '?', routeId: 'Red' }, leaves('B', '08:15'), leaves('C', '08:20'));
const TIMETABLE = ['08:05 scheduled', '08:25 scheduled', '08:45 scheduled'];

async function withTrainFromB(source, ...otherTrips) {
  const live = await liveNetwork({ trips: [...trips, ...otherTrips], source });
  live.publish(FROM_B);
  return live;
}

describe('a feed that lists every train', () => {
  const source = { listsEveryTrain: true };

  test('replaces the timetable up to its last live time', async () => {
    const live = await withTrainFromB(source);
    expect(await live.board('B')).toEqual(['08:15 live', '08:25 scheduled', '08:45 scheduled']);
  });

  test('leaves the timetable where it has no train', async () => {
    const live = await withTrainFromB(source);
    expect(await live.board('A')).toEqual(TIMETABLE);
  });

  test.each([
    ['other lines', 'Blue: B 08:07, C 08:12'],
    ['the other direction', 'Red: B 08:07, A 08:12'],
  ])('leaves %s alone', async (_, trip) => {
    const live = await withTrainFromB(source, trip);
    expect(await live.board('B')).toContain('08:07 scheduled');
  });

  test("is fetched for another line's station, where its trains may be diverted", async () => {
    const live = await withTrainFromB({ ...source, routes: 'Red' }, 'Blue: Y 12:00, Z 12:10');
    live.publish(
      update({ tripId: '?', routeId: 'Red' }, leaves('Y', '08:15'), leaves('C', '08:20')),
    );
    expect(await live.board('Y')).toEqual(['08:15 live']);
  });
});

describe('a feed that promises every train for 30 minutes', () => {
  const source = { listsEveryTrain: true, promisedMinutes: 30 };

  test('clears that long of a section where it has no train', async () => {
    const live = await withTrainFromB(source);
    expect(await live.board('A')).toEqual(['08:45 scheduled']);
  });

  test.each([
    ['is more than three minutes old', { now: at('08:03:01') }],
    ['cannot be reached', { now: at('08:01'), answer: 'unreachable' }],
  ])('gives the timetable back once it %s', async (_, change) => {
    const live = await withTrainFromB(source);
    await live.board('A');
    Object.assign(live, change);
    expect(await live.board('A')).toEqual(TIMETABLE);
  });

  test.each([
    ['is not believed when it is suddenly empty', '08:01', ['08:15 live', '08:45 scheduled']],
    ['closes its lines when it stays empty', '08:04', ['08:45 scheduled']],
  ])('%s', async (_, time, board) => {
    const live = await withTrainFromB(source);
    await live.board('B');
    Object.assign(live, { now: at(time), answer: tripUpdatesFile(at(time), []) });
    expect(await live.board('B')).toEqual(board);
  });
});
