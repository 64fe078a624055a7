import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { LineBadges } from '../../components/LineBadge';
import { useRegion } from '../../context/RegionContext';
import { usePinnedStations } from '../../hooks/saved/usePins';
import { chosenRoutes } from '../../transit/departures/chosenLines';
import type { PinnedStop } from '../../transit/saved/pins';
import { routesAt } from '../../transit/timetable/stations';
import { clauses } from '../../wording/phrases';

/** The lines that a pin shows: as badges in the open region, and by name in any other. */
export function PinLines({ pin }: { pin: PinnedStop }): ReactElement | null {
  const { timetable } = useRegion();
  const { lines = [], servedBy = [] } = pin;
  const station = usePinnedStations()?.find(pinned => pinned.pin === pin)?.schedule?.station;
  if (station) {
    return <LineBadges routes={chosenRoutes(routesAt(station, timetable.routes), lines)} />;
  }
  const names = lines.length > 0 ? lines : servedBy;
  return names.length > 0 ? (
    <AppText variant="note" color="secondary">
      {clauses(...names)}
    </AppText>
  ) : null;
}
