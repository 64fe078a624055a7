import * as v from 'valibot';
import { metresToBounds, type Bounds } from '../../src/transit/geo';
import { latitudeSchema, longitudeSchema } from '../../src/transit/region/region';
import type { Place } from '../../src/transit/timetable/types';
import { WALK_RANGE_METRES } from '../../src/transit/walking/rule';
import { counted } from '../../src/wording/phrases';
import { InputError } from '../cli/InputError';
import { readJson } from '../cli/readJson';
import type { Reporter } from '../cli/Reporter';
import { validate } from '../cli/validate';
import { oneLine, roundDegrees } from '../gtfs/Row';
import type { ListedPlace } from '../search/collectPlaces';

const collectionSchema = v.object({ features: v.array(v.unknown()) });

/** Converters from CSV often leave numbers as text. */
const numberSchema = v.union([v.number(), v.pipe(v.string(), v.decimal(), v.transform(Number))]);

const namedPointSchema = v.object({
  properties: v.objectWithRest(
    { name: v.pipe(v.string(), v.transform(oneLine), v.nonEmpty()) },
    v.fallback(v.optional(v.string()), undefined),
  ),
  geometry: v.object({
    type: v.literal('Point'),
    coordinates: v.tuple([
      v.pipe(numberSchema, longitudeSchema),
      v.pipe(numberSchema, latitudeSchema),
    ]),
  }),
});

/** The named points of a GeoJSON FeatureCollection. */
export async function readPlaces(file: string, reporter: Reporter): Promise<ListedPlace[]> {
  const { features } = validate(file, collectionSchema, await readJson(file));
  const places = features.flatMap(feature => {
    const point = v.safeParse(namedPointSchema, feature);
    if (!point.success) {
      return [];
    }
    const [lon, lat] = point.output.geometry.coordinates;
    const { name, ...tags } = point.output.properties;
    return [{ name, tags, lat: roundDegrees(lat), lon: roundDegrees(lon) }];
  });

  if (places.length === 0) {
    throw new InputError(file, 'has no point with a "name" and coordinates in degrees');
  }
  if (places.length < features.length) {
    const some = counted(features.length - places.length, 'feature');
    reporter.warn(`${file}: left out ${some} with no name or no point`);
  }
  return places;
}

/** Catches another city's file, and one with its coordinates the wrong way round. */
export function checkPlacesAreIn(bounds: Bounds, places: readonly Place[], file: string): void {
  if (places.every(place => metresToBounds(place, bounds) > WALK_RANGE_METRES)) {
    throw new InputError(file, 'has no point in the region; GeoJSON gives the longitude first');
  }
}
