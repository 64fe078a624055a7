import { partition, uniq } from 'es-toolkit/array';
import { groupBy, itemAt } from '../collections';
import type { ServiceAlert } from '../live/types';
import type { Instant } from '../time/units';

/** A region's alerts as last heard, kept for when there is no signal. */
export interface CachedAlerts {
  regionId: string;
  /** When each route's operator last answered about it, by the route's id. */
  checkedAt: Record<string, Instant>;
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
    checkedAt: { ...cached.checkedAt, ...Object.fromEntries(answered.map(id => [id, now])) },
    alerts: joinVersions([
      ...heard.alerts.map(alert => asFirstSeen(alert, cached)),
      ...notReplaced,
    ]),
  };
}

/** An alert with no start of its own would otherwise be the newest at every refresh. */
function asFirstSeen(alert: ServiceAlert, cached: CachedAlerts): ServiceAlert {
  const earlier = alert.hasNoStart && cached.alerts.find(({ id }) => id === alert.id);
  return earlier ? { ...alert, activeFrom: Math.min(earlier.activeFrom, alert.activeFrom) } : alert;
}

/** Null for a route that has never been checked. Version 1.0.0 kept the time only on its alerts. */
export function lastChecked({ checkedAt, alerts }: CachedAlerts, routeId: string): Instant | null {
  return (
    checkedAt[routeId] ?? alerts.find(alert => alert.routeIds.includes(routeId))?.fetchedAt ?? null
  );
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

export function isUpcoming({ activeFrom, hasNoStart }: ServiceAlert, now: Instant): boolean {
  return !hasNoStart && activeFrom > now;
}

/** Those in force, newest first, and then the upcoming ones, soonest first. */
export function alertsForRoutes(
  alerts: readonly ServiceAlert[],
  routeIds: readonly string[],
  now: Instant,
): ServiceAlert[] {
  const [upcoming, current] = partition(
    alerts.filter(alert => concernsRoutes(alert, routeIds) && !hasEnded(alert, now)),
    alert => isUpcoming(alert, now),
  );
  return [
    ...current.sort((a, b) => b.activeFrom - a.activeFrom),
    ...upcoming.sort((a, b) => a.activeFrom - b.activeFrom),
  ];
}

function hasEnded({ activeTo }: ServiceAlert, now: Instant): boolean {
  return activeTo !== null && activeTo <= now;
}
