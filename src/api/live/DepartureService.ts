import { partition, uniq } from 'es-toolkit/array';
import { groupBy } from '../../transit/collections';
import { asLapsed } from '../../transit/departures/mergeLive';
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
    const secret = await this.feedsOf(undisclosed);
    const [byStop, whole] = partition(
      Array.from(serving, ([feed, stations]) => ({
        feed,
        visits: stations.flatMap(({ visits }) => visits.filter(({ stop }) => asked.has(stop.id))),
      })).filter(({ feed, visits }) => visits.length > 0 || tellsOfDiversions(feed)),
      ({ feed }) => feed.namesStop,
    );
    const allowed = byStop.filter(({ feed }) => !secret.has(feed)).slice(0, MAX_STOP_REQUESTS);

    const heard = await Promise.all(
      [...whole, ...allowed].map(async ({ feed, visits }) => ({
        feed,
        visits,
        trouble: await this.refresh(feed, visits),
      })),
    );
    const failing = heard.filter(({ trouble, visits }) => trouble && visits.length > 0);
    const offline = failing.filter(({ trouble }) => trouble === 'offline');
    const calls = await this.callsAt(
      asked,
      serving,
      failing.map(({ feed }) => feed),
    );
    // The board does not wait for this. It fails only when the package is closed meanwhile.
    whole.forEach(
      ({ feed }) => void this.shared.queue(() => feed.noteCancellations()).catch(() => undefined),
    );
    return {
      calls,
      trouble: (offline[0] ?? failing[0])?.trouble ?? null,
      offlineRoutes: uniq(offline.flatMap(({ visits }) => visits.map(visit => visit.route))),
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
    failing: readonly DepartureFeed[],
  ): Promise<LiveCall[]> {
    return this.shared.queue(async () => {
      const calls: LiveCall[][] = [];
      for (const [feed, stations] of serving) {
        const known = await feed.callsAt(stations);
        calls.push(failing.includes(feed) ? asLapsed(known) : known);
      }
      return calls.flat().filter(call => asked.has(call.stopId));
    });
  }

  private feedsOf(stopIds: readonly string[]): Promise<Serving> {
    return this.shared.queue(async () => {
      const feeds = await this.directory.feedsOf(await this.stations.find(stopIds));
      return groupBy(feeds, ({ feed }) => feed);
    });
  }

  /** An empty or frozen feed is trouble only while trains are running: at night it is the truth. */
  private async refresh(
    feed: DepartureFeed,
    visits: readonly Visit[],
  ): Promise<FeedTrouble | null> {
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

/** Such a file is wanted even where its lines never call: their trains can be all that is running. */
function tellsOfDiversions({ namesStop, context }: DepartureFeed): boolean {
  return !namesStop && context.source.listsEveryTrain === true;
}
