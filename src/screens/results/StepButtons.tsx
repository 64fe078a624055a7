import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { usePlan } from '../../context/PlanContext';
import type { OnwardRequest } from '../../transit/following/keptRides';
import { earlierThan, laterThan, type SteppedRequest } from '../../transit/planner/followUps';
import { ridesOf } from '../../transit/planner/ridesOf';
import type { Itinerary } from '../../transit/planner/types';

export interface StepButtonsProps {
  request: SteppedRequest & OnwardRequest;
  itineraries: Itinerary[];
}

export function StepButtons({ request, itineraries }: StepButtonsProps): ReactElement | null {
  const { change } = usePlan();
  const { step, steppedFrom } = request;
  // A walk can start at any time, so only a trip with a ride has neighbours.
  const timed = itineraries.find(itinerary => ridesOf(itinerary).length > 0);
  // Nothing can be caught before the kept rides end.
  const earlier =
    timed && !request.kept ? earlierThan(request, timed) : step === 'later' && steppedFrom;
  const later = timed ? laterThan(request, timed) : step === 'earlier' && steppedFrom;
  if (!earlier && !later) {
    return null;
  }

  return (
    <Row wraps gap={10}>
      {earlier && (
        <Button
          label="Earlier"
          icon="arrow-up"
          look="card"
          style={styles.step}
          onPress={() => change({ question: earlier })}
        />
      )}
      {later && (
        <Button
          label="Later"
          icon="arrow-down"
          look="card"
          style={styles.step}
          onPress={() => change({ question: later })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ step: { flexGrow: 1 } });
