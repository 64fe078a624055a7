import { groupBy, itemAt } from '../collections';
import { HOUR, MINUTE, type Instant } from '../time/units';
import { gtfsIdOf } from '../timetable/ids';
import { departureAt, type Run } from '../timetable/runs';
import type { NamedRun, PatternRuns } from './RunIndex';
import { startOf, timeOf, type FeedTime, type StopUpdate, type TripUpdate } from './tripUpdate';

// The ways of finding a live trip in the timetable. docs/live-data.md says who needs which.

/** A run that an update may be about. */
export interface Candidate extends NamedRun {
  update: TripUpdate;
  /** Seconds between the two. Of rivals, the closest wins. */
  gap: number;
  /** The run only stands in for the train, which does not keep to its times. */
  isLoose?: boolean;
}

/** Indexes a file's updates, and then gives the candidates among any pattern's runs. */
export type Matcher = (
  updates: readonly TripUpdate[],
  feed: FeedTime,
) => (listed: PatternRuns) => Candidate[];

/** Any further off, and another day's run of the same trip is nearer. */
const SAME_DAY_SECONDS = 12 * HOUR;
const HEADWAY_TOLERANCE_SECONDS = 5 * MINUTE;
const ORIGIN_TOLERANCE_SECONDS = 2 * MINUTE;
const PLANNED_TIME_TOLERANCE_SECONDS = 30;

/** A train any further from a run only shares its origin time: it set out from somewhere else. */
const SAME_TRAIN_SECONDS = { early: 10 * MINUTE, late: 20 * MINUTE };

export const byTripId: Matcher = (updates, feed) => {
  const byId = groupBy(updates, update => update.trip.tripId);
  return ({ runs }) =>
    Array.from(groupBy(runs, ({ name }) => name.id)).flatMap(([id, namesakes]) =>
      (byId.get(gtfsIdOf(id)) ?? []).flatMap(update => amongRunsOfTrip(update, namesakes, feed)),
    );
};

export const byTrainNumber: Matcher = (updates, feed) => {
  const byNumber = groupBy(updates, update => update.entityId);
  return ({ runs }) =>
    runs.flatMap(named =>
      (byNumber.get(named.name.shortName) ?? []).flatMap(update =>
        amongRunsOfTrip(update, [named], feed),
      ),
    );
};

export const byStartTime: Matcher = (updates, feed) => {
  const byWay = groupBy(updates, ({ trip }) => wayKey(trip.routeId, trip.direction));
  return listed =>
    (byWay.get(wayOf(listed)) ?? []).flatMap(update => {
      const start = startOf(update.trip, feed);
      return start === null ? [] : within(0, update, listed.runs, run => run.start - start);
    });
};

/** New York's `078350_1..S03R` starts 783.50 minutes into the day, southbound. */
export const byOriginTime: Matcher = (updates, feed) => {
  const trains = updates.flatMap(update => {
    const [, origin, letter] = /^(-?\d+)_[^.]+\.+([NS])/.exec(update.trip.tripId) ?? [];
    const startSeconds = origin ? (Number(origin) * MINUTE) / 100 : null;
    // Around midnight the feed and the timetable can count one train from different days.
    const start = startOf({ startDay: null, startSeconds }, feed);
    const way = wayKey(update.trip.routeId, letter === 'N' ? 0 : 1);
    return start === null ? [] : [{ update, start, way }];
  });
  const byWay = groupBy(trains, train => train.way);
  return listed =>
    (byWay.get(wayOf(listed)) ?? [])
      .flatMap(({ update, start }) =>
        within(ORIGIN_TOLERANCE_SECONDS, update, listed.runs, run => run.start - start),
      )
      .filter(({ update, run }) => {
        const shared = firstSharedCall(update, listed, timeOf);
        const delay = shared ? shared.time - departureAt(run, shared.call) : Infinity;
        return delay >= -SAME_TRAIN_SECONDS.early && delay <= SAME_TRAIN_SECONDS.late;
      });
};

export const byPlannedTime = byTimeAtStop(plannedTimeOf, PLANNED_TIME_TOLERANCE_SECONDS);

export const byNearestTime: Matcher = (updates, feed) => {
  const match = byTimeAtStop(timeOf, HEADWAY_TOLERANCE_SECONDS)(updates, feed);
  return listed => match(listed).map(loosely);
};

/** By line, and by the time at the first of the train's stops that the pattern has. */
function byTimeAtStop(timeAt: typeof timeOf, toleranceSeconds: number): Matcher {
  return updates => {
    const byRoute = groupBy(updates, update => update.trip.routeId);
    return listed =>
      (byRoute.get(gtfsIdOf(listed.route.id)) ?? []).flatMap(update => {
        const shared = firstSharedCall(update, listed, timeAt);
        return shared
          ? within(
              toleranceSeconds,
              update,
              listed.runs,
              run => departureAt(run, shared.call) - shared.time,
            )
          : [];
      });
  };
}

/** A trip has one run a day, unless it is a headway trip. */
function amongRunsOfTrip(
  update: TripUpdate,
  runs: readonly NamedRun[],
  feed: FeedTime,
): Candidate[] {
  const gapTo = (run: Run): number => gapBetween(update, run, feed);
  const hasHeadway = runs.some(({ run }) => run.trip !== itemAt(runs, 0).run.trip);
  return hasHeadway
    ? within(HEADWAY_TOLERANCE_SECONDS, update, runs, gapTo).map(loosely)
    : within(SAME_DAY_SECONDS, update, runs, gapTo);
}

/**
 * By the instant of the start, so that Saturday's 00:20 is Friday's 24:20. With no start time, by the
 * service day, and then from the prediction to the run's span.
 */
function gapBetween(update: TripUpdate, run: Run, feed: FeedTime): number {
  const start = startOf(update.trip, feed);
  if (start !== null) {
    return start - run.start;
  }
  if ((update.trip.startDay ?? run.serviceDay) !== run.serviceDay) {
    return Infinity;
  }
  const [first] = update.stopUpdates();
  const time = (first && timeOf(first)) ?? feed.madeAt;
  return Math.max(0, run.start - time, time - run.start - run.pattern.longestSeconds);
}

function within(
  toleranceSeconds: number,
  update: TripUpdate,
  runs: readonly NamedRun[],
  offsetOf: (run: Run) => number,
): Candidate[] {
  return runs
    .filter(({ run }) => Math.abs(offsetOf(run)) <= toleranceSeconds)
    .map(({ run, name }) => ({ update, run, name, gap: Math.abs(offsetOf(run)) }));
}

function loosely(candidate: Candidate): Candidate {
  return { ...candidate, isLoose: candidate.gap > 0 };
}

function firstSharedCall(
  update: TripUpdate,
  { stopIds }: PatternRuns,
  timeAt: typeof timeOf,
): { call: number; time: Instant } | null {
  for (const stopUpdate of update.stopUpdates()) {
    const call = stopIds.indexOf(stopUpdate.stopId);
    const time = call >= 0 ? timeAt(stopUpdate) : null;
    if (time !== null) {
      return { call, time };
    }
  }
  return null;
}

function plannedTimeOf({ departure, arrival }: StopUpdate): Instant | null {
  const event = departure ?? arrival;
  return event?.time ? event.time - (event.delay ?? 0) : null;
}

function wayOf({ route, pattern }: PatternRuns): string {
  return wayKey(gtfsIdOf(route.id), pattern.direction);
}

function wayKey(routeId: string, direction: number | null): string {
  return `${routeId} ${direction ?? ''}`;
}
