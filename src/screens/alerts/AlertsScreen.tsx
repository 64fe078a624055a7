import type { ReactElement } from 'react';
import { AlertCard, OutdatedNotice } from '../../components/AlertCard';
import { Heading } from '../../components/Heading';
import { Message } from '../../components/Message';
import { Screen, ScreenScroll } from '../../components/Screen';
import { Waiting } from '../../components/Waiting';
import { useRegion } from '../../context/RegionContext';
import { usePullToRefresh } from '../../hooks/app/usePullToRefresh';
import { useAlerts } from '../../hooks/live/useAlerts';
import { useZoneNote } from '../../hooks/region/useZoneNote';
import { useFollowedLines } from '../../hooks/saved/useFollowedLines';
import { clockTime } from '../../transit/time/format';
import { facts } from '../../wording/phrases';
import { FollowedLines } from './FollowedLines';

export function AlertsScreen(): ReactElement {
  const { region, zone, liveFeed } = useRegion();
  const { routes } = useFollowedLines();
  const { alerts, fetchedAt, mayBeOutdated, isLoading, refresh } = useAlerts(routes);
  const hasAnythingToCheck =
    alerts.length > 0 || routes.some(route => liveFeed.hasAlertsFor(route));
  const checked =
    hasAnythingToCheck &&
    !mayBeOutdated &&
    !isLoading &&
    fetchedAt !== null &&
    `Checked ${clockTime(zone, fetchedAt)}`;

  const emptyState = (): ReactElement => {
    if (!region.alertsSupported) {
      return (
        <Message icon="bell-off-outline" title={`Alerts are not available in ${region.name}`} />
      );
    }
    if (routes.length === 0) {
      return (
        <Message
          icon="bell-plus-outline"
          title="No lines followed"
          body="Follow a line from any stop to see its alerts here."
        />
      );
    }
    if (!hasAnythingToCheck) {
      return <Message icon="bell-off-outline" title="Alerts are not available for your lines" />;
    }
    return isLoading ? (
      <Waiting label="Checking your lines" />
    ) : (
      <Message icon="check" title="No known alerts on your lines" />
    );
  };

  return (
    <Screen
      header={<Heading title="Alerts" caption={facts(useZoneNote() ?? region.name, checked)} />}>
      <ScreenScroll refreshControl={usePullToRefresh(refresh)}>
        {hasAnythingToCheck && mayBeOutdated && <OutdatedNotice fetchedAt={fetchedAt} />}
        {alerts.length === 0
          ? emptyState()
          : alerts.map(alert => <AlertCard key={alert.id} alert={alert} />)}
        {routes.length > 0 && <FollowedLines />}
      </ScreenScroll>
    </Screen>
  );
}
