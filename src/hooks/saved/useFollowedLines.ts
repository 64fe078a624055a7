import { uniq } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { reportFailedSave } from '../../lib/toast';
import { followedLineFor, routesOfLine } from '../../transit/saved/lines';
import type { Route } from '../../transit/timetable/types';
import { useWatched } from '../app/useWatched';

/** This timetable's routes for the lines that the rider follows. */
export function useFollowedLines(): { routes: Route[]; toggle: (route: Route) => void } {
  const { clock } = useServices();
  const { followedLines } = useStores();
  const { region, timetable } = useRegion();
  const lines = useWatched(followedLines);

  const routes = useMemo(
    () =>
      uniq(
        lines
          .filter(line => line.regionId === region.id)
          .flatMap(line => routesOfLine(line, timetable.routes)),
      ),
    [lines, region, timetable],
  );

  const toggle = (route: Route): void => {
    const changed = routes.includes(route)
      ? lines.filter(
          line =>
            line.regionId !== region.id || !routesOfLine(line, timetable.routes).includes(route),
        )
      : [...lines, followedLineFor(route, region.id, clock.now())];
    reportFailedSave(followedLines.update(() => changed));
  };
  return { routes, toggle };
}
