import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { MODE_ICONS } from '../../components/Icon';
import { LineBadges } from '../../components/LineBadge';
import { ListRow } from '../../components/ListRow';
import { useRegion } from '../../context/RegionContext';
import { useUnits } from '../../context/UnitsContext';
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
}

export function ResultRow({ result, position, onPress }: ResultRowProps): ReactElement {
  const { timetable } = useRegion();
  const units = useUnits();
  const routes = result.station ? routesAt(result.station, timetable.routes) : [];
  const kind = RESULT_KINDS[result.kind];
  const modes = uniq(routes.map(route => MODE_NAMES[route.mode])).join(', ');
  const distance = position && distanceText(metresBetween(position, result), units);
  const mismatch = mismatchText(result);
  return (
    <ListRow
      icon={routes[0] ? MODE_ICONS[routes[0].vehicle] : kind.icon}
      tone={result.station ? 'accent' : 'neutral'}
      title={result.name}
      caption={facts(result.otherName, modes || kind.name, result.area, distance)}
      onPress={onPress}
      style={styles.row}>
      {routes.length > 0 && <LineBadges routes={routes} />}
      {mismatch !== '' && (
        <AppText variant="small" color="warning">
          {mismatch}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ row: { flex: 1 } });
