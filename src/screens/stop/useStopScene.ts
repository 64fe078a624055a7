import { uniqBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { usePackageQuery } from '../../hooks/region/usePackageQuery';
import type { MapPath, MapScene } from '../../services/StreetMap';
import { lineColor, useColors, visibleOn } from '../../theme';
import { itemAt } from '../../transit/collections';
import type { StationSchedule } from '../../transit/departures/types';
import { boundsOf, widened, type Position } from '../../transit/geo';
import type { Timetable } from '../../transit/timetable/Timetable';

const SURROUNDINGS_METRES = 120;

/** A station's stops, the lines through them, and the rider. */
export function useStopScene(schedule: StationSchedule, rider: Position | null): MapScene {
  const colors = useColors();
  const { station } = schedule;
  const paths = usePackageQuery(['stopPaths', station.index], ({ timetable }) =>
    readPaths(timetable, schedule),
  );

  return useMemo(() => {
    const stops = station.stops.map(position => ({
      position,
      radius: 6,
      fill: colors.card,
      ring: colors.text,
    }));
    return {
      bounds: widened(boundsOf(station.stops), SURROUNDINGS_METRES),
      paths: (paths ?? []).map(path => ({ ...path, color: visibleOn(colors.mapLand, path.color) })),
      markers: rider
        ? [...stops, { position: rider, radius: 7, fill: colors.accent, ring: colors.card }]
        : stops,
    };
  }, [station, paths, rider, colors]);
}

/** For each line and direction, the way that most of its trips take. */
async function readPaths(timetable: Timetable, { boardings }: StationSchedule): Promise<MapPath[]> {
  const busiestFirst = [...boardings].sort(
    (a, b) => b.pattern.tripStarts.length - a.pattern.tripStarts.length,
  );
  const ways = uniqBy(
    busiestFirst,
    ({ route, pattern }) => `${route.id} ${pattern.direction ?? ''}`,
  );
  const shapes = await timetable.shapes(
    ways.map(({ pattern }) => itemAt(pattern.variants, 0).shape),
  );
  return ways.map(({ route }, at) => ({
    points: itemAt(shapes, at).points,
    color: lineColor(route),
    isDashed: false,
  }));
}
