import type { ReactElement } from 'react';
import { Gone } from '../../components/Gone';
import { Screen } from '../../components/Screen';
import { usePackageQuery } from '../../hooks/region/usePackageQuery';
import type { ScreenProps } from '../../navigation/types';
import { readSchedules } from '../../transit/departures/schedule';
import { StopDetail } from './StopDetail';

export function StopScreen({ route: { params } }: ScreenProps<'Stop'>): ReactElement {
  const schedules = usePackageQuery(['stop', params.stopId], async ({ timetable }) =>
    readSchedules(timetable, await timetable.stationsByStopId([params.stopId])),
  );
  if (!schedules) {
    return <Screen />;
  }
  return schedules[0] ? (
    <StopDetail schedule={schedules[0]} firstFilter={params.filter} firstLines={params.lines} />
  ) : (
    <Gone title="This stop is not in the current timetable" />
  );
}
