import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { MapWithSheet } from '../../components/MapWithSheet';
import { useLocation } from '../../hooks/app/useLocation';
import { useChosenLines } from '../../hooks/boards/useChosenLines';
import { usePinToggle } from '../../hooks/saved/usePins';
import type { StationSchedule } from '../../transit/departures/types';
import type { ModeFilter } from '../../transit/modes';
import { lineName } from '../../transit/timetable/lineName';
import { DirectionsButton } from './DirectionsButton';
import { isSameKerb, KerbContext, type LineAtKerb } from './KerbButton';
import { StopBoard } from './StopBoard';
import { useStopScene } from './useStopScene';

export interface StopDetailProps {
  schedule: StationSchedule;
  /** The chip and the chosen lines that it opens with. */
  firstFilter?: ModeFilter;
  firstLines?: string[];
}

export function StopDetail({
  schedule,
  firstFilter = 'all',
  firstLines,
}: StopDetailProps): ReactElement {
  const { station, boardings } = schedule;
  const { position } = useLocation(useIsFocused());
  const [lines, chooseLines] = useChosenLines(station, firstLines);
  const { isPinned, toggle } = usePinToggle(station, lines);
  const [kerb, showKerb] = useState<LineAtKerb | null>(null);

  const picked = useMemo(
    () =>
      boardings.filter(boarding =>
        kerb ? isSameKerb(boarding, kerb) : lines.includes(lineName(boarding.route)),
      ),
    [boardings, kerb, lines],
  );
  const { scene, kerbs } = useStopScene(schedule, picked);

  const narrow = (names: string[]): void => {
    showKerb(null);
    chooseLines(names);
  };
  return (
    <MapWithSheet
      scene={scene}
      landmarks={kerbs}
      mapLabel={`Map of ${station.name}`}
      mapShare={kerbs ? 0.28 : 0.2}
      action={
        <>
          <DirectionsButton station={station} position={position} />
          <IconButton
            icon={isPinned ? 'pin' : 'pin-outline'}
            label={isPinned ? 'Unpin stop' : 'Pin stop'}
            isActive={isPinned}
            onPress={toggle}
          />
        </>
      }>
      <KerbContext value={kerbs ? { shown: kerb, show: showKerb } : null}>
        <StopBoard
          schedule={schedule}
          position={position}
          firstFilter={firstFilter}
          chosenLines={lines}
          onChooseLines={narrow}
        />
      </KerbContext>
    </MapWithSheet>
  );
}
