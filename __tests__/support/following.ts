import { range } from 'es-toolkit/math';
import { fakeOperator } from '../../dev/live/fakeOperator';
import { wholeTrip } from '../../src/transit/following/keptRides';
import { planAround } from '../../src/transit/following/planAround';
import { readReports } from '../../src/transit/following/readReports';
import { stopsToWatch } from '../../src/transit/following/trip';
import { tripState } from '../../src/transit/following/tripState';
import { liveNetwork } from './liveNetwork';
import { oneLine, planOn } from './planning';
import { at } from './tinyNetwork';

export const lateBy = minutes => ({ delaySeconds: minutes * 60 });
export const skipping = (...skips) => ({ delaySeconds: 0, skips });

/** The fastest trip between two ends of a tiny network, followed without the app's screens. */
export async function followOn(network, from, to, asked) {
  const { planner, request, outcome, zone } = await planOn(network, from, to, asked);
  const live = await liveNetwork(network);
  const { timetable, feed: liveFeed } = live;
  const view = () => ({ timetable, liveFeed, now: live.now });
  const operator = fakeOperator(timetable, { now: () => live.now });
  const names = await timetable.tripNames(range(network.trips.length));
  names.forEach(({ id }) => operator.setTrip(id, 'omitted'));
  let trip = wholeTrip(request, outcome.itineraries[0]);

  const state = time => tripState(trip, time ? at(time) : live.now);
  const summary = () => oneLine(state().itinerary, zone, live.now);
  return {
    state,
    /** The trip at its expected times, like `Red A 08:05 B 08:15`. */
    summary,

    /** Moves the clock, and has the operator report on some trips: `{ 'Red-08:00': lateBy(5) }`. */
    async hear(time, fates = {}) {
      live.now = at(time);
      Object.entries(fates).forEach(([id, fate]) => operator.setTrip(`x:${id}`, fate));
      live.answer = await operator.tripUpdates();
      await liveFeed.getDepartures(stopsToWatch(trip.itinerary).stopIds);
      trip = { ...trip, reports: await readReports(trip, view()) };
    },

    /** Follows the fastest way on, and gives its summary. */
    async planAgain() {
      const question = await planAround(trip, planner, view());
      trip = wholeTrip(question, (await planner.plan(question)).itineraries[0]);
      return summary();
    },
  };
}
