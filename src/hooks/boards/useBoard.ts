import { useMemo } from 'react';
import { useRegion } from '../../context/RegionContext';
import { buildBoard, filterBoard } from '../../transit/departures/board';
import type { LineBoard, StationSchedule } from '../../transit/departures/types';
import type { ModeFilter } from '../../transit/modes';
import type { Instant } from '../../transit/time/units';
import { useNow } from '../app/useClock';
import type { LiveCalls } from '../live/useLiveCalls';

/** How long a vehicle that has left can stay on a board. */
const RECUT_SECONDS = 15;

export function useBoard(
  schedule: StationSchedule,
  filter: ModeFilter,
  liveCallsAt: LiveCalls['callsAt'],
): { lines: LineBoard[]; now: Instant } {
  const { timetable } = useRegion();
  const now = useNow(RECUT_SECONDS);
  const board = useMemo(
    () => buildBoard(timetable, schedule, now, liveCallsAt(schedule.station)),
    [timetable, schedule, now, liveCallsAt],
  );
  const lines = useMemo(() => filterBoard(board, filter), [board, filter]);
  // The same array under every chip that takes nothing away, so that its rows are not drawn again.
  return { lines: lines.length === board.length ? board : lines, now };
}
