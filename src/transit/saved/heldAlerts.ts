import { groupBy, itemAt, unique } from '../collections';
import type { ServiceAlert } from '../live/types';
import type { Instant } from '../time/units';

/** A region's alerts as last heard, kept for when there is no signal. */
export interface HeldAlerts {
  regionId: string;
  /** When every operator that was asked last answered. */
  fetchedAt: Instant | null;
  alerts: ServiceAlert[];
}

/** Puts what was just heard about some routes in place of what was held about them. */
export function withFreshAlerts(
  held: readonly ServiceAlert[],
  fresh: readonly ServiceAlert[],
  answeredRouteIds: readonly string[],
  now: Instant,
): ServiceAlert[] {
  const stillHeld = held
    .map(alert => ({
      ...alert,
      routeIds: alert.routeIds.filter(id => !answeredRouteIds.includes(id)),
    }))
    .filter(alert => alert.routeIds.length > 0 && !hasEnded(alert, now));
  return Array.from(groupBy([...fresh, ...stillHeld], alert => alert.id).values(), versions => ({
    ...itemAt(versions, 0),
    routeIds: unique(versions.flatMap(alert => alert.routeIds)),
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
