import { uniqBy } from 'es-toolkit/array';
import { itemAt } from '../collections';
import type { Instant } from '../time/units';
import { readPatterns } from '../timetable/readAllPatterns';
import type { Pattern } from '../timetable/types';
import { cancellationOf, type Cancellation } from './cancellations';
import { extraCalls } from './extraTrains';
import type { FeedContext } from './FeedContext';
import { matchedCalls } from './matchedCalls';
import { pairRuns } from './pairRuns';
import { platformsOf } from './platforms';
import { patternsOf } from './RunIndex';
import { trackRuns } from './trackRuns';
import { isRemoved, type TripUpdate } from './tripUpdate';
import type { LiveCall, StationVisits } from './types';

/** One GTFS-Realtime file of trip updates. Only the stations that are asked about are matched. */
export class TripSnapshot {
  readonly isEmpty: boolean;
  private readonly updates: readonly TripUpdate[];

  constructor(
    private readonly context: FeedContext,
    listed: readonly TripUpdate[],
    readonly madeAt: Instant,
  ) {
    // Two trains that start in the same minute can share an id that is made from that time.
    this.updates = context.source.match === 'originTime' ? listed : uniqBy(listed, identityOf);
    this.isEmpty = listed.length === 0;
  }

  async callsAt(stations: readonly StationVisits[]): Promise<LiveCall[]> {
    const { context, updates, madeAt } = this;
    const visits = stations.flatMap(station => station.visits);
    const scope = { ...context, madeAt, visits, platforms: platformsOf(context, stations) };
    const pairings = await pairRuns(context, updates, patternsOf(visits), madeAt);
    const matched = await trackRuns(scope, pairings);
    return (await matchedCalls(scope, matched)).concat(await extraCalls(scope, updates, matched));
  }

  /** Every run that the file cancels or deletes, whatever stations it serves. */
  async cancellations(): Promise<Cancellation[]> {
    const { context, madeAt } = this;
    const removed = this.updates.filter(isRemoved);
    if (removed.length === 0) {
      return [];
    }
    const pairings = await pairRuns(context, removed, await this.patternsFor(removed), madeAt);
    return pairings.map(({ match: { update, run, name } }) => {
      const route = itemAt(context.timetable.routes, run.pattern.route);
      return cancellationOf(route, name.id, run, update.trip.relationship === 'deleted');
    });
  }

  /** An update that names no route can be about any that the source covers. */
  private async patternsFor(updates: readonly TripUpdate[]): Promise<Pattern[]> {
    const { timetable, coverage, pacer } = this.context;
    const routeIds = new Set(updates.map(({ trip }) => trip.routeId));
    const routes = Array.from(coverage)
      .filter(([, routeId]) => routeIds.has(routeId) || routeIds.has(''))
      .map(([route]) => timetable.routes.indexOf(route));
    return readPatterns(timetable, await timetable.patternsOfRoutes(routes), pacer);
  }
}

function identityOf({ trip, copy, entityId }: TripUpdate): string {
  const { tripId, routeId, direction, startDay, startSeconds, relationship } = trip;
  const start = startSeconds ?? (tripId || entityId);
  return [tripId, routeId, direction, startDay, start, relationship, copy?.tripId].join();
}
