import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import { usePlanOutcome } from '../../hooks/planning/usePlanner';
import { useSetting } from '../../hooks/saved/useSetting';
import type { ChosenTrip } from '../../transit/following/trip';
import { ifMissed } from '../../transit/planner/followUps';
import type { RideLeg } from '../../transit/planner/types';
import { durationText } from '../../transit/time/format';
import { MINUTE } from '../../transit/time/units';
import { walkText, wayOnText } from '../../wording/trips';

export interface ChangeCardProps {
  trip: ChosenTrip;
  from: RideLeg;
  to: RideLeg;
}

export function ChangeCard({ trip, from, to }: ChangeCardProps): ReactElement {
  const { zone } = useRegion();
  const { clock } = useServices();
  const [walkSpeedMps] = useSetting('walkSpeedMps');
  const wayOn = usePlanOutcome(ifMissed({ ...trip.request, walkSpeedMps }, to));

  const { legs } = trip.itinerary;
  const walk = legs.slice(legs.indexOf(from), legs.indexOf(to)).find(leg => leg.kind === 'walk');
  const spareMinutes = Math.floor((to.depart - from.arrive - to.changeSeconds) / MINUTE);

  return (
    <Card look="tinted" style={styles.card}>
      <Row>
        <Icon name="swap-horizontal" color="accentText" />
        <AppText role="heading" variant="row" style={styles.title}>
          Change at {from.to.name}
        </AppText>
      </Row>
      <Row wraps gap={2} style={styles.apart}>
        <AppText variant="small">{walk ? walkText(walk) : 'No walk'}</AppText>
        <AppText variant="fact" color="secondary">
          {spareMinutes > 0 ? `${durationText(spareMinutes)} to spare` : 'No time to spare'}
        </AppText>
      </Row>
      <View accessible>
        <AppText variant="control" color="accentText">
          If you miss it
        </AppText>
        <AppText variant="small">
          {wayOn
            ? wayOnText(wayOn, trip.itinerary, zone, clock.now())
            : 'Looking for the next way on…'}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  title: { flex: 1 },
  apart: { justifyContent: 'space-between', columnGap: 12 },
});
