import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { MODE_ICONS } from '../../components/Icon';
import { Message } from '../../components/Message';
import { Notice } from '../../components/Notice';
import { NearestStation } from '../../components/StationCard';
import { useRegion } from '../../context/RegionContext';
import { useUnits } from '../../context/UnitsContext';
import { useMissingTimetables } from '../../hooks/boards/useMissingTimetables';
import { useModeFilter } from '../../hooks/boards/useModeFilter';
import { useNextDepartureText } from '../../hooks/boards/useNextDepartureText';
import { BOARD_MINUTES } from '../../transit/departures/board';
import { NEARBY_METRES, type StationBoard } from '../../transit/departures/nearby';
import { isServedUnder } from '../../transit/departures/schedule';
import type { Position } from '../../transit/geo';
import type { ModeFilter } from '../../transit/modes';
import type { Instant } from '../../transit/time/units';
import { distanceText } from '../../wording/distances';
import { departuresNoun, MODE_NAMES } from '../../wording/lines';

export interface EmptyFilterProps {
  boards: StationBoard[];
  now: Instant;
  filter: ModeFilter;
  position: Position;
}

/** A chip with nothing under it always says why, and where to go from here. */
export function EmptyFilter({ boards, now, filter, position }: EmptyFilterProps): ReactElement {
  const { region, timetable } = useRegion();
  const units = useUnits();
  const [, chooseFilter] = useModeFilter();
  const schedules = useMemo(() => boards.map(board => board.schedule), [boards]);
  const next = useNextDepartureText(schedules, filter, now);
  const missing = useMissingTimetables(schedules, filter, now);

  const icon = filter === 'all' ? 'sign-direction' : MODE_ICONS[filter];
  const what = filter === 'all' ? 'stops' : MODE_NAMES[filter].toLowerCase();
  const showAll =
    filter === 'all' ? undefined : { label: 'Show all', onPress: () => chooseFilter('all') };

  if (missing) {
    return (
      <Message
        icon="calendar-alert"
        title="No timetable for today"
        body={`${missing}. Services may well be running.`}>
        {showAll && <Button {...showAll} />}
      </Message>
    );
  }
  if (filter !== 'all' && !timetable.info.modes.includes(filter)) {
    return (
      <Message icon={icon} title={`The ${region.name} timetable has no ${what}`}>
        {showAll && <Button {...showAll} />}
      </Message>
    );
  }
  if (schedules.some(schedule => isServedUnder(schedule, filter))) {
    const title = `No ${departuresNoun(filter)} in the next ${BOARD_MINUTES} minutes`;
    return (
      <Message icon="clock-outline" title={title} body={next}>
        {showAll && <Button {...showAll} />}
      </Message>
    );
  }
  return (
    <View style={styles.stack}>
      <Notice
        icon={icon}
        tone="neutral"
        text={`No ${what} within ${distanceText(NEARBY_METRES, units)}`}
        action={showAll}
      />
      <NearestStation filter={filter} position={position} skipsPinned />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 8 } });
