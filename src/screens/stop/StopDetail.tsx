import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { OfflineNotice, TimetableNotice } from '../../components/BoardNotices';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyBoardNote } from '../../components/EmptyBoardNote';
import { IconButton } from '../../components/IconButton';
import { MapWithSheet } from '../../components/MapWithSheet';
import { ModeChips } from '../../components/ModeChips';
import { useListSpacing } from '../../components/Screen';
import { spokenStation, StationHeader } from '../../components/StationHeader';
import { useRegion } from '../../context/RegionContext';
import { useBoard } from '../../hooks/useBoard';
import { useLiveCalls } from '../../hooks/useLiveCalls';
import { useLocation } from '../../hooks/useLocation';
import { useModeFilter } from '../../hooks/useModeFilter';
import { usePinToggle } from '../../hooks/usePins';
import { useWalkTo } from '../../hooks/useWalkTo';
import { useZoneNote } from '../../hooks/useZoneNote';
import { facts } from '../../lib/wording';
import { space } from '../../theme';
import { unique } from '../../transit/collections';
import { BOARD_MINUTES } from '../../transit/departures/board';
import type { StationSchedule } from '../../transit/departures/types';
import { passesFilter } from '../../transit/modes';
import { routesAt, stopIdsOf } from '../../transit/timetable/stations';
import type { Route } from '../../transit/timetable/types';
import { RouteCard } from './RouteCard';
import { StopAlerts } from './StopAlerts';
import { useStopScene } from './useStopScene';

export function StopDetail({ schedule }: { schedule: StationSchedule }): ReactElement {
  const { station } = schedule;
  const isFocused = useIsFocused();
  const { timetable } = useRegion();
  const { position } = useLocation(isFocused);
  const [filter, chooseFilter] = useModeFilter();
  const live = useLiveCalls(stopIdsOf(station), isFocused);
  const { lines, now } = useBoard(schedule, filter, live.callsAt);
  const walk = useWalkTo(station, position);
  const { isPinned, toggle } = usePinToggle(station);

  // Lines that are not running now come last, so that they can still be followed.
  const stationRoutes = routesAt(station, timetable.routes);
  const followable = stationRoutes.filter(route => passesFilter(route, filter) && !route.replaces);
  const routes = unique([...lines.map(line => line.route), ...followable]);
  // One busy line fills the screen, so the screen opens with the first and the rest follow.
  const isOpening = useDeferredValue(false, true);

  const header = (
    <View style={styles.header}>
      <View accessible role="heading" aria-label={spokenStation(station, walk)}>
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
          <EmptyBoardNote schedule={schedule} filter={filter} />
          {filter !== 'all' && (
            <Button label="Show all" look="tint" size="small" onPress={() => chooseFilter('all')} />
          )}
        </Card>
      )}
    </View>
  );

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
      <BottomSheetFlatList<Route>
        data={isOpening ? routes.slice(0, 1) : routes}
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
    </MapWithSheet>
  );
}

const styles = StyleSheet.create({ header: { gap: 10, paddingBottom: space.betweenCards } });
