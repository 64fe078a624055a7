import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { uniq } from 'es-toolkit/array';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { OfflineNotice, TimetableNotice } from '../../components/BoardNotices';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyBoardNote } from '../../components/EmptyBoardNote';
import { ModeChips } from '../../components/ModeChips';
import { useListSpacing } from '../../components/Screen';
import { spokenStation, StationHeader } from '../../components/StationHeader';
import { useRegion } from '../../context/RegionContext';
import { useUnits } from '../../context/UnitsContext';
import { useIsFirstPass } from '../../hooks/app/useIsFirstPass';
import { useBoard } from '../../hooks/boards/useBoard';
import { useModeFilter } from '../../hooks/boards/useModeFilter';
import { useWalkTo } from '../../hooks/boards/useWalkTo';
import { useLiveCalls } from '../../hooks/live/useLiveCalls';
import { useZoneNote } from '../../hooks/region/useZoneNote';
import { space } from '../../theme';
import { BOARD_MINUTES } from '../../transit/departures/board';
import type { StationSchedule } from '../../transit/departures/types';
import type { Position } from '../../transit/geo';
import { passesFilter, type ModeFilter } from '../../transit/modes';
import { routesAt, stopIdsOf } from '../../transit/timetable/stations';
import type { Route } from '../../transit/timetable/types';
import { facts } from '../../wording/phrases';
import { RouteCard } from './RouteCard';
import { StopAlerts } from './StopAlerts';

export interface StopBoardProps {
  schedule: StationSchedule;
  filter: ModeFilter;
  position: Position | null;
}

export const StopBoard = memo(function Board({
  schedule,
  filter,
  position,
}: StopBoardProps): ReactElement {
  const { station } = schedule;
  const { timetable } = useRegion();
  const live = useLiveCalls(stopIdsOf(station), useIsFocused());
  const { lines, now } = useBoard(schedule, filter, live.callsAt);
  const walk = useWalkTo(station, position);

  // Lines that are not running now come last, so that they can still be followed.
  const stationRoutes = routesAt(station, timetable.routes);
  const followable = stationRoutes.filter(route => passesFilter(route, filter) && !route.replaces);
  const routes = uniq([...lines.map(line => line.route), ...followable]);
  const isFirstPass = useIsFirstPass(filter);

  const header = (
    <View style={styles.header}>
      <View accessible role="heading" aria-label={spokenStation(station, walk, useUnits())}>
        <StationHeader station={station} walk={walk} />
      </View>
      <AppText variant="fact" color="caption">
        {facts(`Next ${BOARD_MINUTES} minutes`, useZoneNote())}
      </AppText>
      <ModeChips />
      {live.isOffline && <OfflineNotice />}
      <TimetableNotice />
      <StopAlerts station={station} routes={stationRoutes} filter={filter} />
      {lines.length === 0 && (
        <Card look="outlined">
          <EmptyBoardNote schedule={schedule} filter={filter} now={now} />
          {filter !== 'all' && <ShowAll />}
        </Card>
      )}
    </View>
  );

  return (
    <BottomSheetFlatList<Route>
      // One busy line fills the screen.
      data={isFirstPass ? routes.slice(0, 1) : routes}
      keyExtractor={route => `${route.id} ${route.vehicle}`}
      renderItem={({ item }) => (
        <RouteCard
          route={item}
          lines={lines.filter(line => line.route === item)}
          walkMinutes={walk.minutes}
          now={now}
        />
      )}
      ListHeaderComponent={header}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={5}
      {...useListSpacing()}
    />
  );
});

function ShowAll(): ReactElement {
  const [, chooseFilter] = useModeFilter();
  return <Button label="Show all" look="tint" size="small" onPress={() => chooseFilter('all')} />;
}

const styles = StyleSheet.create({ header: { gap: 10, paddingBottom: space.betweenCards } });
