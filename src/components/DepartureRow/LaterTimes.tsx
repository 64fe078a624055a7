import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { lineColor, useColors, useRoom, visibleOn } from '../../theme';
import type { Departure } from '../../transit/departures/types';
import type { Route } from '../../transit/timetable/types';
import { AppText } from '../AppText';
import { ClockTime, Countdown } from '../DepartureTime';

export interface LaterTimesProps {
  departures: Departure[];
  /** A departure of any other route gets a dot in its own colour. */
  usualRoute: Route;
  walkMinutes: number | null;
}

const NO_BREAK_SPACE = '\u00a0';
const WIDE_SPACE = '\u2002';

/** "then 7 min 08:07  12 min 08:12", as one text, which is quicker to draw than a view for each. */
export function LaterTimes({ departures, usualRoute, walkMinutes }: LaterTimesProps): ReactElement {
  const { card } = useColors();
  const room = useRoom();
  return (
    <AppText
      variant="note"
      color="caption"
      style={room === 'cramped' ? styles.ownLine : styles.besideTag}>
      {room !== 'narrow' && 'then '}
      {departures.map((departure, index) => (
        <Fragment key={index}>
          {index > 0 && WIDE_SPACE}
          {departure.route !== usualRoute && (
            <AppText
              variant="smallFact"
              style={{ color: visibleOn(card, lineColor(departure.route)) }}>
              ●
            </AppText>
          )}
          {departure.route !== usualRoute && NO_BREAK_SPACE}
          <Countdown departure={departure} walkMinutes={walkMinutes} size="small" />
          {NO_BREAK_SPACE}
          <ClockTime departure={departure} />
        </Fragment>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({ besideTag: { flex: 1 }, ownLine: { width: '100%' } });
