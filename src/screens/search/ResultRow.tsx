import { uniq } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MODE_ICONS } from '../../components/Icon';
import { LineBadges } from '../../components/LineBadge';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { useRegion } from '../../context/RegionContext';
import { useUnits } from '../../context/UnitsContext';
import { useRoom } from '../../theme';
import { metresBetween, type Position } from '../../transit/geo';
import type { SearchResult } from '../../transit/search/SearchResult';
import { routesAt } from '../../transit/timetable/stations';
import { distanceText } from '../../wording/distances';
import { MODE_NAMES } from '../../wording/lines';
import { facts } from '../../wording/phrases';
import { mismatchText } from '../../wording/places';
import { RESULT_KINDS } from './resultKinds';

export interface ResultRowProps {
  result: SearchResult;
  position: Position | null;
  onPress: () => void;
  /** A control of its own, under the distance. */
  action?: ReactNode;
}

export function ResultRow({ result, position, onPress, action }: ResultRowProps): ReactElement {
  const { timetable } = useRegion();
  const units = useUnits();
  const isCramped = useRoom() === 'cramped';
  const routes = result.station ? routesAt(result.station, timetable.routes) : [];
  const kind = RESULT_KINDS[result.kind];
  const modes = uniq(routes.map(route => MODE_NAMES[route.mode])).join(', ');
  const distance = position && distanceText(metresBetween(position, result), units);
  const mismatch = mismatchText(result);
  return (
    <Row gap={6}>
      <ListRow
        icon={routes[0] ? MODE_ICONS[routes[0].vehicle] : kind.icon}
        tone={result.station ? 'accent' : 'neutral'}
        title={result.name}
        caption={facts(result.otherName, modes || kind.name, result.area, isCramped && distance)}
        onPress={onPress}
        style={styles.row}>
        {routes.length > 0 && <LineBadges routes={routes} />}
        {mismatch !== '' && (
          <AppText variant="small" color="warning">
            {mismatch}
          </AppText>
        )}
      </ListRow>
      <View style={styles.end}>
        {distance && !isCramped && (
          <AppText variant="control" color="accentText" style={action ? styles.overAction : null}>
            {distance}
          </AppText>
        )}
        {action}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  end: { alignItems: 'center' },
  // The action's touch target is larger than its icon.
  overAction: { marginTop: 4, marginBottom: -10 },
});
