import { omit } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Message } from '../../components/Message';
import { Notice } from '../../components/Notice';
import { Waiting } from '../../components/Waiting';
import { usePlan, type OnwardQuestion } from '../../context/PlanContext';
import { useRegion } from '../../context/RegionContext';
import { usePlanOutcome } from '../../hooks/planning/usePlanner';
import { useSetting } from '../../hooks/saved/useSetting';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { wholeTrip, type OnwardRequest } from '../../transit/following/keptRides';
import { MODES } from '../../transit/modes';
import { atLastStep, directionOf } from '../../transit/planner/question';
import type { Itinerary } from '../../transit/planner/types';
import { keptText } from '../../wording/following';
import { NoRoute } from './NoRoute';
import { OptionCard } from './OptionCard';
import { StepButtons } from './StepButtons';

export function TripOptions({ question }: { question: OnwardQuestion }): ReactElement {
  const navigation = useAppNavigation();
  const { region } = useRegion();
  const { modesOff, change } = usePlan();
  const [walkSpeedMps] = useSetting('walkSpeedMps');
  const modes = MODES.filter(mode => !modesOff.includes(mode));
  const asked: OnwardRequest = { ...omit(question, ['leavesNow', 'steps']), modes, walkSpeedMps };
  const request = atLastStep(asked, question);
  const isOnward = asked.kept !== undefined;
  const outcome = usePlanOutcome(request);

  if (!outcome) {
    return <Waiting label="Finding the best trips" />;
  }
  if (outcome.kind === 'alreadyThere') {
    return (
      <Message
        icon="flag-checkered"
        title="You're already there"
        body="The start and the destination are the same place.">
        <Button label="Change the plan" look="card" onPress={() => navigation.goBack()} />
      </Message>
    );
  }
  if (outcome.kind === 'noRoute') {
    return (
      <>
        <NoRoute cause={outcome.cause} />
        <StepButtons question={question} isOnward={isOnward} itineraries={[]} />
      </>
    );
  }

  const { itineraries } = outcome;
  // Earlier searches by a deadline of its own, which "Plan again" must not take for the rider's.
  const toAskAgain = directionOf(question) === 'earlier' ? asked : request;
  const open = (itinerary: Itinerary): void => {
    change({ chosen: { regionId: region.id, ...wholeTrip(toAskAgain, itinerary) } });
    navigation.navigate('Trip', { which: 'chosen' });
  };

  return (
    <>
      {asked.kept && <Notice icon="seat-passenger" tone="accent" text={keptText(asked.kept)} />}
      {itineraries.map(itinerary => (
        <OptionCard
          key={itinerary.id}
          itinerary={itinerary}
          options={itineraries}
          asked={asked}
          request={request}
          onPress={() => open(itinerary)}
        />
      ))}
      <StepButtons question={question} isOnward={isOnward} itineraries={itineraries} />
    </>
  );
}
