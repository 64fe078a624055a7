import { useMemo, type ReactElement } from 'react';
import { useRegion } from '../../context/RegionContext';
import { useMissingTimetables } from '../../hooks/boards/useMissingTimetables';
import { useNextDepartureText } from '../../hooks/boards/useNextDepartureText';
import { BOARD_MINUTES } from '../../transit/departures/board';
import type { StationSchedule } from '../../transit/departures/types';
import type { ModeFilter } from '../../transit/modes';
import type { Instant } from '../../transit/time/units';
import { timetableWarning } from '../../transit/timetable/expiry';
import { departuresNoun } from '../../wording/lines';
import { AppText } from '../AppText';

export interface EmptyBoardNoteProps {
  schedule: StationSchedule;
  filter: ModeFilter;
  now: Instant;
}

/** Why one station has nothing to show under a chip. */
export function EmptyBoardNote({ schedule, filter, now }: EmptyBoardNoteProps): ReactElement {
  const next = useNextDepartureText(
    useMemo(() => [schedule], [schedule]),
    filter,
    now,
  );
  const { info } = useRegion().timetable;
  const missing = useMissingTimetables([schedule], filter, now);
  const isUnusable = timetableWarning(info, now)?.isUnusable;
  const when = next ? `in the next ${BOARD_MINUTES} minutes. ${next}` : 'here';
  const reason = missing
    ? `${missing}. Services may well be running.`
    : `No ${departuresNoun(filter)} ${when}`;
  return (
    <AppText variant="small" color="secondary">
      {isUnusable ? 'No times until the timetable is updated' : reason}
    </AppText>
  );
}
