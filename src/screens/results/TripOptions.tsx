import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Message } from '../../components/Message';
import { Notice } from '../../components/Notice';
import { Waiting } from '../../components/Waiting';
import { usePlan } from '../../context/PlanContext';
import { useRegion } from '../../context/RegionContext';
import { usePlanOutcome } from '../../hooks/planning/usePlanner';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { itemAt } from '../../transit/collections';
import { wholeTrip, type OnwardRequest } from '../../transit/following/keptRides';
import { withoutSteps } from '../../transit/planner/followUps';
import type { Itinerary } from '../../transit/planner/types';
import { keptText } from '../../wording/following';
import { NoRoute } from './NoRoute';
import { OptionCard } from './OptionCard';
import { StepButtons } from './StepButtons';

export function TripOptions({ request }: { request: OnwardRequest }): ReactElement {
  const navigation = useAppNavigation();
  const { region } = useRegion();
  const { change } = usePlan();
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
        <NoRoute cause={outcome.cause} request={request} />
        <StepButtons request={request} itineraries={[]} />
      </>
    );
  }

  const { itineraries } = outcome;
  const open = (itinerary: Itinerary): void => {
    change({ chosen: { regionId: region.id, ...wholeTrip(withoutSteps(request), itinerary) } });
    navigation.navigate('Trip', { which: 'chosen' });
  };

  return (
    <>
      {request.kept && <Notice icon="seat-passenger" tone="accent" text={keptText(request.kept)} />}
      {itineraries.map(itinerary => (
        <OptionCard
          key={itinerary.id}
          itinerary={itinerary}
          fastest={itemAt(itineraries, 0)}
          request={request}
          onPress={() => open(itinerary)}
        />
      ))}
      <StepButtons request={request} itineraries={itineraries} />
    </>
  );
}
