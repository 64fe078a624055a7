import { itemAt } from '../../src/transit/collections';
import { metresBetween, type Position } from '../../src/transit/geo';
import { encloses, type Xy } from '../map/plane';
import { polygonsOf, toXy } from '../map/polygons';
import type { OsmRelation } from '../osm/types';
import { circleAround, namesIn, type Circle } from './features';

/** Cities and boroughs have these levels, by country. Higher ones are parts of a town. */
const TOWN_LEVELS = /^[4-8]$/;

interface Town extends Circle {
  name: string | undefined;
  outline: Xy[];
}

/** The administrative boundaries that the extracts hold whole. */
export class Towns {
  private readonly smallestFirst: Town[];

  constructor(relations: readonly OsmRelation[]) {
    this.smallestFirst = relations
      .filter(({ tags }) => tags.boundary === 'administrative')
      .filter(({ tags }) => TOWN_LEVELS.test(tags.admin_level ?? ''))
      .sort((a, b) => Number(b.tags.admin_level) - Number(a.tags.admin_level))
      .flatMap(relation =>
        polygonsOf(relation).map(rings => {
          const outline = itemAt(rings, 0);
          const circle = circleAround(outline.map(([lon, lat]) => ({ lat, lon })));
          return { ...circle, outline, name: namesIn(relation.tags)[0] };
        }),
      );
  }

  nameAt(position: Position): string | undefined {
    return this.smallestFirst.find(
      town =>
        metresBetween(position, town) <= town.radiusMetres &&
        encloses(town.outline, toXy(position)),
    )?.name;
  }
}
