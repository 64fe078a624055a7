import type { ReactElement } from 'react';
import { AlertCard, OutdatedNotice } from '../../components/AlertCard';
import { GroupLabel } from '../../components/GroupLabel';
import { Heading } from '../../components/Heading';
import { Message } from '../../components/Message';
import { Notice } from '../../components/Notice';
import { Screen, ScreenScroll } from '../../components/Screen';
import { Waiting } from '../../components/Waiting';
import { useRegion } from '../../context/RegionContext';
import { usePullToRefresh } from '../../hooks/app/usePullToRefresh';
import { useAlerts } from '../../hooks/live/useAlerts';
import { useZoneNote } from '../../hooks/region/useZoneNote';
import { useFollowedLines } from '../../hooks/saved/useFollowedLines';
import { clockTime } from '../../transit/time/format';
import { lineList } from '../../wording/alerts';
import { facts } from '../../wording/phrases';
import { FollowedLines } from './FollowedLines';

export function AlertsScreen(): ReactElement {
  const { region, zone, liveFeed } = useRegion();
  const { routes } = useFollowedLines();
  const { current, upcoming, unchecked, fetchedAt, mayBeOutdated, isLoading, refresh } =
    useAlerts(routes);
  const hasAnythingToCheck =
    current.length + upcoming.length > 0 || routes.some(route => liveFeed.hasAlertsFor(route));
  const checked =
    hasAnythingToCheck &&
    !mayBeOutdated &&
    !isLoading &&
    fetchedAt !== null &&
    `Checked ${clockTime(zone, fetchedAt)}`;
  const notChecked = `${lineList(unchecked)} not checked yet`;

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
    if (isLoading) {
      return <Waiting label="Checking your lines" />;
    }
    if (unchecked.length > 0) {
      return (
        <Message
          icon="cloud-question-outline"
          title={notChecked}
          body="Alerts will be fetched when there is a connection."
        />
      );
    }
    const when = upcoming.length > 0 ? ' right now' : '';
    return <Message icon="check" title={`No known alerts on your lines${when}`} />;
  };

  return (
    <Screen
      header={<Heading title="Alerts" caption={facts(useZoneNote() ?? region.name, checked)} />}>
      <ScreenScroll refreshControl={usePullToRefresh(refresh)}>
        {mayBeOutdated && fetchedAt !== null && <OutdatedNotice fetchedAt={fetchedAt} />}
        {current.length > 0 && unchecked.length > 0 && !isLoading && (
          <Notice icon="cloud-question-outline" text={notChecked} />
        )}
        {current.length === 0 && emptyState()}
        {current.map(alert => (
          <AlertCard key={alert.id} alert={alert} />
        ))}
        {upcoming.length > 0 && <GroupLabel label="Coming up" />}
        {upcoming.map(alert => (
          <AlertCard key={alert.id} alert={alert} />
        ))}
        {routes.length > 0 && <FollowedLines />}
      </ScreenScroll>
    </Screen>
  );
}
