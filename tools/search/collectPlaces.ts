import { uniqBy } from 'es-toolkit/array';
import { groupBy, itemAt } from '../../src/transit/collections';
import { metresBetween } from '../../src/transit/geo';
import type { Place } from '../../src/transit/timetable/types';
import type { Tags } from '../osm/types';
import { classifyPlace, type PlaceClass } from './classifyPlace';
import { circleAround, nameKey, namesIn, type Circle, type Feature } from './features';
import { fameOf } from './importance';

/** A point of a places file. Its properties count as OpenStreetMap tags. */
export interface ListedPlace extends Place {
  tags?: Tags;
}

export interface MappedPlace extends PlaceClass, Circle {
  names: string[];
}

/** Sources often have one place several times: as a building, a point, and each entrance. */
const SAME_PLACE_METRES = 100;

const UNTAGGED: PlaceClass = { kind: 'place', importance: 8, commonNouns: [] };

export function collectPlaces(
  features: Iterable<Feature>,
  listed: readonly ListedPlace[],
): MappedPlace[] {
  const mapped: MappedPlace[] = [];
  for (const feature of features) {
    const placeClass = feature.tags.name ? classifyPlace(feature.tags) : null;
    if (placeClass) {
      mapped.push(toPlace(feature, placeClass));
    }
  }
  mapped.sort((a, b) => b.importance - a.importance);

  const added = listed.map(({ name, tags, ...point }) =>
    toPlace({ tags: { ...tags, name }, outline: [point] }, classifyPlace(tags ?? {}) ?? UNTAGGED),
  );
  const places = [...mapped, ...added].filter(({ names }) => names.length > 0);
  return [...groupBy(places, ({ names }) => nameKey(itemAt(names, 0))).values()].flatMap(merged);
}

function toPlace({ tags, outline }: Feature, placeClass: PlaceClass): MappedPlace {
  return {
    ...placeClass,
    ...circleAround(outline),
    names: namesIn(tags),
    importance: placeClass.importance + fameOf(tags),
  };
}

/** Of namesakes in one spot, the first stands for all. */
function merged(namesakes: MappedPlace[]): MappedPlace[] {
  const kept: MappedPlace[] = [];
  for (const place of namesakes) {
    const same = kept.find(
      other =>
        metresBetween(place, other) <= SAME_PLACE_METRES + place.radiusMetres + other.radiusMetres,
    );
    if (same) {
      same.names = uniqBy([...same.names, ...place.names], nameKey);
      same.commonNouns = [...same.commonNouns, ...place.commonNouns];
    } else {
      kept.push(place);
    }
  }
  return kept;
}
