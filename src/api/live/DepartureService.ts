import { uniqBy } from 'es-toolkit/array';
import type { LimitFunction } from 'p-limit';
import { groupBy } from '../../transit/collections';
import { withoutPredictions } from '../../transit/departures/mergeLive';
import type { StationFinder } from '../../transit/live/StationFinder';
import type { CanceledRun, LiveCall } from '../../transit/live/types';
import { MINUTE, type Instant } from '../../transit/time/units';
import { runIdOf } from '../../transit/timetable/runId';
import { departureAt, runsUnderWay } from '../../transit/timetable/runs';
import type { Calendar } from '../../transit/timetable/types';
import type { Visit } from '../../transit/timetable/visits';
import type { DepartureOptions, FeedTrouble, LiveDepartures } from '../LiveFeed';
import type { DepartureFeed } from './DepartureFeed';
import type { LiveServices } from './Endpoint';
import type { FeedDirectory, StationFeed } from './FeedDirectory';

/** Two screens that refresh twice a minute stay well under London's 50 requests a minute. */
const MAX_STOP_REQUESTS = 8;

/** Any working feed has a train that is on its way and this near. */
const DUE_SOON_SECONDS = 15 * MINUTE;

/** Gathers live times for some stops from all of the feeds that serve them. */
export class DepartureService {
  constructor(
    private readonly calendar: Calendar,
    private readonly stations: StationFinder,
    private readonly directory: FeedDirectory,
    private readonly clock: LiveServices['clock'],
    private readonly queue: LimitFunction,
  ) {}

  async get(
    stopIds: readonly string[],
    { undisclosed = [] }: DepartureOptions = {},
  ): Promise<LiveDepartures> {
    const asked = new Set(stopIds);
    const serving = groupBy(
      (await this.feedsOf(stopIds)).filter(({ visits }) =>
        visits.some(({ stop }) => asked.has(stop.id)),
      ),
      ({ feed }) => feed,
    );
    const secret = new Set((await this.feedsOf(undisclosed)).map(({ feed }) => feed));
    const whole = Array.from(serving).filter(([feed]) => !feed.namesStop);
    const byStop = Array.from(serving).filter(([feed]) => feed.namesStop && !secret.has(feed));

    const wanted = [...whole, ...byStop.slice(0, MAX_STOP_REQUESTS)];
    const troubles = await Promise.all(wanted.map(([feed, served]) => this.refresh(feed, served)));
    const failing = wanted.filter((_, index) => troubles[index]).map(([feed]) => feed);
    return {
      calls: await this.cached(stopIds, failing),
      trouble: troubles.includes('offline') ? 'offline' : (troubles.find(Boolean) ?? null),
    };
  }

  /** A failing feed's predictions give way to the timetable. What it said was gone stays gone. */
  async cached(
    stopIds: readonly string[],
    failing: readonly DepartureFeed[] = [],
  ): Promise<LiveCall[]> {
    const asked = new Set(stopIds);
    const feeds = await this.feedsOf(stopIds);
    return this.queue(async () => {
      const calls: LiveCall[][] = [];
      for (const { feed, station, visits } of feeds) {
        const cached = await feed.cachedCalls(station, visits);
        calls.push(failing.includes(feed) ? withoutPredictions(cached) : cached);
      }
      return calls.flat().filter(call => asked.has(call.stopId));
    });
  }

  canceledRuns(): Promise<CanceledRun[]> {
    return this.queue(() => {
      const calls = this.directory.all().flatMap(feed => feed.matchedCalls());
      const runs = calls.flatMap(({ status, route, tripId, runCall }) =>
        runCall && (status === 'canceled' || status === 'deleted')
          ? { routeId: route.id, runId: runIdOf(tripId, runCall.run) }
          : [],
      );
      return uniqBy(runs, run => run.runId);
    });
  }

  private feedsOf(stopIds: readonly string[]): Promise<StationFeed[]> {
    return this.queue(async () => this.directory.feedsOf(await this.stations.find(stopIds)));
  }

  /** An empty or frozen feed is trouble only while trains are running: at night it is the truth. */
  private async refresh(feed: DepartureFeed, served: StationFeed[]): Promise<FeedTrouble | null> {
    const trouble = await feed.endpoint.refresh();
    const now = this.clock.now();
    if (trouble || feed.isLive(now)) {
      return trouble;
    }
    const visits = served.flatMap(station => station.visits);
    return visits.some(visit => this.isDueSoon(visit, now)) ? 'offline' : null;
  }

  private isDueSoon({ pattern, call }: Visit, now: Instant): boolean {
    return runsUnderWay(this.calendar, pattern, now, now).some(run => {
      const wait = departureAt(run, call) - now;
      return wait >= 0 && wait <= DUE_SOON_SECONDS;
    });
  }
}
