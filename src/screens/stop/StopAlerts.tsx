import { useState, type ReactElement } from 'react';
import { AlertCard, OutdatedNotice } from '../../components/AlertCard';
import { Notice } from '../../components/Notice';
import { useAlerts } from '../../hooks/live/useAlerts';
import type { ServiceAlert } from '../../transit/live/types';
import { passesFilter, type ModeFilter } from '../../transit/modes';
import { concernsRoutes } from '../../transit/saved/cachedAlerts';
import type { Route, Station } from '../../transit/timetable/types';
import { alertCountText } from '../../wording/alerts';

export interface StopAlertsProps {
  station: Station;
  routes: Route[];
  filter: ModeFilter;
}

/** Folded at first, so that they never bury the departures. Those about this station come first. */
export function StopAlerts({ station, routes, filter }: StopAlertsProps): ReactElement | null {
  const { current, upcoming, fetchedAt, mayBeOutdated } = useAlerts(routes);
  const [isOpen, setIsOpen] = useState(false);

  const routeIds = routes.filter(route => passesFilter(route, filter)).map(route => route.id);
  const ownIds = station.stops.flatMap(stop => [stop.id, stop.parentStationId]);
  const namesStation = (alert: ServiceAlert): number =>
    Number(alert.stopIds.some(id => ownIds.includes(id)));
  const forChip = (alerts: ServiceAlert[]): ServiceAlert[] =>
    alerts
      .filter(alert => concernsRoutes(alert, routeIds))
      .sort((a, b) => namesStation(b) - namesStation(a));
  const inForce = forChip(current);
  const shown = [...inForce, ...forChip(upcoming)];
  const tone = inForce.some(alert => alert.severity === 'severe') ? 'danger' : 'warning';
  if (shown.length === 0) {
    return null;
  }

  return (
    <>
      <Notice
        icon="alert-outline"
        tone={inForce.length > 0 ? tone : 'neutral'}
        text={alertCountText(inForce.length, shown.length - inForce.length)}
        action={{ label: isOpen ? 'Hide' : 'Read', onPress: () => setIsOpen(!isOpen) }}
      />
      {isOpen && mayBeOutdated && fetchedAt !== null && <OutdatedNotice fetchedAt={fetchedAt} />}
      {isOpen && shown.map(alert => <AlertCard key={alert.id} alert={alert} look="outlined" />)}
    </>
  );
}
