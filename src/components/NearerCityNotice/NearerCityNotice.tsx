import { minBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useRegion } from '../../context/RegionContext';
import { useStores } from '../../context/StoresContext';
import { useWatched } from '../../hooks/app/useWatched';
import { useSetting } from '../../hooks/saved/useSetting';
import { coversPosition } from '../../transit/departures/nearby';
import { metresToBounds, type Position } from '../../transit/geo';
import { Notice } from '../Notice';

/** Nothing, unless the rider is outside the open region and nearer to another that is downloaded. */
export function NearerCityNotice({ position }: { position: Position | null }): ReactElement | null {
  const { region, timetable } = useRegion();
  const [, selectRegion] = useSetting('selectedRegionId');
  const installed = useWatched(useStores().packages.installed);
  if (!position || coversPosition(timetable.info.bounds, position)) {
    return null;
  }
  const nearest = minBy(installed, ({ bounds }) => metresToBounds(position, bounds));
  if (!nearest || nearest.id === region.id) {
    return null;
  }
  return (
    <Notice
      icon="map-marker-outline"
      tone="accent"
      text={`You are ${coversPosition(nearest.bounds, position) ? 'in' : 'nearer to'} ${nearest.name}`}
      action={{
        label: `Switch to ${nearest.name}`,
        look: 'primary',
        onPress: () => selectRegion(nearest.id),
      }}
    />
  );
}
