import { uniqBy } from 'es-toolkit/array';
import { getOrCreate, groupBy, itemAt } from '../collections';
import { MINUTE, type Instant } from '../time/units';
import { feedOf, gtfsIdOf } from '../timetable/ids';
import { headsignAt, tripNumberOf } from '../timetable/runs';
import type { Route, Station } from '../timetable/types';
import { canBoard, type Visit } from '../timetable/visits';
import { describeExtraCall, ownTripId, platformOf, type ExtraCall } from './extraTrains';
import type { FeedContext } from './FeedContext';
import { LIVE_SECONDS } from './liveWindow';
import { CANCELED, DELETED, predictCall, type Prediction, type TrackedRun } from './predictCall';
import { RunMatcher } from './RunMatcher';
import { RunTracker } from './RunTracker';
import { isRemoved, type StopUpdate, type TripUpdate } from './tripUpdate';
import type { LiveCall } from './types';

/** Generous, because some operators stamp a trip only when its prediction changes. */
const STALE_TRIP_SECONDS = 30 * MINUTE;

const NO_ROUTE_ID = '';

/** One GTFS-Realtime file of trip updates, matched to the timetable a station at a time. */
export class TripSnapshot {
  readonly isEmpty: boolean;
  private readonly matcher: RunMatcher;
  private readonly tracker: RunTracker;
  /** The running trains, by route id, whose calls have yet to be put in `callsByStop`. */
  private readonly unindexed: Map<string, TripUpdate[]>;
  private readonly callsByStop = new Map<string, ExtraCall[]>();

  constructor(
    private readonly context: FeedContext,
    listed: readonly TripUpdate[],
    readonly madeAt: Instant,
  ) {
    // Two trains that start in the same minute can share an id that is made from that time.
    const updates = context.source.match === 'originTime' ? listed : uniqBy(listed, identityOf);
    this.isEmpty = updates.length === 0;
    this.matcher = new RunMatcher(context, updates, madeAt);
    this.tracker = new RunTracker(context);
    this.unindexed = groupBy(
      updates.filter(update => !isRemoved(update) && !this.isStale(update)),
      update => update.trip.routeId,
    );
  }

  async callsAt(station: Station, visits: readonly Visit[]): Promise<LiveCall[]> {
    const { calls, used } = await this.matchedCalls(station, visits);
    for (const extra of await this.listedCalls(station, visits)) {
      const call = used.has(extra.stopUpdate)
        ? null
        : await describeExtraCall(this.context, extra, { station, visits }, this.madeAt);
      if (call) {
        calls.push(call);
        await this.context.pacer.yieldIfDue();
      }
    }
    return calls;
  }

  private async matchedCalls(
    station: Station,
    visits: readonly Visit[],
  ): Promise<{ calls: LiveCall[]; used: Set<StopUpdate | undefined> }> {
    const { source, timetable, pacer } = this.context;
    const visitsByPattern = groupBy(visits, visit => visit.pattern);
    const calls: LiveCall[] = [];
    const used = new Set<StopUpdate | undefined>();

    for (const pairing of await this.matcher.pair(Array.from(visitsByPattern.keys()))) {
      const { update, run } = pairing;
      const isCopy = update.trip.relationship === 'duplicated';
      const tracked = await this.tracker.track(pairing, station);
      const name = itemAt(await timetable.tripNames([tripNumberOf(run)]), 0);

      for (const visit of visitsByPattern.get(run.pattern) ?? []) {
        const { stop, route, call } = visit;
        const stopUpdate = tracked.updates.get(call);
        const prediction = this.predict(update, tracked, call);
        used.add(stopUpdate);
        if (prediction) {
          calls.push({
            stopId: stop.id,
            route,
            tripId: isCopy ? ownTripId(feedOf(route.id), update) : name.id,
            runCall: isCopy ? null : { run, call },
            status: prediction.status,
            arrivalAt: prediction.arrivalAt,
            departureAt: canBoard(visit) ? prediction.departureAt : null,
            direction: run.pattern.direction,
            headsign: headsignAt(run, call),
            platform: stopUpdate ? platformOf(station, stopUpdate) : null,
            liveUntil: this.madeAt + LIVE_SECONDS,
            replacesTimetable: source.listsEveryTrain ?? false,
          });
        }
      }
      await pacer.yieldIfDue();
    }
    return { calls, used };
  }

  private predict(update: TripUpdate, tracked: TrackedRun, call: number): Prediction | null {
    if (isRemoved(update)) {
      return update.trip.relationship === 'deleted' ? DELETED : CANCELED;
    }
    const prediction = predictCall(tracked, call, this.madeAt);
    return prediction?.status === 'live' && this.isStale(update) ? null : prediction;
  }

  /** Every call that the feed itself lists at a station, on the lines that may be there. */
  private async listedCalls(station: Station, visits: readonly Visit[]): Promise<ExtraCall[]> {
    const { source, coverage } = this.context;
    if (source.match === 'tripIdAndSequence') {
      return [];
    }
    const timetabled = new Set(visits.map(visit => visit.route));
    for (const [route, routeId] of coverage) {
      const updates = this.unindexed.get(routeId);
      if (updates && (timetabled.has(route) || source.listsEveryTrain || updates.some(canStray))) {
        await this.index(routeId, route);
      }
    }
    await this.index(NO_ROUTE_ID, null);
    return station.stops
      .filter(({ id }) => source.feeds.includes(feedOf(id)))
      .flatMap(({ id }) => this.callsByStop.get(gtfsIdOf(id)) ?? []);
  }

  private async index(routeId: string, route: Route | null): Promise<void> {
    await this.context.pacer.map(this.unindexed.get(routeId) ?? [], update =>
      update.stopUpdates().forEach(stopUpdate => {
        const calls = getOrCreate(this.callsByStop, stopUpdate.stopId, (): ExtraCall[] => []);
        calls.push({ route, update, stopUpdate });
      }),
    );
    this.unindexed.delete(routeId);
  }

  private isStale({ measuredAt }: TripUpdate): boolean {
    return measuredAt !== null && measuredAt < this.madeAt - STALE_TRIP_SECONDS;
  }
}

/** Whether a train may call where its line's timetable never does. */
function canStray({ trip }: TripUpdate): boolean {
  return trip.relationship !== 'scheduled';
}

function identityOf({ trip, copy, entityId }: TripUpdate): string {
  const { tripId, routeId, direction, startDay, startSeconds, relationship } = trip;
  const start = startSeconds ?? (tripId || entityId);
  return [tripId, routeId, direction, startDay, start, relationship, copy?.tripId].join();
}
