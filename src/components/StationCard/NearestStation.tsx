import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useLiveCalls } from '../../hooks/live/useLiveCalls';
import { usePackageQuery } from '../../hooks/region/usePackageQuery';
import { usePinnedStations } from '../../hooks/saved/usePins';
import { readNearest } from '../../transit/departures/nearby';
import type { Position } from '../../transit/geo';
import { stopIdsOf } from '../../transit/timetable/stations';
import { MODE_NAMES } from '../../wording/lines';
import { GroupLabel } from '../GroupLabel';
import { StationCard, type StationCardProps } from './StationCard';

export interface NearestStationProps extends Pick<StationCardProps, 'filter' | 'look'> {
  position: Position;
  /** For a screen that shows the pins already. */
  skipsPinned?: boolean;
}

/** The board of the nearest station that a chip has anything for, however far off it is. */
export function NearestStation({
  position,
  filter,
  look,
  skipsPinned,
}: NearestStationProps): ReactElement | null {
  const schedule = usePackageQuery(['nearest', position, filter], async ({ timetable, ground }) =>
    readNearest(timetable, await ground.walksFrom([position]), filter),
  );
  const live = useLiveCalls(schedule ? stopIdsOf(schedule.station) : [], useIsFocused());
  const isPinned = usePinnedStations()?.some(
    pinned => pinned.schedule?.station.index === schedule?.station.index,
  );

  return schedule && !(skipsPinned && isPinned) ? (
    <>
      <GroupLabel
        label={`Nearest ${filter === 'all' ? 'stop' : MODE_NAMES[filter].toLowerCase()}`}
      />
      <StationCard
        schedule={schedule}
        filter={filter}
        position={position}
        liveCallsAt={live.callsAt}
        look={look}
      />
    </>
  ) : null;
}
