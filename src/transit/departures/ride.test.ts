import { at, stationOf, tinyNetwork } from '../../../__tests__/support/tinyNetwork';
import { clockTime } from '../time/format';
import { buildBoard } from './board';
import { callsOfLiveTrip, callsOfRun, readRide, referenceTo } from './ride';
import { readSchedules } from './schedule';

const NOW = at('07:55');

/** Opens a trip's departure from A. `stopsWith` lists its stops, given live calls by stop. */
async function openRide(trip, reference = {}) {
  const timetable = await tinyNetwork({ trips: [trip] });
  const [schedule] = await readSchedules(timetable, [await stationOf(timetable, 'A')]);
  const [departure] = buildBoard(timetable, schedule, NOW)[0].departures;
  const { run, stops } = await readRide(timetable, { ...referenceTo(departure), ...reference });

  return function stopsWith(liveByStop = {}, now = NOW) {
    const live = Object.entries(liveByStop).map(([name, call]) => ({
      stopId: `x:${name}`,
      runCall: run && { run, call: stops.findIndex(stop => stop.name === name) },
      status: 'live',
      liveUntil: now,
      ...call,
    }));
    const calls = run
      ? callsOfRun(run, stops, live, now)
      : callsOfLiveTrip(reference.liveTripId, stops, live, now);
    return calls.map(({ stop, scheduledAt, estimatedAt, isCanceled, isPassed, restriction }) =>
      [
        stop.name,
        clockTime(timetable.info.zone, estimatedAt ?? scheduledAt),
        estimatedAt && 'live',
        isCanceled && 'canceled',
        isPassed && 'passed',
        restriction,
      ]
        .filter(Boolean)
        .join(' '),
    );
  };
}

test('a stop shows its departure', async () => {
  const stopsWith = await openRide('Red: A 08:00, B 08:10/08:12, C 08:20/08:25');
  expect(stopsWith()).toContain('B 08:12');
});

test('the last stop shows its arrival', async () => {
  const stopsWith = await openRide('Red: A 08:00, B 08:10/08:12, C 08:20/08:25');
  expect(stopsWith()).toContain('C 08:20');
});

test('a call where nobody gets on or off is not listed', async () => {
  const stopsWith = await openRide('Red: A 08:00, B 08:10 no-pickup no-drop-off, C 08:20');
  expect(stopsWith()).toEqual(['A 08:00', 'C 08:20']);
});

test('the last stop takes a live arrival', async () => {
  const stopsWith = await openRide('Red: A 08:00, B 08:10');
  expect(stopsWith({ B: { arrivalAt: at('08:13') } })).toEqual(['A 08:00', 'B 08:13 live']);
});

test('a stale prediction gives way to the timetable', async () => {
  const stopsWith = await openRide('Red: A 08:00, B 08:10');
  expect(stopsWith({ B: { arrivalAt: at('08:13'), liveUntil: NOW - 1 } })).toContain('B 08:10');
});

test('a skipped stop is marked', async () => {
  const stopsWith = await openRide('Red: A 08:00, B 08:10, C 08:20');
  expect(stopsWith({ B: { status: 'skipped' } })).toContain('B 08:10 canceled');
});

test('the stop after a skipped one is kept', async () => {
  const stopsWith = await openRide('Red: A 08:00, B 08:10, C 08:20');
  expect(stopsWith({ B: { status: 'skipped' } })).toContain('C 08:20');
});

test('a deleted run has no stops', async () => {
  const stopsWith = await openRide('Red: A 08:00, B 08:10');
  expect(stopsWith({ A: { status: 'deleted' } })).toEqual([]);
});

test("a live time for a loop's first visit leaves the second alone", async () => {
  const stopsWith = await openRide('Red: A 08:00, B 08:10, A 08:20');
  expect(stopsWith({ A: { departureAt: at('08:02') } })).toEqual([
    'A 08:02 live',
    'B 08:10',
    'A 08:20',
  ]);
});

test('a train that the timetable lacks lists its own live calls in order', async () => {
  const stopsWith = await openRide('Red: A 08:00, B 08:10, C 08:20', {
    run: null,
    liveTripId: 'extra',
  });
  const live = {
    C: { tripId: 'extra', arrivalAt: at('08:25') },
    B: { tripId: 'another', departureAt: at('08:11') },
    A: { tripId: 'extra', departureAt: at('08:05') },
  };
  expect(stopsWith(live)).toEqual(['A 08:05 live', 'C 08:25 live']);
});

test('a train that the timetable lacks keeps its stops when they are no longer live', async () => {
  const stopsWith = await openRide('Red: A 08:00, B 08:10', { run: null, liveTripId: 'extra' });
  const lapsed = { tripId: 'extra', departureAt: at('08:05'), liveUntil: NOW - 1 };
  expect(stopsWith({ A: lapsed })).toEqual(['A 08:05']);
});

test.each([
  ['no-drop-off', 'pickUpOnly'],
  ['no-pickup', 'dropOffOnly'],
])('a %s call on the way is marked %s', async (flag, restriction) => {
  const stopsWith = await openRide(`Red: A 08:00, B 08:10 ${flag}, C 08:20`);
  expect(stopsWith()).toEqual(['A 08:00', `B 08:10 ${restriction}`, 'C 08:20']);
});

describe('a stop counts as passed', () => {
  const TRIP = 'Red: A 08:00, B 08:10, C 08:20';

  test('by the timetable, where there is no live data', async () => {
    const stopsWith = await openRide(TRIP);
    expect(stopsWith({}, at('08:05'))).toEqual(['A 08:00 passed', 'B 08:10', 'C 08:20']);
  });

  test('only once a late vehicle has left it', async () => {
    const stopsWith = await openRide(TRIP);
    expect(stopsWith({ A: { departureAt: at('08:15') } }, at('08:12'))).toEqual([
      'A 08:15 live',
      'B 08:10',
      'C 08:20',
    ]);
  });

  test('as soon as an early vehicle has left it', async () => {
    const stopsWith = await openRide(TRIP);
    expect(stopsWith({ B: { status: 'passed' } }, at('08:09'))).toContain('B 08:10 passed');
  });
});
