import { partition, uniq } from 'es-toolkit/array';
import { groupBy } from '../../transit/collections';
import { asLapsed, isInForce } from '../../transit/departures/mergeLive';
import type { StationFinder } from '../../transit/live/StationFinder';
import type { CanceledRun, LiveCall } from '../../transit/live/types';
import { MINUTE } from '../../transit/time/units';
import { departureAt, runsUnderWay } from '../../transit/timetable/runs';
import type { Calendar } from '../../transit/timetable/types';
import type { Visit } from '../../transit/timetable/visits';
import type { DepartureOptions, FeedTrouble, LiveDepartures } from '../LiveFeed';
import type { DepartureFeed, SharedByFeeds } from './DepartureFeed';
import type { FeedDirectory, StationFeed } from './FeedDirectory';

/** Two screens that refresh twice a minute stay well under London's 50 requests a minute. */
const MAX_STOP_REQUESTS = 8;

/** Any working feed has a train that is on its way and this near. */
const DUE_SOON_SECONDS = 15 * MINUTE;

/** Each feed that can speak about some stations, with those stations. */
type Serving = Map<DepartureFeed, StationFeed[]>;

/** A feed, and the timetable's visits to the asked stops that it speaks for. */
interface WantedFeed {
  feed: DepartureFeed;
  visits: Visit[];
}

/** Gathers live times for some stops from all of the feeds that serve them. */
export class DepartureService {
  constructor(
    private readonly calendar: Calendar,
    private readonly stations: StationFinder,
    private readonly directory: FeedDirectory,
    private readonly shared: SharedByFeeds,
  ) {}

  async get(
    stopIds: readonly string[],
    { undisclosed = [] }: DepartureOptions = {},
  ): Promise<LiveDepartures> {
    const asked = new Set(stopIds);
    const serving = await this.feedsOf(stopIds);
    const wanted = feedsToFetch(asked, serving, await this.feedsOf(undisclosed));
    const heard = await Promise.all(
      wanted.map(async one => ({ ...one, trouble: await this.refresh(one) })),
    );
    const failing = heard.filter(({ trouble, visits }) => trouble && visits.length > 0);
    const offline = failing.filter(({ trouble }) => trouble === 'offline');
    const calls = await this.callsAt(asked, serving, failing);
    const now = this.shared.services.clock.now();
    const live = calls.filter(call => call.status === 'live' && isInForce(call, now));
    // The board does not wait for this. It fails only when the package is closed meanwhile.
    this.noteCancellations(wanted).catch(() => undefined);
    return {
      calls,
      trouble: (offline[0] ?? failing[0])?.trouble ?? null,
      offlineRoutes: uniq(offline.flatMap(({ visits }) => visits.map(visit => visit.route))),
      liveRoutes: uniq(live.map(call => call.route)),
    };
  }

  async cached(stopIds: readonly string[]): Promise<LiveCall[]> {
    return this.callsAt(new Set(stopIds), await this.feedsOf(stopIds), []);
  }

  canceledRuns(): Promise<CanceledRun[]> {
    const { queue, cancellations } = this.shared;
    return queue(() => cancellations.current().map(({ routeId, runId }) => ({ routeId, runId })));
  }

  /** A failing feed's predictions give way to the timetable. What it said was gone stays gone. */
  private callsAt(
    asked: ReadonlySet<string>,
    serving: Serving,
    failing: readonly WantedFeed[],
  ): Promise<LiveCall[]> {
    return this.shared.queue(async () => {
      const calls: LiveCall[][] = [];
      for (const [feed, stations] of serving) {
        const known = await feed.callsAt(stations);
        calls.push(failing.some(one => one.feed === feed) ? asLapsed(known) : known);
      }
      return calls.flat().filter(call => asked.has(call.stopId));
    });
  }

  private noteCancellations(fetched: readonly WantedFeed[]): Promise<void> {
    return this.shared.queue(async () => {
      for (const { feed } of fetched) {
        await feed.noteCancellations();
      }
    });
  }

  private feedsOf(stopIds: readonly string[]): Promise<Serving> {
    return this.shared.queue(async () => {
      const feeds = await this.directory.feedsOf(await this.stations.find(stopIds));
      return groupBy(feeds, ({ feed }) => feed);
    });
  }

  /** An empty or frozen feed is trouble only while trains are running: at night it is the truth. */
  private async refresh({ feed, visits }: WantedFeed): Promise<FeedTrouble | null> {
    const trouble = await feed.endpoint.refresh();
    if (trouble || feed.isLive()) {
      return trouble;
    }
    return visits.some(visit => this.isDueSoon(visit)) ? 'offline' : null;
  }

  private isDueSoon({ pattern, call }: Visit): boolean {
    const now = this.shared.services.clock.now();
    return runsUnderWay(this.calendar, pattern, now, now).some(run => {
      const wait = departureAt(run, call) - now;
      return wait >= 0 && wait <= DUE_SOON_SECONDS;
    });
  }
}

/**
 * A whole file that lists every train is fetched even where its lines never call, since diverted
 * trains can be all that is running there.
 */
function feedsToFetch(asked: ReadonlySet<string>, serving: Serving, secret: Serving): WantedFeed[] {
  const feeds = Array.from(serving, ([feed, stations]) => ({
    feed,
    visits: stations.flatMap(({ visits }) => visits.filter(({ stop }) => asked.has(stop.id))),
  }));
  const [byStop, whole] = partition(feeds, ({ feed }) => feed.namesStop);
  return [
    ...whole.filter(({ feed, visits }) => visits.length > 0 || feed.context.source.listsEveryTrain),
    ...byStop
      .filter(({ feed, visits }) => visits.length > 0 && !secret.has(feed))
      .slice(0, MAX_STOP_REQUESTS),
  ];
}
