import { Fragment, type ReactElement } from 'react';
import type { TripState } from '../../transit/following/tripState';
import type { PlanRequest } from '../../transit/planner/types';
import { ChangeCard } from './ChangeCard';
import { RideCard } from './RideCard';
import { WalkCard } from './WalkCard';

export interface LegCardsProps {
  request: PlanRequest;
  state: TripState;
  isFollowed: boolean;
}

/** A broken trip keeps all of its rides, but not the changes and walks that the rider will never get to. */
export function LegCards({ request, state, isFollowed }: LegCardsProps): ReactElement {
  const { itinerary, rides, progress, arriveAt } = state;
  const [firstLeg] = itinerary.legs;
  const lastLeg = itinerary.legs.at(-1);
  const nextStop = isFollowed && progress.stage === 'onBoard' ? progress.stopsLeft[0] : undefined;
  return (
    <>
      {firstLeg?.kind === 'walk' && <WalkCard walk={firstLeg} />}
      {rides.map((ride, index) => (
        <Fragment key={index}>
          {ride.change && ride.ridden && (
            <ChangeCard
              request={request}
              state={state}
              change={ride.change}
              planned={ride.planned}
            />
          )}
          <RideCard ride={ride} nextStop={nextStop} />
        </Fragment>
      ))}
      {lastLeg?.kind === 'walk' && lastLeg !== firstLeg && arriveAt !== null && (
        <WalkCard walk={lastLeg} />
      )}
    </>
  );
}
