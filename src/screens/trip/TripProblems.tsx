import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ProblemNotices } from '../../components/ProblemNotices';
import { usePlan } from '../../context/PlanContext';
import { useLiveView } from '../../hooks/following/useLiveView';
import { usePlanner } from '../../hooks/planning/usePlanner';
import { useSetting } from '../../hooks/saved/useSetting';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { planAround } from '../../transit/following/planAround';
import type { TripProblem } from '../../transit/following/problems';
import type { ChosenTrip } from '../../transit/following/trip';
import { MODES } from '../../transit/modes';
import type { Planner } from '../../transit/planner/Planner';

export interface TripProblemsProps {
  trip: ChosenTrip;
  problems: TripProblem[];
}

/** A trip's problems, with a button that opens Results on the best way around them. */
export function TripProblems({ trip, problems }: TripProblemsProps): ReactElement {
  const navigation = useAppNavigation();
  const { change } = usePlan();
  const [walkSpeedMps] = useSetting('walkSpeedMps');
  const liveView = useLiveView();
  const planner = usePlanner();

  const { mutate, isPending } = useMutation({
    mutationFn: (loaded: Planner) =>
      planAround({ ...trip, request: { ...trip.request, walkSpeedMps } }, loaded, liveView()),
    throwOnError: true,
  });
  const planAgain = (loaded: Planner): void =>
    // Given here, it is not called once the rider has left the screen.
    mutate(loaded, {
      onSuccess: request => {
        const leavesNow =
          request.mode === 'departAt' && !request.kept && request.time <= liveView().now;
        change({
          question: { ...request, leavesNow },
          modesOff: MODES.filter(mode => !request.modes.includes(mode)),
        });
        navigation.popTo('Results');
      },
    });

  const action = {
    label: 'Plan again',
    disabled: !planner || isPending,
    onPress: () => planner && planAgain(planner),
  };
  return <ProblemNotices problems={problems} action={action} />;
}
