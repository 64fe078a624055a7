import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { usePlan } from '../../context/PlanContext';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { planAround } from '../../transit/following/planAround';
import type { TripProblem } from '../../transit/following/rideNews';
import type { ChosenTrip } from '../../transit/following/trip';
import { MODES } from '../../transit/modes';
import { problemText } from '../../wording/trips';

export interface ProblemNoticeProps {
  problem: TripProblem;
  trip: ChosenTrip;
}

export function ProblemNotice({ problem, trip }: ProblemNoticeProps): ReactElement {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const { change } = usePlan();

  const planAgain = (): void => {
    change({
      question: planAround(problem, trip, clock.now()),
      modesOff: MODES.filter(mode => !trip.request.modes.includes(mode)),
    });
    navigation.popTo('Results');
  };
  return (
    <Notice
      icon="alert-outline"
      tone="danger"
      text={problemText(problem)}
      action={{ label: 'Plan again', onPress: planAgain }}
    />
  );
}
