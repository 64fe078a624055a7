import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Message } from '../../components/Message';
import { usePlan } from '../../context/PlanContext';
import { useRegion } from '../../context/RegionContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { NoRouteCause } from '../../transit/planner/types';
import { dateText } from '../../transit/time/format';

const MAY_NEED_ANOTHER_MODE: (NoRouteCause | null)[] = [
  'modesSwitchedOff',
  'operatorOutsideTimetable',
  'tooLateToLeave',
];

export function NoRoute({ cause }: { cause: NoRouteCause | null }): ReactElement {
  const navigation = useAppNavigation();
  const { firstDay, lastDay } = useRegion().timetable.info;
  const { modesOff, askAt, switchOff } = usePlan();
  const mayNeedMode = modesOff.length > 0 && MAY_NEED_ANOTHER_MODE.includes(cause);

  const explanations: Record<NoRouteCause, string> = {
    outsideTimetable: `The timetable on this phone runs from ${dateText(firstDay)} to ${dateText(lastDay)}.`,
    operatorOutsideTimetable:
      'The timetable of an operator that you may need does not cover this trip.',
    noStopNearOrigin: 'There is no stop within walking range of the start.',
    noStopNearDestination: 'There is no stop within walking range of the destination.',
    modesSwitchedOff: 'This trip needs a mode that you have switched off.',
    tooLateToLeave: 'The last trip that arrives in time has already left.',
  };

  return (
    <Message
      icon="map-marker-remove-outline"
      title="No route found in the next 24 hours."
      body={cause && explanations[cause]}>
      {mayNeedMode && <Button label="Use all modes" onPress={() => switchOff([])} />}
      {cause === 'tooLateToLeave' && (
        <Button label="Leave now instead" onPress={() => askAt({ mode: 'now' })} />
      )}
      <Button label="Change the plan" look="card" onPress={() => navigation.goBack()} />
    </Message>
  );
}
