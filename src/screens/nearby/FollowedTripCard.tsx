import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { CurrentLeg } from '../../components/CurrentLeg';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ProblemNotices } from '../../components/ProblemNotices';
import { useRegion } from '../../context/RegionContext';
import { useStores } from '../../context/StoresContext';
import { useWatched } from '../../hooks/app/useWatched';
import { useTripState } from '../../hooks/following/useTripState';
import { useSetting } from '../../hooks/saved/useSetting';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { FollowedTrip } from '../../transit/following/trip';
import { timeInSentence } from '../../transit/time/format';
import { facts } from '../../wording/phrases';

export function FollowedTripCard(): ReactElement | null {
  const trip = useWatched(useStores().follower.trip);
  return trip && <TripSummary trip={trip} />;
}

function TripSummary({ trip }: { trip: FollowedTrip }): ReactElement {
  const navigation = useAppNavigation();
  const { region, zone } = useRegion();
  const [, selectRegion] = useSetting('selectedRegionId');
  const { state, now } = useTripState(trip);
  // Another city's times would be shown in the wrong zone.
  const isInThisCity = trip.regionId === region.id;
  const outlook =
    state.arriveAt === null
      ? 'needs a new plan'
      : isInThisCity && `arrives ${timeInSentence(zone, state.arriveAt, now)}`;

  const open = (): void => {
    selectRegion(trip.regionId);
    navigation.navigate('Trip', { which: 'followed' });
  };
  return (
    <Card>
      <ListRow
        icon="bell-ring-outline"
        title={`To ${trip.request.destination.name}`}
        caption={facts('Following', outlook)}
        trailing={<Icon name="chevron-right" />}
        onPress={open}
      />
      <ProblemNotices problems={state.problems} />
      {isInThisCity && <CurrentLeg state={state} now={now} />}
    </Card>
  );
}
