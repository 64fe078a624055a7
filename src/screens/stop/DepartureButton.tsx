import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DepartureTime } from '../../components/DepartureTime';
import { Tappable } from '../../components/Tappable';
import { useRegion } from '../../context/RegionContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRoom } from '../../theme';
import { referenceTo } from '../../transit/departures/ride';
import type { Departure } from '../../transit/departures/types';
import type { Instant } from '../../transit/time/units';
import { spokenDeparture } from '../../wording/departures';

export interface DepartureButtonProps {
  departure: Departure;
  walkMinutes: number | null;
  now: Instant;
}

/** Just under a whole share, so that rounding never pushes the last column to the next row. */
const COLUMN_WIDTHS = { wide: '24.9%', narrow: '33.2%', cramped: '49.9%' } as const;

/** A big station has hundreds, so they are left alone when something else on its screen changes. */
export const DepartureButton = memo(function OpensRide({
  departure,
  walkMinutes,
  now,
}: DepartureButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const { zone, key } = useRegion();
  return (
    <Tappable
      style={[styles.button, { minWidth: COLUMN_WIDTHS[useRoom()] }]}
      aria-label={spokenDeparture(departure, zone, now, walkMinutes)}
      onPress={() =>
        navigation.navigate('Ride', { packageKey: key, ride: referenceTo(departure) })
      }>
      <DepartureTime
        scheduledAt={departure.scheduledAt}
        estimatedAt={departure.estimatedAt}
        walkMinutes={walkMinutes}
      />
    </Tappable>
  );
});

const styles = StyleSheet.create({ button: { flexDirection: 'row', justifyContent: 'center' } });
