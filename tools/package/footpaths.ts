import type { Position } from '../../src/transit/geo';
import type { Station } from '../../src/transit/timetable/types';
import type { Ground, Walks } from '../../src/transit/walking/Ground';
import { openWalks } from '../../src/transit/walking/openGround';
import { stopsInReach, type StopInReach } from '../../src/transit/walking/reach';

/** By stop: itself, and then the stops of higher index that a walk reaches. */
export type NorthwardFootpaths = StopInReach[][];

export async function buildFootpaths(
  stations: readonly Station[],
  ground: Ground,
): Promise<NorthwardFootpaths> {
  const stops = stations.flatMap(station => station.stops).sort((a, b) => a.index - b.index);
  const northward: NorthwardFootpaths = [];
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
      northward[from.index] = stopsInReach(walks, stops).filter(({ stop }) => stop >= from.index);
    }
  }
  return northward;
}
