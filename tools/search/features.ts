import { uniqBy, uniqWith } from 'es-toolkit/array';
import { boundsOf, metresBetween, type Position } from '../../src/transit/geo';
import { searchWords } from '../../src/transit/search/words';
import { oneLine } from '../gtfs/Row';
import { outlineOf } from '../osm/Selection';
import type { OsmData, Tags } from '../osm/types';

/** A node, way or relation, or a point of a places file. */
export interface Feature {
  tags: Tags;
  outline: Position[];
}

export interface Circle extends Position {
  radiusMetres: number;
}

const OTHER_NAME_TAGS = ['name:en', 'short_name', 'alt_name', 'loc_name', 'official_name', 'iata'];

/** Those with a tag of one of the keys. */
export function* featuresOf(osm: OsmData, keys: readonly string[]): Generator<Feature> {
  for (const node of osm.nodes(keys)) {
    yield { tags: node.tags, outline: [node] };
  }
  for (const way of osm.ways(keys)) {
    yield { tags: way.tags, outline: way.nodes() };
  }
  for (const relation of osm.relations.filter(({ tags }) => keys.some(key => key in tags))) {
    yield { tags: relation.tags, outline: outlineOf(relation) };
  }
}

/** The name that it is shown under, then its others. Empty where it has no `name`. */
export function namesIn(tags: Tags): string[] {
  if (!tags.name) {
    return [];
  }
  const others = OTHER_NAME_TAGS.flatMap(key => tags[key]?.split(';') ?? []);
  const names = [tags.name, ...others].map(oneLine).filter(name => nameKey(name) !== '');
  return uniqBy(names, nameKey);
}

export function nameKey(name: string): string {
  return searchWords(name).join(' ');
}

/** The circle through the corners of the positions' box. */
export function circleAround(positions: readonly Position[]): Circle {
  const { south, west, north, east } = boundsOf(positions);
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  return { ...centre, radiusMetres: metresBetween(centre, { lat: south, lon: west }) };
}

/** Leaves out each position that lies within some metres of an earlier one. */
export function spacedApart<T extends Position>(positions: readonly T[], metres: number): T[] {
  return uniqWith(positions, (a, b) => metresBetween(a, b) <= metres);
}
