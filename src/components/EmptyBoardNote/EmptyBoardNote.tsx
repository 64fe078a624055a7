import { useMemo, type ReactElement } from 'react';
import { useNextDepartureText } from '../../hooks/useNextDepartureText';
import { departuresNoun } from '../../lib/lines';
import { BOARD_MINUTES } from '../../transit/departures/board';
import type { StationSchedule } from '../../transit/departures/types';
import type { ModeFilter } from '../../transit/modes';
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
  return (
    <AppText variant="small" color="secondary">
      No {departuresNoun(filter)} {next ? `in the next ${BOARD_MINUTES} minutes. ${next}` : 'here'}
    </AppText>
  );
}
