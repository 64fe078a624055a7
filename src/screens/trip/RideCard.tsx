import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CallRow } from '../../components/CallRow';
import { Card } from '../../components/Card';
import { LineLabel } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { useRegion } from '../../context/RegionContext';
import { lineColor } from '../../theme';
import type { RideNews } from '../../transit/following/rideNews';
import type { RideLeg } from '../../transit/planner/types';
import { clockTime, durationText, minutesBetween } from '../../transit/time/format';
import { platformText } from '../../wording/lines';
import { counted, facts } from '../../wording/phrases';

export interface RideCardProps {
  ride: RideLeg;
  news: RideNews | undefined;
}

export function RideCard({ ride, news }: RideCardProps): ReactElement {
  const { zone } = useRegion();
  const { route, from, to, depart, arrive, intermediateStops } = ride;
  const calls = [{ ...from, arrive: depart }, ...intermediateStops, { ...to, arrive }];
  const minutesLate = minutesBetween(arrive, news?.arrive ?? arrive);

  return (
    <Card look="outlined">
      <Row wraps>
        <LineLabel route={route} />
        <AppText variant="row">to {ride.headsign}</AppText>
      </Row>
      <Row wraps>
        <AppText variant="fact" color="caption">
          {facts(counted(calls.length - 1, 'stop'), durationText(minutesBetween(depart, arrive)))}
        </AppText>
        {news?.isCanceled && <Tag label="Canceled" tone="danger" />}
        {minutesLate !== 0 && (
          <Tag
            label={`${Math.abs(minutesLate)} min ${minutesLate > 0 ? 'late' : 'early'}`}
            tone="warning"
          />
        )}
      </Row>
      <View>
        {calls.map((call, index) => {
          const isFirst = index === 0;
          const isLast = index === calls.length - 1;
          return (
            <CallRow
              key={index}
              time={clockTime(zone, call.arrive)}
              name={call.name}
              note={facts(call.otherName, (isFirst || isLast) && platformText(call.platform))}
              lineColor={lineColor(route)}
              isFirst={isFirst}
              isLast={isLast}
              isKey={isFirst || isLast}
            />
          );
        })}
      </View>
    </Card>
  );
}
