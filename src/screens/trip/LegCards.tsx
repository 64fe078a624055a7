import { Fragment, type ReactElement } from 'react';
import { ShowOnMap } from '../../components/MapWithSheet';
import type { TripState } from '../../transit/following/tripState';
import { toPoint } from '../../transit/geo';
import type { PlanRequest, WalkLeg } from '../../transit/planner/types';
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
      {firstLeg?.kind === 'walk' && <WalkOnMap walk={firstLeg} />}
      {rides.map((ride, index) => (
        <Fragment key={index}>
          {ride.change && ride.ridden && (
            <ShowOnMap
              subject={`the change at ${ride.change.from.to.name}`}
              path={ride.change.walk?.shapeSlice ?? [toPoint(ride.planned.from)]}>
              <ChangeCard
                request={request}
                state={state}
                change={ride.change}
                planned={ride.planned}
              />
            </ShowOnMap>
          )}
          <ShowOnMap
            subject={`the ride to ${ride.planned.to.name}`}
            path={ride.planned.legs.flatMap(leg => leg.shapeSlice)}>
            <RideCard ride={ride} nextStop={nextStop} />
          </ShowOnMap>
        </Fragment>
      ))}
      {lastLeg?.kind === 'walk' && lastLeg !== firstLeg && arriveAt !== null && (
        <WalkOnMap walk={lastLeg} />
      )}
    </>
  );
}

function WalkOnMap({ walk }: { walk: WalkLeg }): ReactElement {
  return (
    <ShowOnMap subject={`the walk to ${walk.to.name}`} path={walk.shapeSlice}>
      <WalkCard walk={walk} />
    </ShowOnMap>
  );
}
