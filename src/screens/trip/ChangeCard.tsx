import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import { useUnits } from '../../context/UnitsContext';
import { usePlanOutcome } from '../../hooks/planning/usePlanner';
import { useSetting } from '../../hooks/saved/useSetting';
import { itemAt } from '../../transit/collections';
import type { Change } from '../../transit/following/problems';
import type { TripState } from '../../transit/following/tripState';
import { ifRideMissed } from '../../transit/planner/ifMissed';
import type { Ride } from '../../transit/planner/rides';
import type { PlanRequest } from '../../transit/planner/types';
import { minutesBetween } from '../../transit/time/format';
import { MINUTE } from '../../transit/time/units';
import { lineName } from '../../transit/timetable/lineName';
import { spareText } from '../../wording/following';
import { directionsText, walkText } from '../../wording/walks';
import { wayOnText } from '../../wording/wayOn';

export interface ChangeCardProps {
  request: PlanRequest;
  state: TripState;
  change: Change;
  /** The ride that the change leads to, at its timetable times. */
  planned: Ride;
}

export function ChangeCard(props: ChangeCardProps): ReactElement {
  const { change, state, planned } = props;
  const { from, walk } = change;
  const units = useUnits();
  return (
    <Card look="tinted" style={styles.card}>
      <Row>
        <Icon name="swap-horizontal" color="accentText" />
        <AppText role="heading" variant="row" style={styles.title}>
          Change at {from.to.name}
        </AppText>
      </Row>
      <Row wraps gap={12} rowGap={2} style={styles.apart}>
        <AppText variant="small">{walk ? walkText(walk) : 'No walk'}</AppText>
        <AppText variant="fact" color="secondary">
          {spareText(change)}
        </AppText>
      </Row>
      {walk && (
        <AppText variant="small" color="secondary">
          {directionsText(walk, units)}
        </AppText>
      )}
      {itemAt(planned.legs, 0).isTimedChange && (
        <AppText variant="small">The {lineName(planned.route)} waits for this connection.</AppText>
      )}
      {state.arriveAt !== null && <IfMissed {...props} />}
    </Card>
  );
}

function IfMissed({ request, state, change, planned }: ChangeCardProps): ReactElement {
  const { zone } = useRegion();
  const { clock } = useServices();
  const [walkSpeedMps] = useSetting('walkSpeedMps');
  // By whole minutes, so that a delay that wavers by seconds starts no new search.
  const minutesLate = Math.max(minutesBetween(planned.depart, change.to.depart), 0);
  const missed = { ...itemAt(planned.legs, 0), depart: planned.depart + minutesLate * MINUTE };
  const wayOn = usePlanOutcome(ifRideMissed({ ...request, walkSpeedMps }, missed));
  return (
    <View accessible>
      <AppText variant="control" color="accentText">
        If you miss it
      </AppText>
      <AppText variant="small">
        {wayOn
          ? wayOnText(wayOn, state.itinerary, zone, clock.now())
          : 'Looking for the next way on…'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  title: { flex: 1 },
  apart: { justifyContent: 'space-between' },
});
