import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { LineLabel } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { useFollowedLines } from '../../hooks/saved/useFollowedLines';
import { groupBy } from '../../transit/collections';
import { BOARD_MINUTES } from '../../transit/departures/board';
import type { LineBoard } from '../../transit/departures/types';
import type { Instant } from '../../transit/time/units';
import { lineName } from '../../transit/timetable/lineName';
import type { Route } from '../../transit/timetable/types';
import { platformText } from '../../wording/lines';
import { facts } from '../../wording/phrases';
import { DepartureButton } from './DepartureButton';

export interface RouteCardProps {
  route: Route;
  /** One for each direction. */
  lines: LineBoard[];
  walkMinutes: number | null;
  now: Instant;
}

export function RouteCard({ route, lines, walkMinutes, now }: RouteCardProps): ReactElement {
  const followed = useFollowedLines();
  const isFollowed = followed.routes.includes(route);
  const byDestination = groupBy(
    lines.flatMap(line => line.departures),
    ({ headsign, platform }) => facts(headsign, platformText(platform)),
  );

  return (
    <Card look="outlined">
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
      {Array.from(byDestination, ([destination, departures]) => (
        <Fragment key={destination}>
          <Divider />
          <AppText variant="row">{destination}</AppText>
          <View style={styles.times}>
            {departures.map((departure, index) => (
              <DepartureButton
                key={index}
                departure={departure}
                walkMinutes={walkMinutes}
                now={now}
              />
            ))}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { justifyContent: 'space-between' },
  times: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 14 },
});
