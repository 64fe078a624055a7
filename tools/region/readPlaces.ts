import * as v from 'valibot';
import { groupBy } from '../../src/transit/collections';
import { metresBetween, metresToBounds, type Bounds } from '../../src/transit/geo';
import { latitudeSchema, longitudeSchema } from '../../src/transit/region/region';
import type { Place } from '../../src/transit/timetable/types';
import { WALK_RANGE_METRES } from '../../src/transit/walking/rule';
import { counted } from '../../src/wording/phrases';
import { InputError } from '../cli/InputError';
import { readJson } from '../cli/readJson';
import type { Reporter } from '../cli/Reporter';
import { validate } from '../cli/validate';
import { oneLine, roundDegrees } from '../gtfs/Row';

/** Sources often list one place several times, once for each entrance. */
const SAME_PLACE_METRES = 100;

const collectionSchema = v.object({ features: v.array(v.unknown()) });

/** Converters from CSV often leave numbers as text. */
const numberSchema = v.union([v.number(), v.pipe(v.string(), v.decimal(), v.transform(Number))]);

const namedPointSchema = v.object({
  properties: v.object({ name: v.pipe(v.string(), v.transform(oneLine), v.nonEmpty()) }),
  geometry: v.object({
    type: v.literal('Point'),
    coordinates: v.tuple([
      v.pipe(numberSchema, longitudeSchema),
      v.pipe(numberSchema, latitudeSchema),
    ]),
  }),
});

/** The named points of a GeoJSON FeatureCollection. */
export async function readPlaces(file: string, reporter: Reporter): Promise<Place[]> {
  const { features } = validate(file, collectionSchema, await readJson(file));
  const places = features.flatMap(feature => {
    const point = v.safeParse(namedPointSchema, feature);
    if (!point.success) {
      return [];
    }
    const [lon, lat] = point.output.geometry.coordinates;
    const { name } = point.output.properties;
    return [{ name, lat: roundDegrees(lat), lon: roundDegrees(lon) }];
  });

  if (places.length === 0) {
    throw new InputError(file, 'has no point with a "name" and coordinates in degrees');
  }
  if (places.length < features.length) {
    const some = counted(features.length - places.length, 'feature');
    reporter.warn(`${file}: left out ${some} with no name or no point`);
  }
  return [...groupBy(places, place => place.name).values()].flatMap(withoutRepeats);
}

/** Catches another city's file, and one with its coordinates the wrong way round. */
export function checkPlacesAreIn(bounds: Bounds, places: readonly Place[], file: string): void {
  if (places.every(place => metresToBounds(place, bounds) > WALK_RANGE_METRES)) {
    throw new InputError(file, 'has no point in the region; GeoJSON gives the longitude first');
  }
}

function withoutRepeats(namesakes: Place[]): Place[] {
  const kept: Place[] = [];
  for (const place of namesakes) {
    if (kept.every(other => metresBetween(place, other) > SAME_PLACE_METRES)) {
      kept.push(place);
    }
  }
  return kept;
}
