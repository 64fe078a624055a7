import { uniq } from 'es-toolkit/array';
import { itemAt, groupBy } from '../collections';
import type { Instant } from '../time/units';
import { feedOf, gtfsIdOf, qualifiedId } from '../timetable/ids';
import { readAllPatterns } from '../timetable/readAllPatterns';
import { tripNumberOf } from '../timetable/runs';
import type { Route } from '../timetable/types';
import type { FeedContext } from './FeedContext';
import { runsAround } from './liveWindow';
import type { Selector } from './notice';

/** Reads what some selectors need from the package, and then tells which routes each one means. */
export async function routeSelector(
  context: FeedContext,
  routes: readonly Route[],
  selectors: readonly Selector[],
  now: Instant,
): Promise<(selector: Selector) => readonly Route[]> {
  const routeless = selectors.filter(({ routeId }) => routeId === undefined);
  const stopIds = uniq(routeless.flatMap(({ stopId }) => stopId ?? []));
  const byStop = await routesByStop(context, routes, stopIds);
  const needsTrips = routes.length > 0 && routeless.some(({ tripId }) => tripId !== undefined);
  const byTrip = needsTrips ? await routesByTrip(context, routes, now) : null;
  const byId = groupBy(routes, route => gtfsIdOf(route.id));

  // An operator's alerts can call it by another id than its timetable does.
  const ownRoutes = context.timetable.routes.filter(({ id }) =>
    context.source.feeds.includes(feedOf(id)),
  );
  const agencyIds = new Set(ownRoutes.map(route => route.agencyId));
  const isAgency = ({ agencyId, routeId, tripId, stopId }: Selector, route: Route): boolean =>
    agencyId === undefined ||
    (agencyIds.has(agencyId)
      ? agencyId === route.agencyId
      : agencyIds.size === 1 || (routeId ?? tripId ?? stopId) !== undefined);

  return selector => {
    const { routeId, routeType, tripId, stopId } = selector;
    const named =
      routeId === undefined
        ? routes.filter(
            route =>
              (tripId === undefined || byTrip?.get(tripId) === route) &&
              (stopId === undefined || byStop.get(stopId)?.has(route)),
          )
        : (byId.get(routeId) ?? []);
    return named.filter(
      route => isAgency(selector, route) && (routeType ?? route.routeType) === route.routeType,
    );
  };
}

async function routesByStop(
  { timetable, stations, pacer }: FeedContext,
  routes: readonly Route[],
  stopIds: readonly string[],
): Promise<Map<string, Set<Route>>> {
  const feeds = uniq(routes.map(route => feedOf(route.id)));
  const qualify = (stopId: string): string[] => feeds.map(feed => qualifiedId(feed, stopId));
  const routeAt = (index: number): Route => itemAt(timetable.routes, index);
  // One query for all of them, where the loop would make one each.
  await stations.find(stopIds.flatMap(qualify));

  const byStop = new Map<string, Set<Route>>();
  for (const stopId of stopIds) {
    const ids = qualify(stopId);
    const stops = (await stations.find(ids))
      .filter(station => station.routes.some(index => routes.includes(routeAt(index))))
      .flatMap(station => station.stops)
      .filter(stop => ids.some(id => id === stop.id || id === stop.parentStationId));
    const patterns = await timetable.patterns(stops.flatMap(stop => stop.patterns));
    byStop.set(stopId, new Set(patterns.map(pattern => routeAt(pattern.route))));
    await pacer.yieldIfDue();
  }
  return byStop;
}

/** A package has no index of trip ids, so this names the routes' runs of the next few hours. */
async function routesByTrip(
  { timetable, pacer }: FeedContext,
  routes: readonly Route[],
  now: Instant,
): Promise<Map<string, Route>> {
  const { calendar } = timetable.info;
  const byTrip = new Map<string, Route>();
  for (const pattern of await readAllPatterns(timetable, pacer)) {
    const route = itemAt(timetable.routes, pattern.route);
    if (routes.includes(route)) {
      const runs = runsAround(calendar, pattern, now);
      const names = await timetable.tripNames(runs.map(tripNumberOf));
      names.forEach(({ id }) => byTrip.set(gtfsIdOf(id), route));
      await pacer.yieldIfDue();
    }
  }
  return byTrip;
}
