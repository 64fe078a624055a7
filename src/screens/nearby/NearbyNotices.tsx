import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineNotice, TimetableNotice } from '../../components/BoardNotices';
import { NearerCityNotice } from '../../components/NearerCityNotice';
import { Notice } from '../../components/Notice';
import { useUnits } from '../../context/UnitsContext';
import type { LiveCalls } from '../../hooks/live/useLiveCalls';
import type { LocationReading } from '../../services/Locator';
import { passesFilter, type ModeFilter } from '../../transit/modes';
import { distanceText } from '../../wording/distances';
import { FollowedTripCard } from './FollowedTripCard';

export interface NearbyNoticesProps {
  live: LiveCalls;
  filter: ModeFilter;
  reading: LocationReading | undefined;
}

/** A fix that is rougher than this can put a walk off by five minutes. */
const ROUGH_FIX_METRES = 300;

export function NearbyNotices({ live, filter, reading }: NearbyNoticesProps): ReactElement {
  const units = useUnits();
  return (
    <View style={styles.stack}>
      <NearerCityNotice position={reading?.status === 'found' ? reading.position : null} />
      <FollowedTripCard />
      <OfflineNotice live={live} isShown={route => passesFilter(route, filter)} />
      <TimetableNotice />
      {reading?.status === 'found' && reading.accuracyMetres > ROUGH_FIX_METRES && (
        <Notice
          icon="crosshairs-question"
          text={`Your location may be off by ${distanceText(reading.accuracyMetres, units)}`}
        />
      )}
      {/* Keeps a gap under the last notice, and takes no room when there is none. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 12 } });
