import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useRegion } from '../../context/RegionContext';
import { useStores } from '../../context/StoresContext';
import { useNow } from '../../hooks/app/useClock';
import { useWatched } from '../../hooks/app/useWatched';
import { useSetting } from '../../hooks/saved/useSetting';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { findProblem } from '../../transit/following/rideNews';
import { expectedArrival } from '../../transit/following/trip';
import { timeInSentence } from '../../transit/time/format';
import { MINUTE } from '../../transit/time/units';
import { facts } from '../../wording/phrases';
import { problemText } from '../../wording/trips';

export function FollowedTripCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const { region, zone } = useRegion();
  const [, selectRegion] = useSetting('selectedRegionId');
  const trip = useWatched(useStores().follower.trip);
  const now = useNow(MINUTE);
  if (!trip) {
    return null;
  }

  const problem = findProblem(trip.itinerary, trip.news, now);
  const open = (): void => {
    selectRegion(trip.regionId);
    navigation.navigate('Trip', { which: 'followed' });
  };
  return (
    <Card>
      <ListRow
        icon="bell-ring-outline"
        title={`To ${trip.request.destination.name}`}
        caption={facts(
          'Following',
          trip.regionId === region.id &&
            `arrives ${timeInSentence(zone, expectedArrival(trip), now)}`,
        )}
        trailing={<Icon name="chevron-right" />}
        onPress={open}
      />
      {problem && <Notice icon="alert-outline" tone="danger" text={problemText(problem)} />}
    </Card>
  );
}
