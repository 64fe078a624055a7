import type { ReactElement } from 'react';
import { Gone } from '../../components/Gone';
import { Screen } from '../../components/Screen';
import { useRegion } from '../../context/RegionContext';
import { usePackageQuery } from '../../hooks/region/usePackageQuery';
import type { ScreenProps } from '../../navigation/types';
import { readRide } from '../../transit/departures/ride';
import { RideStops } from './RideStops';

export function RideScreen({ route: { params } }: ScreenProps<'Ride'>): ReactElement {
  const isSamePackage = useRegion().key === params.packageKey;
  const ride = usePackageQuery(
    ['ride', params.ride],
    ({ timetable }) => readRide(timetable, params.ride),
    { enabled: isSamePackage },
  );

  if (!isSamePackage) {
    return <Gone title="The timetable has just been updated" />;
  }
  return ride ? <RideStops ride={ride} reference={params.ride} /> : <Screen />;
}
