import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { useRegion } from '../../context/RegionContext';
import { useStartPlan } from '../../hooks/planning/useStartPlan';
import type { Position } from '../../transit/geo';
import { resultFor, tripEndAt } from '../../transit/search/SearchResult';
import type { Station } from '../../transit/timetable/types';

export interface DirectionsButtonProps {
  station: Station;
  position: Position | null;
}

export function DirectionsButton({
  station,
  position,
}: DirectionsButtonProps): ReactElement | null {
  const { planFromHereNow } = useStartPlan(position);
  return useRegion().region.plannerSupported ? (
    <IconButton
      icon="directions"
      label="Directions to here"
      onPress={() => planFromHereNow(tripEndAt(resultFor(station)))}
    />
  ) : null;
}
