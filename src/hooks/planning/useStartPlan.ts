import { usePlan, type PlanState } from '../../context/PlanContext';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Position } from '../../transit/geo';
import { timingFor } from '../../transit/planner/question';
import type { TripEnd } from '../../transit/planner/types';

type PlanForm = Pick<PlanState, 'origin' | 'destination' | 'when'>;

interface PlanStarters {
  planAsFilledIn: () => void;
  planFromHereNow: (destination: TripEnd) => void;
}

/** Each opens Results, or else asks for the end of the trip that is not known. */
export function useStartPlan(position: Position | null): PlanStarters {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const plan = usePlan();

  const settle = (end: PlanState['origin']): TripEnd | null =>
    end === 'here' ? position && { ...position, name: 'your location' } : end;

  const start = (changes: Partial<PlanForm>): void => {
    const { when, ...ends } = { ...plan, ...changes };
    const origin = settle(ends.origin);
    const destination = settle(ends.destination);
    if (!origin || !destination) {
      plan.change(changes);
      navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true });
      navigation.navigate('Search', { purpose: destination ? 'origin' : 'destination' });
      return;
    }
    const timing = timingFor(when, clock.now());
    plan.change({ ...changes, question: { origin, destination, ...timing } });
    navigation.navigate('Results');
  };

  return {
    planAsFilledIn: () => start({}),
    planFromHereNow: destination => start({ origin: 'here', destination, when: { mode: 'now' } }),
  };
}
