import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import { usePlanOutcome } from '../../hooks/usePlanner';
import { useSetting } from '../../hooks/useSetting';
import { wayOnText } from '../../lib/tripWording';
import { facts } from '../../lib/wording';
import type { ChosenTrip } from '../../transit/following/trip';
import { ifMissed } from '../../transit/planner/followUps';
import type { RideLeg } from '../../transit/planner/types';
import { durationText, minutesBetween } from '../../transit/time/format';
import { MINUTE } from '../../transit/time/units';

export interface ChangeCardProps {
  trip: ChosenTrip;
  from: RideLeg;
  to: RideLeg;
}

export function ChangeCard({ trip, from, to }: ChangeCardProps): ReactElement {
  const { zone } = useRegion();
  const { clock } = useServices();
  const [walkSpeedMps] = useSetting('walkSpeedMps');
  const wayOn = usePlanOutcome(ifMissed({ ...trip, walkSpeedMps }, to));

  const { legs } = trip.itinerary;
  const walk = legs.slice(legs.indexOf(from), legs.indexOf(to)).find(leg => leg.kind === 'walk');
  const spareMinutes = Math.floor((to.depart - (walk ?? from).arrive) / MINUTE);
  const elsewhere = to.from.name === from.to.name ? '' : ` to ${to.from.name}`;

  return (
    <Card look="tinted" style={styles.card}>
      <Row>
        <Icon name="swap-horizontal" color="accentText" />
        <AppText role="heading" variant="row" style={styles.title}>
          Change at {from.to.name}
        </AppText>
      </Row>
      <AppText variant="fact" color="secondary">
        {facts(
          walk ? `Walk ${minutesBetween(walk.depart, walk.arrive)} min${elsewhere}` : 'No walk',
          spareMinutes > 0 ? `${durationText(spareMinutes)} to spare` : 'No time to spare',
        )}
      </AppText>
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

const styles = StyleSheet.create({ card: { gap: 8 }, title: { flex: 1 } });
