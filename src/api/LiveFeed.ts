import type { CanceledRun, LiveCall, ServiceAlert } from '../transit/live/types';
import type { Route } from '../transit/timetable/types';

/** `slow` is a timeout. `offline` covers unreachable, refusing, empty and garbled feeds. */
export type FeedTrouble = 'slow' | 'offline';

export interface LiveDepartures {
  /** Those of an operator that did not answer have lapsed: see `isInForce`. */
  calls: LiveCall[];
  /** The worst of any operator's. */
  trouble: FeedTrouble | null;
  /** The lines at the asked stops whose feed is `offline`. */
  offlineRoutes: Route[];
  /** The lines that have a live time there. */
  liveRoutes: Route[];
}

export interface LiveAlerts {
  alerts: ServiceAlert[];
  /** The asked routes whose operator could not be heard. `alerts` says nothing about them. */
  unansweredRouteIds: string[];
  /** Every operator was heard, including one whose alerts are for the whole region. */
  isWhole: boolean;
}

export interface DepartureOptions {
  /** Stops that no request may name. Feeds that come whole still answer for them. */
  undisclosed?: readonly string[];
}

/** A region's live data. No method rejects because of a feed. */
export interface LiveFeed {
  /** Give the most wanted stops first: a service that is asked stop by stop gets only a few. */
  getDepartures(stopIds: readonly string[], options?: DepartureOptions): Promise<LiveDepartures>;
  /** What earlier requests have already brought in. Makes none itself. */
  cachedDepartures(stopIds: readonly string[]): Promise<LiveCall[]>;
  /** Every run known to be canceled or deleted, as a plan's `avoid` takes them. Makes no request. */
  canceledRuns(): Promise<CanceledRun[]>;
  getAlerts(routeIds: readonly string[]): Promise<LiveAlerts>;
  /** False where no feed covers a route or its key is missing, so that silence means nothing. */
  hasAlertsFor(route: Route): boolean;
}
