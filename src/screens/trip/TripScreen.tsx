import { useState, type ReactElement } from 'react';
import { Gone } from '../../components/Gone';
import { usePlan } from '../../context/PlanContext';
import { useRegion } from '../../context/RegionContext';
import { useStores } from '../../context/StoresContext';
import type { ScreenProps } from '../../navigation/types';
import { TripDetail } from './TripDetail';

export function TripScreen({ route }: ScreenProps<'Trip'>): ReactElement {
  const { region } = useRegion();
  const { follower } = useStores();
  const { chosen } = usePlan();
  // Taken once, so that the trip stays on screen when the rider stops following it.
  const [trip] = useState(route.params.which === 'followed' ? follower.trip.get() : chosen);

  return trip?.regionId === region.id ? (
    <TripDetail trip={trip} />
  ) : (
    <Gone title="This trip is in another city" />
  );
}
