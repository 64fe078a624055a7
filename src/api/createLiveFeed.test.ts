import { strToU8 } from 'fflate';
import {
  late,
  liveNetwork,
  TRIP,
  tripUpdatesFile,
  update,
} from '../../__tests__/support/liveNetwork';
import { at } from '../../__tests__/support/tinyNetwork';
import { createLiveFeed } from './createLiveFeed';

const trips = ['Red: S 07:50, A 08:10, B 08:20', 'Red: A 08:30, B 08:40', 'Blue: Y 08:10, Z 08:20'];
const LATE_RED = update('Red-07:50', late('A', 2));
const CANCELED_RED = update({ tripId: 'Red-08:30', scheduleRelationship: TRIP.canceled });

const TWO_OPERATORS = ['Red', 'Blue'].map(routes => ({
  routes,
  url: `https://operator.example/${routes}`,
}));

async function lateRed(options) {
  const live = await liveNetwork({ trips, ...options });
  live.publish(LATE_RED);
  return live;
}

const troubleAt = async (live, ...stopIds) => (await live.feed.getDepartures(stopIds)).trouble;

describe('requests', () => {
  test('only the feeds that serve the asked stops are fetched', async () => {
    const live = await lateRed({ sources: TWO_OPERATORS });
    await live.board('A');
    expect(live.requests.map(request => request.url)).toEqual(['https://operator.example/Red']);
  });

  test('screens that ask at once share one request', async () => {
    const live = await lateRed();
    await Promise.all([live.board('A'), live.board('Y')]);
    expect(live.requests).toHaveLength(1);
  });

  test.each([
    [undefined, 4, 1],
    [undefined, 5, 2],
    [60, 30, 1],
    [60, 60, 2],
  ])(
    'with a limit of %s, asking again after %d s makes %d in all',
    async (refreshSeconds, wait, count) => {
      const live = await lateRed({ source: { refreshSeconds } });
      await live.board('A');
      live.now += wait;
      await live.board('A');
      expect(live.requests).toHaveLength(count);
    },
  );

  test.each([
    ['refused', 1],
    ['unreachable', 2],
  ])('asking twice at a feed that is %s makes %d', async (failure, count) => {
    const live = await liveNetwork({ trips });
    live.answer = failure;
    await live.board('A');
    await live.board('A');
    expect(live.requests).toHaveLength(count);
  });

  test('an unchanged file is not downloaded again, and stays live', async () => {
    const live = await lateRed();
    await live.board('A');
    live.now += 30;
    expect(await live.board('A')).toContain('08:12 live');
    expect([live.requests.length, live.downloads]).toEqual([2, 1]);
  });

  test('a garbled file is still trouble when it is unchanged', async () => {
    const live = await liveNetwork({ trips });
    Object.assign(live, { now: at('03:00'), answer: strToU8('<html>') });
    await live.board('A');
    expect(await troubleAt(live, 'x:A')).toBe('offline');
  });

  test('a cancellation that one board learned is cached for other stops', async () => {
    const live = await liveNetwork({ trips });
    live.publish(CANCELED_RED);
    await live.board('A');
    live.now += 60;
    expect(await live.feed.cachedDepartures(['x:B'])).toMatchObject([{ status: 'canceled' }]);
  });

  test('reading what is cached makes no request', async () => {
    const live = await lateRed();
    await live.board('A');
    live.now += 60;
    await live.feed.cachedDepartures(['x:B']);
    expect(live.requests).toHaveLength(1);
  });

  describe.each([
    ['a timetable-only region', { definition: { liveSupport: 'timetableOnly' } }],
    [
      'a feed whose key is missing',
      { source: { url: 'https://realtime.sdmts.com/a', key: 'FEED_MTS_KEY' } },
    ],
  ])('%s', (_, options) => {
    test('makes no request', async () => {
      const live = await lateRed(options);
      await live.board('A');
      expect(live.requests).toEqual([]);
    });

    test('has no trouble', async () => {
      const live = await lateRed(options);
      expect(await live.feed.getDepartures(['x:A'])).toMatchObject({ calls: [], trouble: null });
    });
  });

  test('a source in a format from a newer app is passed over', async () => {
    const { timetable, services, requests } = await lateRed();
    const [known] = timetable.info.liveSources;
    const liveSources = [{ ...known, format: 'siri', url: 'https://operator.example/siri' }, known];
    await createLiveFeed(
      { ...timetable, info: { ...timetable.info, liveSources } },
      services,
    ).getDepartures(['x:A']);
    expect(requests.map(request => request.url)).toEqual([known.url]);
  });
});

describe('trouble', () => {
  test.each([
    ['a timeout', 'slow', 'timeout'],
    ['a refusal', 'offline', 'refused'],
    ['an answer past the size limit', 'offline', 'tooLarge'],
    ['an answer of no bytes', 'offline', new Uint8Array()],
    ['a web page', 'offline', strToU8('<html>Sign in to the Wi-Fi</html>')],
    [
      'a file that was cut short',
      'offline',
      tripUpdatesFile(at('08:00'), [LATE_RED]).subarray(0, -3),
    ],
    ['a file with no trips while trains run', 'offline', tripUpdatesFile(at('08:00'), [])],
    ['a file from an hour ago', 'offline', tripUpdatesFile(at('07:00'), [LATE_RED])],
  ])('%s is %s', async (_, trouble, answer) => {
    const live = await liveNetwork({ trips });
    live.answer = answer;
    expect(await troubleAt(live, 'x:A')).toBe(trouble);
  });

  test('a file with no trips is no trouble at night', async () => {
    const live = await liveNetwork({ trips });
    live.now = at('03:00');
    live.publish();
    expect(await troubleAt(live, 'x:A')).toBeNull();
  });

  test("one operator's failure leaves the other live", async () => {
    const live = await liveNetwork({ trips, sources: TWO_OPERATORS });
    live.answer = ({ url }) =>
      url.endsWith('Red') ? tripUpdatesFile(live.now, [LATE_RED]) : 'refused';
    expect(await live.feed.getDepartures(['x:A', 'x:Y'])).toMatchObject({
      calls: [{ departureAt: at('08:12') }],
      trouble: 'offline',
      offlineRoutes: [{ id: 'x:Blue' }],
      liveRoutes: [{ id: 'x:Red' }],
    });
  });

  test('resumed offline after twenty minutes, the board is back on the timetable', async () => {
    const live = await liveNetwork({ trips });
    live.publish(update('Red-08:30', late('A', 5)));
    await live.board('A');
    Object.assign(live, { now: at('08:20'), answer: 'unreachable' });
    expect(await live.board('A')).toEqual(['08:30 scheduled']);
  });

  test('a feed that becomes unreachable is offline', async () => {
    const live = await lateRed();
    await live.board('A');
    Object.assign(live, { now: at('08:20'), answer: 'unreachable' });
    expect(await troubleAt(live, 'x:A')).toBe('offline');
  });

  test('a known cancellation stays in force offline', async () => {
    const live = await liveNetwork({ trips });
    live.publish(CANCELED_RED);
    await live.board('A');
    Object.assign(live, { now: at('08:20'), answer: 'unreachable' });
    expect(await live.board('A')).toEqual([]);
  });

  test.each([
    ['is suddenly empty', tripUpdatesFile(at('08:00:30'), [])],
    ['goes back in time', tripUpdatesFile(at('07:59:30'), [update('Red-07:50', late('A', 9))])],
  ])('a snapshot that %s is ignored', async (_, answer) => {
    const live = await lateRed();
    await live.board('A');
    Object.assign(live, { now: at('08:00:30'), answer });
    expect(await live.feed.getDepartures(['x:A'])).toMatchObject({
      calls: [{ departureAt: at('08:12') }],
      trouble: null,
    });
  });

  test('each snapshot takes the place of the last', async () => {
    const live = await liveNetwork({ trips });
    live.publish(CANCELED_RED);
    await live.board('A');
    live.now += 30;
    live.publish(LATE_RED);
    expect(await live.board('A')).toEqual(['08:12 live', '08:30 scheduled']);
  });
});
