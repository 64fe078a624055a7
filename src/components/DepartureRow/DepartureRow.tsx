import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRegion } from '../../context/RegionContext';
import { useRoom } from '../../theme';
import { itemAt } from '../../transit/collections';
import type { Departure } from '../../transit/departures/types';
import { boardingMarks, rowNotes } from '../../wording/departures';
import { splitHeadsign } from '../../wording/headsigns';
import { facts } from '../../wording/phrases';
import { AppText } from '../AppText';
import { ClockTime, Countdown, SourceTag } from '../DepartureTime';
import { LineBadge } from '../LineBadge';
import { LaterTimes } from './LaterTimes';

export interface DepartureRowProps {
  /** Soonest first. */
  departures: Departure[];
  walkMinutes: number | null;
  /** Shows the next departure's badge, where nothing beside the row names its line. */
  namesLine: boolean;
}

/** The next departure's destination and big countdown, over the later ones in small. */
export function DepartureRow({
  departures,
  walkMinutes,
  namesLine,
}: DepartureRowProps): ReactElement {
  const { zone } = useRegion();
  const isCramped = useRoom() === 'cramped';
  const next = itemAt(departures, 0);
  const later = departures.slice(1);
  const { destination, detail } = splitHeadsign(next.headsign);
  const details = facts(detail, ...boardingMarks(next));
  const notes = rowNotes(departures, zone);

  return (
    <>
      <View style={styles.line}>
        <View style={styles.words}>
          <AppText variant="destination" style={styles.shrinks}>
            {destination}
          </AppText>
          {namesLine && <LineBadge route={next.route} size="small" />}
          {details !== '' && (
            <AppText variant="note" color="secondary" style={styles.shrinks}>
              {details}
            </AppText>
          )}
        </View>
        <Countdown departure={next} walkMinutes={walkMinutes} size="large" />
      </View>

      <View style={[styles.times, isCramped && styles.stacked]}>
        {later.length > 0 && (
          <LaterTimes departures={later} usualRoute={next.route} walkMinutes={walkMinutes} />
        )}
        <SourceTag isLive={next.estimatedAt !== null} />
        <ClockTime departure={next} />
      </View>

      {notes !== '' && (
        <AppText variant="note" color="secondary">
          {notes}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    paddingTop: 6,
    paddingBottom: 2,
  },
  shrinks: { flexShrink: 1 },
  times: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    columnGap: 4,
  },
  // Reversed, so that the next departure's time stays under its countdown.
  stacked: { flexWrap: 'wrap-reverse' },
});
