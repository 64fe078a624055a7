import fc from 'fast-check';
import { planOn } from '../../../../__tests__/support/planning';
import { at, tinyNetwork } from '../../../../__tests__/support/tinyNetwork';
import { FakeScheduler } from '../../../../dev/FakeScheduler';
import { MINUTE } from '../../time/units';
import { readReports } from '../readReports';
import { reschedule } from '../reschedule';
import { tripState } from '../tripState';
import { afterMishap, liveCallsOf, makesCall, readVehicles } from './vehicles';

// A to H, with five minutes for each change. Every vehicle goes on past the rider's stop.
const trips = [
  'Red: A 08:10, B 08:14, C 08:18, D 08:22, W 08:26',
  'Blue: D 08:27, E 08:31, F 08:35, X 08:39',
  'Green: F 08:40, G 08:44, H 08:48, Y 08:52',
];

const between = (min, max) => fc.integer({ min, max });
const anyMishap = fc.record({
  minute: between(0, 55),
  vehicle: between(0, trips.length - 1),
  what: fc.oneof(
    { weight: 4, arbitrary: fc.record({ heldMinutes: between(1, 15) }) },
    { weight: 3, arbitrary: fc.record({ skippedCall: between(0, 3) }) },
    { weight: 1, arbitrary: fc.constant({ cancels: true }) },
  ),
});

/** The Red is held just past C and then skips D. By its delay alone, C would still be ahead. */
const HELD_THEN_SKIPS = [
  { minute: 18, vehicle: 0, what: { heldMinutes: 2 } },
  { minute: 19, vehicle: 0, what: { skippedCall: 3 } },
];

let timetable;
let itinerary;
beforeAll(async () => {
  timetable = await tinyNetwork({ trips });
  [itinerary] = (await planOn({ trips }, 'A', 'H')).outcome.itineraries;
});

const stopsNamedIn = notifications =>
  notifications.flatMap(({ title }) => /^(?:Change|Get off) at (.+)/.exec(title)?.[1] ?? []);

/** A rider gets off only where the last warning said, and gets on the next ride if it calls. */
function moved({ ride, stop }, vehicles, warnedStop, now) {
  const callsNowAt = (vehicle, name) =>
    vehicle?.calls.some(c => c.stop.name === name && c.time === now && makesCall(vehicle, c));
  const off = !stop && callsNowAt(vehicles[ride], warnedStop);
  const rider = off ? { ride: ride + 1, stop: warnedStop } : { ride, stop };
  const next = vehicles[rider.ride];
  const boards = rider.stop === next?.calls[0].stop.name && callsNowAt(next, rider.stop);
  return boards ? { ride: rider.ride, stop: null } : rider;
}

/** Each minute of a morning: where the rider and the vehicles really are, and what the app says. */
async function simulate(mishaps) {
  const phone = new FakeScheduler();
  const minutes = [];
  let vehicles = await readVehicles(timetable);
  let trip = { itinerary, reports: {}, scheduled: {} };
  let rider = { ride: 0, stop: 'A' };

  for (let minute = 0; minute < 100; minute++) {
    const now = at('08:00') + minute * MINUTE;
    for (const { vehicle, what } of mishaps.filter(mishap => mishap.minute === minute)) {
      vehicles = vehicles.with(vehicle, afterMishap(vehicles[vehicle], what, now));
    }
    const calls = vehicles.flatMap(vehicle => liveCallsOf(vehicle, now));
    const liveFeed = { cachedDepartures: async () => calls };
    const reports = await readReports(trip, { timetable, liveFeed, now });
    const state = tripState({ itinerary, reports }, now);

    const { toSet, toCancel, scheduled } = reschedule(state.warnings, trip.scheduled, now);
    await Promise.all(toCancel.map(id => phone.cancel(id)));
    await Promise.all(toSet.map(({ id, fireAt, title }) => phone.schedule(id, fireAt, title)));
    phone.advanceTo(now);
    trip = { itinerary, reports, scheduled };

    const warnedStop = stopsNamedIn(phone.fired).at(-1);
    rider = moved(rider, vehicles, warnedStop, now);
    minutes.push({
      now,
      vehicles,
      rider,
      state,
      warnedStop,
      stopsSet: stopsNamedIn(phone.pending),
    });
  }
  return minutes;
}

/** Some mishaps under which a rule fails at some minute, or null. */
async function findBreach(holds) {
  const always = fc.asyncProperty(fc.array(anyMishap, { maxLength: 8 }), async mishaps =>
    (await simulate(mishaps)).every(holds),
  );
  const options = { seed: 2027, numRuns: 100, unbiased: true, examples: [[HELD_THEN_SKIPS]] };
  return (await fc.check(always, options)).counterexample;
}

const isOnBoard = rider => rider.stop === null;

/** The stops where a rider could be let off, if nothing more goes wrong. */
function reachableStops(vehicles) {
  const arrivals = new Map([['A', -Infinity]]);
  for (const vehicle of vehicles) {
    const [on, ...onward] = vehicle.calls;
    if (makesCall(vehicle, on) && arrivals.get(on.stop.name) <= on.time) {
      onward.filter(c => makesCall(vehicle, c)).forEach(c => arrivals.set(c.stop.name, c.time));
    }
  }
  return [...arrivals.keys()];
}

test('a rider on board always has a warning for a stop that is still to be made', async () => {
  const breach = await findBreach(({ now, vehicles, rider, warnedStop, stopsSet }) => {
    const isWarned = ({ stop, time, isSkipped }) =>
      time > now && !isSkipped && [warnedStop, ...stopsSet].includes(stop.name);
    return !isOnBoard(rider) || vehicles[rider.ride].calls.some(isWarned);
  });
  expect(breach).toBeNull();
});

test('no warning is set for a ride that the rider cannot reach', async () => {
  const breach = await findBreach(({ vehicles, stopsSet }) =>
    stopsSet.every(stop => reachableStops(vehicles).includes(stop)),
  );
  expect(breach).toBeNull();
});

test('the rider is said to be on board just when they are', async () => {
  const breach = await findBreach(
    ({ rider, state }) => isOnBoard(rider) === (state.progress.stage === 'onBoard'),
  );
  expect(breach).toBeNull();
});

test('a trip never ends with its rider on board', async () => {
  const breach = await findBreach(
    ({ now, rider, state }) => !isOnBoard(rider) || now < state.endsAt,
  );
  expect(breach).toBeNull();
});

test('a trip has a time of arrival just when it can still be made', async () => {
  const breach = await findBreach(
    ({ vehicles, state }) => (state.arriveAt !== null) === reachableStops(vehicles).includes('H'),
  );
  expect(breach).toBeNull();
});
