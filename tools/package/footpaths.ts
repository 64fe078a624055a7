import type { Position } from '../../src/transit/geo';
import { offsetsOf, toColumn } from '../../src/transit/timetable/columns';
import type { Footpaths, Station } from '../../src/transit/timetable/types';
import { toFootpathLength } from '../../src/transit/walking/footpathLengths';
import type { Ground, Walks } from '../../src/transit/walking/Ground';
import { openWalks } from '../../src/transit/walking/openGround';
import { stopsInReach, type StopInReach } from '../../src/transit/walking/reach';

/** Each stop's footpaths are in the order of their targets. */
export async function buildFootpaths(
  stations: readonly Station[],
  ground: Ground,
): Promise<Footpaths> {
  const stops = stations.flatMap(station => station.stops).sort((a, b) => a.index - b.index);
  const northward: StopInReach[][] = [];
  for (const station of stations) {
    const platforms = new Set<Position>(station.stops);
    for (const from of station.stops) {
      const inside = openWalks([from]);
      const outside = await ground.walksFrom([from]);
      // Maps lack most stations' passages, so inside one the streets have no say.
      const walks: Walks = {
        ...inside,
        metresTo: to => (platforms.has(to) ? inside : outside).metresTo(to),
      };
      northward[from.index] = stopsInReach(walks, stops.slice(from.index)).map(
        ({ stop, metres }) => ({ stop: from.index + stop, metres }),
      );
    }
  }
  return bothWays(northward);
}

function bothWays(northward: readonly StopInReach[][]): Footpaths {
  const lists = northward.map((): StopInReach[] => []);
  northward.forEach((footpaths, south) => {
    for (const { stop, metres } of footpaths) {
      lists[south]!.push({ stop, metres });
      if (stop !== south) {
        lists[stop]!.push({ stop: south, metres });
      }
    }
  });
  const all = lists.flat();
  return {
    offsets: offsetsOf(lists),
    targets: toColumn(all.map(({ stop }) => stop)),
    lengths: toColumn(all.map(({ metres }) => toFootpathLength(metres))),
  };
}
