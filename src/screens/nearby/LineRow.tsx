import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DepartureTime } from '../../components/DepartureTime';
import { LineLabel } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { useRegion } from '../../context/RegionContext';
import { useRoom } from '../../theme';
import { groupBy, itemAt } from '../../transit/collections';
import { expectedAt } from '../../transit/departures/countdown';
import { NEARBY_DEPARTURES_PER_LINE } from '../../transit/departures/nearby';
import type { LineBoard } from '../../transit/departures/types';
import { clockTime } from '../../transit/time/format';
import type { Instant } from '../../transit/time/units';
import { lineName } from '../../transit/timetable/lineName';
import { spokenDeparture } from '../../wording/departures';

export interface LineRowProps {
  line: LineBoard;
  walkMinutes: number | null;
  now: Instant;
}

/** The most letters that a badge can have in the column beside the times. */
const MAX_NAME_BESIDE_TIMES = 8;

export const LineRow = memo(function Line({ line, walkMinutes, now }: LineRowProps): ReactElement {
  const { zone } = useRegion();
  const shown = line.departures.slice(0, NEARBY_DEPARTURES_PER_LINE);
  const { headsign } = itemAt(shown, 0);
  const goingElsewhere = groupBy(
    shown.filter(other => other.headsign !== headsign),
    other => other.headsign,
  );

  const room = useRoom();
  const isWide = room === 'wide';
  const label = <LineLabel route={line.route} />;
  const needsOwnRow = isWide && lineName(line.route).length > MAX_NAME_BESIDE_TIMES;

  return (
    <View
      accessible
      aria-label={shown
        .map(departure => spokenDeparture(departure, zone, now, walkMinutes))
        .join('. ')}
      style={styles.line}>
      {needsOwnRow && label}
      <Row wraps gap={4} style={styles.columns}>
        <View style={isWide ? styles.besideTimes : styles.aboveTimes}>
          {!needsOwnRow && label}
          <AppText variant="control" style={needsOwnRow && styles.underOwnRow}>
            {headsign}
          </AppText>
        </View>
        <View style={[styles.times, room === 'narrow' && styles.spread]}>
          {shown.map(({ scheduledAt, estimatedAt }, index) => (
            <DepartureTime
              key={index}
              scheduledAt={scheduledAt}
              estimatedAt={estimatedAt}
              walkMinutes={walkMinutes}
            />
          ))}
        </View>
      </Row>
      {Array.from(goingElsewhere, ([destination, departures]) => (
        <AppText key={destination} variant="small" color="secondary">
          The {departures.map(departure => clockTime(zone, expectedAt(departure))).join(' and ')}{' '}
          {departures.length > 1 ? 'go' : 'goes'} to {destination}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { gap: 4 },
  columns: { alignItems: 'flex-start' },
  // Level with the figures, and clear of the first.
  underOwnRow: { paddingTop: 6, paddingRight: 8 },
  besideTimes: { flexGrow: 1, flexBasis: 90, gap: 3 },
  aboveTimes: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  times: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, minWidth: 204, gap: 3 },
  spread: { columnGap: 14 },
});
