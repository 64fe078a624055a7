import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { usePlan } from '../../context/PlanContext';
import { directionOf, stepped, type Question } from '../../transit/planner/question';
import type { Itinerary } from '../../transit/planner/types';

export interface StepButtonsProps {
  question: Question;
  itineraries: Itinerary[];
  /** The trips follow a ride that the rider is on, so none can leave before the asked time. */
  isOnward: boolean;
}

export function StepButtons({
  question,
  itineraries,
  isOnward,
}: StepButtonsProps): ReactElement | null {
  const { change } = usePlan();
  const mayGoEarlier = !isOnward || directionOf(question) === 'later';
  const earlier = mayGoEarlier && stepped(question, 'earlier', itineraries);
  const later = stepped(question, 'later', itineraries);
  if (!earlier && !later) {
    return null;
  }

  return (
    <Row wraps gap={10}>
      {earlier && (
        <Button
          repeats
          label="Earlier"
          icon="arrow-up"
          look="card"
          style={styles.step}
          onPress={() => change({ question: earlier })}
        />
      )}
      {later && (
        <Button
          repeats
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
