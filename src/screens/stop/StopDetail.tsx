import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { MapWithSheet } from '../../components/MapWithSheet';
import { useLocation } from '../../hooks/app/useLocation';
import { useListFilter } from '../../hooks/boards/useModeFilter';
import { usePinToggle } from '../../hooks/saved/usePins';
import type { StationSchedule } from '../../transit/departures/types';
import { StopBoard, type StopBoardProps } from './StopBoard';
import { useStopScene } from './useStopScene';

export function StopDetail({ schedule }: { schedule: StationSchedule }): ReactElement {
  const { station } = schedule;
  const { position } = useLocation(useIsFocused());
  const { isPinned, toggle } = usePinToggle(station);

  return (
    <MapWithSheet
      scene={useStopScene(schedule, position)}
      mapLabel={`Map of ${station.name}`}
      mapShare={0.2}
      action={
        <IconButton
          icon={isPinned ? 'pin' : 'pin-outline'}
          label={isPinned ? 'Unpin stop' : 'Pin stop'}
          isActive={isPinned}
          onPress={toggle}
        />
      }>
      <FilteredBoard schedule={schedule} position={position} />
    </MapWithSheet>
  );
}

/** Reads the chip down here, so that a tap on one leaves the map and the sheet alone. */
function FilteredBoard(props: Omit<StopBoardProps, 'filter'>): ReactElement {
  return <StopBoard {...props} filter={useListFilter()} />;
}
