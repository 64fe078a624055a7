import { groupBy, itemAt } from '../collections';
import { DAY, HOUR, MINUTE, type Instant } from '../time/units';
import { localDay, serviceDayStart } from '../time/zone';
import { gtfsIdOf } from '../timetable/ids';
import { departureAt, tripNumberOf, tripNumbersOf, type Run } from '../timetable/runs';
import type { Timetable } from '../timetable/Timetable';
import type { Pattern } from '../timetable/types';
import { readStopIds } from '../timetable/visits';
import { timeOf, type StopUpdate, type TripDescriptor, type TripUpdate } from './tripUpdate';

// The ways of finding a live trip in the timetable. docs/live-data.md says who needs which.

/** A run that an update may be about. */
export interface Pairing {
  update: TripUpdate;
  run: Run;
  /** Seconds between the two. Of rival pairings, the closest wins. */
  gap: number;
  /** The run's times are only a guide, so a delay has nothing to count from. */
  isLoose?: boolean;
}

export type Matcher = (pattern: Pattern, runs: readonly Run[]) => Pairing[] | Promise<Pairing[]>;

export interface MatchInput {
  timetable: Timetable;
  updates: readonly TripUpdate[];
  madeAt: Instant;
}

/** Any further off, and another day's run of the same trip is nearer. */
const SAME_DAY_SECONDS = 12 * HOUR;
const HEADWAY_TOLERANCE_SECONDS = 5 * MINUTE;
const ORIGIN_TOLERANCE_SECONDS = 2 * MINUTE;

/** A train any further from a run only shares its origin time: it set out from somewhere else. */
const SAME_TRAIN_SECONDS = { early: 10 * MINUTE, late: 20 * MINUTE };

export function byTripId(input: MatchInput): Matcher {
  const updates = groupBy(input.updates, update => update.trip.tripId);
  return async (_, runs) => {
    const names = await input.timetable.tripNames(runs.map(tripNumberOf));
    return runs.flatMap((run, index) => {
      const { id } = itemAt(names, index);
      return (updates.get(gtfsIdOf(id)) ?? []).flatMap(update => {
        const hasHeadway = runs.some(
          (other, at) => other.trip !== run.trip && names[at]?.id === id,
        );
        const gap = gapBetween(input, update, run);
        const isNear = gap <= (hasHeadway ? HEADWAY_TOLERANCE_SECONDS : SAME_DAY_SECONDS);
        const isSameDay = (update.trip.startDay ?? run.serviceDay) === run.serviceDay;
        return isNear && isSameDay ? [{ update, run, gap, isLoose: hasHeadway && gap > 0 }] : [];
      });
    });
  };
}

export function byTrainNumber(input: MatchInput): Matcher {
  const updates = groupBy(input.updates, update => update.entityId);
  return async (_, runs) => {
    const names = await input.timetable.tripNames(runs.map(tripNumberOf));
    return runs.flatMap((run, index) =>
      (updates.get(itemAt(names, index).shortName) ?? [])
        .map(update => ({ update, run, gap: gapBetween(input, update, run) }))
        .filter(({ gap }) => gap <= SAME_DAY_SECONDS),
    );
  };
}

export function byStartTime(input: MatchInput): Matcher {
  const updates = groupBy(input.updates, ({ trip }) => wayKey(trip.routeId, trip.direction));
  return (pattern, runs) =>
    (updates.get(wayKey(routeIdOf(input, pattern), pattern.direction)) ?? []).flatMap(update => {
      const start = startOf(input, update.trip);
      return start === null ? [] : within(0, update, runs, run => run.start - start);
    });
}

/** New York's `078350_1..S03R` starts 783.50 minutes into the day, southbound. */
export function byOriginTime(input: MatchInput): Matcher {
  const trains = input.updates.flatMap(update => {
    const [, origin, letter] = /^(-?\d+)_[^.]+\.+([NS])/.exec(update.trip.tripId) ?? [];
    // Around midnight the feed and the timetable can count one train from different days.
    const start = origin
      ? startOf(input, { startDay: null, startSeconds: (Number(origin) * MINUTE) / 100 })
      : null;
    const way = wayKey(update.trip.routeId, letter === 'N' ? 0 : 1);
    return start === null ? [] : [{ update, start, way }];
  });
  const byWay = groupBy(trains, train => train.way);
  return async (pattern, runs) => {
    const rivals = byWay.get(wayKey(routeIdOf(input, pattern), pattern.direction)) ?? [];
    const pairings = rivals.flatMap(({ update, start }) =>
      within(ORIGIN_TOLERANCE_SECONDS, update, runs, run => run.start - start),
    );
    const stopIds = pairings.length > 0 ? await readStopIds(input.timetable, pattern) : [];
    return pairings.filter(({ update, run }) => {
      const shared = firstSharedCall(update, stopIds, timeOf);
      const delay = shared ? shared.time - departureAt(run, shared.call) : Infinity;
      return delay >= -SAME_TRAIN_SECONDS.early && delay <= SAME_TRAIN_SECONDS.late;
    });
  };
}

/** By line, and by the time at the first of the train's stops that the pattern has. */
export function byTimeAtStop(
  input: MatchInput,
  toleranceSeconds: number,
  timeAt: (stopUpdate: StopUpdate) => Instant | null,
): Matcher {
  const updates = groupBy(input.updates, update => update.trip.routeId);
  return async (pattern, runs) => {
    const stopIds = await readStopIds(input.timetable, pattern);
    return (updates.get(routeIdOf(input, pattern)) ?? []).flatMap(update => {
      const shared = firstSharedCall(update, stopIds, timeAt);
      return shared
        ? within(toleranceSeconds, update, runs, run => departureAt(run, shared.call) - shared.time)
        : [];
    });
  };
}

/** A duplicated trip is a new run with the calls of any trip, on whatever day that one runs. */
export function asCopies(input: MatchInput): Matcher {
  return async pattern => {
    if (input.updates.length === 0) {
      return [];
    }
    const names = await input.timetable.tripNames(tripNumbersOf(pattern));
    return input.updates.flatMap(update => {
      const trip = names.findIndex(({ id }) => gtfsIdOf(id) === update.trip.tripId);
      const start = update.copy && startOf(input, update.copy);
      if (trip < 0 || start === null) {
        return [];
      }
      const serviceDay = localDay(input.timetable.info.zone, start);
      return [{ update, run: { pattern, trip, serviceDay, start }, gap: 0 }];
    });
  };
}

function firstSharedCall(
  update: TripUpdate,
  stopIds: readonly string[],
  timeAt: (stopUpdate: StopUpdate) => Instant | null,
): { call: number; time: Instant } | null {
  for (const stopUpdate of update.stopUpdates()) {
    const call = stopIds.indexOf(stopUpdate.stopId);
    const time = timeAt(stopUpdate);
    if (call >= 0 && time !== null) {
      return { call, time };
    }
  }
  return null;
}

function within(
  toleranceSeconds: number,
  update: TripUpdate,
  runs: readonly Run[],
  offsetOf: (run: Run) => number,
): Pairing[] {
  return runs
    .filter(run => Math.abs(offsetOf(run)) <= toleranceSeconds)
    .map(run => ({ update, run, gap: Math.abs(offsetOf(run)) }));
}

/** By the start where the update has one, and otherwise from its prediction to the run's span. */
function gapBetween(input: MatchInput, update: TripUpdate, run: Run): number {
  const start = startOf(input, update.trip);
  if (start !== null) {
    return Math.abs(start - run.start);
  }
  const [first] = update.stopUpdates();
  const time = (first && timeOf(first)) ?? input.madeAt;
  return Math.max(0, run.start - time, time - run.start - run.pattern.longestSeconds);
}

/** With no date, a start is on the day that puts it nearest to the feed's own time. */
function startOf(
  { timetable, madeAt }: MatchInput,
  { startDay, startSeconds }: Pick<TripDescriptor, 'startDay' | 'startSeconds'>,
): Instant | null {
  if (startSeconds === null) {
    return null;
  }
  const { zone } = timetable.info;
  const day = startDay ?? localDay(zone, madeAt - startSeconds + DAY / 2);
  return serviceDayStart(zone, day) + startSeconds;
}

function routeIdOf({ timetable }: MatchInput, pattern: Pattern): string {
  return gtfsIdOf(itemAt(timetable.routes, pattern.route).id);
}

function wayKey(routeId: string, direction: number | null): string {
  return `${routeId} ${direction ?? ''}`;
}
