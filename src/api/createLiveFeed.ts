import { uniq } from 'es-toolkit/array';
import pLimit from 'p-limit';
import { collapseAlerts } from '../transit/live/collapseAlerts';
import { coverageOf } from '../transit/live/coverage';
import type { FeedContext } from '../transit/live/FeedContext';
import { RunIndex } from '../transit/live/RunIndex';
import { StationFinder } from '../transit/live/StationFinder';
import { Pacer } from '../transit/Pacer';
import { knownSources, type LiveSource } from '../transit/region/liveSource';
import type { Timetable } from '../transit/timetable/Timetable';
import { AlertFeed } from './live/AlertFeed';
import { DepartureService } from './live/DepartureService';
import type { LiveServices } from './live/Endpoint';
import { FeedDirectory } from './live/FeedDirectory';
import { feedRequest } from './live/feedRequest';
import { KnownCancellations, type CancellationStore } from './live/KnownCancellations';
import type { LiveAlerts, LiveFeed } from './LiveFeed';

/** Make one for each open package and share it: it holds the operators' last answers. */
export function createLiveFeed(
  timetable: Timetable,
  services: LiveServices,
  cancellationStore?: CancellationStore,
): LiveFeed {
  const { region, calendar, liveSources } = timetable.info;
  const pacer = new Pacer();
  // Side by side, eight feeds would each take a full slice of the thread between two frames, and
  // two screens would match the same trips twice.
  const queue = pLimit(1);
  const stations = new StationFinder(timetable, pacer);
  const sources = knownSources(liveSources);

  const contextsFor = (provides: LiveSource['provides']): FeedContext[] =>
    sources
      .filter(source => source.provides === provides)
      .map(source => {
        const coverage = coverageOf(source, timetable.routes);
        return {
          source,
          coverage,
          timetable,
          stations,
          runs: new RunIndex(timetable, pacer),
          pacer,
        };
      });

  const departureContexts = region.liveSupport === 'live' ? contextsFor('departures') : [];
  const cancellations = new KnownCancellations(services.clock, cancellationStore);
  const shared = { services, queue, cancellations };
  const directory = new FeedDirectory(departureContexts, shared);
  const departures = new DepartureService(calendar, stations, directory, shared);

  const alertFeeds = (region.alertsSupported ? contextsFor('alerts') : []).flatMap(context => {
    const request = feedRequest(context.source, services.config.feedSettings);
    return request ? [new AlertFeed(context, request, services, queue)] : [];
  });

  return {
    getDepartures: (stopIds, options) => departures.get(stopIds, options),
    cachedDepartures: stopIds => departures.cached(stopIds),
    canceledRuns: () => departures.canceledRuns(),
    getAlerts: routeIds => gatherAlerts(alertFeeds, new Set(routeIds)),
    hasAlertsFor: route => alertFeeds.some(feed => feed.covers(route)),
  };
}

async function gatherAlerts(
  feeds: readonly AlertFeed[],
  routeIds: ReadonlySet<string>,
): Promise<LiveAlerts> {
  const answers = await Promise.all(feeds.map(feed => feed.get(routeIds)));
  return {
    alerts: collapseAlerts(answers.flatMap(answer => answer.alerts)),
    unansweredRouteIds: uniq(answers.flatMap(answer => answer.unansweredRouteIds)),
    isWhole: answers.every(answer => answer.isWhole),
  };
}
