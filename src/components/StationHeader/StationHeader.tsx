import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRegion } from '../../context/RegionContext';
import { useUnits } from '../../context/UnitsContext';
import type { WalkTo } from '../../hooks/boards/useWalkTo';
import { lineColor, useRoom } from '../../theme';
import { itemAt } from '../../transit/collections';
import type { Station } from '../../transit/timetable/types';
import { distanceText, type Units } from '../../wording/distances';
import { counted, clauses } from '../../wording/phrases';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { StationSign } from '../StationSign';

export interface StationHeaderProps {
  station: Station;
  walk: WalkTo;
}

/** A station's sign, beside the walk to it or, from further off, its distance. */
export function StationHeader({ station, walk }: StationHeaderProps): ReactElement {
  const mainLine = itemAt(useRegion().timetable.routes, itemAt(station.routes, 0));
  const isCramped = useRoom() === 'cramped';
  return (
    <Row wraps={isCramped} gap={10}>
      <View style={isCramped ? styles.aboveWalk : styles.besideWalk}>
        <StationSign
          name={station.name}
          otherName={station.otherNames[0]}
          lineColor={lineColor(mainLine)}
        />
      </View>
      <WalkTime walk={walk} />
    </Row>
  );
}

export function WalkTime({ walk: { metres, minutes } }: { walk: WalkTo }): ReactElement | null {
  const units = useUnits();
  return metres === null ? null : (
    <Row gap={1}>
      {minutes !== null && <Icon name="walk" size={18} color="accentText" />}
      <AppText variant="control" color="accentText">
        {minutes === null ? `${distanceText(metres, units)} away` : `${minutes} min`}
      </AppText>
    </Row>
  );
}

export function spokenStation(
  { name, otherNames }: Station,
  { metres, minutes }: WalkTo,
  units: Units,
): string {
  const distance = metres !== null && `${distanceText(metres, units)} away`;
  return clauses(
    name,
    otherNames[0],
    minutes === null ? distance : `${counted(minutes, 'minute')} on foot`,
  );
}

const styles = StyleSheet.create({ besideWalk: { flex: 1 }, aboveWalk: { width: '100%' } });
