import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { EmptyBoardNote } from '../../components/EmptyBoardNote';
import { spokenStation, StationHeader } from '../../components/StationHeader';
import { Tappable } from '../../components/Tappable';
import { useUnits } from '../../context/UnitsContext';
import { useBoard } from '../../hooks/boards/useBoard';
import { useWalkTo } from '../../hooks/boards/useWalkTo';
import type { LiveCalls } from '../../hooks/live/useLiveCalls';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { StationSchedule } from '../../transit/departures/types';
import type { Position } from '../../transit/geo';
import type { ModeFilter } from '../../transit/modes';
import { anyStopIdOf } from '../../transit/timetable/stations';
import { LineRow } from './LineRow';

export interface StationCardProps {
  schedule: StationSchedule;
  filter: ModeFilter;
  maxLines?: number;
  position: Position | null;
  liveCallsAt: LiveCalls['callsAt'];
}

export const StationCard = memo(function Station({
  schedule,
  filter,
  maxLines,
  position,
  liveCallsAt,
}: StationCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { station } = schedule;
  const { lines, now } = useBoard(schedule, filter, liveCallsAt);
  const walk = useWalkTo(station, position);
  const open = (): void => navigation.navigate('Stop', { stopId: anyStopIdOf(station) });

  // The whole card takes a tap, but a screen reader gets the sign as the button and each line apart.
  return (
    <Tappable accessible={false} focusable={false} role="none" onPress={open}>
      <Card style={styles.card}>
        <Tappable onPress={open} aria-label={spokenStation(station, walk, useUnits())}>
          <StationHeader station={station} walk={walk} />
        </Tappable>
        {lines.slice(0, maxLines).map((line, index) => (
          <Fragment key={line.key}>
            {index > 0 && <Divider />}
            <LineRow line={line} walkMinutes={walk.minutes} now={now} />
          </Fragment>
        ))}
        {lines.length === 0 && <EmptyBoardNote schedule={schedule} filter={filter} now={now} />}
      </Card>
    </Tappable>
  );
});

const styles = StyleSheet.create({ card: { gap: 10, padding: 14 } });
