import { isInForce } from '../departures/mergeLive';
import type { LiveCall } from '../live/types';
import { ridesOf } from '../planner/ridesOf';
import type { Itinerary, RideLeg } from '../planner/types';
import type { Instant } from '../time/units';
import { runIdOf, standsFor, type RunId } from '../timetable/runId';
import { arrivalAt, departureAt } from '../timetable/runs';

/** A ride's times as last heard. With no word, they are the timetable's. */
export interface RideNews {
  depart: Instant;
  arrive: Instant;
  isCanceled: boolean;
  /** At which of its two ends. */
  canceledStopIds: string[];
  /** It does not run either, but riders must never be told that it is canceled. */
  isDeleted: boolean;
}

export interface TripProblem {
  kind: 'canceled' | 'deleted' | 'missedChange';
  ride: RideLeg;
  /** The ride before it, with the time that it ends; null for a trip's first ride. */
  after: { ride: RideLeg; arrive: Instant } | null;
}

export function rideNews(
  itinerary: Itinerary,
  calls: readonly LiveCall[],
  now: Instant,
  earlier: readonly RideNews[] = [],
): RideNews[] {
  return ridesOf(itinerary).map((ride, index) => {
    const known = earlier[index] ?? asTimetabled(ride);
    const own = calls.filter(call => isOnRun(call, ride.runId) && isInForce(call, now));
    // The timetable's time tells a loop's two visits apart.
    const find = (stopId: string, timeOf: typeof arrivalAt, time: Instant): LiveCall | undefined =>
      own.find(
        call =>
          call.stopId === stopId &&
          call.runCall &&
          timeOf(call.runCall.run, call.runCall.call) === time,
      );
    const boarding = find(ride.from.id, departureAt, ride.depart);
    const alighting = find(ride.to.id, arrivalAt, ride.arrive);
    if (!boarding && !alighting) {
      return known;
    }

    const depart = boarding?.departureAt ?? known.depart;
    const ends = [boarding, alighting].filter(call => call !== undefined);
    const canceled = ends.filter(call => isCanceledAt(call, known));
    return {
      depart,
      arrive: alighting?.arrivalAt ?? known.arrive + depart - known.depart,
      isCanceled: canceled.length > 0,
      canceledStopIds: canceled.map(call => call.stopId),
      isDeleted: ends.some(call => call.status === 'deleted'),
    };
  });
}

function isOnRun({ tripId, runCall }: LiveCall, runId: RunId): boolean {
  return runCall !== null && standsFor(runId, runIdOf(tripId, runCall.run));
}

function asTimetabled({ depart, arrive }: RideLeg): RideNews {
  return { depart, arrive, isCanceled: false, canceledStopIds: [], isDeleted: false };
}

/** Once the train has gone by a stop that it skipped, feeds drop that call like any other. */
function isCanceledAt({ stopId, status }: LiveCall, known: RideNews): boolean {
  return status === 'passed'
    ? known.canceledStopIds.includes(stopId)
    : status === 'canceled' || status === 'skipped';
}

/** The first ride still ahead that will not run or can no longer be caught. */
export function findProblem(
  itinerary: Itinerary,
  news: readonly RideNews[],
  now: Instant,
): TripProblem | null {
  let after: TripProblem['after'] = null;
  for (const [index, ride] of ridesOf(itinerary).entries()) {
    const { depart, arrive, isCanceled, isDeleted } = news[index] ?? asTimetabled(ride);
    if (arrive > now && (isCanceled || isDeleted)) {
      return { kind: isCanceled ? 'canceled' : 'deleted', ride, after };
    }
    if (arrive > now && after && after.arrive + ride.changeSeconds > depart) {
      return { kind: 'missedChange', ride, after };
    }
    after = { ride, arrive };
  }
  return null;
}
