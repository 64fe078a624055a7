import { followOn, lateBy, skipping } from '../../../__tests__/support/following';

const trips = ['Red: A 08:10, B 08:20, C 08:30, D 08:40, E 08:50, F 09:00'];

/** Follows the Red from A to D, and hears its fate at each time. */
async function after(fates) {
  const trip = await followOn({ trips }, 'A', 'D');
  for (const [time, fate] of Object.entries(fates)) {
    await trip.hear(time, { 'Red-08:10': fate });
  }
  return { summary: trip.summary(), problems: trip.state().problems.map(({ kind }) => kind) };
}

describe('a skipped stop', () => {
  test.each([
    ['A', { '08:05': skipping('A'), '08:11': skipping('A') }, 'skipsFrom'],
    ['D', { '08:25': skipping('D'), '08:45': skipping('D') }, 'skipsTo'],
  ])('stays a problem once the train has gone by %s', async (_, fates, kind) => {
    expect((await after(fates)).problems).toEqual([kind]);
  });

  test('is no problem once it is put back', async () => {
    expect(await after({ '08:15': skipping('D'), '08:16': lateBy(0) })).toEqual({
      summary: 'Red A 08:10 D 08:40',
      problems: [],
    });
  });

  test.each([
    ['the last stop before it', { '08:15': skipping('D') }, 'C 08:30'],
    ['the last stop before it that is served', { '08:15': skipping('C', 'D') }, 'B 08:20'],
    ['the first stop after it, if heard late', { '08:35': skipping('D') }, 'E 08:50'],
    ['the first stop after it that is served', { '08:35': skipping('D', 'E') }, 'F 09:00'],
    ['the same stop all along', { '08:15': skipping('D'), '08:35': skipping('D') }, 'C 08:30'],
    ['the stop where the train ends early', { '08:35': skipping('D', 'E', 'F') }, 'C 08:30'],
  ])('ends the ride at %s', async (_, fates, end) => {
    expect((await after(fates)).summary).toBe(`Red A 08:10 ${end}`);
  });
});

describe('a cancellation', () => {
  test('puts a rider who is on board off at the next stop', async () => {
    expect(await after({ '08:15': lateBy(0), '08:25': 'canceled' })).toEqual({
      summary: 'Red A 08:10 C 08:30',
      problems: ['canceled'],
    });
  });

  test("is no problem when the next stop is the rider's own", async () => {
    expect((await after({ '08:15': lateBy(0), '08:35': 'canceled' })).problems).toEqual([]);
  });

  test('is no problem once the rider has got off', async () => {
    expect((await after({ '08:15': lateBy(0), '08:45': 'canceled' })).problems).toEqual([]);
  });

  test('is a problem however late it is heard, if the train was never seen to leave', async () => {
    expect((await after({ '08:45': 'canceled' })).problems).toEqual(['canceled']);
  });
});

describe('a delay', () => {
  test('does not move a departure that is behind the train', async () => {
    const fates = { '08:12': lateBy(0), '08:15': lateBy(20) };
    expect((await after(fates)).summary).toBe('Red A 08:10 D 09:00');
  });

  test('does not move an arrival that is behind the train', async () => {
    const fates = { '08:42': lateBy(0), '08:45': lateBy(20) };
    expect((await after(fates)).summary).toBe('Red A 08:10 D 08:40');
  });

  test('does not bring back a stop that is behind the train', async () => {
    const trip = await followOn({ trips }, 'A', 'D');
    await trip.hear('08:21', { 'Red-08:10': lateBy(0) });
    await trip.hear('08:22', { 'Red-08:10': lateBy(20) });
    expect(trip.state().progress.stopsLeft).toMatchObject([{ name: 'C' }, { name: 'D' }]);
  });

  test('that is negative does not make early a departure that the app slept through', async () => {
    expect((await after({ '08:25': lateBy(-3) })).summary).toBe('Red A 08:10 D 08:37');
  });

  test('is taken to have held at a departure that the app slept through', async () => {
    expect((await after({ '08:25': lateBy(7) })).summary).toBe('Red A 08:17 D 08:47');
  });
});
