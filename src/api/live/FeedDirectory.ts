import { uniq } from 'es-toolkit/array';
import { getOrCreate, groupBy } from '../../transit/collections';
import type { FeedContext } from '../../transit/live/FeedContext';
import type { StationVisits } from '../../transit/live/types';
import { feedOf } from '../../transit/timetable/ids';
import type { Station } from '../../transit/timetable/types';
import { readVisits, type Visit } from '../../transit/timetable/visits';
import { DepartureFeed, type SharedByFeeds } from './DepartureFeed';
import { feedRequest } from './feedRequest';
import { DEPARTURE_ADAPTERS } from './formats';

/** A feed that can speak about a station. */
export interface StationFeed extends StationVisits {
  feed: DepartureFeed;
}

/** Knows which addresses have a station's live times. */
export class FeedDirectory {
  private readonly byUrl = new Map<string, DepartureFeed>();
  private readonly byStation = new Map<Station, StationFeed[]>();

  constructor(
    private readonly contexts: readonly FeedContext[],
    private readonly shared: SharedByFeeds,
  ) {}

  async feedsOf(stations: readonly Station[]): Promise<StationFeed[]> {
    const feeds: StationFeed[] = [];
    for (const station of stations) {
      feeds.push(...(this.byStation.get(station) ?? (await this.lookUp(station))));
    }
    return feeds;
  }

  private async lookUp(station: Station): Promise<StationFeed[]> {
    const names = uniq(station.stops.map(stop => feedOf(stop.id)));
    const feeds: StationFeed[] = [];
    let visits: Visit[] | undefined;
    for (const context of this.contexts) {
      if (names.some(name => context.source.feeds.includes(name))) {
        visits ??= await readVisits(context.timetable, station);
        const covered = visits.filter(visit => context.coverage.has(visit.route));
        feeds.push(...this.addressesOf(context, station, covered));
        await context.pacer.yieldIfDue();
      }
    }
    this.byStation.set(station, feeds);
    return feeds;
  }

  private addressesOf(context: FeedContext, station: Station, covered: Visit[]): StationFeed[] {
    const { source } = context;
    const adapter = DEPARTURE_ADAPTERS[source.format];
    if (!adapter) {
      return [];
    }
    const { pathFor } = adapter;
    // A whole file counts even with no visits, since its trains can be diverted to any station.
    const visitsByPath = pathFor
      ? groupBy(covered, visit => pathFor(visit, context))
      : new Map([['', covered]]);

    return Array.from(visitsByPath).flatMap(([path, visits]) => {
      const request = feedRequest(source, this.shared.services.config.feedSettings, path);
      if (!request) {
        return [];
      }
      const feed = getOrCreate(
        this.byUrl,
        request.url,
        () => new DepartureFeed(adapter, context, request, this.shared),
      );
      return [{ station, feed, visits }];
    });
  }
}
