import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LineLabel } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { useFollowedLines } from '../../hooks/saved/useFollowedLines';
import { BOARD_MINUTES } from '../../transit/departures/board';
import { splitDirection } from '../../transit/departures/rows';
import type { LineBoard } from '../../transit/departures/types';
import { lineName } from '../../transit/timetable/lineName';
import type { Route } from '../../transit/timetable/types';
import { DirectionTimes, type DirectionTimesProps } from './DirectionTimes';

export interface RouteCardProps extends Omit<DirectionTimesProps, 'departures'> {
  route: Route;
  /** The station's, of every route. */
  board: LineBoard[];
}

export const RouteCard = memo(function RouteTimes({
  route,
  board,
  ...rest
}: RouteCardProps): ReactElement {
  const lines = board.filter(line => line.route === route);
  const followed = useFollowedLines();
  const isFollowed = followed.routes.includes(route);

  return (
    <Card look="outlined" style={styles.card}>
      <Row wraps style={styles.title}>
        <LineLabel route={route} />
        <Button
          label={isFollowed ? 'Following' : 'Follow'}
          aria-label={`${isFollowed ? 'Unfollow' : 'Follow'} ${lineName(route)}`}
          icon={isFollowed ? 'bell-check' : 'bell-plus-outline'}
          look={isFollowed ? 'tint' : 'quiet'}
          size="small"
          onPress={() => followed.toggle(route)}
        />
      </Row>
      {lines.length === 0 && (
        <AppText variant="small" color="secondary">
          Nothing in the next {BOARD_MINUTES} minutes
        </AppText>
      )}
      {lines.flatMap(splitDirection).map(({ key, departures }) => (
        <DirectionTimes key={key} departures={departures} {...rest} />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 10, paddingHorizontal: 14 },
  title: { justifyContent: 'space-between' },
});
