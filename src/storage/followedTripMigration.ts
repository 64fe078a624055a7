import { zip } from 'es-toolkit/array';
import * as v from 'valibot';
import { AS_TIMETABLED, faultsOf, type RunReport } from '../transit/following/runReport';
import { problemWarningId } from '../transit/following/warnings';
import { ordinaryWalkMetres } from '../transit/walking/rule';

const stop = v.looseObject({ id: v.string() });
const times = { depart: v.number(), arrive: v.number() };

// Format 1 knew a ride's trip but not its run, so the trip's id takes the place of the run's.
const ride = v.pipe(
  v.looseObject({ kind: v.literal('ride'), tripId: v.string(), from: stop, to: stop, ...times }),
  v.transform(old => ({ ...old, runId: old.tripId, staysAboard: false })),
);

const position = v.looseObject({ lat: v.number(), lon: v.number() });

const walk = v.pipe(
  v.looseObject({ kind: v.literal('walk'), from: position, to: position }),
  v.transform(old => ({ ...old, metres: ordinaryWalkMetres(old.from, old.to), streets: [] })),
);

const avoidedRun = v.pipe(
  v.object({ route: v.object({ id: v.string() }), tripId: v.string() }),
  v.transform(({ route, tripId }) => ({ routeId: route.id, runId: tripId })),
);

const liveRide = v.object({
  ...times,
  canceledStopIds: v.array(v.string()),
  isDeleted: v.boolean(),
});

const trip = v.looseObject({
  request: v.looseObject({ avoid: v.optional(v.array(avoidedRun)) }),
  itinerary: v.looseObject({ legs: v.array(v.union([walk, ride])) }),
  /** Format 1's name for what was known about each ride, in order. */
  news: v.array(liveRide),
  scheduled: v.record(v.string(), v.number()),
});

/** Turns a followed trip of format 1 into one of format 2. */
export const followedTripFromFormat1 = v.nullable(v.pipe(trip, v.transform(withReports)));

function withReports({ news: liveRides, ...old }: v.InferOutput<typeof trip>): object {
  const rides = old.itinerary.legs.filter(leg => leg.kind === 'ride');
  const reports = zip(rides, liveRides).map(
    ([leg, live]) => [leg.runId, toReport(leg, live)] as const,
  );
  // Format 1 had one notification, for the first ride that would not run or stop.
  const [toldId] = reports.flatMap(([tripId, report]) =>
    faultsOf(report).map(kind => problemWarningId(kind, tripId)),
  );
  const { cancellation } = old.scheduled;
  return {
    ...old,
    reports: Object.fromEntries(reports),
    // With no prefix, each warning replaces the one that is already set on the phone.
    idPrefix: '',
    scheduled: { ...old.scheduled, ...(toldId && cancellation && { [toldId]: cancellation }) },
  };
}

/** Format 1 called a skipped stop canceled. A canceled run has both of its ends listed. */
function toReport(
  leg: v.InferOutput<typeof ride>,
  live: v.InferOutput<typeof liveRide>,
): RunReport {
  const missesFrom = live.canceledStopIds.includes(leg.from.id);
  const missesTo = live.canceledStopIds.includes(leg.to.id);
  const status = missesFrom && missesTo ? 'canceled' : 'running';
  return {
    ...AS_TIMETABLED,
    status: live.isDeleted ? 'deleted' : status,
    departDelay: live.depart - leg.depart,
    arriveDelay: live.arrive - leg.arrive,
    skipsFrom: missesFrom && !missesTo,
    skipsTo: missesTo && !missesFrom,
  };
}
