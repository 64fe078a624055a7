import { useMemo, type ReactElement } from 'react';
import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import { useNextDepartureText } from '../../hooks/useNextDepartureText';
import { departuresNoun } from '../../lib/lines';
import { BOARD_MINUTES } from '../../transit/departures/board';
import type { StationSchedule } from '../../transit/departures/types';
import type { ModeFilter } from '../../transit/modes';
import { timetableWarning } from '../../transit/timetable/expiry';
import { AppText } from '../AppText';

export interface EmptyBoardNoteProps {
  schedule: StationSchedule;
  filter: ModeFilter;
}

/** Why one station has nothing to show under a chip. */
export function EmptyBoardNote({ schedule, filter }: EmptyBoardNoteProps): ReactElement {
  const next = useNextDepartureText(
    useMemo(() => [schedule], [schedule]),
    filter,
  );
  const { info } = useRegion().timetable;
  const isUnusable = timetableWarning(info, useServices().clock.now())?.isUnusable;
  const when = next ? `in the next ${BOARD_MINUTES} minutes. ${next}` : 'here';
  return (
    <AppText variant="small" color="secondary">
      {isUnusable
        ? 'No times until the timetable is updated'
        : `No ${departuresNoun(filter)} ${when}`}
    </AppText>
  );
}
