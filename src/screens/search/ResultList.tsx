import { uniq } from 'es-toolkit/array';
import { Fragment, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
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

export interface ResultListProps {
  results: SearchResult[];
  position: Position | null;
  onChoose: (result: SearchResult) => void;
}

export function ResultList({ results, position, onChoose }: ResultListProps): ReactElement {
  const { timetable } = useRegion();
  const units = useUnits();
  return (
    <Card>
      {results.map((result, index) => {
        const routes = result.station ? routesAt(result.station, timetable.routes) : [];
        const kind = uniq(routes.map(route => MODE_NAMES[route.mode])).join(', ') || 'Place';
        return (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <ListRow
              icon={routes[0] ? MODE_ICONS[routes[0].vehicle] : 'map-marker-outline'}
              tone={result.station ? 'accent' : 'neutral'}
              title={result.name}
              caption={facts(
                result.station?.otherNames[0],
                kind,
                position && distanceText(metresBetween(position, result), units),
              )}
              onPress={() => onChoose(result)}>
              {routes.length > 0 && <LineBadges routes={routes} />}
            </ListRow>
          </Fragment>
        );
      })}
    </Card>
  );
}
