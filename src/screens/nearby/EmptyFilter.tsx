import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, MODE_ICONS } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Message } from '../../components/Message';
import { useRegion } from '../../context/RegionContext';
import { useUnits } from '../../context/UnitsContext';
import { useModeFilter } from '../../hooks/boards/useModeFilter';
import { useNextDepartureText } from '../../hooks/boards/useNextDepartureText';
import { usePackageQuery } from '../../hooks/region/usePackageQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { BOARD_MINUTES } from '../../transit/departures/board';
import { metresToStation, NEARBY_METRES, type StationBoard } from '../../transit/departures/nearby';
import type { Position } from '../../transit/geo';
import { passesFilter, type ModeFilter } from '../../transit/modes';
import type { Instant } from '../../transit/time/units';
import { anyStopIdOf } from '../../transit/timetable/stations';
import { distanceText } from '../../wording/distances';
import { departuresNoun, MODE_NAMES } from '../../wording/lines';
import { facts } from '../../wording/phrases';

export interface EmptyFilterProps {
  boards: StationBoard[];
  now: Instant;
  filter: ModeFilter;
  position: Position;
}

/** A chip with nothing under it always says why, and where to go from here. */
export function EmptyFilter({ boards, now, filter, position }: EmptyFilterProps): ReactElement {
  const { region, timetable } = useRegion();
  const units = useUnits();
  const [, chooseFilter] = useModeFilter();
  const schedules = useMemo(() => boards.map(board => board.schedule), [boards]);
  const next = useNextDepartureText(schedules, filter, now);

  const icon = filter === 'all' ? 'sign-direction' : MODE_ICONS[filter];
  const what = filter === 'all' ? 'stops' : MODE_NAMES[filter].toLowerCase();
  const showAll = filter !== 'all' && (
    <Button label="Show all" onPress={() => chooseFilter('all')} />
  );

  if (filter !== 'all' && !timetable.info.modes.includes(filter)) {
    return (
      <Message icon={icon} title={`The ${region.name} timetable has no ${what}`}>
        {showAll}
      </Message>
    );
  }
  if (
    schedules.some(({ boardings }) => boardings.some(({ route }) => passesFilter(route, filter)))
  ) {
    const title = `No ${departuresNoun(filter)} in the next ${BOARD_MINUTES} minutes`;
    return (
      <Message icon="clock-outline" title={title} body={next}>
        {showAll}
      </Message>
    );
  }
  return (
    <Message icon={icon} title={`No ${what} within ${distanceText(NEARBY_METRES, units)}`}>
      <NearestStation filter={filter} position={position} />
      {showAll}
    </Message>
  );
}

function NearestStation({
  filter,
  position,
}: Pick<EmptyFilterProps, 'filter' | 'position'>): ReactElement | null {
  const navigation = useAppNavigation();
  const units = useUnits();
  const station = usePackageQuery(['nearest', position, filter], ({ timetable }) =>
    timetable.nearestStation(position, filter),
  );
  return station ? (
    <Card>
      <ListRow
        icon="map-marker-outline"
        title={station.name}
        caption={facts(
          'Nearest',
          `${distanceText(metresToStation(position, station), units)} away`,
        )}
        trailing={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('Stop', { stopId: anyStopIdOf(station) })}
      />
    </Card>
  ) : null;
}
