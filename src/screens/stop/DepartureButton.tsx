import type { ReactElement } from 'react';
import { Tappable, type TappableProps } from '../../components/Tappable';
import { useRegion } from '../../context/RegionContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { referenceTo } from '../../transit/departures/ride';
import type { Departure } from '../../transit/departures/types';
import type { Instant } from '../../transit/time/units';
import { spokenDeparture } from '../../wording/departures';

export interface DepartureButtonProps extends Pick<TappableProps, 'style' | 'children'> {
  departure: Departure;
  walkMinutes: number | null;
  now: Instant;
}

/** Opens a departure's vehicle. */
export function DepartureButton({
  departure,
  walkMinutes,
  now,
  ...rest
}: DepartureButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const { zone, key } = useRegion();
  return (
    <Tappable
      aria-label={spokenDeparture(departure, zone, now, walkMinutes)}
      onPress={() => navigation.navigate('Ride', { packageKey: key, ride: referenceTo(departure) })}
      {...rest}
    />
  );
}
