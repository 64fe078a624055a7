import { uniq } from 'es-toolkit/array';
import type { LimitFunction } from 'p-limit';
import { getOrCreate, groupBy } from '../../transit/collections';
import type { FeedContext } from '../../transit/live/FeedContext';
import { feedOf } from '../../transit/timetable/ids';
import type { Station } from '../../transit/timetable/types';
import { readVisits, type Visit } from '../../transit/timetable/visits';
import { DepartureFeed } from './DepartureFeed';
import type { LiveServices } from './Endpoint';
import { feedRequest } from './feedRequest';
import { DEPARTURE_ADAPTERS } from './formats';

/** A feed that can speak about a station, and the timetable's visits that it speaks for. */
export interface StationFeed {
  station: Station;
  feed: DepartureFeed;
  visits: Visit[];
}

/** Knows which addresses have a station's live times. */
export class FeedDirectory {
  private readonly byUrl = new Map<string, DepartureFeed>();
  private readonly byStation = new Map<Station, StationFeed[]>();

  constructor(
    private readonly contexts: readonly FeedContext[],
    private readonly services: LiveServices,
    private readonly queue: LimitFunction,
  ) {}

  all(): DepartureFeed[] {
    return Array.from(this.byUrl.values());
  }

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
    const { source, coverage } = context;
    const adapter = DEPARTURE_ADAPTERS[source.format];
    if (!adapter) {
      return [];
    }
    const { pathFor } = adapter;
    // A whole file counts even with no visits, since its trains can be diverted to any station.
    const visitsByPath = pathFor
      ? groupBy(covered, visit => pathFor(visit, coverage.get(visit.route) ?? ''))
      : new Map([['', covered]]);

    return Array.from(visitsByPath).flatMap(([path, visits]) => {
      const request = feedRequest(source, this.services.config.feedSettings, path);
      if (!request) {
        return [];
      }
      const feed = getOrCreate(
        this.byUrl,
        request.url,
        () => new DepartureFeed(adapter, context, request, this.services, this.queue),
      );
      return [{ station, feed, visits }];
    });
  }
}
