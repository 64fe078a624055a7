import { useIsFocused } from '@react-navigation/native';
import { uniq } from 'es-toolkit/array';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineNotice, TimetableNotice } from '../../components/BoardNotices';
import { GroupLabel } from '../../components/GroupLabel';
import { LinePicker } from '../../components/LineBadge';
import { ModeChips } from '../../components/ModeChips';
import { spokenStation, StationHeader } from '../../components/StationHeader';
import { useRegion } from '../../context/RegionContext';
import { useUnits } from '../../context/UnitsContext';
import { useIsFirstPass } from '../../hooks/app/useIsFirstPass';
import { useBoard } from '../../hooks/boards/useBoard';
import { useWalkTo } from '../../hooks/boards/useWalkTo';
import { useLiveCalls } from '../../hooks/live/useLiveCalls';
import { useZoneNote } from '../../hooks/region/useZoneNote';
import { space } from '../../theme';
import { BOARD_MINUTES } from '../../transit/departures/board';
import { chosenRoutes } from '../../transit/departures/chosenLines';
import type { StationSchedule } from '../../transit/departures/types';
import type { Position } from '../../transit/geo';
import { passesFilter, type ModeFilter } from '../../transit/modes';
import { routesAt, stopIdsOf } from '../../transit/timetable/stations';
import { facts } from '../../wording/phrases';
import { DepartureList } from './DepartureList';
import { EmptyStop } from './EmptyStop';
import { StopAlerts } from './StopAlerts';

export interface StopBoardProps {
  schedule: StationSchedule;
  position: Position | null;
  firstFilter: ModeFilter;
  chosenLines: string[];
  onChooseLines: (lines: string[]) => void;
}

const MIN_LINES_TO_PICK_FROM = 2;

export function StopBoard({
  schedule,
  position,
  firstFilter,
  chosenLines,
  onChooseLines,
}: StopBoardProps): ReactElement {
  const { station } = schedule;
  const { timetable } = useRegion();
  const units = useUnits();
  const zoneNote = useZoneNote();
  const [chip, chooseChip] = useState(firstFilter);
  const filter = useDeferredValue(chip);
  const [isByTime, setIsByTime] = useState(false);
  const live = useLiveCalls(stopIdsOf(station), useIsFocused());
  const { lines, now } = useBoard(schedule, filter, live.callsAt);
  const walk = useWalkTo(station, position);

  // Lines that are not running now come last, so that they can still be followed.
  const stationRoutes = useMemo(() => routesAt(station, timetable.routes), [station, timetable]);
  const followable = stationRoutes.filter(route => passesFilter(route, filter) && !route.replaces);
  const routes = uniq([...lines.map(line => line.route), ...followable]);

  const header = (
    <View style={styles.header}>
      <View accessible role="heading" aria-label={spokenStation(station, walk, units)}>
        <StationHeader station={station} walk={walk} />
      </View>
      <ModeChips chosen={chip} onChoose={chooseChip} />
      <LinePicker
        routes={routes}
        chosen={chosenLines}
        onChoose={onChooseLines}
        minLines={MIN_LINES_TO_PICK_FROM}
      />
      <OfflineNotice live={live} isShown={route => passesFilter(route, filter)} />
      <TimetableNotice />
      <StopAlerts station={station} routes={stationRoutes} filter={filter} />
      {lines.length > 0 ? (
        <GroupLabel
          label={facts(`Next ${BOARD_MINUTES} min`, zoneNote)}
          action={{
            label: isByTime ? 'Group by line' : 'List by time',
            onPress: () => setIsByTime(!isByTime),
          }}
        />
      ) : (
        <EmptyStop
          schedule={schedule}
          filter={filter}
          now={now}
          onShowAll={() => chooseChip('all')}
        />
      )}
    </View>
  );

  return (
    <DepartureList
      header={header}
      routes={chosenRoutes(routes, chosenLines)}
      lines={lines}
      isByTime={isByTime}
      isFirstPass={useIsFirstPass(filter)}
      walkMinutes={walk.minutes}
      now={now}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: 8, paddingBottom: space.betweenCards } });
