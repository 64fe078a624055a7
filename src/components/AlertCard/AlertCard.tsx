import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import type { Tone } from '../../theme';
import type { ServiceAlert } from '../../transit/live/types';
import { isUpcoming } from '../../transit/saved/cachedAlerts';
import { periodText } from '../../wording/alerts';
import { AppText } from '../AppText';
import { Card, type CardProps } from '../Card';
import { Icon } from '../Icon';
import { LineBadges } from '../LineBadge';
import { Row } from '../Row';
import { Tag } from '../Tag';
import { Tappable } from '../Tappable';

export interface AlertCardProps extends Pick<CardProps, 'look'> {
  alert: ServiceAlert;
}

const SEVERITIES: Record<ServiceAlert['severity'], { label: string; tone: Tone }> = {
  info: { label: 'Info', tone: 'neutral' },
  warning: { label: 'Warning', tone: 'warning' },
  severe: { label: 'Severe', tone: 'danger' },
};

/** A longer text opens on a tap, so that one alert does not bury the next. */
const MAX_OPEN_BODY_LENGTH = 200;

export function AlertCard({ alert, look }: AlertCardProps): ReactElement {
  const { zone, timetable } = useRegion();
  const now = useServices().clock.now();
  const [isOpen, setIsOpen] = useState(false);
  const isLong = alert.body.length > MAX_OPEN_BODY_LENGTH;

  return (
    <Card look={look} style={styles.card}>
      <Row wraps>
        <Tag {...SEVERITIES[alert.severity]} />
        {isUpcoming(alert, now) && <Tag label="Upcoming" tone="accent" />}
        <LineBadges routes={timetable.routes.filter(route => alert.routeIds.includes(route.id))} />
      </Row>
      <AppText variant="row">{alert.header}</AppText>
      {alert.body !== '' && (isOpen || !isLong) && (
        <AppText color="secondary">{alert.body}</AppText>
      )}
      <AppText variant="fact" color="caption">
        {periodText(alert, zone, now)}
      </AppText>
      {isLong && (
        <Tappable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.more}>
          <AppText variant="control" color="accentText">
            Details
          </AppText>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="accentText" />
        </Tappable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  more: { flexDirection: 'row', alignItems: 'center', marginVertical: -10 },
});
