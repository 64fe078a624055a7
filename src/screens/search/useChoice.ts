import { usePlan } from '../../context/PlanContext';
import { usePackageQuery } from '../../hooks/region/usePackageQuery';
import { useSavedPlaces } from '../../hooks/saved/useSavedPlaces';
import type { ScreenProps } from '../../navigation/types';
import type { Position } from '../../transit/geo';
import type { TripEnd } from '../../transit/planner/types';
import { tripEndAt, type SearchResult } from '../../transit/search/SearchResult';
import { anyStopIdOf } from '../../transit/timetable/stations';

const OTHER_END = { origin: 'destination', destination: 'origin' } as const;

interface Choice {
  offersHere: boolean;
  chooseEnd: (end: TripEnd | 'here') => void;
  chooseResult: (result: SearchResult) => void;
}

/** What choosing something does, which depends on what search was opened for. */
export function useChoice(
  { navigation, route }: ScreenProps<'Search'>,
  position: Position | null,
): Choice {
  const { purpose, nickname } = route.params;
  const plan = usePlan();
  const { save } = useSavedPlaces();
  const namedPosition = useNamedPosition(purpose === 'save' ? position : null);
  const isForTrip = purpose === 'origin' || purpose === 'destination';

  const keep = (place: TripEnd): void => {
    if (nickname === undefined) {
      navigation.replace('SavePlace', { place });
    } else {
      save(nickname, place);
      navigation.goBack();
    }
  };

  const chooseEnd = (end: TripEnd | 'here'): void => {
    const place = end === 'here' ? namedPosition : end;
    if (isForTrip) {
      plan.change({ [purpose]: end });
      navigation.goBack();
    } else if (place) {
      keep(place);
    }
  };

  return {
    offersHere: isForTrip
      ? position !== null && plan[OTHER_END[purpose]] !== 'here'
      : namedPosition !== null,
    chooseEnd,
    chooseResult: result =>
      purpose === 'stop' && result.station
        ? navigation.replace('Stop', { stopId: anyStopIdOf(result.station) })
        : chooseEnd(tripEndAt(result)),
  };
}

/** A saved position needs a name that still means something tomorrow. */
function useNamedPosition(position: Position | null): TripEnd | null {
  const station = usePackageQuery(
    ['nearestToSave', position],
    async ({ timetable }) => position && timetable.nearestStation(position, 'all'),
  );
  return position && station ? { ...position, name: `Near ${station.name}` } : null;
}
