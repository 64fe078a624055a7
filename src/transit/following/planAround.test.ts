import { followOn, lateBy, skipping } from '../../../__tests__/support/following';
import { at } from '../../../__tests__/support/tinyNetwork';

/** Plans A to C, hears about some trips, and plans again. */
async function planAgain(trips, fates, { from = 'A', now = '08:00', asked, ...network } = {}) {
  const trip = await followOn({ trips, ...network }, from, 'C', asked);
  await trip.hear(now, fates);
  return trip.planAgain();
}

const RED = 'Red: A 08:00, B 08:10';

describe('a rider who is on board', () => {
  test('keeps that ride in front of a ride that leaves before the canceled one', async () => {
    const trips = [RED, 'Blue: B 08:40, C 08:50', 'Slow: B 08:20, C 09:00'];
    expect(await planAgain(trips, { 'Blue-08:40': 'canceled' })).toBe(
      'Red A 08:00 B 08:10 > Slow B 08:20 C 09:00',
    );
  });

  test('goes on from the stop before a skipped one', async () => {
    const trips = ['Red: A 08:00, B 08:10, C 08:20', 'Slow: B 08:15, C 08:40'];
    expect(await planAgain(trips, { 'Red-08:00': skipping('C') }, { now: '08:05' })).toBe(
      'Red A 08:00 B 08:10 > Slow B 08:15 C 08:40',
    );
  });

  test('comes back from the stop after a skipped one, when no other is left', async () => {
    const trips = ['Red: A 08:00, C 08:20, D 08:25', 'Back: D 08:30, C 08:35'];
    expect(await planAgain(trips, { 'Red-08:00': skipping('C') }, { now: '08:05' })).toBe(
      'Red A 08:00 D 08:25 > Back D 08:30 C 08:35',
    );
  });

  test('is not sent on by another run that skips the same stop', async () => {
    const trips = [
      'Red: A 08:00, B 08:10, C 08:20',
      'Red: A 08:05, B 08:15, C 08:25',
      'Slow: B 08:15, C 08:40',
    ];
    const fates = { 'Red-08:00': skipping('C'), 'Red-08:05': skipping('C') };
    expect(await planAgain(trips, fates, { now: '08:05' })).toMatch('Slow B 08:15 C 08:40');
  });

  test('has a trip with no problem after going on from a skipped stop', async () => {
    const trips = ['Red: A 08:00, B 08:10, C 08:20', 'Slow: B 08:15, C 08:40'];
    const trip = await followOn({ trips }, 'A', 'C');
    await trip.hear('08:05', { 'Red-08:00': skipping('C') });
    await trip.planAgain();
    await trip.hear('08:06');
    expect(trip.state()).toMatchObject({ problems: [], arriveAt: at('08:40') });
  });
});

describe('after a late first ride, the new change', () => {
  test('has its two minutes', async () => {
    const trips = [
      RED,
      'Blue: B 08:15, C 08:25',
      'Blue: B 08:46, C 08:56',
      'Blue: B 08:47, C 08:57',
    ];
    expect(await planAgain(trips, { 'Red-08:00': lateBy(35) })).toBe(
      'Red A 08:35 B 08:45 > Blue B 08:47 C 08:57',
    );
  });

  test('is not onto a run that will have left early', async () => {
    const trips = [
      RED,
      'Blue: B 08:15, C 08:25',
      'Blue: B 08:32, C 08:42',
      'Blue: B 08:45, C 08:55',
    ];
    const fates = { 'Red-08:00': lateBy(20), 'Blue-08:32': lateBy(-3) };
    expect(await planAgain(trips, fates)).toMatch('Blue B 08:45');
  });

  test("has the station's own time", async () => {
    const trips = [
      RED,
      'Blue: B 08:15, C 08:25',
      'Blue: B 08:16, C 08:26',
      'Blue: B 08:17, C 08:27',
    ];
    const rule = { from_stop_id: 'B', to_stop_id: 'B', transfer_type: 2, min_transfer_time: 300 };
    const tables = { 'transfers.txt': [rule] };
    expect(await planAgain(trips, { 'Red-08:00': lateBy(2) }, { tables })).toMatch('Blue B 08:17');
  });

  test('does not have its two minutes added to its walk', async () => {
    const trips = [
      RED,
      'Blue: Annex 08:14, C 08:24',
      'Blue: Annex 08:19, C 08:29',
      'Blue: Annex 08:40, C 08:50',
    ];
    const stops = { B: [50_000, 0], Annex: [50_240, 0] };
    expect(await planAgain(trips, { 'Red-08:00': lateBy(5) }, { stops })).toMatch(
      'walk 4 > Blue Annex 08:19 C 08:29',
    );
  });
});

describe('a rider who has not set out', () => {
  const reds = ['Red: A 08:05, C 08:15', 'Red: A 08:25, C 08:35', 'Red: A 08:45, C 08:55'];

  test("is offered the next run of a canceled ride's line", async () => {
    expect(await planAgain(reds, { 'Red-08:05': 'canceled' })).toBe('Red A 08:25 C 08:35');
  });

  test('is offered no other run that is known to be canceled', async () => {
    const fates = { 'Red-08:05': 'canceled', 'Red-08:25': 'canceled' };
    expect(await planAgain(reds, fates)).toBe('Red A 08:45 C 08:55');
  });

  test('is not offered a late run again after a second problem', async () => {
    const trip = await followOn({ trips: reds }, 'A', 'C');
    await trip.hear('08:00', { 'Red-08:05': lateBy(60) });
    await trip.planAgain();
    await trip.hear('08:01', { 'Red-08:25': 'canceled' });
    expect(await trip.planAgain()).toBe('Red A 08:45 C 08:55');
  });

  test('is offered a punctual first ride that beats the late one', async () => {
    const trips = [
      'Red: A 08:05, B 08:10',
      'Red: A 08:15, B 08:20',
      'Blue: B 08:15, C 08:25',
      'Blue: B 08:17, C 08:27',
      'Blue: B 08:25, C 08:35',
      'Blue: B 08:35, C 08:45',
    ];
    expect(await planAgain(trips, { 'Red-08:05': lateBy(18) })).toBe(
      'Red A 08:15 B 08:20 > Blue B 08:25 C 08:35',
    );
  });

  test('is offered a ride before the canceled one', async () => {
    const trips = ['Red: A 08:30, C 08:40', 'Slow: A 08:05, C 08:50', 'Red: A 09:30, C 09:40'];
    expect(await planAgain(trips, { 'Red-08:30': 'canceled' })).toBe('Slow A 08:05 C 08:50');
  });

  test('keeps their deadline', async () => {
    const trips = ['Red: A 08:20, C 08:30', 'Red: A 08:45, C 08:55', 'Red: A 09:00, C 09:10'];
    const asked = { mode: 'arriveBy', time: at('09:00') };
    expect(await planAgain(trips, { 'Red-08:45': 'canceled' }, { asked })).toBe(
      'Red A 08:20 C 08:30',
    );
  });

  test('is offered the local that leaves with a canceled express', async () => {
    const trips = [
      ['Red: A 08:05, C 08:10', { trip_id: 'express' }],
      ['Red: A 08:05, B 08:10, C 08:20', { trip_id: 'local' }],
      'Red: A 09:00, C 09:10',
    ];
    expect(await planAgain(trips, { express: 'canceled' })).toBe('Red A 08:05 C 08:20');
  });
});

test('a ride that is missed because it runs early is not offered again', async () => {
  const trips = [RED, 'Blue: B 08:15, C 08:25', 'Blue: B 08:45, C 08:55'];
  expect(await planAgain(trips, { 'Blue-08:15': lateBy(-4) })).toMatch('Blue B 08:45 C 08:55');
});

test('a rider who is still walking to the stop is offered nothing that leaves before they get there', async () => {
  const trips = ['Red: A 08:10, C 08:20', 'Slow: A 08:03, C 08:30', 'Red: A 08:25, C 08:35'];
  const onTheWay = { stops: { A: [600, 0] }, from: [0, 0], now: '08:01' };
  expect(await planAgain(trips, { 'Red-08:10': 'canceled' }, onTheWay)).toBe('Red A 08:25 C 08:35');
});

test('a rider who is waiting at the change starts from there', async () => {
  const trips = [RED, 'Blue: B 08:20, C 08:30', 'Blue: B 08:40, C 08:50'];
  expect(await planAgain(trips, { 'Blue-08:20': 'canceled' }, { now: '08:15' })).toBe(
    'Blue B 08:40 C 08:50',
  );
});
