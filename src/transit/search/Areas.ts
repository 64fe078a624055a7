import { minBy, partition } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { firstIndexWhere, getOrCreate } from '../collections';
import {
  boundsAround,
  longitudeScale,
  metresBetween,
  METRES_PER_DEGREE,
  type Position,
} from '../geo';
import type { Place } from '../timetable/types';
import { searchWords } from './words';

/** A neighbourhood, town, state or postcode. */
export interface Area extends Position {
  radiusMetres: number;
  /** How far it extends in each of `DIRECTIONS`, where that is known. A circle would span rivers. */
  extents?: number[];
  /** Each way to type it, as an `areaKey`. */
  keys: string[];
  /** What results in it say. Postcodes and the like have none. */
  name?: string;
  /** Of a named area: the city or borough whose boundary is around it. */
  town?: string;
}

/** The hours of a clock face, in radians from north. */
export const DIRECTIONS = range(12).map(hour => (hour * Math.PI) / 6);

/** Anything larger is a town. */
const MAX_NEIGHBOURHOOD_METRES = 2500;

/** The last four digits of a ZIP+4 code are finer than any area. */
export function areaKey(words: readonly string[]): string {
  return words.join(' ').replace(/^(\d{5}) \d{4}$/, '$1');
}

export function isInArea(position: Position, area: Area): boolean {
  const { radiusMetres, extents = [] } = area;
  return (
    metresBetween(position, area) <= radiusMetres &&
    extents.every((extent, at) => metresAlong(area, position, DIRECTIONS[at]!) <= extent)
  );
}

/** How far a position lies from another in one direction. Negative if it lies the other way. */
export function metresAlong(from: Position, to: Position, direction: number): number {
  const eastward = (to.lon - from.lon) * longitudeScale(from.lat) * Math.sin(direction);
  return ((to.lat - from.lat) * Math.cos(direction) + eastward) * METRES_PER_DEGREE;
}

export class Areas {
  private readonly byKey = new Map<string, Area[]>();
  private readonly neighbourhoods: Area[];
  private readonly towns: Area[];

  constructor(private readonly southToNorth: readonly Area[]) {
    for (const area of southToNorth) {
      area.keys.forEach(key => getOrCreate(this.byKey, key, (): Area[] => []).push(area));
    }
    [this.neighbourhoods, this.towns] = partition(
      southToNorth.filter(area => area.name !== undefined),
      area => area.radiusMetres <= MAX_NEIGHBOURHOOD_METRES,
    );
  }

  called(words: readonly string[]): Area[] {
    return this.byKey.get(areaKey(words)) ?? [];
  }

  begunAs(words: readonly string[]): Area[] {
    const start = areaKey(words);
    return this.southToNorth.filter(({ keys }) => keys.some(key => key.startsWith(start)));
  }

  /** The neighbourhood whose centre is nearest, or else the town. */
  nameAt(position: Position): string | undefined {
    const { neighbourhoods } = this;
    const { south, north, west, east } = boundsAround(position, MAX_NEIGHBOURHOOD_METRES);
    const firstFrom = (lat: number): number =>
      firstIndexWhere(neighbourhoods.length, at => neighbourhoods[at]!.lat >= lat);
    const around = neighbourhoods
      .slice(firstFrom(south), firstFrom(north))
      .filter(({ lon }) => lon >= west && lon <= east);
    return nearestAround(position, around)?.name ?? this.townAt(position);
  }

  /** The town of the area that has this name and position. */
  townOf(place: Place): string | undefined {
    const named = this.called(searchWords(place.name)).filter(area => area.name !== undefined);
    const town = nearestAround(place, named)?.town;
    return town === place.name ? undefined : town;
  }

  private townAt(position: Position): string | undefined {
    const mayReach = ({ lat, radiusMetres }: Area): boolean =>
      Math.abs(lat - position.lat) * METRES_PER_DEGREE <= radiusMetres;
    return nearestAround(position, this.towns.filter(mayReach))?.name;
  }
}

function nearestAround(position: Position, areas: readonly Area[]): Area | undefined {
  const measured = areas.map(area => ({ area, metres: metresBetween(position, area) }));
  const around = measured.filter(({ area, metres }) => metres <= area.radiusMetres);
  return minBy(around, ({ metres }) => metres)?.area;
}
