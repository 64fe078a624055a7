import { range } from 'es-toolkit/math';
import { transit_realtime as realtime } from 'gtfs-realtime-bindings';
import type { Clock } from '../../src/services/Clock';
import { itemAt } from '../../src/transit/collections';
import { coverageOf } from '../../src/transit/live/coverage';
import { HOUR, isoDay, MINUTE, type Instant } from '../../src/transit/time/units';
import { gtfsIdOf } from '../../src/transit/timetable/ids';
import {
  arrivalAt,
  departureAt,
  runsUnderWay,
  tripNumberOf,
  type Run,
} from '../../src/transit/timetable/runs';
import type { Timetable } from '../../src/transit/timetable/Timetable';
import { encodeFeed } from './encodeFeed';
import { sampleAlerts } from './sampleAlerts';

/** `skips` names the stops that a train runs through. */
export type TripFate =
  { delaySeconds: number; skips?: string[] } | 'canceled' | 'deleted' | 'omitted';

/** An operator's server for a sample region. It publishes real GTFS-Realtime, at any clock time. */
export interface FakeOperator {
  tripUpdates(): Promise<Uint8Array>;
  alerts(): Promise<Uint8Array>;
  /** Settles what is said about one trip, by an id like `alderport:m1-0-weekday-0800`. */
  setTrip(tripId: string, fate: TripFate): void;
}

const USUAL_DELAYS_SECONDS = [0, 60, 20, 120, 45];

/** Of each dozen trips on a pattern, one is canceled and one is missing from the feed. */
const CYCLE = { length: 12, canceled: 7, omitted: 2 };

/** This one misses every third train. */
const PATCHY_REGION = 'sample-san-diego';

/** By number, because the bindings are too old to name a deleted trip. */
const RELATIONSHIPS = { canceled: 3, deleted: 7 };

const CALL = realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

const LATEST_TRAIN_SECONDS = 2 * HOUR;
const PREDICTED_AHEAD_SECONDS = 90 * MINUTE;

export function fakeOperator(timetable: Timetable, clock: Pick<Clock, 'now'>): FakeOperator {
  const regionId = timetable.info.region.id;
  const overrides = new Map<string, TripFate>();

  return {
    setTrip: (tripId, fate) => overrides.set(tripId, fate),
    alerts: () => Promise.resolve(encodeFeed(clock.now(), sampleAlerts(regionId, clock.now()))),
    tripUpdates: async () => {
      const now = clock.now();
      const runs = await trackedRuns(timetable, now);
      const names = await timetable.tripNames(runs.map(tripNumberOf));
      const entities: realtime.IFeedEntity[] = [];
      for (const [index, run] of runs.entries()) {
        const { id } = itemAt(names, index);
        const fate = overrides.get(id) ?? usualFate(regionId, run);
        const tripUpdate = await updateFor(timetable, run, gtfsIdOf(id), fate, now);
        if (tripUpdate) {
          entities.push({ id: gtfsIdOf(id), tripUpdate });
        }
      }
      return encodeFeed(now, entities);
    },
  };
}

async function trackedRuns(timetable: Timetable, now: Instant): Promise<Run[]> {
  const { calendar, liveSources, patternCount } = timetable.info;
  const routes = liveSources
    .filter(source => source.provides === 'departures')
    .flatMap(source => [...coverageOf(source, timetable.routes).keys()]);
  return (await timetable.patterns(range(patternCount)))
    .filter(pattern => routes.includes(itemAt(timetable.routes, pattern.route)))
    .flatMap(pattern =>
      runsUnderWay(calendar, pattern, now - LATEST_TRAIN_SECONDS, now + PREDICTED_AHEAD_SECONDS),
    );
}

function usualFate(regionId: string, { trip }: Run): TripFate {
  if (trip % CYCLE.length === CYCLE.canceled) {
    return 'canceled';
  }
  if (trip % (regionId === PATCHY_REGION ? 3 : CYCLE.length) === CYCLE.omitted) {
    return 'omitted';
  }
  return { delaySeconds: itemAt(USUAL_DELAYS_SECONDS, trip % USUAL_DELAYS_SECONDS.length) };
}

/** Like a real feed, it drops the calls that a train has made. */
async function updateFor(
  timetable: Timetable,
  run: Run,
  tripId: string,
  fate: TripFate,
  now: Instant,
): Promise<realtime.ITripUpdate | null> {
  if (fate === 'omitted') {
    return null;
  }
  const trip = {
    tripId,
    routeId: gtfsIdOf(itemAt(timetable.routes, run.pattern.route).id),
    startDate: isoDay(run.serviceDay).replaceAll('-', ''),
  };
  if (fate === 'canceled' || fate === 'deleted') {
    const scheduleRelationship = RELATIONSHIPS[fate];
    return { trip: realtime.TripDescriptor.fromObject({ ...trip, scheduleRelationship }) };
  }

  const stopTimeUpdate = (await timetable.namedStops([...run.pattern.stops]))
    .map((stop, call) => ({
      stopId: gtfsIdOf(stop.id),
      scheduleRelationship: fate.skips?.includes(stop.name) ? CALL.SKIPPED : CALL.SCHEDULED,
      arrival: { time: arrivalAt(run, call) + fate.delaySeconds },
      departure: { time: departureAt(run, call) + fate.delaySeconds },
    }))
    .filter(({ departure }) => departure.time >= now);
  return stopTimeUpdate.length > 0 ? { trip, stopTimeUpdate } : null;
}
