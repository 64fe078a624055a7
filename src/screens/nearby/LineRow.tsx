import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DepartureTime } from '../../components/DepartureTime';
import { LineLabel } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { useRegion } from '../../context/RegionContext';
import { spokenDeparture } from '../../lib/spokenDepartures';
import { groupBy, itemAt } from '../../transit/collections';
import { expectedAt } from '../../transit/departures/countdown';
import { NEARBY_DEPARTURES_PER_LINE } from '../../transit/departures/nearby';
import type { LineBoard } from '../../transit/departures/types';
import { clockTime } from '../../transit/time/format';
import type { Instant } from '../../transit/time/units';

export interface LineRowProps {
  line: LineBoard;
  walkMinutes: number | null;
  now: Instant;
}

export function LineRow({ line, walkMinutes, now }: LineRowProps): ReactElement {
  const { zone } = useRegion();
  const shown = line.departures.slice(0, NEARBY_DEPARTURES_PER_LINE);
  const { headsign } = itemAt(shown, 0);
  const goingElsewhere = groupBy(
    shown.filter(other => other.headsign !== headsign),
    other => other.headsign,
  );

  return (
    <View
      accessible
      aria-label={shown
        .map(departure => spokenDeparture(departure, zone, now, walkMinutes))
        .join('. ')}
      style={styles.line}>
      <Row wraps gap={4}>
        <View style={styles.name}>
          <LineLabel route={line.route} />
          <AppText variant="control">{headsign}</AppText>
        </View>
        <View style={styles.times}>
          {shown.map(({ scheduledAt, estimatedAt }, index) => (
            <View key={index}>
              <DepartureTime
                scheduledAt={scheduledAt}
                estimatedAt={estimatedAt}
                walkMinutes={walkMinutes}
              />
            </View>
          ))}
        </View>
      </Row>
      {Array.from(goingElsewhere, ([destination, departures]) => (
        <AppText key={destination} variant="small" color="secondary">
          {departures.map(departure => clockTime(zone, expectedAt(departure))).join(', ')} to{' '}
          {destination}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: 4 },
  name: { flexGrow: 1, flexBasis: 100, gap: 3 },
  times: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, minWidth: 204, gap: 3 },
});
