import { minBy, uniq } from 'es-toolkit/array';
import { boundsAround, metresBetween } from '../geo';
import { searchWords } from '../search/words';
import type { Instant } from '../time/units';
import { lineName } from '../timetable/lineName';
import { anyStopIdOf, placeOf, routesAt } from '../timetable/stations';
import type { Timetable } from '../timetable/Timetable';
import type { Place, Station } from '../timetable/types';

export const MAX_PINS = 20;

/** How far a station may move between timetables and still be the same one. */
const SAME_STATION_METRES = 200;

/** The name and position find the station again when an operator renumbers its stops. */
export interface PinnedStop extends Place {
  regionId: string;
  stopId: string;
  /** The names of all its lines, which tell namesakes apart while their region is not open. */
  servedBy?: string[];
  /** The names of the lines that the rider has narrowed it to. With none, all are shown. */
  lines?: string[];
  createdAt: Instant;
}

export function pinFor({ info, routes }: Timetable, station: Station, now: Instant): PinnedStop {
  return {
    regionId: info.region.id,
    stopId: anyStopIdOf(station),
    ...placeOf(station),
    servedBy: uniq(routesAt(station, routes).map(lineName)),
    createdAt: now,
  };
}

export function pinKey({ regionId, stopId, name }: PinnedStop): string {
  return `${regionId} ${stopId} ${name}`;
}

/** Each pin's station in this timetable, or null where it has none. */
export async function findPinnedStations(
  timetable: Timetable,
  pins: readonly PinnedStop[],
): Promise<(Station | null)[]> {
  const byId = await timetable.stationsByStopId(pins.map(pin => pin.stopId));
  return Promise.all(
    pins.map(
      async pin =>
        byId.find(station => hasPinnedStop(station, pin)) ?? findRenumbered(timetable, pin),
    ),
  );
}

/** An id alone is not enough, since operators give old ids to new stops. */
function hasPinnedStop(station: Station, pin: PinnedStop): boolean {
  return (
    station.stops.some(stop => stop.id === pin.stopId) &&
    (hasSameName(station, pin) || isAtSamePlace(station, pin))
  );
}

async function findRenumbered(timetable: Timetable, pin: PinnedStop): Promise<Station | null> {
  const around = await timetable.stationsWithin(boundsAround(pin, SAME_STATION_METRES));
  const namesakes = around.filter(station => hasSameName(station, pin));
  return minBy(namesakes, station => metresBetween(station, pin)) ?? null;
}

function hasSameName(a: Place, b: Place): boolean {
  return searchWords(a.name).join() === searchWords(b.name).join();
}

function isAtSamePlace(a: Place, b: Place): boolean {
  return metresBetween(a, b) <= SAME_STATION_METRES;
}
