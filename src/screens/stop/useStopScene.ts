import { intersection, uniq, uniqBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useRegion } from '../../context/RegionContext';
import { usePackageQuery } from '../../hooks/region/usePackageQuery';
import type { MapScene } from '../../services/StreetMap';
import { lineColor, useColors, visibleOn } from '../../theme';
import { itemAt } from '../../transit/collections';
import { groupByKerb } from '../../transit/departures/kerbs';
import type { StationSchedule } from '../../transit/departures/types';
import { boundsOf, widened, type Point } from '../../transit/geo';
import { lineName } from '../../transit/timetable/lineName';
import type { Timetable } from '../../transit/timetable/Timetable';
import type { Place, Route } from '../../transit/timetable/types';
import type { Visit } from '../../transit/timetable/visits';
import { clauses, facts } from '../../wording/phrases';

const SURROUNDINGS_METRES = 80;

/** Close enough to tell the two sides of a street apart. */
export const AROUND_KERBS_METRES = 35;

interface Way {
  boarding: Visit;
  points: Point[];
  /** From the stop on, which shows the direction. */
  onward: Point[];
}

/**
 * A station's stops and the lines through them. Several kerbs are each named by their
 * lines. If the rider has picked some boardings, only those are drawn, from where they leave.
 */
export function useStopScene(
  { station, boardings }: StationSchedule,
  picked: readonly Visit[],
): { scene: MapScene; kerbs: Place[] | undefined } {
  const colors = useColors();
  const { routes } = useRegion().timetable;
  const ways = usePackageQuery(['stopWays', station.index], ({ timetable }) =>
    readWays(timetable, boardings),
  );
  const hasKerbs = groupByKerb(boardings).length > 1;
  const bounds = useMemo(
    () => widened(boundsOf(station.stops), hasKerbs ? AROUND_KERBS_METRES : SURROUNDINGS_METRES),
    [station, hasKerbs],
  );

  return useMemo(() => {
    const drawn = picked.length > 0 ? picked : boardings;
    const colorOf = ({ route }: Visit): string => visibleOn(colors.mapLand, lineColor(route));
    const paths = (ways ?? [])
      .filter(({ boarding }) => drawn.includes(boarding))
      .map(({ boarding, points, onward }) => ({
        points: picked.length > 0 ? onward : points,
        color: colorOf(boarding),
        isDashed: false,
      }));
    const markers = [
      ...station.stops.map(position => ({
        position,
        radius: 6,
        fill: colors.card,
        ring: colors.text,
      })),
      ...uniqBy(picked, ({ stop }) => stop).map(boarding => ({
        position: boarding.stop,
        radius: 9,
        fill: colorOf(boarding),
        ring: colors.text,
      })),
    ];
    return {
      scene: { bounds, paths, markers },
      kerbs: hasKerbs ? groupByKerb(drawn).map(kerb => namedKerb(kerb, routes)) : undefined,
    };
  }, [station, boardings, picked, ways, bounds, hasKerbs, colors, routes]);
}

function namedKerb(boardings: Visit[], routes: readonly Route[]): Place {
  const { lat, lon, platform } = itemAt(boardings, 0).stop;
  const inBoardOrder = intersection(
    routes,
    boardings.map(({ route }) => route),
  );
  const lines = uniq(inBoardOrder.map(lineName));
  return { lat, lon, name: facts(platform, clauses(...lines)) };
}

/** For each line, direction and stop, the way that most of its trips take. */
async function readWays(timetable: Timetable, boardings: readonly Visit[]): Promise<Way[]> {
  const busiestFirst = [...boardings].sort(
    (a, b) => b.pattern.tripStarts.length - a.pattern.tripStarts.length,
  );
  const usual = uniqBy(
    busiestFirst,
    ({ route, pattern, stop }) => `${route.id} ${pattern.direction ?? ''} ${stop.id}`,
  );
  const shapes = await timetable.shapes(
    usual.map(({ pattern }) => itemAt(pattern.variants, 0).shape),
  );
  return usual.map((boarding, at) => {
    const { points, callPoints } = itemAt(shapes, at);
    return { boarding, points, onward: points.slice(itemAt(callPoints, boarding.call)) };
  });
}
