import { compact } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ClockTime, Countdown, SourceTag } from '../../components/DepartureTime';
import { Row } from '../../components/Row';
import { Tappable } from '../../components/Tappable';
import { useRegion } from '../../context/RegionContext';
import { useRoom } from '../../theme';
import { itemAt } from '../../transit/collections';
import { commonestHeadsign } from '../../transit/departures/rows';
import type { Departure } from '../../transit/departures/types';
import type { Instant } from '../../transit/time/units';
import { destinationNotes, marksOf } from '../../wording/departures';
import { splitHeadsign } from '../../wording/headsigns';
import { DepartureButton } from './DepartureButton';
import { KerbButton } from './KerbButton';

export interface DirectionTimesProps {
  /** Of one line in one direction, soonest first. */
  departures: Departure[];
  /** Keeps to one row of times until the rider asks for the rest. */
  isFolded: boolean;
  walkMinutes: number | null;
  now: Instant;
}

const COLUMNS = { wide: 5, narrow: 4, cramped: 2 };

export function DirectionTimes({
  departures,
  isFolded,
  walkMinutes,
  now,
}: DirectionTimesProps): ReactElement {
  const { zone } = useRegion();
  const [isOpened, setIsOpened] = useState(false);
  const columns = COLUMNS[useRoom()];
  // Just under a whole share, so that rounding never pushes the last column to the next row.
  const cell = [styles.cell, { minWidth: `${99.8 / columns}%` as const }];
  const hidesSome = isFolded && !isOpened && departures.length > columns;
  const shown = hidesSome ? departures.slice(0, columns - 1) : departures;
  const hiddenCount = departures.length - shown.length;

  const first = itemAt(departures, 0);
  const headsign = commonestHeadsign(departures);
  const { destination, detail } = splitHeadsign(headsign);
  const notes = destinationNotes(shown, headsign, zone);
  // What holds for every time is said once, and the rest under each.
  const shared = marksOf(first).filter(mark => shown.every(each => marksOf(each).includes(mark)));

  return (
    <View>
      <Row gap={0}>
        <Row wraps rowGap={0} style={styles.words}>
          <AppText variant="row" style={styles.shrinks}>
            {destination}
          </AppText>
          {compact([detail, ...shared]).map(mark => (
            <Mark key={mark} text={mark} />
          ))}
        </Row>
        <KerbButton departure={first} />
      </Row>
      <View style={styles.times}>
        {shown.map((departure, index) => (
          <DepartureButton
            key={index}
            departure={departure}
            walkMinutes={walkMinutes}
            now={now}
            style={cell}>
            <Row gap={1}>
              <Countdown
                departure={departure}
                walkMinutes={walkMinutes}
                size={index === 0 ? 'large' : 'medium'}
              />
              {departure.headsign !== headsign && <AppText variant="tag">*</AppText>}
            </Row>
            <ClockTime departure={departure} />
            {marksOf(departure)
              .filter(mark => !shared.includes(mark))
              .map(mark => (
                <Mark key={mark} text={mark} />
              ))}
          </DepartureButton>
        ))}
        {hidesSome && (
          <Tappable
            aria-label={`Show ${hiddenCount} more to ${headsign}`}
            onPress={() => setIsOpened(true)}
            style={[cell, styles.more]}>
            <AppText variant="control" color="accentText">
              {hiddenCount} more
            </AppText>
          </Tappable>
        )}
      </View>
      {notes !== '' && (
        <AppText variant="note" color="secondary">
          * {notes}
        </AppText>
      )}
    </View>
  );
}

function Mark({ text }: { text: string }): ReactElement {
  return text === 'live' ? (
    <SourceTag isLive />
  ) : (
    <AppText variant="note" color="caption" style={styles.shrinks}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, alignItems: 'baseline' },
  shrinks: { flexShrink: 1 },
  times: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', rowGap: 4 },
  cell: { alignItems: 'flex-start' },
  more: { alignSelf: 'stretch', justifyContent: 'center' },
});
