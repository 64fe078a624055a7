import { uniq } from 'es-toolkit/array';
import { groupBy, itemAt } from '../collections';
import type { ServiceAlert } from '../live/types';
import type { Instant } from '../time/units';

/** A region's alerts as last heard, kept for when there is no signal. */
export interface CachedAlerts {
  regionId: string;
  /** When every operator that was asked last answered. */
  fetchedAt: Instant | null;
  alerts: ServiceAlert[];
}

interface HeardAlerts {
  alerts: readonly ServiceAlert[];
  unansweredRouteIds: readonly string[];
  /** Every operator that was asked has answered. */
  isWhole: boolean;
}

/** Puts what was just heard about some routes in place of what was cached about them. */
export function withFreshAlerts(
  cached: CachedAlerts,
  heard: HeardAlerts,
  askedRouteIds: readonly string[],
  now: Instant,
): CachedAlerts {
  const answered = askedRouteIds.filter(id => !heard.unansweredRouteIds.includes(id));
  const notReplaced = cached.alerts.flatMap(alert => {
    const routeIds = alert.routeIds.filter(id => !answered.includes(id));
    const isReplaced = alert.routeIds.length === 0 ? heard.isWhole : routeIds.length === 0;
    return isReplaced || hasEnded(alert, now) ? [] : { ...alert, routeIds };
  });
  return {
    regionId: cached.regionId,
    fetchedAt: heard.isWhole && answered.length > 0 ? now : cached.fetchedAt,
    alerts: joinVersions([...heard.alerts, ...notReplaced]),
  };
}

/** Each alert once, as first listed, for the routes of all its versions. */
function joinVersions(alerts: readonly ServiceAlert[]): ServiceAlert[] {
  return Array.from(groupBy(alerts, alert => alert.id).values(), versions => ({
    ...itemAt(versions, 0),
    routeIds: uniq(versions.flatMap(alert => alert.routeIds)),
  }));
}

/** An alert that names no route is for the whole region. */
export function concernsRoutes(alert: ServiceAlert, routeIds: readonly string[]): boolean {
  return alert.routeIds.length === 0 || alert.routeIds.some(id => routeIds.includes(id));
}

/** Newest first. */
export function alertsForRoutes(
  alerts: readonly ServiceAlert[],
  routeIds: readonly string[],
  now: Instant,
): ServiceAlert[] {
  return alerts
    .filter(alert => concernsRoutes(alert, routeIds) && !hasEnded(alert, now))
    .sort((a, b) => b.activeFrom - a.activeFrom);
}

function hasEnded({ activeTo }: ServiceAlert, now: Instant): boolean {
  return activeTo !== null && activeTo <= now;
}
