import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../context/UnitsContext';
import { useBoard } from '../../hooks/boards/useBoard';
import { useChosenLines } from '../../hooks/boards/useChosenLines';
import { useWalkTo } from '../../hooks/boards/useWalkTo';
import type { LiveCalls } from '../../hooks/live/useLiveCalls';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { chosenRoutes } from '../../transit/departures/chosenLines';
import { firstGroups, groupRows } from '../../transit/departures/rows';
import type { StationSchedule } from '../../transit/departures/types';
import type { Position } from '../../transit/geo';
import type { ModeFilter } from '../../transit/modes';
import { anyStopIdOf } from '../../transit/timetable/stations';
import { Card, type CardProps } from '../Card';
import { EmptyBoardNote } from '../EmptyBoardNote';
import { LinePicker } from '../LineBadge';
import { spokenStation, StationHeader } from '../StationHeader';
import { Tappable } from '../Tappable';
import { LineRows } from './LineRows';

export interface StationCardProps extends Pick<CardProps, 'look'> {
  schedule: StationSchedule;
  filter: ModeFilter;
  maxRows?: number;
  /** Where the walk to it starts. */
  position: Position | null;
  liveCallsAt: LiveCalls['callsAt'];
}

/** With fewer lines than this, all of a card's badges are in sight anyway. */
const BIG_STATION_LINES = 5;

export const StationCard = memo(function Station({
  schedule,
  filter,
  maxRows = Infinity,
  position,
  liveCallsAt,
  look,
}: StationCardProps): ReactElement {
  const navigation = useAppNavigation();
  const units = useUnits();
  const { station } = schedule;
  const { lines, now } = useBoard(schedule, filter, liveCallsAt);
  const walk = useWalkTo(station, position);
  const [chosen, choose] = useChosenLines(station);

  const routes = useMemo(() => lines.map(line => line.route), [lines]);
  const groups = useMemo(() => {
    const shown = chosenRoutes(routes, chosen);
    return groupRows(lines.filter(line => shown.includes(line.route)));
  }, [lines, routes, chosen]);

  // Pushed, since this card can be on another station's screen.
  const open = (): void =>
    navigation.push('Stop', { stopId: anyStopIdOf(station), filter, lines: chosen });

  // The whole card takes a tap, but a screen reader gets the sign as the button and each row apart.
  return (
    <Tappable accessible={false} focusable={false} role="none" onPress={open}>
      <Card look={look} style={styles.card}>
        <Tappable onPress={open} aria-label={spokenStation(station, walk, units)}>
          <StationHeader station={station} walk={walk} />
        </Tappable>
        <LinePicker
          routes={routes}
          chosen={chosen}
          onChoose={choose}
          minLines={BIG_STATION_LINES}
        />
        {firstGroups(groups, maxRows).map((group, index) => (
          <LineRows
            key={group.key}
            group={group}
            isFirst={index === 0}
            walkMinutes={walk.minutes}
            now={now}
          />
        ))}
        {lines.length === 0 && (
          <View style={styles.note}>
            <EmptyBoardNote schedule={schedule} filter={filter} now={now} />
          </View>
        )}
      </Card>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 12, paddingBottom: 8 },
  note: { paddingTop: 10, paddingBottom: 4, paddingHorizontal: 2 },
});
