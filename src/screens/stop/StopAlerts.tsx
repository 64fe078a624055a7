import { useState, type ReactElement } from 'react';
import { AlertCard, OutdatedNotice } from '../../components/AlertCard';
import { Notice } from '../../components/Notice';
import { useAlerts } from '../../hooks/live/useAlerts';
import type { ServiceAlert } from '../../transit/live/types';
import { passesFilter, type ModeFilter } from '../../transit/modes';
import { concernsRoutes } from '../../transit/saved/cachedAlerts';
import type { Route, Station } from '../../transit/timetable/types';
import { counted } from '../../wording/phrases';

export interface StopAlertsProps {
  station: Station;
  routes: Route[];
  filter: ModeFilter;
}

/** Folded at first, so that they never bury the departures. Those about this station come first. */
export function StopAlerts({ station, routes, filter }: StopAlertsProps): ReactElement | null {
  const { alerts, fetchedAt, mayBeOutdated } = useAlerts(routes);
  const [isOpen, setIsOpen] = useState(false);

  const routeIds = routes.filter(route => passesFilter(route, filter)).map(route => route.id);
  const ownIds = station.stops.flatMap(stop => [stop.id, stop.parentStationId]);
  const namesStation = (alert: ServiceAlert): number =>
    Number(alert.stopIds.some(id => ownIds.includes(id)));
  const shown = alerts
    .filter(alert => concernsRoutes(alert, routeIds))
    .sort((a, b) => namesStation(b) - namesStation(a));
  if (shown.length === 0) {
    return null;
  }

  return (
    <>
      <Notice
        icon="alert-outline"
        tone={shown.some(alert => alert.severity === 'severe') ? 'danger' : 'warning'}
        text={`${counted(shown.length, 'alert')} on these lines`}
        action={{ label: isOpen ? 'Hide' : 'Read', onPress: () => setIsOpen(!isOpen) }}
      />
      {isOpen && mayBeOutdated && <OutdatedNotice fetchedAt={fetchedAt} />}
      {isOpen && shown.map(alert => <AlertCard key={alert.id} alert={alert} look="outlined" />)}
    </>
  );
}
